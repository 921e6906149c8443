import { z } from 'zod'
import { currencySchema, daySchema, idSchema, instantSchema, lineSchema } from './common'
import { MAX_INSTALLMENTS } from './loan'

export const trackerDirections = ['owed_by_me', 'owed_to_me'] as const
export const trackerCategories = ['bill', 'subscription', 'debt', 'other'] as const
export const trackerSchedules = ['once', 'weekly', 'two_weekly', 'four_weekly', 'monthly', 'quarterly', 'yearly'] as const

/** As many as a loan can start with. */
export const MAX_DEBT_PAYMENTS = MAX_INSTALLMENTS

const amountSchema = z.int().min(1)

/** What a person types for a private item. */
export const privateItemInputSchema = z.object({
  title: lineSchema(80).min(1),
  /** What each occurrence comes to. */
  amountMinor: amountSchema,
  currency: currencySchema,
  direction: z.enum(trackerDirections),
  category: z.enum(trackerCategories),
  schedule: z.enum(trackerSchedules),
  nextDue: daySchema,
  /** No occurrence falls after it. */
  endDate: daySchema.optional(),
  /** Stands for the usual amount on `nextDue` alone. */
  nextAmountMinor: amountSchema.optional(),
  /** Who a debt is with. */
  person: lineSchema(60).optional(),
  /** The whole of a debt that is repaid in parts. Without it, the debt repeats as a bill does. */
  totalMinor: amountSchema.optional(),
})
export type PrivateItemInput = z.output<typeof privateItemInputSchema>

export const debtPaymentInputSchema = z.object({ amountMinor: amountSchema, paidOn: daySchema })
export type DebtPaymentInput = z.output<typeof debtPaymentInputSchema>

/** A Tracker item. It lives on one device, and no route takes or returns it. */
export const privateItemSchema = privateItemInputSchema.extend({
  id: idSchema,
  /** Repeats count from here, so that a short month does not pull the later ones forward. */
  firstDue: daySchema,
  /** An item with no occurrence left is archived. */
  done: z.boolean(),
  /** A debt's log, in the order of entry. */
  payments: z.array(debtPaymentInputSchema.extend({ id: idSchema })).max(MAX_DEBT_PAYMENTS).optional(),
  /** A debt's occurrences before `nextDue`, as they were when paid, so that no edit reprices them. */
  settled: z.array(z.object({ dueDate: daySchema, amountMinor: amountSchema })).optional(),
  updatedAt: instantSchema,
})
export type PrivateItem = z.output<typeof privateItemSchema>
