import { ADDRESS_UNDO_DAYS } from '@slr/contract'
import { Session } from '@/models/Session'
import { SignInLink } from '@/models/SignInLink'
import { lookupBy, readById, type Tx } from '@/models/transaction'
import { revokeEverySession } from '@/services/auth/sessions'
import { findByEmail, readUser, saveUser } from '@/services/user/directory'
import { after, DAY, MINUTE } from '@/utils/clock'
import { mailboxOf } from '@/utils/mailbox'
import { digest, newToken } from '@/utils/tokens'
import { eraseIdentities } from './providerSignIn'

const FRESH_SIGN_IN = 60 * MINUTE

const linksFor = lookupBy(SignInLink, 'returnsUserId')

/**
 * The token by which the old address takes the account back, since an old session may be a lost phone's.
 * A new sign-in is not demanded instead, as that would strand someone who has lost the old mailbox.
 */
export const offerUndo = async (tx: Tx, userId: string, sessionId: string, email: string) => {
  const { startedAt } = await readById(Session, sessionId, tx) ?? {}
  const isFresh = startedAt && after(startedAt, FRESH_SIGN_IN) > tx.now
  // With one at a time, a thief's address never gets its own.
  if (isFresh || (await linksFor(userId, tx)).some(({ expiresAt }) => expiresAt > tx.now)) {
    return undefined
  }
  const token = newToken()
  tx.insert(SignInLink, { _id: digest(token), email, returnsUserId: userId, expiresAt: after(tx.now, ADDRESS_UNDO_DAYS * DAY) })
  return token
}

/** Puts the address back, unless an account with a username has it by now, and ends every other way in. */
export const undoEmailChange = async (tx: Tx, userId: string, old: string) => {
  const [user, holder] = [await readUser(userId, tx), await findByEmail(tx, old)]
  const rival = holder?._id === userId ? undefined : holder
  const email = rival?.username ? undefined : old
  if (rival && email) {
    // Trying to sign in with the old address has made an empty account.
    saveUser(tx, rival, { email: undefined })
  }
  await revokeEverySession(tx, userId)
  await eraseIdentities(tx, userId)
  const sharedMailbox = email && mailboxOf(email) !== email ? mailboxOf(email) : undefined
  return saveUser(tx, user, { email, sharedMailbox, emailChange: undefined, pushTokens: [] })
}

export const eraseUndoLinks = (tx: Tx, userId: string) => tx.remove(SignInLink, { returnsUserId: userId })
