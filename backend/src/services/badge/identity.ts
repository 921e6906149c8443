import { dayIn, isRenewable } from '@slr/rules'
import type { Tx } from '@/models/transaction'
import type { UserRecord } from '@/models/User'
import { syncOwnerListings } from '@/services/listing/moderateListing'
import { readUser, saveUser } from '@/services/user/directory'
import { clock } from '@/utils/clock'
import { latestCase, liveCases, sendForReview, type Subject } from './cases'

export const userSubject = ({ _id, displayName, username = '' }: UserRecord): Subject =>
  ({ kind: 'id', ownerId: _id, subjectId: _id, label: displayName || username })

export const startIdentityReview = async (tx: Tx, userId: string, docIds: string[]) => {
  const user = await readUser(userId, tx)
  await sendForReview(tx, userSubject(user), { docIds, field: 'docIds', today: dayIn(tx.now, user.timeZone) })
  return user
}

/** A person's latest request for the badge, or the one in force where they have withdrawn a later one, and when the badge ends. */
export const readIdentity = async ({ _id, timeZone }: UserRecord) => {
  const [latest, { held }] = await Promise.all([latestCase(_id), liveCases(undefined, _id)])
  const expiry = held?.expiresOn ? { expiresOn: held.expiresOn, renewable: isRenewable(held, dayIn(clock.now(), timeZone)) } : {}
  return { review: latest?.status === 'withdrawn' ? held ?? latest : latest, expiry }
}

/** Gives or takes the badge, on the account and in browse at once. */
export const setIdentityVerified = async (tx: Tx, user: UserRecord, at: Date | null) => {
  const changed = saveUser(tx, user, { identityVerifiedAt: at ?? undefined })
  await syncOwnerListings(tx, changed)
  return changed
}
