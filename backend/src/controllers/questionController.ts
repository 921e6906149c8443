import type { questionApi } from '@slr/contract'
import { presentQuestions } from '@/presenters/question'
import { findThreadAbout, listQuestions, openQuestion } from '@/services/question/questions'
import { defineLimit } from '@/utils/rateLimit'
import type { Call, Handler } from './handler'

type Api = typeof questionApi

const newQuestions = defineLimit({ name: 'questions', points: 20, seconds: 86_400 })

/** Going back to a chat is free. */
export const limitAsking = async ({ user, params }: Call<Api['ask']>) =>
  await findThreadAbout({ askerId: user._id, listingId: params.id }) ?? newQuestions(user._id)

export const ask: Handler<Api['ask']> = async ({ tx, user, params, body }) =>
  ({ threadId: await openQuestion(tx, user._id, params.id, body.linkToken) })

export const list: Handler<Api['list']> = async ({ user, query }) => presentQuestions(await listQuestions(user._id, query), user._id)
