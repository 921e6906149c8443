import { isRentalPaid } from '@slr/rules'
import { Listing } from '@/models/Listing'
import type { RentalRecord } from '@/models/Rental'
import { defineLookup } from '@/models/transaction'

const detailsOf = defineLookup((ids: string[]) => Listing.find({ _id: { $in: ids } }, { protectedDetails: 1 }).lean(), ({ _id }, id) => _id === id)

/** The listing's protected details as they stand now, from the confirmed payment until the return. */
export const readProtectedDetails = async (rental: RentalRecord) => {
  const [listing] = isRentalPaid(rental) ? await detailsOf(rental.listingId) : []
  return listing?.protectedDetails || undefined
}
