import { invalidField, Refusal, type DepositOutcome, type LedgerFact, type RentalMoveBody, type RentalSettlement } from '@slr/contract'
import { appendEntries } from '../ledger'
import { plainAmount } from '../money'
import { idsOf, type RentalEffects } from './effect'
import { depositOf, heldByOwner, type RentalFacts } from './facts'
import type { StoredRental } from './record'

type Settled = Pick<StoredRental, 'settlement' | 'earlierSettlements'>

/** Oldest first. There are several only where a correction reopened the rental. */
export const settlementsOf = ({ settlement, earlierSettlements = [] }: Settled) => earlierSettlements.concat(settlement ?? [])

/** In a word, what became of the money held. */
export const depositOutcomeOf = (rental: StoredRental): DepositOutcome | undefined => {
  const [first] = settlementsOf(rental)
  if (rental.depositOutcome || !first) {
    return rental.depositOutcome
  }
  return first.keptMinor === 0 ? 'returned' : first.returnedMinor === 0 ? 'kept' : 'partly_returned'
}

/** A settlement in the ledger. What it keeps for unpaid rent becomes a payment. */
const entriesFor = ({ rental, standing, today }: RentalFacts, { keptMinor, returnedMinor, towardRentMinor }: RentalSettlement) => {
  const amountMinor = Math.min(towardRentMinor, standing.balanceMinor - standing.markedMinor)
  const id = `kept-${rental.ledger.entries.length}`
  const setOff: LedgerFact = { type: 'paid', source: 'set_off', id, index: standing.next?.index, amountMinor, paidOn: today }
  const givenBack: LedgerFact = { type: 'given_back', amountMinor: returnedMinor, keptMinor }
  return amountMinor > 0 ? [setOff, givenBack] : [givenBack]
}

/** Closes a rental, on a settlement if anything was held. */
export const settled = (facts: RentalFacts, settlement?: RentalSettlement): Partial<StoredRental> => ({
  settlement,
  step: facts.rental.outcome ? facts.rental.step : 'closed',
  proposal: undefined,
  ledger: appendEntries(facts.rental.ledger, settlement ? entriesFor(facts, settlement) : [], facts.today),
})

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
      // Changing the amount keeps the photos, unless new ones come with it.
      files: files.length === 0 && keptMinor > 0 ? rental.settlement?.files ?? [] : files,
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

  deposit_not_received: ({ rental: { settlement, step, outcome, ledger }, today }, { body: { note } }) => ({
    changes: settlement && {
      settlement: { ...settlement, answer: 'not_received', answerNote: note },
      step: outcome ? step : 'returned',
      ledger: appendEntries(ledger, [{ type: 'given_back', amountMinor: -settlement.returnedMinor, keptMinor: 0 }], today),
    },
    data: { amountMinor: settlement?.returnedMinor, note },
  }),
}
