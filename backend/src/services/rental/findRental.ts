import type { RentalRole } from '@slr/contract'
import { rentalFacts } from '@slr/rules'
import type { RentalRecord } from '@/models/Rental'
import type { Tx } from '@/models/transaction'
import { findDeal } from '@/services/deal/findDeal'
import { clock } from '@/utils/clock'

export const findRental = (id: string, userId: string, tx?: Tx) => findDeal<RentalRecord>(id, userId, { kind: 'rental', tx })

/** A rental as it stands now, for one of its parties. */
export const readRental = async (id: string, userId: string) => rentalFacts(await findRental(id, userId), clock.now())

export const roleIn = (rental: Pick<RentalRecord, 'ownerId'>, userId: string): RentalRole =>
  (rental.ownerId === userId ? 'owner' : 'renter')
