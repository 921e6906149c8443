import { Refusal, type EventType } from '@slr/contract'
import { Deal, type DealRecord } from '@/models/Deal'
import { Event } from '@/models/Event'
import { after, DAY } from '@/utils/clock'
import { scaled } from '@/utils/turns'

const MOST_UNACCEPTED = 10
const WINDOW = 7 * DAY

const requests: EventType[] = ['loan_offered', 'loan_offer_edited', 'rental_requested', 'rental_offered']
const acceptances: EventType[] = ['loan_approved', 'rental_approved', 'rental_offer_accepted']

/** Each request tells its recipient, so someone whom they have never dealt with can send only so many, edits included. */
export const limitRequests = async ({ parties, creatorId }: DealRecord, type: EventType, now: Date) => {
  if (!requests.includes(type) || parties.length < 2) {
    return
  }
  const refId = { $in: await Deal.distinct('_id', { parties: { $all: parties } }) }
  if (refId.$in.length === 0 || await Event.exists({ refId, type: { $in: acceptances } })) {
    return
  }
  const limit = scaled(MOST_UNACCEPTED)
  if (await Event.countDocuments({ refId, type: { $in: requests }, actorId: creatorId, at: { $gt: after(now, -WINDOW) } }) >= limit) {
    throw new Refusal('forbidden', 'too_many_requests', { values: { limit } })
  }
}
