import { Schema } from 'mongoose'
import type { DealKind } from '@slr/contract'
import { defineModel } from './defineModel'

export interface InviteRecord {
  _id: string
  token: string
  kind: DealKind
  /** A loan's id, or for kind `rental` a listing's. */
  refId: string
  /** The owner's offer on that listing, whose renter the claimer becomes. */
  rentalId?: string
  creatorId: string
  claimedBy?: string
  expiresAt: Date
}

const schema = new Schema<InviteRecord>({
  _id: String,
  token: String,
  kind: String,
  refId: String,
  rentalId: String,
  creatorId: String,
  claimedBy: String,
  expiresAt: Date,
})
schema.index({ token: 1 }, { unique: true })
schema.index({ refId: 1, _id: -1 })
schema.index({ creatorId: 1 })
schema.index({ claimedBy: 1, refId: 1 }, { partialFilterExpression: { claimedBy: { $exists: true } } })

export const Invite = defineModel('invites', schema)
