import { Schema } from 'mongoose'
import { defineModel } from './defineModel'

export interface SignInLinkRecord {
  /** The hash of the link's token. */
  _id: string
  email: string
  codeHash?: string
  /** On a link that undoes a change of address: the account that goes back to `email`. */
  returnsUserId?: string
  expiresAt: Date
}

const schema = new Schema<SignInLinkRecord>({ _id: String, email: String, codeHash: String, returnsUserId: String, expiresAt: Date })
schema.index({ email: 1 })
schema.index({ returnsUserId: 1 }, { sparse: true })
schema.index({ expiresAt: 1 }, { expireAfterSeconds: 0 })

export const SignInLink = defineModel('signInLinks', schema)
