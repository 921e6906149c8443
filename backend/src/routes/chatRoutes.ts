import { chatApi } from '@slr/contract'
import * as chatController from '@/controllers/chatController'
import { route } from './route'

export const chatRoutes = [
  route(chatApi.messages, chatController.messages),
  route(chatApi.send, chatController.send, { limit: chatController.limitSending }),
  route(chatApi.markRead, chatController.markRead),
  route(chatApi.unread, chatController.unread),
  route(chatApi.supportThreads, chatController.supportThreads),
]
