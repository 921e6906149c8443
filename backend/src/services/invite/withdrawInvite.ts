import { Refusal } from '@slr/contract'
import { Invite } from '@/models/Invite'
import type { Tx } from '@/models/transaction'
import type { UserRecord } from '@/models/User'
import { moveLoan } from '@/services/loan/moveLoan'
import { moveRental } from '@/services/rental/moveRental'
import { findInvite } from './findInvite'

/**
 * A loan or an offer cannot go on without its link, so it is cancelled.
 * A listing's guest loses their way in, and keeps any live rental.
 */
export const withdrawInvite = async (tx: Tx, user: UserRecord, token: string) => {
  const { invite } = await findInvite(token, tx)
  if (invite.creatorId !== user._id) {
    throw new Refusal('not_found', 'invite_gone')
  }
  if (invite.kind === 'loan') {
    if (invite.claimedBy) {
      throw new Refusal('invite_claimed')
    }
    await moveLoan(tx, user, { id: invite.refId, action: 'cancel', body: {} })
  }
  if (invite.rentalId && !invite.claimedBy) {
    await moveRental(tx, user, { id: invite.rentalId, action: 'cancel', body: {} })
  }
  tx.remove(Invite, { _id: invite._id })
}
