import { Schema, type mongo } from 'mongoose'
import { defineModel } from './defineModel'

interface AnswerRecord {
  _id: string
  fingerprint: string
  sealed: mongo.Binary
  /** Whether it was compressed before it was sealed. */
  packed?: boolean
  at: Date
}

const schema = new Schema<AnswerRecord>({ _id: String, fingerprint: String, sealed: Schema.Types.Mixed, packed: Boolean, at: Date })
schema.index({ at: 1 }, { expireAfterSeconds: 48 * 3600 })

/** The answer to a write that carried an Idempotency-Key. */
export const Answer = defineModel('answers', schema)
