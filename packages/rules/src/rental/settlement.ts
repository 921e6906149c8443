import { invalidField, Refusal, type DepositOutcome, type RentalMoveBody, type RentalSettlement } from '@slr/contract'
import { appendEntries } from '../ledger'
import { plainAmount } from '../money'
import { idsOf, type RentalEffects } from './effect'
import { depositOf, heldByOwner, type RentalFacts } from './facts'
import type { StoredRental } from './record'

/** In a word, what became of the money held. */
export const depositOutcomeOf = ({ settlement, depositOutcome }: StoredRental): DepositOutcome | undefined => {
  if (!settlement) {
    return depositOutcome
  }
  return settlement.keptMinor === 0 ? 'returned' : settlement.returnedMinor === 0 ? 'kept' : 'partly_returned'
}

/** Closes a rental on a settlement. What it keeps for unpaid rent becomes a payment. */
export const settled = ({ rental, standing, today }: RentalFacts, settlement?: RentalSettlement): Partial<StoredRental> => {
  const amountMinor = Math.min(settlement?.towardRentMinor ?? 0, standing.balanceMinor - standing.markedMinor)
  const setOff = {
    type: 'paid',
    source: 'set_off',
    id: `kept-${rental.ledger.entries.length}`,
    index: standing.next?.index,
    amountMinor,
    paidOn: today,
  } as const
  return {
    settlement,
    step: rental.outcome ? rental.step : 'closed',
    proposal: undefined,
    ledger: amountMinor > 0 ? appendEntries(rental.ledger, [setOff], today) : rental.ledger,
  }
}

const checkPart = (field: string, minor: number, maxMinor: number, currency: string) => {
  if (minor < 0) {
    throw invalidField(field, 'amount_negative')
  }
  if (minor > maxMinor) {
    throw invalidField(field, 'rental_kept_too_high', { max: `${plainAmount(maxMinor, currency)}\u00a0${currency}` })
  }
}

const keptIn = ({ depositKeptMinor, depositOutcome }: RentalMoveBody<'close'>, depositMinor: number) =>
  depositKeptMinor ?? (depositOutcome && { returned: 0, kept: depositMinor, partly_returned: undefined }[depositOutcome])

const answerWith = (answer: 'agreed' | 'disagreed'): RentalEffects<'deposit_agree'>['deposit_agree'] => (facts, { body, files }) => {
  const { settlement } = facts.rental
  if (!settlement || (body.keptMinor ?? settlement.keptMinor) !== settlement.keptMinor) {
    throw new Refusal('stale_terms')
  }
  return {
    changes: settled(facts, { ...settlement, answer, answerNote: body.note, answerFiles: files }),
    data: { amountMinor: settlement.keptMinor, note: body.note, proofIds: idsOf(files) },
  }
}

export const settlementEffects: RentalEffects<'close' | 'deposit_agree' | 'deposit_disagree' | 'deposit_not_received'> = {
  close: (facts, { role, body, files }) => {
    const { rental, standing, today } = facts
    const { note, towardRentMinor = 0 } = body
    const data = { note, proofIds: idsOf(files) }
    const closingNote = rental.outcome ? rental.closingNote : note
    const heldMinor = heldByOwner(facts)
    const keptMinor = keptIn(body, rental.outcome ? heldMinor : depositOf(standing)?.paidMinor ?? 0) ?? (heldMinor > 0 ? undefined : 0)
    if (keptMinor === undefined) {
      throw invalidField('depositKeptMinor', 'rental_outcome_needed')
    }
    checkPart('depositKeptMinor', keptMinor, heldMinor, rental.currency)
    checkPart('towardRentMinor', towardRentMinor, rental.outcome ? 0 : Math.min(keptMinor, standing.balanceMinor), rental.currency)
    if (keptMinor > 0 && !note) {
      throw invalidField('note', 'rental_reason_needed')
    }

    const settlement: RentalSettlement = {
      by: role,
      on: today,
      keptMinor,
      towardRentMinor,
      returnedMinor: heldMinor - keptMinor,
      note,
      files,
    }
    if (keptMinor === 0) {
      // A cancelled rental needs the record even of nothing, since a mark that nobody can answer would keep it open.
      const changes = settled(facts, heldMinor > 0 || rental.outcome ? settlement : undefined)
      return { changes: { ...changes, closingNote }, data: { ...data, ...heldMinor > 0 && { amountMinor: heldMinor } } }
    }
    const changes = rental.departed ? settled(facts, { ...settlement, answer: 'unanswered' }) : { settlement, proposal: undefined }
    return {
      changes: { ...changes, closingNote },
      event: rental.departed ? 'rental_closed' : 'rental_deposit_kept',
      data: { ...data, amountMinor: keptMinor },
    }
  },

  deposit_agree: answerWith('agreed'),
  deposit_disagree: answerWith('disagreed'),

  deposit_not_received: ({ rental: { settlement, step, outcome } }, { body: { note } }) => ({
    changes: { settlement: settlement && { ...settlement, answer: 'not_received', answerNote: note }, step: outcome ? step : 'returned' },
    data: { amountMinor: settlement?.returnedMinor, note },
  }),
}
