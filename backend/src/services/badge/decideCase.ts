import { invalidField, Refusal, type Approval, type Grounds, type ReviewStatus } from '@slr/contract'
import { assertDecidable, assertNotOwn, dayIn, REVIEW_RETENTION_DAYS } from '@slr/rules'
import type { CaseRecord } from '@/models/Case'
import type { Tx } from '@/models/transaction'
import { badgeSubject, recordAudit } from '@/services/audit/recordAudit'
import { setOwnerVerified } from '@/services/listing/moderateListing'
import { tellPerson } from '@/services/notification/tellPerson'
import { readUser } from '@/services/user/directory'
import { after, DAY } from '@/utils/clock'
import { liveCases, saveCase, savePages } from './cases'
import { noticeTime } from './expiry'
import { findCase, readSubject } from './findCase'
import { setIdentityVerified } from './identity'

const statusAfter = { approved: 'verified', rejected: 'rejected', revoked: 'revoked' } as const

const setBadge = async (tx: Tx, { kind, subjectId }: CaseRecord, at: Date | null) =>
  (kind === 'id' ? setIdentityVerified(tx, await readUser(subjectId, tx), at) : setOwnerVerified(tx, subjectId, at))

/** Saves a decision with its audit entry and its notification. */
const conclude = async (
  tx: Tx,
  review: CaseRecord,
  reviewerId: string,
  outcome: keyof typeof statusAfter,
  changes: Partial<CaseRecord>,
) => {
  const saved = saveCase(tx, review, { ...changes, status: statusAfter[outcome], decidedAt: tx.now, decidedBy: reviewerId })
  const { _id, kind, ownerId, subjectId, label, reason, note } = saved
  recordAudit(tx, {
    action: `badge_${outcome}`,
    actorId: reviewerId,
    personId: ownerId,
    refId: _id,
    subject: badgeSubject(saved),
    reason,
    note,
  })
  await tellPerson(
    tx,
    kind === 'id'
      ? { userId: ownerId, type: `identity_${outcome}`, refId: subjectId }
      : { userId: ownerId, type: `ownership_${outcome}`, refId: subjectId, details: { text: label } },
  )
  return saved
}

/** A decision names the version that the reviewer saw. One that names none is taken to be about what was sent. */
const decide = async (
  tx: Tx,
  id: string,
  reviewerId: string,
  reviewStatus: Exclude<ReviewStatus, 'pending'>,
  { version, reason, note }: Partial<Grounds>,
) => {
  const review = await findCase(tx, id)
  assertDecidable(review, reviewerId, tx.now)
  const current = await readSubject(tx, review)
  if (version === undefined ? current.changedSinceSent : version !== current.version) {
    throw new Refusal('wrong_state', 'case_changed')
  }
  const filesErasedAt = after(tx.now, REVIEW_RETENTION_DAYS * DAY)
  savePages(tx, review, { reviewStatus, eraseAt: filesErasedAt })
  return conclude(tx, review, reviewerId, reviewStatus, { ...current.subject, filesErasedAt, reason, note })
}

export const approveCase = async (tx: Tx, id: string, reviewerId: string, { version, expiresOn }: Approval) => {
  const review = await decide(tx, id, reviewerId, 'approved', { version })
  const { held } = await liveCases(tx, review.subjectId)
  if (held) {
    saveCase(tx, held, { status: 'renewed' })
  }
  await setBadge(tx, review, tx.now)
  if (!expiresOn) {
    return review
  }
  const { timeZone } = await readUser(review.ownerId, tx)
  if (review.kind !== 'id' || expiresOn < dayIn(tx.now, timeZone)) {
    throw invalidField('expiresOn', review.kind === 'id' ? 'expiry_past' : 'expiry_not_id')
  }
  return saveCase(tx, review, { expiresOn, wakeAt: noticeTime(expiresOn, timeZone) })
}

export const rejectCase = (tx: Tx, id: string, reviewerId: string, grounds: Grounds) => decide(tx, id, reviewerId, 'rejected', grounds)

export const revokeBadge = async (tx: Tx, id: string, reviewerId: string, { reason, note }: Grounds) => {
  const review = await findCase(tx, id)
  assertNotOwn(review.ownerId, reviewerId)
  if (review.status !== 'verified') {
    throw new Refusal('wrong_state', 'badge_not_held')
  }
  await setBadge(tx, review, null)
  return conclude(tx, review, reviewerId, 'revoked', { reason, note })
}
