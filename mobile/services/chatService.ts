import { chatApi } from '@slr/contract'
import { call } from './call'

export const chatService = {
  messages: (id: string, cursor?: string) => call(chatApi.messages, { params: { id }, query: { cursor, limit: 30 } }),
  markRead: (id: string, number: number) => call(chatApi.markRead, { params: { id }, body: { number } }),
  unread: () => call(chatApi.unread, { query: { limit: 100 } }),
}
