import { Schema } from 'mongoose'
import type { PushPlatform } from '@slr/contract'
import { defineModel } from './defineModel'

/** A push token. Its id is the token's digest, so it has one owner at a time. */
export interface DeviceRecord {
  _id: string
  userId: string
  sessionId: string
  token: string
  platform: PushPlatform
  /** The reminders that the device has scheduled itself. */
  reminderIds?: string[]
}

const schema = new Schema<DeviceRecord>({
  _id: String,
  userId: String,
  sessionId: String,
  token: String,
  platform: String,
  reminderIds: [String],
})
schema.index({ userId: 1 })

export const Device = defineModel('devices', schema)
