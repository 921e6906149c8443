import { z } from 'zod'
import { currencySchema, daySchema, idSchema, instantSchema, lineSchema } from './common'

export const trackerDirections = ['owed_by_me', 'owed_to_me'] as const
export const trackerCategories = ['bill', 'subscription', 'debt', 'other'] as const
export const trackerSchedules = ['once', 'weekly', 'monthly', 'yearly'] as const

/** What a person types for a private item. */
export const privateItemInputSchema = z.object({
  title: lineSchema(80).min(1),
  amountMinor: z.int().min(1),
  currency: currencySchema,
  direction: z.enum(trackerDirections),
  category: z.enum(trackerCategories),
  schedule: z.enum(trackerSchedules),
  nextDue: daySchema,
})
export type PrivateItemInput = z.output<typeof privateItemInputSchema>

/** A Tracker item. It lives on one device, and no route takes or returns it. */
export const privateItemSchema = privateItemInputSchema.extend({
  id: idSchema,
  /** Repeats count from here, so that a short month does not pull the later ones forward. */
  firstDue: daySchema,
  /** A one-time item that was marked done is archived. */
  done: z.boolean(),
  updatedAt: instantSchema,
})
export type PrivateItem = z.output<typeof privateItemSchema>
