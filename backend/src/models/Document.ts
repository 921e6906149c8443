import { Schema } from 'mongoose'
import type { DocumentKind, FileType, ReviewStatus } from '@slr/contract'
import type { DocumentPurpose } from '@slr/rules'
import { defineModel } from './defineModel'

export interface DocumentLink {
  refId: string
  purpose: DocumentPurpose
}

export interface DocumentRecord {
  _id: string
  ownerId: string
  kind: DocumentKind
  /** The same as the id. */
  storageKey: string
  /** What it was last sent for. */
  refId?: string
  /** Everything that it was sent for. These decide who may read it. */
  links: DocumentLink[]
  reviewStatus: ReviewStatus
  contentType: FileType
  /** What it counts for in its owner's quota. */
  bytes?: number
  /** A keyed hash of the bytes as they arrived, for the kinds that are encrypted. */
  fingerprint?: string
  /** From then on nobody can read it, and a job removes it. */
  eraseAt?: Date
  uploadedAt: Date
}

const schema = new Schema<DocumentRecord>({
  _id: String,
  ownerId: String,
  kind: String,
  storageKey: String,
  refId: String,
  links: [{ _id: false, refId: String, purpose: String }],
  reviewStatus: String,
  contentType: String,
  bytes: Number,
  fingerprint: String,
  eraseAt: Date,
  uploadedAt: Date,
})
schema.index({ ownerId: 1, bytes: 1 })
schema.index({ 'links.refId': 1 })
schema.index({ eraseAt: 1 }, { sparse: true })

export const Document = defineModel('documents', schema)
