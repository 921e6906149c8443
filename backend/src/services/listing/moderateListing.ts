import { Listing, type ListingRecord } from '@/models/Listing'
import { readById, readIn, type Tx } from '@/models/transaction'
import { readUser } from '@/services/user/directory'
import { notDeleted } from './standing'
import { lockListingsOf, storeListing } from './storeListing'

const change = async (tx: Tx, id: string, changes: Partial<ListingRecord>) => {
  await tx.flush()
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

/** Brings browse up to date after a person's Identity-verified badge or suspension has changed. */
export const syncOwnerListings = async (tx: Tx, ownerId: string) => {
  lockListingsOf(tx, ownerId)
  await tx.flush()
  const owner = await readUser(ownerId, tx)
  for (const listing of await readIn(tx, Listing.find({ ownerId, status: 'active', ...notDeleted }).lean())) {
    storeListing(tx, listing, owner)
  }
}
