import { ReportAndBlock } from '@/components/badges'
import { otherPerson } from '@/components/rental/parts'
import { RentalDetail } from '@/components/rental/RentalDetail'
import { Pending, Screen } from '@/components/ui'
import { useAgreement } from '@/hooks/useAgreement'
import { useEvents } from '@/hooks/useEvents'
import { useRental } from '@/hooks/useRentals'
import { useTexts } from '@/hooks/useTexts'
import { rentalTexts } from '@/lang/rental'
import type { ScreenProps } from '@/navigation/types'

const RentalScreen = ({ route: { params: { id } } }: ScreenProps<'Rental'>) => {
  const t = useTexts(rentalTexts)
  const query = useRental(id)
  // Asked for now, so that the parts which show them need not wait for the rental first.
  useEvents('rental', id)
  useAgreement(id)
  const { data: rental } = query
  return (
    <Screen title={t('rental')} actions={rental && <ReportAndBlock person={otherPerson(rental)} />} onRefresh={query.refetch}>
      {rental ? <RentalDetail key={id} rental={rental} /> : <Pending query={query} />}
    </Screen>
  )
}

export default RentalScreen
