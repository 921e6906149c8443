import { invalidField, Refusal, type Ledger, type LedgerStanding } from '@slr/contract'
import { checkAmount } from '../money'
import { principalOf, withCorrection, type Correction } from './corrections'
import { confirmedPart } from './credits'
import { checkPaidOn, type Effects, type LedgerMove } from './effect'
import { checkRoomFor, defined, entriesOf } from './entries'

// Each keeps a whole schedule.
const MAX_RESTATEMENTS = 10

const ofPrincipal = (ledger: Ledger, principalMinor: number, { body, restate }: LedgerMove<'correct'>) => {
  if (!restate || (body.paymentId ?? body.reliefId ?? body.amountMinor ?? body.paidOn) !== undefined) {
    throw invalidField('principalMinor', 'correction_one_thing')
  }
  checkAmount('principalMinor', principalMinor, ledger.currency)
  if (principalMinor === principalOf(ledger)) {
    throw invalidField('principalMinor', 'correction_changes_nothing')
  }
  return { principalMinor, charges: entriesOf(ledger, 'restated').length < MAX_RESTATEMENTS ? restate(principalMinor) : undefined }
}

const ofCredit = (ledger: Ledger, { payments, reliefs }: LedgerStanding, { body, today }: LedgerMove<'correct'>) => {
  const { paymentId, reliefId } = body
  if (Boolean(paymentId) === Boolean(reliefId)) {
    throw invalidField('paymentId', 'correction_one_thing')
  }
  const relief = reliefs.find(({ id }) => id === reliefId)
  const payment = payments.find(({ id }) => id === paymentId)
  const credit = payment ?? (relief && { status: 'confirmed' as const, amountMinor: relief.amountMinor, paidOn: relief.on })
  if (!credit) {
    throw new Refusal('not_found')
  }
  if (payment?.source === 'set_off') {
    throw new Refusal('wrong_state', 'set_off_whole')
  }
  const { amountMinor = credit.amountMinor } = body
  const paidOn = (payment && amountMinor > 0 && body.paidOn) || credit.paidOn
  if (amountMinor !== credit.amountMinor) {
    checkAmount('amountMinor', amountMinor, ledger.currency, { allowZero: true })
  }
  if (paidOn !== credit.paidOn) {
    checkPaidOn('paidOn', paidOn, ledger.firstDay, today)
  } else if (amountMinor === confirmedPart(credit)) {
    throw invalidField(body.amountMinor === undefined && body.paidOn ? 'paidOn' : 'amountMinor', 'correction_changes_nothing')
  }
  return { paymentId, reliefId, amountMinor, paidOn }
}

const correctionNamed = ({ correction }: Ledger, correctionId?: string) => {
  if (!correction || (correctionId && correctionId !== correction.id)) {
    throw new Refusal('stale_terms', 'correction_gone')
  }
  return correction
}

const balanceLeft = ({ correction, balanceMinor }: LedgerStanding) => ({ amountMinor: correction?.afterMinor ?? balanceMinor })

export const correctionEffects: Effects<'correct' | 'accept-correction' | 'decline-correction' | 'withdraw-correction'> = {
  correct: (ledger, standing, move) => {
    const { body: { principalMinor, note }, newId, side, alone, today } = move
    const subject = principalMinor === undefined ? ofCredit(ledger, standing, move) : ofPrincipal(ledger, principalMinor, move)
    const correction: Correction = defined({ id: newId, by: side, ...subject, note: note || undefined })
    checkRoomFor(ledger, [{ type: 'disagreed', correction }])
    return alone
      ? { ledger: withCorrection(ledger, correction, today), event: 'corrected_alone', data: balanceLeft }
      : { ledger: { ...ledger, correction }, data: balanceLeft }
  },

  'accept-correction': (ledger, _, { body, today }) =>
    ({ ledger: withCorrection(ledger, correctionNamed(ledger, body.correctionId), today), data: balanceLeft }),

  'decline-correction': (ledger, standing, { body }) => {
    const { charges: _planned, ...correction } = correctionNamed(ledger, body.correctionId)
    return {
      ledger: { ...ledger, correction: undefined },
      facts: [{ type: 'disagreed', correction, note: body.note }],
      data: balanceLeft(standing),
    }
  },

  'withdraw-correction': (ledger, _, { body }) => {
    correctionNamed(ledger, body.correctionId)
    return { ledger: { ...ledger, correction: undefined } }
  },
}
