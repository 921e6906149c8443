import { lazyScreen } from '../lazyScreen'
import type { Routes } from '../types'

export type ConversationParams = {
  Agreement: { kind: 'loan' | 'rental', refId: string }
  Chat: { threadId: string }
}

export const conversationRoutes: Routes<ConversationParams> = {
  Agreement: { path: 'agreements/:kind/:refId', screen: lazyScreen(() => import('@/screens/conversation/AgreementScreen')) },
  Chat: { path: 'chats/:threadId', screen: lazyScreen(() => import('@/screens/conversation/ChatScreen')) },
}
