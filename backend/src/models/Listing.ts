import { Schema } from 'mongoose'
import type { ListingFields, ReportReason } from '@slr/contract'
import { defineModel } from './defineModel'

export interface ListingRecord extends ListingFields {
  _id: string
  ownerId: string
  linkToken: string
  ownerVerified: boolean
  ownerVerifiedAt?: Date
  takenDownAt?: Date
  takenDownFor?: ReportReason
  /** The operator's word list caught it, and staff have yet to look. */
  heldAt?: Date
  /** A deleted listing is kept until its last live rental ends. */
  deletedAt?: Date
  createdAt: Date
  updatedAt: Date
}

/** What browse looks a listing up by. A listing has it only while browse may show it. */
export interface ListingSearch {
  /** Its card as JSON, which goes into an answer as it is. */
  card: string
  /** Every single thing that it can be found by, and pairs of them. */
  terms: string[]
  /** Sorts by currency, period and price. */
  priceKey: string
  /** The same with the price for long stays, where there is one. */
  longPriceKey?: string
  /** How it is billed. With one plan and period, a stay's total rises with the price. */
  plan: string
  /** Its currency, period and plan, so that a search can list those that are in use. */
  tariff: string
  title: string
  location: string
  /** The words of each tag, for suggestions. */
  features: string[]
  tags: string[]
  identityVerified: boolean
}

/** A copy of one reservation, so that a search by dates reads no other collection. */
export interface TakenDates {
  id: string
  startDate: string
  freeFrom: string
  out?: boolean
}

export type StoredListing = ListingRecord & { search?: ListingSearch, taken?: TakenDates[] }

const takenSchema = new Schema<TakenDates>({ id: String, startDate: String, freeFrom: String, out: Boolean }, { _id: false })

const searchSchema = new Schema<ListingSearch>(
  {
    card: String,
    terms: [String],
    priceKey: String,
    longPriceKey: String,
    plan: String,
    tariff: String,
    title: String,
    location: String,
    features: [String],
    tags: [String],
    identityVerified: Boolean,
  },
  { _id: false },
)

const schema = new Schema<StoredListing>({
  _id: String,
  ownerId: String,
  type: { type: String },
  title: String,
  description: String,
  photoKeys: [String],
  priceMinor: Number,
  currency: String,
  period: String,
  depositMinor: Number,
  billing: String,
  rentDay: Number,
  lateFeeMinor: Number,
  graceDays: Number,
  minDays: Number,
  longStay: new Schema({ fromDays: Number, priceMinor: Number }, { _id: false }),
  pickUpTime: String,
  returnTime: String,
  houseRules: String,
  acceptsVerifiedIdentity: Boolean,
  locationText: String,
  features: [String],
  requiredDocs: [String],
  protectedDetails: String,
  protectOnlyAfterPayment: Boolean,
  visibility: String,
  status: String,
  linkToken: String,
  ownerVerified: Boolean,
  ownerVerifiedAt: Date,
  takenDownAt: Date,
  takenDownFor: String,
  heldAt: Date,
  deletedAt: Date,
  createdAt: Date,
  updatedAt: Date,
  search: { type: searchSchema, select: false },
  taken: { type: [takenSchema], select: false },
})

/** Each holds, for every term, its listings in one of browse's orders. */
export const browseIndexes = { newest: 'browse_newest', price: 'browse_by_price', longPrice: 'browse_by_long_price' }
const listedOnly = { partialFilterExpression: { 'search.terms': { $exists: true } } }

schema.index({ 'search.terms': 1, _id: -1 }, { name: browseIndexes.newest, ...listedOnly })
schema.index({ 'search.terms': 1, 'search.plan': 1, 'search.priceKey': 1 }, { name: browseIndexes.price, ...listedOnly })
schema.index(
  { 'search.terms': 1, 'search.plan': 1, 'search.longPriceKey': 1 },
  { name: browseIndexes.longPrice, partialFilterExpression: { 'search.longPriceKey': { $exists: true } } },
)
schema.index({ 'search.tariff': 1 })
schema.index({ ownerId: 1, _id: -1 })
schema.index({ linkToken: 1 }, { unique: true })
schema.index({ deletedAt: 1 }, { sparse: true })

export const Listing = defineModel('listings', schema)
