import { useEffect } from 'react'
import { useInfiniteQuery } from '@tanstack/react-query'
import { chatApi } from '@slr/contract'
import { call } from '@/services/api'
import { useWrite } from './useApi'

const REFRESH_MS = 4000

/** A support chat's messages, newest first, kept fresh and marked read while they are on screen. */
export const useSupportChat = (id: string) => {
  const query = useInfiniteQuery({
    queryKey: ['read', 'supportChat', id],
    queryFn: ({ pageParam }) => call(chatApi.messages, { params: { id }, query: { cursor: pageParam || undefined, limit: 50 } }),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    refetchInterval: REFRESH_MS,
  })
  const { mutate: markRead } = useWrite(chatApi.markRead)
  const thread = query.data?.pages[0]
  const latest = thread?.items[0]?.number ?? 0
  const readNumber = thread?.readNumber ?? 0

  useEffect(() => {
    if (latest > readNumber) {
      markRead({ params: { id }, body: { number: latest } })
    }
  }, [id, latest, readNumber, markRead])

  return { query, thread, messages: query.data?.pages.flatMap((page) => page.items) ?? [] }
}
