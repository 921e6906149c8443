import { LRUCache } from 'lru-cache'
import type { Model } from 'mongoose'
import { readById, type Tx } from '@/models/transaction'
import { MINUTE } from '@/utils/clock'
import { onChange, onGap } from './changes'

/** Keeps much-read records in memory, and drops each one when any server changes it. `keep` gives what is needed of one. */
export const cacheParts = <Row extends { _id: string }, Kept extends object>(model: Model<Row>, max: number, keep: (row: Row) => Kept) => {
  // The lifetime covers a change stream that stalls, and gives back the memory of a busy hour.
  const cache = new LRUCache<string, Kept>({ max, ttl: 5 * MINUTE })
  setInterval(() => cache.purgeStale(), MINUTE).unref()
  const loads = new Set<{ stale: boolean, ids: string[] }>()

  const forget = (id: string) => {
    cache.delete(id)
    loads.forEach((load) => {
      load.stale ||= load.ids.includes(id)
    })
  }
  onChange(model, forget)
  onGap(() => {
    cache.clear()
    loads.forEach((load) => {
      load.stale = true
    })
  })

  const getMany = async (ids: Iterable<string>) => {
    const found = new Map<string, Kept>()
    const load = { stale: false, ids: [] as string[] }
    for (const id of new Set(ids)) {
      const row = cache.get(id)
      if (row) {
        found.set(id, row)
      } else {
        load.ids.push(id)
      }
    }
    if (load.ids.length > 0) {
      loads.add(load)
      const rows = await Promise.all(load.ids.map((id) => readById(model, id))).finally(() => loads.delete(load))
      for (const row of rows.filter((read) => read !== undefined)) {
        const kept = keep(row)
        found.set(row._id, kept)
        // A record that changed while it was being read may already be out of date.
        if (!load.stale) {
          cache.set(row._id, kept)
        }
      }
    }
    return found
  }

  return {
    getMany,
    get: async (id: string) => cache.get(id) ?? (await getMany([id])).get(id),
    forget,
    /** Lets this server read its own write without waiting for the change stream. */
    forgetAfter: (tx: Tx, id: string) => tx.afterCommit(() => forget(id)),
  }
}

export const cacheRecords = <Row extends { _id: string }>(model: Model<Row>, max: number) => cacheParts(model, max, (row) => row)
