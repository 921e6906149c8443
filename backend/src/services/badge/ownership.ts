import type { CheckedListing } from '@slr/contract'
import { clearsOwnerBadge } from '@slr/rules'
import type { Tx } from '@/models/transaction'
import { tellPerson } from '@/services/notification/tellPerson'
import { liveCases, saveCase, sendForReview, withdrawCase, type Subject } from './cases'

type OwnedListing = CheckedListing & { _id: string, ownerId: string, title: string }

export const listingSubject = ({ _id, ownerId, title, type, locationText, photoKeys }: OwnedListing): Subject =>
  ({ kind: 'ownership', ownerId, subjectId: _id, label: title, listing: { type, locationText, photoKeys } })

/** Starts a listing's review, or adds pages to the one that is waiting. */
export const startOwnershipReview = async (tx: Tx, listing: OwnedListing, docIds: string[], field: string) => {
  // The same save may just have cleared the badge.
  await tx.flush()
  return sendForReview(tx, listingSubject(listing), { docIds, field, join: true })
}

/** Whether an edited listing is still what the reviewer checked. If not, its case is closed and its owner is told. */
export const recheckOwnership = async (tx: Tx, listing: OwnedListing) => {
  const { held: review } = await liveCases(tx, listing._id)
  if (!review?.listing) {
    return false
  }
  if (!clearsOwnerBadge(review.listing, listing)) {
    return true
  }
  saveCase(tx, review, { status: 'cleared' })
  await tellPerson(tx, { userId: listing.ownerId, type: 'ownership_cleared', refId: listing._id, details: { text: listing.title } })
  return false
}

/** Ends the case of a listing that is being deleted. */
export const closeOwnershipReviews = async (tx: Tx, listingId: string) => {
  const { waiting, held } = await liveCases(tx, listingId)
  if (waiting) {
    withdrawCase(tx, waiting)
  } else if (held) {
    saveCase(tx, held, { status: 'cleared' })
  }
}
