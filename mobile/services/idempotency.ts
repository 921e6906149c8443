import { sha256 } from '@noble/hashes/sha2.js'
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js'
import type { AxiosResponse } from 'axios'
import { nanoid } from 'nanoid'
import { z } from 'zod'
import { defineStored } from '@/platform/storage'
import { failedWith } from './apiError'

/** After this long, the same request is a new wish and no longer a retry. A draft can wait for as long as the server keeps answers. */
const RETRY_WINDOW_MS = { change: 10 * 60_000, creation: 47 * 60 * 60_000 }

const attemptSchema = z.object({
  key: z.string(),
  until: z.number(),
  /** The records that the person has changed since. */
  changed: z.array(z.string()),
})
type Attempts = Record<string, z.infer<typeof attemptSchema>>

/** Writes whose outcome is unknown, by the hash of the request. They are on the device because the app can end before the answer. */
const unanswered = defineStored({ name: 'unansweredWrites', schema: z.record(z.string(), attemptSchema), empty: {} })
const running = new Map<string, Promise<unknown>>()
let queue = Promise.resolve()
let replays = 0

/** A full store must not keep anyone from writing. */
const changeAttempts = (change: (attempts: Attempts) => void) => queue = queue.then(async () => {
  const attempts = Object.fromEntries(Object.entries(await unanswered.read()).filter(([, { until }]) => until > Date.now()))
  change(attempts)
  await (Object.keys(attempts).length > 0 ? unanswered.write(attempts) : unanswered.remove())
}).catch(() => {})

export const forgetAttempts = () => queue = queue.then(() => unanswered.remove()).catch(() => {})

/** How many times a person's own repeat has turned out to be saved already. */
export const replayCount = () => replays

/** Settles once the writes that are under way on a record have. */
export const writesOn = (recordId: string) =>
  Promise.allSettled([...running].flatMap(([signature, write]) => (signature.includes(recordId) ? [write] : [])))

export interface Write {
  /** The same for the same request, and for no other. */
  signature: string
  kind: keyof typeof RETRY_WINDOW_MS
  /** The record that its path names. */
  recordId?: string
}

const attempt = async <Data>(write: Write, send: (key: string) => Promise<AxiosResponse<Data>>): Promise<AxiosResponse<Data>> => {
  const name = bytesToHex(sha256(utf8ToBytes(write.signature)))
  const fresh: Attempts[string] = { key: nanoid(), until: Date.now() + RETRY_WINDOW_MS[write.kind], changed: [] }
  let used = fresh
  await changeAttempts((attempts) => void (used = attempts[name] ??= fresh))

  const response = await send(used.key).catch(async (error: unknown) => {
    if (!failedWith(error, 'network', 'unavailable', 'internal', 'rate_limited')) {
      await changeAttempts((attempts) => delete attempts[name])
    }
    throw error
  })

  const answeredId = (response.data as { id?: string } | undefined)?.id
  // A write that answers with no record, such as marking a chat read, has changed one only if it deleted it.
  const changedId = answeredId ?? (response.config.method === 'delete' ? write.recordId : undefined)
  const replayed = used !== fresh && Boolean(response.headers['idempotent-replay'])
  await changeAttempts((attempts) => {
    delete attempts[name]
    Object.values(attempts).forEach(({ changed }) => changedId && !changed.includes(changedId) && changed.push(changedId))
  })
  // Whoever has acted on that record since has seen what came of the first try, and means this one too.
  if (replayed && answeredId && used.changed.includes(answeredId)) {
    return attempt(write, send)
  }
  replays += Number(replayed)
  return response
}

/**
 * Gives a write one effect. A double tap joins the request under way, and a repeat
 * of a request whose outcome is unknown carries the same Idempotency-Key.
 */
export const once = <Data>(write: Write, send: (key: string) => Promise<AxiosResponse<Data>>) => {
  const result = running.get(write.signature) ?? attempt(write, send).finally(() => running.delete(write.signature))
  running.set(write.signature, result)
  return result as Promise<AxiosResponse<Data>>
}
