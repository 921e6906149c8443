import { z } from 'zod'
import { idSchema, instantSchema } from '../common'
import { turnSchema } from '../deal'
import { attachmentSchema } from '../document'
import { installmentSchema, ledgerStandingSchema } from '../ledger'
import { restraintFields } from '../safety'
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

const loanProposalSchema = loanRevisionSchema.extend({ id: idSchema, by: loanRoleSchema, note: z.string().optional() })
export type LoanProposal = z.infer<typeof loanProposalSchema>

const rhythmSchema = z.object({
  countsFrom: day.describe('Due dates are whole intervals from this day'),
  paymentMinor: z.int().optional().describe('The regular payment, where there are several'),
})
export type LoanRhythm = z.infer<typeof rhythmSchema>

export const loanSchema = z.object({
  id: idSchema,
  creatorId: idSchema,
  lenderId: idSchema.optional(),
  borrowerId: idSchema.optional(),
  role: loanRoleSchema.describe('The creator’s role'),
  ...loanTermsSchema.shape,
  ...ledgerStandingSchema.shape,
  earlierTerms: loanTermsSchema.optional().describe('On a pending offer that was edited, each term as it was before its last change'),
  rhythm: rhythmSchema.optional(),
  additions: z.array(z.object({ on: day, amountMinor: z.int() })).optional().describe('Money lent later, which amountMinor includes'),
  state: loanStateSchema,
  termsVersion: z.int(),
  timeZone: z.string(),
  recurringOverdue: z.boolean(),
  fundsSentOn: day.optional(),
  fundsDisputed: z.boolean(),
  files: z.array(attachmentSchema).describe('Proofs and receipts that belong to no repayment'),
  proposal: loanProposalSchema.extend({ installments: z.array(installmentSchema), balanceMinor: z.int() }).optional()
    .describe('With the installments and the balance that accepting it gives'),
  settleUp: z.object({ id: idSchema, by: loanRoleSchema }).optional().describe('A proposal to settle up includes this loan'),
  closedAlone: z.boolean().optional().describe('The borrower closed it after the lender had left'),
  viewerRole: loanRoleSchema,
  other: profileSchema.optional().describe('Absent until a share link is claimed'),
  actions: z.array(loanActionSchema).describe('What the viewer may do now'),
  turns: z.array(z.object({ role: loanRoleSchema, turn: turnSchema })).describe('Whom the loan waits for today'),
  canNudge: z.boolean(),
  ...restraintFields,
  inviteId: idSchema.optional(),
  invite: z.object({ token: z.string(), url: z.string(), expiresAt: instantSchema }).optional(),
  agreementId: idSchema.optional(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
}).meta({ id: 'Loan' })
export type Loan = z.infer<typeof loanSchema>

/** What a loan's card shows. */
export const loanRowSchema = loanSchema.pick({
  id: true,
  state: true,
  title: true,
  currency: true,
  amountMinor: true,
  today: true,
  balanceMinor: true,
  paidMinor: true,
  forgivenMinor: true,
  markedMinor: true,
  overdueMinor: true,
  next: true,
  viewerRole: true,
  other: true,
  turns: true,
  fundsDisputed: true,
  closedAlone: true,
  createdAt: true,
  updatedAt: true,
}).extend({ invite: z.object({ expiresAt: instantSchema }).optional() }).meta({ id: 'LoanRow' })
export type LoanRow = z.infer<typeof loanRowSchema>

export const owedSumsSchema = z.object({ currency: z.string(), youOweMinor: z.int(), owedToYouMinor: z.int() })

/** Balances of the loans being repaid. Currencies are never added together. */
export const loanTotalsSchema = z.object({
  currencies: z.array(owedSumsSchema),
  people: z.array(owedSumsSchema.extend({ person: profileSchema })),
}).meta({ id: 'LoanTotals' })
export type LoanTotals = z.infer<typeof loanTotalsSchema>
