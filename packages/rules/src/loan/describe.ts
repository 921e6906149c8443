import type { Installment, Loan } from '@slr/contract'
import { loanTexts, type Language } from '@slr/lang'
import { formatDay } from '../calendar'
import { formatMoney } from '../money'

/** An installment's status as people are told it: what was forgiven was never confirmed as paid. */
export const shownStatus = ({ status, forgivenMinor }: Installment) => (forgivenMinor > 0 ? 'forgiven' : status)

/** The terms that hold now, as labels and values. */
export const describeLoanTerms = (loan: Loan, language: Language, locale: string): [label: string, value: string][] => {
  const { installments, currency, lateFeeMinor, graceDays } = loan
  const [first, last] = [installments[0], installments[installments.length - 1]].map((line) => formatDay(line?.dueDate ?? loan.startDate, locale))
  const t = loanTexts.bind(null, language)
  return [
    [t('amount'), formatMoney(loan.amountMinor, currency, locale)],
    [t('startDate'), formatDay(loan.startDate, locale)],
    [t('repayment'), t('scheduleSummary', { count: installments.length, first: first ?? '', last: last ?? '' })],
    [t('lateFee'), lateFeeMinor > 0 ? t('feeEach', { amount: formatMoney(lateFeeMinor, currency, locale) }) : t('none')],
    [t('grace'), graceDays > 0 ? t('days', { count: graceDays }) : t('none')],
    [t('timeZone'), loan.timeZone.replace(/_/g, ' ')],
    [t('termsVersion'), String(loan.termsVersion)],
  ]
}
