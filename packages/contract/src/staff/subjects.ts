import { z } from 'zod'
import { checkedListingSchema } from '../badge'
import { idSchema, instantSchema } from '../common'
import { planSchema, profileSchema } from '../user'

/** What a listing shows to others: never its protected details or its link. */
export const listingCopySchema = checkedListingSchema.extend({
  id: idSchema,
  title: z.string(),
  description: z.string(),
  houseRules: z.string(),
  features: z.array(z.string()),
  priceMinor: z.int(),
  depositMinor: z.int(),
  currency: z.string(),
  period: z.string(),
}).meta({ id: 'ListingCopy' })
export type ListingCopy = z.infer<typeof listingCopySchema>

export const staffListingSchema = listingCopySchema.extend({
  ownerVerified: z.boolean(),
  takenDown: z.boolean(),
  /** The word list keeps it from everyone but its owner until staff have looked. */
  held: z.boolean(),
}).meta({ id: 'StaffListing' })
export type StaffListing = z.infer<typeof staffListingSchema>

export const staffUserSchema = profileSchema.extend({
  email: z.string().optional(),
  plan: planSchema,
  reviewer: z.boolean(),
  suspendedAt: instantSchema.optional(),
  createdAt: instantSchema,
}).meta({ id: 'StaffUser' })
export type StaffUser = z.infer<typeof staffUserSchema>
