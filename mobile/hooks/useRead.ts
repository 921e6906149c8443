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

/** The `staleTime` of what a screen asks for ahead of the part that draws it, so that the part does not ask again. */
export const READ_AHEAD_MS = 1000

/** Screens stay mounted under others. They read nothing while they are there, and read their data again on coming back. */
const useQueryOptions = ({ key, enabled = true, temporary, keepPrevious, staleTime = 0 }: ReadOptions) => {
  const navigation = use(NavigationContext)
  useEffect(() => navigation?.addListener('focus', () => {
    void queryClient.refetchQueries({ queryKey: key, exact: true, stale: true }, { cancelRefetch: false })
  }), [navigation, key])
  const meta = useMemo(() => ({ temporary, isInFront: () => navigation?.isFocused() ?? true }), [navigation, temporary])
  return {
    queryKey: key,
    enabled,
    staleTime,
    meta,
    ...(keepPrevious && { placeholderData: keepPreviousData }),
    ...(temporary && { gcTime: 60_000 }),
  }
}

/** Reads from the server and paints from the cache first, offline too. With nothing cached, it paints from `standIn`. */
export const useRead = <Data>({
  read,
  standIn,
  ...options
}: ReadOptions & { read: () => Promise<Data>, standIn?: () => Data | undefined }) => {
  const query = useQuery({ ...useQueryOptions(options), queryFn: read })
  const { data, error, isPaused, refetch } = query
  const shown = isWithdrawn(error) ? undefined : data ?? (error ? undefined : standIn?.())
  // A screen is drawn again for each property that it has read, so this one is read only on demand.
  return { data: shown, error, isPaused, refetch, isFetchedAfterMount: () => query.isFetchedAfterMount }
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

const pageOptions = <P extends Page<unknown>>(read: (cursor?: string) => Promise<P>) => ({
  // The first cursor is empty, as undefined would come back from storage as null.
  queryFn: ({ pageParam }: { pageParam: string }) => read(pageParam || undefined),
  initialPageParam: '',
  getNextPageParam: (page: P) => page.nextCursor,
})

/** Reads what a screen is likely to need soon, unless the cache can already paint it. */
export const readAhead = ({ key, read }: { key: QueryKey, read: () => Promise<unknown> }) =>
  void queryClient.prefetchQuery({ queryKey: key, queryFn: read, staleTime: 'static' })

/** The same for the first page of a list. */
export const readPageAhead = <P extends Page<unknown>>({ key, read }: { key: QueryKey, read: (cursor?: string) => Promise<P> }) =>
  void queryClient.prefetchInfiniteQuery({ queryKey: key, ...pageOptions(read), staleTime: 'static' })

/** Reads a list page by page. `first` is the first page, for its counts and totals. */
export const usePages = <P extends Page<unknown>>({ read, ...options }: ReadOptions & { read: (cursor?: string) => Promise<P> }) => {
  const query = useInfiniteQuery({ ...useQueryOptions(options), ...pageOptions(read) })
  const { data, error, isPaused, refetch, hasNextPage, isFetchingNextPage, fetchNextPage } = query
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
  return { items, first: pages?.[0], error, isPaused, refetch, isFetchedAfterMount: () => query.isFetchedAfterMount, ...paging }
}
