import {
  Refusal,
  rentalSteps,
  type RentalAction,
  type RentalOutcome,
  type RentalRole,
  type RentalStep,
  type RentalSummary,
  type Turn,
} from '@slr/contract'
import { addDays } from '../calendar'

/** All that the rules know of a rental. */
export type RentalFacts = Pick<RentalSummary, | 'ownerId' | 'renterId' | 'startDate' | 'endDate'
  | 'priceMinor' | 'currency' | 'period' | 'totalMinor' | 'depositMinor' | 'termsVersion' | 'signedBy'
  | 'step' | 'outcome' | 'paymentDisputed' | 'proofIds' | 'receiptIds' | 'depositOutcome' | 'closingNote'>

interface Move {
  action: RentalAction
  by: readonly RentalRole[]
  from: readonly RentalStep[]
  /** The next step, or the outcome that ends the rental. Absent where the move decides that itself, or stays. */
  to?: RentalStep
  outcome?: RentalOutcome
  /** Set on the move that the rental is waiting for. */
  turn?: Turn
  when?: (rental: RentalFacts, today: string, role: RentalRole) => boolean
}

const roles = ['owner', 'renter'] as const
const owner = ['owner'] as const
const renter = ['renter'] as const

const between = (first: RentalStep, last: RentalStep) => rentalSteps.slice(rentalSteps.indexOf(first), rentalSteps.indexOf(last) + 1)

export const rentalPartyId = (rental: Pick<RentalFacts, 'ownerId' | 'renterId'>, role: RentalRole) => (role === 'owner' ? rental.ownerId : rental.renterId)

const unsigned: Move['when'] = (rental, _, role) => !rental.signedBy.includes(rentalPartyId(rental, role))

/** Who may do what, and when. The server's checks, the buttons and the Inbox all come from here. */
const moves: readonly Move[] = [
  { action: 'approve', by: owner, from: ['requested'], to: 'approved', turn: 'review_rental' },
  { action: 'sign', by: roles, from: ['approved'], turn: 'sign_agreement', when: unsigned },
  { action: 'payment_proof', by: renter, from: ['agreement_signed'], to: 'payment_proof', turn: 'prove_payment' },
  { action: 'confirm_payment', by: owner, from: ['payment_proof'], to: 'payment_confirmed', turn: 'confirm_payment' },
  { action: 'handover', by: owner, from: ['payment_confirmed'], to: 'handover', turn: 'hand_over' },
  { action: 'confirm_receipt', by: renter, from: ['handover'], to: 'receipt_confirmed', turn: 'confirm_receipt' },
  { action: 'returned', by: renter, from: ['receipt_confirmed'], to: 'returned', turn: 'return_rental' },
  { action: 'close', by: owner, from: ['returned'], to: 'closed', turn: 'close_rental' },

  { action: 'payment_not_received', by: owner, from: ['payment_proof'], to: 'agreement_signed' },
  { action: 'confirm_payment', by: owner, from: ['agreement_signed'], to: 'payment_confirmed', when: (rental) => rental.paymentDisputed },
  { action: 'returned', by: owner, from: between('handover', 'receipt_confirmed'), to: 'returned', when: (rental, today) => today > rental.endDate },
  { action: 'add_receipt', by: roles, from: between('payment_proof', 'returned') },
  { action: 'reprice', by: owner, from: between('requested', 'agreement_signed'), when: (rental) => rental.proofIds.length === 0 },
  { action: 'decline', by: owner, from: ['requested'], outcome: 'declined' },
  { action: 'cancel', by: renter, from: ['requested'], outcome: 'cancelled' },
  { action: 'cancel', by: roles, from: between('approved', 'payment_confirmed'), outcome: 'cancelled' },
]

/** Who completes a step in the ordinary course. */
export const rentalStepRoles = (step: RentalStep): readonly RentalRole[] =>
  moves.find(({ turn, from }) => turn && from[0] === rentalSteps[rentalSteps.indexOf(step) - 1])?.by ?? renter

/** How a rental ended early, if it has. A request expires once its first day has passed, whether or not that is saved yet. */
export const rentalOutcome = (rental: RentalFacts, today: string): RentalOutcome | undefined =>
  rental.outcome ?? (rental.step === 'requested' && today > rental.startDate ? 'expired' : undefined)

export const isRentalOpen = (rental: RentalFacts, today: string) => rental.step !== 'closed' && !rentalOutcome(rental, today)

/** Whether a rental keeps its dates from other people. */
export const holdsDates = ({ step, outcome }: RentalFacts) => !outcome && between('approved', 'receipt_confirmed').includes(step)

/** Whether the renter has paid and not yet given back: the time in which protected details are theirs to see. */
export const isRentalPaid = ({ step, outcome }: Pick<RentalFacts, 'step' | 'outcome'>) =>
  !outcome && between('payment_confirmed', 'receipt_confirmed').includes(step)

const openMoves = (rental: RentalFacts, role: RentalRole, today: string) =>
  rentalOutcome(rental, today)
    ? []
    : moves.filter(({ by, from, when }) => by.includes(role) && from.includes(rental.step) && (when?.(rental, today, role) ?? true))

/** What one party may do now, the awaited move first. */
export const rentalActions = (rental: RentalFacts, role: RentalRole, today: string) => openMoves(rental, role, today).map(({ action }) => action)

/** Whose turn it is, and for what. */
export const rentalTurns = (rental: RentalFacts, today: string) =>
  roles.flatMap((role) => openMoves(rental, role, today).flatMap(({ turn }) => (turn ? [{ role, turn }] : [])))

/** The turns that belong in an Inbox. Nobody is asked to give something back before the day of return. */
export const dueRentalTurns = (rental: RentalFacts, today: string) =>
  rentalTurns(rental, today).filter(({ turn }) => turn !== 'return_rental' || today >= rental.endDate)

/** The next day on which time alone changes a rental. */
export const rentalWakeDay = (rental: RentalFacts, today: string) => {
  if (!isRentalOpen(rental, today)) {
    return undefined
  }
  if (rental.step === 'requested') {
    return addDays(rental.startDate, 1)
  }
  return rental.step === 'receipt_confirmed' && today < rental.endDate ? rental.endDate : undefined
}

/** The table's row for an action, or a refusal that says whether the party or the moment is wrong. */
export const findRentalMove = (rental: RentalFacts, action: RentalAction, role: RentalRole, today: string) => {
  const rowFor = (party: RentalRole) => openMoves(rental, party, today).find((move) => move.action === action)
  const move = rowFor(role)
  if (move) {
    return move
  }
  if (action !== 'sign' && roles.some(rowFor)) {
    throw new Refusal('not_your_turn')
  }
  throw new Refusal('wrong_state', rentalOutcome(rental, today) === 'expired' ? 'rental_expired' : 'wrong_state')
}
