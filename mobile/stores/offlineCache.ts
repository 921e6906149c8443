import AsyncStorage from '@react-native-async-storage/async-storage'
import { persistQueryClientRestore, persistQueryClientSubscribe, type PersistedClient, type Persister } from '@tanstack/query-persist-client-core'
import type { DehydratedState, InfiniteData } from '@tanstack/react-query'
import Constants from 'expo-constants'
import debounce from 'lodash.debounce'
import { isWithdrawn, queryClient } from './queries'

/** A tenth of what a browser allows, so that the cache never crowds out the Tracker. */
const MAX_CHARACTERS = 500_000
const MAX_AGE_MS = 90 * 24 * 60 * 60_000

/** Fields that are never written to the device, wherever they stand in an answer. */
const UNSTORED_FIELDS = new Set(['protectedDetails'])

type StoredQuery = DehydratedState['queries'][number]

const isPaged = (data: unknown): data is InfiniteData<unknown> => typeof data === 'object' && data !== null && 'pageParams' in data

const slim = (query: StoredQuery): StoredQuery => {
  const { data } = query.state
  const kept = isPaged(data) ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) } : data
  return { ...query, promise: undefined, state: { ...query.state, data: kept, status: 'success', fetchStatus: 'idle', error: null, fetchFailureReason: null } }
}

const encode = (value: unknown) => JSON.stringify(value, (name, field: unknown) => (UNSTORED_FIELDS.has(name) ? undefined : field))

/** The most recently read queries that fit, each with its first page only. */
const bounded = (client: PersistedClient): PersistedClient => {
  let room = MAX_CHARACTERS
  const queries = client.clientState.queries.map(slim).sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt).filter((query) => {
    const { length } = encode(query)
    const fits = length < room
    room -= fits ? length : 0
    return fits
  })
  return { ...client, clientState: { mutations: [], queries } }
}

/** Fills the cache with what this account last saw and keeps that copy current. Gives the function that erases both. */
export const openOfflineCache = async (accountId: string) => {
  const key = `slr:cache:${accountId}`
  // The cache can always be read again from the server, so a full or broken store costs nothing.
  const save = debounce((client: PersistedClient) => void AsyncStorage.setItem(key, encode(bounded(client))).catch(() => {}), 300, { maxWait: 1500 })
  const persister: Persister = {
    persistClient: save,
    restoreClient: async () => JSON.parse(await AsyncStorage.getItem(key) ?? 'null') ?? undefined,
    removeClient: () => AsyncStorage.removeItem(key),
  }
  const options = { queryClient, persister, buster: Constants.expoConfig?.version }

  await persistQueryClientRestore({ ...options, maxAge: MAX_AGE_MS }).catch(() => {})
  const stopSaving = persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: { shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && !meta?.temporary && !isWithdrawn(state.error) },
  })

  return async () => {
    stopSaving()
    save.cancel()
    queryClient.clear()
    await persister.removeClient()
  }
}
