import { z } from 'zod'
import { daySchema, idSchema, instantSchema, pageQuerySchema, textSchema } from '../common'
import { problem } from '../issues'

export const rentalRoleSchema = z.enum(['owner', 'renter'])
export type RentalRole = z.infer<typeof rentalRoleSchema>

export const depositOutcomeSchema = z.enum(['returned', 'partly_returned', 'kept'])
export type DepositOutcome = z.infer<typeof depositOutcomeSchema>

export const MAX_RENTAL_FILES = 10

const fileIdsSchema = z.array(idSchema).max(MAX_RENTAL_FILES).overwrite((ids) => [...new Set(ids)])

const stay = { listingId: idSchema, startDate: daySchema, endDate: daySchema, message: textSchema(1000).default('') }

export const rentalRequestSchema = z.object({
  ...stay,
  linkToken: z.string().max(200).optional(),
  docIds: fileIdsSchema.default([]),
  totalMinor: z.int().optional().describe('The total that the renter saw. The request is refused if it has changed.'),
  depositMinor: z.int().optional().describe('The deposit that the renter saw. The request is refused if it has changed.'),
  listingUpdatedAt: instantSchema.optional().describe('The listing’s `updatedAt` as the renter saw it, which covers all its other terms'),
})
export type RentalRequest = z.output<typeof rentalRequestSchema>

export const rentalOfferSchema = z.object({
  ...stay,
  counterpartyUsername: z.string().trim().max(100).optional(),
  shareLink: z.boolean().optional(),
  priceMinor: z.int().optional().describe('In place of the listing’s price'),
  depositMinor: z.int().optional().describe('In place of the listing’s deposit'),
  paidUntil: daySchema.optional().describe('For a tenancy that is already running: rent due on or before this day is paid'),
  depositPaid: z.boolean().optional().describe('For a tenancy that is already running: the owner holds the deposit'),
})
export type RentalOffer = z.output<typeof rentalOfferSchema>

const versioned = z.object({ termsVersion: z.int().optional() })
export const rentalNoteSchema = versioned.extend({ note: textSchema(500).optional() })
const withPhotos = rentalNoteSchema.extend({ photoIds: fileIdsSchema.optional() })
const payment = rentalNoteSchema.extend({ amountMinor: z.int().optional(), paidOn: daySchema.optional() })
const onProposal = versioned.extend({ proposalId: idSchema.optional() })
const onSettlement = withPhotos.extend({ keptMinor: z.int().optional().describe('The amount kept, as the renter saw it') })

/** What each of a rental's own moves takes. */
export const rentalMoveSchemas = {
  approve: versioned,
  accept_offer: versioned.extend({ docIds: fileIdsSchema.optional() }),
  decline: rentalNoteSchema,
  cancel: rentalNoteSchema,
  reprice: versioned.extend({ priceMinor: z.int().optional(), depositMinor: z.int().optional() })
    .refine((body) => (body.priceMinor ?? body.depositMinor) !== undefined, { path: ['priceMinor'], error: problem('required') }),
  payment_proof: payment.extend({ proofIds: fileIdsSchema.optional(), payToId: idSchema.optional() }),
  confirm_payment: payment.extend({ paymentId: idSchema.optional() }),
  payment_not_received: rentalNoteSchema.extend({ paymentId: idSchema.optional() }),
  add_receipt: versioned.extend({ receiptIds: fileIdsSchema.min(1) }),
  handover: withPhotos,
  undo_handover: rentalNoteSchema,
  handover_not_received: rentalNoteSchema,
  confirm_receipt: withPhotos,
  add_condition: withPhotos,
  propose: rentalNoteSchema.extend({
    endDate: daySchema.optional(),
    priceMinor: z.int().optional().describe('A new rent, which only the owner can propose'),
    from: daySchema.optional().describe('The rent day from which the new rent holds'),
  }),
  accept_terms: onProposal,
  decline_terms: onProposal,
  withdraw_terms: onProposal,
  returned: withPhotos,
  not_returned: rentalNoteSchema,
  close: withPhotos.extend({
    depositKeptMinor: z.int().optional().describe('What the owner keeps of `heldMinor`. The rest is given back.'),
    towardRentMinor: z.int().optional().describe('The part of what is kept that pays unpaid rent'),
    depositOutcome: depositOutcomeSchema.optional().describe('`returned` keeps nothing and `kept` keeps the whole deposit'),
  }),
  deposit_agree: onSettlement,
  deposit_disagree: onSettlement,
  deposit_not_received: rentalNoteSchema,
}
export type RentalMoveName = keyof typeof rentalMoveSchemas
export type RentalMoveBody<Action extends RentalMoveName> = z.output<(typeof rentalMoveSchemas)[Action]>

export const rentalListQuerySchema = pageQuerySchema.extend({ role: rentalRoleSchema.optional(), listingId: idSchema.optional() })
export type RentalListQuery = z.output<typeof rentalListQuerySchema>
