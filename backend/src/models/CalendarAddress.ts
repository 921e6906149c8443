import { Schema } from 'mongoose'
import { defineModel } from './defineModel'

/** The secret in the address from which other sites read a listing's taken dates. */
export interface CalendarAddressRecord {
  /** The listing's. */
  _id: string
  token: string
}

const schema = new Schema<CalendarAddressRecord>({ _id: String, token: String })
schema.index({ token: 1 }, { unique: true })

export const CalendarAddress = defineModel('calendarAddresses', schema)
