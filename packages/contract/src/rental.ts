import { z } from 'zod'
import { daySchema, idSchema, instantSchema, pageOf, pageQuerySchema, textSchema } from './common'
import { attachmentSchema } from './document'
import { endpoint } from './endpoint'
import { problem } from './issues'
import { listingTypeSchema, periodSchema } from './listing'
import { profileSchema } from './user'

export const rentalEventTypes = [
  'rental_requested',
  'rental_approved',
  'rental_declined',
  'rental_cancelled',
  'rental_expired',
  'rental_repriced',
  'rental_payment_proof',
  'rental_payment_confirmed',
  'rental_payment_not_received',
  'rental_receipt_added',
  'rental_handover',
  'rental_receipt_confirmed',
  'rental_returned',
  'rental_closed',
] as const
export type RentalEventType = (typeof rentalEventTypes)[number]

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
const outcomeSchema = z.enum(['declined', 'cancelled', 'expired'])
export type RentalOutcome = z.infer<typeof outcomeSchema>

const roleSchema = z.enum(['owner', 'renter'])
export type RentalRole = z.infer<typeof roleSchema>

const actionSchema = z.enum([
  'approve',
  'decline',
  'cancel',
  'reprice',
  'sign',
  'payment_proof',
  'confirm_payment',
  'payment_not_received',
  'add_receipt',
  'handover',
  'confirm_receipt',
  'returned',
  'close',
])
export type RentalAction = z.infer<typeof actionSchema>

export const depositOutcomes = ['returned', 'partly_returned', 'kept'] as const
export type DepositOutcome = (typeof depositOutcomes)[number]

export const MAX_RENTAL_FILES = 10

/** A rental as the lists show it. The terms are a copy of the listing's. */
export const rentalSummarySchema = z.object({
  id: idSchema,
  listingId: idSchema,
  ownerId: idSchema,
  renterId: idSchema,
  role: roleSchema,
  owner: profileSchema,
  renter: profileSchema,
  title: z.string(),
  type: listingTypeSchema,
  /** The listing's cover when the request was sent. */
  photoKey: z.string(),
  locationText: z.string(),
  startDate: daySchema,
  endDate: daySchema,
  timeZone: z.string(),
  priceMinor: z.int(),
  currency: z.string(),
  period: periodSchema,
  periods: z.int(),
  totalMinor: z.int(),
  depositMinor: z.int(),
  termsVersion: z.int(),
  signedBy: z.array(idSchema),
  step: z.enum(rentalSteps),
  outcome: outcomeSchema.optional(),
  /** The owner answered "Not received" to the last proof. */
  paymentDisputed: z.boolean(),
  depositOutcome: z.enum(depositOutcomes).optional(),
  /** Why it was declined or cancelled, or the owner's note on closing. */
  closingNote: z.string().optional(),
  message: z.string(),
  docIds: z.array(idSchema),
  proofIds: z.array(idSchema),
  receiptIds: z.array(idSchema),
  agreementId: idSchema.optional(),
  /** What the viewer may do now. */
  actions: z.array(actionSchema),
  /** Who has to act for the rental to move on. */
  waitingFor: z.array(roleSchema),
  createdAt: instantSchema,
  updatedAt: instantSchema,
}).meta({ id: 'RentalSummary' })
export type RentalSummary = z.infer<typeof rentalSummarySchema>

export const rentalSchema = rentalSummarySchema.extend({
  /** The documents, proofs and receipts that the viewer may open. */
  attachments: z.array(attachmentSchema),
  /** Absent unless the viewer may see them. */
  protectedDetails: z.string().optional(),
}).meta({ id: 'Rental' })
export type Rental = z.infer<typeof rentalSchema>

const fileIdsSchema = z.array(idSchema).max(MAX_RENTAL_FILES).overwrite((ids) => [...new Set(ids)])

export const rentalRequestSchema = z.object({
  listingId: idSchema,
  linkToken: z.string().max(200).optional(),
  startDate: daySchema,
  endDate: daySchema,
  message: textSchema(1000).default(''),
  docIds: fileIdsSchema.default([]),
  /** The total that the renter was shown. The request is refused if the price has changed since. */
  totalMinor: z.int().optional(),
})
export type RentalRequest = z.output<typeof rentalRequestSchema>

const versioned = z.object({ termsVersion: z.int().optional() })
export const rentalNoteSchema = versioned.extend({ note: textSchema(500).optional() })

export const rentalPriceSchema = versioned.extend({ priceMinor: z.int().optional(), depositMinor: z.int().optional() })
  .refine((body) => body.priceMinor !== undefined || body.depositMinor !== undefined, { path: ['priceMinor'], error: problem('required') })

export const rentalClosingSchema = rentalNoteSchema.extend({ depositOutcome: z.enum(depositOutcomes).optional() })

export const rentalListQuerySchema = pageQuerySchema.extend({ role: roleSchema.optional() })
export type RentalListQuery = z.output<typeof rentalListQuerySchema>

const move = { method: 'post', access: 'account', body: versioned, response: rentalSchema } as const

export const rentalApi = {
  create: endpoint({
    method: 'post',
    path: '/rentals',
    access: 'member',
    summary: 'Ask to rent a listing',
    body: rentalRequestSchema,
    response: rentalSchema,
    status: 201,
  }),
  list: endpoint({
    method: 'get',
    path: '/rentals',
    access: 'account',
    summary: 'List your rentals, as renter and as owner',
    query: rentalListQuerySchema,
    response: pageOf(rentalSummarySchema),
  }),
  get: endpoint({ method: 'get', path: '/rentals/:id', access: 'account', summary: 'Read a rental', response: rentalSchema }),
  reprice: endpoint({
    ...move,
    method: 'patch',
    path: '/rentals/:id',
    summary: 'Change the price or deposit before any payment proof, which voids the signatures',
    body: rentalPriceSchema,
  }),
  approve: endpoint({ ...move, path: '/rentals/:id/approve', summary: 'Approve a request and reserve its dates' }),
  decline: endpoint({ ...move, path: '/rentals/:id/decline', summary: 'Decline a request', body: rentalNoteSchema }),
  cancel: endpoint({ ...move, path: '/rentals/:id/cancel', summary: 'Cancel a rental before the handover', body: rentalNoteSchema }),
  paymentProof: endpoint({
    ...move,
    path: '/rentals/:id/payment-proof',
    summary: 'Give proof of payment',
    body: versioned.extend({ proofIds: fileIdsSchema.min(1) }),
  }),
  confirmPayment: endpoint({ ...move, path: '/rentals/:id/confirm-payment', summary: 'Confirm that the payment arrived' }),
  paymentNotReceived: endpoint({ ...move, path: '/rentals/:id/not-received', summary: 'Say that the payment has not arrived', body: rentalNoteSchema }),
  addReceipt: endpoint({
    ...move,
    path: '/rentals/:id/receipts',
    summary: 'Add receipts or other supporting files',
    body: versioned.extend({ receiptIds: fileIdsSchema.min(1) }),
  }),
  handover: endpoint({ ...move, path: '/rentals/:id/handover', summary: 'Record the handover' }),
  confirmReceipt: endpoint({ ...move, path: '/rentals/:id/confirm-receipt', summary: 'Confirm that you received what you rented' }),
  returned: endpoint({ ...move, path: '/rentals/:id/returned', summary: 'Record the return' }),
  close: endpoint({ ...move, path: '/rentals/:id/close', summary: 'Close a rental, noting what happened to the deposit', body: rentalClosingSchema }),
}
