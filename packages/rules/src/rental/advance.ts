import { invalidField, Refusal, type DepositOutcome, type EventData, type RentalAction, type RentalEventType, type RentalRole } from '@slr/contract'
import { checkAmount } from '../money'
import { findRentalMove, rentalPartyId, type RentalFacts } from './moves'
import { quoteRental } from './price'

type NewPrice = Partial<Pick<RentalFacts, 'priceMinor' | 'depositMinor' | 'period' | 'currency'>>

/** An action with what it needs. `termsVersion` names the terms that the person was looking at. */
export type RentalCommand = { termsVersion?: number } & (
  | { action: 'approve' | 'confirm_payment' | 'handover' | 'confirm_receipt' | 'returned' }
  | { action: 'decline' | 'cancel' | 'payment_not_received', note?: string }
  | { action: 'payment_proof', proofIds: string[] }
  | { action: 'add_receipt', receiptIds: string[] }
  | { action: 'close', depositOutcome?: DepositOutcome, note?: string }
  | { action: 'reprice' } & NewPrice
)

const MAX_FILES_KEPT = 50

const eventTypes = {
  approve: 'rental_approved',
  decline: 'rental_declined',
  cancel: 'rental_cancelled',
  reprice: 'rental_repriced',
  payment_proof: 'rental_payment_proof',
  confirm_payment: 'rental_payment_confirmed',
  payment_not_received: 'rental_payment_not_received',
  add_receipt: 'rental_receipt_added',
  handover: 'rental_handover',
  confirm_receipt: 'rental_receipt_confirmed',
  returned: 'rental_returned',
  close: 'rental_closed',
} as const satisfies Record<Exclude<RentalAction, 'sign'>, RentalEventType>

const withFiles = (field: string, kept: string[], added: string[]) => {
  const ids = [...new Set([...kept, ...added])]
  if (ids.length > MAX_FILES_KEPT) {
    throw invalidField(field, 'too_many', { max: MAX_FILES_KEPT })
  }
  return ids
}

/** Whether a new price would change a rental's terms. */
export const changesRentalPrice = (rental: RentalFacts, price: NewPrice) =>
  (['priceMinor', 'depositMinor', 'period', 'currency'] as const).some((term) => (price[term] ?? rental[term]) !== rental[term])

const reprice = (rental: RentalFacts, price: NewPrice): Partial<RentalFacts> => {
  const { priceMinor = rental.priceMinor, depositMinor = rental.depositMinor, period = rental.period, currency = rental.currency } = price
  checkAmount('priceMinor', priceMinor, currency)
  checkAmount('depositMinor', depositMinor, currency, { allowZero: true })
  if (!changesRentalPrice(rental, price)) {
    throw invalidField('priceMinor', 'rental_same_price')
  }
  return {
    priceMinor,
    depositMinor,
    period,
    currency,
    totalMinor: quoteRental({ priceMinor, period }, rental).totalMinor,
    termsVersion: rental.termsVersion + 1,
    signedBy: [],
    step: rental.step === 'agreement_signed' ? 'approved' : rental.step,
  }
}

const effectOf = (rental: RentalFacts, command: RentalCommand): [Partial<RentalFacts>, EventData] => {
  const money = { amountMinor: rental.totalMinor, currency: rental.currency }
  switch (command.action) {
    case 'reprice': {
      const terms = reprice(rental, command)
      return [terms, { amountMinor: terms.totalMinor, currency: terms.currency, termsVersion: terms.termsVersion }]
    }
    case 'payment_proof':
      return [{ proofIds: withFiles('proofIds', rental.proofIds, command.proofIds), paymentDisputed: false }, { ...money, proofIds: command.proofIds }]
    case 'payment_not_received':
      return [{ paymentDisputed: true }, { ...money, note: command.note }]
    case 'confirm_payment':
      return [{ paymentDisputed: false }, money]
    case 'add_receipt':
      return [{ receiptIds: withFiles('receiptIds', rental.receiptIds, command.receiptIds) }, { proofIds: command.receiptIds }]
    case 'decline':
    case 'cancel':
      return [{ closingNote: command.note }, { note: command.note }]
    case 'close':
      return [{ closingNote: command.note, depositOutcome: rental.depositMinor > 0 ? command.depositOutcome : undefined }, { note: command.note }]
    default:
      return [{}, {}]
  }
}

/** The rental after one party's move, and the line that it adds to the history. */
export const advanceRental = <R extends RentalFacts>(rental: R, command: RentalCommand, role: RentalRole, today: string) => {
  const { to = rental.step, outcome } = findRentalMove(rental, command.action, role, today)
  if (command.termsVersion !== undefined && command.termsVersion !== rental.termsVersion) {
    throw new Refusal('stale_terms')
  }
  const [changes, data] = effectOf(rental, command)
  const next: R = { ...rental, step: to, outcome, ...changes }
  return { rental: next, event: { type: eventTypes[command.action], data } }
}

/** The rental after one party signs. The second signature completes the step. */
export const signRental = <R extends RentalFacts>(rental: R, role: RentalRole, today: string): R => {
  findRentalMove(rental, 'sign', role, today)
  const signedBy = [...rental.signedBy, rentalPartyId(rental, role)]
  return { ...rental, signedBy, step: signedBy.length === 2 ? 'agreement_signed' : rental.step }
}
