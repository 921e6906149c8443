import { Schema } from 'mongoose'
import type { SessionEnding } from '@slr/contract'
import { defineModel } from './defineModel'

interface EndedSessionRecord {
  /** The hash of a refresh token. */
  _id: string
  cause: SessionEnding
  expiresAt: Date
}

const schema = new Schema<EndedSessionRecord>({ _id: String, cause: String, expiresAt: Date })
schema.index({ expiresAt: 1 }, { expireAfterSeconds: 0 })

/** Tells a device why it was signed out. It names nobody. */
export const EndedSession = defineModel('endedSessions', schema)
