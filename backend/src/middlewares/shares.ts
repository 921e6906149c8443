import type { EventEmitter } from 'node:events'
import { setTimeout as sleep } from 'node:timers/promises'
import type { RequestHandler, Response } from 'express'
import { defineTurns, Queues, scaled, tooManyAtOnce } from '@/utils/turns'
import { addressOf } from './guard'

const MOST_IN_FLIGHT = 100
const LET_IN_TOGETHER = 2
const MOST_AT_THE_DOOR = 2000

export const reads = defineTurns({ each: 2 })
export const writes = defineTurns({ each: 1 })
export const transfers = defineTurns({ each: 2, inFlight: 20 })
export const images = defineTurns({ each: 1, inFlight: 20, inAll: 3 })
export const pdfs = defineTurns({ each: 1, inFlight: 4, inAll: 3 })

const arrivals = new Queues()
let atTheDoor = 0

/**
 * Lets in a few of one client's requests each millisecond, since even refusing a flood takes time from others.
 * Anyone can open more lines with made-up tokens, so the bound is on all of them together. Past it, requests go straight in.
 */
export const letInByTurns: RequestHandler = (req, _res, next) => {
  if (atTheDoor >= MOST_AT_THE_DOOR) {
    return next()
  }
  const { authorization } = req.headers
  // The token is not checked yet, and must not pass for someone's address.
  const client = authorization ? `token ${authorization}` : addressOf(req)
  atTheDoor++
  return arrivals.run(client, scaled(LET_IN_TOGETHER), () => {
    atTheDoor--
    next()
    return sleep(1)
  })
}

const inFlight = new Map<string, number>()

/** Counts a request against its client's share until its answer has gone, and refuses one past that share. */
export const countInFlight = (client: string, res: Response) => {
  const count = inFlight.get(client) ?? 0
  if (count >= scaled(MOST_IN_FLIGHT) || res.req.socket.destroyed) {
    throw tooManyAtOnce()
  }
  inFlight.set(client, count + 1)
  // An answer that is pipelined behind another has no socket yet, and would never hear that the connection had closed.
  const ends: EventEmitter[] = [res, ...res.socket ? [] : [res.req.socket]]
  const release = () => {
    ends.forEach((end) => end.off('close', release))
    const left = (inFlight.get(client) ?? 1) - 1
    return left > 0 ? inFlight.set(client, left) : inFlight.delete(client)
  }
  ends.forEach((end) => end.setMaxListeners(0).on('close', release))
}
