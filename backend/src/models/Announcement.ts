import { Schema } from 'mongoose'
import type { ServerFrame } from '@slr/contract'
import { defineModel } from './defineModel'

/** A frame on its way to every server. Only its insertion matters. */
interface AnnouncementRecord {
  _id: string
  userIds: string[]
  frame: ServerFrame
  at: Date
}

const schema = new Schema<AnnouncementRecord>({ _id: String, userIds: [String], frame: Schema.Types.Mixed, at: Date })
schema.index({ at: 1 }, { expireAfterSeconds: 60 })

export const Announcement = defineModel('announcements', schema)
