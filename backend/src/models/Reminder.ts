import { Schema } from 'mongoose'
import { defineModel } from './defineModel'

/** A deal's last nudge, or where one party stands in its reminders. */
export interface ReminderRecord {
  _id: string
  refId: string
  targetUserId: string
  kind: 'nudge' | 'overdue_recurring'
  lastSentAt?: Date
  /** When to look at the deal next. Absent while no reminder is to come. */
  nextAt?: Date
  /** Reminders before this instant are dealt with. */
  since?: Date
  /** Rises when the deal changes, so that a pass that read the old one cannot put off the next look. */
  revision?: number
}

const schema = new Schema<ReminderRecord>({
  _id: String,
  refId: String,
  targetUserId: String,
  kind: String,
  lastSentAt: Date,
  nextAt: Date,
  since: Date,
  revision: Number,
})
schema.index({ nextAt: 1 }, { sparse: true })
schema.index({ targetUserId: 1 })

export const Reminder = defineModel('reminders', schema)
