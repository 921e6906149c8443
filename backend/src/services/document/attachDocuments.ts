import { invalidField, type Attachment, type DocumentKind } from '@slr/contract'
import type { DocumentPurpose } from '@slr/rules'
import { Document, type DocumentRecord } from '@/models/Document'
import { readById, type Tx } from '@/models/transaction'

interface Attaching {
  ownerId: string
  ids: readonly string[]
  kinds: readonly DocumentKind[]
  refId: string
  /** The input that a refusal belongs beside. */
  field: string
  purpose?: DocumentPurpose
  imagesOnly?: boolean
}

export const isErased = ({ eraseAt }: DocumentRecord, now: Date) => eraseAt !== undefined && eraseAt <= now

const isUnderReview = ({ links }: DocumentRecord) => links.some(({ purpose }) => purpose === 'review')

export const toAttachment = ({ _id, kind, contentType }: DocumentRecord): Attachment => ({ id: _id, kind, contentType })

/** Attaches a person's own uploads to something, which keeps them and opens them to whoever the purpose allows. */
export const linkDocuments = async (
  tx: Tx,
  { ownerId, ids, kinds, refId, field, purpose = 'record', imagesOnly = purpose === 'photo' }: Attaching,
) => {
  const found = await Promise.all([...new Set(ids)].map((id) => readById(Document, id, tx)))
  return found.map((document) => {
    if (document?.ownerId !== ownerId || isErased(document, tx.now)) {
      throw invalidField(field, 'file_unknown')
    }
    if (!kinds.includes(document.kind)) {
      throw invalidField(field, 'file_wrong_kind')
    }
    if (imagesOnly && document.contentType === 'application/pdf') {
      throw invalidField(field, 'file_not_image')
    }
    if (purpose === 'review' && isUnderReview(document)) {
      throw invalidField(field, 'file_already_reviewed')
    }
    const links = [...document.links.filter((link) => link.refId !== refId), { refId, purpose }]
    // The day on which a reviewed file is erased is a promise, and no later use moves it.
    tx.update(Document, { _id: document._id }, { $set: { refId, links }, ...(!isUnderReview(document) && { $unset: { eraseAt: 1 } }) })
    return document
  })
}

export const attachDocuments = async (tx: Tx, attaching: Attaching) => (await linkDocuments(tx, attaching)).map(toAttachment)

/** Takes some or all documents off something. One that is then attached to nothing is erased. */
export const detachDocuments = async (tx: Tx, refId: string, ids?: readonly string[]) => {
  const attached = { 'links.refId': refId, ...(ids && { _id: { $in: ids } }) }
  tx.update(Document, { ...attached, links: { $size: 1 } }, { $set: { eraseAt: tx.now } }, { many: true })
  tx.update(Document, attached, { $pull: { links: { refId } } }, { many: true })
}
