import {
  rentalSteps,
  type Attachment,
  type Rental,
  type RentalOutcome,
  type RentalProposal,
  type RentalRole,
  type RentalSettlement,
  type RentalStep,
  type StoredLedger,
} from '@slr/contract'
import type { DateRange } from './dates'

/** What both agree to. A rental keeps its own copy, so that it outlives any edit or deletion of the listing. */
export type RentalTerms = Pick<Rental, | 'title' | 'type' | 'locationText' | 'startDate' | 'endDate' | 'timeZone'
  | 'pickUpTime' | 'returnTime' | 'houseRules'
  | 'priceMinor' | 'currency' | 'period' | 'billing' | 'rentDay' | 'lateFeeMinor' | 'graceDays' | 'depositMinor'>

/** The days that one charge of the ledger pays for. They are none once new terms have emptied it. */
export interface Rent extends DateRange {
  id: number
}

/** The stored facts of a rental. Every status and balance is worked out from them. */
export interface StoredRental extends RentalTerms, Pick<Rental, 'totalMinor' | 'rentChanges' | 'conditions' | 'termsVersion' | 'signedBy'> {
  restraints?: Rental['restraints']
  ownerId: string
  /** Absent until an offer's link is claimed. */
  renterId?: string
  step: RentalStep
  outcome?: RentalOutcome
  offered?: true
  requestedOn: string
  /** The last day on which the request or offer can be answered. */
  answerBy: string
  datesTaken?: true
  rents: Rent[]
  ledger: StoredLedger
  receipts: Attachment[]
  handedOverOn?: string
  handoverDisputed?: true
  returnedBy?: RentalRole
  proposal?: RentalProposal
  settlement?: RentalSettlement
  /** Present once a correction has reopened it. */
  earlierSettlements?: RentalSettlement[]
  /** What the owner noted on a rental that closed before amounts were recorded. */
  depositOutcome?: Rental['depositOutcome']
  /** It ended before money given back was recorded, so none is asked for. */
  settledOutside?: true
  closingNote?: string
  /** A party who has deleted their account. */
  departed?: RentalRole
  departedOn?: string
}

type Progress = Pick<StoredRental, 'step' | 'outcome'>

export const rentalRoles = ['owner', 'renter'] as const

export const otherRentalRole = (role: RentalRole): RentalRole => (role === 'owner' ? 'renter' : 'owner')

export const rentalPartyId = (rental: Pick<StoredRental, 'ownerId' | 'renterId'>, role: RentalRole) => rental[`${role}Id`]

export const stepsBetween = (first: RentalStep, last: RentalStep) =>
  rentalSteps.slice(rentalSteps.indexOf(first), rentalSteps.indexOf(last) + 1)

export const isBetween = ({ step, outcome }: Progress, first: RentalStep, last: RentalStep) => {
  const position = rentalSteps.indexOf(step)
  return !outcome && position >= rentalSteps.indexOf(first) && position <= rentalSteps.indexOf(last)
}

/** Whether a rental keeps its dates from other people. */
export const holdsDates = (rental: Progress) => isBetween(rental, 'approved', 'receipt_confirmed')

/** Whether the renter has the keys or the item. */
export const isRentalOut = (rental: Progress) => isBetween(rental, 'handover', 'receipt_confirmed')

/** Whether the renter has paid and not yet given back: the time in which protected details are theirs to see. */
export const isRentalPaid = (rental: Progress) => isBetween(rental, 'payment_confirmed', 'receipt_confirmed')

export const isRentalLate = (rental: Progress & DateRange, today: string) => isRentalOut(rental) && today > rental.endDate

/** Ends a rental early, and with it whatever was proposed. */
export const endedAs = ({ ledger: { charges, entries } }: StoredRental, outcome: RentalOutcome): Partial<StoredRental> =>
  ({ outcome, proposal: undefined, ledger: { charges, entries } })
