import type { PrivateItem } from '@slr/contract'
import type { Language } from '@slr/lang'
import { dayIn, instantAt } from '@slr/rules'
import { trackerTexts } from '@/lang/tracker'
import { firstAfter } from './sorted'

const TIME_OF_DAY = '09:00'

/** Twice what a phone holds at once, so that it has some to top up with. */
const MOST_REMINDERS = 128

/** The nearest reminders still to come. They name no amount, as they show on the lock screen. */
export const trackerReminders = (active: readonly PrivateItem[], now: Date, timeZone: string, language: Language) => {
  const today = dayIn(now, timeZone)
  const tooLateToday = instantAt(today, TIME_OF_DAY, timeZone) <= now
  const first = firstAfter(active, ({ nextDue }) => nextDue < today || (nextDue === today && tooLateToday))
  const body = trackerTexts(language, 'dueToday')
  return active.slice(first, first + MOST_REMINDERS)
    .map(({ id, title, nextDue }) => ({ id: `${id}:${nextDue}`, at: instantAt(nextDue, TIME_OF_DAY, timeZone), title, body }))
}
