import type { PageQuery } from '@slr/contract'
import { Deal, type DealRecord } from '@/models/Deal'
import type { RentalRecord } from '@/models/Rental'
import { beforeTime, toPage } from '@/utils/paging'

export type WaitingDeal = Pick<DealRecord, '_id' | 'kind' | 'parties' | 'turns' | 'waitingSince' | 'headline'>
  & Partial<Pick<RentalRecord, 'listingId' | 'startDate' | 'endDate'>>

const MAX_COUNT = 999

/** How many deals are waiting for a person, up to 999. */
export const countInbox = (userId: string) => Deal.countDocuments({ waitingFor: userId }, { limit: MAX_COUNT })

export const listInbox = async (userId: string, { cursor, limit }: PageQuery) => {
  const deals = await Deal.find(
    { waitingFor: userId, ...beforeTime('waitingSince', cursor) },
    'kind parties turns waitingSince headline listingId startDate endDate',
  )
    .sort({ waitingSince: -1, _id: -1 })
    .limit(limit + 1)
    .lean<WaitingDeal[]>()
  const page = toPage(deals, limit, (deal) => [deal.waitingSince, deal._id])
  return { page, count: cursor || page.nextCursor ? await countInbox(userId) : deals.length }
}
