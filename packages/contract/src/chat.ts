import { z } from 'zod'
import { idSchema, instantSchema, pageOf, pageQuerySchema, textSchema } from './common'
import { dealKindSchema, inboxItemSchema } from './deal'
import { endpoint } from './endpoint'
import { askedListingSchema } from './question'
import { refusalSchema } from './refusal'
import { profileSchema } from './user'

export const MAX_MESSAGE_LENGTH = 2000

const SUPPORT_PREFIX = 'support-'

/** A thread's id is its loan's or rental's, or this for a person's support chat. */
export const supportThreadId = (userId: string) => SUPPORT_PREFIX + userId

/** Whose support chat a thread is, if it is one. */
export const supportedUserId = (threadId: string) =>
  threadId.startsWith(SUPPORT_PREFIX) ? threadId.slice(SUPPORT_PREFIX.length) : undefined

/** The sender's own name for a message. A second message with the same one is dropped. */
const clientIdSchema = z.string().min(1).max(100)

export const messageSchema = z.object({
  id: idSchema,
  threadId: idSchema,
  /** Counts from 1 within the thread. */
  number: z.int(),
  /** Null once the sender has deleted their account, and "support" for staff. */
  senderId: idSchema.nullable(),
  clientId: clientIdSchema,
  text: z.string(),
  imageKey: idSchema.optional(),
  sentAt: instantSchema,
}).meta({ id: 'Message' })
export type Message = z.infer<typeof messageSchema>

export const SUPPORT_SENDER = 'support'

export const newMessageSchema = z.object({
  clientId: clientIdSchema,
  text: textSchema(MAX_MESSAGE_LENGTH).default(''),
  imageKey: idSchema.optional(),
})
export type NewMessage = z.output<typeof newMessageSchema>

/** The text is checked after the frame, so that a bad one is answered with `refused` and the socket stays open. */
export const sendFrameSchema = z.object({
  type: z.literal('send'),
  threadId: z.string().max(100),
  clientId: clientIdSchema,
  text: z.string().optional(),
  imageKey: z.string().optional(),
})
export const ackFrameSchema = z.object({ type: z.literal('ack'), clientId: clientIdSchema, message: messageSchema })
export const refusedFrameSchema = z.object({ type: z.literal('refused'), clientId: clientIdSchema, ...refusalSchema.shape })
export const messageFrameSchema = z.object({ type: z.literal('message'), message: messageSchema })

export const messagePageSchema = pageOf(messageSchema).extend({
  /** False where the viewer can only read. */
  open: z.boolean(),
  /** The other party, or for staff the person being helped. */
  other: profileSchema.optional(),
  /** Absent in a support chat and a question. */
  dealKind: dealKindSchema.optional(),
  /** What a question is about. */
  listing: askedListingSchema.optional(),
  /** The request whose chat has taken a question's messages over. */
  movedTo: idSchema.optional(),
  /** The number of the last message that the viewer has read. */
  readNumber: z.int(),
})
export type MessagePage = z.infer<typeof messagePageSchema>

const unreadChatSchema = z.object({
  id: idSchema,
  unread: z.int(),
  last: messageSchema,
  question: z.object({ listing: askedListingSchema, other: profileSchema }).optional(),
  /** Absent in a support chat and a question. */
  deal: inboxItemSchema.pick({ kind: true, other: true, title: true, amountMinor: true, currency: true }).optional(),
}).meta({ id: 'UnreadChat' })
export type UnreadChat = z.infer<typeof unreadChatSchema>

const supportThreadSchema = z
  .object({ id: idSchema, user: profileSchema, unread: z.int(), lastMessageAt: instantSchema })
  .meta({ id: 'SupportThread' })
export type SupportThread = z.infer<typeof supportThreadSchema>

export const chatApi = {
  messages: endpoint({
    method: 'get',
    path: '/threads/:id/messages',
    access: 'account',
    summary: 'List a chat’s messages, newest first',
    query: pageQuerySchema,
    response: messagePageSchema,
  }),
  send: endpoint({
    method: 'post',
    path: '/threads/:id/messages',
    access: 'account',
    summary: 'Send a message without the socket',
    body: newMessageSchema,
    response: messageSchema,
    status: 201,
  }),
  markRead: endpoint({
    method: 'post',
    path: '/threads/:id/read',
    access: 'account',
    summary: 'Mark a chat as read up to a message’s number',
    body: z.object({ number: z.int().min(0) }),
  }),
  unread: endpoint({
    method: 'get',
    path: '/threads/unread',
    access: 'account',
    summary: 'List your chats that have unread messages, latest first',
    query: pageQuerySchema,
    response: pageOf(unreadChatSchema),
  }),
  supportThreads: endpoint({
    method: 'get',
    path: '/staff/support',
    access: 'staff',
    summary: 'List support chats, latest first',
    query: pageQuerySchema,
    response: pageOf(supportThreadSchema),
  }),
}
