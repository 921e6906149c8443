import { Schema } from 'mongoose'
import { defineModel } from './defineModel'

export interface BlockRecord {
  /** `blockerId:blockedId`. */
  _id: string
  blockerId: string
  blockedId: string
  createdAt: Date
}

const schema = new Schema<BlockRecord>({ _id: String, blockerId: String, blockedId: String, createdAt: Date })
schema.index({ blockerId: 1, createdAt: -1, _id: -1 })
schema.index({ blockedId: 1 })

export const Block = defineModel('blocks', schema)
