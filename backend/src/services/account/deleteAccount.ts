import { dealKindSchema } from '@slr/contract'
import { errorFacts, logger } from '@/config/logger'
import { Deal } from '@/models/Deal'
import type { Tx } from '@/models/transaction'
import { User } from '@/models/User'
import { eraseSignInLinks, spendSignInLink } from '@/services/auth/emailLinks'
import { eraseSessions } from '@/services/auth/sessions'
import { eraseVerifications } from '@/services/badge'
import { eraseChat } from '@/services/chat/eraseChat'
import { behaviourOf } from '@/services/deal/kinds'
import { recordEvent } from '@/services/deal/recordEvent'
import { eraseDocuments, eraseDueDocuments } from '@/services/document/eraseDocuments'
import { eraseListings } from '@/services/listing/deleteListing'
import { eraseNotifications } from '@/services/notification/eraseNotifications'
import { eraseCodeNotes } from '@/services/pro/upgradeCodes'
import { eraseSafety } from '@/services/safety'
import { readUser, updateUser } from '@/services/user/directory'
import { eraseIdentities } from './providerSignIn'

const leaveDeals = async (tx: Tx, userId: string) => {
  const deals = await Deal.find({ parties: userId, kind: { $in: dealKindSchema.options }, open: true }).session(tx.session).lean()
  for (const deal of deals) {
    await behaviourOf(deal.kind).leave(tx, deal, userId)
    await recordEvent(tx, deal, 'party_left', userId)
  }
}

/** Everything that holds something of a person. Deals come first, since leaving one can add to the rest. */
const erasers: ((tx: Tx, userId: string) => unknown)[] = [
  leaveDeals,
  eraseListings,
  eraseChat,
  eraseVerifications,
  eraseDocuments,
  eraseSafety,
  eraseNotifications,
  eraseCodeNotes,
  eraseIdentities,
  eraseSessions,
]

const eraseFilesNow = () => {
  eraseDueDocuments().catch((error: unknown) => logger.warn('Some files are left for the clean-up job', errorFacts(error)))
}

/** Deletes an account, all or nothing. Its record stays as a blank that holds the username, so that nobody else can take it. */
export const deleteAccount = async (tx: Tx, userId: string) => {
  const user = await readUser(userId, tx)
  for (const erase of erasers) {
    await erase(tx, userId)
    await tx.flush()
  }
  if (user.email) {
    eraseSignInLinks(tx, user.email)
  }
  tx.afterCommit(eraseFilesNow)
  return updateUser(tx, user, {
    email: undefined,
    username: undefined,
    displayName: '',
    identityVerifiedAt: undefined,
    plan: 'free',
    reviewer: false,
    pushTokens: [],
    notifications: undefined,
    timeZone: 'UTC',
    deletedAt: tx.now,
  })
}

/** Deletes the account of the address that a mailed link proves. Gives false if that address has none. */
export const deleteAccountByLink = async (tx: Tx, token: string) => {
  const user = await User.exists({ email: await spendSignInLink(tx, token) }).session(tx.session)
  if (user) {
    await deleteAccount(tx, user._id)
  }
  return Boolean(user)
}
