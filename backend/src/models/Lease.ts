import { Schema } from 'mongoose'
import { defineModel } from './defineModel'

interface LeaseRecord {
  /** The job's name. */
  _id: string
  /** When a server may next take it. */
  freeAt: Date
  /** When it should next have run to its end. A job that hangs or keeps failing leaves this behind. */
  expectedAt?: Date
}

export const Lease = defineModel('leases', new Schema<LeaseRecord>({ _id: String, freeAt: Date, expectedAt: Date }))
