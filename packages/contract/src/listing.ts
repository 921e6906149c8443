import { z } from 'zod'
import { MAX_REVIEW_PAGES } from './badge'
import { currencySchema, daySchema, idSchema, instantSchema, lineSchema, pageOf, pageQuerySchema, textSchema } from './common'
import { endpoint } from './endpoint'
import { problem } from './issues'
import { reportReasonSchema } from './safety'
import { profileSchema, trackRecordSchema } from './user'

export const MAX_LISTING_PHOTOS = 10
export const MAX_LISTING_FEATURES = 20
export const MAX_FEATURE_LENGTH = 40
export const MAX_RENT_DAY = 28

export const listingTypeSchema = z.enum(['place', 'vehicle', 'item'])
export type ListingType = z.infer<typeof listingTypeSchema>

export const periodSchema = z.enum(['day', 'week', 'month'])
export type Period = z.infer<typeof periodSchema>

export const requiredDocSchema = z.enum(['id', 'license', 'other'])
export type RequiredDoc = z.infer<typeof requiredDocSchema>

const visibilitySchema = z.enum(['public', 'private'])
const statusSchema = z.enum(['active', 'paused'])

export const photoSizeSchema = z.enum(['card', 'detail', 'preview'])
export type PhotoSize = z.infer<typeof photoSizeSchema>

const distinct = <Item>(items: Item[]) => [...new Set(items)]

export const billingSchema = z.enum(['upfront', 'each_period'])

const MAX_STAY_DAYS = 730
const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, problem('listing_bad_time'))

/** How a stay is paid for, and what its renter agrees to. */
const stayTermsSchema = z.object({
  billing: billingSchema,
  /** The day of the month on which monthly rent is due. Null for the day on which the rental starts. */
  rentDay: z.int().min(1).max(MAX_RENT_DAY).nullable(),
  lateFeeMinor: z.int(),
  graceDays: z.int().min(0).max(30),
  minDays: z.int().min(1).max(MAX_STAY_DAYS),
  /** A stay of this many days or more pays this price for every period. */
  longStay: z.object({ fromDays: z.int().min(2).max(MAX_STAY_DAYS), priceMinor: z.int() }).nullable(),
  pickUpTime: timeOfDaySchema.nullable(),
  returnTime: timeOfDaySchema.nullable(),
  houseRules: textSchema(2000),
  /** A renter who is Identity-verified need not send the `id` document. */
  acceptsVerifiedIdentity: z.boolean(),
})
export type StayTerms = z.output<typeof stayTermsSchema>

export const plainStayTerms: StayTerms = {
  billing: 'upfront',
  rentDay: null,
  lateFeeMinor: 0,
  graceDays: 0,
  minDays: 1,
  longStay: null,
  pickUpTime: null,
  returnTime: null,
  houseRules: '',
  acceptsVerifiedIdentity: false,
}

const editableFields = stayTermsSchema.extend({
  type: listingTypeSchema,
  title: lineSchema(80).min(1),
  description: textSchema(2000),
  /** Storage keys of the owner's own images. The first is the cover. */
  photoKeys: z.array(z.string().min(1).max(200))
    .min(1, problem('listing_photo_needed'))
    .max(MAX_LISTING_PHOTOS, problem('listing_photo_count'))
    .overwrite(distinct),
  priceMinor: z.int(),
  currency: currencySchema,
  period: periodSchema,
  depositMinor: z.int(),
  locationText: lineSchema(120).min(1),
  features: z.array(lineSchema(MAX_FEATURE_LENGTH).min(1)).max(MAX_LISTING_FEATURES),
  requiredDocs: z.array(requiredDocSchema).max(10).overwrite(distinct),
  protectedDetails: textSchema(2000),
  protectOnlyAfterPayment: z.boolean(),
  visibility: visibilitySchema,
  status: statusSchema,
  /** Uploaded documents of kind `ownership`. Sending any starts the review for Owner-verified. */
  ownershipDocIds: z.array(idSchema).max(MAX_REVIEW_PAGES).optional(),
})
const editable = editableFields.shape

export const newListingSchema = editableFields.extend({
  description: editable.description.default(''),
  depositMinor: editable.depositMinor.default(0),
  features: editable.features.default([]),
  requiredDocs: editable.requiredDocs.default([]),
  protectedDetails: editable.protectedDetails.default(''),
  protectOnlyAfterPayment: editable.protectOnlyAfterPayment.default(true),
  visibility: editable.visibility.default('public'),
  status: editable.status.default('active'),
  billing: editable.billing.default(plainStayTerms.billing),
  rentDay: editable.rentDay.default(plainStayTerms.rentDay),
  lateFeeMinor: editable.lateFeeMinor.default(plainStayTerms.lateFeeMinor),
  graceDays: editable.graceDays.default(plainStayTerms.graceDays),
  minDays: editable.minDays.default(plainStayTerms.minDays),
  longStay: editable.longStay.default(plainStayTerms.longStay),
  pickUpTime: editable.pickUpTime.default(plainStayTerms.pickUpTime),
  returnTime: editable.returnTime.default(plainStayTerms.returnTime),
  houseRules: editable.houseRules.default(plainStayTerms.houseRules),
  acceptsVerifiedIdentity: editable.acceptsVerifiedIdentity.default(plainStayTerms.acceptsVerifiedIdentity),
})
export type NewListing = z.output<typeof newListingSchema>
export type ListingFields = Omit<NewListing, 'ownershipDocIds'>

