import type { Ledger, LedgerFact, StoredLedger } from '@slr/contract'
import { creditsOf } from './credits'
import { agreedCharges, appendEntries, isNewTerms, sumOf } from './entries'

export type Correction = NonNullable<StoredLedger['correction']>

/** All that has been charged, interest aside. */
export const principalOf = (ledger: StoredLedger) => {
  const since = ledger.entries.map(({ type }) => type).lastIndexOf('rescheduled')
  return sumOf(agreedCharges(ledger), ({ amountMinor, interestMinor = 0 }) => amountMinor - interestMinor)
    + sumOf(ledger.entries.slice(since + 1), (entry) => (entry.type === 'adjusted' ? entry.amountMinor : 0))
}

const factsOf = (ledger: Ledger, { paymentId, reliefId, amountMinor, paidOn, principalMinor, charges }: Correction): LedgerFact[] => {
  if (principalMinor !== undefined) {
    // Terms that were agreed since the mistake stand.
    return [charges && !ledger.entries.some(isNewTerms)
      ? { type: 'restated', charges }
      : { type: 'adjusted', amountMinor: principalMinor - principalOf(ledger) }]
  }
  const credit = creditsOf(ledger).find(({ id }) => id === (paymentId ?? reliefId))
  return credit ? [{ type: 'corrected', id: credit.id, amountMinor: amountMinor ?? credit.amountMinor, paidOn: paidOn ?? credit.paidOn }] : []
}

/** The ledger with a correction in force. */
export const withCorrection = (ledger: Ledger, correction: Correction, today: string): Ledger =>
  appendEntries({ ...ledger, correction: undefined }, factsOf(ledger, correction), today)
