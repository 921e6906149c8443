import { randomInt } from 'node:crypto'
import { Schema } from 'mongoose'
import { defineModel } from './defineModel'

const schema = new Schema<{ _id: string, revision?: number, at: Date }>({ _id: String, revision: Number, at: Date })
schema.index({ at: 1 }, { expireAfterSeconds: 3600 })

/** A record that rival transactions all write, so that only one of them commits at a time. */
export const Lock = defineModel('locks', schema)

/** Random, so that a lock that has expired and been taken again does not look unchanged. */
export const newLockRevision = () => randomInt(2 ** 47)
