import { Schema } from 'mongoose'
import type { Signature } from '@slr/contract'
import { defineModel } from './defineModel'

/** One version of a deal's agreement, stored from its first signature on and never removed. */
export interface AgreementRecord {
  _id: string
  refId: string
  termsVersion: number
  signatures: Signature[]
}

const schema = new Schema<AgreementRecord>({ _id: String, refId: String, termsVersion: Number, signatures: Schema.Types.Mixed })
schema.index({ refId: 1, termsVersion: -1 })

export const Agreement = defineModel('agreements', schema)

export const agreementId = (refId: string, termsVersion: number) => `${refId}:${termsVersion}`
