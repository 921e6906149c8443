import { model, type Schema } from 'mongoose'

/** Registers a collection. Its indexes are built once at start, by `connectDatabase`. */
export const defineModel = <Row>(collection: string, schema: Schema<Row>) =>
  model<Row>(collection, schema.set('versionKey', false).set('autoIndex', false).set('autoCreate', false), collection)
