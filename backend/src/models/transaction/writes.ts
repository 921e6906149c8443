import mongoose, { mongo } from 'mongoose'
import type { Snapshot } from './Snapshot'

export type Write = mongo.AnyClientBulkWriteModel<mongo.Document>

/** An update that sets each field, or removes it where its value is `undefined`. */
export const setOrUnset = (changes: [field: string, value: unknown][]) => ({
  $set: Object.fromEntries(changes.filter(([, value]) => value !== undefined)),
  $unset: Object.fromEntries(changes.filter(([, value]) => value === undefined).map(([field]) => [field, 1])),
})

// A record has one value of each of these, and no write that finds it by one changes that value.
const identifyingFields = ['_id', 'userId', 'targetUserId', 'targetId', 'creatorId', 'refId', 'email']

const targetOf = (write: Write): mongo.Document => (write.name === 'insertOne' ? write.document : write.filter)

/** False only where two writes cannot touch the same record. */
export const mayCollide = (one: Write, other: Write) => one.namespace === other.namespace && !identifyingFields.some((field) => {
  const [mine, theirs] = [targetOf(one)[field], targetOf(other)[field]]
  return typeof mine === 'string' && typeof theirs === 'string' && mine !== theirs
})

// The driver wraps a bulk command's error, which hides its code and the label that asks for a retry.
const unwrap = (error: unknown) => {
  if (!(error instanceof mongo.MongoClientBulkWriteError)) {
    return error
  }
  const [writeError] = error.writeErrors.values()
  return error.cause ?? (writeError ? new mongo.MongoServerError(writeError) : error)
}

/** Sends writes as one command. Each collection's keep their order and go together, so that MongoDB can batch them. */
export const sendWrites = async (snapshot: Snapshot, writes: Write[]) => {
  if (writes.length > 0) {
    const byCollection = writes.toSorted((a, b) => Number(a.namespace > b.namespace) - Number(a.namespace < b.namespace))
    await snapshot.run((session) => mongoose.connection.getClient().bulkWrite(byCollection, { session, ignoreUndefined: true })).catch((error: unknown) => {
      throw unwrap(error)
    })
  }
}

export const isDuplicateKey = (error: unknown) => error instanceof mongo.MongoServerError && error.code === 11000
