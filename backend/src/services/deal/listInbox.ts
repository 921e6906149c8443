import type { PageQuery } from '@slr/contract'
import { Deal, type DealRecord } from '@/models/Deal'
import type { RentalRecord } from '@/models/Rental'
import { lookupFirst } from '@/models/transaction'
import { beforeTime, toPage } from '@/utils/paging'

export type WaitingDeal = Pick<DealRecord, '_id' | 'kind' | 'parties' | 'turns' | 'waitingSince' | 'headline'>
  & Partial<Pick<RentalRecord, 'listingId' | 'startDate' | 'endDate'>>

const MAX_COUNT = 999

/** How many deals are waiting for a person, up to 999. */
export const countInbox = (userId: string) => Deal.countDocuments({ waitingFor: userId }, { limit: MAX_COUNT })

const latestWaiting = lookupFirst<DealRecord, WaitingDeal>(
  Deal,
  { waitingSince: -1, _id: -1 },
  ['kind', 'parties', 'turns', 'waitingSince', 'headline', 'listingId', 'startDate', 'endDate'],
)

export const listInbox = async (userId: string, { cursor, limit }: PageQuery) => {
  const deals = await latestWaiting({ waitingFor: userId, ...beforeTime('waitingSince', cursor) }, limit + 1)
  const page = toPage(deals, limit, (deal) => [deal.waitingSince, deal._id])
  return { page, count: cursor || page.nextCursor ? await countInbox(userId) : deals.length }
}
