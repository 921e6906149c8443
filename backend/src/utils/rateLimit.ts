import DataLoader from 'dataloader'
import { LRUCache } from 'lru-cache'
import { mongo } from 'mongoose'
import { Refusal } from '@slr/contract'
import { settings } from '@/config/env'
import { RateCount } from '@/models/RateCount'
import { digest } from './tokens'

const DUPLICATE_KEY = 11000

interface LimitOptions {
  name: string
  points: number
  seconds: number
  /** Servers report to the shared count once per this many uses, so a busy limit costs few writes. */
  batch?: number
}

interface Spending {
  key: string
  cost: number
  /** The highest count that leaves room for the cost. */
  room: number
  seconds: number
}

/** It matches only a running count that has room. Against any other, its insert fails on the unique key. */
const toWrite = ({ key, cost, room, seconds }: Spending) => ({
  updateOne: {
    filter: { key, points: { $lte: room }, expire: { $gt: new Date() } },
    update: { $inc: { points: cost }, $setOnInsert: { expire: new Date(Date.now() + seconds * 1000) } },
    upsert: true,
  },
})

const positionsRefused = (error: unknown) => {
  if (!(error instanceof mongo.MongoBulkWriteError)) {
    throw error
  }
  const writeErrors = [error.writeErrors].flat()
  if (writeErrors.length === 0 || writeErrors.some(({ code }) => code !== DUPLICATE_KEY)) {
    // The driver wraps a network error too, which would hide that the database is away.
    throw error.errorResponse instanceof Error ? error.errorResponse : error
  }
  return writeErrors.map(({ index }) => index)
}

/** Gives whether each was counted. The requests in flight share one command and one wait for the journal. */
const counts = new DataLoader(async (spendings: readonly Spending[]) => {
  const refused: number[] = await RateCount.collection.bulkWrite(spendings.map(toWrite), { ordered: false }).then(() => [], positionsRefused)
  return spendings.map((_, position) => !refused.includes(position))
}, { cache: false, batchScheduleFn: setImmediate })

/** Adds to a shared count, or gives the time at which a full one ends. */
const spend = async (spending: Spending): Promise<Date | undefined> => {
  const { key, room } = spending
  while (!await counts.load(spending)) {
    const now = new Date()
    const full = await RateCount.findOne({ key, points: { $gt: room }, expire: { $gt: now } }).lean()
    if (full) {
      return full.expire
    }
    // Either the count has ended, or another server has just begun it.
    await RateCount.deleteOne({ key, expire: { $lte: now } })
  }
  return undefined
}

// One for all limits, since a cache takes room for all its entries at once.
const local = new LRUCache<string, { unreported: number, blockedUntil: number }>({ max: 30_000 })

/** Counts one use by a client, or refuses with `rate_limited`. */
export type RateLimit = (client: string) => Promise<void>

/** A request-rate limit that all servers share. */
export const defineLimit = ({ name, points, seconds, batch = 1 }: LimitOptions): RateLimit => async (client) => {
  const localKey = `${name}:${client}`
  const count = local.get(localKey) ?? { unreported: 0, blockedUntil: 0 }
  local.set(localKey, count)
  // Decided for each call, since one that got the last point may be answered after one that did not.
  let refused = count.blockedUntil > Date.now()
  if (!refused && ++count.unreported >= batch) {
    count.unreported = 0
    const fullUntil = await spend({ key: `${name}:${digest(client)}`, cost: batch, room: Math.ceil(points * settings.RATE_LIMIT_FACTOR) - batch, seconds })
    if (fullUntil) {
      refused = true
      count.blockedUntil = Math.max(fullUntil.getTime(), Date.now() + 1000)
    }
  }
  if (refused) {
    throw new Refusal('rate_limited', 'rate_limited', { values: { retryAfterSeconds: Math.ceil((count.blockedUntil - Date.now()) / 1000) } })
  }
}
