import type { chatApi } from '@slr/contract'
import { presentMessage, presentSeat, presentSupportThreads, presentUnread } from '@/presenters/chat'
import * as threads from '@/services/chat/readThreads'
import { limitMessages, sendMessage } from '@/services/chat/sendMessage'
import { mapPage } from '@/utils/paging'
import type { Call, Handler } from './handler'

type Api = typeof chatApi

export const messages: Handler<Api['messages']> = async ({ params, user, query }) => {
  const { page, seat, readNumber } = await threads.listMessages(params.id, user, query)
  return { ...mapPage(page, presentMessage), ...await presentSeat(seat), readNumber }
}

export const limitSending = ({ user }: Call<Api['send']>) => limitMessages(user._id)

export const send: Handler<Api['send']> = async ({ tx, params, user, body }) => presentMessage(await sendMessage(tx, params.id, user, body))

export const markRead: Handler<Api['markRead']> = ({ tx, params, user, body }) => threads.markRead(tx, params.id, user, body.number)

export const unread: Handler<Api['unread']> = async ({ user, query }) => presentUnread(await threads.listUnread(user._id, query), user._id)

export const supportThreads: Handler<Api['supportThreads']> = async ({ query }) =>
  presentSupportThreads(await threads.listThreads({ support: true }, query))
