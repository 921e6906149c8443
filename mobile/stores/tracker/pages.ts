import AsyncStorage from '@react-native-async-storage/async-storage'
import { nanoid } from 'nanoid'
import { z } from 'zod'
import { privateItemSchema, type PrivateItem } from '@slr/contract'

// One row for everything would pass Android's 2 MB row limit and be rewritten at each change. One row an item
// is no better on iOS, which keeps short values in a single file. So items are stored in pages of a fixed size.
const ITEMS_PER_PAGE = 50

export const TRACKER_PREFIX = 'tracker/'

/** Version 2 adds fields and schedules, so an item of version 1 is read as it is. */
const VERSION = 2

const pageSchema = z.object({ version: z.literal([1, VERSION]), items: z.array(z.unknown()) })

const encode = (items: PrivateItem[]) => JSON.stringify({ version: VERSION, items })

const decode = (text: string) => {
  try {
    const stored = pageSchema.parse(JSON.parse(text)).items
    const items = stored.flatMap((value) => privateItemSchema.safeParse(value).data ?? [])
    return { items, whole: items.length === stored.length }
  } catch {
    return { items: [], whole: false }
  }
}

const keysUnder = async (prefix: string) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix))

/** One account's items in device storage. Call `load` first, and run one call at a time. */
export const trackerPages = (accountId: string) => {
  const root = `${TRACKER_PREFIX}${accountId}/`
  // A browser tab that still runs the first release would empty a page that it cannot read, so each version has its own keys.
  const pagePrefix = `${root}page${VERSION}/`
  const firstPrefix = `${root}page/`
  const asidePrefix = `${root}unreadable/`
  const pageOfItem = new Map<string, string>()
  const roomIn = new Map<string, number>()

  const note = (key: string, items: PrivateItem[]) => {
    items.forEach(({ id }) => pageOfItem.set(id, key))
    if (items.length < ITEMS_PER_PAGE) {
      roomIn.set(key, ITEMS_PER_PAGE - items.length)
    } else {
      roomIn.delete(key)
    }
  }

  /** A page's items. A damaged page is copied aside, exactly as found, before anything replaces it. */
  const salvage = async (key: string, text: string | null) => {
    const { items, whole } = text === null ? { items: [], whole: true } : decode(text)
    if (text !== null && !whole) {
      await AsyncStorage.setItem(asidePrefix + nanoid(), text)
      await AsyncStorage.setItem(key, encode(items))
    }
    return { items, whole }
  }

  /** Reads the page afresh, so that what another browser tab saved in it stays. */
  const rewrite = async (key: string, change: (items: PrivateItem[]) => PrivateItem[]) => {
    const items = change((await salvage(key, await AsyncStorage.getItem(key))).items)
    await (items.length > 0 ? AsyncStorage.setItem(key, encode(items)) : AsyncStorage.removeItem(key))
    note(key, items)
  }

  const takeRoom = () => {
    const [key, room] = roomIn.entries().next().value ?? [pagePrefix + nanoid(), ITEMS_PER_PAGE]
    if (room > 1) {
      roomIn.set(key, room - 1)
    } else {
      roomIn.delete(key)
    }
    return key
  }

  /** Moves pages of version 1 over one at a time, so that little room is needed and a stop midway loses nothing. */
  const migrate = async () => {
    let damaged = false
    for (const key of await keysUnder(firstPrefix)) {
      const { items, whole } = await salvage(key, await AsyncStorage.getItem(key))
      const merge = (kept: PrivateItem[]) => [...kept, ...items.filter(({ id }) => !kept.some((item) => item.id === id))]
      await rewrite(pagePrefix + key.slice(firstPrefix.length), merge)
      await AsyncStorage.removeItem(key)
      damaged ||= !whole
    }
    return damaged
  }

  const load = async () => {
    const byId = new Map<string, PrivateItem>()
    let damaged = await migrate()
    pageOfItem.clear()
    roomIn.clear()
    for (const [key, text] of await AsyncStorage.multiGet(await keysUnder(pagePrefix))) {
      const { items, whole } = await salvage(key, text)
      items.forEach((item) => byId.set(item.id, item))
      note(key, items)
      damaged ||= !whole
    }
    return { items: [...byId.values()], damaged }
  }

  /** An item as its page now holds it. */
  const get = async (id: string) => {
    const key = pageOfItem.get(id)
    const text = key && await AsyncStorage.getItem(key)
    return text ? decode(text).items.find((item) => item.id === id) : undefined
  }

  const put = async (items: readonly PrivateItem[]) => {
    const byPage = new Map<string, Map<string, PrivateItem>>()
    for (const item of items) {
      const key = pageOfItem.get(item.id) ?? takeRoom()
      byPage.set(key, (byPage.get(key) ?? new Map()).set(item.id, item))
    }
    for (const [key, changed] of byPage) {
      await rewrite(key, (kept) => [...kept.filter(({ id }) => !changed.has(id)), ...changed.values()])
    }
  }

  const remove = async (id: string) => {
    const key = pageOfItem.get(id)
    if (key) {
      await rewrite(key, (kept) => kept.filter((item) => item.id !== id))
      pageOfItem.delete(id)
    }
  }

  const unreadable = async () => (await AsyncStorage.multiGet(await keysUnder(asidePrefix))).map(([, text]) => text ?? '')

  const erase = async () => {
    const keys = await keysUnder(root)
    if (keys.length > 0) {
      await AsyncStorage.multiRemove(keys)
    }
  }

  return { load, get, put, remove, unreadable, erase }
}

export type TrackerPages = ReturnType<typeof trackerPages>
