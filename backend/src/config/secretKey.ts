import { createHmac } from 'node:crypto'
import { Refusal } from '@slr/contract'

let secret: string | undefined

export const deriveFrom = (from: string, purpose: string) => createHmac('sha256', from).update(purpose).digest()

export const adoptSecret = (adopted?: string) => {
  secret = adopted
}

/** A 32-byte key for one purpose. */
export const deriveKey = (purpose: string) => {
  if (!secret) {
    throw new Refusal('unavailable')
  }
  return deriveFrom(secret, purpose)
}
