import type { Charge, Ledger, LedgerFact, StoredLedger } from '@slr/contract'
import { creditsOf } from './credits'
import { agreedCharges, appendEntries, defined, firstCharges, isNewTerms, sumOf } from './entries'

export type Correction = NonNullable<StoredLedger['correction']>

/** All that has been charged, interest aside. */
export const principalOf = (ledger: StoredLedger) => {
  const since = ledger.entries.map(({ type }) => type).lastIndexOf('rescheduled')
  return sumOf(agreedCharges(ledger), ({ amountMinor, interestMinor = 0 }) => amountMinor - interestMinor)
    + sumOf(ledger.entries.slice(since + 1), (entry) => (entry.type === 'adjusted' ? entry.amountMinor : 0))
}

/** A charge that a payment or waiver names stays, with nothing on it, so that the history keeps its meaning. */
const withNamed = (ledger: Ledger, charges: Charge[]) => {
  const count = Math.max(...creditsOf(ledger).map(({ index = -1 }) => index + 1))
  const emptied = firstCharges(ledger).slice(charges.length, Math.max(count, 0))
    .map(({ id, kind, dueDate, graceEndsOn }): Charge => defined({ id, kind, dueDate, graceEndsOn, amountMinor: 0, lateFeeMinor: 0 }))
  return [...charges, ...emptied]
}

const factsOf = (ledger: Ledger, { paymentId, reliefId, amountMinor, paidOn, principalMinor, charges }: Correction): LedgerFact[] => {
  if (principalMinor !== undefined) {
    // Terms that were agreed since the mistake stand.
    return [charges && !ledger.entries.some(isNewTerms)
      ? { type: 'restated', charges: withNamed(ledger, charges) }
      : { type: 'adjusted', amountMinor: principalMinor - principalOf(ledger) }]
  }
  const credit = creditsOf(ledger).find(({ id }) => id === (paymentId ?? reliefId))
  return credit
    ? [{ type: 'corrected', id: credit.id, amountMinor: amountMinor ?? credit.amountMinor, paidOn: paidOn ?? credit.paidOn }]
    : []
}

/** The ledger with a correction in force. */
export const withCorrection = (ledger: Ledger, correction: Correction, today: string): Ledger =>
  appendEntries({ ...ledger, correction: undefined }, factsOf(ledger, correction), today)
