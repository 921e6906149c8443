import { addDays } from '@slr/rules'
import { Listing, type TakenDates } from '@/models/Listing'
import type { ReservationRecord } from '@/models/Reservation'
import type { Tx } from '@/models/transaction'

export const takenDatesOf = ({ _id, startDate, freeFrom, out }: ReservationRecord): TakenDates =>
  ({ id: _id, startDate, freeFrom, ...(out && { out }) })

/** Takes reservations out of the copy that browse filters on, and with them those that have passed in every zone. */
export const noteFreed = (tx: Tx, listingId: string, ...ids: string[]) => {
  const passed = { freeFrom: { $lt: addDays(tx.now.toISOString().slice(0, 10), -1) }, out: { $ne: true } }
  tx.update(Listing, { _id: listingId }, { $pull: { taken: { $or: [{ id: { $in: ids } }, passed] } } })
}

/** Puts new or changed reservations of one listing in that copy. */
export const noteTaken = (tx: Tx, ...reservations: ReservationRecord[]) => {
  const [first] = reservations
  if (first) {
    noteFreed(tx, first.listingId, ...reservations.map(({ _id }) => _id))
    tx.update(Listing, { _id: first.listingId }, { $push: { taken: { $each: reservations.map(takenDatesOf) } } })
  }
}
