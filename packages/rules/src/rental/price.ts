import { addDays, daysBetween } from '../calendar'
import { firstFreeDay, type DateRange } from './dates'
import { monthsPassed, rentPeriods, type RentCycle } from './rent'

/** What a listing or a rental charges. */
export interface Rate extends Pick<RentCycle, 'period' | 'rentDay'> {
  priceMinor: number
  billing?: 'upfront' | 'each_period'
  /** A stay of this many days or more pays this price for all its periods. */
  longStay?: { fromDays: number, priceMinor: number } | null
}

/** A price by the day is always paid up front. */
export const isPaidEachPeriod = ({ billing, period }: Pick<Rate, 'billing' | 'period'>) => billing === 'each_period' && period !== 'day'

/**
 * What a stay costs, without the day of return or the deposit. Paid up front, it is whole periods, at least one.
 * Paid each period, a part period costs its share. `firstMinor` is the rent that is due before the handover.
 */
export const quoteRental = (rate: Rate, range: DateRange) => {
  const { period, rentDay, longStay } = rate
  const { startDate, endDate } = range
  const days = daysBetween(startDate, endDate)
  const { priceMinor } = longStay && days >= longStay.fromDays ? longStay : rate
  if (isPaidEachPeriod(rate)) {
    const rents = rentPeriods({ startDate, period, rentDay }, { startDate, endDate: firstFreeDay(range) }, () => priceMinor)
    const totalMinor = rents.reduce((total, { amountMinor }) => total + amountMinor, 0)
    return { days, priceMinor, periods: rents.length, totalMinor, firstMinor: rents[0]?.amountMinor ?? 0 }
  }
  const started = period === 'month' ? monthsPassed(startDate, addDays(endDate, -1)) + 1 : Math.ceil(days / (period === 'week' ? 7 : 1))
  const periods = Math.max(1, started)
  return { days, priceMinor, periods, totalMinor: periods * priceMinor, firstMinor: periods * priceMinor }
}
