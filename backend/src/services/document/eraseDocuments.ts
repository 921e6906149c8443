import { supportThreadId } from '@slr/contract'
import { files } from '@/gateways/files'
import { Document } from '@/models/Document'
import type { Tx } from '@/models/transaction'
import { clock } from '@/utils/clock'

const supportThreadPattern = new RegExp(`^${supportThreadId('')}`)

/** Erases a deleted account's files, except `keptIds` and the proofs, receipts and images that are part of the other party's record. */
export const eraseDocuments = (tx: Tx, ownerId: string, keptIds: string[]) => {
  const onDeal = { purpose: 'record', refId: { $not: supportThreadPattern } }
  const shared = { kind: { $in: ['proof', 'receipt', 'other'] as const }, links: { $elemMatch: onDeal } }
  tx.update(Document, { ownerId, _id: { $nin: keptIds }, $nor: [shared] }, { $set: { eraseAt: tx.now } }, { many: true })
}

/** Removes the files whose time has come. Each record goes after its file, so an interrupted run is finished by the next. */
export const eraseDueDocuments = async () => {
  for await (const { _id, storageKey } of Document.find({ eraseAt: { $lte: clock.now() } }, 'storageKey').lean().cursor()) {
    await files.remove(storageKey)
    await Document.deleteOne({ _id })
  }
}
