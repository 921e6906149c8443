import { Listing } from '@/models/Listing'
import { readById, transact } from '@/models/transaction'
import { storeListing } from '@/services/listing/storeListing'
import { readUser } from '@/services/user/directory'

const refile = (id: string) => transact(async (tx) => {
  const listing = await readById(Listing, id, tx)
  if (listing) {
    storeListing(tx, listing, await readUser(listing.ownerId, tx))
  }
})

/** Format 2 files a listing's search terms under its type, and stores its card with them. */
export const refileListings = () => Listing.find({ 'search.terms': { $exists: true }, 'search.card': { $exists: false } }, '_id')
  .lean().cursor().eachAsync(({ _id }) => refile(_id), { parallel: 16 })
