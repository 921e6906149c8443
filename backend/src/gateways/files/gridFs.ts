import { pipeline } from 'node:stream/promises'
import mongoose, { mongo } from 'mongoose'
import { countGarbage } from '@/utils/garbage'
import { slicesOf } from '@/utils/slices'
import type { FileStore } from './fileStore'

const buckets = new WeakMap<mongo.MongoClient, mongo.GridFSBucket>()

// A bucket checks its indexes before its first write, so one is kept for each connection.
const bucket = () => {
  const client = mongoose.connection.getClient()
  const known = buckets.get(client) ?? new mongo.GridFSBucket(client.db(mongoose.connection.name), { bucketName: 'files' })
  buckets.set(client, known)
  return known
}

// The driver copies each slice twice.
async function* countingCopies(slices: Iterable<Buffer> | AsyncIterable<Buffer>) {
  for await (const slice of slices) {
    yield slice
    countGarbage({ length: 2 * slice.length })
  }
}

/** Keeps files in the database, so that every server sees them and one backup holds everything. */
export const gridFsFiles: FileStore = {
  // Given a whole file, the driver would send all its chunks at once, ahead of everyone else's writes.
  put: (key, content) => pipeline(countingCopies(Buffer.isBuffer(content) ? slicesOf(content) : content), bucket().openUploadStream(key)),

  open: async (key) => {
    const [file] = await bucket().find({ filename: key }, { limit: 1 }).toArray()
    return file ? { stream: bucket().openDownloadStream(file._id).once('end', () => countGarbage(file)), size: file.length } : null
  },

  remove: async (key) => {
    // "0" is the character after "/".
    const found = await bucket().find({ $or: [{ filename: key }, { filename: { $gte: `${key}/`, $lt: `${key}0` } }] }).toArray()
    const ids = found.map(({ _id }) => _id)
    // The bytes go first: the bucket's own delete would strand them if it were interrupted.
    await mongoose.connection.collection('files.chunks').deleteMany({ files_id: { $in: ids } })
    await mongoose.connection.collection('files.files').deleteMany({ _id: { $in: ids } })
  },
}
