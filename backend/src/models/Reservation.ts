import { Schema } from 'mongoose'
import type { DateRange } from '@slr/rules'
import { defineModel } from './defineModel'

/** Dates that an approved rental or the owner holds. Those of one listing never overlap, but for imported ones. */
export interface ReservationRecord extends DateRange {
  _id: string
  listingId: string
  /** Absent where the owner blocked the dates. */
  rentalId?: string
  /** The outside calendar that the dates were imported from. */
  feedId?: string
  freeFrom: string
  /** Handed over and not returned, so it stays taken through today in its zone, however late. */
  out?: boolean
  timeZone?: string
}

const schema = new Schema<ReservationRecord>({
  _id: String,
  listingId: String,
  rentalId: String,
  feedId: String,
  startDate: String,
  endDate: String,
  freeFrom: String,
  out: Boolean,
  timeZone: String,
})
schema.index({ listingId: 1, freeFrom: 1 })

export const Reservation = defineModel('reservations', schema)
