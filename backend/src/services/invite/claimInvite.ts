import { Refusal } from '@slr/contract'
import { Invite, type InviteRecord } from '@/models/Invite'
import type { Tx } from '@/models/transaction'
import { announce } from '@/realtime/announce'
import { admitParty } from '@/services/deal/requireDealRoom'
import { keepListing } from '@/services/listing/savedListings'
import { viewListing } from '@/services/listing/viewListing'
import { joinLoan } from '@/services/loan/joinLoan'
import { tellPerson } from '@/services/notification/tellPerson'
import { joinRental } from '@/services/rental/requestRental'
import { findInvite, isPaused } from './findInvite'

const enterListing = async (tx: Tx, { token, refId, creatorId }: InviteRecord, userId: string) => {
  if (await isPaused(refId, tx)) {
    throw new Refusal('wrong_state', 'invite_paused')
  }
  const { listing } = await viewListing(userId, refId, { inviteToken: token }, tx)
  keepListing(tx, userId, listing)
  announce(tx, [creatorId], { type: 'inbox', refId })
  await tellPerson(tx, {
    userId: creatorId,
    otherId: userId,
    type: 'invite_claimed',
    screen: 'listing',
    refId,
    details: { text: listing.title },
  })
}

/** Spends an invite. Of rivals, one commits the write to it and the rest start over and find it claimed. */
export const claimInvite = async (tx: Tx, userId: string, token: string) => {
  const { invite } = await findInvite(token, tx)
  const { kind, refId, rentalId } = invite
  const target = { kind, refId, ...rentalId && { rentalId } }
  // Its creator and its claimer know where it leads, so the app can take them there.
  if (invite.creatorId === userId) {
    throw new Refusal('own_invite', 'own_invite', { values: target })
  }
  if (invite.claimedBy) {
    throw new Refusal('invite_claimed', 'invite_claimed', { values: invite.claimedBy === userId ? target : undefined })
  }
  if (invite.expiresAt <= tx.now) {
    throw new Refusal('invite_expired')
  }
  await admitParty(tx, userId, [invite.creatorId, userId])
  tx.update(Invite, { _id: invite._id }, { $set: { claimedBy: userId } })
  if (rentalId) {
    await joinRental(tx, rentalId, userId)
  } else {
    await (kind === 'loan' ? joinLoan(tx, refId, userId) : enterListing(tx, invite, userId))
  }
  return target
}
