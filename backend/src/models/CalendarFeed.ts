import { Schema } from 'mongoose'
import type { FeedFailure } from '@slr/contract'
import { defineModel } from './defineModel'

/** Another site's calendar, whose dates a listing holds as reservations. */
export interface CalendarFeedRecord {
  _id: string
  listingId: string
  ownerId: string
  url: string
  host: string
  /** When it was last read whole. */
  readAt: Date
  triedAt: Date
  failure?: FeedFailure
}

const schema = new Schema<CalendarFeedRecord>({
  _id: String,
  listingId: String,
  ownerId: String,
  url: String,
  host: String,
  readAt: Date,
  triedAt: Date,
  failure: String,
})
schema.index({ listingId: 1 })
schema.index({ ownerId: 1 })
schema.index({ triedAt: 1 })

export const CalendarFeed = defineModel('calendarFeeds', schema)
