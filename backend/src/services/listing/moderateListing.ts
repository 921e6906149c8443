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

const change = async (tx: Tx, id: string, changes: Partial<ListingRecord>) => {
  const listing = await readById(Listing, id, tx)
  if (listing) {
    storeListing(tx, { ...listing, ...changes }, await readUser(listing.ownerId, tx))
  }
}

export const setOwnerVerified = (tx: Tx, id: string, at: Date | null) => change(tx, id, { ownerVerified: at !== null, ownerVerifiedAt: at ?? undefined })

/** Pauses a listing so that its owner cannot resume it. */
export const takeDownListing = (tx: Tx, id: string) => change(tx, id, { status: 'paused', takenDownAt: tx.now })

/** Lets the owner resume it, within their plan's limit. */
export const restoreListing = (tx: Tx, id: string) => change(tx, id, { takenDownAt: undefined })

const activeListingsOf = lookupBy(Listing, 'ownerId', { status: 'active', ...notDeleted })

/** Brings browse up to date after a person's Identity-verified badge or suspension has changed. */
export const syncOwnerListings = async (tx: Tx, owner: UserRecord) => {
  lockListingsOf(tx, owner._id)
  for (const listing of await activeListingsOf(owner._id, tx)) {
    storeListing(tx, listing, owner)
  }
}
