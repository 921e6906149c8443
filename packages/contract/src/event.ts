import { z } from 'zod'
import { idSchema, instantSchema, pageOf, pageQuerySchema } from './common'
import { endpoint } from './endpoint'
import { ledgerEventTypes } from './ledger'
import { loanEventTypes } from './loan'
import { rentalEventTypes } from './rental'
import { measureEventTypes } from './safety'

const dealEventTypes = ['invite_claimed', 'nudged', 'agreement_signed', 'party_left', 'pay_to_changed'] as const

export const eventTypeSchema = z.enum([
  ...ledgerEventTypes,
  ...loanEventTypes,
  ...rentalEventTypes,
  ...dealEventTypes,
  ...measureEventTypes,
])
export type EventType = z.infer<typeof eventTypeSchema>

export const eventDataSchema = z.object({
  amountMinor: z.int(),
  currency: z.string(),
  /** The installment concerned, from 0. */
  index: z.int(),
  date: z.string(),
  termsVersion: z.int(),
  note: z.string(),
  proofIds: z.array(idSchema),
}).partial()
export type EventData = z.infer<typeof eventDataSchema>

/** One line of a deal's shared history. The actor is null where time alone caused it. */
export const eventSchema = z.object({
  id: idSchema,
  refId: idSchema,
  actorId: idSchema.nullable(),
  type: eventTypeSchema,
  at: instantSchema,
  data: eventDataSchema,
}).meta({ id: 'Event' })
export type DealEvent = z.infer<typeof eventSchema>

const history = { method: 'get', access: 'account', query: pageQuerySchema, response: pageOf(eventSchema) } as const

export const eventApi = {
  loan: endpoint({ ...history, path: '/loans/:id/events', summary: 'List a loan’s history, newest first' }),
  rental: endpoint({ ...history, path: '/rentals/:id/events', summary: 'List a rental’s history, newest first' }),
}
