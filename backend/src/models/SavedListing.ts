import { Schema } from 'mongoose'
import { defineModel } from './defineModel'

export interface SavedListingRecord {
  /** The person's id and the listing's. */
  _id: string
  userId: string
  listingId: string
  title: string
  /** A hash of the link by which it was saved, which is a way in for as long as that link lasts. */
  linkHash?: string
  savedAt: Date
}

export const savedId = (userId: string, listingId: string) => `${userId}:${listingId}`

const schema = new Schema<SavedListingRecord>({
  _id: String,
  userId: String,
  listingId: String,
  title: String,
  linkHash: String,
  savedAt: Date,
})
schema.index({ userId: 1, savedAt: -1 })
schema.index({ listingId: 1 })

export const SavedListing = defineModel('savedListings', schema)
