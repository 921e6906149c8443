import { Listing } from '@/models/Listing'
import { Reservation } from '@/models/Reservation'
import { readById, readIn, transact } from '@/models/transaction'
import { storeListing } from '@/services/listing/storeListing'
import { takenDatesOf } from '@/services/listing/takenDates'
import { readUser } from '@/services/user/directory'

const OLD_PRICE_INDEX = 'browse_price'

const refile = (_id: string) => transact(async (tx) => {
  const listing = await readById(Listing, _id, tx)
  if (listing) {
    const reservations = await readIn(tx, Reservation.find({ listingId: _id }).lean())
    storeListing(tx, listing, await readUser(listing.ownerId, tx))
    tx.update(Listing, { _id }, { $set: { taken: reservations.map(takenDatesOf) } })
  }
})

/** Format 3 files a listing under more spellings and under pairs of terms, and keeps its taken dates with it. */
export const indexListingDates = async () => {
  await Listing.createCollection()
  await Listing.collection.dropIndex(OLD_PRICE_INDEX).catch((error: { codeName?: string }) => {
    if (error.codeName !== 'IndexNotFound') {
      throw error
    }
  })
  await Listing.find({ taken: { $exists: false } }, '_id').lean().cursor().eachAsync(({ _id }) => refile(_id), { parallel: 16 })
}
