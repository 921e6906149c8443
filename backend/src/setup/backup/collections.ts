import mongoose from 'mongoose'
import { Lease } from '@/models/Lease'
import { Lock } from '@/models/Lock'
import { RateCount } from '@/models/RateCount'

// These only coordinate the servers that are running now.
const transient = [Lease, Lock, RateCount].map(({ collection }) => collection.name)

export const database = () => mongoose.connection.getClient().db(mongoose.connection.name)

/** The names of the collections that hold the product's data, files included. */
export const lastingCollections = async () => {
  const found = await database().listCollections({ type: 'collection' }, { nameOnly: true }).toArray()
  return found.map(({ name }) => name).filter((name) => !transient.includes(name) && !name.startsWith('system.')).sort()
}
