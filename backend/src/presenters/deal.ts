import type { DealEvent, InboxItem, Page } from '@slr/contract'
import type { EventRecord } from '@/models/Event'
import { otherParty } from '@/services/deal/findDeal'
import type { WaitingDeal } from '@/services/deal/listInbox'
import { recallUsers } from '@/services/user/directory'
import { profileIn } from './user'

export const presentEvent = ({ _id, refId, actorId, type, at, data }: EventRecord): DealEvent => ({ id: _id, refId, actorId, type, at: at.toISOString(), data })

export const presentInbox = async ({ items, nextCursor }: Page<WaitingDeal>, viewerId: string): Promise<Page<InboxItem>> => {
  const users = await recallUsers(items.flatMap((deal) => deal.parties))
  return {
    items: items.flatMap((deal) => deal.turns.filter(({ userId }) => userId === viewerId).map(({ turn, amountMinor }) => ({
      id: deal._id,
      kind: deal.kind,
      refId: deal._id,
      turn,
      other: profileIn(users, otherParty(deal, viewerId) ?? viewerId),
      title: deal.headline.title,
      amountMinor: amountMinor ?? deal.headline.amountMinor,
      currency: deal.headline.currency,
      since: deal.waitingSince.toISOString(),
    }))),
    nextCursor,
  }
}
