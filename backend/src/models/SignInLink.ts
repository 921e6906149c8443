import { Schema } from 'mongoose'
import { defineModel } from './defineModel'

export interface SignInLinkRecord {
  /** The hash of the link's token. */
  _id: string
  email: string
  codeHash: string
  expiresAt: Date
}

const schema = new Schema<SignInLinkRecord>({ _id: String, email: String, codeHash: String, expiresAt: Date })
schema.index({ email: 1 })
schema.index({ expiresAt: 1 }, { expireAfterSeconds: 0 })

export const SignInLink = defineModel('signInLinks', schema)
