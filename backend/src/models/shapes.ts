import { Schema } from 'mongoose'
import { chargeKindSchema, ledgerEntryTypes, sideSchema } from '@slr/contract'

// Writes go around Mongoose, so these bind only through the validator that `enforceDealShape` gives the database.

export const text = { type: String, required: true }
export const whole = { type: Number, required: true }
export const flag = { type: Boolean, required: true }
export const instant = { type: Date, required: true }
export const oneOf = (values: readonly string[], required = false) => ({ type: String, enum: values, required })
export const part = (fields: object) => new Schema(fields, { _id: false, id: false })
export const required = <Type>(type: Type) => ({ type, required: true })

/** What loans and rentals keep of a ledger. */
export const ledgerFields = {
  charges: required([part({ id: whole, kind: oneOf(chargeKindSchema.options, true), amountMinor: whole, lateFeeMinor: whole })]),
  entries: required([part({ type: oneOf(ledgerEntryTypes, true), on: text, amountMinor: Number })]),
  rate: part({ annualPpm: whole, periodsPerYear: whole }),
  correction: part({ id: text, by: oneOf(sideSchema.options, true) }),
}
