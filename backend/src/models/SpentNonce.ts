import { Schema } from 'mongoose'
import { defineModel } from './defineModel'

const schema = new Schema<{ _id: string, expiresAt: Date }>({ _id: String, expiresAt: Date })
schema.index({ expiresAt: 1 }, { expireAfterSeconds: 0 })

/** The nonce of an identity token that has been used, kept until the token expires. */
export const SpentNonce = defineModel('spentNonces', schema)