export const listingChangesSchema = editableFields.partial().extend({
  /** Whether a new price also applies to rentals that have no payment proof yet. */
  repriceRentals: z.boolean().default(true),
  /** As last read. The edit is refused if the listing has changed since. */
  updatedAt: instantSchema.optional(),
})
export type ListingChanges = z.output<typeof listingChangesSchema>

/** What a list shows of a listing. */
export const listingCardSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  type: listingTypeSchema,
  title: z.string(),
  photoKeys: z.array(z.string()),
  priceMinor: z.int(),
  currency: z.string(),
  period: periodSchema,
  depositMinor: z.int(),
  locationText: z.string(),
  features: z.array(z.string()),
  visibility: visibilitySchema,
  status: statusSchema,
  ownerVerified: z.boolean(),
  ownerVerifiedAt: instantSchema.optional(),
  owner: profileSchema,
}).meta({ id: 'ListingCard' })
export type ListingCard = z.infer<typeof listingCardSchema>

export const listingSchema = listingCardSchema.extend({
  ...stayTermsSchema.shape,
  description: z.string(),
  requiredDocs: z.array(requiredDocSchema),
  protectOnlyAfterPayment: z.boolean(),
  hasProtectedDetails: z.boolean(),
  /** Absent unless the viewer may read them. */
  protectedDetails: z.string().optional(),
  /** False once the listing is paused, deleted or taken down. */
  takesRequests: z.boolean(),
  /** The link to pass on. Only the owner gets that of a private listing. */
  url: z.string().optional(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
  trackRecord: trackRecordSchema.optional().describe('The owner’s, for anyone else who is signed in'),
  // The rest is for the owner alone.
  linkToken: z.string().optional(),
  takenDown: z.boolean().optional(),
  /** Why nobody new can open it, where that is not the owner's choice. */
  withheld: z.object({ cause: z.enum(['taken_down', 'suspended', 'held']), reason: reportReasonSchema.optional() }).optional(),
  openRequests: z.int().optional(),
  /** How many rentals a new price would reprice. */
  repriceable: z.int().optional(),
}).meta({ id: 'Listing' })
export type Listing = z.infer<typeof listingSchema>

const typedFilter = z.string().trim().max(200)
const priceBound = z.coerce.number<number>().int().min(0).max(999_999_999)

export const browseQuerySchema = pageQuerySchema.extend({
  type: listingTypeSchema.optional(),
  location: typedFilter.optional(),
  /** Comma-separated. Each must match a whole tag. */
  features: z.string().trim().max(900).optional(),
  /** Words of the title. */
  q: typedFilter.optional(),
  /** Keeps Owner-verified listings, those of Identity-verified owners, or those with both badges. */
  verified: z.enum(['owner', 'identity', 'both']).optional(),
  currency: currencySchema.optional(),
  period: periodSchema.optional(),
  minPriceMinor: priceBound.optional(),
  maxPriceMinor: priceBound.optional(),
  sort: z.enum(['newest', 'price', 'price_desc']).default('newest'),
  /** The first day of a stay. With dates, `period` is only the unit of the price range, and prices compare by the stay's total. */
  from: daySchema.optional(),
  /** The day of return. */
  to: daySchema.optional(),
})
  .refine(({ from, to }) => Boolean(from) === Boolean(to), { path: ['to'], message: problem('listing_dates_both') })
  .refine((query) => (query.minPriceMinor ?? query.maxPriceMinor) === undefined || (query.currency && (query.period ?? query.from)), {
    path: ['currency'],
    message: problem('listing_range_needs_unit'),
  })
  .refine(({ minPriceMinor = 0, maxPriceMinor = Infinity }) => minPriceMinor <= maxPriceMinor, {
    path: ['maxPriceMinor'],
    message: problem('listing_range_reversed'),
  })
const foundListingSchema = listingCardSchema.extend({
  /** What the stay costs without the deposit, where the search has dates. */
  stayTotalMinor: z.int().optional(),
})
export type FoundListing = z.infer<typeof foundListingSchema>

export type BrowseQuery = z.output<typeof browseQuerySchema>
export type BrowseFilters = Omit<z.input<typeof browseQuerySchema>, 'cursor' | 'limit'>

const suggestionQuerySchema = z.object({ field: z.enum(['location', 'features']), q: typedFilter.default('') })
export type SuggestionQuery = z.output<typeof suggestionQuerySchema>

/** The end date is the day of return, so it is free for the next rental. */
export const takenRangeSchema = z.object({ startDate: daySchema, endDate: daySchema })

export const listingCalendarSchema = z.object({
  /** `blockId` marks, for the owner, the dates that they blocked themselves. */
  taken: z.array(takenRangeSchema.extend({ blockId: idSchema.optional() })),
  /** Today where the owner lives. */
  today: daySchema,
}).meta({ id: 'ListingCalendar' })
export type ListingCalendar = z.infer<typeof listingCalendarSchema>

export const publicProfileSchema = profileSchema.extend({
  memberSince: daySchema,
  listings: z.array(listingCardSchema),
}).meta({ id: 'PublicProfile' })
export type PublicProfile = z.infer<typeof publicProfileSchema>

/** The token that opens a private listing. */
export const linkQuerySchema = z.object({ linkToken: z.string().max(100).optional() })

export const MAX_SAVED_LISTINGS = 200

const savedListingSchema = z.object({
  id: idSchema,
  /** As it was when saved. */
  title: z.string(),
  /** Absent while the person cannot open it. */
  listing: listingCardSchema.optional(),
}).meta({ id: 'SavedListing' })
export type SavedListing = z.infer<typeof savedListingSchema>

export const listingApi = {
  browse: endpoint({
    method: 'get',
    path: '/listings',
    access: 'optional',
    summary: 'Browse public listings',
    query: browseQuerySchema,
    response: pageOf(foundListingSchema),
  }),
  suggest: endpoint({
    method: 'get',
    path: '/listings/suggestions',
    access: 'optional',
    summary: 'Suggest locations or features that public listings use',
    query: suggestionQuerySchema,
    response: pageOf(z.string()),
  }),
  mine: endpoint({
    method: 'get',
    path: '/listings/mine',
    access: 'account',
    summary: 'List your own listings, newest first',
    query: pageQuerySchema,
    response: pageOf(listingSchema),
  }),
  saved: endpoint({
    method: 'get',
    path: '/listings/saved',
    access: 'account',
    summary: 'List the listings that you saved or were invited to, latest first',
    response: pageOf(savedListingSchema),
  }),
  save: endpoint({
    method: 'put',
    path: '/listings/:id/saved',
    access: 'account',
    summary: 'Save a listing. One saved by its link then opens by its id, until that link is replaced.',
    body: linkQuerySchema,
  }),
  unsave: endpoint({ method: 'delete', path: '/listings/:id/saved', access: 'account', summary: 'Take a listing off your saved ones' }),
  byLink: endpoint({
    method: 'get',
    path: '/listings/link/:linkToken',
    access: 'optional',
    summary: 'Open a listing by its link, with its calendar',
    response: listingSchema.extend({ calendar: listingCalendarSchema }),
  }),
  read: endpoint({
    method: 'get',
    path: '/listings/:id',
    access: 'optional',
    summary: 'Read a listing',
    query: linkQuerySchema,
    response: listingSchema,
  }),
  create: endpoint({
    method: 'post',
    path: '/listings',
    access: 'member',
    summary: 'Post a place, vehicle or item',
    body: newListingSchema,
    response: listingSchema,
    status: 201,
  }),
  update: endpoint({
    method: 'patch',
    path: '/listings/:id',
    access: 'member',
    summary: 'Edit, pause or resume your listing',
    body: listingChangesSchema,
    response: listingSchema,
  }),
  remove: endpoint({
    method: 'delete',
    path: '/listings/:id',
    access: 'member',
    summary: 'Delete your listing, leaving its live rentals whole',
  }),
  replaceLink: endpoint({
    method: 'post',
    path: '/listings/:id/replace-link',
    access: 'member',
    summary: 'Replace your listing’s link, so that the old one stops working',
    response: listingSchema,
  }),
  photo: endpoint({
    method: 'get',
    path: '/listings/:id/photos/:key/:size',
    access: 'optional',
    summary: 'Fetch a listing’s photo in its card, detail or preview size',
    query: linkQuerySchema.extend({ inviteToken: z.string().max(100).optional() }),
    produces: ['image/webp', 'image/jpeg'],
  }),
  calendar: endpoint({
    method: 'get',
    path: '/listings/:id/calendar',
    access: 'optional',
    summary: 'List the dates that are taken',
    query: linkQuerySchema,
    response: listingCalendarSchema,
  }),
  blockDates: endpoint({
    method: 'post',
    path: '/listings/:id/blocked-dates',
    access: 'member',
    summary: 'Block out dates, from the start date up to but not including the end date',
    body: takenRangeSchema.refine(({ startDate, endDate }) => startDate < endDate, {
      path: ['endDate'],
      message: problem('listing_block_order'),
    }),
    response: listingCalendarSchema,
  }),
  unblockDates: endpoint({
    method: 'delete',
    path: '/listings/:id/blocked-dates/:blockId',
    access: 'member',
    summary: 'Free dates that you blocked',
    response: listingCalendarSchema,
  }),
  profile: endpoint({
    method: 'get',
    path: '/profiles/:username',
    access: 'optional',
    summary: 'Read a person’s public profile and public listings',
    response: publicProfileSchema,
  }),
}
