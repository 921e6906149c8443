import { Schema } from 'mongoose'
import { defineModel } from './defineModel'

const schema = new Schema<{ _id: string, deletedAt: Date }>({ _id: String, deletedAt: Date })

/** A deleted account, by its id, that may still have something to erase. */
export const Erasure = defineModel('erasures', schema)
