import { CalendarAddress } from '@/models/CalendarAddress'
import { CalendarFeed } from '@/models/CalendarFeed'
import { Invite } from '@/models/Invite'
import { Listing, type ListingRecord } from '@/models/Listing'
import { Question } from '@/models/Question'
import { SavedListing } from '@/models/SavedListing'
import { readIn, transact, type Tx } from '@/models/transaction'
import { closeOwnershipReviews } from '@/services/badge/ownership'
import { detachDocuments } from '@/services/document/attachDocuments'
import { withdrawInvites } from '@/services/invite/createInvite'
import { hasLiveRentals } from '@/services/rental/listingRentals'
import { releaseListing } from '@/services/reservation/reservations'
import { readUser } from '@/services/user/directory'
import { after, clock, HOUR } from '@/utils/clock'
import { lockListingsOf, recentListings, storeListing } from './storeListing'
import { findOwnListing } from './viewListing'

const markDeleted = async (tx: Tx, listing: ListingRecord) => {
  storeListing(tx, { ...listing, status: 'paused', deletedAt: tx.now }, await readUser(listing.ownerId, tx))
  withdrawInvites(tx, listing._id)
  tx.remove(CalendarFeed, { listingId: listing._id })
  tx.remove(SavedListing, { listingId: listing._id })
  await closeOwnershipReviews(tx, listing._id)
}

/** A live rental still needs the photos and the protected details, so they stay until it ends. */
const purgeUnlessRented = async (tx: Tx, id: string) => {
  if (!await hasLiveRentals(id, tx)) {
    tx.remove(Listing, { _id: id })
    recentListings.forgetAfter(tx, id)
    releaseListing(tx, id)
    tx.remove(CalendarAddress, { _id: id })
    await detachDocuments(tx, id)
  }
}

export const deleteListing = async (tx: Tx, ownerId: string, id: string) => markDeleted(tx, await findOwnListing(ownerId, id, tx))

/** Removes the listings, invites and saved listings of an account that is being deleted. */
export const eraseListings = async (tx: Tx, ownerId: string) => {
  lockListingsOf(tx, ownerId)
  for (const listing of await readIn(tx, Listing.find({ ownerId }).lean())) {
    await markDeleted(tx, listing)
    await purgeUnlessRented(tx, listing._id)
  }
  tx.remove(Invite, { creatorId: ownerId })
  tx.remove(SavedListing, { userId: ownerId })
  tx.remove(Question, { askerId: ownerId, lastMessageAt: { $exists: false } })
}

/** Erases deleted listings for good. It waits an hour, so that a request sent at the moment of deletion is counted. */
export const purgeDeletedListings = async () => {
  for await (const { _id } of Listing.find({ deletedAt: { $lt: after(clock.now(), -HOUR) } }, '_id').lean().cursor()) {
    await transact((tx) => purgeUnlessRented(tx, _id))
  }
}
