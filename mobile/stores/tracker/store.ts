import { nanoid } from 'nanoid'
import { create } from 'zustand'
import { privateItemInputSchema, Refusal, type DebtPaymentInput, type Plan, type PrivateItem, type PrivateItemInput } from '@slr/contract'
import {
  byLastChange,
  byNextDue,
  dayIn,
  editItem,
  hasRoom,
  markItemDone,
  newItem,
  planLimits,
  planRestore,
  readBackup,
  recordDebtPayment,
  removeDebtPayment,
  writeBackup,
} from '@slr/rules'
import { deviceTimeZone } from '@/platform/locale'
import { loadBackups, storedBackups } from './backups'
import { trackerPages, type TrackerPages } from './pages'
import { swapSorted } from './sorted'

/** An item before and after it was marked done, or before it was deleted. */
export interface Undoable {
  before: PrivateItem
  after?: PrivateItem
}

interface TrackerState {
  status: 'loading' | 'ready' | 'failed'
  /** Soonest first. */
  active: readonly PrivateItem[]
  /** Last archived first. */
  archived: readonly PrivateItem[]
  /** Whether opening found data that it could not read. */
  damaged: boolean
  /** Kept until the next change. */
  undoable?: Undoable
}

interface OpenTracker {
  pages: TrackerPages
  byId: Map<string, PrivateItem>
}

/** Enough to tell one debt's payments apart. */
const PAYMENT_ID_LENGTH = 8

const closed: TrackerState = { status: 'loading', active: [], archived: [], damaged: false, undoable: undefined }

/** The signed-in account's private items. It changes only once storage has. */
export const useTracker = create<TrackerState>(() => closed)

let current: OpenTracker | undefined
let queue: Promise<unknown> = Promise.resolve()

const now = () => new Date().toISOString()

export const deviceToday = () => dayIn(new Date(), deviceTimeZone())

/** Runs one change at a time, for the account that was open when it was asked for. */
const inTurn = <Result>(work: (tracker: OpenTracker) => Promise<Result>) => {
  const tracker = current
  const result = queue.then(() => (tracker ? work(tracker) : Promise.reject(new Refusal('unauthenticated'))))
  queue = result.catch(() => undefined)
  return result
}

const show = (tracker: OpenTracker, change: (state: TrackerState) => Partial<TrackerState>) => {
  if (tracker === current) {
    useTracker.setState(change)
  }
}

const reload = async (tracker: OpenTracker) => {
  const { items, damaged } = await tracker.pages.load()
  tracker.byId = new Map(items.map((item) => [item.id, item]))
  const active = items.filter(({ done }) => !done).sort(byNextDue)
  const archived = items.filter(({ done }) => done).sort(byLastChange)
  show(tracker, (state) => ({ status: 'ready', active, archived, damaged: damaged || state.damaged, undoable: undefined }))
}

/** An item as stored. Another browser tab may have changed it, and a change must start from that. */
const latest = async (tracker: OpenTracker, id: string) => {
  if ((await tracker.pages.get(id))?.updatedAt !== tracker.byId.get(id)?.updatedAt) {
    await reload(tracker)
  }
  return tracker.byId.get(id)
}

/** Saves an item, or deletes it where there is no `after`. */
const commit = async (tracker: OpenTracker, id: string, after: PrivateItem | undefined, { undoable = false } = {}) => {
  const before = tracker.byId.get(id)
  if (after) {
    await tracker.pages.put([after])
    tracker.byId.set(id, after)
  } else {
    await tracker.pages.remove(id)
    tracker.byId.delete(id)
  }
  const those = (done: boolean) => [before, after].map((item) => (item?.done === done ? item : undefined))
  show(tracker, ({ active, archived }) => ({
    active: swapSorted(active, byNextDue, ...those(false)),
    archived: swapSorted(archived, byLastChange, ...those(true)),
    undoable: undoable && before ? { before, after } : undefined,
  }))
}

const existing = async (tracker: OpenTracker, id: string) => {
  const item = await latest(tracker, id)
  if (!item) {
    throw new Refusal('not_found')
  }
  return item
}

/** Opens an account's Tracker, or with no account closes it and leaves its items in storage. */
export const openTracker = async (accountId?: string) => {
  current = accountId ? { pages: trackerPages(accountId), byId: new Map() } : undefined
  useTracker.setState(closed)
  if (accountId) {
    await inTurn((tracker) => loadBackups(accountId).then(() => reload(tracker)).catch(() => show(tracker, () => ({ status: 'failed' }))))
  }
}

