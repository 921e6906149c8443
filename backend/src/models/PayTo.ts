import { Schema } from 'mongoose'
import type { PayLine } from '@slr/contract'
import { defineModel } from './defineModel'

export interface PayToVersion {
  id: string
  lines: PayLine[]
  at: Date
}

/** How to pay one person, under their id. Newest first: a payer can still have an earlier version on screen. */
interface PayToRecord {
  _id: string
  versions: PayToVersion[]
}

const schema = new Schema<PayToRecord>({
  _id: String,
  versions: [{ _id: false, id: String, lines: [{ _id: false, label: String, value: String }], at: Date }],
})

export const PayTo = defineModel('paytos', schema)
