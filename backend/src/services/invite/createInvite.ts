import type { DealKind } from '@slr/contract'
import { INVITE_DAYS } from '@slr/rules'
import { Invite, type InviteRecord } from '@/models/Invite'
import type { Tx } from '@/models/transaction'
import { after, DAY } from '@/utils/clock'
import { newId } from '@/utils/tokens'
import { newLinkToken } from './linkToken'

export const createInvite = (tx: Tx, kind: DealKind, refId: string, creatorId: string, rentalId?: string) => {
  const expiresAt = after(tx.now, INVITE_DAYS * DAY)
  const invite: InviteRecord = { _id: newId(), token: newLinkToken(), kind, refId, rentalId, creatorId, expiresAt }
  tx.insert(Invite, invite)
  return invite
}

/** Ends every invite to a loan or a listing. */
export const withdrawInvites = (tx: Tx, refId: string) => tx.remove(Invite, { refId })
