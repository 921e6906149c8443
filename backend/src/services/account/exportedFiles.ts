import { isGuardedKind } from '@slr/rules'
import { Document } from '@/models/Document'

const fields = '_id kind'

export const ownFilesOf = (ownerId: string) => Document.find({ ownerId }, fields).lean()

/** The proofs, receipts and chat photos that others put on a record. Their identity documents are only for looking at. */
export const othersFilesOn = async (refId: string, userId: string) => {
  const documents = await Document.find({ links: { $elemMatch: { refId, purpose: 'record' } }, ownerId: { $ne: userId } }, fields).lean()
  return documents.filter(({ kind }) => !isGuardedKind(kind))
}
