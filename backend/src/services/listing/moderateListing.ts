import { Listing, type ListingRecord } from '@/models/Listing'
import { lookupBy, readById, type Tx } from '@/models/transaction'
import type { UserRecord } from '@/models/User'
import { readUser } from '@/services/user/directory'
import { notDeleted } from './standing'
import { lockListingsOf, storeListing } from './storeListing'

/** A listing that has not been deleted, whoever may see it. */
export const keptListing = async (id: string, tx?: Tx) => {
  const listing = await readById(Listing, id, tx)
  return listing?.deletedAt ? undefined : listing
}

/** A change that staff make. */
export const changeListing = async (tx: Tx, listing: ListingRecord, changes: Partial<ListingRecord>) =>
  storeListing(tx, { ...listing, ...changes }, await readUser(listing.ownerId, tx))

export const setOwnerVerified = async (tx: Tx, id: string, at: Date | null) => {
  const listing = await readById(Listing, id, tx)
  return listing && changeListing(tx, listing, { ownerVerified: at !== null, ownerVerifiedAt: at ?? undefined })
}

const activeListingsOf = lookupBy(Listing, 'ownerId', { status: 'active', ...notDeleted })

/** Brings browse up to date after a person's Identity-verified badge or suspension has changed. */
export const syncOwnerListings = async (tx: Tx, owner: UserRecord) => {
  lockListingsOf(tx, owner._id)
  for (const listing of await activeListingsOf(owner._id, tx)) {
    storeListing(tx, listing, owner)
  }
}
