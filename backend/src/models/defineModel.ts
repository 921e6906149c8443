import { model, type Schema } from 'mongoose'
import { openInQueries, sealedFields } from './sealedFields'

/** Registers a collection. Its indexes are built once at start, by `connectDatabase`. */
export const defineModel = <Row>(collection: string, schema: Schema<Row>) => {
  if (collection in sealedFields) {
    openInQueries(collection, schema as Schema)
  }
  return model<Row>(collection, schema.set('versionKey', false).set('autoIndex', false).set('autoCreate', false), collection)
}
