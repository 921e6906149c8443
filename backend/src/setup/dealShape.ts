import { isDeepStrictEqual } from 'node:util'
import mongoose, { mongo } from 'mongoose'
import { logger } from '@/config/logger'
import { Deal } from '@/models/Deal'
import { Loan } from '@/models/Loan'
import { Rental } from '@/models/Rental'

const UNAUTHORIZED = 13

const setValidator = async (validator: mongo.Document) => {
  const database = mongoose.connection.getClient().db(mongoose.connection.name)
  const { name } = Deal.collection
  await Deal.createCollection()
  const [stored] = await database.listCollections({ name }, { nameOnly: false }).toArray()
  if (isDeepStrictEqual(stored?.options?.validator ?? {}, validator)) {
    return
  }
  // A record that is already out of shape stays writable, so that nobody is locked out of their deal.
  await database.command({ collMod: name, validator, validationLevel: 'moderate' }).catch((error: unknown) => {
    if (!(error instanceof mongo.MongoServerError && error.code === UNAUTHORIZED)) {
      throw error
    }
    logger.warn('The database cannot check the shape of deals, because its user lacks the collMod privilege')
  })
}

/** Has the database refuse a loan or rental that lacks a required field, or holds a wrong type or an unknown state. */
export const enforceDealShape = () => setValidator({
  $or: Object.entries({ loan: Loan.schema, rental: Rental.schema }).map(([kind, schema]) =>
    ({ kind, $jsonSchema: JSON.parse(JSON.stringify(schema.toJSONSchema({ useBsonType: true }))) })),
})

/** For as long as the collection holds deals of another format. */
export const liftDealShape = () => setValidator({})
