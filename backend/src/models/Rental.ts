import { Schema } from 'mongoose'
import {
  billingSchema,
  depositOutcomeSchema,
  listingTypeSchema,
  periodSchema,
  rentalOutcomeSchema,
  rentalRoleSchema,
  rentalSteps,
  settlementAnswerSchema,
  type Attachment,
} from '@slr/contract'
import type { RentalFigures, StoredRental } from '@slr/rules'
import { Deal, type DealRecord } from './Deal'
import { ledgerFields, oneOf, part, required, text, whole } from './shapes'

export interface RentalRecord extends DealRecord, StoredRental {
  kind: 'rental'
  listingId: string
  photoKey: string
  message: string
  /** What the renter sent because the listing requires it. */
  documents: Attachment[]
  /** The link of an offer that nobody has claimed yet. */
  invite?: { id: string, token: string, expiresAt: Date }
  /** Where it stands in its parties' lists. */
  place: number
  summary?: RentalFigures
}

const files = [part({ id: text, kind: text, contentType: text })]
const by = oneOf(rentalRoleSchema.options, true)
const settlement = part({
  by,
  on: text,
  keptMinor: whole,
  towardRentMinor: whole,
  returnedMinor: whole,
  note: String,
  files,
  answer: oneOf(settlementAnswerSchema.options),
  answerNote: String,
  answerFiles: files,
})

const schema = new Schema<RentalRecord>({
  listingId: text,
  ownerId: text,
  renterId: String,
  title: text,
  type: oneOf(listingTypeSchema.options, true),
  photoKey: String,
  locationText: String,
  startDate: text,
  endDate: text,
  pickUpTime: String,
  returnTime: String,
  houseRules: String,
  priceMinor: whole,
  currency: text,
  period: oneOf(periodSchema.options, true),
  billing: oneOf(billingSchema.options, true),
  rentDay: Number,
  lateFeeMinor: whole,
  graceDays: whole,
  rentChanges: [part({ from: text, priceMinor: whole })],
  totalMinor: whole,
  depositMinor: whole,
  rents: [part({ id: whole, startDate: text, endDate: text })],
  ledger: required(part(ledgerFields)),
  step: oneOf(rentalSteps, true),
  outcome: oneOf(rentalOutcomeSchema.options),
  offered: Boolean,
  invite: part({ id: text, token: text, expiresAt: Date }),
  requestedOn: text,
  answerBy: text,
  datesTaken: Boolean,
  handedOverOn: String,
  handoverDisputed: Boolean,
  returnedBy: oneOf(rentalRoleSchema.options),
  proposal: part({ id: text, by, endDate: String, priceMinor: Number, from: String, note: String }),
  conditions: [part({ at: oneOf(['handover', 'return'], true), by, on: text, note: String, files })],
  settlement,
  earlierSettlements: [settlement],
  depositOutcome: oneOf(depositOutcomeSchema.options),
  settledOutside: Boolean,
  closingNote: String,
  departed: oneOf(rentalRoleSchema.options),
  departedOn: String,
  message: String,
  documents: files,
  receipts: files,
  place: whole,
  summary: part({ from: text, balanceMinor: whole }),
}, { autoIndex: false, autoCreate: false })
schema.index({ listingId: 1, open: 1, renterId: 1 })
schema.index({ parties: 1, place: 1, _id: 1 })

export const Rental = Deal.discriminator<RentalRecord>('rental', schema)
