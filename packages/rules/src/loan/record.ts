import type { Attachment, LoanInterval, LoanProposal, LoanRole, LoanState, LoanTerms } from '@slr/contract'

/** One line of a schedule. Its key outlives a rescheduling, which may change its place, date and amount. */
export interface ScheduledInstallment {
  key: number
  dueDate: string
  graceEndsOn: string
  amountMinor: number
  lateFeeMinor: number
}

interface NewPayment {
  paymentId: string
  key: number
  amountMinor: number
  paidOn: string
  note?: string
  files: Attachment[]
}

export type LedgerFact =
  | ({ type: 'marked' } & NewPayment)
  | ({ type: 'recorded' } & NewPayment)
  | { type: 'answered', paymentId: string, status: 'confirmed' | 'not_received' | 'withdrawn' }
  | { type: 'attached', paymentId?: string, files: Attachment[] }
  | { type: 'waived', key: number, amountMinor: number }
  | { type: 'revised', schedule: ScheduledInstallment[], interval?: LoanInterval, lateFeeMinor: number, graceDays: number }
  | { type: 'forgiven' }

/** Entries are only ever appended. `on` is the day of the entry in the loan's zone. */
export type LedgerEntry = LedgerFact & { on: string }

/** The facts of a loan. Every status, fee and balance is worked out from them. */
export interface LoanRecord {
  creatorRole: LoanRole
  state: LoanState
  /** The offer, fixed from approval on. Later terms are `revised` entries. */
  terms: LoanTerms
  termsVersion: number
  timeZone: string
  ledger: LedgerEntry[]
  approvedOn?: string
  fundsSentOn?: string
  fundsDisputed: boolean
  proposal?: LoanProposal
  /** A party who has deleted their account. */
  departed?: LoanRole
  departedOn?: string
}

export const otherLoanRole = (role: LoanRole): LoanRole => (role === 'lender' ? 'borrower' : 'lender')

export const isLoanAbandoned = (state: LoanState) => state === 'declined' || state === 'cancelled'

export const isLoanClosed = (state: LoanState) => state === 'completed' || isLoanAbandoned(state)

/** Nothing is owed on money that was never received. */
export const hasLoanBalance = (state: LoanState) => state === 'repaying' || state === 'completed'

/** Whether anyone waits for the balance. Only then is it added to totals, asked for and reminded of. */
export const isBeingCollected = ({ state, departed }: LoanRecord) => state === 'repaying' && departed !== 'lender'

export const entriesOf = <Type extends LedgerEntry['type']>(loan: LoanRecord, type: Type) =>
  loan.ledger.filter((entry): entry is Extract<LedgerEntry, { type: Type }> => entry.type === type)

/** The fee and grace that hold now. */
export const currentFeeTerms = (loan: LoanRecord) => {
  const { lateFeeMinor, graceDays } = entriesOf(loan, 'revised').pop() ?? loan.terms
  return { lateFeeMinor, graceDays }
}

/** The offer, with what both have changed since. */
export const currentTerms = (loan: LoanRecord) => entriesOf(loan, 'revised').reduce((terms, { schedule, interval, lateFeeMinor, graceDays }): LoanTerms => {
  const dates = schedule.length === 1
    ? { dueDate: schedule[0]?.dueDate, installmentCount: undefined, interval: undefined }
    : { dueDate: undefined, installmentCount: schedule.length, interval: interval ?? terms.interval }
  return { ...terms, ...dates, lateFeeMinor, graceDays }
}, loan.terms)

export const sumOf = <Item>(items: Item[], amount: (item: Item) => number) => items.reduce((total, item) => total + amount(item), 0)

export const compareDays = (a: string, b: string) => Number(a > b) - Number(a < b)
