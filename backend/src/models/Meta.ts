import { Schema } from 'mongoose'
import { defineModel } from './defineModel'

/** Facts about the database itself, such as its format version. */
export const Meta = defineModel('meta', new Schema<{ _id: string, value: unknown }>({ _id: String, value: Schema.Types.Mixed }))
