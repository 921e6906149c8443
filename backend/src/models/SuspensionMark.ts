import { Schema } from 'mongoose'
import { defineModel } from './defineModel'

interface SuspensionMarkRecord {
  /** A keyed hash of an email address, or of an Apple or Google identity. */
  _id: string
  /** The deleted account, and each that has had this way in since. */
  userIds: string[]
  /** Absent while a report waits for staff. */
  suspendedAt?: Date
}

const schema = new Schema<SuspensionMarkRecord>({ _id: String, userIds: [String], suspendedAt: Date })
schema.index({ userIds: 1 })

/** A way in to an account that was deleted while it was suspended or reported. */
export const SuspensionMark = defineModel('suspensionMarks', schema)
