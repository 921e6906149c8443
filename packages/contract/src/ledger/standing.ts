import { z } from 'zod'
import { idSchema, instantSchema } from '../common'
import { attachmentSchema } from '../document'
import { chargeKindSchema, correctionSchema, paymentSourceSchema, paymentStatusSchema, reliefKindSchema, shownPayToSchema } from './stored'

const day = z.iso.date()
const undoUntil = instantSchema.optional().describe('Until then the receiver can undo it alone')

export const installmentSchema = z.object({
  index: z.int().describe('It never changes, so after new terms the installments may not be in date order'),
  kind: chargeKindSchema,
  dueDate: day.optional().describe('Absent where there is no due date'),
  graceEndsOn: day.optional().describe('The last day on which a payment carries no fee'),
  amountMinor: z.int(),
  interestMinor: z.int().describe('The part of amountMinor that is interest'),
  status: z.enum(['due', 'paid_marked', 'confirmed', 'overdue']),
  proofIds: z.array(idSchema),
  lateFeeApplied: z.boolean(),
  feeMinor: z.int().describe('The late fee as it was added'),
  feeAddedOn: day.optional(),
  unpaidFeeMinor: z.int(),
  comingFeeMinor: z.int().describe('The fee that it can still get'),
  waivedMinor: z.int(),
  paidMinor: z.int(),
  forgivenMinor: z.int(),
  owedMinor: z.int().describe('Still to pay, fee included, less confirmed payments only'),
  markedMinor: z.int().describe('The part of owedMinor that waits for confirmation'),
}).meta({ id: 'Installment' })
export type Installment = z.infer<typeof installmentSchema>

export const paymentSchema = z.object({
  id: idSchema,
  index: z.int().optional().describe('The installment that it was made on'),
  amountMinor: z.int(),
  paidOn: day,
  markedOn: day.optional(),
  claimed: z.object({ amountMinor: z.int(), paidOn: day }).optional().describe('As first entered, where that differs'),
  source: paymentSourceSchema,
  status: paymentStatusSchema,
  shorten: z.boolean().optional(),
  note: z.string().optional(),
  reason: z.string().optional().describe('Given with "Not received", or with a later day'),
  disputed: z.boolean().optional()
    .describe('Not received, and the payer has yet to react; or confirmed for a later day, whose fee is still to pay'),
  undoUntil,
  payTo: shownPayToSchema.optional(),
  files: z.array(attachmentSchema),
  parts: z.array(z.object({ index: z.int(), principalMinor: z.int(), interestMinor: z.int(), feeMinor: z.int() }))
    .describe('What it covers'),
}).meta({ id: 'Payment' })
export type Payment = z.infer<typeof paymentSchema>

const reliefSchema = z.object({ id: idSchema, kind: reliefKindSchema, index: z.int().optional(), amountMinor: z.int(), on: day, undoUntil })
export type Relief = z.infer<typeof reliefSchema>

/** What follows from a ledger and today. paid + forgiven + balance = what was charged + interest + fees. */
export const ledgerStandingSchema = z.object({
  today: day.describe('Today in the deal’s time zone'),
  installments: z.array(installmentSchema),
  payments: z.array(paymentSchema),
  reliefs: z.array(reliefSchema).describe('Waivers and forgiveness'),
  correction: correctionSchema.extend({ beforeMinor: z.int(), afterMinor: z.int() }).optional()
    .describe('Waits for an answer; with the balance before and after'),
  disagreements: z.array(correctionSchema.extend({ declinedOn: day, answer: z.string().optional() })).describe('Declined corrections'),
  interestMinor: z.int().describe('Earned up to today'),
  totalInterestMinor: z.int().describe('Over the whole schedule'),
  feesMinor: z.int().describe('Late fees, less those waived'),
  paidMinor: z.int(),
  forgivenMinor: z.int(),
  balanceMinor: z.int().describe('What would clear it today, less confirmed payments only'),
  markedMinor: z.int().describe('The part of the balance that waits for confirmation'),
  overdueMinor: z.int().describe('Past its grace and not marked as paid'),
  overpaidMinor: z.int().describe('Confirmed beyond all that was owed'),
  next: z.object({ index: z.int(), dueDate: day.optional(), amountMinor: z.int() }).optional()
    .describe('The first installment left to mark'),
})
export type LedgerStanding = z.infer<typeof ledgerStandingSchema>
