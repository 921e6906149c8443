import { setTimeout as sleep } from 'node:timers/promises'
import { errorFacts, logger } from '@/config/logger'
import { Lease } from '@/models/Lease'
import { isDuplicateKey } from '@/models/transaction'
import { after, MINUTE } from '@/utils/clock'
import { recoverFromClockJump } from './recoverFromClockJump'

/** Background work: starts, and stops when the signal aborts. */
export type Worker = (signal: AbortSignal) => Promise<void>

const LONGEST_POLL = MINUTE
/** How far servers' clocks may disagree. A jump of less than this puts work off by no more than itself. */
const CLOCK_SKEW = 5 * MINUTE

const takeTurn = async (name: string, period: number) => {
  const lease = await Lease.findById(name).lean()
  if (lease && lease.freeAt > after(new Date(), period + CLOCK_SKEW)) {
    await recoverFromClockJump()
  }
  const now = new Date()
  const taken = { $set: { freeAt: after(now, period) }, $min: { expectedAt: after(now, period) } }
  return Lease.updateOne({ _id: name, freeAt: { $lte: now } }, taken, { upsert: true })
    .then(() => true, (error: unknown) => (isDuplicateKey(error) ? false : Promise.reject(error)))
}

/** Runs `run` about once a period across all servers. A slow run can overlap the next, so it must be safe to repeat. */
export const defineJob = (name: string, period: number, run: () => Promise<unknown>): Worker => async (signal) => {
  while (!signal.aborted) {
    try {
      if (await takeTurn(name, period)) {
        await run()
        await Lease.updateOne({ _id: name }, { expectedAt: after(new Date(), period) })
      }
    } catch (error) {
      logger.error('A job failed', { job: name, ...errorFacts(error) })
    }
    await sleep(Math.min(period, LONGEST_POLL), undefined, { signal }).catch(() => undefined)
  }
}
