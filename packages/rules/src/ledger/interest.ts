import type { Charge, Rate } from '@slr/contract'
import { daysBetween } from '../calendar'

/** A number of periods, as a fraction. */
export type Periods = NonNullable<Charge['periods']>

export const ONE_PERIOD: Periods = { count: 1, over: 1 }

const MILLION = 1_000_000

/** Rounds half up. */
export const divide = (numerator: bigint, denominator: bigint) => Number((2n * numerator + denominator) / (2n * denominator))

/** The period rate is `annualPpm` over this. */
export const rateDivisor = ({ periodsPerYear }: Rate) => BigInt(MILLION * periodsPerYear)

export const interestOn = (baseMinor: number, rate: Rate, { count, over }: Periods = ONE_PERIOD) => {
  const product = baseMinor * rate.annualPpm * count
  const divisor = MILLION * rate.periodsPerYear * over
  // Ordinary numbers are exact up to here and far quicker, and each shortening reprices every installment to come.
  return product < 2 ** 51
    ? Math.floor((2 * product + divisor) / (2 * divisor))
    : divide(BigInt(baseMinor) * BigInt(rate.annualPpm * count), BigInt(divisor))
}

/** How one charge earns its interest, day by day. */
export interface Accrual {
  rate: Rate
  from: string
  to: string
  periods: Periods
  baseMinor: number
  carriedMinor: number
  /** Principal that was paid off within these days, times the days for which it had earned. */
  paidOffMinorDays: number
}

/** The interest earned by a day, rounded once. */
export const earnedBy = ({ rate, from, to, periods, baseMinor, carriedMinor, paidOffMinorDays }: Accrual, day: string) => {
  if (day <= from) {
    return carriedMinor
  }
  const minorDays = BigInt(baseMinor) * BigInt(daysBetween(from, day < to ? day : to)) + BigInt(paidOffMinorDays)
  const divisor = rateDivisor(rate) * BigInt(periods.over * daysBetween(from, to))
  return carriedMinor + divide(minorDays * BigInt(rate.annualPpm * periods.count), divisor)
}

/** The same accrual for only its days from this one on. */
export const accrualFrom = (accrual: Accrual, from: string): Accrual | undefined => {
  const { to, periods: { count, over } } = accrual
  const periods = { count: count * daysBetween(from, to), over: over * daysBetween(accrual.from, to) }
  return from < to ? { ...accrual, from, periods } : undefined
}

export const earnedInAll = (accrual: Accrual) => (accrual.paidOffMinorDays === 0
  ? accrual.carriedMinor + interestOn(accrual.baseMinor, accrual.rate, accrual.periods)
  : earnedBy(accrual, accrual.to))
