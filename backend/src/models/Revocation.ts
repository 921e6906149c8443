import { Schema } from 'mongoose'
import { defineModel } from './defineModel'

export interface RevocationRecord {
  _id: string
  sealedGrant: string
  createdAt: Date
}

const schema = new Schema<RevocationRecord>({ _id: String, sealedGrant: String, createdAt: Date })
schema.index({ createdAt: 1 }, { expireAfterSeconds: 30 * 24 * 3600 })

/** A deleted account's grant that Apple has yet to hear about. It names nobody. */
export const Revocation = defineModel('revocations', schema)
