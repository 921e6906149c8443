import {
  Refusal,
  type EventData,
  type EventType,
  type Ledger,
  type LedgerAction,
  type LedgerMoveBody,
  type Loan,
  type LoanAction,
  type LoanMoveBody,
  type LoanRole,
  type LoanTerms,
} from '@slr/contract'
import {
  appendEntries,
  attachedFacts,
  defined,
  isLedgerAction,
  isNewTerms,
  makeLedgerMove,
  previewLedgerMove,
  principalOf,
  type LedgerMove,
} from '../ledger'
import { loanFacts, loanMoves, type LoanFacts } from './moves'
import { editOffer, scheduleOffer } from './offer'
import { beganOutside, hasLoanBalance, isLoanClosed, ledgerOfLoan, type LoanRecord } from './record'
import { planRevision } from './revision'

/** One party's move, with all that the rules cannot find out for themselves. */
export interface LoanMove<Action extends LoanAction = LoanAction>
  extends Pick<LedgerMove, 'index' | 'files' | 'payTo' | 'today' | 'now' | 'newId'> {
  action: Action
  role: LoanRole
  body: LoanMoveBody<Action>
  suspended?: boolean
}

interface Outcome {
  changes?: Partial<LoanRecord>
  /** Where it is not the table's. */
  event?: EventType
  /** The details of the move's one history event. */
  data?: EventData
  known?: Pick<LoanFacts, 'played' | 'standing'>
}

type Effect<Action extends LoanAction> = (facts: LoanFacts, move: LoanMove<Action>) => Outcome
type OwnAction = Exclude<LoanAction, LedgerAction>

/** With one party gone, a loan whose money was not sent, or never came, can go no further. */
const cancelIfStranded = (loan: LoanRecord): LoanRecord => {
  const { state, departed, fundsDisputed } = loan
  const isStranded = departed && (state === 'pending' || state === 'approved' || (departed === 'lender' && fundsDisputed))
  return isStranded ? { ...loan, state: 'cancelled', fundsDisputed: false } : loan
}

/** The loan once a party has deleted their account. Where money has moved, the other keeps the ledger and can go on with it. */
export const leaveLoan = <Kept extends LoanRecord>(loan: Kept, role: LoanRole, today: string): Kept => ({
  ...loan,
  ...cancelIfStranded({ ...loan, departed: role, departedOn: today, proposal: undefined, settleUp: undefined, correction: undefined }),
})

const proposalNamed = ({ loan: { proposal }, proposed }: LoanFacts, proposalId?: string) => {
  if (!proposal || !proposed || (proposalId && proposalId !== proposal.id)) {
    throw new Refusal('stale_terms')
  }
  return { proposal, proposed }
}

const dropProposal: Effect<'decline-terms' | 'withdraw-terms'> = (facts, { body }) => {
  proposalNamed(facts, body.proposalId)
  return { changes: { proposal: undefined } }
}

const onFunds = ({ loan }: LoanFacts, { files, today }: Pick<LoanMove, 'files' | 'today'>, changes: Partial<LoanRecord>): Outcome =>
  ({
    changes: { ...changes, entries: appendEntries(loan, attachedFacts(files), today).entries },
    data: { amountMinor: loan.terms.amountMinor },
  })

/** A waiting correction of the sum lent was not about money that came later, and must not write it off. */
const allowingFor = (correction: LoanRecord['correction'], moreMinor: number) =>
  (correction?.principalMinor ? { ...correction, principalMinor: correction.principalMinor + moreMinor } : correction)

const effects: { [Action in OwnAction]: Effect<Action> } = {
  edit: ({ loan }, { body, today }) => {
    const changes = editOffer(loan, body, today)
    return { changes, data: { amountMinor: changes.terms.amountMinor, termsVersion: changes.termsVersion } }
  },
  approve: ({ loan: { terms } }) => ({
    changes: { earlierTerms: undefined, ...beganOutside(terms) && { fundsSentOn: terms.startDate, state: 'repaying' } },
    data: { amountMinor: terms.amountMinor },
  }),
  decline: () => ({}),
  cancel: () => ({}),

  'funds-sent': (facts, move) => onFunds(facts, move, { fundsSentOn: move.today }),
  'funds-not-received': () => ({ changes: { fundsDisputed: true } }),
  'withdraw-funds': () => ({ changes: { fundsSentOn: undefined, fundsDisputed: false } }),
  'funds-received': (facts, move) => onFunds(facts, move, { fundsDisputed: false }),

  propose: ({ loan, ledger }, { role, body: { termsVersion: _seen, ...revision }, today, newId }) => {
    planRevision(loan, ledger, revision, today)
    return { changes: { proposal: defined({ ...revision, id: newId, by: role }) }, data: { date: revision.firstDueDate } }
  },
  'accept-terms': (facts, { body, today }) => {
    const { proposal: { extraMinor: amountMinor }, proposed: { entries, terms, rhythm } } = proposalNamed(facts, body.proposalId)
    const termsVersion = facts.loan.termsVersion + 1
    const changes = { proposal: undefined, entries, terms, rhythm, termsVersion }
    if (!amountMinor) {
      return { changes, data: { termsVersion } }
    }
    const additions = [...facts.loan.additions ?? [], { on: today, amountMinor }]
    const correction = allowingFor(facts.loan.correction, amountMinor)
    return { changes: { ...changes, additions, correction }, event: 'more_lent', data: { termsVersion, amountMinor } }
  },
  'decline-terms': dropProposal,
  'withdraw-terms': dropProposal,

  close: ({ standing }) => ({ changes: { closedAlone: true }, data: { amountMinor: standing.balanceMinor } }),
  reopen: () => ({ changes: { closedAlone: undefined } }),
}

