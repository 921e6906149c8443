import type { QuietHours } from '@slr/contract'
import { addDays, dayIn, instantAt } from '../calendar'

/** The quiet period that an instant falls in, if any. It may run over midnight. */
export const quietPeriodAt = (instant: Date, quietHours: QuietHours | null, timeZone: string) => {
  if (!quietHours) {
    return undefined
  }
  const { from, to } = quietHours
  const today = dayIn(instant, timeZone)
  return [addDays(today, -1), today]
    .map((day) => ({ start: instantAt(day, from, timeZone), end: instantAt(from < to ? day : addDays(day, 1), to, timeZone) }))
    .find(({ start, end }) => start <= instant && instant < end)
}
