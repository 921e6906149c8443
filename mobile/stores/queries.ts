import { QueryCache, QueryClient, type InfiniteData, type Query, type QueryFilters, type QueryKey } from '@tanstack/react-query'
import type { Page } from '@slr/contract'
import { recheckConnection } from '@/platform/network'
import { failedWith } from '@/services/apiError'
import { useNetwork } from './network'

const WEEK_MS = 7 * 24 * 60 * 60_000

/** After a request got no answer or a 503, finds out at once whether the device is offline or the service is down. */
export const noticeFault = (error: unknown) => {
  if (failedWith(error, 'network', 'unavailable') && useNetwork.getState().online) {
    recheckConnection()
  }
}

/** Everything read from the server for the signed-in account. The HTTP client does the retrying. */
export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: noticeFault }),
  defaultOptions: { queries: { retry: false, gcTime: WEEK_MS } },
})

/** Keys that news of a deal can find. */
export const queryKeys = {
  /** Anything about one loan or rental: the record, its history, its agreement. */
  deal: (id: string, ...part: unknown[]) => ['deal', id, ...part],
  /** Any list or total that a change to some deal can alter. */
  dealList: (...name: unknown[]) => ['dealList', ...name],
}

/** The row with this id in any cached list under a key, from which its own screen can paint at once. */
export const findListed = <Row extends { id: string }>(queryKey: QueryKey, id?: string) => queryClient
  .getQueriesData<Partial<InfiniteData<Page<Row>>>>({ queryKey })
  .flatMap(([, list]) => list?.pages?.flatMap(({ items }) => items) ?? [])
  .find((row) => row.id === id)

/** The Inbox is also the count on the tab and the icon, so it is never out of sight. */
const isInSight = ({ observers, queryKey }: Query) => queryKey[1] === 'inbox'
  || observers.some(({ options: { meta } }) => (meta?.isInFront as (() => boolean) | undefined)?.() ?? true)

/** Marks data as out of date, and reads it again where it is in sight. A screen under another does so when it comes back. */
const refresh = async (filters: QueryFilters, isUrgent: (query: Query) => boolean = () => true) => {
  void queryClient.invalidateQueries({ ...filters, refetchType: 'none' })
  await queryClient.refetchQueries({ ...filters, type: 'active', predicate: (query) => isUrgent(query) && isInSight(query) })
}

export const refreshEverything = () => queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'file' })

export const refreshDealLists = () => refresh({ queryKey: queryKeys.dealList() })

/** Reads again whatever shows this deal. */
export const refreshDeal = (id: string) => Promise.all([refresh({ queryKey: queryKeys.deal(id) }), refreshDealLists()])

interface ShownDeal {
  id: string
  updatedAt: string
  termsVersion: number
  state?: string
  step?: string
}

let lastShown: ShownDeal | undefined

/** Whether the answer to a write has already brought this change. */
export const isShownAsOf = (id: string, at: string) => lastShown?.id === id && lastShown.updatedAt >= at

const stageOf = (deal?: ShownDeal) => [deal?.termsVersion, deal?.state, deal?.step].join()

/** Shows the record that a write gave back, under `queryKeys.deal(id)`. Of what hangs on it, only the history changes with every move. */
export const showDeal = <Deal extends ShownDeal>(deal: Deal) => {
  const queryKey = queryKeys.deal(deal.id)
  const hasMovedOn = stageOf(queryClient.getQueryData(queryKey)) !== stageOf(deal)
  void queryClient.cancelQueries({ queryKey, exact: true }, { revert: false, silent: true })
  void refresh({ queryKey }, ({ queryKey: [, , part] }) => part === 'events' || (hasMovedOn && part !== undefined))
  queryClient.setQueryData(queryKey, deal)
  lastShown = deal
  void refreshDealLists()
}

/** Whether the server says that this is no longer the person's to see. A cached copy must then go too. */
export const isWithdrawn = (error: unknown) => failedWith(error, 'not_found', 'forbidden')
