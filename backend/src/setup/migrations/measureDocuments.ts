import { Document } from '@/models/Document'
import { database } from '../backup/collections'

/** Format 3 keeps each upload's size on its record, for the quota. */
export const measureDocuments = () =>
  Document.find({ bytes: { $exists: false } }, 'storageKey')
    .lean()
    .cursor()
    .eachAsync(
      async ({ _id, storageKey }) => {
        const file = await database().collection('files.files').findOne({ filename: storageKey })
        await Document.updateOne({ _id }, { bytes: file?.length ?? 0 })
      },
      { parallel: 16 },
    )
