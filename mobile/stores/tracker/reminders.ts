import type { PrivateItem } from '@slr/contract'
import type { Language } from '@slr/lang'
import { addDays, byNextDue, dayIn, finalDay, followingDue, instantAt } from '@slr/rules'
import { trackerTexts } from '@/lang/tracker'
import { firstAfter, swapSorted } from './sorted'

const TIME_OF_DAY = '09:00'

/** Twice what a phone holds at once, so that it has some to top up with. */
const MOST_REMINDERS = 128

/** How far ahead an item's later repeats are set. Each launch and each change sets them afresh. */
const REPEAT_DAYS = 100

const withEnd = (item: PrivateItem): PrivateItem => ({ ...item, endDate: finalDay(item) })

/** The item as it will stand at its first repeat after a day. */
const repeatAfter = (item: PrivateItem, day: string) => {
  const nextDue = followingDue({ ...item, nextDue: day })
  return nextDue ? { ...item, nextDue } : undefined
}

/** The nearest occurrences after a day, whether or not the earlier ones were marked done. */
const occurrencesAfter = (active: readonly PrivateItem[], day: string) => {
  const first = firstAfter(active, ({ nextDue }) => nextDue <= day)
  const missed = active.slice(0, first).filter(({ schedule }) => schedule !== 'once').slice(-MOST_REMINDERS).map(withEnd)
  const horizon = addDays(day, REPEAT_DAYS)
  let coming: readonly PrivateItem[] = missed.flatMap((item) => repeatAfter(item, day) ?? [])
    .concat(active.slice(first, first + MOST_REMINDERS).map(withEnd))
    .sort(byNextDue)
  for (let index = 0; index < MOST_REMINDERS; index += 1) {
    const item = coming[index]
    const repeat = item && repeatAfter(item, item.nextDue)
    if (repeat && repeat.nextDue <= horizon) {
      coming = swapSorted(coming, byNextDue, undefined, repeat)
    }
  }
  return coming.slice(0, MOST_REMINDERS)
}

/** The nearest reminders still to come. They name no amount, as they show on the lock screen. */
export const trackerReminders = (active: readonly PrivateItem[], now: Date, timeZone: string, language: Language) => {
  const today = dayIn(now, timeZone)
  const lastRemindedDay = instantAt(today, TIME_OF_DAY, timeZone) <= now ? today : addDays(today, -1)
  const body = trackerTexts(language, 'dueToday')
  return occurrencesAfter(active, lastRemindedDay)
    .map(({ id, title, nextDue }) => ({ id: `${id}:${nextDue}`, at: instantAt(nextDue, TIME_OF_DAY, timeZone), title, body }))
}
