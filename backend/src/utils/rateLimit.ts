import { LRUCache } from 'lru-cache'
import mongoose, { type mongo } from 'mongoose'
import { RateLimiterMongo, RateLimiterRes } from 'rate-limiter-flexible'
import { Refusal } from '@slr/contract'
import { formatWait } from '@slr/rules'
import { settings } from '@/config/env'
import { digest } from './tokens'

export const RATE_COUNTS = 'rateCounts'

interface LimitOptions {
  name: string
  points: number
  seconds: number
  /** Servers report to the shared count once per this many uses, so a busy limit costs few writes. */
  batch?: number
}

// One for all limits, since a cache takes room for all its entries at once.
const local = new LRUCache<string, { unreported: number, blockedUntil: number }>({ max: 30_000 })

/** A request-rate limit that all servers share. A call counts one use by a client, or refuses with `rate_limited`. */
export const defineLimit = ({ name, points, seconds, batch = 1 }: LimitOptions) => {
  // A limiter keeps the connection that it was made on, and a process can open another.
  const limiters = new WeakMap<mongo.MongoClient, RateLimiterMongo>()

  const sharedCount = () => {
    const database = mongoose.connection.getClient()
    const limiter = limiters.get(database) ?? new RateLimiterMongo({
      // A count does not wait for the disk. The commit of the work that it lets through saves it too.
      storeClient: database.db(mongoose.connection.name, { writeConcern: { w: 1, journal: false } }),
      tableName: RATE_COUNTS,
      disableIndexesCreation: true,
      keyPrefix: name,
      points: Math.ceil(points * settings.RATE_LIMIT_FACTOR),
      duration: seconds,
    })
    limiters.set(database, limiter)
    return limiter
  }

  const use = async (client: string) => {
    const localKey = `${name}:${client}`
    const count = local.get(localKey) ?? { unreported: 0, blockedUntil: 0 }
    local.set(localKey, count)
    // Decided for each call, since one that got the last point may be answered after one that did not.
    let refused = count.blockedUntil > Date.now()
    if (!refused && ++count.unreported >= batch) {
      count.unreported = 0
      await sharedCount().consume(digest(client), batch).catch((outcome: unknown) => {
        if (!(outcome instanceof RateLimiterRes)) {
          throw outcome
        }
        refused = true
        count.blockedUntil = Date.now() + Math.max(outcome.msBeforeNext, 1000)
      })
    }
    if (refused) {
      const wait = Math.max(count.blockedUntil - Date.now(), 1)
      throw new Refusal('rate_limited', 'rate_limited_for', {
        values: { wait: formatWait(wait), retryAfterSeconds: Math.ceil(wait / 1000) },
      })
    }
  }

  /** Gives back a use that came to nothing. */
  const refund = async (client: string) => {
    await sharedCount().reward(digest(client))
    local.delete(`${name}:${client}`)
  }

  return Object.assign(use, { refund })
}
