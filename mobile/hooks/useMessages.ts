import { chatService } from '@/services/chatService'
import { chatKeys } from '@/stores/chat/history'
import { READ_AHEAD_MS, usePages } from './useRead'

/** A chat's messages, newest first. A deal's history shares the read, so its chat opens at once, offline too. */
export const useMessages = (threadId: string, staleTime?: number) =>
  usePages({ key: chatKeys.messages(threadId), read: (cursor) => chatService.messages(threadId, cursor), staleTime })

export const useLastMessage = (threadId: string) => useMessages(threadId, READ_AHEAD_MS).items?.[0]
