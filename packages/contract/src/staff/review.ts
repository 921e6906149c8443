import { z } from 'zod'
import { badgeKindSchema, caseStatusSchema } from '../badge'
import { daySchema, idSchema, instantSchema, lineSchema, pageOf, pageQuerySchema, textSchema } from '../common'
import { attachmentSchema } from '../document'
import { endpoint } from '../endpoint'
import { problem } from '../issues'
import { profileSchema } from '../user'
import { staffListingSchema } from './subjects'

export const reviewStatusSchema = z.enum(['pending', 'approved', 'rejected'])
export type ReviewStatus = z.infer<typeof reviewStatusSchema>

/** The pages sent together for one badge. Its id is its first page's, and any page's id finds it. */
export const caseSchema = z.object({
  id: idSchema,
  kind: badgeKindSchema,
  ownerId: idSchema,
  owner: profileSchema,
  /** The listing, for ownership. */
  refId: idSchema.optional(),
  /** The name or the listing's title. */
  label: z.string(),
  status: caseStatusSchema,
  reviewStatus: reviewStatusSchema,
  pages: z.array(attachmentSchema),
  filesErased: z.boolean(),
  uploadedAt: instantSchema,
  decidedAt: instantSchema.optional(),
  decidedBy: profileSchema.optional(),
  claimedBy: profileSchema.optional(),
  expiresOn: daySchema.optional(),
  reason: z.string().optional(),
  note: z.string().optional(),
}).meta({ id: 'Case' })
export type Case = z.infer<typeof caseSchema>

export const caseDetailSchema = caseSchema.extend({
  /** Names what the reviewer is looking at. A decision on an older version is refused. */
  version: z.string(),
  listing: staffListingSchema.optional(),
  changedSinceSent: z.boolean(),
  earlier: z.array(caseSchema),
  /** Cases of other accounts that hold one of the same files. */
  sameFile: z.array(caseSchema),
}).meta({ id: 'CaseDetail' })
export type CaseDetail = z.infer<typeof caseDetailSchema>

export const queueQuerySchema = pageQuerySchema.extend({ kind: badgeKindSchema.optional(), status: caseStatusSchema.default('pending') })
export type QueueQuery = z.output<typeof queueQuerySchema>

const seen = { version: z.string().max(64).optional() }

export const groundsSchema = z
  .object({
    reason: lineSchema(300)
      .min(1)
      .meta({ description: 'A code from the list in the staff manual, shown in the person’s language, or your own words' }),
    note: textSchema(500).default(''),
    ...seen,
  })
  .refine(({ reason, note }) => reason !== 'other' || note !== '', { path: ['note'], error: problem('note_needed') })
export type Grounds = z.output<typeof groundsSchema>

const approvalSchema = z.object({ ...seen, expiresOn: daySchema.optional().meta({ description: 'An ID’s last day, and so the badge’s' }) })
export type Approval = z.output<typeof approvalSchema>

const onCase = { method: 'post', access: 'staff', response: caseSchema } as const

export const reviewApi = {
  queue: endpoint({
    method: 'get',
    path: '/staff/documents',
    access: 'staff',
    summary: 'List cases: those waiting oldest first, others newest first',
    query: queueQuerySchema,
    response: pageOf(caseSchema),
  }),
  next: endpoint({
    method: 'post',
    path: '/staff/documents/next',
    access: 'staff',
    summary: 'Claim the oldest case that is free and not your own',
    body: z.object({ kind: badgeKindSchema.optional(), skip: z.array(idSchema).max(100).default([]) }),
    response: z.object({ id: idSchema.nullable() }),
  }),
  open: endpoint({
    ...onCase,
    path: '/staff/documents/:id/open',
    summary: 'Read a case, and claim it if it is free',
    response: caseDetailSchema,
  }),
  release: endpoint({ method: 'post', path: '/staff/documents/:id/release', access: 'staff', summary: 'Give up your claim on a case' }),
  approve: endpoint({ ...onCase, path: '/staff/documents/:id/approve', summary: 'Grant the badge', body: approvalSchema }),
  reject: endpoint({ ...onCase, path: '/staff/documents/:id/reject', summary: 'Refuse the badge', body: groundsSchema }),
  revoke: endpoint({ ...onCase, path: '/staff/documents/:id/revoke', summary: 'Take a granted badge away', body: groundsSchema }),
}
