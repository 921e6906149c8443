import { Schema } from 'mongoose'
import { defineModel } from './defineModel'

export interface MessageRecord {
  /** A hash of the thread, the sender and the client's id, so that a resent message is found at once. */
  _id: string
  threadId: string
  number: number
  senderId: string | null
  clientId: string
  /** Whose sockets hear of it. */
  readers: string[]
  text: string
  imageKey?: string
  sentAt: Date
}

const schema = new Schema<MessageRecord>({
  _id: String,
  threadId: String,
  number: Number,
  senderId: String,
  clientId: String,
  readers: [String],
  text: String,
  imageKey: String,
  sentAt: Date,
})
schema.index({ threadId: 1, number: -1 })
schema.index({ senderId: 1 })

export const Message = defineModel('messages', schema)
