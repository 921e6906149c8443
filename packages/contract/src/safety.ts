import { z } from 'zod'
import { idSchema, instantSchema, pageOf, pageQuerySchema, textSchema } from './common'
import { endpoint } from './endpoint'
import { problem } from './issues'
import { profileSchema } from './user'

export const reportTargetSchema = z.enum(['listing', 'user'])
export type ReportTarget = z.infer<typeof reportTargetSchema>

export const reportReasonSchema = z.enum(
  ['scam', 'misleading', 'impersonation', 'harassment', 'illegal', 'other'],
  problem('report_reason_needed'),
)
export type ReportReason = z.infer<typeof reportReasonSchema>

export const newReportSchema = z.object({
  target: reportTargetSchema,
  targetId: idSchema,
  reason: reportReasonSchema,
  note: textSchema(1000).default(''),
  /** The way in to a private listing. */
  linkToken: z.string().max(200).optional(),
}).refine(({ reason, note }) => reason !== 'other' || note !== '', { path: ['note'], error: problem('note_needed') })
export type NewReport = z.output<typeof newReportSchema>

/** A measure of staff that bears on a loan or a rental. */
export const restraintSchema = z.object({
  measure: z.enum(['suspension', 'take_down']),
  /** Who is suspended, or whose listing is down. */
  userId: idSchema,
  /** It is why the deal ended. */
  ended: z.literal(true).optional(),
}).meta({ id: 'Restraint' })
export type Restraint = z.infer<typeof restraintSchema>

/** What a loan's or a rental's answer says of them. */
export const restraintFields = {
  restraints: z.array(restraintSchema).optional(),
  paymentPaused: z.literal(true).optional().describe('A restraint means that nobody should be asked to pay into it'),
}

export const measureEventTypes = [
  'ended_by_suspension',
  'party_suspended',
  'party_reinstated',
  'ended_by_take_down',
  'listing_withdrawn',
  'listing_reinstated',
  'proposal_ended',
] as const

export const blockSchema = z.object({ id: idSchema, person: profileSchema, createdAt: instantSchema }).meta({ id: 'Block' })
export type Block = z.infer<typeof blockSchema>

const block = { path: '/blocks/:userId', access: 'member' } as const

export const safetyApi = {
  report: endpoint({
    method: 'post',
    path: '/reports',
    access: 'member',
    summary: 'Report a listing or a person to staff',
    body: newReportSchema,
    response: z.object({ id: idSchema }),
    status: 201,
  }),
  blocks: endpoint({
    method: 'get',
    path: '/blocks',
    access: 'member',
    summary: 'List the people you have blocked, newest first',
    query: pageQuerySchema,
    response: pageOf(blockSchema),
  }),
  isBlocked: endpoint({
    ...block,
    method: 'get',
    summary: 'Check whether you have blocked a person',
    response: z.object({ blocked: z.boolean() }),
  }),
  block: endpoint({
    ...block,
    method: 'put',
    summary: 'End the requests between you and a person, and stop new ones',
    response: blockSchema,
  }),
  unblock: endpoint({ ...block, method: 'delete', summary: 'Lift your block on a person' }),
}
