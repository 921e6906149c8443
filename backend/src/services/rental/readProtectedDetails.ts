import { isRentalPaid } from '@slr/rules'
import { Listing } from '@/models/Listing'
import type { RentalRecord } from '@/models/Rental'
import { defineLookup } from '@/models/transaction'

const detailsOf = defineLookup(Listing, {
  filter: (ids: string[]) => ({ _id: { $in: ids } }),
  belongs: ({ _id }, id) => _id === id,
  fields: ['_id', 'protectedDetails'],
})

/** The listing's protected details as they stand now, from the confirmed payment until the return. */
export const readProtectedDetails = async (rental: Pick<RentalRecord, 'listingId' | 'step' | 'outcome'>) => {
  const [listing] = isRentalPaid(rental) ? await detailsOf(rental.listingId) : []
  return listing?.protectedDetails || undefined
}
