import { Schema } from 'mongoose'
import type { EventData, EventType } from '@slr/contract'
import { defineModel } from './defineModel'

export interface EventRecord {
  _id: string
  refId: string
  /** The deal's parties, so that a server can tell their sockets without reading the deal. */
  parties: string[]
  actorId: string | null
  type: EventType
  at: Date
  data: EventData
}

const schema = new Schema<EventRecord>({
  _id: String,
  refId: String,
  parties: [String],
  actorId: String,
  type: String,
  at: Date,
  data: Schema.Types.Mixed,
})
schema.index({ refId: 1, _id: -1 })

export const Event = defineModel('events', schema)
