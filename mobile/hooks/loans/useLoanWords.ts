import type { LoanRow } from '@slr/contract'
import { loanTexts } from '@slr/lang'
import { loanDetailTexts } from '@/lang/loans/detail'
import { useFormat } from '../useFormat'
import { useTexts } from '../useTexts'

/** What nearly every part of a loan needs in order to speak of it. `name` is the other party. */
export const useLoanWords = ({ currency, other }: Pick<LoanRow, 'currency' | 'other'>) => {
  const format = useFormat()
  const t = useTexts(loanDetailTexts)
  return {
    t,
    term: useTexts(loanTexts),
    money: (minor: number) => format.money(minor, currency),
    day: format.day,
    name: other ? format.person(other) : t('someone'),
  }
}
