import { mongo } from 'mongoose'
import { Lease } from '@/models/Lease'
import { Meta } from '@/models/Meta'
import { User } from '@/models/User'
import { after, MINUTE } from '@/utils/clock'
import { migrate } from '../migrate'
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
  return { count, formatVersion: Number(facts.get('formatVersion')), keyFingerprint: facts.get('keyFingerprint') }
}

const load = async (file: string) => {
  let batch = { collection: '', documents: [] as mongo.Document[], bytes: 0 }
  const store = async () => {
    const replacements = batch.documents.map((replacement) => ({ replaceOne: { filter: { _id: replacement._id }, replacement, upsert: true } }))
    if (replacements.length > 0) {
      await database().collection(batch.collection).bulkWrite(replacements, { ordered: false })
    }
  }
  for await (const [collection, document] of readArchive(file)) {
    if (collection !== batch.collection || batch.bytes > BATCH_BYTES) {
      await store()
      batch = { collection, documents: [], bytes: 0 }
    }
    batch.documents.push(document)
    batch.bytes += mongo.BSON.calculateObjectSize(document)
  }
  await store()
}

const holdJobs = (milliseconds: number) => Lease.updateMany({}, { freeAt: after(new Date(), milliseconds) }).exec()

const storedFact = async (name: string) => (await Meta.findById(name).lean())?.value

/** Makes the database what the archive holds. A database that has accounts is overwritten only when `replace` says so. */
export const restore = async (file: string, { replace = false } = {}) => {
  const { count, formatVersion, keyFingerprint } = await inspect(file)
  if (formatVersion > Number(await storedFact('formatVersion'))) {
    throw new Error('This backup was made by a later release. Nothing was changed.')
  }
  if (!replace && await User.exists({})) {
    throw new Error('This database already has accounts. Restore into an empty one, or add --replace to erase all that it holds first.')
  }
  const sameKey = keyFingerprint === await storedFact('keyFingerprint')

  // A running server's clean-up jobs must not take half-loaded data for litter.
  await holdJobs(3 * MINUTE)
  const holding = setInterval(() => holdJobs(3 * MINUTE).catch(() => undefined), MINUTE)
  try {
    for (const name of await lastingCollections()) {
      await database().collection(name).deleteMany({})
    }
    await load(file)
    await migrate()
  } finally {
    clearInterval(holding)
  }
  await holdJobs(0)
  return { count, sameKey }
}
