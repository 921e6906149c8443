import { Refusal, type LoanAction, type LoanRole, type LoanTerms } from '@slr/contract'
import { attachedFacts, type Effect, type Effects, type LoanMoveRequest } from './effect'
import { loanStanding } from './ledger'
import { assertLoanMove, hasOpenMarks, loanMoves } from './moves'
import { paymentEffects } from './paymentEffects'
import { entriesOf, isLoanClosed, type LedgerFact, type LoanRecord } from './record'
import { planRevision, reviseLoan } from './revision'
import { beganOutside, checkLoanTerms } from './schedule'

export type { LoanMoveRequest }

// Room for five entries on each of 360 installments. They keep a loan far below the size of one database record.
const MAX_LEDGER_ENTRIES = 2000
const MAX_REVISIONS = 30

/** Drafts a loan on checked terms and sends it. */
export const offerLoan = (creatorRole: LoanRole, terms: LoanTerms, timeZone: string, today: string): LoanRecord => {
  checkLoanTerms(terms, today)
  return { creatorRole, state: 'pending', terms, termsVersion: 1, timeZone, ledger: [], fundsDisputed: false }
}

/** With one party gone, a loan whose money was not sent, or never came, can go no further. */
const isStranded = ({ state, departed, fundsDisputed }: LoanRecord) =>
  departed !== undefined && (loanMoves.cancel.from.includes(state) || (departed === 'lender' && fundsDisputed))

const cancelIfStranded = (loan: LoanRecord): LoanRecord => (isStranded(loan) ? { ...loan, state: 'cancelled', fundsDisputed: false } : loan)

/** The loan once a party has deleted their account. Where money has moved, the other keeps the ledger and can go on with it. */
export const leaveLoan = (loan: LoanRecord, role: LoanRole, today: string) =>
  cancelIfStranded({ ...loan, departed: role, departedOn: today, proposal: undefined })

const proposalNamed = ({ proposal }: LoanRecord, proposalId?: string) => {
  if (!proposal || (proposalId && proposalId !== proposal.id)) {
    throw new Refusal('stale_terms')
  }
  return proposal
}

const dropProposal: Effect<'decline-terms' | 'withdraw-terms'> = (loan, _, { body }) => {
  proposalNamed(loan, body.proposalId)
  return { changes: { proposal: undefined } }
}

const effects: Effects<LoanAction> = {
  ...paymentEffects,

  edit: (loan, _, { body: { termsVersion: _seen, ...edited }, today }) => {
    const { dueDate, installmentCount, interval, ...rest } = loan.terms
    // Giving one kind of schedule drops the other.
    const kept = edited.dueDate ? {} : { dueDate: edited.installmentCount ? undefined : dueDate, installmentCount, interval }
    const terms = { ...rest, ...kept, ...edited }
    checkLoanTerms(terms, today)
    const termsVersion = loan.termsVersion + 1
    return { changes: { terms, termsVersion }, data: { amountMinor: terms.amountMinor, termsVersion } }
  },
  approve: ({ terms }, _, { today }) => ({
    changes: beganOutside(terms) ? { approvedOn: today, fundsSentOn: terms.startDate, state: 'repaying' } : { approvedOn: today },
    data: { amountMinor: terms.amountMinor },
  }),
  decline: () => ({}),
  cancel: () => ({}),

  'funds-sent': ({ terms }, _, { today, files }) =>
    ({ changes: { fundsSentOn: today }, facts: attachedFacts(files), data: { amountMinor: terms.amountMinor } }),
  'funds-not-received': () => ({ changes: { fundsDisputed: true } }),
  'withdraw-funds': () => ({ changes: { fundsSentOn: undefined, fundsDisputed: false } }),
  'funds-received': ({ terms }, _, { files }) =>
    ({ changes: { fundsDisputed: false }, facts: attachedFacts(files), data: { amountMinor: terms.amountMinor } }),

  propose: (loan, standing, { role, body: { termsVersion: _seen, ...revision }, newId }) => {
    if (entriesOf(loan, 'revised').length >= MAX_REVISIONS) {
      throw new Refusal('wrong_state', 'loan_ledger_full')
    }
    planRevision(standing, loan.terms.currency, revision)
    return { changes: { proposal: { ...revision, id: newId, by: role } }, data: { date: revision.firstDueDate } }
  },
  'accept-terms': (loan, standing, { body }) => {
    const proposal = proposalNamed(loan, body.proposalId)
    if (hasOpenMarks(standing)) {
      throw new Refusal('wrong_state', 'loan_marks_open')
    }
    const termsVersion = loan.termsVersion + 1
    return { changes: { proposal: undefined, termsVersion }, facts: [reviseLoan(loan, standing, proposal)], data: { termsVersion } }
  },
  'decline-terms': dropProposal,
  'withdraw-terms': dropProposal,
}

// A full ledger still takes what settles the payments in it, so that the loan can always end.
const settles = (fact: LedgerFact) => fact.type === 'answered' || fact.type === 'forgiven' || fact.type === 'waived'

/** The loan after one move, with its new standing and the move's one history event. Throws a Refusal where the rules say no. */
export const makeLoanMove = <Action extends LoanAction>(loan: LoanRecord, request: LoanMoveRequest<Action>) => {
  const { action, role, files, today } = request
  const { termsVersion, note }: { termsVersion?: number, note?: string } = request.body
  const before = loanStanding(loan, today)
  assertLoanMove(loan, before, role, action)
  if (termsVersion !== undefined && termsVersion !== loan.termsVersion) {
    throw new Refusal('stale_terms')
  }

  const { to = [], event } = loanMoves[action]
  const { changes, facts = [], data } = effects[action](loan, before, request)
  if (loan.ledger.length >= MAX_LEDGER_ENTRIES && !facts.every(settles)) {
    throw new Refusal('wrong_state', 'loan_ledger_full')
  }
  const ledger = [...loan.ledger, ...facts.map((fact) => ({ ...fact, on: today }))]
  const moved = cancelIfStranded({ ...loan, state: to[to.length - 1] ?? loan.state, ledger, ...changes })
  const standing = loanStanding(moved, today)
  const state = standing.balanceMinor === 0 ? 'completed' : moved.state
  const proofIds = files?.length ? files.map(({ id }) => id) : undefined

  return {
    loan: { ...moved, state, proposal: isLoanClosed(state) ? undefined : moved.proposal } satisfies LoanRecord,
    standing,
    event: { type: event, data: { ...data, currency: moved.terms.currency, note: note || undefined, proofIds } },
  }
}
