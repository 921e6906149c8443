import {
  invalidField,
  Refusal,
  type BodyOf,
  type LedgerAction,
  type LedgerStanding,
  type RentalCondition,
  type rentalMoveApi,
  type RentalMoveBody,
  type RentalMoveName,
  type RentalRole,
} from '@slr/contract'
import { appendEntries, isLedgerAction, makeLedgerMove, type LedgerMove } from '../ledger'
import { idsOf, type MoveInput, type RentalEffect, type RentalEffects } from './effect'
import { heldByOwner, isMoveInPaid, markedTotal, moveInLeft, storedFacts, waitingMarks, type RentalFacts } from './facts'
import { rentalMoves } from './moves'
import { endedAs, isBetween, rentalPartyId, type StoredRental } from './record'
import { settlementEffects, settlementsOf } from './settlement'
import { termsEffects } from './terms'

/** Every move that has a route of its own. */
export type RentalMove = keyof typeof rentalMoveApi

export interface RentalMoveRequest<Action extends RentalMove = RentalMove> extends MoveInput<BodyOf<(typeof rentalMoveApi)[Action]>> {
  action: Action
  /** The installment, for a move of the ledger. */
  index?: number
  suspended?: boolean
  payTo?: LedgerMove['payTo']
}

const MAX_RECEIPTS = 50
const MAX_CONDITIONS = 20

const onLedger = (
  { rental, ledger, standing, today, now }: RentalFacts,
  action: LedgerAction,
  input: MoveInput<object> & { index?: number },
) => {
  const side = input.role === 'renter' ? 'payer' : 'receiver'
  const moved = makeLedgerMove(ledger, standing, { ...input, action, side, today, now, alone: !!rental.departed } as LedgerMove)
  const { charges, entries, correction } = moved.ledger
  const changes = { ledger: { charges, entries, ...correction && { correction } } }
  return { changes, data: moved.data, event: moved.event, standing: moved.standing }
}

/** Before the handover, the steps answer whichever payment waits, on whatever installment it was marked. */
const answerPayment = (action: 'confirm' | 'not-received'): RentalEffects<'confirm_payment'>['confirm_payment'] => (facts, input) => {
  const { payments } = facts.standing
  const [marked] = waitingMarks(facts.standing)
  const payment = marked ?? payments.filter(({ status }) => status === 'not_received').pop()
  const paymentId = input.body.paymentId ?? (facts.rental.outcome || !marked ? payment?.id : undefined)
  return onLedger(facts, action, { ...input, index: payment?.index ?? 0, body: { ...input.body, paymentId } })
}

const withCondition = (
  { rental, today }: RentalFacts,
  at: RentalCondition['at'],
  { role, body: { note }, files }: MoveInput<{ note?: string }>,
) => {
  const added = note || files.length > 0 ? [{ at, by: role, on: today, note, files }] : []
  if (added.length > 0 && rental.conditions.filter(({ by }) => by === role).length >= MAX_CONDITIONS) {
    throw invalidField('photoIds', 'too_many', { max: MAX_CONDITIONS })
  }
  return { conditions: [...rental.conditions, ...added] }
}

/** A step ends the time in which a payment can be undone. */
const sealed = ({ rental, today }: RentalFacts) => ({ ledger: appendEntries(rental.ledger, [{ type: 'sealed' }], today) })

const noted = ({ body: { note }, files }: MoveInput<{ note?: string }>) => ({ note, proofIds: idsOf(files) })

const end = (outcome: 'declined' | 'cancelled'): RentalEffects<'cancel'>['cancel'] => ({ rental }, input) =>
  ({ changes: { ...endedAs(rental, outcome), closingNote: input.body.note }, data: noted(input) })

