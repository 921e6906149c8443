import { Invite } from '@/models/Invite'
import { Listing } from '@/models/Listing'
import { readById, transact } from '@/models/transaction'
import { keepListing } from '@/services/listing/savedListings'

/** Format 3 has saved listings, which begin with those that a person was invited to. */
export const saveInvitedListings = () => Invite.find({ kind: 'rental', claimedBy: { $exists: true } }, 'refId claimedBy')
  .lean().cursor().eachAsync(({ refId, claimedBy }) => transact(async (tx) => {
    const listing = await readById(Listing, refId, tx)
    if (listing && claimedBy) {
      keepListing(tx, claimedBy, listing)
    }
  }), { parallel: 16 })
