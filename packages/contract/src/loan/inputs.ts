import { z } from 'zod'
import { currencySchema, daySchema, idSchema, lineSchema, textSchema, timeZoneSchema } from '../common'
import { usernameSchema } from '../user'

export const MAX_INSTALLMENTS = 360
export const MAX_GRACE_DAYS = 30
export const MAX_LOAN_PROOFS = 5

export const loanRoleSchema = z.enum(['lender', 'borrower'])
export type LoanRole = z.infer<typeof loanRoleSchema>

export const loanIntervalSchema = z.enum(['week', 'two_weeks', 'month'])
export type LoanInterval = z.infer<typeof loanIntervalSchema>

// The rules bound an amount, because their refusal states the limit in the loan's currency.
const amountSchema = z.int()
const installmentCountSchema = z.int().min(1).max(MAX_INSTALLMENTS)
const graceDaysSchema = z.int().min(0).max(MAX_GRACE_DAYS)

const termsShape = {
  title: lineSchema(80).optional().describe('What the loan is for'),
  amountMinor: amountSchema,
  currency: currencySchema,
  startDate: daySchema,
  dueDate: daySchema.optional().describe('For a loan of one payment, in place of a count and an interval'),
  installmentCount: installmentCountSchema.optional(),
  interval: loanIntervalSchema.optional(),
  lateFeeMinor: amountSchema,
  graceDays: graceDaysSchema,
  alreadyFunded: z.boolean().optional().describe('The money changed hands before the loan was entered'),
  priorPayments: z.array(z.object({ amountMinor: amountSchema, paidOn: daySchema })).max(MAX_INSTALLMENTS).optional(),
}

/** What one person offers the other: either one due date, or a count and an interval. */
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
  firstDueDate: daySchema,
  installmentCount: installmentCountSchema,
  interval: loanIntervalSchema,
  lateFeeMinor: amountSchema,
  graceDays: graceDaysSchema,
}).partial()
export type LoanRevision = z.output<typeof loanRevisionSchema>

const move = z.object({ termsVersion: z.int().optional().describe('The version on screen; an older one is refused') })
const noted = move.extend({ note: textSchema(280).optional() })
const proofIds = z.array(idSchema).max(MAX_LOAN_PROOFS)
const proven = noted.extend({ proofIds: proofIds.optional() })
const paymentId = idSchema.optional().describe('One payment; without it, those waiting on this installment')
const answer = move.extend({ proposalId: idSchema.optional() })

/** The body of each move, by the last word of its path. */
export const loanMoveSchemas = {
  edit: move.extend(z.object(termsShape).partial().shape),
  approve: move,
  decline: noted,
  cancel: noted,
  'funds-sent': proven,
  'funds-not-received': noted,
  'withdraw-funds': noted,
  'funds-received': proven,
  paid: proven.extend({ amountMinor: amountSchema.optional() }),
  confirm: proven.extend({ paymentId }),
  'not-received': noted.extend({ paymentId }),
  retract: move.extend({ paymentId }),
  record: proven.extend({ amountMinor: amountSchema.optional(), paidOn: daySchema.optional() }),
  void: noted.extend({ paymentId }),
  'waive-fee': move,
  attach: move.extend({ proofIds: proofIds.min(1), paymentId: idSchema.optional() }),
  forgive: noted,
  propose: noted.extend(loanRevisionSchema.shape),
  'accept-terms': answer,
  'decline-terms': answer,
  'withdraw-terms': answer,
}
export type LoanAction = keyof typeof loanMoveSchemas
export type LoanMoveBody<Action extends LoanAction> = z.output<(typeof loanMoveSchemas)[Action]>

export const loanActionSchema = z.enum(Object.keys(loanMoveSchemas) as LoanAction[])
