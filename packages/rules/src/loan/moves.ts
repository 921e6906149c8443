import { Refusal, type EventType, type LoanAction, type LoanPayment, type LoanRole, type LoanStanding, type LoanState, type Turn } from '@slr/contract'
import { addDays } from '../calendar'
import { dueNow, unmarkedOn } from './ledger'
import { isBeingCollected, isLoanClosed, otherLoanRole, sumOf, type LoanRecord } from './record'

type Actor = LoanRole | 'creator' | 'counterparty' | 'proposer' | 'responder' | 'either'

interface Wait {
  turn: Turn
  /** What the wait is about, where that is not the whole loan. */
  amountMinor?: number
}

interface LoanMove {
  from: LoanState[]
  by: Actor
  /** The states that it leads through, ending in the last. */
  to?: LoanState[]
  event: EventType
  when?: (loan: LoanRecord, standing: LoanStanding) => boolean
  /** Set where the loan waits for this move, which puts it in the actor's Inbox. */
  waits?: (loan: LoanRecord, standing: LoanStanding) => Wait | undefined
}

const agreed: LoanState[] = ['approved', 'funds_sent', 'repaying']
const repaying: LoanState[] = ['repaying']

/** The payments that each answer can be given to. */
export const answerablePayments = {
  confirm: ({ status }) => status === 'marked' || status === 'not_received',
  'not-received': ({ status }) => status === 'marked',
  retract: ({ status }) => status === 'marked' || status === 'not_received',
  void: ({ source, status }) => source === 'recorded' && status === 'confirmed',
} satisfies Record<string, (payment: LoanPayment) => boolean>

const anyPayment = (action: keyof typeof answerablePayments) => (_: LoanRecord, { payments }: LoanStanding) => payments.some(answerablePayments[action])

/** New terms split what is unpaid, so they cannot be accepted while that is in doubt. */
export const hasOpenMarks = ({ payments }: LoanStanding) => payments.some(({ status }) => status === 'marked')

/** What confirmed payments and waivers have left of an installment's fee. */
export const unpaidFee = ({ installments, payments }: LoanStanding, index: number) => {
  const installment = installments[index]
  if (!installment?.lateFeeApplied || installment.owedMinor === 0) {
    return 0
  }
  const parts = payments.flatMap((payment) => (payment.status === 'confirmed' ? payment.parts : []))
  return installment.feeMinor - installment.waivedMinor - sumOf(parts, (part) => (part.index === index ? part.feeMinor : 0))
}

const waitForPayment = (loan: LoanRecord, standing: LoanStanding): Wait | undefined => {
  const amountMinor = isBeingCollected(loan) ? dueNow(standing) : 0
  return amountMinor > 0 ? { turn: 'pay_installment', amountMinor } : undefined
}

const waitForConfirmation = (_: LoanRecord, { payments }: LoanStanding): Wait | undefined => {
  const amountMinor = sumOf(payments, (payment) => (payment.status === 'marked' ? payment.amountMinor : 0))
  return amountMinor > 0 ? { turn: 'confirm_payment', amountMinor } : undefined
}

