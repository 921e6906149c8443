import { rentalTermTexts } from '@slr/lang'
import { rentalStatus, writeDates } from '@slr/rules'
import { Notice } from '@/components/ui'
import { useFormat } from '@/hooks/useFormat'
import { useRentalsOf } from '@/hooks/useRentals'
import { useTexts } from '@/hooks/useTexts'
import { rentalTexts } from '@/lang/rental'
import { openDeal } from '@/navigation/navigate'

/** On a listing, what the viewer has already asked for or been offered. */
export const OwnRentals = ({ listingId }: { listingId: string }) => {
  const t = useTexts(rentalTexts)
  const term = useTexts(rentalTermTexts)
  const { locale } = useFormat()
  return useRentalsOf(listingId).map((rental) => (
    <Notice
      key={rental.id}
      icon="vpn-key"
      message={`${writeDates(rental, locale)} · ${term(rentalStatus(rental))}`}
      action={{
        label: t(rental.step === 'requested' && !rental.offered ? 'openRequest' : 'openRental'),
        onPress: () => openDeal('rental', rental.id),
      }}
    />
  ))
}
