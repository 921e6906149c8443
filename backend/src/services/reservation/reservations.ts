import { Refusal } from '@slr/contract'
import { addDays, dayIn, firstFreeDay, isRentalOut, rangesOverlap, type DateRange } from '@slr/rules'
import type { RentalRecord } from '@/models/Rental'
import { Reservation, type ReservationRecord } from '@/models/Reservation'
import { defineLookup, readById, type Tx } from '@/models/transaction'
import { noteFreed, noteTaken } from '@/services/listing/takenDates'
import { clock } from '@/utils/clock'
import { newId } from '@/utils/tokens'

// There are few: the plan limits an owner's open rentals, and a listing's blocks have a limit too.
const storedFrom = defineLookup(Reservation, {
  filter: (wanted: { listingId: string, day: string }[]) =>
    ({ $or: wanted.flatMap(({ listingId, day }) => [{ listingId, freeFrom: { $gt: day } }, { listingId, out: true }]) }),
  belongs: (held, { listingId, day }) => held.listingId === listingId && (held.freeFrom > day || !!held.out),
})

/** What is late stays taken through today. */
const withLateness = (held: ReservationRecord): ReservationRecord & { late?: true } => {
  const today = held.out ? dayIn(clock.now(), held.timeZone ?? 'UTC') : ''
  return today > held.endDate ? { ...held, late: true, endDate: addDays(today, 1), freeFrom: addDays(today, 1) } : held
}

/** A listing's reservations from a day on. */
export const heldDates = async (listingId: string, day: string, tx?: Tx) =>
  (await storedFrom({ listingId, day }, tx)).map(withLateness).filter(({ freeFrom }) => freeFrom > day)

/** Whether one of a listing's renters is late with the return. */
export const isStillOut = async (listingId: string, today: string) => (await heldDates(listingId, today)).some(({ late }) => late)

export const requireFreeDates = async (tx: Tx, listingId: string, range: DateRange, { field = 'startDate', exceptId = '' } = {}) => {
  if ((await heldDates(listingId, range.startDate, tx)).some((held) => held._id !== exceptId && rangesOverlap(held, range))) {
    throw new Refusal('dates_taken', 'dates_taken', { field })
  }
}

/** Of the writes that take or ask for a listing's dates at once, one commits and the rest start over. */
export const lockDates = (tx: Tx, listingId: string) => tx.lock(`dates:${listingId}`)

/** Holds dates for the owner. */
export const reserve = async (tx: Tx, listingId: string, { startDate, endDate }: DateRange) => {
  const reservation: ReservationRecord = { _id: newId(), listingId, startDate, endDate, freeFrom: firstFreeDay({ startDate, endDate }) }
  await requireFreeDates(tx, listingId, reservation)
  lockDates(tx, listingId)
  tx.insert(Reservation, reservation)
  noteTaken(tx, reservation)
  return reservation
}

/** Holds a rental's dates as they now stand. `gained` are those that it did not hold before. */
export const reserveFor = async (tx: Tx, rental: RentalRecord, gained?: DateRange) => {
  const { _id, listingId, startDate, endDate, timeZone } = rental
  if (gained) {
    await requireFreeDates(tx, listingId, gained, { exceptId: _id })
    lockDates(tx, listingId)
  }
  const held = { listingId, rentalId: _id, startDate, endDate, freeFrom: firstFreeDay(rental), out: isRentalOut(rental), timeZone }
  tx.update(Reservation, { _id }, { $set: held }, { upsert: true })
  noteTaken(tx, { _id, ...held })
}

export const releaseRental = (tx: Tx, listingId: string, rentalId: string) => {
  tx.remove(Reservation, { _id: rentalId })
  noteFreed(tx, listingId, rentalId)
}

export const isBlock = ({ rentalId, feedId }: ReservationRecord) => !rentalId && !feedId

/** Frees dates that the owner blocked. A rental's dates and imported ones cannot be freed this way. */
export const releaseBlock = async (tx: Tx, listingId: string, id: string) => {
  const held = await readById(Reservation, id, tx)
  if (held?.listingId === listingId && isBlock(held)) {
    tx.remove(Reservation, { _id: id })
    noteFreed(tx, listingId, id)
  }
}

export const releaseListing = (tx: Tx, listingId: string) => tx.remove(Reservation, { listingId })
