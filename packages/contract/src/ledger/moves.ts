import { z } from 'zod'
import { daySchema, idSchema, textSchema } from '../common'
import { endpoint } from '../endpoint'
import { ledgerSchema } from './stored'

export const MAX_PROOFS = 5

// The rules bound an amount, because their refusal states the limit in the deal's currency.
const amountMinor = z.int().optional()
const paidOn = daySchema.optional()
const proofIds = z.array(idSchema).max(MAX_PROOFS)
const paymentId = idSchema.optional().describe('One payment; without it, those waiting on this installment')
const correctionId = idSchema.optional().describe('The correction on screen; another is refused')

export const moveSchema = z.object({ termsVersion: z.int().optional().describe('The version on screen; an older one is refused') })
export const notedMoveSchema = moveSchema.extend({ note: textSchema(280).optional() })
export const provenMoveSchema = notedMoveSchema.extend({ proofIds: proofIds.optional() })

const payment = provenMoveSchema.extend({
  amountMinor,
  paidOn,
  shorten: z.boolean().optional().describe('What is beyond due shortens the loan, in place of covering the next installments'),
})

/** The body of each move on a ledger. */
export const ledgerMoveSchemas = {
  paid: payment.extend({ payToId: idSchema.optional().describe('The payment details on screen, for the mark to keep') }),
  confirm: provenMoveSchema.extend({ paymentId, amountMinor, paidOn }),
  'not-received': notedMoveSchema.extend({ paymentId }),
  retract: moveSchema.extend({ paymentId }),
  record: payment,
  void: notedMoveSchema.extend({ paymentId }),
  'waive-fee': moveSchema,
  forgive: notedMoveSchema.extend({ amountMinor: amountMinor.describe('Without it, all that is left') }),
  'undo-relief': notedMoveSchema.extend({ reliefId: idSchema.optional().describe('Without it, the latest') }),
  attach: moveSchema.extend({ proofIds: proofIds.min(1), paymentId: idSchema.optional() }),
  correct: notedMoveSchema.extend({
    paymentId: idSchema.optional(),
    reliefId: idSchema.optional(),
    amountMinor: amountMinor.describe('0: it never happened'),
    paidOn,
    principalMinor: z.int().optional().describe('The sum really lent'),
  }),
  'accept-correction': moveSchema.extend({ correctionId }),
  'decline-correction': notedMoveSchema.extend({ correctionId }),
  'withdraw-correction': moveSchema.extend({ correctionId }),
}
export type LedgerAction = keyof typeof ledgerMoveSchemas
export type LedgerMoveBody<Action extends LedgerAction> = z.output<(typeof ledgerMoveSchemas)[Action]>

export const ledgerActions = Object.keys(ledgerMoveSchemas) as LedgerAction[]

/** One route for each move on a ledger, under a deal's path. */
export const ledgerMoveEndpoints = <Base extends string, Answer extends z.ZodType>(base: Base, response: Answer) => {
  const move = <Action extends LedgerAction, Tail extends string>(action: Action, tail: Tail, summary: string) =>
    endpoint({ method: 'post', path: `${base}/${tail}` as const, access: 'account', summary, body: ledgerMoveSchemas[action], response })
  const onInstallment = <Action extends LedgerAction>(action: Action, summary: string) =>
    move(action, `installments/:index/${action}` as const, summary)
  return {
    paid: onInstallment('paid', 'Mark a payment as made'),
    confirm: onInstallment('confirm', 'Confirm a marked payment, or the amount or day that really arrived'),
    'not-received': onInstallment('not-received', 'Say that a marked payment did not arrive'),
    retract: onInstallment('retract', 'Retract your mark'),
    record: onInstallment('record', 'Record money that you received without a mark'),
    void: onInstallment('void', 'Undo your confirmation or recorded payment, within 24 hours'),
    'waive-fee': onInstallment('waive-fee', 'Waive what is unpaid of a late fee'),
    forgive: move('forgive', 'forgive', 'Forgive part or all of what is left'),
    'undo-relief': move('undo-relief', 'undo-relief', 'Undo your waiver or forgiveness, within 24 hours'),
    attach: move('attach', 'attach', 'Add proofs or receipts to the deal or to one payment'),
    correct: move('correct', 'corrections', 'Propose a correction'),
    'accept-correction': move('accept-correction', 'corrections/accept', 'Accept the proposed correction'),
    'decline-correction': move('decline-correction', 'corrections/decline', 'Decline the proposed correction'),
    'withdraw-correction': move('withdraw-correction', 'corrections/withdraw', 'Withdraw your correction'),
  } satisfies Record<LedgerAction, unknown>
}

export const ledgerEndpoint = <Base extends string>(base: Base) => endpoint({
  method: 'get',
  path: `${base}/ledger` as const,
  access: 'account',
  summary: 'Read the charges and entries that the standing follows from',
  response: ledgerSchema,
})

export const statementQuerySchema = z.object({
  format: z.enum(['pdf', 'csv']).default('pdf'),
  locale: z.string().regex(/^[a-z]{2,3}(-[A-Z][a-z]{3})?(-([A-Z]{2}|\d{3}))?$/).optional()
    .describe('Gives a CSV the separator and decimal mark that spreadsheets expect there, such as fr-FR'),
})

export const ledgerEventTypes = [
  'payment_marked',
  'payment_confirmed',
  'payment_amended',
  'payment_not_received',
  'payment_retracted',
  'payment_recorded',
  'payment_undone',
  'receipt_added',
  'fee_waived',
  'loan_forgiven',
  'part_forgiven',
  'relief_undone',
  'correction_proposed',
  'correction_accepted',
  'correction_declined',
  'correction_withdrawn',
  'corrected_alone',
] as const
