import { addDays as addDaysToDate } from 'date-fns/addDays'
import { addMonths as addMonthsToDate } from 'date-fns/addMonths'
import { remember } from './remember'

export type RepeatInterval = 'week' | 'two_weeks' | 'four_weeks' | 'month' | 'quarter' | 'year'

const DAY_MS = 86_400_000

const twoDigits = (value: number) => (value < 10 ? `0${value}` : String(value))

// A day is a `YYYY-MM-DD` string, so days compare with < and >. Noon keeps clock changes from shifting one.
const toNoon = (day: string) => new Date(Number(day.slice(0, 4)), Number(day.slice(5, 7)) - 1, Number(day.slice(8, 10)), 12)

const toDay = (date: Date) => `${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`

/** The day with these numbers, or null if the calendar has none. */
export const dayOf = (year: number, month: number, dayOfMonth: number) => {
  const day = `${year}-${twoDigits(month)}-${twoDigits(dayOfMonth)}`
  return toDay(toNoon(day)) === day ? day : null
}

export const addDays = remember((day, days: number) => toDay(addDaysToDate(toNoon(day), days)))

/** The same day of the month, or the last day of a month that is too short. */
export const addMonths = remember((day, months: number) => toDay(addMonthsToDate(toNoon(day), months)))

/** Negative when `to` comes first. */
export const daysBetween = (from: string, to: string) => (Date.parse(to) - Date.parse(from)) / DAY_MS

/** The day `n` intervals after the first. Counting from the first keeps its day: 31 January, 28 February, 31 March. */
export const nthRepeat = (first: string, interval: RepeatInterval, n: number) => {
  switch (interval) {
    case 'week':
      return addDays(first, 7 * n)
    case 'two_weeks':
      return addDays(first, 14 * n)
    case 'four_weeks':
      return addDays(first, 28 * n)
    case 'month':
      return addMonths(first, n)
    case 'quarter':
      return addMonths(first, 3 * n)
    case 'year':
      return addMonths(first, 12 * n)
  }
}
