import { useEffect, useMemo, useState, useSyncExternalStore } from 'react'
import { AppState } from 'react-native'
import type { Message } from '@slr/contract'
import { chatService } from '@/services/chatService'
import { refreshUnread } from '@/stores/chat/history'
import { useOutbox, type WaitingMessage } from '@/stores/chat/outbox'
import { useOnline } from '@/stores/network'
import { useInFront } from './useInFront'
import { useMessages } from './useMessages'

export type ChatLine = Message | WaitingMessage

export const isWaiting = (line: ChatLine): line is WaitingMessage => !('number' in line)

const onAppState = (listener: () => void) => {
  const subscription = AppState.addEventListener('change', listener)
  return () => subscription.remove()
}

/** Marks what is on screen as read, and gives how far the person had read when they arrived. */
const useReadMark = (threadId: string, readNumber: number | undefined, lastNumber: number) => {
  const online = useOnline()
  // A hidden browser tab keeps its socket, so messages reach a chat that nobody is looking at.
  const hidden = useSyncExternalStore(onAppState, () => AppState.currentState === 'background')
  const watching = useInFront() && online && !hidden
  const [onArrival, setOnArrival] = useState<number>()
  if (onArrival === undefined && readNumber !== undefined) {
    setOnArrival(readNumber < lastNumber ? readNumber : Infinity)
  }
  useEffect(() => {
    if (watching && readNumber !== undefined && readNumber < lastNumber) {
      // The next message or visit tries again.
      chatService.markRead(threadId, lastNumber).then(refreshUnread, () => {})
    }
  }, [watching, threadId, readNumber, lastNumber])
  return onArrival
}

/** One chat, newest first, with this device's waiting messages ahead of those that the server has. */
export const useChat = (threadId: string) => {
  const pages = useMessages(threadId)
  const outbox = useOutbox(({ messages }) => messages)
  const { items, first, isFetchedAfterMount } = pages
  const readUpTo = useReadMark(threadId, isFetchedAfterMount() ? first?.readNumber : undefined, items?.[0]?.number ?? 0)

  const lines = useMemo((): ChatLine[] => {
    const arrived = new Set(items?.map(({ clientId }) => clientId))
    return [...outbox.filter((waiting) => waiting.threadId === threadId && !arrived.has(waiting.clientId)).reverse(), ...items ?? []]
  }, [items, outbox, threadId])

  const { other, dealKind, listing, movedTo, open = true } = first ?? {}
  return { pages, lines, firstUnread: readUpTo === undefined ? undefined : readUpTo + 1, other, dealKind, listing, movedTo, open }
}
