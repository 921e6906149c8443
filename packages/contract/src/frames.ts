import { z } from 'zod'
import { ackFrameSchema, messageFrameSchema, refusedFrameSchema, sendFrameSchema } from './chat'
import { idSchema } from './common'
import { eventSchema } from './event'
import { pushMessageSchema } from './notification'

export const authFrameSchema = z.object({ type: z.literal('auth'), token: z.string().max(200) })
export const pingFrameSchema = z.object({ type: z.literal('ping') })

/** What a client sends on `/ws`. The first frame is `auth`; a later `auth` renews the token. */
export const clientFrameSchema = z.discriminatedUnion('type', [
  authFrameSchema,
  pingFrameSchema,
  sendFrameSchema,
])
export type ClientFrame = z.input<typeof clientFrameSchema>

/** What the server sends on `/ws`. */
export const serverFrameSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('pong') }),
  ackFrameSchema,
  refusedFrameSchema,
  messageFrameSchema,
  /** A new line in the history of one of your loans or rentals. */
  z.object({ type: z.literal('event'), event: eventSchema }),
  /** This loan or rental has changed, and your Inbox may have too. */
  z.object({ type: z.literal('inbox'), refId: idSchema }),
  /** Your notifications or their read state have changed. `message` is there when something is to be shown. */
  z.object({ type: z.literal('notification'), message: pushMessageSchema.optional() }),
  /** Your account or one of your listings has gained or lost a badge, or staff have acted on it. */
  z.object({ type: z.literal('account') }),
  /** Your notification settings have changed. */
  z.object({ type: z.literal('settings') }),
])
export type ServerFrame = z.infer<typeof serverFrameSchema>
export type ServerFrameOf<Type extends ServerFrame['type']> = Extract<ServerFrame, { type: Type }>

/** Why the server closed a socket. A client reconnects after any of them, with a new token after `unauthenticated`. */
export const socketCloseCodes = { badFrame: 4400, unauthenticated: 4401, signInTimeout: 4408, rateLimited: 4429 } as const
