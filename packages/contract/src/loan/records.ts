import { z } from 'zod'
import { idSchema, instantSchema } from '../common'
import { turnSchema } from '../deal'
import { attachmentSchema } from '../document'
import { profileSchema } from '../user'
import { loanActionSchema, loanRevisionSchema, loanRoleSchema, loanTermsSchema } from './inputs'

const day = z.iso.date()

export const loanStateSchema = z.enum([
  'draft',
  'pending',
  'approved',
  'declined',
  'funds_sent',
  'funds_received',
  'repaying',
  'completed',
  'cancelled',
])
export type LoanState = z.infer<typeof loanStateSchema>

export const installmentSchema = z.object({
  index: z.int(),
  dueDate: day,
  graceEndsOn: day.describe('The last day on which a payment carries no fee'),
  amountMinor: z.int(),
  status: z.enum(['due', 'paid_marked', 'confirmed', 'overdue']),
  proofIds: z.array(idSchema),
  lateFeeApplied: z.boolean(),
  feeMinor: z.int().describe('The late fee as it was added'),
  feeAddedOn: day.optional(),
  waivedMinor: z.int(),
  paidMinor: z.int(),
  forgivenMinor: z.int(),
  owedMinor: z.int().describe('Still to pay, fee included, less confirmed payments only'),
  markedMinor: z.int().describe('The part of owedMinor that waits for confirmation'),
}).meta({ id: 'Installment' })
export type Installment = z.infer<typeof installmentSchema>

export const loanPaymentSchema = z.object({
  id: idSchema,
  index: z.int().optional().describe('The installment that it was made on'),
  amountMinor: z.int(),
  paidOn: day,
  source: z.enum(['marked', 'recorded', 'prior']).describe('Marked by the borrower, recorded by the lender, or made before the loan was entered'),
  status: z.enum(['marked', 'confirmed', 'not_received', 'withdrawn']),
  note: z.string().optional(),
  files: z.array(attachmentSchema),
  parts: z.array(z.object({ index: z.int(), principalMinor: z.int(), feeMinor: z.int() })).describe('What it covers'),
}).meta({ id: 'LoanPayment' })
export type LoanPayment = z.infer<typeof loanPaymentSchema>

/** What follows from the terms, the ledger and today. paid + forgiven + balance = amount + fees. */
export const loanStandingSchema = z.object({
  today: day.describe('Today in the loan’s time zone'),
  installments: z.array(installmentSchema),
  payments: z.array(loanPaymentSchema),
  feesMinor: z.int().describe('Late fees, less those waived'),
  paidMinor: z.int(),
  forgivenMinor: z.int(),
  balanceMinor: z.int().describe('Still to pay, less confirmed payments only'),
  markedMinor: z.int().describe('The part of the balance that waits for confirmation'),
  overdueMinor: z.int().describe('Past its grace and not marked as paid'),
  overpaidMinor: z.int().describe('Confirmed beyond all that was owed'),
  next: z.object({ index: z.int(), dueDate: day, amountMinor: z.int() }).optional().describe('The first installment left to mark'),
})
export type LoanStanding = z.infer<typeof loanStandingSchema>

export const loanProposalSchema = loanRevisionSchema.extend({ id: idSchema, by: loanRoleSchema, note: z.string().optional() })
export type LoanProposal = z.infer<typeof loanProposalSchema>

export const loanSchema = z.object({
  id: idSchema,
  creatorId: idSchema,
  lenderId: idSchema.optional(),
  borrowerId: idSchema.optional(),
  role: loanRoleSchema.describe('The creator’s role'),
  ...loanTermsSchema.shape,
  ...loanStandingSchema.shape,
  state: loanStateSchema,
  termsVersion: z.int(),
  timeZone: z.string(),
  recurringOverdue: z.boolean(),
  fundsSentOn: day.optional(),
  fundsDisputed: z.boolean(),
  files: z.array(attachmentSchema).describe('Proofs and receipts that belong to no repayment'),
  proposal: loanProposalSchema.optional(),
  viewerRole: loanRoleSchema,
  other: profileSchema.optional().describe('Absent until a share link is claimed'),
  actions: z.array(loanActionSchema).describe('What the viewer may do now'),
  turns: z.array(z.object({ role: loanRoleSchema, turn: turnSchema })).describe('Whom the loan waits for today'),
  inviteId: idSchema.optional(),
  invite: z.object({ token: z.string(), url: z.string(), expiresAt: instantSchema }).optional(),
  agreementId: idSchema.optional(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
}).meta({ id: 'Loan' })
export type Loan = z.infer<typeof loanSchema>

const sums = z.object({ currency: z.string(), youOweMinor: z.int(), owedToYouMinor: z.int() })

/** Balances of the loans being repaid. Currencies are never added together. */
export const loanTotalsSchema = z.object({
  currencies: z.array(sums),
  people: z.array(sums.extend({ person: profileSchema })),
}).meta({ id: 'LoanTotals' })
export type LoanTotals = z.infer<typeof loanTotalsSchema>
