import { Schema } from 'mongoose'
import { defineModel } from './defineModel'

interface IdentityRecord {
  /** The provider and its own id for the person, as `apple:001234.abc`. */
  _id: string
  userId: string
  /** Apple's refresh token, encrypted. It is kept only to be revoked. */
  sealedGrant?: string
}

const schema = new Schema<IdentityRecord>({ _id: String, userId: String, sealedGrant: String })
schema.index({ userId: 1 })

/** An Apple or Google account that opens one of ours. */
export const Identity = defineModel('identities', schema)
