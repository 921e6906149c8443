import type { PushMessage, PushPlatform } from '@slr/contract'

/** A message addressed to one device. */
export interface Envelope {
  token: string
  platform: PushPlatform
  message: PushMessage
  /** It is the person's turn, so a sleeping device is worth waking. */
  urgent: boolean
  /** The count for the app's icon. */
  badge: number
  expiresAt: Date
}

/** `gone` means that the token will never work again. A sender throws when the message was not taken. */
export type PushSender = (envelope: Envelope) => Promise<'sent' | 'gone'>

export const PUSH_TIMEOUT = 10_000

/** The wait that a `Retry-After` header asks for, in milliseconds. It holds either seconds or a date. */
export const waitAskedBy = (header?: string | null) =>
  (header && Number.isNaN(Number(header)) ? Date.parse(header) - Date.now() : Number(header) * 1000) || 0
