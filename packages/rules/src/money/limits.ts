import { invalidField } from '@slr/contract'
import type { Problem, TextValues } from '@slr/lang'
import { currencyDecimals } from './currencies'

// Counted in a currency's smallest unit in real use, which is the whole unit where the subunit no longer circulates.
const MOST_UNITS = 10_000_000
const withoutCoins = new Set('AFN ALL COP HUF IDR IQD IRR KPW LAK LBP MGA MMK PKR SOS SYP YER'.split(' '))

let raised: Record<string, number> = {}

/** Takes the limits that a server's operator has raised, in minor units by currency. */
export const raiseAmountLimits = (limits: Record<string, number>) => {
  raised = limits
}

/** The most that a person can type. */
export const maxAmountMinor = (currency: string) =>
  Math.max(raised[currency] ?? 0, withoutCoins.has(currency) ? MOST_UNITS * 10 ** currencyDecimals(currency) : MOST_UNITS)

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
  const maxMinor = maxAmountMinor(currency)
  const largest = maxMinor / 10 ** currencyDecimals(currency)
  // Spaces between thousands read the same in every language.
  const max = `${String(largest).replace(/\B(?=(\d{3})+$)/g, '\u00a0')}\u00a0${currency}`
  if (minor > maxMinor) {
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