const effects: RentalEffects<RentalMoveName> = {
  ...termsEffects,
  ...settlementEffects,
  approve: () => ({}),
  accept_offer: () => ({}),
  decline: end('declined'),
  cancel: end('cancelled'),

  payment_proof: (facts, input) => {
    const { standing } = facts
    const index = standing.installments.find(({ owedMinor, index: id, kind }) => owedMinor > 0 && (id === 0 || kind === 'deposit'))?.index
    const body = { ...input.body, amountMinor: input.body.amountMinor ?? moveInLeft(standing) }
    return { ...onLedger(facts, 'paid', { ...input, index, body }), event: input.files.length > 0 ? undefined : 'payment_marked' }
  },
  confirm_payment: answerPayment('confirm'),
  payment_not_received: answerPayment('not-received'),

  add_receipt: ({ rental }, { files }) => {
    const receipts = [...rental.receipts.filter(({ id }) => !files.some((file) => file.id === id)), ...files]
    if (receipts.length > MAX_RECEIPTS) {
      throw invalidField('receiptIds', 'too_many', { max: MAX_RECEIPTS })
    }
    return { changes: { receipts }, data: { proofIds: idsOf(files) } }
  },

  handover: (facts, input) => ({
    changes: { ...withCondition(facts, 'handover', input), ...sealed(facts), handedOverOn: facts.today, handoverDisputed: undefined },
    data: noted(input),
  }),
  undo_handover: (_, input) => ({ changes: { handedOverOn: undefined }, data: noted(input) }),
  handover_not_received: (_, input) => ({ changes: { handedOverOn: undefined, handoverDisputed: true }, data: noted(input) }),
  confirm_receipt: (facts, input) => ({ changes: withCondition(facts, 'handover', input), data: noted(input) }),

  add_condition: (facts, input) => {
    if (!input.body.note && input.files.length === 0) {
      throw invalidField('note', 'rental_condition_empty')
    }
    return { changes: withCondition(facts, facts.rental.step === 'returned' ? 'return' : 'handover', input), data: noted(input) }
  },

  returned: (facts, input) => ({
    changes: { ...withCondition(facts, 'return', input), ...sealed(facts), returnedBy: input.role },
    data: noted(input),
  }),
  not_returned: (_, input) => ({ changes: { returnedBy: undefined }, data: noted(input) }),

  close: (facts, input) => settlementEffects.close({ ...facts, rental: { ...facts.rental, ...sealed(facts) } }, input),
}

/** Between signing and the handover, the step is whatever the ledger says of the first rent and the deposit. */
const followPayments = <R extends StoredRental>(facts: RentalFacts<R>, now: Date) => {
  const { rental, standing } = facts
  // A correction can leave the owner with more than was accounted for.
  if (rental.step === 'closed' && heldByOwner(facts) > 0) {
    return storedFacts({ ...rental, step: 'returned', settlement: undefined, earlierSettlements: settlementsOf(rental) }, now, standing)
  }
  const step = isMoveInPaid(standing) ? 'payment_confirmed' : markedTotal(standing) > 0 ? 'payment_proof' : 'agreement_signed'
  return isBetween(rental, 'agreement_signed', 'payment_confirmed') ? storedFacts({ ...rental, step }, now, standing) : facts
}

/** A rental with a move's changes, as it then stands. */
export const afterChanges = <R extends StoredRental>(
  { rental, now }: RentalFacts<R>,
  changes?: Partial<StoredRental>,
  known?: LedgerStanding,
) => followPayments(storedFacts<R>({ ...rental, ...changes }, new Date(now), known), new Date(now))

const refuseEnded = ({ rental }: RentalFacts, { action, role }: RentalMoveRequest) => {
  if (rental.datesTaken && action === (rental.offered ? 'accept_offer' : 'approve') && (role === 'owner') !== !!rental.offered) {
    throw new Refusal('dates_taken')
  }
  if (rental.outcome === 'expired') {
    throw new Refusal('wrong_state', 'rental_expired')
  }
}

const makeOwnMove = <Action extends RentalMoveName>(facts: RentalFacts, action: Action, input: MoveInput<object>) =>
  effects[action](facts, input as MoveInput<RentalMoveBody<Action>>)

/** The rental after one party's move, and the line that it adds to the history. */
export const makeRentalMove = <R extends StoredRental>(facts: RentalFacts<R>, request: RentalMoveRequest) => {
  const { rental } = facts
  const { action, role, body } = request
  refuseEnded(facts, request)
  const row = rentalMoves.assert(facts, role, action, request)
  if ((body.termsVersion ?? rental.termsVersion) !== rental.termsVersion) {
    throw new Refusal('stale_terms')
  }
  const effect: RentalEffect = isLedgerAction(action) ? onLedger(facts, action, request) : makeOwnMove(facts, action, request)
  const after = afterChanges(facts, { ...row.to && { step: row.to as StoredRental['step'] }, ...effect.changes }, effect.standing)
  return { facts: after, event: { type: effect.event ?? row.event, data: { currency: rental.currency, ...effect.data } } }
}

/** The rental after one party signs. The second signature completes the step, and a tenancy that is already running goes on from there. */
export const signRental = <R extends StoredRental>(facts: RentalFacts<R>, role: RentalRole) => {
  const { rental, standing, state, today } = facts
  rentalMoves.assert(facts, role, 'sign')
  const signedBy = [...rental.signedBy, rentalPartyId(rental, role) ?? '']
  if (state !== 'approved' || signedBy.length < 2) {
    return afterChanges(facts, { signedBy })
  }
  const isRunning = rental.startDate < rental.requestedOn && isMoveInPaid(standing)
  return afterChanges(facts, { signedBy, ...isRunning ? { step: 'receipt_confirmed', handedOverOn: today } : { step: 'agreement_signed' } })
}
