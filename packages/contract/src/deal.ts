import { z } from 'zod'
import { daySchema, idSchema, instantSchema, pageOf, pageQuerySchema } from './common'
import { endpoint } from './endpoint'
import { profileSchema } from './user'

/** A deal is a shared transaction between two people: a loan or a rental. */
export const dealKindSchema = z.enum(['loan', 'rental'])
export type DealKind = z.infer<typeof dealKindSchema>

/** What a deal can be waiting for a person to do. */
export const turnSchema = z.enum([
  'review_loan_request',
  'review_loan_offer',
  'send_funds',
  'confirm_funds',
  'resolve_funds',
  'pay_installment',
  'confirm_payment',
  'resolve_payment',
  'review_correction',
  'review_terms',
  'review_settle_up',
  'review_rental',
  'review_rental_offer',
  'sign_agreement',
  'prove_payment',
  'hand_over',
  'confirm_receipt',
  'return_rental',
  'close_rental',
  'answer_deposit',
])
export type Turn = z.infer<typeof turnSchema>

export const inboxItemSchema = z.object({
  id: idSchema,
  kind: dealKindSchema,
  refId: idSchema,
  turn: turnSchema,
  other: profileSchema,
  title: z.string().optional(),
  amountMinor: z.int(),
  currency: z.string(),
  since: instantSchema,
  stay: z.object({ startDate: daySchema, endDate: daySchema, rivals: z.int().optional() }).optional()
    .describe('A rental’s dates, and for a request how many others overlap them'),
}).meta({ id: 'InboxItem' })
export type InboxItem = z.infer<typeof inboxItemSchema>

export const inboxApi = {
  list: endpoint({
    method: 'get',
    path: '/inbox',
    access: 'account',
    summary: 'List what is waiting for you, newest first',
    query: pageQuerySchema,
    response: pageOf(inboxItemSchema).extend({ count: z.int() }),
  }),
}
