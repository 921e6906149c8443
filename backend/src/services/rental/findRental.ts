import { z } from 'zod'
import type { RentalListQuery, RentalRole } from '@slr/contract'
import { rentalFacts } from '@slr/rules'
import type { RentalRecord } from '@/models/Rental'
import type { Tx } from '@/models/transaction'
import { findDeal } from '@/services/deal/findDeal'
import { notHiddenBy, readShown, type Shown } from '@/services/deal/listDeals'
import { clock } from '@/utils/clock'
import { readCursor, toPage } from '@/utils/paging'

export const findRental = (id: string, userId: string, tx?: Tx) => findDeal<RentalRecord>(id, userId, { kind: 'rental', tx })

/** A rental as it stands now, for one of its parties. */
export const readRental = async (id: string, userId: string) => rentalFacts(await findRental(id, userId), clock.now())

export const roleIn = (rental: Pick<RentalRecord, 'ownerId'>, userId: string): RentalRole => (rental.ownerId === userId ? 'owner' : 'renter')

const position = z.tuple([z.number(), z.string()])

export const listRentals = async (userId: string, { role, listingId, cursor, limit }: RentalListQuery) => {
  const [place, id] = readCursor(cursor, position) ?? []
  const rentals = await readShown<RentalRecord>({
    parties: userId,
    kind: 'rental',
    ...notHiddenBy(userId),
    ...role && { [`${role}Id`]: userId },
    ...listingId && { listingId },
    ...id && { place: { $gte: place }, $nor: [{ place, _id: { $lte: id } }] },
  }, { sort: { place: 1, _id: 1 }, limit: limit + 1 })
  return toPage<Shown<RentalRecord>>(rentals, limit, (rental) => [rental.place, rental._id])
}
