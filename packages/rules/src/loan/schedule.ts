import { invalidField, type Charge, type LoanInterval, type Rate } from '@slr/contract'
import { daysBetween, nthRepeat } from '../calendar'
import { defined, dueOn, type FeeTerms } from '../ledger'
import { divide, interestOn, rateDivisor, type Periods } from '../ledger/interest'
import { plainAmount } from '../money'

const periodsPerYear: Record<LoanInterval, number> = { week: 52, two_weeks: 26, four_weeks: 13, month: 12, quarter: 4, year: 1 }

/** A loan of one date counts in months. */
export const rateOf = (annualPpm = 0, interval: LoanInterval = 'month'): Rate | undefined =>
  (annualPpm > 0 ? { annualPpm, periodsPerYear: periodsPerYear[interval] } : undefined)

/** The days that are whole intervals from one day. Each has a slot, which is 0 for that day. */
export interface Grid {
  countsFrom: string
  interval: LoanInterval
}

export const dayAt = ({ countsFrom, interval }: Grid, slot: number) => nthRepeat(countsFrom, interval, slot)

/** The last slot that is not after a day. */
export const slotOf = (grid: Grid, day: string) => {
  let slot = Math.floor(daysBetween(grid.countsFrom, day) * periodsPerYear[grid.interval] / 365)
  while (dayAt(grid, slot) > day) {
    slot--
  }
  while (dayAt(grid, slot + 1) <= day) {
    slot++
  }
  return slot
}

/** A part period is weighted by its days. */
const periodsUntil = (grid: Grid, from: string, slot: number): Periods => {
  const next = slotOf(grid, from) + 1
  const length = daysBetween(dayAt(grid, next - 1), dayAt(grid, next))
  return { count: Math.max(0, (slot - next) * length + daysBetween(from, dayAt(grid, next))), over: length }
}

/** How a sum is to be repaid. */
export interface Plan extends FeeTerms {
  principalMinor: number
  currency: string
  /** Absent where there is no due date. */
  grid?: Grid
  /** The slots of the first installments. Any further ones follow the last, one interval apart. */
  slots: number[]
  /** With an amount per payment, this is the most there can be, and the last takes what is left. */
  count?: number
  paymentMinor?: number
  maxCount: number
  rate?: Rate
  /** The day from which the sum earns interest. */
  from: string
  /** Interest from before that day, which joins the first installment. */
  carriedMinor?: number
}

const annuityOf = (principalMinor: number, count: number, rate: Rate) => {
  const [ppm, divisor] = [BigInt(rate.annualPpm), rateDivisor(rate)]
  let [grown, plain] = [1n, 1n]
  for (let n = 0; n < count; n++) {
    grown *= divisor + ppm
    plain *= divisor
  }
  return divide(BigInt(principalMinor) * ppm * grown, divisor * (grown - plain))
}

/** Splits the sum into installments. It gives up past the most that there can be. */
const split = (plan: Plan, paymentMinor: number) => {
  const { grid, slots, count, rate, maxCount } = plan
  const slotAt = (n: number) => slots[n] ?? (slots[slots.length - 1] ?? 0) + n - slots.length + 1
  const charges: Charge[] = []
  let [leftMinor, from] = [plan.principalMinor, plan.from]
  do {
    const id = charges.length
    const dueDate = grid && dayAt(grid, slotAt(id))
    const charge: Charge = { id, kind: 'principal', amountMinor: 0, ...dueOn(dueDate, plan) }
    let shareMinor = paymentMinor
    if (rate && grid && dueDate) {
      const periods: Periods = id === 0 ? periodsUntil(grid, from, slotAt(0)) : { count: slotAt(id) - slotAt(id - 1), over: 1 }
      const earnedMinor = interestOn(leftMinor, rate, periods)
      const carriedMinor = (id === 0 && plan.carriedMinor) || undefined
      // With an annuity, the first installment takes the difference that an odd first period makes.
      shareMinor -= plan.paymentMinor === undefined && id === 0 ? interestOn(leftMinor, rate) : earnedMinor
      charge.interestMinor = earnedMinor + (carriedMinor ?? 0)
      if (from < dueDate) {
        Object.assign(charge, { earnsFrom: from, baseMinor: leftMinor })
        Object.assign(charge, periods.count !== periods.over && { periods }, carriedMinor && { carriedMinor })
        from = dueDate
      }
    }
    const principalMinor = id + 1 === count ? leftMinor : Math.max(0, Math.min(shareMinor, leftMinor))
    charge.amountMinor = principalMinor + (charge.interestMinor ?? 0)
    charges.push(charge)
    leftMinor -= principalMinor
  } while (leftMinor > 0 && charges.length <= maxCount)
  return charges
}

const paymentTooSmall = (plan: Plan) => {
  let [low, high] = [1, 2 * plan.principalMinor]
  while (low < high) {
    const middle = Math.floor((low + high) / 2)
    const fits = split({ ...plan, count: undefined, paymentMinor: middle }, middle).length <= plan.maxCount
    low = fits ? low : middle + 1
    high = fits ? middle : high
  }
  return invalidField('installmentMinor', 'loan_payment_too_small', { min: `${plainAmount(low, plan.currency)}\u00a0${plan.currency}` })
}

/** The charges of a plan, numbered from 0, and their regular size. Refuses a plan that would never end or make an empty installment. */
export const buildCharges = (plan: Plan) => {
  const { principalMinor, count = 1, rate, maxCount } = plan
  if (plan.paymentMinor !== undefined) {
    const charges = split(plan, plan.paymentMinor)
    if (charges.length > maxCount) {
      throw paymentTooSmall(plan)
    }
    return { charges, paymentMinor: plan.paymentMinor }
  }
  // Where only fees are left, they move to one date.
  if (Math.max(principalMinor, 1) < count) {
    throw invalidField('installmentCount', 'loan_split_too_small', { max: Math.max(principalMinor, 1) })
  }
  const paymentMinor = rate ? annuityOf(principalMinor, count, rate) : Math.floor(principalMinor / count)
  return defined({ charges: split({ ...plan, count }, paymentMinor), paymentMinor: count > 1 ? paymentMinor : undefined })
}
