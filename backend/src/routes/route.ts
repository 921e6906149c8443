import { once } from 'node:events'
import { promisify } from 'node:util'
import type { Request, RequestHandler, Response } from 'express'
import type { z } from 'zod'
import type { Endpoint } from '@slr/contract'
import type { Call, Caller, Handler } from '@/controllers/handler'
import { COMPRESS_FROM, compressAnswer } from '@/middlewares/compress'
import { addressOf, guard, languageOf } from '@/middlewares/guard'
import { InputError } from '@/middlewares/handleError'
import { answerSlot } from '@/middlewares/idempotency'
import { readJson } from '@/middlewares/readJson'
import { runWrite } from '@/middlewares/runWrite'
import { countInFlight, reads, transfers, writes } from '@/middlewares/shares'
import { requireDatabase, unavailable } from '@/utils/databaseWatch'
import { withDeadline } from '@/utils/deadline'
import { jsonOf } from '@/utils/json'
import type { Turns } from '@/utils/turns'

const LONGEST_ANSWER = 30_000

export interface Route {
  endpoint: Endpoint
  serve: RequestHandler
}

interface RouteOptions<E extends Endpoint, Prepared> {
  /** Counts the call before a large body is read, so that one which is then refused counts too. */
  admit?: (caller: Caller<E>) => Promise<unknown>
  /** Reads the body in place of the JSON parser, once the caller is known. */
  readBody?: RequestHandler
  /** Counts the call against a rate limit of its own. */
  limit?: (call: Call<E>) => Promise<unknown>
  /** Slow work or outside effects: run once, before the transaction, and not for a repeated request. */
  prepare?: (call: Call<E>) => Promise<Prepared>
  /** For costly work: the queue that it waits in, in place of the one for ordinary reads or writes. */
  turns?: Turns
}

const parse = (schema: z.ZodType | undefined, input: unknown) => {
  const result = schema?.safeParse(input ?? {})
  if (result?.error) {
    throw new InputError(result.error)
  }
  return result?.data
}

/** Binds an endpoint of the contract to its handler, with its guard, input checks and, for a write, its transaction. */
export const route = <E extends Endpoint, Prepared = undefined>(
  endpoint: E,
  handler: Handler<NoInfer<E>, NoInfer<Prepared>>,
  { admit, readBody = readJson, limit, prepare, turns }: RouteOptions<NoInfer<E>, Prepared> = {},
): Route => {
  const read = promisify(readBody as (req: Request, res: Response, done: (error?: unknown) => void) => void)
  // A body that will never come must not keep its client's turn.
  const readUnlessGone = (req: Request, res: Response) =>
    res.closed
      ? Promise.reject(unavailable())
      : Promise.race([read(req, res), once(res, 'close').then(() => Promise.reject(unavailable()))])
  const status = endpoint.status ?? (endpoint.response || endpoint.produces ? 200 : 204)
  // The compiler cannot follow the handler's conditional types from inside a generic function.
  const handle = handler as (call: object) => unknown
  // Files, photos and mail take as long as they take, and so must hold up none of their client's ordinary requests.
  const isOrdinary = !prepare && !endpoint.produces
  const inTurn: Turns = turns ?? (isOrdinary ? (endpoint.method === 'get' ? reads : writes) : (_client, work) => work())

  const serve: RequestHandler = async (req, res) => {
    res.setHeader('Cache-Control', 'no-store')
    await requireDatabase()
    const caller = await guard(req, endpoint)
    const client = caller.user?._id ?? addressOf(req)
    countInFlight(client, res)
    await admit?.(caller as Caller<E>)
    if (endpoint.body) {
      await (endpoint.upload ? transfers(client, () => readUnlessGone(req, res)) : read(req, res))
    }
    const call = {
      ...caller,
      params: req.params,
      query: endpoint.query && parse(endpoint.query, req.query),
      body: parse(endpoint.body, req.body),
      language: languageOf(req),
      req,
      res,
    } as Call<E>
    await limit?.(call)
    if (endpoint.produces) {
      await compressAnswer(req, res)
    }

    // A page is written by its handler, so there is no answer to keep for a repeat.
    const slot = endpoint.method === 'get' || endpoint.produces ? undefined : answerSlot(req, caller.user?._id)
    const answer = inTurn(client, async () => {
      // It has run out of time in the queue, or nobody is left to read the answer.
      if (res.headersSent || (res.closed && endpoint.method === 'get')) {
        throw unavailable()
      }
      return endpoint.method === 'get'
        ? jsonOf(await handle({ ...call, prepared: await prepare?.(call) }))
        : runWrite(res, slot, prepare && (() => prepare(call)), (tx, prepared) => handle({ ...call, tx, prepared }))
    })
    const json = await (isOrdinary ? withDeadline(answer, LONGEST_ANSWER) : answer)
    if (endpoint.produces) {
      return
    }
    res.status(status)
    if (json) {
      res.setHeader('Content-Type', 'application/json; charset=utf-8').setHeader('Content-Length', Buffer.byteLength(json))
    }
    if (json?.length >= COMPRESS_FROM && req.headers['accept-encoding']) {
      await compressAnswer(req, res)
    }
    res.end(json)
  }
  return { endpoint, serve }
}
