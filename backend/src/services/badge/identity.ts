import type { Tx } from '@/models/transaction'
import type { UserRecord } from '@/models/User'
import { syncOwnerListings } from '@/services/listing/moderateListing'
import { readUser, saveUser } from '@/services/user/directory'
import { sendForReview, type Subject } from './cases'

export const userSubject = ({ _id, displayName, username = '' }: UserRecord): Subject =>
  ({ kind: 'id', ownerId: _id, subjectId: _id, label: displayName || username })

export const startIdentityReview = async (tx: Tx, userId: string, docIds: string[]) => {
  const user = await readUser(userId, tx)
  await sendForReview(tx, userSubject(user), { docIds, field: 'docIds' })
  return user
}

/** Gives or takes the badge, on the account and in browse at once. */
export const setIdentityVerified = async (tx: Tx, user: UserRecord, at: Date | null) => {
  const changed = saveUser(tx, user, { identityVerifiedAt: at ?? undefined })
  await syncOwnerListings(tx, changed)
  return changed
}
