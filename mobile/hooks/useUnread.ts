import { chatService } from '@/services/chatService'
import { chatKeys } from '@/stores/chat/history'
import { useRead } from './useRead'

/** The chats that have unread messages, latest first. Every screen shares one read, which the socket keeps fresh. */
export const useUnreadChats = () => useRead({ key: chatKeys.unread, read: chatService.unread, staleTime: 60_000 })

/** How many messages of a chat are unread. */
export const useUnread = (threadId: string) => useUnreadChats().data?.items.find(({ id }) => id === threadId)?.unread ?? 0