/** Shows what another browser tab has saved. */
export const refreshTracker = async () => current && inTurn(reload)

/** Refuses one more item where the plan has no room. Archived items do not count. */
export const checkRoom = (plan: Plan) => {
  if (!hasRoom(plan, 'privateItems', useTracker.getState().active.length)) {
    throw new Refusal('plan_limit', 'plan_limit', { values: { kind: 'privateItems', limit: planLimits[plan].privateItems } })
  }
}

export const findItem = (id: string) => current?.byId.get(id)

export const addItem = (input: PrivateItemInput, plan: Plan) => inTurn(async (tracker) => {
  checkRoom(plan)
  const item = newItem(nanoid(), input, now())
  await commit(tracker, item.id, item)
})

/** Saves only what the person changed in the item that they saw, so that a form left open takes back no later change. */
export const updateItem = (seen: PrivateItem, input: PrivateItemInput, plan: Plan) => inTurn(async (tracker) => {
  const item = await existing(tracker, seen.id)
  const changed = privateItemInputSchema.keyof().options.filter((field) => input[field] !== seen[field])
  const edited = editItem(item, { ...item, ...Object.fromEntries(changed.map((field) => [field, input[field]])) }, now())
  if (item.done && !edited.done) {
    checkRoom(plan)
  }
  await commit(tracker, item.id, edited)
  return edited
})

export const recordPayment = (id: string, payment: DebtPaymentInput) => inTurn(async (tracker) =>
  commit(tracker, id, recordDebtPayment(await existing(tracker, id), { ...payment, id: nanoid(PAYMENT_ID_LENGTH) }, deviceToday(), now())))

/** Puts a mistake right, so it is never refused for want of room. */
export const removePayment = (id: string, paymentId: string) => inTurn(async (tracker) =>
  commit(tracker, id, removeDebtPayment(await existing(tracker, id), paymentId, now())))

/** Takes a debt off the list once a shared loan carries it on. */
export const archiveItem = (id: string) => inTurn(async (tracker) =>
  commit(tracker, id, { ...await existing(tracker, id), done: true, updatedAt: now() }))

export const deleteItem = (id: string) => inTurn(async (tracker) => {
  await latest(tracker, id)
  await commit(tracker, id, undefined, { undoable: true })
})

/** Marks the occurrence that the person saw, so that a double tap moves it on once. */
export const markDone = (seen: PrivateItem) => inTurn(async (tracker) => {
  const item = await existing(tracker, seen.id)
  if (!item.done && item.nextDue === seen.nextDue) {
    const payment = { id: nanoid(PAYMENT_ID_LENGTH), paidOn: deviceToday() }
    await commit(tracker, item.id, markItemDone(item, now(), payment), { undoable: true })
  }
})

export const unarchiveItem = (id: string, plan: Plan) => inTurn(async (tracker) => {
  checkRoom(plan)
  await commit(tracker, id, { ...await existing(tracker, id), done: false, updatedAt: now() })
})

export const undo = () => inTurn(async (tracker) => {
  const { undoable } = useTracker.getState()
  if (undoable && tracker === current && await latest(tracker, undoable.before.id) === undoable.after) {
    await commit(tracker, undoable.before.id, { ...undoable.before, updatedAt: now() })
  }
})

export const dismissUndo = () => useTracker.setState({ undoable: undefined })

export const dismissDamage = () => useTracker.setState({ damaged: false })

export const backupText = () => inTurn(async ({ byId }) => writeBackup([...byId.values()], now()))

/** Adds a backup's missing and newer items, whatever the plan, and says what came of it. A bad file changes nothing. */
export const restoreBackup = (text: string) => inTurn(async (tracker) => {
  const backup = readBackup(text)
  await reload(tracker)
  const { items, keptNewer } = planRestore(backup, [...tracker.byId.values()])
  // If storage fills up midway, the list still shows exactly what was saved.
  await tracker.pages.put(items).finally(() => reload(tracker))
  return { restored: items.length, keptNewer }
})

/** What was set aside as unreadable, exactly as it was found. */
export const unreadableText = () => inTurn(async ({ pages }) => (await pages.unreadable()).join('\n'))

/** Removes a deleted account's items from this device. */
export const eraseTracker = async (accountId: string) => {
  await queue
  await Promise.all([trackerPages(accountId).erase(), storedBackups.remove(accountId)])
}
