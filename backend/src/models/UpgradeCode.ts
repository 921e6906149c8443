import { Schema } from 'mongoose'
import type { UpgradeCode as PresentedCode } from '@slr/contract'
import { defineModel } from './defineModel'

export interface UpgradeCodeRecord {
  _id: string
  code: string
  note: string
  status: PresentedCode['status']
  createdBy: string
  usedBy?: string
  createdAt: Date
}

const schema = new Schema<UpgradeCodeRecord>({
  _id: String,
  code: String,
  note: String,
  status: String,
  createdBy: String,
  usedBy: String,
  createdAt: Date,
})
schema.index({ code: 1 }, { unique: true })
schema.index({ usedBy: 1 }, { sparse: true })

export const UpgradeCode = defineModel('upgradeCodes', schema)