/** Who may do what, and when. The server's checks, the buttons and the Inbox all come from here. */
export const loanMoves: Record<LoanAction, LoanMove> = {
  edit: { from: ['pending'], by: 'creator', event: 'loan_offer_edited' },
  approve: {
    from: ['pending'],
    by: 'counterparty',
    to: ['approved'],
    event: 'loan_approved',
    waits: ({ creatorRole }) => ({ turn: creatorRole === 'borrower' ? 'review_loan_request' : 'review_loan_offer' }),
  },
  decline: { from: ['pending'], by: 'counterparty', to: ['declined'], event: 'loan_declined' },
  cancel: { from: ['pending', 'approved'], by: 'either', to: ['cancelled'], event: 'loan_cancelled' },
  'accept-terms': {
    from: agreed,
    by: 'responder',
    event: 'terms_accepted',
    when: (loan) => !!loan.proposal,
    waits: (_, standing) => (hasOpenMarks(standing) ? undefined : { turn: 'review_terms' }),
  },
  'decline-terms': { from: agreed, by: 'responder', event: 'terms_declined', when: (loan) => !!loan.proposal },
  'withdraw-terms': { from: agreed, by: 'proposer', event: 'terms_withdrawn', when: (loan) => !!loan.proposal },
  propose: { from: agreed, by: 'either', event: 'terms_proposed', when: (loan) => !loan.proposal && !loan.departed },
  'funds-sent': { from: ['approved'], by: 'lender', to: ['funds_sent'], event: 'funds_sent', waits: () => ({ turn: 'send_funds' }) },
  'funds-received': {
    from: ['funds_sent'],
    by: 'borrower',
    to: ['funds_received', 'repaying'],
    event: 'funds_received',
    waits: (loan) => (loan.fundsDisputed ? undefined : { turn: 'confirm_funds' }),
  },
  'funds-not-received': { from: ['funds_sent'], by: 'borrower', event: 'funds_disputed', when: (loan) => !loan.fundsDisputed },
  'withdraw-funds': {
    from: ['funds_sent'],
    by: 'lender',
    to: ['approved'],
    event: 'funds_withdrawn',
    waits: (loan) => (loan.fundsDisputed ? { turn: 'resolve_funds' } : undefined),
  },
  confirm: { from: repaying, by: 'lender', event: 'payment_confirmed', when: anyPayment('confirm'), waits: waitForConfirmation },
  'not-received': { from: repaying, by: 'lender', event: 'payment_not_received', when: anyPayment('not-received') },
  paid: { from: repaying, by: 'borrower', event: 'payment_marked', when: (_, { next }) => !!next, waits: waitForPayment },
  retract: { from: repaying, by: 'borrower', event: 'payment_retracted', when: anyPayment('retract') },
  record: { from: repaying, by: 'lender', event: 'payment_recorded' },
  void: { from: repaying, by: 'lender', event: 'payment_retracted', when: anyPayment('void') },
  'waive-fee': {
    from: repaying,
    by: 'lender',
    event: 'fee_waived',
    when: (_, standing) => standing.installments.some(({ index }) => unpaidFee(standing, index) > 0),
  },
  forgive: { from: repaying, by: 'lender', event: 'loan_forgiven' },
  attach: { from: ['funds_sent', 'repaying'], by: 'either', event: 'receipt_added' },
}

const actions = Object.keys(loanMoves) as LoanAction[]
const awaitedMoves = Object.values(loanMoves).filter(({ waits }) => waits)

const rolesOf = (actor: Actor, { creatorRole, proposal }: LoanRecord): LoanRole[] => {
  switch (actor) {
    case 'either':
      return ['lender', 'borrower']
    case 'creator':
      return [creatorRole]
    case 'counterparty':
      return [otherLoanRole(creatorRole)]
    case 'proposer':
      return proposal ? [proposal.by] : []
    case 'responder':
      return proposal ? [otherLoanRole(proposal.by)] : []
    default:
      return [actor]
  }
}

const isPossible = (move: LoanMove, loan: LoanRecord, standing: LoanStanding) => move.from.includes(loan.state) && (move.when?.(loan, standing) ?? true)

/** What a party may do now. */
export const loanActions = (loan: LoanRecord, standing: LoanStanding, role: LoanRole) => actions.filter((action) => {
  const move = loanMoves[action]
  return isPossible(move, loan, standing) && rolesOf(move.by, loan).includes(role)
})

/** Refuses a move that is not this party's to make, or not now. */
export const assertLoanMove = (loan: LoanRecord, standing: LoanStanding, role: LoanRole, action: LoanAction) => {
  const move = loanMoves[action]
  const roles = rolesOf(move.by, loan)
  if (roles.length > 0 && !roles.includes(role)) {
    throw new Refusal('not_your_turn')
  }
  if (!isPossible(move, loan, standing)) {
    throw new Refusal('wrong_state')
  }
}

/** Whom the loan waits for today and why, the most pressing first. */
export const loanTurns = (loan: LoanRecord, standing: LoanStanding) => awaitedMoves.filter((move) => isPossible(move, loan, standing)).flatMap((move) => {
  const wait = move.waits?.(loan, standing)
  return wait ? rolesOf(move.by, loan).filter((role) => role !== loan.departed).map((role) => ({ role, ...wait })) : []
})

/** The next day on which the calendar alone changes what the loan waits for. */
export const loanWakeDay = (loan: LoanRecord, { installments, today }: LoanStanding) => {
  const unpaid = isBeingCollected(loan) ? installments.filter((installment) => unmarkedOn(installment) > 0 && installment.graceEndsOn >= today) : []
  return unpaid.map(({ dueDate, graceEndsOn }) => (dueDate > today ? dueDate : addDays(graceEndsOn, 1))).sort()[0]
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
