import { Refusal, type PageQuery } from '@slr/contract'
import { Invite, type InviteRecord } from '@/models/Invite'
import { defineLookup, type Tx } from '@/models/transaction'
import type { UserRecord } from '@/models/User'
import { viewOwnListing, type ListingView } from '@/services/listing/viewListing'
import { recallUsers } from '@/services/user/directory'
import { clock } from '@/utils/clock'
import { beforeId, mapPage, toPage } from '@/utils/paging'
import { createInvite } from './createInvite'

const MAX_INVITES = 100

export interface ListingInvite {
  invite: InviteRecord
  view: ListingView
  claimer?: UserRecord
}

const inForce = (refId: string | { $in: string[] }) =>
  ({ refId, rentalId: { $exists: false }, $or: [{ claimedBy: { $exists: true } }, { expiresAt: { $gt: clock.now() } }] })

const invitesTo = defineLookup(Invite, {
  filter: (ids: string[]) => inForce({ $in: ids }),
  belongs: ({ refId }, id) => refId === id,
  fields: ['refId'],
})

export const inviteToListing = async (tx: Tx, ownerId: string, id: string): Promise<ListingInvite> => {
  const view = await viewOwnListing(ownerId, id, tx)
  if ((await invitesTo(id, tx)).length >= MAX_INVITES) {
    throw new Refusal('forbidden', 'invite_limit', { values: { max: MAX_INVITES } })
  }
  tx.lock(`invites:${id}`)
  return { invite: createInvite(tx, 'rental', id, ownerId), view }
}

/** The invites that are waiting or have been claimed. */
export const listListingInvites = async (ownerId: string, id: string, { cursor, limit }: PageQuery) => {
  const view = await viewOwnListing(ownerId, id)
  const rows = await Invite.find({ ...inForce(id), ...beforeId(cursor) }).sort({ _id: -1 }).limit(limit + 1).lean()
  const claimers = await recallUsers(rows.flatMap(({ claimedBy }) => claimedBy ?? []))
  return mapPage(
    toPage(rows, limit, ({ _id }) => _id),
    (invite): ListingInvite => ({ invite, view, claimer: claimers.get(invite.claimedBy ?? '') }),
  )
}
