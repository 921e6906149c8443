import { clearsIdentityBadge } from '@slr/rules'
import type { Tx } from '@/models/transaction'
import type { UserRecord } from '@/models/User'
import { tellPerson } from '@/services/notification/tellPerson'
import { liveCases, saveCase } from './cases'
import { setIdentityVerified } from './identity'

/** Returns the user as the badge rules leave them after a change of display name. */
export const onNameChange = async (tx: Tx, user: UserRecord) => {
  if (!user.identityVerifiedAt) {
    return user
  }
  const { held: review } = await liveCases(tx, user._id)
  if (review && !clearsIdentityBadge(review.label, user.displayName)) {
    return user
  }
  if (review) {
    saveCase(tx, review, { status: 'cleared' })
  }
  await tellPerson(tx, { userId: user._id, type: 'identity_cleared', refId: user._id })
  return setIdentityVerified(tx, user, null)
}
