import { useMemo } from 'react'
import type { InboxItem, UnreadChat } from '@slr/contract'
import { inboxService } from '@/services/inboxService'
import { queryKeys } from '@/stores/queries'
import { usePages, type Pages } from './useRead'
import { useUnreadChats } from './useUnread'

type InboxLine = InboxItem | { id: string, since: string, chat: UnreadChat }

const key = queryKeys.dealList('inbox')

/** What is waiting for this person, newest first: their turns and their unread chats. The tab's count shares the requests. */
export const useInbox = (): Pages<InboxLine> & { count: number } => {
  const turns = usePages({ key, read: inboxService.list })
  const unread = useUnreadChats()
  const chats = unread.data?.items

  const items = useMemo(() => {
    // An older chat waits for the page that it belongs in.
    const shownFrom = (turns.hasMore && turns.items?.[turns.items.length - 1]?.since) || ''
    const chatLines
      = chats?.map((chat) => ({ id: `chat-${chat.id}`, since: chat.last.sentAt, chat })).filter(({ since }) => since >= shownFrom) ?? []
    return turns.items && [...turns.items, ...chatLines].sort((a, b) => Date.parse(b.since) - Date.parse(a.since))
  }, [turns.items, turns.hasMore, chats])

  return {
    ...turns,
    items,
    count: (turns.first?.count ?? 0) + (chats?.length ?? 0),
    refetch: () => Promise.all([turns.refetch(), unread.refetch()]),
  }
}
