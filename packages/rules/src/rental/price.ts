import type { RentalSummary } from '@slr/contract'
import { addMonths, daysBetween } from '../calendar'
import type { DateRange } from './dates'

type Rate = Pick<RentalSummary, 'priceMinor' | 'period'>

const monthNumber = (day: string) => Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7))

const monthsStarted = ({ startDate, endDate }: DateRange) => {
  const months = monthNumber(endDate) - monthNumber(startDate)
  return addMonths(startDate, months) < endDate ? months + 1 : months
}

/** What a range costs: whole periods, at least one, without the day of return or the deposit. */
export const quoteRental = ({ priceMinor, period }: Rate, range: DateRange) => {
  const days = daysBetween(range.startDate, range.endDate)
  const started = period === 'month' ? monthsStarted(range) : Math.ceil(days / (period === 'week' ? 7 : 1))
  const periods = Math.max(1, started)
  return { days, periods, totalMinor: periods * priceMinor }
}
