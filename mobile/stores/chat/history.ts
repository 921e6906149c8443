import type { InfiniteData } from '@tanstack/react-query'
import type { Message, MessagePage } from '@slr/contract'
import { queryClient, queryKeys } from '../queries'

export const chatKeys = {
  messages: (threadId: string) => queryKeys.deal(threadId, 'chat'),
  unread: ['unreadChats'],
}

export const refreshUnread = () => queryClient.invalidateQueries({ queryKey: chatKeys.unread })

/** Puts a message that came over the socket into its chat, and reads the chat again if any might be missing. */
export const showMessage = (message: Message) => {
  const queryKey = chatKeys.messages(message.threadId)
  const history = queryClient.getQueryData<InfiniteData<MessagePage>>(queryKey)
  const [newest, ...older] = history?.pages ?? []
  const lastNumber = newest?.items[0]?.number ?? 0
  if (message.number <= lastNumber) {
    return
  }
  const follows = history && newest && message.number === lastNumber + 1
  if (follows) {
    queryClient.setQueryData(queryKey, { ...history, pages: [{ ...newest, items: [message, ...newest.items] }, ...older] })
  }
  // A read under way may have started before this message.
  if (!follows || queryClient.isFetching({ queryKey })) {
    void queryClient.cancelQueries({ queryKey }, { revert: false, silent: true }).then(() => queryClient.invalidateQueries({ queryKey }))
  }
}
