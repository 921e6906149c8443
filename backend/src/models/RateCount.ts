import { Schema } from 'mongoose'
import { RATE_COUNTS } from '@/utils/rateLimit'
import { defineModel } from './defineModel'

const schema = new Schema<{ key: string, points: number, expire: Date }>({ key: String, points: Number, expire: Date })
schema.index({ key: 1 }, { unique: true })
schema.index({ expire: -1 }, { expireAfterSeconds: 0 })

/** The counts of rate-limiter-flexible, in its own shape. */
export const RateCount = defineModel(RATE_COUNTS, schema)
