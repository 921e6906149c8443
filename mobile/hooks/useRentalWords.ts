import type { RentalSummary } from '@slr/contract'
import { rentalTermTexts } from '@slr/lang'
import { rentalTexts } from '@/lang/rental'
import { useFormat } from './useFormat'
import { useTexts } from './useTexts'

/** The words, amounts and days of one rental. `person` is the other party. */
export const useRentalWords = ({ currency, role, owner, renter }: RentalSummary) => {
  const t = useTexts(rentalTexts)
  const format = useFormat()
  const other = role === 'owner' ? renter : owner
  return {
    t,
    term: useTexts(rentalTermTexts),
    format,
    other,
    money: (minor: number) => format.money(minor, currency),
    person: other ? format.person(other) : t('nobodyYet'),
  }
}
