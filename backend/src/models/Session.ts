import { Schema } from 'mongoose'
import type { Provider } from '@slr/contract'
import { defineModel } from './defineModel'

/** One signed-in device. Tokens are kept only as hashes. */
export interface SessionRecord {
  _id: string
  userId: string
  /** Absent on the oldest sessions, of which the provider is not known either. */
  startedAt?: Date
  /** Absent after a sign-in by email. */
  provider?: Provider
  /** What the device last said of itself. */
  userAgent?: string
  /** The newest access token and the one before it, which requests in flight may still carry. */
  access: { hash: string, expiresAt: Date }[]
  refreshHash: string
  spentRefreshHash?: string
  refreshedAt: Date
  expiresAt: Date
}

const schema = new Schema<SessionRecord>({
  _id: String,
  userId: String,
  startedAt: Date,
  provider: String,
  userAgent: String,
  access: [{ _id: false, hash: String, expiresAt: Date }],
  refreshHash: String,
  spentRefreshHash: String,
  refreshedAt: Date,
  expiresAt: Date,
})
schema.index({ userId: 1 })
schema.index({ expiresAt: 1 }, { expireAfterSeconds: 0 })

export const Session = defineModel('sessions', schema)
