import { setTimeout as sleep } from 'node:timers/promises'
import { errorFacts, logger } from '@/config/logger'
import { Lease } from '@/models/Lease'
import { isDuplicateKey } from '@/models/transaction'
import { after } from '@/utils/clock'

/** Background work: starts, and stops when the signal aborts. */
export type Worker = (signal: AbortSignal) => Promise<void>

const LONGEST_POLL = 60_000

const takeTurn = async (name: string, period: number) => {
  const now = new Date()
  try {
    await Lease.updateOne({ _id: name, freeAt: { $lte: now } }, { freeAt: after(now, period) }, { upsert: true })
    return true
  } catch (error) {
    if (isDuplicateKey(error)) {
      return false
    }
    throw error
  }
}

/** Runs `run` about once a period across all servers. A slow run can overlap the next, so it must be safe to repeat. */
export const defineJob = (name: string, period: number, run: () => Promise<unknown>): Worker => async (signal) => {
  while (!signal.aborted) {
    try {
      if (await takeTurn(name, period)) {
        await run()
      }
    } catch (error) {
      logger.error('A job failed', { job: name, ...errorFacts(error) })
    }
    await sleep(Math.min(period, LONGEST_POLL), undefined, { signal }).catch(() => undefined)
  }
}
