import { Schema } from 'mongoose'
import type { Attachment, BadgeKind, CaseStatus, CheckedListing } from '@slr/contract'
import { defineModel } from './defineModel'

/** One request for a badge: the pages sent together, and what became of them. */
export interface CaseRecord {
  /** Its first page's id. */
  _id: string
  kind: BadgeKind
  ownerId: string
  /** The account or the listing that the badge is for. */
  subjectId: string
  status: CaseStatus
  pages: Attachment[]
  /** They outlive the files, so that a file sent again from another account is noticed. */
  fingerprints: string[]
  /** The name or the listing's title, as it was when sent and then when decided. */
  label: string
  listing?: CheckedListing
  claim?: { reviewerId: string, until: Date }
  uploadedAt: Date
  decidedAt?: Date
  decidedBy?: string
  reason?: string
  note?: string
  filesErasedAt?: Date
  /** The ID's last day. */
  expiresOn?: string
  /** When its holder is next told: that it soon expires, then that it has. */
  wakeAt?: Date
}

const schema = new Schema<CaseRecord>({
  _id: String,
  kind: String,
  ownerId: String,
  subjectId: String,
  status: String,
  pages: Schema.Types.Mixed,
  fingerprints: [String],
  label: String,
  listing: Schema.Types.Mixed,
  claim: new Schema({ reviewerId: String, until: Date }, { _id: false }),
  uploadedAt: Date,
  decidedAt: Date,
  decidedBy: String,
  reason: String,
  note: String,
  filesErasedAt: Date,
  expiresOn: String,
  wakeAt: Date,
})
schema.index({ status: 1, uploadedAt: 1, _id: 1 })
schema.index({ status: 1, kind: 1, uploadedAt: 1, _id: 1 })
schema.index({ subjectId: 1, uploadedAt: -1, _id: -1 })
schema.index({ ownerId: 1, uploadedAt: -1 })
schema.index({ 'pages.id': 1 })
schema.index({ fingerprints: 1 })
schema.index({ wakeAt: 1 }, { partialFilterExpression: { status: 'verified', wakeAt: { $exists: true } } })

export const Case = defineModel('cases', schema)
