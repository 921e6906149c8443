import { QueryCache, QueryClient, type InfiniteData, type QueryKey } from '@tanstack/react-query'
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

export const refreshDealLists = () => queryClient.invalidateQueries({ queryKey: queryKeys.dealList() })

/** Reads again whatever shows this deal. */
export const refreshDeal = (id: string) => Promise.all([queryClient.invalidateQueries({ queryKey: queryKeys.deal(id) }), refreshDealLists()])

/** Shows the record that a write gave back, under `queryKeys.deal(id)`, and reads again what hangs on it. */
export const showDeal = <Deal extends { id: string }>(deal: Deal) => {
  const queryKey = queryKeys.deal(deal.id)
  void queryClient.cancelQueries({ queryKey, exact: true }, { revert: false, silent: true })
  queryClient.setQueryData(queryKey, deal)
  void queryClient.invalidateQueries({ queryKey, predicate: (query) => query.queryKey.length > queryKey.length })
  void refreshDealLists()
}

/** Whether the server says that this is no longer the person's to see. A cached copy must then go too. */
export const isWithdrawn = (error: unknown) => failedWith(error, 'not_found', 'forbidden')
