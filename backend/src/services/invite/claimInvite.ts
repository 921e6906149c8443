import { Refusal } from '@slr/contract'
import { Invite, type InviteRecord } from '@/models/Invite'
import type { Tx } from '@/models/transaction'
import { announce } from '@/realtime/announce'
import { keepListing } from '@/services/listing/savedListings'
import { viewListing } from '@/services/listing/viewListing'
import { joinLoan } from '@/services/loan/joinLoan'
import { tellPerson } from '@/services/notification/tellPerson'
import { assertNotBlocked } from '@/services/safety'
import { findInvite, isPaused } from './findInvite'

const enterListing = async (tx: Tx, { token, refId, creatorId }: InviteRecord, userId: string) => {
  if (await isPaused(refId, tx)) {
    throw new Refusal('wrong_state', 'invite_paused')
  }
  const { listing } = await viewListing(userId, refId, { inviteToken: token }, tx)
  keepListing(tx, userId, listing)
  announce(tx, [creatorId], { type: 'inbox', refId })
  await tellPerson(tx, { userId: creatorId, otherId: userId, type: 'invite_claimed', screen: 'listing', refId, details: { text: listing.title } })
}

/** Spends an invite. Of rivals, one commits the write to it and the rest start over and find it claimed. */
export const claimInvite = async (tx: Tx, userId: string, token: string) => {
  const { invite } = await findInvite(token, tx)
  const { kind, refId } = invite
  // Its creator and its claimer know where it leads, so the app can take them there.
  if (invite.creatorId === userId) {
    throw new Refusal('own_invite', 'own_invite', { values: { kind, refId } })
  }
  if (invite.claimedBy) {
    throw new Refusal('invite_claimed', 'invite_claimed', { values: invite.claimedBy === userId ? { kind, refId } : undefined })
  }
  if (invite.expiresAt <= tx.now) {
    throw new Refusal('invite_expired')
  }
  await assertNotBlocked(invite.creatorId, userId)
  tx.update(Invite, { _id: invite._id }, { $set: { claimedBy: userId } })
  await (kind === 'loan' ? joinLoan(tx, refId, userId) : enterListing(tx, invite, userId))
  return { kind, refId }
}
