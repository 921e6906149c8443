import type { PageQuery } from '@slr/contract'
import { Deal, type DealRecord } from '@/models/Deal'
import { readRows } from '@/models/readRows'
import { beforeTime, toPage } from '@/utils/paging'

export type WaitingDeal = Pick<DealRecord, '_id' | 'kind' | 'parties' | 'turns' | 'waitingSince' | 'headline'>

const MAX_COUNT = 999

/** How many deals are waiting for a person, up to 999. */
export const countInbox = (userId: string) => Deal.countDocuments({ waitingFor: userId }, { limit: MAX_COUNT })

export const listInbox = async (userId: string, { cursor, limit }: PageQuery) => {
  const deals = await readRows<WaitingDeal>(Deal, { waitingFor: userId, ...beforeTime('waitingSince', cursor) }, {
    projection: { kind: 1, parties: 1, turns: 1, waitingSince: 1, headline: 1 },
    sort: { waitingSince: -1, _id: -1 },
    limit: limit + 1,
  })
  const page = toPage(deals, limit, (deal) => [deal.waitingSince, deal._id])
  return { page, count: cursor || page.nextCursor ? await countInbox(userId) : deals.length }
}
