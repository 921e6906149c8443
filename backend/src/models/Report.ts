import { Schema } from 'mongoose'
import type { ReportReason, ReportStatus, ReportTarget } from '@slr/contract'
import { defineModel } from './defineModel'

export interface ReportRecord {
  _id: string
  reporterId: string
  target: ReportTarget
  targetId: string
  /** The person reported, or the listing's owner. */
  personId: string
  reason: ReportReason
  note: string
  status: ReportStatus
  createdAt: Date
}

const schema = new Schema<ReportRecord>({
  _id: String,
  reporterId: String,
  target: String,
  targetId: String,
  personId: String,
  reason: String,
  note: String,
  status: String,
  createdAt: Date,
})
schema.index({ status: 1, _id: 1 })
schema.index({ status: 1, target: 1, _id: 1 })
schema.index({ personId: 1, status: 1 })
schema.index({ targetId: 1, reporterId: 1 })

export const Report = defineModel('reports', schema)
