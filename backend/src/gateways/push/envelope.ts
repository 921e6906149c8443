import type { PushMessage, PushPlatform } from '@slr/contract'

/** A message addressed to one device. */
export interface Envelope {
  token: string
  platform: PushPlatform
  message: PushMessage
  /** The count for the app's icon. */
  badge: number
  expiresAt: Date
}

/** `gone` means that the token will never work again. A sender throws when another try may succeed. */
export type PushSender = (envelope: Envelope) => Promise<'sent' | 'gone'>

export const PUSH_TIMEOUT = 10_000

/** The other side answered, but did not take the message. */
export class PushRefused extends Error {
  /** How long it asked us to wait, in milliseconds. */
  readonly retryAfter: number

  constructor(status: number, retryAfterHeader?: string | null) {
    super(`Answered ${status}`)
    this.retryAfter = Number(retryAfterHeader) * 1000 || 0
  }
}
