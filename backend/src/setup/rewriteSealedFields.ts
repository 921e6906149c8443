import type { mongo } from 'mongoose'
import { sealedFields } from '@/models/sealedFields'
import { database } from './backup/collections'

const BATCH = 500

/** What `open` gives, or nothing where it was sealed with another key or not at all. */
export const attempt = <Opened>(open: () => Opened) => {
  try {
    return open()
  } catch {
    return undefined
  }
}

/** Replaces each text that is stored at a path. One that has changed since it was read is left alone. */
export const rewriteTexts = async (name: string, path: string, rewrite: (stored: string) => string, filter: mongo.Document = {}) => {
  const collection = database().collection(name)
  const updates: mongo.AnyBulkWriteOperation[] = []
  const send = () => updates.length > 0 && collection.bulkWrite(updates.splice(0), { ordered: false })
  for await (const { _id, stored } of collection.find({ ...filter, [path]: { $gt: '' } }, { projection: { stored: `$${path}` } })) {
    updates.push({ updateOne: { filter: { _id, [path]: stored }, update: { $set: { [path]: rewrite(stored) } } } })
    await (updates.length === BATCH && send())
  }
  await send()
}

export const rewriteSealedFields = async (rewrite: (stored: string, path: string) => string) => {
  for (const [name, paths] of Object.entries(sealedFields)) {
    for (const path of paths) {
      await rewriteTexts(name, path, (stored) => rewrite(stored, path))
    }
  }
}
