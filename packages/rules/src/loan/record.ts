import type { Ledger, Loan, LoanProposal, LoanRole, LoanState, LoanTerms, StoredLedger } from '@slr/contract'
import { ledgerStanding } from '../ledger'
import { isPaymentPaused, type DealStage } from '../trust/measures'

/** A proposal to settle up, kept on each loan that it includes. */
export interface SettleUp {
  id: string
  by: LoanRole
  /** The first stands for them all in the Inbox and the history. */
  loanIds: string[]
  /** Set on that first loan. */
  amountMinor?: number
  /** The set-off that it would reverse. */
  reverses?: string
}

/** The facts of a loan. Every status, fee and balance is worked out from them. */
export interface LoanRecord extends StoredLedger, Pick<Loan, 'earlierTerms' | 'rhythm' | 'additions' | 'closedAlone' | 'restraints'> {
  creatorRole: LoanRole
  state: LoanState
  /** The offer, with what both have changed since. */
  terms: LoanTerms
  termsVersion: number
  timeZone: string
  offeredOn: string
  fundsSentOn?: string
  fundsDisputed: boolean
  proposal?: LoanProposal
  settleUp?: SettleUp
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
export const isBeingCollected = ({ state, departed }: Pick<LoanRecord, 'state' | 'departed'>) =>
  state === 'repaying' && departed !== 'lender'

const stages: Partial<Record<LoanState, DealStage>> = { pending: 'request', approved: 'unpaid', funds_sent: 'paid' }

/** How far it has come, as a block or a suspension sees it. */
export const loanStage = (state: LoanState) => (isLoanClosed(state) ? 'closed' : stages[state] ?? 'running')

export const isLoanPaused = ({ state, restraints }: Pick<LoanRecord, 'state' | 'restraints'>) =>
  isPaymentPaused('loan', loanStage(state), restraints)

export const beganOutside = (terms: LoanTerms) => Boolean(terms.alreadyFunded || terms.priorPayments?.length)

const stageOf = (state: LoanState): Ledger['stage'] => {
  if (hasLoanBalance(state)) {
    return 'running'
  }
  return isLoanAbandoned(state) ? 'dropped' : 'offered'
}

export const ledgerOfLoan = (loan: LoanRecord): Ledger => {
  const { charges, rate, entries, correction, terms, offeredOn, fundsSentOn } = loan
  const { currency, startDate } = terms
  const owedFrom = beganOutside(terms) ? startDate : fundsSentOn
  // A start date that was already past says that the money came before the day on which it was marked as sent.
  const firstDay = owedFrom && (startDate >= offeredOn || owedFrom < startDate) ? owedFrom : startDate
  const stoppedOn = loan.departed === 'lender' ? loan.departedOn ?? startDate : undefined
  return { charges, rate, entries, correction, currency, stage: stageOf(loan.state), firstDay, owedFrom, offeredOn, stoppedOn }
}

/** Every status, fee and balance of a loan, on a day in its zone. */
export const loanStanding = (loan: LoanRecord, today: string) => ledgerStanding(ledgerOfLoan(loan), today)
