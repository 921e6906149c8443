import { withPlainDigits } from '../digits'
import { dayOf } from './days'

const styles = {
  short: { day: 'numeric', month: 'short' },
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  numeric: { day: '2-digit', month: '2-digit', year: 'numeric' },
  month: { month: 'long', year: 'numeric' },
  weekday: { weekday: 'short' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>

const formats = new Map<string, Intl.DateTimeFormat>()

/** A day as a person in that locale reads it, the same in every time zone. `short` leaves out the year. */
export const formatDay = (day: string, locale: string, style: keyof typeof styles = 'medium') => {
  const key = `${locale} ${style}`
  const format = formats.get(key) ?? new Intl.DateTimeFormat(locale, { ...styles[style], timeZone: 'UTC', calendar: 'gregory' })
  formats.set(key, format)
  return format.format(new Date(day))
}

const putsMonthFirst = (locale: string) => /11\D+22/.test(withPlainDigits(formatDay('2033-11-22', locale, 'numeric')))

const lettersOf = (text: string) => text.toLowerCase().normalize('NFD').replace(/[\u0300-\u036f\d\s.,/-]/g, '')

/** The one month, from 1, whose name in that locale starts with these letters. */
const monthNamed = (letters: string, locale: string) => {
  const months = Array.from({ length: 12 }, (_, month) => month + 1)
    .filter((month) => lettersOf(formatDay(`2033-${String(month).padStart(2, '0')}-22`, locale, 'long')).startsWith(letters))
  return months.length === 1 ? months[0] : undefined
}

const yearMonthDay = (text: string, locale: string) => {
  const numbers = text.match(/\d+/g) ?? []
  const [first = '', second, third] = numbers
  if (numbers.length === 2) {
    const letters = lettersOf(text.replace(/(\d)(?:st|nd|rd|th|er)\b/i, '$1'))
    return [second, letters && monthNamed(letters, locale), first]
  }
  if (numbers.length !== 3) {
    return []
  }
  if (first.length === 4) {
    return [first, second, third]
  }
  return putsMonthFirst(locale) ? [third, first, second] : [third, second, first]
}

/** Reads 2027-03-10, 10/3/27 in the locale's order, or 10 March 2027. Null if that is no day. */
export const parseDay = (typed: string, locale: string) => {
  const [year = 0, month = 0, day = 0] = yearMonthDay(withPlainDigits(typed), locale).map(Number)
  return dayOf(year < 100 ? 2000 + year : year, month, day)
}
