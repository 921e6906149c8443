import mongoose, { mongo } from 'mongoose'
import { Meta } from '@/models/Meta'
import { writeArchive, type Entry } from './archive'
import { database, lastingCollections } from './collections'

const [FILES, CHUNKS] = ['files.files', 'files.chunks']
const asStored = { promoteValues: false }

async function* records(session: mongo.ClientSession): AsyncGenerator<Entry> {
  for (const name of (await lastingCollections()).filter((other) => other !== FILES && other !== CHUNKS)) {
    for await (const document of database().collection(name).find({}, { session, ...asStored })) {
      yield [name, document]
    }
  }
}

/** A file never changes, so it needs no snapshot, which MongoDB keeps for minutes only. One that is being erased is left out. */
async function* filesStoredBy(instant: Date): AsyncGenerator<Entry> {
  for await (const file of database().collection(FILES).find({ uploadDate: { $lte: instant } }, { batchSize: 20, ...asStored })) {
    const chunks = await database().collection(CHUNKS).find({ files_id: file._id }, asStored).toArray()
    if (chunks.length === Math.ceil(Number(file.length) / Number(file.chunkSize))) {
      yield* chunks.map((chunk): Entry => [CHUNKS, chunk])
      yield [FILES, file]
    }
  }
}

/** Copies every record as it stood at one instant, and then the files, while writes go on. Gives the number of records. */
export const backUp = (file: string) => mongoose.connection.getClient().withSession({ snapshot: true }, async (session) => {
  // The first read fixes the instant, so a collection that is listed after it cannot be missed.
  await database().collection(Meta.collection.name).findOne({}, { session })
  const instant = new Date()

  async function* entries() {
    yield* records(session)
    yield* filesStoredBy(instant)
  }

  return writeArchive(file, entries()).catch((error: unknown) => {
    throw error instanceof mongo.MongoServerError && error.codeName === 'SnapshotTooOld'
      ? new Error('The records took longer to copy than MongoDB keeps a snapshot. Raise its minSnapshotHistoryWindowInSeconds and try again.')
      : error
  })
})
