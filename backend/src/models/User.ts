import { Schema } from 'mongoose'
import type { Plan } from '@slr/contract'
import type { Language } from '@slr/lang'
import { defineModel } from './defineModel'

export interface UserRecord {
  _id: string
  /** Lower case, and proven to be theirs. */
  email?: string
  username?: string
  /** The username in lower case. It outlives the account, so that the name is never given out again. */
  usernameKey?: string
  displayName: string
  identityVerifiedAt?: Date
  plan: Plan
  reviewer: boolean
  pushTokens: string[]
  language: Language
  timeZone: string
  suspendedAt?: Date
  deletedAt?: Date
  createdAt: Date
}

const schema = new Schema<UserRecord>({
  _id: String,
  email: String,
  username: String,
  usernameKey: String,
  displayName: String,
  identityVerifiedAt: Date,
  plan: String,
  reviewer: Boolean,
  pushTokens: [String],
  language: String,
  timeZone: String,
  suspendedAt: Date,
  deletedAt: Date,
  createdAt: Date,
})
schema.index({ email: 1 }, { unique: true, sparse: true })
schema.index({ usernameKey: 1 }, { unique: true, sparse: true })

export const User = defineModel('users', schema)
