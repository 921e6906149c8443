import { setTimeout as sleep } from 'node:timers/promises'
import pLimit from 'p-limit'
import { Refusal } from '@slr/contract'
import { settings } from '@/config/env'

/** A queue for each key, kept only while it has work. A `pLimit` for each would keep its last request alive into the old generation. */
export class Queues {
  private readonly byKey = new Map<string, { size: number, waiting: (() => void)[] }>()

  sizeOf(key: string) {
    return this.byKey.get(key)?.size ?? 0
  }

  async run<Result>(key: string, atOnce: number, work: () => Promise<Result>) {
    const queue = this.byKey.get(key) ?? { size: 0, waiting: [] }
    this.byKey.set(key, queue)
    if (++queue.size > atOnce) {
      await new Promise<void>((start) => queue.waiting.push(start))
    }
    try {
      return await work()
    } finally {
      queue.waiting.shift()?.()
      if (--queue.size === 0) {
        this.byKey.delete(key)
      }
    }
  }
}

export const scaled = (limit: number) => Math.ceil(limit * settings.RATE_LIMIT_FACTOR)

export const tooManyAtOnce = () => new Refusal('rate_limited', 'rate_limited', { values: { retryAfterSeconds: 1 } })

/** Runs a client's work when its turn comes, or refuses with `rate_limited` if too much of it is waiting. */
export type Turns = <Result>(client: string, work: () => Promise<Result>) => Promise<Result>

interface TurnOptions {
  /** How much of one client's work runs at once. */
  each: number
  /** How much of one client's work may be running or waiting. */
  inFlight?: number
  /** How much runs at once on this server. Keep it above `each`, so that one client never fills it. */
  inAll?: number
}

/** More than any screen asks for at once. */
const LONG_BACKLOG = 10
const REST = 5

/** A client's backlog waits in its own queue, and so is never ahead of another client's work. A long one is worked off with rests. */
export const defineTurns = ({ each, inFlight = Infinity, inAll }: TurnOptions): Turns => {
  const clients = new Queues()
  const server = inAll && pLimit(inAll)
  return (client, work) => {
    const backlog = clients.sizeOf(client)
    if (backlog >= scaled(inFlight)) {
      return Promise.reject(tooManyAtOnce())
    }
    const start = server ? () => server(work) : work
    return clients.run(client, scaled(each), backlog < scaled(LONG_BACKLOG) ? start : () => sleep(REST).then(start))
  }
}
