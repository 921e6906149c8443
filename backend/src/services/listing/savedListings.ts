import { MAX_SAVED_LISTINGS, Refusal } from '@slr/contract'
import type { ListingRecord } from '@/models/Listing'
import { savedId, SavedListing } from '@/models/SavedListing'
import { readById, readIn, type Tx } from '@/models/transaction'
import { unlessRefused } from '@/utils/unlessRefused'
import { digest } from '@/utils/tokens'
import { viewListing } from './viewListing'

export const keepListing = (tx: Tx, userId: string, { _id: listingId, title }: ListingRecord, linkHash?: string) =>
  tx.update(SavedListing, { _id: savedId(userId, listingId) }, { $set: {
    userId,
    listingId,
    title,
    linkHash,
    savedAt: tx.now,
  } }, { upsert: true })

export const saveListing = async (tx: Tx, userId: string, id: string, linkToken?: string) => {
  const { listing } = await viewListing(userId, id, { linkToken }, tx)
  if (!await readById(SavedListing, savedId(userId, id), tx)) {
    if (await readIn(tx, SavedListing.countDocuments({ userId })) >= MAX_SAVED_LISTINGS) {
      throw new Refusal('forbidden', 'listing_saved_limit', { values: { max: MAX_SAVED_LISTINGS } })
    }
    tx.lock(`saved:${userId}`)
  }
  keepListing(tx, userId, listing, linkToken === listing.linkToken ? digest(linkToken) : undefined)
}

export const unsaveListing = (tx: Tx, userId: string, id: string) => tx.remove(SavedListing, { _id: savedId(userId, id) })

/** Each with the listing, where the person can still open it. */
export const listSaved = async (userId: string) => {
  const saved = await SavedListing.find({ userId }).sort({ savedAt: -1 }).limit(MAX_SAVED_LISTINGS).lean()
  return Promise.all(saved.map(async ({ listingId: id, title }) =>
    ({ id, title, view: await viewListing(userId, id).catch(unlessRefused) })))
}
