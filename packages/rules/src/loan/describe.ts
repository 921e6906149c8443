import type { Installment, Loan, LoanTerms, Payment } from '@slr/contract'
import { loanTexts, type Language } from '@slr/lang'
import { formatDay } from '../calendar'
import { sumOf } from '../ledger'
import { formatMoney } from '../money'
import { isLoanAbandoned, isLoanClosed } from './record'

type Line = [label: string, value: string]
type Charged = Pick<Loan, 'state' | 'installments' | 'currency'>

/** An installment's status as people are told it: what was forgiven was never confirmed as paid, and what was never lent is not due. */
export const shownStatus = ({ state }: Pick<Loan, 'state'>, { status, amountMinor, feeMinor, paidMinor, forgivenMinor }: Installment) => {
  if (isLoanAbandoned(state) || amountMinor + feeMinor === 0) {
    return 'not_owed'
  }
  return forgivenMinor > 0 && status === 'confirmed' && paidMinor < amountMinor ? 'forgiven' : status
}

/** A payment's status as people are told it: once the loan is closed, no answer to a mark is coming. */
export const shownPaymentStatus = ({ state }: Pick<Loan, 'state'>, { status }: Payment) =>
  (status === 'marked' && isLoanClosed(state) ? 'unanswered' : status)

/** The history's lines for late fees. Time alone adds a fee, and a confirmation can take it away, so none is stored. */
export const describeFees = ({ state, installments, currency }: Charged, language: Language, locale: string) =>
  (state === 'pending' ? [] : installments).flatMap(({ feeAddedOn: day, feeMinor, index }) =>
    (day ? [{ day, text: loanTexts(language, 'feeAdded', { amount: formatMoney(feeMinor, currency, locale), number: index + 1 }) }] : []))

/** 40000 as 4%. */
export const formatRate = (annualRatePpm: number, locale: string) =>
  new Intl.NumberFormat(locale, { style: 'percent', maximumFractionDigits: 4 }).format(annualRatePpm / 1_000_000)

const wordsFor = (terms: LoanTerms, language: Language, locale: string) => {
  const t = loanTexts.bind(null, language)
  const money = (minor: number) => formatMoney(minor, terms.currency, locale)
  return {
    t,
    money,
    day: (day?: string) => (day ? formatDay(day, locale) : t('none')),
    fee: terms.lateFeeMinor > 0 ? t('feeEach', { amount: money(terms.lateFeeMinor) }) : t('none'),
    grace: terms.graceDays > 0 ? t('days', { count: terms.graceDays }) : t('none'),
    rate: terms.annualRatePpm ? t('rateEach', { rate: formatRate(terms.annualRatePpm, locale) }) : t('none'),
  }
}

/** The terms that hold now, as labels and values. */
export const describeLoanTerms = (loan: Loan, language: Language, locale: string): Line[] => {
  const { t, money, day, fee, grace, rate } = wordsFor(loan, language, locale)
  const { amountMinor, totalInterestMinor, annualRatePpm, additions = [], otherTerms } = loan
  const dueDates = loan.installments.flatMap((line) => (line.dueDate && line.amountMinor + line.feeMinor > 0 ? [line.dueDate] : [])).sort()
  const dates: Line[] = loan.onDemand || dueDates.length < 2
    ? [[t('dueDate'), loan.onDemand ? t('onDemand') : day(dueDates[0])]]
    : [[t('installments'), String(dueDates.length)], [t('firstDue'), day(dueDates[0])], [t('lastDue'), day(dueDates.pop())]]
  const lines: (Line | false)[] = [
    [t('amount'), money(amountMinor)],
    ...additions.map((more): Line => [t('lentOn', { date: day(more.on) }), money(more.amountMinor)]),
    [t('startDate'), day(loan.startDate)],
    !!annualRatePpm && [t('rate'), rate],
    !!annualRatePpm && [t('totalInterest'), money(totalInterestMinor)],
    !!annualRatePpm && [t('totalCost'), money(amountMinor + totalInterestMinor)],
    ...dates,
    !loan.onDemand && [t('lateFee'), fee],
    !loan.onDemand && [t('grace'), grace],
    !!otherTerms && [t('otherTerms'), otherTerms],
    [t('timeZone'), loan.timeZone.replace(/_/g, ' ')],
    [t('termsVersion'), String(loan.termsVersion)],
  ]
  return lines.filter((line) => line !== false)
}

const describeOffer = (terms: LoanTerms, language: Language, locale: string): Line[] => {
  const { t, money, day, fee, grace, rate } = wordsFor(terms, language, locale)
  const { installmentCount, installmentMinor, interval, priorPayments = [] } = terms
  return [
    [t('purpose'), terms.title || t('none')],
    [t('amount'), money(terms.amountMinor)],
    [t('startDate'), day(terms.startDate)],
    [t('rate'), rate],
    [t('dueDate'), terms.onDemand ? t('onDemand') : day(terms.dueDate)],
    [t('installments'), installmentCount ? String(installmentCount) : t('none')],
    [t('perPayment'), installmentMinor ? money(installmentMinor) : t('none')],
    [t('repayment'), interval ? t(`every_${interval}`) : t('none')],
    [t('firstDue'), day(terms.firstDueDate)],
    [t('lateFee'), fee],
    [t('grace'), grace],
    [t('alreadyFunded'), t(terms.alreadyFunded || priorPayments.length > 0 ? 'yes' : 'no')],
    [t('alreadyPaid'), money(sumOf(priorPayments, (payment) => payment.amountMinor))],
    [t('otherTerms'), terms.otherTerms || t('none')],
  ]
}

/** What edits have changed in a pending offer. */
export const offerChanges = (loan: Loan, language: Language, locale: string) => {
  const earlier = loan.earlierTerms && loan.state === 'pending' ? describeOffer(loan.earlierTerms, language, locale) : []
  const now = describeOffer(loan, language, locale)
  return earlier.map(([label, before], n) => ({ label, before, after: now[n]?.[1] ?? before }))
    .filter(({ before, after }) => before !== after)
}
