import mongoose, { mongo } from 'mongoose'
import { Meta } from '@/models/Meta'
import { writeArchive, type Entry } from './archive'
import { database, lastingCollections } from './collections'

/** Copies every record and file as they stood at one instant, while writes go on. Gives the number of records. */
export const backUp = (file: string) => mongoose.connection.getClient().withSession({ snapshot: true }, async (session) => {
  // The first read fixes the instant, so a collection that is listed after it cannot be missed.
  await database().collection(Meta.collection.name).findOne({}, { session })
  let count = 0

  async function* entries(): AsyncGenerator<Entry> {
    for (const name of await lastingCollections()) {
      for await (const document of database().collection(name).find({}, { session, promoteValues: false })) {
        count += 1
        yield [name, document]
      }
    }
  }

  await writeArchive(file, entries()).catch((error: unknown) => {
    throw error instanceof mongo.MongoServerError && error.codeName === 'SnapshotTooOld'
      ? new Error('The copy took longer than MongoDB keeps a snapshot. Raise its minSnapshotHistoryWindowInSeconds (300 by default) and try again.')
      : error
  })
  return count
})
