import { invalidField, MAX_REVIEW_PAGES, Refusal, type BadgeKind, type CheckedListing } from '@slr/contract'
import { isRenewable } from '@slr/rules'
import { Case, type CaseRecord } from '@/models/Case'
import { Document, type DocumentRecord } from '@/models/Document'
import { lookupBy, type Tx } from '@/models/transaction'
import { linkDocuments, toAttachment } from '@/services/document/attachDocuments'

/** What a badge is for, as it stands now: a person's name, or a listing. */
export interface Subject {
  kind: BadgeKind
  ownerId: string
  subjectId: string
  label: string
  listing?: CheckedListing
}

/** The case that says where a subject's badge stands. */
export const latestCase = (subjectId: string) => Case.findOne({ subjectId }).sort({ uploadedAt: -1, _id: -1 }).lean()

const liveCasesOf = lookupBy(Case, 'subjectId', { status: { $in: ['pending', 'verified'] } })

/** A subject's case that is waiting, and the one in force. It has both only while an ID is being renewed. */
export const liveCases = async (tx: Tx | undefined, subjectId: string) => {
  const cases = await liveCasesOf(subjectId, tx)
  return { waiting: cases.find(({ status }) => status === 'pending'), held: cases.find(({ status }) => status === 'verified') }
}

/** The one way to change a case. Any change ends a reviewer's claim. */
export const saveCase = (tx: Tx, review: CaseRecord, changes: Partial<CaseRecord>): CaseRecord => {
  tx.update(Case, { _id: review._id }, { $set: changes, $unset: { claim: 1 } })
  return { ...review, ...changes, claim: undefined }
}

export const savePages = (tx: Tx, { pages }: CaseRecord, changes: Partial<DocumentRecord>) =>
  pages.forEach(({ id }) => tx.update(Document, { _id: id }, { $set: changes }))

interface Sending {
  docIds: string[]
  field: string
  /** Adds the pages to a case that is waiting, in place of refusing. */
  join?: boolean
  /** The sender's day, where the badge is one that can be renewed. */
  today?: string
}

/** Sends a person's uploads for review. */
export const sendForReview = async (tx: Tx, subject: Subject, { docIds, field, join = false, today }: Sending) => {
  tx.lock(`case:${subject.subjectId}`)
  const { waiting, held } = await liveCases(tx, subject.subjectId)
  if (waiting ? !join : held && !(today && isRenewable(held, today))) {
    throw new Refusal('wrong_state', waiting ? 'badge_pending' : 'badge_held')
  }
  const documents = await linkDocuments(tx, {
    ownerId: subject.ownerId,
    ids: docIds,
    kinds: [subject.kind],
    refId: subject.subjectId,
    field,
    purpose: 'review',
  })
  const pages = [...(waiting?.pages ?? []), ...documents.map(toAttachment)]
  const fingerprints = [...(waiting?.fingerprints ?? []), ...documents.flatMap(({ fingerprint }) => fingerprint ?? [])]
  if (!pages[0] || pages.length > MAX_REVIEW_PAGES) {
    throw invalidField(field, 'too_many', { max: MAX_REVIEW_PAGES })
  }
  if (waiting) {
    return saveCase(tx, waiting, { ...subject, pages, fingerprints })
  }
  const review: CaseRecord = { ...subject, _id: pages[0].id, status: 'pending', pages, fingerprints, uploadedAt: tx.now }
  tx.insert(Case, review)
  return review
}

/** Takes a waiting case out of the queue and erases its files at once. */
export const withdrawCase = (tx: Tx, review: CaseRecord | undefined) => {
  if (!review) {
    throw new Refusal('wrong_state', 'badge_nothing_pending')
  }
  savePages(tx, review, { eraseAt: tx.now })
  return saveCase(tx, review, { status: 'withdrawn', filesErasedAt: tx.now })
}

/** Removes a deleted account's cases. The audit log keeps the decisions. */
export const eraseVerifications = (tx: Tx, ownerId: string) => tx.remove(Case, { ownerId })
