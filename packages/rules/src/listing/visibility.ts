import type { Listing } from '@slr/contract'

/** What decides who can reach a listing. */
export interface ListingStanding extends Pick<Listing, 'ownerId' | 'status' | 'visibility' | 'protectOnlyAfterPayment'> {
  deleted: boolean
  ownerSuspended: boolean
  /** Staff have to look at it first. */
  held: boolean
}

/** How someone stands toward a listing. */
export interface ListingVisitor {
  /** Absent when signed out. */
  id?: string
  /** Came by the current link, or by an invite. */
  invited: boolean
  /** One of the two has blocked the other. */
  blocked: boolean
  /** Has a live request or rental on it. */
  renting: boolean
  /** Has a rental on it that is paid for and not yet returned or cancelled. */
  paid: boolean
}

export const takesRequests = ({ status, deleted, ownerSuspended, held }: ListingStanding) =>
  status === 'active' && !deleted && !ownerSuspended && !held

/** Whether browse may show it. */
export const isListed = (listing: ListingStanding) => takesRequests(listing) && listing.visibility === 'public'

/** A live rental keeps its way in, whatever becomes of the listing. */
export const mayOpenListing = (listing: ListingStanding, visitor: ListingVisitor) => {
  if (visitor.id === listing.ownerId) {
    return !listing.deleted
  }
  return visitor.renting || (!visitor.blocked && takesRequests(listing) && (listing.visibility === 'public' || visitor.invited))
}

export const maySeeProtectedDetails = (listing: ListingStanding, visitor: ListingVisitor) =>
  visitor.id !== undefined
  && mayOpenListing(listing, visitor)
  && (visitor.id === listing.ownerId || visitor.paid || !listing.protectOnlyAfterPayment)
