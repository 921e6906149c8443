import { z } from 'zod'
import { daySchema, idSchema } from './common'
import { dealKindSchema } from './deal'
import { endpoint } from './endpoint'

const dueSchema = z.object({
  index: z.int(),
  dueDate: daySchema,
  graceEndsOn: daySchema,
  amountMinor: z.int().describe('What is neither paid nor marked, with any fee so far'),
  comingFeeMinor: z.int().describe('What is added if grace ends first'),
})
export type Due = z.infer<typeof dueSchema>

/** What one loan or rental has overdue or soon due. */
const dealDuesSchema = z.object({
  refId: idSchema,
  kind: dealKindSchema,
  title: z.string().optional(),
  username: z.string().describe('The other party'),
  youPay: z.boolean(),
  currency: z.string(),
  timeZone: z.string(),
  dues: z.array(dueSchema),
}).meta({ id: 'DealDues' })
export type DealDues = z.infer<typeof dealDuesSchema>

export const comingUpApi = {
  get: endpoint({
    method: 'get',
    path: '/coming-up',
    access: 'account',
    summary: 'List what you must pay and should receive on loans and rentals: all that is overdue, and the next 60 days',
    response: z.object({ items: z.array(dealDuesSchema) }),
  }),
}
