import { Refusal } from '@slr/contract'
import { firstFreeDay, rangesOverlap, type DateRange } from '@slr/rules'
import { Reservation } from '@/models/Reservation'
import { defineLookup, readIn, type Tx } from '@/models/transaction'
import { newId } from '@/utils/tokens'

const MAX_RANGES_LISTED = 1000

const heldFrom = (listingId: string, day: string) => ({ listingId, freeFrom: { $gt: day } })

const heldDuring = defineLookup(Reservation, {
  filter: (wanted: { listingId: string, range: DateRange }[]) =>
    ({ $or: wanted.map(({ listingId, range }) => ({ ...heldFrom(listingId, range.startDate), startDate: { $lte: range.endDate } })) }),
  belongs: (held, { listingId, range }) => held.listingId === listingId && rangesOverlap(held, range),
})

/** A listing's held dates from today on, in order. Each `endDate` is the first day that is free again. */
export const takenDates = async (listingId: string, today: string, tx?: Tx) => {
  const held = await readIn(tx, Reservation.find(heldFrom(listingId, today)).sort({ freeFrom: 1 }).limit(MAX_RANGES_LISTED).lean())
  return held.map(({ _id, startDate, freeFrom, rentalId }) => ({ id: _id, startDate, endDate: freeFrom, rentalId }))
}

export const requireFreeDates = async (tx: Tx, listingId: string, range: DateRange) => {
  if ((await heldDuring({ listingId, range }, tx)).length > 0) {
    throw new Refusal('dates_taken', 'dates_taken', { field: 'startDate' })
  }
}

/** Holds dates for a rental, or with no rental for the owner. Of rivals for the same dates, one commits. */
export const reserve = async (tx: Tx, listingId: string, range: DateRange, rentalId?: string) => {
  await requireFreeDates(tx, listingId, range)
  tx.lock(`dates:${listingId}`)
  const { startDate, endDate } = range
  tx.insert(Reservation, { _id: rentalId ?? newId(), listingId, ...(rentalId && { rentalId }), startDate, endDate, freeFrom: firstFreeDay(range) })
}

export const releaseRental = (tx: Tx, rentalId: string) => tx.remove(Reservation, { _id: rentalId })

/** Frees dates that the owner blocked. A rental's dates cannot be freed this way. */
export const releaseBlock = (tx: Tx, listingId: string, id: string) => tx.remove(Reservation, { _id: id, listingId, rentalId: { $exists: false } })

export const releaseListing = (tx: Tx, listingId: string) => tx.remove(Reservation, { listingId })
