import type { ListingStanding } from '@slr/rules'
import type { ListingRecord } from '@/models/Listing'
import type { UserRecord } from '@/models/User'

export const standingOf = (listing: ListingRecord, owner: UserRecord): ListingStanding => ({
  ownerId: listing.ownerId,
  status: listing.status,
  visibility: listing.visibility,
  protectOnlyAfterPayment: listing.protectOnlyAfterPayment,
  deleted: Boolean(listing.deletedAt ?? owner.deletedAt),
  ownerSuspended: Boolean(owner.suspendedAt),
  held: Boolean(listing.heldAt),
})

export const notDeleted = { deletedAt: { $exists: false } }
