import { useMemo } from 'react'
import type { Rental } from '@slr/contract'
import { rentalChargeName, wholeStanding } from '@slr/rules'
import { rentalService } from '@/services/rentalService'
import { showDeal } from '@/stores/queries'
import type { LedgerView } from './ledger/view'
import { useFormat } from './useFormat'

/** A rental's ledger, for the rows and dialogs that it shares with loans. */
export const useRentalView = (rental: Rental) => {
  const { language, locale } = useFormat()
  return useMemo((): LedgerView => {
    const { id, updatedAt, currency, role, actions, open, outcome, termsVersion } = rental
    return {
      kind: 'rental',
      dealId: id,
      updatedAt,
      currency,
      standing: wholeStanding(rental),
      side: role === 'renter' ? 'payer' : 'receiver',
      other: role === 'renter' ? rental.owner : rental.renter,
      actions,
      isOpen: open,
      statusOf: ({ status, forgivenMinor }) => (outcome ? 'not_owed' : status === 'confirmed' && forgivenMinor > 0 ? 'forgiven' : status),
      nameOf: (line) => rentalChargeName(rental, line, language, locale),
      readLedger: () => rentalService.ledger(id),
      send: async (action, body, index = 0) => showDeal(await rentalService.moveLedger(action, id, index, { ...body, termsVersion })),
    }
  }, [rental, language, locale])
}
