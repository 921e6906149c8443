import { dayIn, isRentalOpen, rentalOutcome, rentalTurns, signRental } from '@slr/rules'
import type { RentalRecord } from '@/models/Rental'
import type { DealBehaviour } from '@/services/deal/kinds'
import { recordEvent } from '@/services/deal/recordEvent'
import { roleIn } from './findRental'
import { saveRental } from './saveRental'

export const rentalKind: DealBehaviour<RentalRecord> = {
  wake: async (tx, before) => {
    const rental = await saveRental(tx, before, { ...before, outcome: rentalOutcome(before, dayIn(tx.now, before.timeZone)) })
    if (rental.outcome === 'expired') {
      await recordEvent(tx, rental, 'rental_expired', null)
    }
  },

  // Every later step needs both people, so the rental ends where it stands.
  leave: (tx, before) => saveRental(tx, before, before.step === 'returned' ? { ...before, step: 'closed' } : { ...before, outcome: 'cancelled' }),

  isOpen: (rental, now) => isRentalOpen(rental, dayIn(now, rental.timeZone)),

  canSign: (rental, now) => rentalTurns(rental, dayIn(now, rental.timeZone)).some(({ turn }) => turn === 'sign_agreement'),

  sign: async (tx, before, userId) => {
    const rental = await saveRental(tx, before, signRental(before, roleIn(before, userId), dayIn(tx.now, before.timeZone)))
    await recordEvent(tx, rental, 'agreement_signed', userId, { termsVersion: rental.termsVersion })
  },
}
