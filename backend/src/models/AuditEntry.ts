import { Schema } from 'mongoose'
import type { AuditAction, AuditSubject } from '@slr/contract'
import { defineModel } from './defineModel'

/** One document view or staff decision. Entries are never removed, and lose only a deleted account's listing titles. */
export interface AuditRecord {
  _id: string
  at: Date
  action: AuditAction
  actorId: string
  personId: string
  /** The actor and the person, for one index over both. */
  people: string[]
  refId: string
  subject?: AuditSubject
  reason?: string
  note?: string
}

const schema = new Schema<AuditRecord>({
  _id: String,
  at: Date,
  action: String,
  actorId: String,
  personId: String,
  people: [String],
  refId: String,
  subject: Schema.Types.Mixed,
  reason: String,
  note: String,
})
schema.index({ action: 1, _id: -1 })
schema.index({ people: 1, _id: -1 })

export const AuditEntry = defineModel('audit', schema)
