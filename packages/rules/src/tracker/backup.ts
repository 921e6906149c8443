import { privateItemSchema, Refusal, type PrivateItem } from '@slr/contract'
import type { Problem, TextValues } from '@slr/lang'
import { daysBetween } from '../calendar'
import { isCurrency } from '../money'

const FORMAT = 'shared-loan-rental-tracker'
/** Version 2 adds fields and schedules, so an item of version 1 is read as it is. */
const VERSION = 2
const MAX_MEGABYTES = 10

// What a decoder leaves for bytes that are not UTF-8. A backup only ever holds it escaped.
const UNREADABLE = '\ufffd'

const refuse = (problem: Problem, values?: TextValues) => new Refusal('invalid_input', problem, { values })

/** The text of a backup file: JSON, with one item on each line. */
export const writeBackup = (items: readonly PrivateItem[], savedAt: string) => {
  const lines = items.map((item) => JSON.stringify(item)).join(',\n').replaceAll(UNREADABLE, '\\ufffd')
  return `{"format":"${FORMAT}","version":${VERSION},"savedAt":"${savedAt}","items":[\n${lines}\n]}\n`
}

/** Refuses a file that is too large to be a backup, before it is read. */
export const checkBackupSize = (bytes: number) => {
  if (bytes > MAX_MEGABYTES * 1024 * 1024) {
    throw refuse('tracker_backup_too_large', { megabytes: MAX_MEGABYTES })
  }
}

const parseFile = (text: string): { format?: unknown, version?: unknown, items?: unknown } | null => {
  if (!text.replaceAll('\0', '').includes(FORMAT)) {
    throw refuse('tracker_not_backup')
  }
  if (text.includes(UNREADABLE) || text.includes('\0')) {
    throw refuse('tracker_backup_encoding')
  }
  try {
    // Trimming also drops the byte order mark that some editors add.
    return JSON.parse(text.trim())
  } catch {
    throw refuse('tracker_backup_damaged')
  }
}

const parseItem = (value: unknown, index: number) => {
  const { data } = privateItemSchema.safeParse(value)
  if (!data || !isCurrency(data.currency)) {
    throw refuse('tracker_backup_item', { number: index + 1 })
  }
  return data
}

/** Every item of a backup file, or a refusal that names the first fault. */
export const readBackup = (text: string): PrivateItem[] => {
  const file = parseFile(text)
  if (file?.format !== FORMAT) {
    throw refuse('tracker_not_backup')
  }
  if (typeof file.version === 'number' && file.version > VERSION) {
    throw refuse('tracker_backup_newer')
  }
  if ((file.version !== 1 && file.version !== VERSION) || !Array.isArray(file.items)) {
    throw refuse('tracker_backup_damaged')
  }
  const seen = new Set<string>()
  return file.items.map((value, index) => {
    const item = parseItem(value, index)
    if (seen.has(item.id)) {
      throw refuse('tracker_backup_repeat', { number: index + 1 })
    }
    seen.add(item.id)
    return item
  })
}

const contentOf = (item: PrivateItem) => JSON.stringify({ ...privateItemSchema.parse(item), updatedAt: undefined })

/** The items of a backup that a device lacks or has only in an older form, and how many differ from newer ones that stay. */
export const planRestore = (backup: readonly PrivateItem[], present: readonly PrivateItem[]) => {
  const byId = new Map(present.map((item) => [item.id, item]))
  const items = backup.filter(({ id, updatedAt }) => updatedAt > (byId.get(id)?.updatedAt ?? ''))
  const outdated = backup.filter((item) => {
    const here = byId.get(item.id)
    return here && here.updatedAt > item.updatedAt && contentOf(here) !== contentOf(item)
  })
  return { items, keptNewer: outdated.length }
}

const REMIND_AFTER_DAYS = { saved: 30, putOff: 7 }

/** Whether to remind someone to back up: they have changes that no backup holds, and neither saved one nor put it off lately. */
export const isBackupDue = (active: readonly PrivateItem[], history: { savedAt?: string, putOffAt?: string }, now: string) => {
  const { savedAt, putOffAt } = history
  const isRecent = (at: string | undefined, days: number) => at !== undefined && daysBetween(at.slice(0, 10), now.slice(0, 10)) < days
  return !isRecent(savedAt, REMIND_AFTER_DAYS.saved) && !isRecent(putOffAt, REMIND_AFTER_DAYS.putOff)
    && active.some(({ updatedAt }) => updatedAt > (savedAt ?? ''))
}
