import { z } from 'zod'
import { checkedListingSchema } from '../badge'
import { idSchema, instantSchema } from '../common'
import { planSchema, profileSchema } from '../user'

/** A listing as staff see it: never with its protected details or its link. */
export const staffListingSchema = checkedListingSchema.extend({
  id: idSchema,
  title: z.string(),
  description: z.string(),
  ownerVerified: z.boolean(),
  takenDown: z.boolean(),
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
