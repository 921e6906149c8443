import { LRUCache } from 'lru-cache'
import mongoose, { type mongo } from 'mongoose'
import { RateLimiterMongo, RateLimiterRes } from 'rate-limiter-flexible'
import { Refusal } from '@slr/contract'
import { settings } from '@/config/env'
import { RateCount } from '@/models/RateCount'
import { digest } from './tokens'

interface LimitOptions {
  name: string
  points: number
  seconds: number
  /** Servers report to the shared count once per this many uses, so a busy limit costs few writes. */
  batch?: number
}

// One for all limits, since a cache takes room for all its entries at once.
const local = new LRUCache<string, { unreported: number, blockedUntil: number }>({ max: 30_000 })

/** Counts one use by a client, or refuses with `rate_limited`. */
export type RateLimit = (client: string) => Promise<void>

/** A request-rate limit that all servers share. */
export const defineLimit = ({ name, points, seconds, batch = 1 }: LimitOptions): RateLimit => {
  // A limiter keeps the connection that it was made on, and a process can open another.
  const limiters = new WeakMap<mongo.MongoClient, RateLimiterMongo>()

  return async (client) => {
    const localKey = `${name}:${client}`
    const count = local.get(localKey) ?? { unreported: 0, blockedUntil: 0 }
    local.set(localKey, count)
    // Decided for each call, since one that got the last point may be answered after one that did not.
    let refused = count.blockedUntil > Date.now()
    if (!refused && ++count.unreported >= batch) {
      count.unreported = 0
      const database = mongoose.connection.getClient()
      const shared = limiters.get(database) ?? new RateLimiterMongo({
        // A count does not wait for the disk. The commit of the work that it lets through saves it too.
        storeClient: database.db(mongoose.connection.name, { writeConcern: { w: 1, journal: false } }),
        tableName: RateCount.collection.name,
        disableIndexesCreation: true,
        keyPrefix: name,
        points: Math.ceil(points * settings.RATE_LIMIT_FACTOR),
        duration: seconds,
      })
      limiters.set(database, shared)
      await shared.consume(digest(client), batch).catch((outcome: unknown) => {
        if (!(outcome instanceof RateLimiterRes)) {
          throw outcome
        }
        refused = true
        count.blockedUntil = Date.now() + Math.max(outcome.msBeforeNext, 1000)
      })
    }
    if (refused) {
      throw new Refusal('rate_limited', 'rate_limited', { values: { retryAfterSeconds: Math.ceil((count.blockedUntil - Date.now()) / 1000) } })
    }
  }
}
