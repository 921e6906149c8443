import { setTimeout as sleep } from 'node:timers/promises'
import type { mongo } from 'mongoose'
import { Refusal } from '@slr/contract'
import { logger } from '@/config/logger'

// Long enough to ride out a planned change of primary, short enough to feel like an answer.
const GRACE = 1000
const POLL = 50

let awaySince: number | undefined

/** Follows the driver's own monitoring of whether any member takes writes. */
export const watchDatabase = (client: mongo.MongoClient) => {
  awaySince = undefined
  client.on('topologyDescriptionChanged', ({ newDescription }) => {
    const writable = [...newDescription.servers.values()].some((server) => server.isWritable)
    if (writable && awaySince !== undefined) {
      logger.info('The database is back', { awayMs: Date.now() - awaySince })
    }
    awaySince = writable ? undefined : awaySince ?? Date.now()
  })
}

export const isDatabaseUp = () => awaySince === undefined

export const unavailable = () => new Refusal('unavailable', 'unavailable', { values: { retryAfterSeconds: 2 } })

/** Refuses with `unavailable` in place of letting requests pile up behind a database that is away. */
export const requireDatabase = async () => {
  while (awaySince !== undefined) {
    if (Date.now() - awaySince >= GRACE) {
      throw unavailable()
    }
    await sleep(POLL)
  }
}
