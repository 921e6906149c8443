import { z } from 'zod'
import { currencyDecimals, isCurrency, maxAmountMinor, raiseAmountLimits } from '@slr/rules'
import { readSettings } from './env'

// With 360 installments, interest and fees, every sum stays an exact integer.
const HIGHEST_MINOR = 1e13

const limitSchema = z.string().transform((pair) => pair.split(/\s*:\s*/))
  .pipe(z.tuple([
    z.string().toUpperCase().refine(isCurrency, 'must name current currencies, as in INR:10000000,NGN:100000000'),
    z.string('must give each currency a limit, as in INR:10000000').regex(/^\d+$/, 'must give limits in whole units, in digits alone'),
  ]))
  .transform(([currency, units]) => [currency, Number(units) * 10 ** currencyDecimals(currency)] as const)
  .refine(([currency, minor]) => minor >= maxAmountMinor(currency), 'can only raise a limit')
  .refine(([, minor]) => minor <= HIGHEST_MINOR, `can raise a limit to at most ${HIGHEST_MINOR} minor units`)

const { AMOUNT_LIMITS } = readSettings(z.object({
  AMOUNT_LIMITS: z.string().default('').transform((list) => list.split(/\s*,\s*/).filter(Boolean)).pipe(z.array(limitSchema)),
}))

/** The limits on typed amounts that the operator has raised, in minor units by currency. */
export const amountLimits = Object.fromEntries(AMOUNT_LIMITS)

raiseAmountLimits(amountLimits)
