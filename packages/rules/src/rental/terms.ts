import { invalidField, Refusal, type RentalProposal } from '@slr/contract'
import { ledgerStanding } from '../ledger'
import { amountProblem, checkAmount } from '../money'
import { openingCharges, rentOn, reschedule } from './charges'
import { checkStayLength, type DateRange } from './dates'
import type { RentalEffect, RentalEffects } from './effect'
import { rentalLedger, type RentalFacts } from './facts'
import { isPaidEachPeriod, quoteRental } from './price'
import type { StoredRental, RentalTerms } from './record'
import { rentPeriods } from './rent'

const priceTerms = ['priceMinor', 'currency', 'period', 'billing', 'rentDay', 'lateFeeMinor', 'graceDays', 'depositMinor'] as const
export type RentalPrice = Pick<RentalTerms, (typeof priceTerms)[number]>

/** Each one stores a whole schedule. */
const MAX_RESCHEDULINGS = 60

/** Refuses a price, a deposit or a sum due at once that is outside the limits. */
export const checkRentalPrice = (terms: RentalTerms, field = 'priceMinor') => {
  checkAmount('priceMinor', terms.priceMinor, terms.currency)
  checkAmount('depositMinor', terms.depositMinor, terms.currency, { allowZero: true })
  const tooHigh = amountProblem(quoteRental(terms, terms).firstMinor, terms.currency)
  if (tooHigh) {
    throw invalidField(field, 'rental_total_too_high', tooHigh.values)
  }
}

export const changedPriceTerms = (rental: RentalPrice, price: RentalPrice) => priceTerms.filter((term) => price[term] !== rental[term])

/** Any change of terms voids the signatures. Only a rental that nobody has paid for goes back to get them. */
const newVersion = ({ rental, standing }: RentalFacts): Partial<StoredRental> => ({
  termsVersion: rental.termsVersion + 1,
  signedBy: [],
  proposal: undefined,
  step: rental.step === 'agreement_signed' && standing.payments.length === 0 ? 'approved' : rental.step,
})

/** A new price before any payment, from the rental or from its listing. */
export const repriced = (facts: RentalFacts, price: RentalPrice): Required<Omit<RentalEffect, 'standing'>> => {
  const { rental } = facts
  const changed = changedPriceTerms(rental, price)
  const newTerms: Partial<RentalPrice> = Object.fromEntries(changed.map((term) => [term, price[term]]))
  const terms = { ...rental, ...newTerms }
  checkRentalPrice(terms)
  if (changed.length === 0) {
    throw invalidField('priceMinor', 'rental_same_price')
  }
  const changes = { ...newTerms, ...openingCharges(terms), ...newVersion(facts) }
  const data = { currency: terms.currency, termsVersion: changes.termsVersion }
  return changed.join() === 'depositMinor'
    ? { changes, event: 'rental_deposit_changed', data: { ...data, amountMinor: terms.depositMinor } }
    : { changes, event: 'rental_repriced', data: { ...data, amountMinor: changes.totalMinor } }
}

type Change = Pick<RentalProposal, 'endDate' | 'priceMinor' | 'from'>

const withChange = (rental: StoredRental, { endDate = rental.endDate, priceMinor, from }: Change, today: string) => {
  const rentChanges
    = from && priceMinor ? [...rental.rentChanges.filter((change) => change.from < from), { from, priceMinor }] : rental.rentChanges
  return reschedule(rental, { endDate, rentChanges }, today)
}

/** The figures that accepting a proposal today would give. */
export const previewProposal = (rental: StoredRental, change: Change, today: string) => {
  const changed = withChange(rental, change, today)
  const { balanceMinor, overpaidMinor } = ledgerStanding(rentalLedger(changed), today)
  return { totalMinor: changed.totalMinor, balanceMinor, overpaidMinor }
}

/** The days from which a new rent can hold. */
export const comingRentDays = (rental: RentalPrice & DateRange, today: string) => (isPaidEachPeriod(rental)
  ? rentPeriods(rental, rental, () => 1).slice(1).map(({ startDate }) => startDate).filter((day) => day > today)
  : [])

const checkNewEnd = ({ rental, today }: RentalFacts, endDate: string) => {
  if (endDate === rental.endDate) {
    throw invalidField('endDate', 'rental_same_terms')
  }
  checkStayLength({ ...rental, endDate })
  checkRentalPrice({ ...rental, endDate }, 'endDate')
  if (endDate < today && !rental.handedOverOn) {
    throw invalidField('endDate', 'rental_end_past')
  }
}

const checkNewRent = ({ rental, today }: RentalFacts, priceMinor: number, from = '') => {
  checkAmount('priceMinor', priceMinor, rental.currency)
  if (!comingRentDays(rental, today).includes(from)) {
    throw invalidField('from', 'rental_not_rent_day')
  }
  if (priceMinor === rentOn(rental, from) && !rental.rentChanges.some((change) => change.from > from)) {
    throw invalidField('priceMinor', 'rental_same_terms')
  }
}

/** The proposal that an answer is about, unless another has taken its place since the person looked. */
const answered = ({ rental: { proposal } }: RentalFacts, proposalId?: string) => {
  if (!proposal || (proposalId ?? proposal.id) !== proposal.id) {
    throw new Refusal('stale_terms')
  }
  return proposal
}

const dropProposal: RentalEffects<'decline_terms'>['decline_terms'] = (facts, { body }) => {
  answered(facts, body.proposalId)
  return { changes: { proposal: undefined } }
}

export const termsEffects: RentalEffects<'reprice' | 'propose' | 'accept_terms' | 'decline_terms' | 'withdraw_terms'> = {
  reprice: (facts, { body }) => {
    const { priceMinor = facts.rental.priceMinor, depositMinor = facts.rental.depositMinor } = body
    return repriced(facts, { ...facts.rental, priceMinor, depositMinor })
  },

  propose: (facts, { role, body: { endDate, priceMinor, from, note }, newId: id }) => {
    if (facts.ledger.entries.filter(({ type }) => type === 'rescheduled').length >= MAX_RESCHEDULINGS) {
      throw invalidField('endDate', 'too_many', { max: MAX_RESCHEDULINGS })
    }
    if (endDate && priceMinor === undefined) {
      checkNewEnd(facts, endDate)
      return { changes: { proposal: { id, by: role, endDate, note } }, data: { date: endDate, note } }
    }
    if (endDate || priceMinor === undefined) {
      throw invalidField('endDate', 'rental_one_change')
    }
    if (role !== 'owner' || !isPaidEachPeriod(facts.rental)) {
      throw invalidField('priceMinor', 'rental_rent_by_owner')
    }
    checkNewRent(facts, priceMinor, from)
    const proposal = { id, by: role, priceMinor, from, note }
    return { changes: { proposal }, event: 'rental_rent_proposed', data: { amountMinor: priceMinor, date: from, note } }
  },

  accept_terms: (facts, { body }) => {
    const changes = { ...withChange(facts.rental, answered(facts, body.proposalId), facts.today), ...newVersion(facts) }
    return { changes, data: { termsVersion: changes.termsVersion } }
  },

  decline_terms: dropProposal,
  withdraw_terms: dropProposal,
}
