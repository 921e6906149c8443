import { z } from 'zod'
import { idSchema, instantSchema, pageOf, pageQuerySchema } from './common'
import { endpoint } from './endpoint'
import { linkQuerySchema } from './listing'
import { profileSchema } from './user'

/** Begins the id of a chat about a listing, which has no rental behind it. */
export const QUESTION_PREFIX = 'ask-'

export const isQuestionThread = (threadId: string) => threadId.startsWith(QUESTION_PREFIX)

export const askedListingSchema = z.object({ id: idSchema, title: z.string(), ownerId: idSchema })

const questionSchema = z.object({
  /** Also its thread's id. */
  id: idSchema,
  listing: askedListingSchema,
  other: profileSchema,
  unread: z.int(),
  lastMessageAt: instantSchema,
}).meta({ id: 'Question' })
export type Question = z.infer<typeof questionSchema>

export const questionApi = {
  ask: endpoint({
    method: 'post',
    path: '/listings/:id/questions',
    access: 'member',
    summary: 'Open your chat with a listing’s owner: that of your live rental, or else a question',
    body: linkQuerySchema,
    response: z.object({ threadId: idSchema }),
  }),
  list: endpoint({
    method: 'get',
    path: '/questions',
    access: 'account',
    summary: 'List the questions that you asked or were asked, latest first',
    query: pageQuerySchema,
    response: pageOf(questionSchema),
  }),
}
