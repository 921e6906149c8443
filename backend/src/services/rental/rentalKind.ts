import {
  afterChanges,
  endedAs,
  isRentalOpen,
  leaveRental,
  lendsDocuments,
  rentalFacts,
  rentalMoves,
  rentalRoles,
  rentalStage,
  signRental,
} from '@slr/rules'
import type { RentalRecord } from '@/models/Rental'
import type { DealBehaviour } from '@/services/deal/kinds'
import { roleIn } from './findRental'
import { catchUp, saveRental, saveWithEvent } from './saveRental'

export const rentalKind: DealBehaviour<RentalRecord> = {
  wake: async (tx, before) => {
    const facts = await catchUp(tx, before)
    return facts.rental === before && saveRental(tx, before, facts)
  },

  leave: (tx, before, userId) => {
    const facts = rentalFacts(before, tx.now)
    return saveRental(tx, before, afterChanges(facts, leaveRental(facts, roleIn(before, userId))))
  },

  stage: (rental, now) => rentalStage(rentalFacts(rental, now)),

  end: (tx, before, outcome) => saveRental(tx, before, afterChanges(rentalFacts(before, tx.now), endedAs(before, outcome))),

  restrain: async (tx, stored, restraints) => {
    const before = await catchUp(tx, stored)
    const facts = afterChanges(before, { restraints, proposal: undefined })
    return before.rental.proposal
      ? (await saveWithEvent(tx, before.rental, facts, { type: 'proposal_ended' }, null)).rental
      : saveRental(tx, before.rental, facts)
  },

  isOpen: (rental, now) => isRentalOpen(rentalFacts(rental, now)),

  lendsDocuments: (rental, now) => lendsDocuments(rentalFacts(rental, now)),

  outcome: (rental, now) => rentalFacts(rental, now).rental.outcome,

  canSign: (rental, now) => {
    const facts = rentalFacts(rental, now)
    return rentalRoles.some((role) => rentalMoves.actions(facts, role).includes('sign'))
  },

  sign: (tx, before, userId) => {
    const signed = signRental(rentalFacts(before, tx.now), roleIn(before, userId))
    return saveWithEvent(tx, before, signed, { type: 'agreement_signed', data: { termsVersion: before.termsVersion } }, userId)
  },
}
