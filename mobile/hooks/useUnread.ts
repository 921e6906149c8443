import { chatService } from '@/services/chatService'
import { chatKeys } from '@/stores/chat/history'
import { useRead } from './useRead'

/** How many messages of a chat are unread. All chats share one read, which the socket keeps fresh. */
export const useUnread = (threadId: string) =>
  useRead({ key: chatKeys.unread, read: chatService.unread, staleTime: 60_000 }).data?.items.find(({ id }) => id === threadId)?.unread ?? 0
