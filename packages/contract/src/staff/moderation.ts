import { z } from 'zod'
import { idSchema, instantSchema, pageOf, pageQuerySchema, textSchema } from '../common'
import { endpoint } from '../endpoint'
import { reportReasonSchema, reportTargetSchema } from '../safety'
import { profileSchema } from '../user'
import { caseSchema } from './review'
import { listingCopySchema, staffListingSchema, staffUserSchema } from './subjects'

export const reportOutcomeSchema = z.enum(['dismissed', 'taken_down', 'suspended'])
export type ReportOutcome = z.infer<typeof reportOutcomeSchema>

export const reportStatusSchema = z.enum(['open', ...reportOutcomeSchema.options])
export type ReportStatus = z.infer<typeof reportStatusSchema>

/** What was reported, as it was then. */
const reportCopySchema = z.object({ displayName: z.string(), listing: listingCopySchema.optional() })
export type ReportCopy = z.infer<typeof reportCopySchema>

export const reportSchema = z.object({
  id: idSchema,
  target: reportTargetSchema,
  targetId: idSchema,
  /** Absent where the word list held a listing. */
  reporter: profileSchema.optional(),
  heldWords: z.array(z.string()).optional(),
  /** The person reported, or the listing's owner. */
  person: profileSchema,
  /** The listing as it is now, unless it is deleted. */
  listing: staffListingSchema.optional(),
  copy: reportCopySchema.optional(),
  reason: reportReasonSchema,
  note: z.string(),
  status: reportStatusSchema,
  createdAt: instantSchema,
}).meta({ id: 'Report' })
export type Report = z.infer<typeof reportSchema>

export const reportQuerySchema = pageQuerySchema.extend({
  status: reportStatusSchema.default('open'),
  target: reportTargetSchema.optional(),
})
export type ReportQuery = z.output<typeof reportQuerySchema>

export const staffUserDetailSchema = staffUserSchema.extend({
  cases: z.array(caseSchema),
  listings: z.array(staffListingSchema),
  openReports: z.int(),
}).meta({ id: 'StaffUserDetail' })
export type StaffUserDetail = z.infer<typeof staffUserDetailSchema>

export const staffNoteSchema = z.object({ note: textSchema(500).min(1) })

const read = { method: 'get', access: 'staff' } as const
const onUser = { method: 'post', access: 'staff', body: staffNoteSchema, response: staffUserSchema } as const
const onListing = { ...onUser, response: staffListingSchema } as const

export const moderationApi = {
  reports: endpoint({
    ...read,
    path: '/staff/reports',
    summary: 'List reports: open ones oldest first, others newest first',
    query: reportQuerySchema,
    response: pageOf(reportSchema),
  }),
  resolve: endpoint({
    method: 'post',
    path: '/staff/reports/:id/resolve',
    access: 'staff',
    summary: 'Dismiss a report, take its listing down or suspend the person',
    body: staffNoteSchema.extend({ outcome: reportOutcomeSchema, reason: reportReasonSchema.optional() }),
    response: reportSchema,
  }),
  users: endpoint({
    ...read,
    path: '/staff/users',
    summary: 'Find accounts by the start of a username, or by a whole email address',
    query: pageQuerySchema.extend({ q: z.string().trim().toLowerCase().min(1).max(254) }),
    response: pageOf(staffUserSchema),
  }),
  user: endpoint({
    ...read,
    path: '/staff/users/:id',
    summary: 'Read an account with its badges, plan and listings',
    response: staffUserDetailSchema,
  }),
  suspend: endpoint({
    ...onUser,
    path: '/staff/users/:id/suspend',
    summary: 'Suspend an account, which hides its listings and ends its requests',
  }),
  reinstate: endpoint({ ...onUser, path: '/staff/users/:id/reinstate', summary: 'End a suspension' }),
  takeDown: endpoint({
    ...onListing,
    path: '/staff/listings/:id/take-down',
    summary: 'Take a listing down, which ends its requests and unpaid rentals. Its owner sees the reason',
    body: staffNoteSchema.extend({ reason: reportReasonSchema.optional() }),
  }),
  restore: endpoint({ ...onListing, path: '/staff/listings/:id/restore', summary: 'Lift a take-down or a hold' }),
  photo: endpoint({
    ...read,
    path: '/staff/listings/:id/photos/:key',
    summary: 'Fetch a photo of a listing that was reported or sent for review',
    produces: ['image/jpeg', 'image/png'],
  }),
}
