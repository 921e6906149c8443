import { Schema } from 'mongoose'
import { defineModel } from './defineModel'

/** When each scheduled job may next be taken by a server. */
export const Lease = defineModel('leases', new Schema<{ _id: string, freeAt: Date }>({ _id: String, freeAt: Date }))
