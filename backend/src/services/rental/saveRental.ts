import type { EventData, EventType } from '@slr/contract'
import {
  afterChanges,
  countedRentalRoles,
  dueTurns,
  endedAs,
  holdsDates,
  instantAt,
  isRentalOut,
  rangesOverlap,
  rentalFacts,
  rentalMoves,
  rentalPartyId,
  rentalPlace,
  rentalRoles,
  summarizeRental,
  type DateRange,
  type RentalFacts,
} from '@slr/rules'
import { Invite } from '@/models/Invite'
import { Rental, type RentalRecord } from '@/models/Rental'
import { lookupBy, type Tx } from '@/models/transaction'
import { recordEvent } from '@/services/deal/recordEvent'
import { saveDeal } from '@/services/deal/saveDeal'
import { releaseRental, reserveFor } from '@/services/reservation/reservations'

/** What the Inbox, the lists, the plan limit and the wake-up job need to know of a rental. */
export const dealFieldsOf = (facts: RentalFacts) => {
  const { rental } = facts
  const turns = dueTurns(rentalMoves.turns(facts))
  const summary = summarizeRental(facts, turns)
  const { open, until: wakeDay } = summary
  return {
    open,
    summary,
    activeFor: countedRentalRoles(facts).flatMap((role) => rentalPartyId(rental, role) ?? []),
    turns: rentalRoles.flatMap((role) => {
      const [userId, first] = [rentalPartyId(rental, role), turns.find((turn) => turn.role === role)]
      return userId && first ? [{ userId, turn: first.turn, ...first.amountMinor !== undefined && { amountMinor: first.amountMinor } }] : []
    }),
    wakeAt: wakeDay ? instantAt(wakeDay, '00:00', rental.timeZone) : undefined,
    headline: { amountMinor: rental.totalMinor, currency: rental.currency, title: rental.title },
    place: rentalPlace({ open, startDate: rental.startDate }),
  }
}

const syncDates = async (tx: Tx, before: RentalRecord, next: RentalRecord) => {
  if (!holdsDates(next)) {
    return holdsDates(before) && releaseRental(tx, next.listingId, next._id)
  }
  const gained = holdsDates(before) ? next.endDate > before.endDate && { startDate: before.endDate, endDate: next.endDate } : next
  if (gained || next.endDate !== before.endDate || isRentalOut(next) !== isRentalOut(before)) {
    await reserveFor(tx, next, gained || undefined)
  }
  return gained && declineRivals(tx, next.listingId, gained, next._id)
}

/** Saves a rental as it now stands, and takes or frees its dates to match. */
export const saveRental = async (tx: Tx, before: RentalRecord, facts: RentalFacts<RentalRecord>) => {
  const { rental } = facts
  await syncDates(tx, before, rental)
  if (rental.invite && rental.outcome) {
    tx.remove(Invite, { _id: rental.invite.id })
  }
  return saveDeal(tx, before, { ...rental, ...dealFieldsOf(facts), ...rental.outcome && { invite: undefined } })
}

interface Line {
  type: EventType
  data?: EventData
}

/** The same, with a line of history. */
export const saveWithEvent = async (
  tx: Tx,
  before: RentalRecord,
  facts: RentalFacts<RentalRecord>,
  { type, data }: Line,
  actorId: string | null,
) => {
  const rental = await saveRental(tx, before, facts)
  await recordEvent(tx, rental, type, actorId, { currency: rental.currency, ...data })
  return { ...facts, rental }
}

/** A rental as it stands now, for a write. What the calendar has changed goes into its history first. */
export const catchUp = async (tx: Tx, stored: RentalRecord): Promise<RentalFacts<RentalRecord>> => {
  const { lapse, ...facts } = rentalFacts(stored, tx.now)
  return lapse?.event ? saveWithEvent(tx, stored, facts, { type: lapse.event, data: lapse.data }, null) : facts
}

// The index by listing holds only rentals, so a query must name the kind to use it.
const requestsOn = lookupBy(Rental, 'listingId', { kind: 'rental', open: true, step: 'requested' })

/** Declines every request and offer for days that have just been taken, and tells its renter why. */
export const declineRivals = async (tx: Tx, listingId: string, taken: DateRange, winnerId?: string) => {
  for (const rival of await requestsOn(listingId, tx)) {
    const facts = rival._id !== winnerId && rangesOverlap(rival, taken) && rentalFacts(rival, tx.now)
    if (facts && !facts.lapse) {
      const declined = afterChanges(facts, { ...endedAs(rival, 'declined'), datesTaken: true })
      await saveWithEvent(tx, rival, declined, { type: 'rental_dates_taken' }, rival.ownerId)
    }
  }
}
