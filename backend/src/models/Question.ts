import { Schema } from 'mongoose'
import { defineModel } from './defineModel'

/** A chat about a listing before any request. Its id is its thread's. */
export interface QuestionRecord {
  _id: string
  listingId: string
  title: string
  askerId: string
  ownerId: string
  parties: string[]
  /** Absent until its first message, and once it has moved. */
  lastMessageAt?: Date
  answered?: true
  /** The request whose chat took its messages over. */
  rentalId?: string
}

const schema = new Schema<QuestionRecord>({
  _id: String,
  listingId: String,
  title: String,
  askerId: String,
  ownerId: String,
  parties: [String],
  lastMessageAt: Date,
  answered: Boolean,
  rentalId: String,
})
schema.index({ askerId: 1, listingId: 1 })
schema.index({ parties: 1, lastMessageAt: -1, _id: -1 })

export const Question = defineModel('questions', schema)
