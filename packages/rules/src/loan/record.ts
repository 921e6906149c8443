import type { Attachment, LoanProposal, LoanRole, LoanState, LoanTerms } from '@slr/contract'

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
  | { type: 'revised', schedule: ScheduledInstallment[], lateFeeMinor: number, graceDays: number }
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
}

export const otherLoanRole = (role: LoanRole): LoanRole => (role === 'lender' ? 'borrower' : 'lender')

export const isLoanClosed = (state: LoanState) => state === 'completed' || state === 'declined' || state === 'cancelled'

export const entriesOf = <Type extends LedgerEntry['type']>(loan: LoanRecord, type: Type) =>
  loan.ledger.filter((entry): entry is Extract<LedgerEntry, { type: Type }> => entry.type === type)

/** The fee and grace that hold now. */
export const currentFeeTerms = (loan: LoanRecord) => {
  const { lateFeeMinor, graceDays } = entriesOf(loan, 'revised').pop() ?? loan.terms
  return { lateFeeMinor, graceDays }
}

export const sumOf = <Item>(items: Item[], amount: (item: Item) => number) => items.reduce((total, item) => total + amount(item), 0)

export const compareDays = (a: string, b: string) => Number(a > b) - Number(a < b)
