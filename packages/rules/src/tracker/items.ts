import { daySchema, type PrivateItem, type PrivateItemInput } from '@slr/contract'
import { daysBetween, nthRepeat } from '../calendar'

const repeats = {
  weekly: { interval: 'week', longestDays: 7 },
  monthly: { interval: 'month', longestDays: 31 },
  yearly: { interval: 'year', longestDays: 366 },
} as const

/** The occurrence that follows the current one, or nothing for a one-time item or past the calendar's end. */
export const followingDue = ({ schedule, firstDue, nextDue }: Pick<PrivateItem, 'schedule' | 'firstDue' | 'nextDue'>) => {
  if (schedule === 'once') {
    return undefined
  }
  const { interval, longestDays } = repeats[schedule]
  let count = Math.max(0, Math.floor(daysBetween(firstDue, nextDue) / longestDays))
  while (nthRepeat(firstDue, interval, count) <= nextDue) {
    count += 1
  }
  return daySchema.safeParse(nthRepeat(firstDue, interval, count)).data
}

export const newItem = (id: string, input: PrivateItemInput, now: string): PrivateItem =>
  ({ id, ...input, firstDue: input.nextDue, done: false, updatedAt: now })

/** An edit starts the count afresh only if it touches the date or the schedule. */
export const editItem = (item: PrivateItem, input: PrivateItemInput, now: string): PrivateItem => {
  const rescheduled = input.nextDue !== item.nextDue || input.schedule !== item.schedule
  return { ...item, ...input, firstDue: rescheduled ? input.nextDue : item.firstDue, updatedAt: now }
}

/** Moves a repeating item on by one occurrence, and archives a one-time item. */
export const markItemDone = (item: PrivateItem, now: string): PrivateItem => {
  const nextDue = followingDue(item)
  return nextDue ? { ...item, nextDue, updatedAt: now } : { ...item, done: true, updatedAt: now }
}

const compare = (a: string, b: string) => Number(a > b) - Number(a < b)

/** Soonest first. No two items tie. */
export const byNextDue = (a: PrivateItem, b: PrivateItem) => compare(a.nextDue, b.nextDue) || compare(a.title, b.title) || compare(a.id, b.id)

/** Last changed first. No two items tie. */
export const byLastChange = (a: PrivateItem, b: PrivateItem) => compare(b.updatedAt, a.updatedAt) || compare(a.id, b.id)
