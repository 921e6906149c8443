import { z } from 'zod'
import { currencySchema, daySchema, idSchema, lineSchema, textSchema, timeZoneSchema } from '../common'
import { ledgerMoveSchemas, moveSchema, notedMoveSchema, provenMoveSchema } from '../ledger'
import { usernameSchema } from '../user'

export const MAX_INSTALLMENTS = 360
export const MAX_GRACE_DAYS = 30
export const MAX_RATE_PPM = 360_000

export const loanRoleSchema = z.enum(['lender', 'borrower'])
export type LoanRole = z.infer<typeof loanRoleSchema>

export const loanIntervalSchema = z.enum(['week', 'two_weeks', 'four_weeks', 'month', 'quarter', 'year'])
export type LoanInterval = z.infer<typeof loanIntervalSchema>

// The rules bound an amount, because their refusal states the limit in the loan's currency.
const amountSchema = z.int()
const graceDaysSchema = z.int().min(0).max(MAX_GRACE_DAYS)

const changeableShape = {
  firstDueDate: daySchema.optional(),
  installmentCount: z.int().min(1).max(MAX_INSTALLMENTS).optional(),
  installmentMinor: amountSchema.optional().describe('An amount per payment, in place of a count. The last takes what is left.'),
  interval: loanIntervalSchema.optional(),
  onDemand: z.boolean().optional().describe('No due date'),
  lateFeeMinor: amountSchema,
  graceDays: graceDaysSchema,
  otherTerms: textSchema(2000).optional().describe('Free text that goes into the agreement'),
}

const termsShape = {
  title: lineSchema(80).optional().describe('What the loan is for'),
  amountMinor: amountSchema,
  currency: currencySchema,
  startDate: daySchema,
  dueDate: daySchema.optional().describe('For a loan of one payment, in place of an interval'),
  ...changeableShape,
  annualRatePpm: z.int().min(0).max(MAX_RATE_PPM).optional().describe('Fixed yearly interest in millionths: 4% is 40000'),
  alreadyFunded: z.boolean().optional().describe('The money changed hands before the loan was entered'),
  priorPayments: z.array(z.object({ amountMinor: amountSchema, paidOn: daySchema })).max(MAX_INSTALLMENTS).optional(),
}

/** What one person offers the other: one due date, an interval with a count or an amount, or no due date. */
export const loanTermsSchema = z.object({ ...termsShape, lateFeeMinor: amountSchema.default(0), graceDays: graceDaysSchema.default(0) })
export type LoanTerms = z.output<typeof loanTermsSchema>

export const newLoanSchema = loanTermsSchema.extend({
  role: loanRoleSchema.describe('The creator’s role'),
  counterpartyUsername: usernameSchema.optional(),
  shareLink: z.boolean().optional(),
  timeZone: timeZoneSchema.optional(),
})
export type NewLoan = z.output<typeof newLoanSchema>

/** New terms for the unpaid part. What is left out stays as it is. */
export const loanRevisionSchema = z.object({
  ...changeableShape,
  skipIndex: z.int().min(0).describe('This installment and all later ones move one interval'),
  extraMinor: amountSchema.describe('More money lent, which has changed hands'),
}).partial()
export type LoanRevision = z.output<typeof loanRevisionSchema>

const answer = moveSchema.extend({ proposalId: idSchema.optional() })

/** The body of each move. */
export const loanMoveSchemas = {
  edit: moveSchema.extend({ ...z.object(termsShape).partial().shape, firstDueDate: daySchema.nullish().describe('null removes it') }),
  approve: moveSchema,
  decline: notedMoveSchema,
  cancel: notedMoveSchema,
  'funds-sent': provenMoveSchema,
  'funds-not-received': notedMoveSchema,
  'withdraw-funds': notedMoveSchema,
  'funds-received': provenMoveSchema,
  ...ledgerMoveSchemas,
  propose: notedMoveSchema.extend(loanRevisionSchema.shape),
  'accept-terms': answer,
  'decline-terms': answer,
  'withdraw-terms': answer,
  close: notedMoveSchema,
  reopen: moveSchema,
}
export type LoanAction = keyof typeof loanMoveSchemas
export type LoanMoveBody<Action extends LoanAction> = z.output<(typeof loanMoveSchemas)[Action]>

export const loanActionSchema = z.enum(Object.keys(loanMoveSchemas) as LoanAction[])
