import { z } from 'zod'
import { idSchema, instantSchema } from '../common'
import { attachmentSchema } from '../document'

const day = z.iso.date()

export const sideSchema = z.enum(['payer', 'receiver'])
export type Side = z.infer<typeof sideSchema>

export const chargeKindSchema = z.enum(['principal', 'rent', 'deposit'])

const chargeSchema = z.object({
  id: z.int().describe('Its index among the installments, for good'),
  kind: chargeKindSchema,
  amountMinor: z.int().describe('Interest included'),
  dueDate: day.optional().describe('Without one it is never overdue'),
  graceEndsOn: day.optional(),
  lateFeeMinor: z.int(),
  interestMinor: z.int().optional(),
  earnsFrom: day.optional().describe('Its interest is earned from this day to its due date'),
  baseMinor: z.int().optional().describe('The principal that earns it'),
  periods: z.object({ count: z.int(), over: z.int() }).optional()
    .describe('How many periods those days make, as a fraction; one if absent'),
  carriedMinor: z.int().optional().describe('The part of its interest that was earned before earnsFrom'),
}).meta({ id: 'Charge' })
export type Charge = z.infer<typeof chargeSchema>

const rateSchema = z.object({ annualPpm: z.int(), periodsPerYear: z.int() })
export type Rate = z.infer<typeof rateSchema>

export const correctionSchema = z.object({
  id: idSchema,
  by: sideSchema,
  paymentId: idSchema.optional(),
  reliefId: idSchema.optional(),
  amountMinor: z.int().optional().describe('0: it never happened'),
  paidOn: day.optional(),
  principalMinor: z.int().optional(),
  note: z.string().optional(),
})

export const paymentSourceSchema = z.enum(['marked', 'recorded', 'prior', 'set_off'])
  .describe('Marked by the payer, recorded by the receiver, made before the deal was entered, or set off against another debt')
export const paymentStatusSchema = z.enum(['marked', 'confirmed', 'not_received', 'withdrawn'])
export const reliefKindSchema = z.enum(['waiver', 'forgiveness'])
export const shownPayToSchema = z.array(z.object({ label: z.string(), value: z.string() }))
  .describe('The payment details that the payer was shown')

const fact = <Type extends string, Shape extends z.ZodRawShape>(type: Type, shape: Shape) => z.object({ type: z.literal(type), ...shape })

const factSchema = z.discriminatedUnion('type', [
  fact('paid', {
    id: idSchema,
    source: paymentSourceSchema,
    index: z.int().optional(),
    amountMinor: z.int(),
    paidOn: day,
    shorten: z.boolean().optional(),
    note: z.string().optional(),
    files: z.array(attachmentSchema).optional(),
    payTo: shownPayToSchema.optional(),
  }),
  fact('relieved', { id: idSchema, kind: reliefKindSchema, index: z.int().optional(), amountMinor: z.int() }),
  fact('answered', {
    id: idSchema,
    status: paymentStatusSchema,
    amountMinor: z.int().optional(),
    paidOn: day.optional(),
    note: z.string().optional(),
  }),
  fact('corrected', { id: idSchema, amountMinor: z.int(), paidOn: day }),
  fact('disagreed', { correction: correctionSchema, note: z.string().optional() }),
  fact('attached', { paymentId: idSchema.optional(), files: z.array(attachmentSchema) }),
  fact('rescheduled', {
    charges: z.array(chargeSchema),
    rate: rateSchema.optional(),
    restartsInterest: z.boolean().optional(),
  }),
  fact('fee_terms', { indexes: z.array(z.int()), lateFeeMinor: z.int(), graceDays: z.int() }),
  fact('restated', { charges: z.array(chargeSchema) }).describe('The first charges as they should have been'),
  fact('adjusted', { amountMinor: z.int() }).describe('Added to the last charge, or taken from the last ones'),
  fact('given_back', { amountMinor: z.int(), keptMinor: z.int() })
    .describe('What the receiver gave back and kept of money that they held. A negative amount did not arrive, and is held again.'),
  fact('sealed', {}).describe('Nothing before it can be undone without consent'),
])
export type LedgerFact = z.infer<typeof factSchema>

export const ledgerEntryTypes = factSchema.options.map(({ shape }) => shape.type.value)

const entrySchema = z.intersection(factSchema, z.object({
  on: day.describe('The day of the entry in the deal’s zone'),
  at: instantSchema.optional().describe('Where it can be undone'),
}))
export type LedgerEntry = z.infer<typeof entrySchema>

const storedSchema = z.object({
  charges: z.array(chargeSchema).describe('As first agreed'),
  rate: rateSchema.optional(),
  entries: z.array(entrySchema).describe('Only ever appended'),
  correction: correctionSchema.extend({ charges: z.array(chargeSchema).optional() }).optional().describe('Waits for an answer'),
})
export type StoredLedger = z.infer<typeof storedSchema>

/** What one person owes another, with all that its standing on any day follows from. */
export const ledgerSchema = storedSchema.extend({
  currency: z.string(),
  stage: z.enum(['offered', 'running', 'dropped']),
  firstDay: day.describe('No payment is dated before it'),
  owedFrom: day.optional().describe('No fee falls where grace ended before it. Until there is one, no interest is earned.'),
  offeredOn: day.optional().describe('A charge already past on this day carries its fee all the same'),
  stoppedOn: day.optional().describe('The receiver left, which stops fees and interest'),
}).meta({ id: 'Ledger' })
export type Ledger = z.infer<typeof ledgerSchema>
