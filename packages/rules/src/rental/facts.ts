import type { Ledger, LedgerStanding, RentalStep, RentInstallment } from '@slr/contract'
import { addDays, dayIn } from '../calendar'
import { byDueDate, entriesOf, ledgerStanding, sumOf, unmarkedOn } from '../ledger'
import { isPaymentPaused } from '../trust/measures'
import { firstFreeDay } from './dates'
import { isBetween, type StoredRental } from './record'

/** The days that a renter has to answer about the deposit. */
const ANSWER_DAYS = 7

/**
 * Where a rental stands for its table of moves: at a step, or past them. `refunding` is cancelled with money to account
 * for, `answering` waits for the renter's word on what is kept, and `owing` is closed with rent still unpaid.
 */
export type RentalState = RentalStep | 'refunding' | 'answering' | 'owing' | 'ended'

/** A rental at one moment. */
export interface RentalFacts<R extends StoredRental = StoredRental> {
  rental: R
  ledger: Ledger
  standing: LedgerStanding
  state: RentalState
  today: string
  now: string
}

export const rentalLedger = (rental: StoredRental): Ledger => ({
  ...rental.ledger,
  currency: rental.currency,
  stage: rental.outcome ? 'dropped' : rental.step === 'requested' ? 'offered' : 'running',
  firstDay: rental.requestedOn < rental.startDate ? rental.requestedOn : rental.startDate,
  owedFrom: rental.handedOverOn,
  stoppedOn: rental.departed === 'owner' ? rental.departedOn : undefined,
})

export const depositOf = ({ installments }: LedgerStanding) => installments.find(({ kind }) => kind === 'deposit')

/** The rent in date order, each with the days that it pays for. One that new terms have emptied stays only for its fee. */
export const rentInstallments = ({ rental, standing }: Pick<RentalFacts, 'rental' | 'standing'>) => rental.rents
  .flatMap(({ id, ...days }): RentInstallment[] => {
    const line = standing.installments[id]
    return line && line.amountMinor + line.feeMinor > 0 ? [{ ...line, ...days }] : []
  })
  .sort(byDueDate)

const moveInLines = ({ installments }: LedgerStanding) => installments.filter(({ index, kind }) => index === 0 || kind === 'deposit')

/** What is neither paid nor marked of the first rent and the deposit. */
export const moveInLeft = (standing: LedgerStanding) => sumOf(moveInLines(standing), unmarkedOn)

export const isMoveInPaid = (standing: LedgerStanding) => moveInLines(standing).every(({ owedMinor }) => owedMinor === 0)

/** What was paid before a running tenancy was entered is part of the offer, and no mark. */
const paymentsInApp = ({ payments }: Pick<LedgerStanding, 'payments'>) => payments.filter(({ source }) => source !== 'prior')

export const waitingMarks = (standing: Pick<LedgerStanding, 'payments'>) =>
  paymentsInApp(standing).filter(({ status }) => status === 'marked')

export const markedTotal = (standing: Pick<LedgerStanding, 'payments'>) => sumOf(waitingMarks(standing), ({ amountMinor }) => amountMinor)

const wasEverMarked = (standing: LedgerStanding) => paymentsInApp(standing).length > 0

/** The deposit and any credit, or on a cancelled rental all that was paid. */
const entrusted = ({ rental, standing }: Pick<RentalFacts, 'rental' | 'standing'>) => (rental.outcome
  ? sumOf(paymentsInApp(standing), ({ status, amountMinor }) => (status === 'confirmed' ? amountMinor : 0))
  : (rental.settledOutside ? 0 : depositOf(standing)?.paidMinor ?? 0) + standing.overpaidMinor)

/** What the owner has yet to account for. */
export const heldByOwner = (facts: Pick<RentalFacts, 'rental' | 'standing'>) => {
  const accountedMinor = sumOf(entriesOf(facts.rental.ledger, 'given_back'), ({ amountMinor, keptMinor }) => amountMinor + keptMinor)
  return Math.max(0, entrusted(facts) - accountedMinor)
}

export const lastAnswerDay = ({ on }: { on: string }) => addDays(on, ANSWER_DAYS)

/** The first day on which an unanswered request, or an approved rental that nobody has paid for, has expired. */
export const expiryDay = ({ rental, standing }: Pick<RentalFacts, 'rental' | 'standing'>) => {
  if (isBetween(rental, 'requested', 'requested')) {
    return addDays(rental.answerBy, 1)
  }
  return isBetween(rental, 'approved', 'agreement_signed') && !wasEverMarked(standing) ? firstFreeDay(rental) : undefined
}

const stateOf = (rental: StoredRental, standing: LedgerStanding): RentalState => {
  const { step, outcome, settlement, departed } = rental
  if (settlement && settlement.keptMinor > 0 && !settlement.answer) {
    return 'answering'
  }
  if (outcome) {
    const isUnsettled = settlement ? settlement.answer === 'not_received' : !rental.settledOutside
    return isUnsettled && heldByOwner({ rental, standing }) + markedTotal(standing) > 0 ? 'refunding' : 'ended'
  }
  return step === 'closed' && standing.balanceMinor > 0 && departed !== 'owner' ? 'owing' : step
}

/** The facts as they are stored, without what the calendar has changed since. */
export const storedFacts = <R extends StoredRental>(rental: R, now: Date, known?: LedgerStanding): RentalFacts<R> => {
  const today = dayIn(now, rental.timeZone)
  const ledger = rentalLedger(rental)
  const standing = known ?? ledgerStanding(ledger, today)
  return { rental, ledger, standing, state: stateOf(rental, standing), today, now: now.toISOString() }
}

/** Whether anything is left to do or to pay. */
export const isRentalOpen = ({ state }: Pick<RentalFacts, 'state'>) => state !== 'closed' && state !== 'ended'

/** Whether it can still lead to a stay, or is one. Only then is its listing open to the renter, whatever becomes of it. */
export const isRentalLive = ({ rental }: Pick<RentalFacts, 'rental'>) => isBetween(rental, 'requested', 'returned')

/** Whether the owner can open the renter's documents. A measure against the owner or the listing closes them. */
export const lendsDocuments = ({ rental }: Pick<RentalFacts, 'rental'>) =>
  isRentalLive({ rental }) && !rental.restraints?.some(({ userId }) => userId === rental.ownerId)

/** Whether rent is waited for. Only then is it added to totals and reminded of. */
export const isRentCollected = ({ rental }: { rental: Pick<StoredRental, 'step' | 'outcome' | 'departed' | 'restraints'> }) =>
  isBetween(rental, 'payment_confirmed', 'closed') && rental.departed !== 'owner'
  && !(rental.step === 'payment_confirmed' && isPaymentPaused('rental', 'paid', rental.restraints))

/** How far it has come, as a block or a suspension sees it. */
export const rentalStage = (facts: RentalFacts) => {
  const { rental, standing, state } = facts
  if (!isRentalOpen(facts)) {
    return 'closed'
  }
  if (!isBetween(rental, 'requested', 'payment_confirmed')) {
    return 'running'
  }
  return state === 'requested' ? 'request' : wasEverMarked(standing) ? 'paid' : 'unpaid'
}

export const isRentalPaused = (facts: RentalFacts) =>
  !!facts.rental.restraints && isPaymentPaused('rental', rentalStage(facts), facts.rental.restraints)
