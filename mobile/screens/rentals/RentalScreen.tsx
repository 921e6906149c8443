import { ReportAndBlock } from '@/components/badges'
import { ChatShortcut } from '@/components/conversation/ChatShortcut'
import { otherPerson } from '@/components/rental/parts'
import { DealReads } from '@/components/DealReads'
import { RentalDetail } from '@/components/rental/RentalDetail'
import { Pending, Screen } from '@/components/ui'
import { useRental } from '@/hooks/useRentals'
import { useTexts } from '@/hooks/useTexts'
import { rentalTexts } from '@/lang/rental'
import type { ScreenProps } from '@/navigation/types'

const RentalScreen = ({ route: { params: { id } } }: ScreenProps<'Rental'>) => {
  const t = useTexts(rentalTexts)
  const query = useRental(id)
  const { data: rental } = query
  const actions = rental && <><ChatShortcut threadId={id} /><ReportAndBlock person={otherPerson(rental)} /></>
  return (
    <Screen title={t('rental')} actions={actions} onRefresh={query.refetch}>
      <DealReads kind="rental" id={id} />
      {rental ? <RentalDetail key={id} rental={rental} /> : <Pending query={query} />}
    </Screen>
  )
}

export default RentalScreen
