import { addDays, addMonths, daysBetween } from '../calendar'
import type { DateRange } from './dates'

/** When rent falls due. Without a rent day, periods count from the first day. */
export interface RentCycle {
  startDate: string
  period: 'day' | 'week' | 'month'
  rentDay?: number | null
}

/** The days that one rent pays for. `endDate` is the first day that it leaves out. */
export interface RentPeriod extends DateRange {
  amountMinor: number
}

const monthNumber = (day: string) => Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7))

/** How many whole calendar months lie between two days. Negative when `day` comes first. */
export const monthsPassed = (first: string, day: string) => {
  const months = monthNumber(day) - monthNumber(first)
  return addMonths(first, months) <= day ? months : months - 1
}

/** The whole period that holds a day: from the rent day on or before it to the next one. */
const periodAround = ({ startDate, period, rentDay }: RentCycle, day: string): DateRange => {
  if (period !== 'month') {
    const length = period === 'week' ? 7 : 1
    const first = addDays(startDate, Math.floor(daysBetween(startDate, day) / length) * length)
    return { startDate: first, endDate: addDays(first, length) }
  }
  const anchor = rentDay ? `${startDate.slice(0, 8)}${String(rentDay).padStart(2, '0')}` : startDate
  const passed = monthsPassed(anchor, day)
  return { startDate: addMonths(anchor, passed), endDate: addMonths(anchor, passed + 1) }
}

/** The rent for some days of one period: their share of its days, rounded half up, and never nothing. */
export const rentFor = (cycle: RentCycle, priceMinor: number, { startDate, endDate }: DateRange) => {
  const whole = periodAround(cycle, startDate)
  const length = daysBetween(whole.startDate, whole.endDate)
  return Math.max(1, Math.floor((2 * priceMinor * daysBetween(startDate, endDate) + length) / (2 * length)))
}

/** Splits days at each rent day, and prices each part at the rent in force on its first day. */
export const rentPeriods = (cycle: RentCycle, days: DateRange, priceOn: (day: string) => number) => {
  const periods: RentPeriod[] = []
  for (let startDate = days.startDate; startDate < days.endDate;) {
    const nextRentDay = periodAround(cycle, startDate).endDate
    const part = { startDate, endDate: nextRentDay < days.endDate ? nextRentDay : days.endDate }
    periods.push({ ...part, amountMinor: rentFor(cycle, priceOn(startDate), part) })
    startDate = part.endDate
  }
  return periods
}
