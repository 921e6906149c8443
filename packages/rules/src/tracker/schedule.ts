import { daySchema, MAX_INSTALLMENTS, type PrivateItem } from '@slr/contract'
import { daysBetween, nthRepeat } from '../calendar'
import { sumOf } from '../ledger'

/** Each repeating schedule, as a loan names it. */
export const trackerRepeats = {
  weekly: { interval: 'week', longestDays: 7 },
  two_weekly: { interval: 'two_weeks', longestDays: 14 },
  four_weekly: { interval: 'four_weeks', longestDays: 28 },
  monthly: { interval: 'month', longestDays: 31 },
  quarterly: { interval: 'quarter', longestDays: 92 },
  yearly: { interval: 'year', longestDays: 366 },
} as const

/** The date that follows the current one, or nothing for a one-time item, past its end date or past the calendar's end. */
export const followingDue = ({ schedule, firstDue, nextDue, endDate }: PrivateItem) => {
  if (schedule === 'once') {
    return undefined
  }
  const { interval, longestDays } = trackerRepeats[schedule]
  let count = Math.max(0, Math.floor(daysBetween(firstDue, nextDue) / longestDays))
  while (nthRepeat(firstDue, interval, count) <= nextDue) {
    count += 1
  }
  const day = daySchema.safeParse(nthRepeat(firstDue, interval, count)).data
  return day && endDate && day > endDate ? undefined : day
}

export interface Occurrence {
  dueDate: string
  amountMinor: number
}

/** The whole of a debt, where it has one. */
export const debtTotal = ({ category, schedule, amountMinor, totalMinor }: PrivateItem) =>
  (category === 'debt' && schedule === 'once' ? amountMinor : totalMinor)

/**
 * An item's occurrences from its next one, before any part payment, for as long as they are `wanted`.
 * Of a debt with a total, the last takes what is left. `restMinor` is the part of that total that comes after them.
 */
export const occurrencesWhile = (item: PrivateItem, wanted: (dueDate: string, minorSoFar: number) => boolean) => {
  const totalMinor = (debtTotal(item) ?? Infinity) - sumOf(item.settled ?? [], ({ amountMinor }) => amountMinor)
  const occurrences: Occurrence[] = []
  let minorSoFar = 0
  let dueDate: string | undefined = item.nextDue
  while (dueDate && minorSoFar < totalMinor && wanted(dueDate, minorSoFar)) {
    const usualMinor = (occurrences.length === 0 && item.nextAmountMinor) || item.amountMinor
    const leftMinor = totalMinor - minorSoFar
    const hasRoom = occurrences.length + 1 < MAX_INSTALLMENTS
    const following: string | undefined = hasRoom ? followingDue({ ...item, nextDue: dueDate }) : undefined
    const amountMinor = following || leftMinor === Infinity ? Math.min(usualMinor, leftMinor) : leftMinor
    occurrences.push({ dueDate, amountMinor })
    minorSoFar += amountMinor
    dueDate = following
  }
  return { occurrences, restMinor: totalMinor === Infinity ? 0 : Math.max(0, totalMinor - minorSoFar) }
}

/** The day after which an item has no occurrence, if there is one. */
export const finalDay = (item: PrivateItem) =>
  (item.totalMinor ? occurrencesWhile(item, () => true).occurrences.pop()?.dueDate : item.endDate)
