import mongoose, { type mongo } from 'mongoose'

/**
 * A busy read, straight from the driver, since building a Mongoose query is a tenth of a request.
 * Nothing is cast or added, so the filter holds only checked values, and names a deal's kind itself.
 */
export const readRows = <Row extends object>({ collection }: { collection: { name: string } }, filter: mongo.Document, options: mongo.FindOptions) =>
  (mongoose.connection.db as mongo.Db).collection(collection.name).find<Row>(filter, options).toArray()
