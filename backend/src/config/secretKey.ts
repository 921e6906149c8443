import { createHmac } from 'node:crypto'
import { LRUCache } from 'lru-cache'

let secret: string | undefined
const derived = new LRUCache<string, Buffer>({ max: 20 })

export const deriveFrom = (from: string, purpose: string) => createHmac('sha256', from).update(purpose).digest()

export const adoptSecret = (adopted: string) => {
  secret = adopted
  derived.clear()
}

/** A 32-byte key for one purpose, from the key that stays outside the database. */
export const deriveKey = (purpose: string) => {
  if (!secret) {
    throw new Error('The secret key has not been loaded')
  }
  const key = derived.get(purpose) ?? deriveFrom(secret, purpose)
  derived.set(purpose, key)
  return key
}
