import type { ListingStanding } from '@slr/rules'
import type { ListingRecord } from '@/models/Listing'
import type { UserRecord } from '@/models/User'

export const standingOf = ({ ownerId, status, visibility, protectOnlyAfterPayment, deletedAt }: ListingRecord, owner: UserRecord): ListingStanding =>
  ({ ownerId, status, visibility, protectOnlyAfterPayment, deleted: Boolean(deletedAt ?? owner.deletedAt), ownerSuspended: Boolean(owner.suspendedAt) })

export const notDeleted = { deletedAt: { $exists: false } }
