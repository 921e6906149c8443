import { Schema } from 'mongoose'
import { defineModel } from './defineModel'

/** Where a chat stands, from its first message on. A reader is a user's id, or "support" for all staff. */
export interface ThreadRecord {
  _id: string
  lastNumber: number
  lastMessageAt: Date
  /** The number of the last message that each reader has read. */
  read: Record<string, number>
  unreadFor: string[]
  support?: true
}

const schema = new Schema<ThreadRecord>({
  _id: String,
  lastNumber: Number,
  lastMessageAt: Date,
  read: Schema.Types.Mixed,
  unreadFor: [String],
  support: Boolean,
})
schema.index({ unreadFor: 1, lastMessageAt: -1, _id: -1 })
schema.index({ lastMessageAt: -1, _id: -1 }, { partialFilterExpression: { support: true } })

export const Thread = defineModel('threads', schema)
