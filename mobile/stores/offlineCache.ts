import AsyncStorage from '@react-native-async-storage/async-storage'
import type { InfiniteData, Query } from '@tanstack/react-query'
import Constants from 'expo-constants'
import debounce from 'lodash.debounce'
import { z } from 'zod'
import { hasKeychain } from '@/platform/secrets'
import { openKeptDetails, type FindOutdated } from './keptDetails'
import { isWithdrawn, queryClient } from './queries'

/** A tenth of what a browser allows, so that the cache never crowds out the Tracker. */
const MAX_CHARACTERS = 500_000

/** Fields that are never written to this copy, wherever they stand in an answer. */
const UNSTORED_FIELDS = new Set(['protectedDetails'])

/** Raised whenever an answer changes shape, since a build need not change the app's version. */
const ANSWER_FORMAT = 2

// Screens trust the shape of what is cached, so a copy that another release left is never opened.
const release = `${Constants.expoConfig?.version}/${ANSWER_FORMAT}`
const copySchema = z.object({
  release: z.string(),
  entries: z.array(z.object({ key: z.array(z.unknown()), data: z.unknown(), updatedAt: z.number() })),
})

const isPaged = (data: unknown): data is InfiniteData<unknown> => typeof data === 'object' && data !== null && 'pageParams' in data

const encodeEntry = ({ queryKey, state: { data, dataUpdatedAt } }: Query) =>
  JSON.stringify(
    {
      key: queryKey,
      data: isPaged(data) ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) } : data,
      updatedAt: dataUpdatedAt,
    },
    (name, field: unknown) => (UNSTORED_FIELDS.has(name) ? undefined : field),
  )

/** The most recently read answers that fit, each list with its first page only. */
const encodeCopy = () => {
  const queries = queryClient.getQueryCache()
    .findAll({ predicate: ({ state, meta }) => state.data !== undefined && !meta?.temporary && !isWithdrawn(state.error) })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
  let room = MAX_CHARACTERS
  const entries = queries.map(encodeEntry).filter(({ length }) => {
    const fits = length < room
    room -= fits ? length + 1 : 0
    return fits
  })
  return `{"release":${JSON.stringify(release)},"entries":[${entries.join()}]}`
}

const restoreCopy = async (storageKey: string): Promise<FindOutdated | undefined> => {
  const copy = copySchema.safeParse(JSON.parse(await AsyncStorage.getItem(storageKey) ?? 'null')).data
  if (copy?.release !== release) {
    return (id) => copy?.entries.find(({ key }) => key.join() === `deal,${id}`)?.data ?? undefined
  }
  copy.entries.forEach(({ key, data, updatedAt }) => queryClient.setQueryData(key, data, { updatedAt }))
  return undefined
}

/** Fills the cache with what this account last saw and keeps that copy current. Gives the function that erases both. */
export const openOfflineCache = async (accountId: string) => {
  const storageKey = `slr:cache:${accountId}`
  // All of it can be read again from the server, so a broken copy or a full store costs nothing.
  const findOutdated = await restoreCopy(storageKey).catch(() => undefined)
  const details = hasKeychain ? await openKeptDetails(findOutdated) : undefined
  const save = debounce(() => void Promise.allSettled([AsyncStorage.setItem(storageKey, encodeCopy()), details?.save()]), 300, {
    maxWait: 1500,
  })

  const stopSaving = queryClient.getQueryCache().subscribe((event) => {
    const settled = event.type === 'updated' && (event.action.type === 'success' || event.action.type === 'error')
    if ((settled || event.type === 'removed') && !event.query.meta?.temporary) {
      save()
    }
  })

  return async () => {
    stopSaving()
    save.cancel()
    queryClient.clear()
    await Promise.all([AsyncStorage.removeItem(storageKey), details?.erase()])
  }
}
