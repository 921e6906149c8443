import { Schema } from 'mongoose'
import type { ReportCopy, ReportReason, ReportStatus, ReportTarget } from '@slr/contract'
import { defineModel } from './defineModel'

export interface ReportRecord {
  _id: string
  /** Absent where the word list held a listing. */
  reporterId?: string
  heldWords?: string[]
  target: ReportTarget
  targetId: string
  /** The person reported, or the listing's owner. */
  personId: string
  reason: ReportReason
  note: string
  copy?: ReportCopy
  status: ReportStatus
  /** Set when it is settled, until the photos of its copy are let go. */
  photosKeptUntil?: Date
  createdAt: Date
}

const schema = new Schema<ReportRecord>({
  _id: String,
  reporterId: String,
  heldWords: { type: [String], default: undefined },
  target: String,
  targetId: String,
  personId: String,
  reason: String,
  note: String,
  copy: Schema.Types.Mixed,
  status: String,
  photosKeptUntil: Date,
  createdAt: Date,
})
schema.index({ status: 1, _id: 1 })
schema.index({ status: 1, target: 1, _id: 1 })
schema.index({ personId: 1, status: 1 })
schema.index({ targetId: 1, reporterId: 1 })
schema.index({ reporterId: 1, _id: 1 })
schema.index({ photosKeptUntil: 1 }, { sparse: true })

export const Report = defineModel('reports', schema)
