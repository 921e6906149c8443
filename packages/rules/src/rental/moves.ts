import { rentalSteps, type RentalAction, type RentalRole, type RentalStep } from '@slr/contract'
import { addDays } from '../calendar'
import { defineMoves, type MoveRow } from '../deal'
import { ledgerMoveRows, ledgerWakeDay } from '../ledger'
import { mayPropose } from '../trust/measures'
import {
  expiryDay,
  isRentalOpen,
  isRentalPaused,
  lastAnswerDay,
  markedTotal,
  moveInLeft,
  type RentalFacts,
  type RentalState,
} from './facts'
import { isRentalOut, otherRentalRole, rentalPartyId, rentalRoles, stepsBetween } from './record'

type Row = MoveRow<RentalAction, RentalRole, RentalState, RentalFacts>

const both = rentalRoles
const owner = ['owner'] as const
const renter = ['renter'] as const
const evenSuspended = true

const asker = ({ rental }: RentalFacts) => (rental.offered ? owner : renter)
const asked = ({ rental }: RentalFacts) => (rental.offered ? renter : owner)
const proposer = ({ rental: { proposal } }: RentalFacts) => (proposal ? [proposal.by] : [])
const responder = (facts: RentalFacts) => proposer(facts).map(otherRentalRole)
/** Someone whose owner has left closes the rental alone. */
const closer = ({ rental }: RentalFacts) => (rental.departed === 'owner' ? renter : owner)

const hasMarks = ({ standing }: RentalFacts) => markedTotal(standing) > 0
const canAccount = (facts: RentalFacts) => !hasMarks(facts) || facts.rental.departed === 'owner'
const bothStay = ({ rental }: RentalFacts) => !rental.departed

const out = stepsBetween('handover', 'receipt_confirmed')
const agreed = stepsBetween('approved', 'returned')

/** The moves that lead through the nine steps. */
const course: Row[] = [
  {
    action: 'approve',
    by: owner,
    from: ['requested'],
    to: 'approved',
    event: 'rental_approved',
    when: ({ rental }) => !rental.offered,
    waits: 'review_rental',
  },
  {
    action: 'sign',
    by: both,
    from: stepsBetween('approved', 'receipt_confirmed'),
    event: 'agreement_signed',
    when: (facts, role) => bothStay(facts) && !facts.rental.signedBy.includes(rentalPartyId(facts.rental, role) ?? ''),
    waits: ({ state }) => (state === 'approved' ? { turn: 'sign_agreement' } : undefined),
  },
  {
    action: 'payment_proof',
    by: renter,
    from: ['agreement_signed'],
    event: 'rental_payment_proof',
    waits: ({ standing }) => ({ turn: 'prove_payment', amountMinor: moveInLeft(standing) }),
    evenSuspended,
  },
  {
    action: 'confirm_payment',
    by: owner,
    from: ['payment_proof', 'refunding'],
    event: 'rental_payment_confirmed',
    when: hasMarks,
    waits: ({ standing }) => ({ turn: 'confirm_payment', amountMinor: markedTotal(standing) }),
    evenSuspended,
  },
  {
    action: 'handover',
    by: owner,
    from: ['payment_confirmed'],
    to: 'handover',
    event: 'rental_handover',
    waits: 'hand_over',
    evenSuspended,
  },
  {
    action: 'confirm_receipt',
    by: renter,
    from: ['handover'],
    to: 'receipt_confirmed',
    event: 'rental_receipt_confirmed',
    waits: 'confirm_receipt',
    evenSuspended,
  },
  {
    action: 'returned',
    by: renter,
    from: ['receipt_confirmed'],
    to: 'returned',
    event: 'rental_returned',
    waits: ({ rental, today }) => ({ turn: 'return_rental', later: today < rental.endDate }),
    evenSuspended,
  },
  {
    action: 'close',
    by: closer,
    from: ['returned', 'refunding'],
    event: 'rental_closed',
    when: canAccount,
    otherwise: 'rental_marks_waiting',
    waits: 'close_rental',
    evenSuspended,
  },
]

