import type { DateRange } from '../rental'

/** Dates that are being chosen on a calendar, one tap at a time. */
export type PickedDates = Partial<DateRange>

export interface Availability {
  today: string
  taken: DateRange[]
  /** The last day chosen is held too, as when an owner blocks dates. Otherwise it is the day of return. */
  holdsLastDay?: boolean
}

export const isDayTaken = (day: string, taken: DateRange[]) => taken.some(({ startDate, endDate }) => startDate <= day && day < endDate)

/** What is chosen after a tap on a day, or null where that day cannot be chosen. */
export const pickDay = (
  { startDate, endDate }: PickedDates,
  day: string,
  { today, taken, holdsLastDay }: Availability,
): PickedDates | null => {
  if (startDate && !endDate && day >= startDate) {
    if (day === startDate) {
      return {}
    }
    const crossesTaken = taken.some(
      (range) => range.startDate > startDate && (holdsLastDay ? range.startDate <= day : range.startDate < day),
    )
    if (!crossesTaken) {
      return { startDate, endDate: day }
    }
  }
  return day < today || isDayTaken(day, taken) ? null : { startDate: day }
}
