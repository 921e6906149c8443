import mongoose, { mongo, type ClientSession } from 'mongoose'

/** The options of MongoDB's `find` command, or of its `aggregate` where there is a pipeline. Nothing in it is cast or sealed. */
type Query = { filter: mongo.Document, projection?: mongo.Document, sort?: mongo.Document, limit?: number, hint?: string }
  | { pipeline: mongo.Document[] }

/** More than any read asks for, so that only its size in bytes ends a batch. */
const batchSize = 1_000_000

const drain = async <Row>(collection: string, query: Query, session: ClientSession) => {
  const send = async (command: mongo.Document) =>
    (await (mongoose.connection.db as mongo.Db).command(command, { session, enableUtf8Validation: false })).cursor
  let batch = await send(
    'pipeline' in query ? { aggregate: collection, cursor: { batchSize }, ...query } : { find: collection, batchSize, ...query },
  )
  let rows: Row[] = batch.firstBatch
  while (batch.id !== 0) {
    batch = await send({ getMore: mongo.Long.fromValue(batch.id), collection })
    rows = rows.concat(batch.nextBatch)
  }
  return rows
}

/**
 * All the rows of a much-used query. A cursor of the driver takes its answer apart twice and keeps the parts alive after it closes.
 * Outside a transaction a failed read is tried once more, as the driver would, which carries it over a change of primary.
 */
export const readAll = <Row>(collection: string, query: Query, session?: ClientSession) => {
  if (session) {
    return drain<Row>(collection, query, session)
  }
  const client = mongoose.connection.getClient()
  const attempt = () => client.withSession({ causalConsistency: false }, (own) => drain<Row>(collection, query, own))
  return attempt().catch((error: unknown) =>
    (error instanceof mongo.MongoNetworkError || error instanceof mongo.MongoServerError ? attempt() : Promise.reject(error)))
}
