import { z } from 'zod'
import { listingSchema } from '@slr/contract'
import { defineStored } from '@/platform/storage'

// A number that could not be read is stored as null.
const typedNumber = z.int().catch(0)

const valuesSchema = listingSchema
  .pick({
    type: true,
    title: true,
    description: true,
    photoKeys: true,
    currency: true,
    period: true,
    billing: true,
    rentDay: true,
    pickUpTime: true,
    returnTime: true,
    locationText: true,
    features: true,
    requiredDocs: true,
    acceptsVerifiedIdentity: true,
    protectOnlyAfterPayment: true,
    visibility: true,
  })
  .extend({
    protectedDetails: z.string(),
    houseRules: z.string(),
    priceMinor: typedNumber,
    depositMinor: typedNumber,
    lateFeeMinor: typedNumber,
    graceDays: typedNumber,
    minDays: z.int().catch(1),
    longStay: z.object({ fromDays: typedNumber, priceMinor: typedNumber }).nullable(),
  })

/** What the editor holds, valid or not. */
export type EditorValues = z.output<typeof valuesSchema>

export const editorValuesOf = (listing: unknown) => valuesSchema.parse(listing)

/** Only the fields that were edited, so that a draft never undoes a change made elsewhere. */
export type ListingDraft = Partial<EditorValues>

// A missing number would otherwise be read as its fallback, and count as an edit.
const draftSchema = z.record(z.string(), z.unknown()).transform((stored): ListingDraft =>
  Object.fromEntries(Object.entries(valuesSchema.partial().parse(stored)).filter(([name]) => name in stored)))

const newDraft = defineStored({ name: 'newListingDraft', schema: z.object({ values: draftSchema }).nullable(), empty: null })

const editDrafts = defineStored({
  name: 'listingEditDraft',
  schema: z.record(z.string(), draftSchema),
  empty: {},
  // Version 1 held one draft, and named its listing only by that listing's `updatedAt`.
  migrations: [(data) => {
    const { values, basedOn = '' } = z.object({ values: z.unknown(), basedOn: z.string().optional() }).parse(data)
    return { [basedOn]: values }
  }],
})

type Edited = { id: string, updatedAt: string }

// The drafts of all listings are one stored value, so its reads and writes take turns.
let lastTurn: Promise<unknown> = Promise.resolve()
const inTurn = <Result>(work: () => Promise<Result>) => {
  const result = lastTurn.then(work, work)
  lastTurn = result
  return result
}

/** An account's draft of one listing, or with no listing, of a new one. */
export const readListingDraft = (accountId: string, listing?: Edited) => inTurn(async () => {
  if (!listing) {
    return (await newDraft.read(accountId))?.values ?? null
  }
  const drafts = await editDrafts.read(accountId)
  return drafts[listing.id] ?? drafts[listing.updatedAt] ?? null
})

/** An empty draft is removed. */
export const keepListingDraft = (accountId: string, listing: Edited | undefined, draft: ListingDraft) => inTurn(async () => {
  const isEmpty = Object.keys(draft).length === 0
  if (!listing) {
    return isEmpty ? newDraft.remove(accountId) : newDraft.write({ values: draft }, accountId)
  }
  const others = Object.entries(await editDrafts.read(accountId)).filter(([name]) => name !== listing.id && name !== listing.updatedAt)
  return editDrafts.write({ ...Object.fromEntries(others), ...(!isEmpty && { [listing.id]: draft }) }, accountId)
})

/** A draft can hold protected details, so it leaves with its account. */
export const eraseListingDrafts = (accountId: string) =>
  inTurn(() => Promise.all([newDraft.remove(accountId), editDrafts.remove(accountId)]))
