import { plainStayTerms } from '@slr/contract'
import { Listing } from '@/models/Listing'

/** Format 3 gives every listing its stay terms. A stored listing stays paid up front. */
export const addStayTerms = async () => {
  await Listing.updateMany({ billing: { $exists: false } }, { $set: plainStayTerms })
}