/** Once there are new terms they stand, and the first charges are not made again. */
const restating = (terms: LoanTerms, { entries }: Ledger) => (amountMinor: number) =>
  (entries.some(isNewTerms) ? undefined : scheduleOffer({ ...terms, amountMinor }).charges)

const onLedger = ({ loan, ledger: before, standing }: LoanFacts, move: LoanMove<LedgerAction>, to = loan.state): Outcome => {
  const side = move.role === 'lender' ? 'receiver' : 'payer'
  const ledger = to === loan.state ? before : ledgerOfLoan({ ...loan, state: to })
  const made = makeLedgerMove(ledger, standing, { ...move, side, alone: Boolean(loan.departed), restate: restating(loan.terms, ledger) })
  const { entries, correction } = made.ledger
  const changes: Partial<LoanRecord> = { entries, correction, fundsDisputed: to === loan.state && loan.fundsDisputed }

  const { type } = entries[ledger.entries.length] ?? {}
  if (type === 'restated' || type === 'adjusted') {
    changes.terms = { ...loan.terms, amountMinor: principalOf(made.ledger) }
    changes.rhythm = type === 'restated' ? scheduleOffer(changes.terms).rhythm : loan.rhythm
    changes.termsVersion = loan.termsVersion + 1
    // Nobody said which part of the sum was wrong, so none is stated any more. The history keeps them.
    changes.additions = undefined
  }
  return { changes, event: made.event, data: made.data, known: made }
}

/** Completes a loan of which nothing is left, reopens one that owes again, and drops the proposals that the change has overtaken. */
export const settleLoan = (before: LoanRecord, changed: LoanRecord, today: string, now: string, known?: Outcome['known']) => {
  const facts = loanFacts(changed, today, now, known)
  const isRepaid = facts.standing.balanceMinor === 0 || changed.closedAlone
  const state = hasLoanBalance(changed.state) ? (isRepaid ? 'completed' : 'repaying') : changed.state
  const proposed = isLoanClosed(state) ? undefined : facts.proposed
  const settleUp = changed.entries.length === before.entries.length ? changed.settleUp : undefined
  return { ...facts, proposed, loan: { ...changed, state, proposal: proposed && changed.proposal, settleUp } } satisfies LoanFacts
}

/** The loan after one move, with its new standing and the move's one history event. Throws a Refusal where the rules say no. */
export const makeLoanMove = <Action extends LoanAction>(loan: LoanRecord, move: LoanMove<Action>) => {
  const { action, role, files, today, now } = move
  const { termsVersion, note }: { termsVersion?: number, note?: string } = move.body
  const before = loanFacts(loan, today, now)
  const row = loanMoves.assert(before, role, action, move)
  if (termsVersion !== undefined && termsVersion !== loan.termsVersion) {
    throw new Refusal('stale_terms')
  }

  // The compiler cannot follow an action to its body through a union of tables.
  const { changes, event = row.event, data, known } = isLedgerAction(action)
    ? onLedger(before, move as LoanMove<LedgerAction>, row.to)
    : (effects[action as OwnAction] as Effect<LoanAction>)(before, move)
  const after = settleLoan(loan, cancelIfStranded({ ...loan, state: row.to ?? loan.state, ...changes }), today, now, known)
  const proofIds = files?.length ? files.map(({ id }) => id) : undefined
  return {
    ...after,
    event: { type: event, data: defined({ ...data, currency: after.loan.terms.currency, note: note || undefined, proofIds }) },
  }
}

/** The standing before and after a correction, of the sum lent too. */
export const previewCorrection = (loan: Loan, ledger: Ledger, body: LedgerMoveBody<'correct'>, today: string) =>
  previewLedgerMove(ledger, { action: 'correct', body, restate: restating(loan, ledger) }, today)
