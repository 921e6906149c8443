import { mongo } from 'mongoose'
import { Lease } from '@/models/Lease'
import { Meta } from '@/models/Meta'
import { User } from '@/models/User'
import { after, MINUTE } from '@/utils/clock'
import { enforceDealShape, liftDealShape } from '../dealShape'
import { currentFormat, migrate } from '../migrate'
import { loadSecretKey } from '../secretKey'
import { readArchive } from './archive'
import { database, lastingCollections } from './collections'

const BATCH_BYTES = 8 * 1024 * 1024

/** Reads the whole archive once, so that a bad one is refused before anything changes. */
const inspect = async (file: string) => {
  const facts = new Map<string, unknown>()
  let count = 0
  try {
    for await (const [collection, document] of readArchive(file)) {
      count += 1
      if (collection === Meta.collection.name) {
        facts.set(document._id, document.value)
      }
    }
  } catch {
    facts.clear()
  }
  if (!facts.has('formatVersion')) {
    throw new Error(`${file} is missing, damaged or not a backup of this product. Nothing was changed.`)
  }
  return { count, formatVersion: Number(facts.get('formatVersion')) }
}

const load = async (file: string) => {
  const batches = new Map<string, mongo.AnyBulkWriteOperation[]>()
  let bytes = 0
  const store = async () => {
    for (const [collection, replacements] of batches) {
      await database().collection(collection).bulkWrite(replacements, { ordered: false })
    }
    batches.clear()
    bytes = 0
  }
  for await (const [collection, replacement] of readArchive(file)) {
    const batch = batches.get(collection) ?? []
    batches.set(collection, batch)
    batch.push({ replaceOne: { filter: { _id: replacement._id }, replacement, upsert: true } })
    bytes += mongo.BSON.calculateObjectSize(replacement)
    await (bytes > BATCH_BYTES && store())
  }
  await store()
}

const holdJobs = (milliseconds: number) => Lease.updateMany({}, { freeAt: after(new Date(), milliseconds) }).exec()

/** Makes the database what the archive holds. A database that has accounts is overwritten only when `replace` says so. */
export const restore = async (file: string, { replace = false } = {}) => {
  const { count, formatVersion } = await inspect(file)
  if (formatVersion > currentFormat) {
    throw new Error('This backup was made by a later release. Nothing was changed.')
  }
  if (!replace && await User.exists({})) {
    throw new Error('This database already has accounts. Restore into an empty one, or add --replace to erase all that it holds first.')
  }

  // A running server's clean-up jobs must not take half-loaded data for litter.
  await holdJobs(3 * MINUTE)
  const holding = setInterval(() => holdJobs(3 * MINUTE).catch(() => undefined), MINUTE)
  try {
    for (const name of await lastingCollections()) {
      await database().collection(name).deleteMany({})
    }
    await liftDealShape()
    await load(file)
    // A migration seals, so without the backup's key it is left to the first start.
    const sameKey = await loadSecretKey()
    await (sameKey && migrate().then(enforceDealShape))
    await holdJobs(0)
    return { count, sameKey }
  } finally {
    clearInterval(holding)
  }
}
