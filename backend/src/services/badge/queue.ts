import { z } from 'zod'
import type { BadgeKind, QueueQuery } from '@slr/contract'
import { CLAIM_MINUTES, claimHolder } from '@slr/rules'
import { Case, type CaseRecord } from '@/models/Case'
import { readIn, type Tx } from '@/models/transaction'
import { after, MINUTE } from '@/utils/clock'
import { beforeTime, readCursor, toPage } from '@/utils/paging'
import { casesHolding, findCase, readSubject } from './findCase'

const MAX_RELATED = 20

const position = z.tuple([z.iso.datetime().transform((at) => new Date(at)), z.string()])

const sentAfter = (cursor: string | undefined) => {
  const last = readCursor(cursor, position)
  return last ? { uploadedAt: { $gte: last[0] }, $nor: [{ uploadedAt: last[0], _id: { $lte: last[1] } }] } : {}
}

export const listCases = async ({ status, kind, cursor, limit }: QueueQuery) => {
  const [order, from] = status === 'pending' ? [1 as const, sentAfter(cursor)] : [-1 as const, beforeTime('uploadedAt', cursor)]
  const cases = await Case.find({ status, ...(kind && { kind }), ...from }).sort({ uploadedAt: order, _id: order }).limit(limit + 1).lean()
  return toPage(cases, limit, ({ uploadedAt, _id }) => [uploadedAt, _id])
}

/** A person's latest cases. */
export const casesOf = (ownerId: string) => Case.find({ ownerId }).sort({ uploadedAt: -1 }).limit(MAX_RELATED).lean()

const casesWithSameFile = ({ fingerprints, ownerId }: CaseRecord) =>
  Case.find({ fingerprints: { $in: fingerprints }, ownerId: { $ne: ownerId } }).limit(MAX_RELATED).lean()

const claimFor = (tx: Tx, review: CaseRecord, reviewerId: string): CaseRecord => {
  const claim = { reviewerId, until: after(tx.now, CLAIM_MINUTES * MINUTE) }
  tx.update(Case, { _id: review._id }, { $set: { claim } })
  return { ...review, claim }
}

export const claimNextCase = async (tx: Tx, reviewerId: string, { kind, skip }: { kind?: BadgeKind, skip: string[] }) => {
  const review = await readIn(tx, Case.findOne({
    status: 'pending',
    ...(kind && { kind }),
    ownerId: { $ne: reviewerId },
    _id: { $nin: skip },
    $nor: [{ 'claim.until': { $gt: tx.now }, 'claim.reviewerId': { $ne: reviewerId } }],
  }).sort({ uploadedAt: 1, _id: 1 }).lean())
  return review && claimFor(tx, review, reviewerId)
}

/** Gathers all that a reviewer needs to decide a case, and claims it for them if it is free. */
export const openCase = async (tx: Tx, id: string, reviewerId: string) => {
  const found = await findCase(tx, id)
  const free = found.status === 'pending' && found.ownerId !== reviewerId && (claimHolder(found.claim, tx.now) ?? reviewerId) === reviewerId
  // The other cases are only shown, so they need not wait their turn in the transaction.
  const [subject, own, sameFile] = await Promise.all([readSubject(tx, found), casesOf(found.ownerId), casesWithSameFile(found)])
  return {
    ...subject,
    review: free ? claimFor(tx, found, reviewerId) : found,
    earlier: own.filter(({ _id, status }) => _id !== found._id && status !== 'pending'),
    sameFile,
  }
}

export type OpenCase = Awaited<ReturnType<typeof openCase>>

export const releaseCase = async (tx: Tx, id: string, reviewerId: string) => {
  const [review] = await casesHolding(id, tx)
  if (review?.claim?.reviewerId === reviewerId) {
    tx.update(Case, { _id: review._id }, { $unset: { claim: 1 } })
  }
}
