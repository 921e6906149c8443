import { Refusal, type EventType } from '@slr/contract'
import { Deal, type DealRecord } from '@/models/Deal'
import { Event, type EventRecord } from '@/models/Event'
import { lookupFirst } from '@/models/transaction'
import { after, DAY } from '@/utils/clock'
import { scaled } from '@/utils/turns'

const MOST_UNACCEPTED = 10
const WINDOW = 7 * DAY

const edits: EventType[] = ['loan_offer_edited', 'rental_repriced', 'rental_deposit_changed']
const requests: EventType[] = ['loan_offered', 'rental_requested', 'rental_offered', ...edits]
const acceptances: EventType[] = ['loan_approved', 'rental_approved', 'rental_offer_accepted']

const FEW_DEALS = 30
const someDeals = lookupFirst(Deal, { kind: 1, open: -1, _id: -1 }, ['parties', 'revision'])

/** A quick bound that spares most people the count: a request or an edit saves its deal, so there were no more of them than saves. */
const mostRequests = async (creatorId: string, parties: string[]) => {
  const deals = await someDeals({ parties: creatorId }, FEW_DEALS)
  const shared = deals.filter((deal) => parties.every((id) => deal.parties.includes(id)))
  return deals.length < FEW_DEALS ? shared.reduce((saves, { revision = 0 }) => saves + revision + 1, 0) : Infinity
}

/** Each request tells its recipient, so someone whom they have never dealt with can send only so many, edits included. */
export const limitRequests = async ({ parties, creatorId }: DealRecord, { type, actorId, at: now }: EventRecord) => {
  const limit = scaled(MOST_UNACCEPTED)
  if (!requests.includes(type) || actorId !== creatorId || parties.length < 2 || await mostRequests(creatorId, parties) < limit) {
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
