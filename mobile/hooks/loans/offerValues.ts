import { MAX_RATE_PPM, newLoanSchema, type Loan, type LoanInterval, type LoanRole, type NewLoan } from '@slr/contract'
import { dayIn, editableRate, parseRate, previewOffer } from '@slr/rules'
import { previewOf } from '../previewOf'
import { formSchemaFor } from './formSchema'

export interface PastPayment {
  amountMinor: number
  paidOn: string
}

/** How a sum is split: by a count or by an amount, whichever was typed last. */
export interface SplitValues {
  installmentCount?: number
  installmentMinor?: number
  interval: LoanInterval
  firstDueDate?: string
}

export interface OfferValues extends SplitValues {
  role: LoanRole
  shareLink: boolean
  counterpartyUsername: string
  title: string
  amountMinor?: number
  currency: string
  startDate: string
  inInstallments: boolean
  /** Empty for a loan with no due date. */
  dueDate?: string
  /** In percent, as typed. It bears the API's name so that the server's refusal finds it. */
  annualRatePpm: string
  lateFeeMinor: number
  graceDays?: number
  otherTerms: string
  alreadyFunded: boolean
  repaid: 'nothing' | 'as_scheduled' | 'as_listed'
  paidUntil?: string
  priorPayments: PastPayment[]
  timeZone: string
}

export const splitOf = ({ installmentCount, installmentMinor, interval, firstDueDate }: SplitValues) => ({
  ...(installmentMinor === undefined ? { installmentCount } : { installmentMinor }),
  interval,
  firstDueDate: firstDueDate || undefined,
})

export const splitFault = ({ installmentCount, installmentMinor }: SplitValues) =>
  installmentCount === undefined && installmentMinor === undefined && 'split_missing' as const

const rateOf = (typed: string) => (typed.trim() === '' ? 0 : parseRate(typed) ?? NaN)

/** The form keeps what was typed under every choice. Only what is on show is sent. */
const toInput = (values: OfferValues) => {
  const { role, shareLink, title, amountMinor, currency, startDate, dueDate, otherTerms, alreadyFunded, timeZone } = values
  const isDated = values.inInstallments || Boolean(dueDate)
  const once = isDated ? { dueDate } : { onDemand: true }
  return {
    role,
    shareLink,
    counterpartyUsername: shareLink ? undefined : values.counterpartyUsername,
    title,
    amountMinor,
    currency,
    startDate,
    ...(values.inInstallments ? splitOf(values) : once),
    annualRatePpm: isDated ? rateOf(values.annualRatePpm) : 0,
    lateFeeMinor: isDated ? values.lateFeeMinor : 0,
    graceDays: isDated ? values.graceDays : 0,
    otherTerms,
    alreadyFunded,
    priorPayments: alreadyFunded && values.repaid === 'as_listed' ? values.priorPayments : [],
    timeZone,
  }
}

export const todayOf = ({ timeZone }: Pick<OfferValues, 'timeZone'>) => dayIn(new Date(), timeZone)

const isPaidAsScheduled = ({ alreadyFunded, inInstallments, repaid }: OfferValues) =>
  alreadyFunded && inInstallments && repaid === 'as_scheduled'

/** Each installment due by that day, paid in full on its own day. A schedule that is refused has none. */
const paidAsScheduled = (terms: NewLoan, until: string, today: string) => {
  const lines = previewOf(() => previewOffer(terms, today)).value?.installments ?? []
  return lines.flatMap(({ dueDate, amountMinor }) => (dueDate && dueDate <= until ? [{ amountMinor, paidOn: dueDate }] : []))
}

const withPastPayments = (values: OfferValues) => {
  const input = toInput(values)
  const terms = isPaidAsScheduled(values) && newLoanSchema.safeParse({ ...input, counterpartyUsername: undefined }).data
  return terms ? { ...input, priorPayments: paidAsScheduled(terms, values.paidUntil ?? '', todayOf(values)) } : input
}

export const offerSchema = formSchemaFor(newLoanSchema, withPastPayments, (values: OfferValues) => ({
  counterpartyUsername: !values.shareLink && !values.counterpartyUsername && 'required',
  startDate: !values.startDate && 'required',
  installmentCount: values.inInstallments && splitFault(values),
  annualRatePpm: !(toInput(values).annualRatePpm <= MAX_RATE_PPM) && 'rate_unreadable',
  paidUntil: isPaidAsScheduled(values) && (values.paidUntil ? values.paidUntil > todayOf(values) && 'loan_day_in_future' : 'required'),
}))

export const blankOffer = (start: Pick<OfferValues, 'role' | 'counterpartyUsername' | 'currency' | 'timeZone'>): OfferValues => ({
  ...start,
  shareLink: false,
  title: '',
  startDate: todayOf(start),
  inInstallments: false,
  dueDate: '',
  interval: 'month',
  firstDueDate: '',
  annualRatePpm: '',
  lateFeeMinor: 0,
  otherTerms: '',
  alreadyFunded: false,
  repaid: 'nothing',
  paidUntil: todayOf(start),
  priorPayments: [],
})

/** A pending offer as its form shows it. */
export const valuesOfOffer = (loan: Loan, locale: string): OfferValues => {
  const { role, currency, timeZone, amountMinor, startDate, installmentCount, installmentMinor, lateFeeMinor, priorPayments = [] } = loan
  return {
    ...blankOffer({ role, currency, timeZone, counterpartyUsername: '' }),
    // The other party cannot be changed, so the form asks for none.
    shareLink: true,
    title: loan.title ?? '',
    amountMinor,
    startDate,
    inInstallments: !loan.dueDate && !loan.onDemand,
    dueDate: loan.dueDate ?? '',
    installmentCount: installmentMinor ? undefined : installmentCount,
    installmentMinor,
    interval: loan.interval ?? 'month',
    firstDueDate: loan.firstDueDate ?? '',
    annualRatePpm: loan.annualRatePpm ? editableRate(loan.annualRatePpm, locale) : '',
    lateFeeMinor,
    graceDays: loan.graceDays || undefined,
    otherTerms: loan.otherTerms ?? '',
    alreadyFunded: Boolean(loan.alreadyFunded) || priorPayments.length > 0,
    repaid: priorPayments.length > 0 ? 'as_listed' : 'nothing',
    priorPayments,
  }
}
