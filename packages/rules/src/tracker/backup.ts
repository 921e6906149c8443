import { privateItemSchema, Refusal, type PrivateItem } from '@slr/contract'
import type { Problem, TextValues } from '@slr/lang'
import { isCurrency } from '../money'

const FORMAT = 'shared-loan-rental-tracker'
const VERSION = 1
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
  const { data, error } = privateItemSchema.safeParse(value)
  if (!data || !isCurrency(data.currency)) {
    throw refuse('tracker_backup_item', { number: index + 1, field: error ? String(error.issues[0]?.path[0] ?? 'title') : 'currency' })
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
  if (file.version !== VERSION || !Array.isArray(file.items)) {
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

/** The items of a backup that a device lacks, or has only in an older form. Restoring deletes nothing. */
export const itemsToRestore = (backup: readonly PrivateItem[], present: readonly PrivateItem[]) => {
  const changedAt = new Map(present.map(({ id, updatedAt }) => [id, updatedAt]))
  return backup.filter(({ id, updatedAt }) => updatedAt > (changedAt.get(id) ?? ''))
}
