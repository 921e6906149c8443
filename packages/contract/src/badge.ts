import { z } from 'zod'
import { daySchema, idSchema, instantSchema } from './common'
import { attachmentSchema } from './document'
import { endpoint } from './endpoint'
import { userSchema } from './user'

export const MAX_REVIEW_PAGES = 6

/** A badge is named by the kind of document that earns it. */
export const badgeKindSchema = z.enum(['id', 'ownership'])
export type BadgeKind = z.infer<typeof badgeKindSchema>

/** `cleared` means that the name or the listing changed after it was verified, and `renewed` that a newer ID took its place. */
export const caseStatusSchema = z.enum(['pending', 'verified', 'rejected', 'withdrawn', 'revoked', 'cleared', 'expired', 'renewed'])
export type CaseStatus = z.infer<typeof caseStatusSchema>

/** The parts of a listing that an Owner-verified badge vouches for. */
export const checkedListingSchema = z.object({ type: z.string(), locationText: z.string(), photoKeys: z.array(z.string()) })
export type CheckedListing = z.infer<typeof checkedListingSchema>

/** Where a person's latest request for a badge stands. */
export const verificationSchema = z.object({
  status: z.enum(['none', ...caseStatusSchema.exclude(['withdrawn', 'renewed']).options]),
  /** Empty once the files are erased. */
  pages: z.array(attachmentSchema),
  submittedAt: instantSchema.optional(),
  decidedAt: instantSchema.optional(),
  filesErasedAt: instantSchema.optional(),
  reason: z.string().optional(),
  note: z.string().optional(),
  checkedListing: checkedListingSchema.optional(),
  /** The last day of the badge in force, which can be an earlier request's. */
  expiresOn: daySchema.optional(),
  /** That day is near, so a new ID can be sent. */
  renewable: z.boolean().optional(),
}).meta({ id: 'Verification' })
export type Verification = z.infer<typeof verificationSchema>

const pages = z.object({ docIds: z.array(idSchema).min(1).max(MAX_REVIEW_PAGES) })
const identity = { path: '/users/me/verification', access: 'member' } as const
const ownership = { path: '/listings/:id/verification', access: 'member', response: verificationSchema } as const

export const badgeApi = {
  identity: endpoint({ ...identity, method: 'get', summary: 'Read the status of your identity review', response: verificationSchema }),
  sendIdentity: endpoint({ ...identity, method: 'post', summary: 'Send identity documents for review', body: pages, response: userSchema }),
  withdrawIdentity: endpoint({
    ...identity,
    method: 'delete',
    summary: 'Withdraw your identity documents from review',
    response: verificationSchema,
  }),
  ownership: endpoint({ ...ownership, method: 'get', summary: 'Read the status of a listing’s ownership review' }),
  sendOwnership: endpoint({ ...ownership, method: 'post', summary: 'Send ownership documents for review', body: pages }),
  withdrawOwnership: endpoint({ ...ownership, method: 'delete', summary: 'Withdraw ownership documents from review' }),
}
