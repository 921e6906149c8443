import { z } from 'zod'
import { idSchema, instantSchema, pageOf, pageQuerySchema } from '../common'
import { documentKindSchema } from '../document'
import { endpoint } from '../endpoint'
import { profileSchema } from '../user'

export const auditActionSchema = z.enum([
  'document_viewed',
  'badge_approved',
  'badge_rejected',
  'badge_revoked',
  'report_dismissed',
  'listing_taken_down',
  'listing_restored',
  'user_suspended',
  'user_reinstated',
  'pro_granted',
  'pro_ended',
])
export type AuditAction = z.infer<typeof auditActionSchema>

/** What an entry is about, where that is not the account itself: a kind of document, a badge or a listing. */
const auditSubjectSchema = z.object({
  kind: z.enum([...documentKindSchema.options, 'identityVerified', 'ownerVerified', 'listing']),
  /** The listing's title at the time. It goes when its owner deletes their account. */
  title: z.string().optional(),
})
export type AuditSubject = z.infer<typeof auditSubjectSchema>

export const auditEntrySchema = z.object({
  id: idSchema,
  at: instantSchema,
  action: auditActionSchema,
  actor: profileSchema,
  /** Whose document, listing or account it was. */
  person: profileSchema,
  /** The document, case, report, listing or account. */
  refId: idSchema,
  subject: auditSubjectSchema.optional(),
  reason: z.string().optional(),
  note: z.string().optional(),
}).meta({ id: 'AuditEntry' })
export type AuditEntry = z.infer<typeof auditEntrySchema>

export const auditQuerySchema = pageQuerySchema.extend({
  action: auditActionSchema.optional(),
  /** Entries by or about this account. */
  userId: idSchema.optional(),
})
export type AuditQuery = z.output<typeof auditQuerySchema>

export const auditApi = {
  list: endpoint({
    method: 'get',
    path: '/staff/audit',
    access: 'staff',
    summary: 'List document views and decisions, newest first',
    query: auditQuerySchema,
    response: pageOf(auditEntrySchema),
  }),
}
