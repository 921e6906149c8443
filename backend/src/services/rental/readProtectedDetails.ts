import { isRentalPaid } from '@slr/rules'
import type { RentalRecord } from '@/models/Rental'
import { recentListings } from '@/services/listing/storeListing'

/** The listing's protected details as they stand now, from the confirmed payment until the return. */
export const readProtectedDetails = async (rental: Pick<RentalRecord, 'listingId' | 'step' | 'outcome'>) => {
  const listing = isRentalPaid(rental) ? await recentListings.get(rental.listingId) : undefined
  return listing?.protectedDetails || undefined
}
