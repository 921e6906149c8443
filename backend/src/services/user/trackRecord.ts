import { LRUCache } from 'lru-cache'
import { Refusal, type TrackRecord } from '@slr/contract'
import { Event } from '@/models/Event'
import { Rental } from '@/models/Rental'
import { User } from '@/models/User'
import { onGap, onInsert } from '@/realtime/changes'
import { MINUTE } from '@/utils/clock'
import { reachable, recallUser } from './directory'

const count = async (userId: string): Promise<TrackRecord> => {
  const isOwner = { $eq: ['$ownerId', userId] }
  const [found] = await Rental.aggregate<{ all: number, asOwner: number, others: string[] }>([
    { $match: { parties: userId, open: false, step: 'closed', outcome: { $exists: false } } },
    {
      $group: {
        _id: null,
        all: { $sum: 1 },
        asOwner: { $sum: { $toInt: isOwner } },
        others: { $addToSet: { $cond: [isOwner, '$renterId', '$ownerId'] } },
      },
    },
  ])
  const { all, asOwner, others } = found ?? { all: 0, asOwner: 0, others: [] }
  const verifiedPeople = found
    ? await User.countDocuments({ _id: { $in: others }, identityVerifiedAt: { $exists: true }, ...reachable })
    : 0
  return { asOwner, asRenter: all - asOwner, people: others.length, verifiedPeople }
}

// Every visitor to a listing asks for its owner's. Another person's badge may show a minute late.
const known = new LRUCache<string, TrackRecord>({ max: 5000, ttl: MINUTE, fetchMethod: count, ignoreFetchAbort: true })
onInsert(Event, ({ parties }) => parties.forEach((userId) => known.delete(userId)))
onGap(() => known.clear())

export const trackRecordOf = (userId: string) => known.forceFetch(userId)

export const readTrackRecord = async (userId: string) => {
  const user = await recallUser(userId)
  if (!user || user.deletedAt) {
    throw new Refusal('not_found')
  }
  return trackRecordOf(userId)
}
