import mongoose, { mongo } from 'mongoose'
import type { Snapshot } from './Snapshot'

/** `mustMatch` marks an update whose filter names the revision that its work read. */
export type Write = mongo.AnyClientBulkWriteModel<mongo.Document> & { mustMatch?: boolean }

/** An update that sets each field, or removes it where its value is `undefined`. */
export const setOrUnset = (changes: [field: string, value: unknown][]) => ({
  $set: Object.fromEntries(changes.filter(([, value]) => value !== undefined)),
  $unset: Object.fromEntries(changes.filter(([, value]) => value === undefined).map(([field]) => [field, 1])),
})

// The driver wraps a bulk command's error, which hides its code and the label that asks for a retry.
const unwrap = (error: unknown) => {
  if (!(error instanceof mongo.MongoClientBulkWriteError)) {
    return error
  }
  const [writeError] = error.writeErrors.values()
  return error.cause ?? (writeError ? new mongo.MongoServerError(writeError) : error)
}

const collision = () => {
  const error = new mongo.MongoServerError({ message: 'A record has changed since it was read' })
  error.addErrorLabel(mongo.MongoErrorLabel.TransientTransactionError)
  return error
}

/** Sends writes as one command. Each collection's keep their order and go together, so that MongoDB can batch them. */
export const sendWrites = async (snapshot: Snapshot, writes: Write[]) => {
  if (writes.length === 0) {
    return
  }
  const sorted = writes.toSorted((a, b) => Number(a.namespace > b.namespace) - Number(a.namespace < b.namespace))
  // A result for each write is slow to read. The totals say enough where every update must meet one record or make one.
  const updates = writes.filter((write) => 'update' in write)
  const isCountable = updates.every(({ name, mustMatch, upsert }) => name === 'updateOne' && (mustMatch || upsert))
  const options = { ignoreUndefined: true, verboseResults: !isCountable && updates.some(({ mustMatch }) => mustMatch) }
  const result = await snapshot.run((session) => mongoose.connection.getClient().bulkWrite(sorted, { session, ...options }))
    .catch((error: unknown) => Promise.reject(unwrap(error)))
  const hasMissed = isCountable
    ? result.matchedCount + result.upsertedCount < updates.length
    : sorted.some(({ mustMatch }, position) => mustMatch && !result.updateResults?.get(position)?.matchedCount)
  if (hasMissed) {
    throw collision()
  }
}

export const isDuplicateKey = (error: unknown) => error instanceof mongo.MongoServerError && error.code === 11000
