import { isRentCollected, rentalFacts } from '@slr/rules'
import type { RentalRecord } from '@/models/Rental'
import { readShown } from '@/services/deal/listDeals'
import { clock } from '@/utils/clock'

/** The rent that a person still has to pay or to receive, on each rental that is under way. */
export const readRentBalances = async (userId: string) => {
  const rentals = await readShown<RentalRecord>({ parties: userId, kind: 'rental', open: true, step: { $ne: 'requested' } })
  return rentals.map((rental) => rentalFacts(rental, clock.now())).flatMap((facts) => {
    const { rental: { ownerId, renterId = '', currency }, standing: { balanceMinor } } = facts
    const side = ownerId === userId ? { role: 'lender', otherId: renterId } as const : { role: 'borrower', otherId: ownerId } as const
    return isRentCollected(facts) && balanceMinor > 0 ? [{ ...side, currency, balanceMinor }] : []
  })
}
