import { invalidField } from '@slr/contract'
import type { Problem, TextValues } from '@slr/lang'
import { currencyDecimals } from './currencies'

export const MAX_AMOUNT_MINOR = 10_000_000

export interface AmountOptions {
  /** A fee or a deposit may be nothing. */
  allowZero?: boolean
}

export interface AmountProblem {
  problem: Problem
  values?: TextValues
}

/** Why an amount is out of bounds, if it is. */
export const amountProblem = (minor: number, currency: string, { allowZero }: AmountOptions = {}): AmountProblem | undefined => {
  const largest = MAX_AMOUNT_MINOR / 10 ** currencyDecimals(currency)
  // Spaces between thousands read the same in every language.
  const max = `${String(largest).replace(/\B(?=(\d{3})+$)/g, '\u00a0')}\u00a0${currency}`
  if (minor > MAX_AMOUNT_MINOR) {
    return { problem: 'amount_too_high', values: { max } }
  }
  if (minor < 0 || (minor === 0 && !allowZero)) {
    return { problem: minor < 0 ? 'amount_negative' : 'amount_zero', values: { max } }
  }
  return Number.isInteger(minor) ? undefined : { problem: 'whole_number' }
}

/** Refuses an unknown currency, or an amount outside the limits, which it states in that currency. */
export const checkAmount = (field: string, minor: number, currency: string, options?: AmountOptions) => {
  const found = amountProblem(minor, currency, options)
  if (found) {
    throw invalidField(field, found.problem, found.values)
  }
}
