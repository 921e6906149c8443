import { Refusal, type LedgerStanding, type LoanAction, type LoanRole, type LoanState } from '@slr/contract'
import { defineMoves, type MoveRow } from '../deal'
import { hasOpenMarks, ledgerMoveRows, ledgerStanding, type LedgerFacts } from '../ledger'
import { playLedger, type Played } from '../ledger/replay'
import { mayPropose } from '../trust/measures'
import { isLoanClosed, isLoanPaused, ledgerOfLoan, otherLoanRole, type LoanRecord } from './record'
import { planRevision } from './revision'

/** A loan at one moment. */
export interface LoanFacts extends LedgerFacts {
  loan: LoanRecord
  played: Played
  /** What accepting the proposed terms would make. Absent where time or later payments have overtaken them. */
  proposed?: ReturnType<typeof planRevision> & { standing: LedgerStanding }
}

const proposedOn = (loan: LoanRecord, ledger: LedgerFacts['ledger'], today: string) => {
  try {
    const plan = loan.proposal && planRevision(loan, ledger, loan.proposal, today)
    return plan && { ...plan, standing: ledgerStanding({ ...ledger, entries: plan.entries }, today) }
  } catch (error) {
    if (error instanceof Refusal) {
      return undefined
    }
    throw error
  }
}

/** `now` is the instant, in ISO form. Pass the ledger as played, and its standing, if they are at hand. */
export const loanFacts = (loan: LoanRecord, today: string, now: string, known?: Pick<LoanFacts, 'played' | 'standing'>): LoanFacts => {
  const ledger = ledgerOfLoan(loan)
  const played = known?.played ?? playLedger(ledger, today)
  return {
    loan,
    ledger,
    played,
    standing: known?.standing ?? ledgerStanding(ledger, today, played),
    now,
    proposed: proposedOn(loan, ledger, today),
  }
}

const lender = ['lender'] as const
const borrower = ['borrower'] as const
const either = ['lender', 'borrower'] as const
const creator = ({ loan }: LoanFacts) => [loan.creatorRole]
const counterparty = ({ loan }: LoanFacts) => [otherLoanRole(loan.creatorRole)]
const proposer = ({ loan, proposed }: LoanFacts) => (loan.proposal && proposed ? [loan.proposal.by] : [])
const responder = (facts: LoanFacts) => proposer(facts).map(otherLoanRole)

const agreed = ['approved', 'funds_sent', 'repaying'] as const
const onProposal = { from: agreed, otherwise: 'loan_proposal_gone' } as const
const onFundsSent = { from: ['funds_sent'], evenSuspended: true } as const
const borrowerLeft = ({ loan }: LoanFacts) => loan.departed === 'borrower'

const rows: MoveRow<LoanAction, LoanRole, LoanState, LoanFacts>[] = [
  { action: 'edit', by: creator, from: ['pending'], event: 'loan_offer_edited' },
  {
    action: 'approve',
    by: counterparty,
    from: ['pending'],
    to: 'approved',
    event: 'loan_approved',
    waits: ({ loan }) => ({ turn: loan.creatorRole === 'borrower' ? 'review_loan_request' : 'review_loan_offer' }),
  },
  { action: 'decline', by: counterparty, from: ['pending'], to: 'declined', event: 'loan_declined', evenSuspended: true },
  { action: 'cancel', by: either, from: ['pending', 'approved'], to: 'cancelled', event: 'loan_cancelled', evenSuspended: true },

  {
    ...onProposal,
    action: 'accept-terms',
    by: responder,
    event: 'terms_accepted',
    // New terms split what is unpaid, so they cannot be accepted while that is in doubt.
    when: ({ standing }) => !hasOpenMarks(standing),
    otherwise: ({ proposed }) => (proposed ? 'loan_marks_open' : 'loan_proposal_gone'),
    waits: ({ standing }) => ({ turn: 'review_terms', amountMinor: standing.balanceMinor }),
  },
  { ...onProposal, action: 'decline-terms', by: responder, event: 'terms_declined', evenSuspended: true },
  { ...onProposal, action: 'withdraw-terms', by: proposer, event: 'terms_withdrawn', evenSuspended: true },
  {
    action: 'propose',
    by: either,
    from: agreed,
    event: 'terms_proposed',
    when: ({ loan, proposed }) => !proposed && !loan.departed && mayPropose(loan.restraints),
  },

  { action: 'funds-sent', by: lender, from: ['approved'], to: 'funds_sent', event: 'funds_sent', waits: 'send_funds', evenSuspended: true },
  {
    ...onFundsSent,
    action: 'funds-received',
    by: borrower,
    to: 'repaying',
    event: 'funds_received',
    waits: ({ loan }) => (loan.fundsDisputed ? undefined : { turn: 'confirm_funds' }),
  },
  { ...onFundsSent, action: 'funds-not-received', by: borrower, event: 'funds_disputed', when: ({ loan }) => !loan.fundsDisputed },
  {
    ...onFundsSent,
    action: 'withdraw-funds',
    by: lender,
    to: 'approved',
    event: 'funds_withdrawn',
    waits: ({ loan }) => (loan.fundsDisputed ? { turn: 'resolve_funds' } : undefined),
  },

  ...ledgerMoveRows<LoanRole, LoanState>({ payer: 'borrower', receiver: 'lender', open: ['repaying'], settled: ['completed'] }),
  { ...onFundsSent, action: 'attach', by: either, event: 'receipt_added' },

  // Leaving cancels no debt, and leaves the other party no dead end.
  { ...onFundsSent, action: 'record', by: lender, to: 'repaying', event: 'payment_recorded', when: borrowerLeft },
  { ...onFundsSent, action: 'forgive', by: lender, to: 'repaying', event: 'loan_forgiven', when: borrowerLeft },
  {
    action: 'close',
    by: borrower,
    from: ['repaying'],
    to: 'completed',
    event: 'loan_closed_alone',
    when: ({ loan }) => loan.departed === 'lender',
    evenSuspended: true,
  },
  {
    action: 'reopen',
    by: borrower,
    from: ['completed'],
    to: 'repaying',
    event: 'loan_reopened',
    when: ({ loan }) => Boolean(loan.closedAlone),
    evenSuspended: true,
  },
]

/** Who may do what, and when. */
export const loanMoves = defineMoves({
  roles: either,
  stateOf: ({ loan }) => loan.state,
  goneOf: ({ loan }) => loan.departed,
  isPaused: ({ loan }) => isLoanPaused(loan),
  rows,
})

/** Whom the loan waits for and why, the most pressing first. */
export const loanTurns = (facts: LoanFacts): ReturnType<typeof loanMoves.turns> => {
  const { by, amountMinor } = facts.loan.settleUp ?? {}
  const settling = by && amountMinor ? [{ role: otherLoanRole(by), turn: 'review_settle_up' as const, amountMinor }] : []
  return [...settling, ...loanMoves.turns(facts)]
}

/** The parties whose plan the loan counts toward. Nobody's allowance is used up by what they have not agreed to or not received. */
export const countedLoanRoles = ({ state, creatorRole, fundsDisputed, departed }: LoanRecord): LoanRole[] => {
  if (isLoanClosed(state) || departed) {
    return []
  }
  if (state === 'pending') {
    return [creatorRole]
  }
  return fundsDisputed ? ['lender'] : ['lender', 'borrower']
}
