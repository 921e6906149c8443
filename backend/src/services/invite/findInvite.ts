import { Refusal } from '@slr/contract'
import { Invite } from '@/models/Invite'
import { Listing } from '@/models/Listing'
import type { LoanDeal } from '@/models/Loan'
import { lookupBy, readById, type Tx } from '@/models/transaction'
import type { UserRecord } from '@/models/User'
import { findDeal } from '@/services/deal/findDeal'
import { viewListing, type ListingView } from '@/services/listing/viewListing'
import { recallUser } from '@/services/user/directory'
import { clock } from '@/utils/clock'

export type InviteTarget
  = { kind: 'loan', loan: LoanDeal, creator: UserRecord } | { kind: 'rental', view: ListingView } | { kind: 'paused' }

const invitesWith = lookupBy(Invite, 'token')

const gone = () => new Refusal('not_found', 'invite_gone')

/** An invite whose sender still has an account in good standing. */
export const findInvite = async (token: string, tx?: Tx) => {
  const [invite] = await invitesWith(token, tx)
  const creator = invite && await recallUser(invite.creatorId)
  if (!invite || !creator || creator.deletedAt || creator.suspendedAt) {
    throw gone()
  }
  return { invite, creator }
}

/** Whether its owner has paused a listing, as opposed to its being deleted or withheld. */
export const isPaused = async (id: string, tx?: Tx) => {
  const listing = await readById(Listing, id, tx)
  return listing?.status === 'paused' && !listing.deletedAt && !listing.takenDownAt
}

/** What an invite that can still be claimed leads to. Every other invite is the same as an unknown one. */
export const findInviteTarget = async (token: string): Promise<InviteTarget> => {
  const { invite, creator } = await findInvite(token)
  if (invite.claimedBy || invite.expiresAt <= clock.now()) {
    throw gone()
  }
  if (invite.kind === 'rental') {
    return await isPaused(invite.refId)
      ? { kind: 'paused' }
      : { kind: 'rental', view: await viewListing(undefined, invite.refId, { inviteToken: token }) }
  }
  const loan = await findDeal<LoanDeal>(invite.refId, creator._id)
  if (!loan.open) {
    throw gone()
  }
  return { kind: 'loan', loan, creator }
}
