import { Erasure } from '@/models/Erasure'
import type { Tx } from '@/models/transaction'
import { eraseSignInLinks } from '@/services/auth/emailLinks'
import { eraseSessions } from '@/services/auth/sessions'
import { keepSuspension } from '@/services/safety/suspensionMarks'
import { readUser, saveUser } from '@/services/user/directory'
import { eraseIdentities } from './providerSignIn'
import { eraseUndoLinks } from './undoEmailChange'

/**
 * Ends every way in, and marks the rest for erasure.
 * The record stays as a blank that holds the username, so that nobody else can take it.
 */
export const closeAccount = async (tx: Tx, userId: string) => {
  const user = await readUser(userId, tx)
  const deletedAt = user.deletedAt ?? tx.now
  await keepSuspension(tx, user)
  await eraseIdentities(tx, userId)
  await eraseSessions(tx, userId)
  eraseUndoLinks(tx, userId)
  if (user.email) {
    eraseSignInLinks(tx, user.email)
  }
  tx.update(Erasure, { _id: userId }, { $set: { deletedAt } }, { upsert: true })
  return saveUser(tx, user, {
    email: undefined,
    sharedMailbox: undefined,
    emailChange: undefined,
    username: undefined,
    formerUsername: user.username ?? user.formerUsername,
    displayName: '',
    identityVerifiedAt: undefined,
    plan: 'free',
    reviewer: false,
    pushTokens: [],
    notifications: undefined,
    timeZone: 'UTC',
    deletedAt,
  })
}
