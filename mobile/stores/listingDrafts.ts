import { z } from 'zod'
import { listingSchema } from '@slr/contract'
import { defineStored } from '@/platform/storage'

const valuesSchema = listingSchema
  .pick({
    type: true,
    title: true,
    description: true,
    photoKeys: true,
    currency: true,
    period: true,
    locationText: true,
    features: true,
    requiredDocs: true,
    protectOnlyAfterPayment: true,
    visibility: true,
  })
  // An amount that could not be read is stored as null.
  .extend({ protectedDetails: z.string(), priceMinor: z.int().catch(0), depositMinor: z.int().catch(0) })

/** What the editor holds, valid or not. */
export type EditorValues = z.output<typeof valuesSchema>

const draftSchema = z.object({
  values: valuesSchema,
  /** The `updatedAt` of the listing that was being edited. */
  basedOn: z.string().optional(),
})
export type ListingDraft = z.output<typeof draftSchema>

const storedAs = (name: string) => defineStored({ name, schema: draftSchema.nullable(), empty: null })

/** Each account has one draft of a new listing, and one of the listing that it last edited. */
export const listingDrafts = { new: storedAs('newListingDraft'), edit: storedAs('listingEditDraft') }

/** A draft can hold protected details, so it leaves with its account. */
export const eraseListingDrafts = (accountId: string) => Promise.all(Object.values(listingDrafts).map((draft) => draft.remove(accountId)))

export const editorValuesOf = (listing: unknown) => valuesSchema.parse(listing)
