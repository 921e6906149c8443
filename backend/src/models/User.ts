import { Schema } from 'mongoose'
import type { NotificationSettings, Plan } from '@slr/contract'
import type { Language } from '@slr/lang'
import { defineModel } from './defineModel'

export interface UserRecord {
  _id: string
  /** Proven to be theirs, and spelled by `mailboxOf` unless the mailbox is shared. */
  email?: string
  /** Set where another account had the same mailbox under another spelling. Its sign-in mail then opens either. */
  sharedMailbox?: string
  /** An address that waits for its mailed code. */
  emailChange?: { email: string, codeHash: string, expiresAt: Date }
  username?: string
  /** The username in lower case. It outlives the account, so that the name is never given out again. */
  usernameKey?: string
  /** As it was written when the account was deleted, for the other party's records. */
  formerUsername?: string
  displayName: string
  identityVerifiedAt?: Date
  plan: Plan
  reviewer: boolean
  pushTokens: string[]
  notifications?: Partial<NotificationSettings>
  language: Language
  timeZone: string
  termsAcceptedAt?: Date
  suspendedAt?: Date
  deletedAt?: Date
  createdAt: Date
}

/** The username under which a person's deals stay on record. */
export const usernameOnRecord = (user?: UserRecord) => user?.username ?? user?.formerUsername ?? user?.usernameKey

const schema = new Schema<UserRecord>({
  _id: String,
  email: String,
  sharedMailbox: String,
  emailChange: Schema.Types.Mixed,
  username: String,
  usernameKey: String,
  formerUsername: String,
  displayName: String,
  identityVerifiedAt: Date,
  plan: String,
  reviewer: Boolean,
  pushTokens: [String],
  notifications: Schema.Types.Mixed,
  language: String,
  timeZone: String,
  termsAcceptedAt: Date,
  suspendedAt: Date,
  deletedAt: Date,
  createdAt: Date,
})
schema.index({ email: 1 }, { unique: true, sparse: true })
schema.index({ sharedMailbox: 1 }, { sparse: true })
schema.index({ usernameKey: 1 }, { unique: true, sparse: true })
schema.index({ plan: 1, usernameKey: 1 }, { partialFilterExpression: { plan: 'pro' } })

export const User = defineModel('users', schema)
