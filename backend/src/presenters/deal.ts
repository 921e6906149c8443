import type { DealEvent, InboxItem, Page } from '@slr/contract'
import type { EventRecord } from '@/models/Event'
import { otherParty } from '@/services/deal/findDeal'
import type { WaitingDeal } from '@/services/deal/listInbox'
import { countRivals } from '@/services/rental/listingRentals'
import { recallUsers } from '@/services/user/directory'
import { profileIn } from './user'

export const presentEvent = ({ _id, refId, actorId, type, at, data }: EventRecord): DealEvent => ({
  id: _id,
  refId,
  actorId,
  type,
  at: at.toISOString(),
  data,
})

const stayOf = async ({ _id, listingId, startDate, endDate, turns }: WaitingDeal) => {
  if (!listingId || !startDate || !endDate) {
    return undefined
  }
  const isRequest = turns.some(({ turn }) => turn === 'review_rental')
  return { startDate, endDate, rivals: isRequest ? await countRivals({ _id, listingId, startDate, endDate }) : undefined }
}

export const presentInbox = async ({ items, nextCursor }: Page<WaitingDeal>, viewerId: string): Promise<Page<InboxItem>> => {
  const [users, stays] = await Promise.all([recallUsers(items.flatMap((deal) => deal.parties)), Promise.all(items.map(stayOf))])
  return {
    items: items.flatMap((deal, position) => deal.turns.filter(({ userId }) => userId === viewerId).map(({ turn, amountMinor }) => ({
      id: deal._id,
      kind: deal.kind,
      refId: deal._id,
      turn,
      other: profileIn(users, otherParty(deal, viewerId) ?? viewerId),
      title: deal.headline.title,
      amountMinor: amountMinor ?? deal.headline.amountMinor,
      currency: deal.headline.currency,
      since: deal.waitingSince.toISOString(),
      stay: stays[position],
    }))),
    nextCursor,
  }
}
