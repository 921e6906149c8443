import type { RentalListQuery, RentalRole } from '@slr/contract'
import type { RentalRecord } from '@/models/Rental'
import type { Tx } from '@/models/transaction'
import { findDeal } from '@/services/deal/findDeal'
import { listDeals } from '@/services/deal/listDeals'

export const findRental = (id: string, userId: string, tx?: Tx) => findDeal<RentalRecord>(id, userId, { kind: 'rental', tx })

export const roleIn = (rental: Pick<RentalRecord, 'ownerId'>, userId: string): RentalRole => (rental.ownerId === userId ? 'owner' : 'renter')

export const listRentals = (userId: string, { role, ...page }: RentalListQuery) =>
  listDeals<RentalRecord>({ parties: userId, kind: 'rental', ...(role && { [`${role}Id`]: userId }) }, page)
