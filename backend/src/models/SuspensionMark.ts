import { Schema } from 'mongoose'
import { defineModel } from './defineModel'

interface SuspensionMarkRecord {
  /** A keyed hash of an email address, or of an Apple or Google identity. */
  _id: string
  /** The deleted account, or the one that has inherited its suspension. */
  userId: string
  suspendedAt: Date
}

const schema = new Schema<SuspensionMarkRecord>({ _id: String, userId: String, suspendedAt: Date })
schema.index({ userId: 1 })

/** A way in to an account that was deleted while it was suspended. */
export const SuspensionMark = defineModel('suspensionMarks', schema)
