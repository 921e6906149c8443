import { nanoid } from 'nanoid'
import { failedWith } from './apiError'

/** After this long, the same request is a new wish and no longer a retry. */
const RETRY_WINDOW_MS = 10 * 60_000

const running = new Map<string, Promise<unknown>>()
const unanswered = new Map<string, { key: string, until: number }>()

/**
 * Gives a write one effect. A double tap joins the request under way, and a repeat
 * of a request whose outcome is unknown carries the same Idempotency-Key.
 */
export const once = <Result>(signature: string, write: (key: string) => Promise<Result>): Promise<Result> => {
  const underWay = running.get(signature)
  if (underWay) {
    return underWay as Promise<Result>
  }
  const earlier = unanswered.get(signature)
  const key = earlier && earlier.until > Date.now() ? earlier.key : nanoid()
  unanswered.delete(signature)

  const result = write(key)
    .catch((error: unknown) => {
      if (failedWith(error, 'network', 'unavailable', 'internal')) {
        unanswered.set(signature, { key, until: Date.now() + RETRY_WINDOW_MS })
      }
      throw error
    })
    .finally(() => running.delete(signature))
  running.set(signature, result)
  return result
}
