import { Schema } from 'mongoose'
import type { Attachment, ListingType } from '@slr/contract'
import type { RentalFacts } from '@slr/rules'
import { Deal, type DealRecord } from './Deal'

/** A rental keeps its own copy of the listing's terms, so that it outlives any edit or deletion. */
export interface RentalRecord extends DealRecord, RentalFacts {
  kind: 'rental'
  listingId: string
  title: string
  type: ListingType
  photoKey: string
  locationText: string
  message: string
  docIds: string[]
  /** One for each document, proof and receipt. */
  attachments: Attachment[]
}

const schema = new Schema<RentalRecord>({
  listingId: String,
  ownerId: String,
  renterId: String,
  title: String,
  type: String,
  photoKey: String,
  locationText: String,
  startDate: String,
  endDate: String,
  priceMinor: Number,
  currency: String,
  period: String,
  totalMinor: Number,
  depositMinor: Number,
  step: String,
  outcome: String,
  paymentDisputed: Boolean,
  depositOutcome: String,
  closingNote: String,
  message: String,
  docIds: [String],
  proofIds: [String],
  receiptIds: [String],
  attachments: [{ _id: false, id: String, kind: String, contentType: String }],
}, { autoIndex: false, autoCreate: false })
schema.index({ listingId: 1, open: 1, renterId: 1 })

export const Rental = Deal.discriminator<RentalRecord>('rental', schema)
