import { Refusal } from '@slr/contract'
import { firstFreeDay, rangesOverlap, type DateRange } from '@slr/rules'
import { Reservation, type ReservationRecord } from '@/models/Reservation'
import { defineLookup, readById, type Tx } from '@/models/transaction'
import { noteFreed, noteTaken } from '@/services/listing/takenDates'
import { newId } from '@/utils/tokens'

// There are few: the plan limits an owner's open rentals, and a listing's blocks have a limit too.
const heldFrom = defineLookup(Reservation, {
  filter: (wanted: { listingId: string, day: string }[]) => ({ $or: wanted.map(({ listingId, day }) => ({ listingId, freeFrom: { $gt: day } })) }),
  belongs: (held, { listingId, day }) => held.listingId === listingId && held.freeFrom > day,
})

/** A listing's reservations from today on. */
export const heldDates = (listingId: string, today: string, tx?: Tx) => heldFrom({ listingId, day: today }, tx)

export const requireFreeDates = async (tx: Tx, listingId: string, range: DateRange) => {
  if ((await heldFrom({ listingId, day: range.startDate }, tx)).some((held) => rangesOverlap(held, range))) {
    throw new Refusal('dates_taken', 'dates_taken', { field: 'startDate' })
  }
}

/** Holds dates for a rental, or with no rental for the owner. Of rivals for the same dates, one commits. */
export const reserve = async (tx: Tx, listingId: string, range: DateRange, rentalId?: string) => {
  await requireFreeDates(tx, listingId, range)
  tx.lock(`dates:${listingId}`)
  const { startDate, endDate } = range
  const reservation: ReservationRecord = { _id: rentalId ?? newId(), listingId, rentalId, startDate, endDate, freeFrom: firstFreeDay(range) }
  tx.insert(Reservation, reservation)
  noteTaken(tx, reservation)
  return reservation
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
