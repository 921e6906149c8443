import { NavigationContext } from '@react-navigation/native'
import { keepPreviousData, useInfiniteQuery, useQuery, type QueryKey } from '@tanstack/react-query'
import { use, useEffect, useMemo } from 'react'
import type { Page } from '@slr/contract'
import { isWithdrawn, queryClient } from '@/stores/queries'

interface ReadOptions {
  key: QueryKey
  enabled?: boolean
  /** Kept for a minute and never on the device: searches, live checks, files. */
  temporary?: boolean
  /** Shows the last key's data while a new key loads. */
  keepPrevious?: boolean
  staleTime?: number
}

const queryOptions = ({ key, enabled = true, temporary, keepPrevious, staleTime = 0 }: ReadOptions) => ({
  queryKey: key,
  enabled,
  staleTime,
  ...(keepPrevious && { placeholderData: keepPreviousData }),
  ...(temporary && { meta: { temporary }, gcTime: 60_000 }),
})

/** Screens stay mounted under others, so coming back to one reads its data again. */
const useRefreshOnReturn = (key: QueryKey) => {
  const navigation = use(NavigationContext)
  useEffect(() => navigation?.addListener('focus', () => {
    void queryClient.refetchQueries({ queryKey: key, exact: true, stale: true }, { cancelRefetch: false })
  }), [navigation, key])
}

/** Reads from the server and paints from the cache first, offline too. */
export const useRead = <Data>({ read, ...options }: ReadOptions & { read: () => Promise<Data> }) => {
  useRefreshOnReturn(options.key)
  const { data, error, isPaused, isFetchedAfterMount, refetch } = useQuery({ ...queryOptions(options), queryFn: read })
  return { data: isWithdrawn(error) ? undefined : data, error, isPaused, isFetchedAfterMount, refetch }
}

/** What a screen needs in order to draw loading, failure and offline. */
export interface ReadState {
  error: unknown
  isPaused: boolean
  refetch: () => Promise<unknown>
}

export interface Pages<Item> extends ReadState {
  /** Undefined until the first page is there. */
  items: Item[] | undefined
  hasMore: boolean
  loadingMore: boolean
  loadMore: () => void
}

/** Reads a list page by page. `first` is the first page, for its counts and totals. */
export const usePages = <P extends Page<unknown>>({ read, ...options }: ReadOptions & { read: (cursor?: string) => Promise<P> }) => {
  useRefreshOnReturn(options.key)
  const { data, error, isPaused, isFetchedAfterMount, refetch, hasNextPage, isFetchingNextPage, fetchNextPage } = useInfiniteQuery({
    ...queryOptions(options),
    // The first cursor is empty, as undefined would come back from storage as null.
    queryFn: ({ pageParam }) => read(pageParam || undefined),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
  })
  const pages = isWithdrawn(error) ? undefined : data?.pages
  const items = useMemo(() => pages?.flatMap((page): P['items'][number][] => page.items), [pages])

  const loadMore = async () => {
    // A refresh under way is joined and not cancelled, so the next page is asked for once it ends.
    const result = await fetchNextPage({ cancelRefetch: false })
    if (result.isSuccess && result.hasNextPage && result.data.pages.length === pages?.length) {
      await fetchNextPage({ cancelRefetch: false })
    }
  }

  const paging = { hasMore: hasNextPage, loadingMore: isFetchingNextPage, loadMore: () => void loadMore() }
  return { items, first: pages?.[0], error, isPaused, isFetchedAfterMount, refetch, ...paging }
}
