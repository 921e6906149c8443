import { z } from 'zod'
import { daySchema, idSchema, instantSchema } from '../common'
import { turnSchema } from '../deal'
import { attachmentSchema } from '../document'
import { installmentSchema, ledgerActions, ledgerStandingSchema } from '../ledger'
import { billingSchema, listingTypeSchema, periodSchema } from '../listing'
import { restraintFields } from '../safety'
import { profileSchema, trackRecordSchema } from '../user'
import { depositOutcomeSchema, rentalMoveSchemas, rentalRoleSchema, type RentalMoveName } from './inputs'

/** The steps in order. A rental's `step` is the last one that it has completed. */
export const rentalSteps = [
  'requested',
  'approved',
  'agreement_signed',
  'payment_proof',
  'payment_confirmed',
  'handover',
  'receipt_confirmed',
  'returned',
  'closed',
] as const
export type RentalStep = (typeof rentalSteps)[number]

/** How a rental ended early. Its step stays where it was. */
export const rentalOutcomeSchema = z.enum(['declined', 'cancelled', 'expired'])
export type RentalOutcome = z.infer<typeof rentalOutcomeSchema>

const actionSchema = z.enum([...Object.keys(rentalMoveSchemas) as RentalMoveName[], ...ledgerActions, 'sign'])
export type RentalAction = z.infer<typeof actionSchema>

const proposalSchema = z.object({
  id: idSchema,
  by: rentalRoleSchema,
  endDate: daySchema.optional(),
  priceMinor: z.int().optional(),
  from: daySchema.optional(),
  note: z.string().optional(),
})
export type RentalProposal = z.infer<typeof proposalSchema>

const conditionSchema = z.object({
  at: z.enum(['handover', 'return']),
  by: rentalRoleSchema,
  on: daySchema,
  note: z.string().optional(),
  files: z.array(attachmentSchema),
})
export type RentalCondition = z.infer<typeof conditionSchema>

export const settlementAnswerSchema = z.enum(['agreed', 'disagreed', 'unanswered', 'not_received'])

/** What became of the money that the owner held. keptMinor + returnedMinor is all of it. */
const settlementSchema = z.object({
  by: rentalRoleSchema.describe('The renter only where the owner has deleted their account'),
  on: daySchema,
  keptMinor: z.int(),
  towardRentMinor: z.int().describe('The part of keptMinor that pays unpaid rent'),
  returnedMinor: z.int(),
  note: z.string().optional(),
  files: z.array(attachmentSchema),
  answer: settlementAnswerSchema.optional(),
  answerNote: z.string().optional(),
  answerFiles: z.array(attachmentSchema).optional(),
})
export type RentalSettlement = z.infer<typeof settlementSchema>

/** What a card in a list shows. The terms are a copy of the listing's. */
export const rentalSummarySchema = z.object({
  id: idSchema,
  listingId: idSchema,
  ownerId: idSchema,
  renterId: idSchema.optional().describe('Absent until an offer’s link is claimed'),
  role: rentalRoleSchema,
  owner: profileSchema,
  renter: profileSchema.optional(),
  title: z.string(),
  type: listingTypeSchema,
  photoKey: z.string().describe('The listing’s cover when the request was sent'),
  startDate: daySchema,
  endDate: daySchema,
  priceMinor: z.int(),
  rentMinor: z.int().describe('The price in force today, after any new rent'),
  currency: z.string(),
  period: periodSchema,
  billing: billingSchema,
  totalMinor: z.int().describe('All the rent, without the deposit or fees'),
  depositMinor: z.int(),
  termsVersion: z.int(),
  step: z.enum(rentalSteps),
  outcome: rentalOutcomeSchema.optional(),
  open: z.boolean().describe('False once nothing is left to do or to pay'),
  offered: z.boolean().describe('The owner offered it'),
  late: z.boolean().describe('Past its day of return and not returned'),
  rivals: z.int().optional().describe('For the owner of a request: how many others ask for some of its days'),
  ...ledgerStandingSchema.pick({ balanceMinor: true, overdueMinor: true, next: true }).shape,
  waitingFor: z.array(rentalRoleSchema).describe('Who has to act today for the rental to move on'),
  createdAt: instantSchema,
  updatedAt: instantSchema,
}).meta({ id: 'RentalSummary' })
export type RentalSummary = z.infer<typeof rentalSummarySchema>

const rentSchema = installmentSchema.extend({ startDate: daySchema, endDate: daySchema.describe('The first day that it leaves out') })
export type RentInstallment = z.infer<typeof rentSchema>

export const rentalSchema = rentalSummarySchema.extend({
  ...ledgerStandingSchema.shape,
  installments: z.array(rentSchema).describe('The rent, in date order'),
  deposit: installmentSchema.optional(),
  moveInMinor: z.int().describe('What is neither paid nor marked of the first rent and the deposit'),
  heldMinor: z.int().describe('What the owner has yet to account for: the deposit and any credit, or all that was paid if cancelled'),
  locationText: z.string(),
  timeZone: z.string(),
  periods: z.int(),
  rentDay: z.int().optional(),
  lateFeeMinor: z.int(),
  graceDays: z.int(),
  rentChanges: z.array(z.object({ from: daySchema, priceMinor: z.int() })),
  pickUpTime: z.string().optional(),
  returnTime: z.string().optional(),
  houseRules: z.string().optional(),
  signedBy: z.array(idSchema),
  paymentDisputed: z.boolean().describe('The owner answered "Not received" to the last payment before the handover'),
  handoverDisputed: z.boolean(),
  datesTaken: z.boolean().describe('It was declined because its dates went to someone else or were blocked'),
  stillOut: z.boolean().optional().describe('For the owner of a request: another renter is late with the return'),
  trackRecord: trackRecordSchema.optional().describe('The other party’s, for whoever has to answer the request or offer'),
  proposal: proposalSchema.extend({ totalMinor: z.int(), balanceMinor: z.int(), overpaidMinor: z.int() }).optional(),
  conditions: z.array(conditionSchema),
  settlement: settlementSchema.optional(),
  earlierSettlements: z.array(settlementSchema).optional().describe('Those made before a correction left the owner with more'),
  depositOutcome: depositOutcomeSchema.optional(),
  closingNote: z.string().optional().describe('Why it was declined or cancelled, or the note on closing'),
  message: z.string(),
  docIds: z.array(idSchema),
  proofIds: z.array(idSchema),
  receiptIds: z.array(idSchema),
  attachments: z.array(attachmentSchema).describe('The documents, proofs and receipts that the viewer may open'),
  protectedDetails: z.string().optional().describe('Absent unless the viewer may see them'),
  agreementId: idSchema.optional(),
  invite: z.object({ token: z.string(), url: z.string(), expiresAt: instantSchema }).optional(),
  actions: z.array(actionSchema).describe('What the viewer may do now'),
  turns: z.array(z.object({ role: rentalRoleSchema, turn: turnSchema })).describe('Whom the rental waits for today'),
  canNudge: z.boolean(),
  ...restraintFields,
}).meta({ id: 'Rental' })
export type Rental = z.infer<typeof rentalSchema>
