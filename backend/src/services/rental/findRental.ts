import { z } from 'zod'
import type { RentalListQuery, RentalRole } from '@slr/contract'
import { Rental, type RentalRecord } from '@/models/Rental'
import type { Tx } from '@/models/transaction'
import { findDeal } from '@/services/deal/findDeal'
import { readCursor, toPage } from '@/utils/paging'

export const findRental = (id: string, userId: string, tx?: Tx) => findDeal<RentalRecord>(id, userId, { kind: 'rental', tx })

export const roleIn = (rental: Pick<RentalRecord, 'ownerId'>, userId: string): RentalRole => (rental.ownerId === userId ? 'owner' : 'renter')

const positionSchema = z.tuple([z.boolean(), z.string()])

const afterPosition = (cursor: string | undefined) => {
  const position = readCursor(cursor, positionSchema)
  if (!position) {
    return {}
  }
  const rest = { open: position[0], _id: { $lt: position[1] } }
  return rest.open ? { $or: [rest, { open: false }] } : rest
}

/** A person's rentals: the open ones first, then newest first. */
export const listRentals = async (userId: string, { role, cursor, limit }: RentalListQuery) => {
  const rentals = await Rental.find({ parties: userId, ...(role && { [`${role}Id`]: userId }), ...afterPosition(cursor) })
    .sort({ open: -1, _id: -1 })
    .limit(limit + 1)
    .lean()
  return toPage(rentals, limit, (rental) => [rental.open, rental._id])
}
