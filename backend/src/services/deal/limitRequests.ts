import { Refusal, type EventType } from '@slr/contract'
import { Deal, type DealRecord } from '@/models/Deal'
import { Event } from '@/models/Event'
import { defineLookup } from '@/models/transaction'
import { after, clock, DAY } from '@/utils/clock'
import { scaled } from '@/utils/turns'

const MOST_UNACCEPTED = 10
const WINDOW = 7 * DAY

const requests: EventType[] = ['loan_offered', 'loan_offer_edited', 'rental_requested', 'rental_offered']
const acceptances: EventType[] = ['loan_approved', 'rental_approved', 'rental_offer_accepted']

const recentDealsBy = defineLookup(Deal, {
  filter: (ids: string[]) => ({ parties: { $in: ids }, creatorId: { $in: ids }, updatedAt: { $gt: after(clock.now(), -WINDOW) } }),
  belongs: ({ creatorId }, id) => creatorId === id,
  fields: ['creatorId', 'parties', 'revision'],
})

/** A request or an edit saves its deal, so there were no more of them than this. */
const countRecentSaves = async (creatorId: string, parties: string[]) => (await recentDealsBy(creatorId))
  .filter((deal) => parties.every((id) => deal.parties.includes(id)))
  .reduce((saves, { revision = 0 }) => saves + revision + 1, 0)

/** Each request tells its recipient, so someone whom they have never dealt with can send only so many, edits included. */
export const limitRequests = async ({ parties, creatorId }: DealRecord, type: EventType, now: Date) => {
  const limit = scaled(MOST_UNACCEPTED)
  if (!requests.includes(type) || parties.length < 2 || await countRecentSaves(creatorId, parties) < limit) {
    return
  }
  const refId = { $in: await Deal.distinct('_id', { parties: { $all: parties } }) }
  if (await Event.exists({ refId, type: { $in: acceptances } })) {
    return
  }
  if (await Event.countDocuments({ refId, type: { $in: requests }, actorId: creatorId, at: { $gt: after(now, -WINDOW) } }) >= limit) {
    throw new Refusal('forbidden', 'too_many_requests', { values: { limit } })
  }
}