const answers: Row[] = [
  {
    action: 'accept_offer',
    by: renter,
    from: ['requested'],
    to: 'approved',
    event: 'rental_offer_accepted',
    when: ({ rental }) => !!rental.offered && !!rental.renterId,
    waits: 'review_rental_offer',
  },
  { action: 'decline', by: asked, from: ['requested'], event: 'rental_declined', evenSuspended },
  { action: 'cancel', by: asker, from: ['requested'], event: 'rental_cancelled', evenSuspended },
  { action: 'cancel', by: both, from: stepsBetween('approved', 'payment_confirmed'), event: 'rental_cancelled', evenSuspended },
  {
    action: 'payment_not_received',
    by: owner,
    from: ['payment_proof', 'refunding'],
    event: 'rental_payment_not_received',
    when: hasMarks,
    evenSuspended,
  },
  {
    action: 'confirm_payment',
    by: owner,
    from: ['agreement_signed', 'ended'],
    event: 'rental_payment_confirmed',
    when: ({ rental, standing }) =>
      !rental.settlement && !rental.settledOutside && standing.payments.some(({ status }) => status === 'not_received'),
    evenSuspended,
  },
  {
    action: 'undo_handover',
    by: owner,
    from: ['handover'],
    to: 'payment_confirmed',
    event: 'rental_handover_undone',
    when: bothStay,
    evenSuspended,
  },
  {
    action: 'handover_not_received',
    by: renter,
    from: ['handover'],
    to: 'payment_confirmed',
    event: 'rental_handover_disputed',
    when: bothStay,
    evenSuspended,
  },
  {
    action: 'returned',
    by: owner,
    from: out,
    to: 'returned',
    event: 'rental_returned',
    when: ({ rental, today }) => today > rental.endDate || !!rental.departed,
    waits: ({ rental, today }) => (rental.departed ? { turn: 'return_rental', later: today < rental.endDate } : undefined),
    evenSuspended,
  },
  {
    action: 'not_returned',
    by: both,
    from: ['returned'],
    to: 'receipt_confirmed',
    event: 'rental_return_undone',
    // It gives the door code back, so a renter can only mend their own slip, within their dates.
    when: ({ rental, today }, role) => !rental.settlement && !rental.earlierSettlements
      && (role === 'owner' || (rental.returnedBy === role && today <= rental.endDate)),
    evenSuspended,
  },
  {
    action: 'deposit_agree',
    by: renter,
    from: ['answering'],
    event: 'rental_deposit_agreed',
    waits: ({ rental }) => ({ turn: 'answer_deposit', amountMinor: rental.settlement?.keptMinor }),
    evenSuspended,
  },
  { action: 'deposit_disagree', by: renter, from: ['answering'], event: 'rental_deposit_disagreed', evenSuspended },
  { action: 'close', by: owner, from: ['answering'], event: 'rental_closed', evenSuspended },
  {
    action: 'deposit_not_received',
    by: renter,
    from: ['closed', 'owing', 'ended'],
    event: 'rental_deposit_not_received',
    when: ({ rental: { settlement, departed }, today }) =>
      !departed && !!settlement?.returnedMinor && settlement.keptMinor === 0 && today <= lastAnswerDay(settlement),
    evenSuspended,
  },
]

const changes: Row[] = [
  {
    action: 'reprice',
    by: owner,
    from: stepsBetween('requested', 'agreement_signed'),
    event: 'rental_repriced',
    when: ({ standing }) => standing.payments.length === 0,
  },
  {
    action: 'propose',
    by: both,
    from: agreed,
    event: 'rental_end_proposed',
    when: (facts, role) => bothStay(facts) && !facts.rental.proposal && mayPropose(facts.rental.restraints, role === 'owner'),
  },
  { action: 'accept_terms', by: responder, from: agreed, event: 'terms_accepted', waits: 'review_terms' },
  { action: 'decline_terms', by: responder, from: agreed, event: 'terms_declined', evenSuspended },
  { action: 'withdraw_terms', by: proposer, from: agreed, event: 'terms_withdrawn', evenSuspended },
  {
    action: 'add_condition',
    by: both,
    from: [...out, 'returned', 'answering'],
    event: 'rental_condition_added',
    when: ({ rental }) => !rental.outcome,
    evenSuspended,
  },
  {
    action: 'add_receipt',
    by: both,
    from: [...stepsBetween('payment_proof', 'returned'), 'refunding', 'answering', 'owing'],
    event: 'rental_receipt_added',
    evenSuspended,
  },
]

const rent = ledgerMoveRows<RentalRole, RentalState>({
  payer: 'renter',
  receiver: 'owner',
  open: [...stepsBetween('agreement_signed', 'returned'), 'owing'],
  settled: ['closed'],
})

/** Who may do what, and when. The server's checks, the buttons, the Inbox and nudges all come from here. */
export const rentalMoves = defineMoves<RentalAction, RentalRole, RentalState, RentalFacts>({
  roles: rentalRoles,
  stateOf: ({ state }) => state,
  goneOf: ({ rental }) => rental.departed,
  isPaused: isRentalPaused,
  rows: [...course, ...answers, ...changes, ...rent],
})

/** Who completes a step in the ordinary course. An offer swaps the first two. */
export const rentalStepRoles = (step: RentalStep, offered = false): readonly RentalRole[] => {
  const position = rentalSteps.indexOf(step)
  if (position < 2) {
    return offered === (position === 0) ? owner : renter
  }
  const by = course[position - 1]?.by
  return typeof by === 'object' ? by : owner
}

/** The next day on which the calendar alone changes a rental. */
export const rentalWakeDay = (facts: RentalFacts) => {
  const { rental, standing, state, today } = facts
  const expiresOn = expiryDay(facts)
  // A new end can be accepted after it has passed.
  if (expiresOn && expiresOn <= today) {
    return today
  }
  const days = [
    expiresOn,
    isRentalOut(rental) && rental.endDate,
    state === 'answering' && rental.settlement && addDays(lastAnswerDay(rental.settlement), 1),
    rental.proposal?.from,
    !rental.outcome && ledgerWakeDay(standing),
  ]
  return isRentalOpen(facts) ? days.filter((day): day is string => !!day && day > today).sort()[0] : undefined
}

/** The parties whose plan it counts toward. Nobody's allowance is used by what they have not agreed to, or cannot end. */
export const countedRentalRoles = (facts: RentalFacts): readonly RentalRole[] => {
  if (!isRentalOpen(facts) || facts.rental.departed || facts.state === 'owing') {
    return []
  }
  if (facts.state === 'requested') {
    return asker(facts)
  }
  return facts.state === 'returned' || facts.state === 'refunding' ? owner : both
}
