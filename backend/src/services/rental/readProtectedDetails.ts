import { isRentalPaid } from '@slr/rules'
import { Listing } from '@/models/Listing'
import type { RentalRecord } from '@/models/Rental'

/** The listing's protected details as they stand now, from the confirmed payment until the return. */
export const readProtectedDetails = async (rental: RentalRecord) => {
  const listing = isRentalPaid(rental) ? await Listing.findById(rental.listingId, { protectedDetails: 1 }).lean() : null
  return listing?.protectedDetails || undefined
}
