import { dayIn, dueRentalTurns, holdsDates, instantAt, isRentalOpen, rentalPartyId, rentalWakeDay, type RentalFacts } from '@slr/rules'
import type { RentalRecord } from '@/models/Rental'
import type { Tx } from '@/models/transaction'
import { saveDeal } from '@/services/deal/saveDeal'
import { releaseRental, reserve } from '@/services/reservation/reservations'

/** What the Inbox, the plan limit and the wake-up job need to know of a rental. */
export const standingOf = (rental: RentalFacts & Pick<RentalRecord, 'title' | 'timeZone'>, now: Date) => {
  const today = dayIn(now, rental.timeZone)
  const open = isRentalOpen(rental, today)
  const wakeDay = rentalWakeDay(rental, today)
  const committed = rental.step === 'requested' ? [rental.renterId] : [rental.renterId, rental.ownerId]
  return {
    open,
    activeFor: open ? committed : [],
    turns: dueRentalTurns(rental, today).map(({ role, turn }) => ({ userId: rentalPartyId(rental, role), turn })),
    wakeAt: wakeDay ? instantAt(wakeDay, '00:00', rental.timeZone) : undefined,
    headline: { amountMinor: rental.totalMinor, currency: rental.currency, title: rental.title },
  }
}

/** Saves a rental's next state, and takes or frees its dates to match. */
export const saveRental = async (tx: Tx, before: RentalRecord, next: RentalRecord) => {
  if (holdsDates(next) && !holdsDates(before)) {
    await reserve(tx, next.listingId, next, next._id)
  }
  if (holdsDates(before) && !holdsDates(next)) {
    releaseRental(tx, next.listingId, next._id)
  }
  return saveDeal(tx, before, { ...next, ...standingOf(next, tx.now) })
}
