import type { Installment, Loan, LoanPayment } from '@slr/contract'
import { loanTexts, type Language } from '@slr/lang'
import { formatDay } from '../calendar'
import { formatMoney } from '../money'
import { isLoanAbandoned, isLoanClosed } from './record'

/** An installment's status as people are told it: what was forgiven was never confirmed as paid, and what was never lent is not due. */
export const shownStatus = ({ state }: Loan, { status, forgivenMinor }: Installment) => {
  if (isLoanAbandoned(state)) {
    return 'not_owed'
  }
  return forgivenMinor > 0 ? 'forgiven' : status
}

/** A payment's status as people are told it: once the loan is closed, no answer to a mark is coming. */
export const shownPaymentStatus = ({ state }: Loan, { status }: LoanPayment) => (status === 'marked' && isLoanClosed(state) ? 'unanswered' : status)

/** The history's lines for late fees. Time alone adds a fee, and a confirmation can take it away, so none is stored. */
export const describeFees = ({ state, installments, currency }: Loan, language: Language, locale: string) =>
  (state === 'pending' ? [] : installments).flatMap(({ feeAddedOn: day, feeMinor, index }) =>
    (day ? [{ day, text: loanTexts(language, 'feeAdded', { amount: formatMoney(feeMinor, currency, locale), number: index + 1 }) }] : []))

/** The terms that hold now, as labels and values. */
export const describeLoanTerms = (loan: Loan, language: Language, locale: string): [label: string, value: string][] => {
  const { installments, currency, lateFeeMinor, graceDays } = loan
  const t = loanTexts.bind(null, language)
  const count = installments.length
  const dueAt = (index: number) => formatDay(installments[index]?.dueDate ?? loan.startDate, locale)
  const dates: [string, string][] = count === 1
    ? [[t('dueDate'), dueAt(0)]]
    : [[t('installments'), String(count)], [t('firstDue'), dueAt(0)], [t('lastDue'), dueAt(count - 1)]]
  return [
    [t('amount'), formatMoney(loan.amountMinor, currency, locale)],
    [t('startDate'), formatDay(loan.startDate, locale)],
    ...dates,
    [t('lateFee'), lateFeeMinor > 0 ? t('feeEach', { amount: formatMoney(lateFeeMinor, currency, locale) }) : t('none')],
    [t('grace'), graceDays > 0 ? t('days', { count: graceDays }) : t('none')],
    [t('timeZone'), loan.timeZone.replace(/_/g, ' ')],
    [t('termsVersion'), String(loan.termsVersion)],
  ]
}
