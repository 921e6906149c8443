import type { RentalRole } from '@slr/contract'
import type { RentalEffect } from './effect'
import { expiryDay, lastAnswerDay, storedFacts, type RentalFacts } from './facts'
import { endedAs, isBetween, type StoredRental } from './record'
import { settled } from './settlement'

const unanswered = (facts: RentalFacts) => {
  const { settlement } = facts.rental
  return facts.state === 'answering' && settlement ? settled(facts, { ...settlement, answer: 'unanswered' }) : undefined
}

const lapseOf = (facts: RentalFacts): RentalEffect | undefined => {
  const { rental: { settlement, proposal }, state, today } = facts
  if (today >= (expiryDay(facts) ?? '9')) {
    return { changes: endedAs(facts.rental, 'expired'), event: 'rental_expired' }
  }
  if (state === 'answering' && settlement && today > lastAnswerDay(settlement)) {
    const changes = unanswered({ ...facts, today: lastAnswerDay(settlement) })
    return { changes, event: 'rental_deposit_unanswered', data: { amountMinor: settlement.keptMinor } }
  }
  return proposal?.from && today >= proposal.from ? { changes: { proposal: undefined }, event: 'terms_lapsed' } : undefined
}

/** A rental as it stands now, whether or not a job has saved what the calendar changed. `lapse` is that change's line of history. */
export const rentalFacts = <R extends StoredRental>(rental: R, now: Date): RentalFacts<R> & { lapse?: RentalEffect } => {
  const stored = storedFacts(rental, now)
  const lapse = lapseOf(stored)
  return lapse ? { ...storedFacts({ ...rental, ...lapse.changes }, now), lapse } : stored
}

/** What changes as a party deletes their account. What was handed over or paid stays open, for the other to close. */
export const leaveRental = (facts: RentalFacts, role: RentalRole): Partial<StoredRental> => ({
  departed: role,
  departedOn: facts.today,
  proposal: undefined,
  ...role === 'renter' && unanswered(facts),
  ...isBetween(facts.rental, 'requested', 'payment_confirmed') && endedAs(facts.rental, 'cancelled'),
})
