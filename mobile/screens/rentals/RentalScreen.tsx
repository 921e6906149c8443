import { ReportAndBlock } from '@/components/badges'
import { ChatShortcut } from '@/components/conversation/ChatShortcut'
import { DealReads } from '@/components/DealReads'
import { HideEnded } from '@/components/HideEnded'
import { CarriedDetails } from '@/components/rental/CarriedDetails'
import { RentalDetail } from '@/components/rental/RentalDetail'
import { RentalSummaryCard } from '@/components/rental/RentalSummaryCard'
import { Pending, Screen } from '@/components/ui'
import { listedRental, useRental } from '@/hooks/useRentals'
import { useTexts } from '@/hooks/useTexts'
import { rentalTexts } from '@/lang/rental'
import type { ScreenProps } from '@/navigation/types'

const RentalScreen = ({ route: { params: { id } } }: ScreenProps<'Rental'>) => {
  const t = useTexts(rentalTexts)
  const query = useRental(id)
  const { data: rental, error } = query
  const summary = rental ?? (error ? undefined : listedRental(id))
  const other = summary?.role === 'owner' ? summary.renter : summary?.owner
  const listingId = summary?.role === 'renter' && summary.open ? summary.listingId : undefined
  const actions = other && <><ChatShortcut threadId={id} /><ReportAndBlock person={other} listingId={listingId} /></>
  return (
    <Screen title={t('rental')} actions={actions} onRefresh={query.refetch}>
      <DealReads kind="rental" id={id} />
      {summary && <RentalSummaryCard rental={summary} />}
      {!rental && <CarriedDetails only={id} />}
      {rental ? <RentalDetail key={id} rental={rental} /> : <Pending query={query} />}
      {rental?.outcome && !rental.open && <HideEnded id={id} />}
    </Screen>
  )
}

export default RentalScreen
