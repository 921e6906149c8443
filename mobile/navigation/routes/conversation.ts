import type { Routes } from '../types'

export type ConversationParams = {
  Agreement: { kind: 'loan' | 'rental', refId: string }
  Chat: { threadId: string }
}

export const conversationRoutes: Routes<ConversationParams> = {
  Agreement: { path: 'agreements/:kind/:refId' },
  Chat: { path: 'chats/:threadId' },
}
