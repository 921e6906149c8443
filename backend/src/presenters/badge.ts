import type { Case, CaseDetail, CaseStatus, ReviewStatus, Verification } from '@slr/contract'
import { claimHolder } from '@slr/rules'
import type { CaseRecord } from '@/models/Case'
import type { OpenCase } from '@/services/badge/queue'
import { recallUsers } from '@/services/user/directory'
import { clock } from '@/utils/clock'
import { presentStaffListing } from './staff'
import { presentProfile, profileIn } from './user'

const reviewStatuses: Record<CaseStatus, ReviewStatus> = {
  pending: 'pending',
  verified: 'approved',
  cleared: 'approved',
  expired: 'approved',
  renewed: 'approved',
  rejected: 'rejected',
  revoked: 'rejected',
  withdrawn: 'rejected',
}

const filesErased = ({ filesErasedAt }: CaseRecord) => filesErasedAt !== undefined && filesErasedAt <= clock.now()

const outcomeOf = ({ decidedAt, reason, note }: CaseRecord) => ({ decidedAt: decidedAt?.toISOString(), reason, note: note || undefined })

/** A case for the person who sent it. It never names the reviewer. */
export const presentVerification = (review: CaseRecord | null): Verification => {
  if (!review || review.status === 'withdrawn' || review.status === 'renewed') {
    return { status: 'none', pages: [] }
  }
  return {
    ...outcomeOf(review),
    status: review.status,
    pages: filesErased(review) ? [] : review.pages,
    submittedAt: review.uploadedAt.toISOString(),
    filesErasedAt: review.filesErasedAt?.toISOString(),
    checkedListing: review.status === 'verified' ? review.listing : undefined,
  }
}

/** Loads the people that some cases name, and gives the presenter of those cases for staff. */
export const casePresenter = async (cases: CaseRecord[]) => {
  const users = await recallUsers(
    cases.flatMap(({ ownerId, decidedBy, claim }) => [ownerId, decidedBy ?? ownerId, claim?.reviewerId ?? ownerId]),
  )
  const person = (id: string | undefined) => (id ? profileIn(users, id) : undefined)
  return (review: CaseRecord): Case => ({
    ...outcomeOf(review),
    id: review._id,
    kind: review.kind,
    ownerId: review.ownerId,
    owner: profileIn(users, review.ownerId),
    refId: review.kind === 'ownership' ? review.subjectId : undefined,
    label: review.label,
    status: review.status,
    reviewStatus: reviewStatuses[review.status],
    pages: review.pages,
    filesErased: filesErased(review),
    uploadedAt: review.uploadedAt.toISOString(),
    expiresOn: review.expiresOn,
    decidedBy: person(review.decidedBy),
    claimedBy: person(claimHolder(review.claim, clock.now())),
  })
}

export const presentCase = async (review: CaseRecord) => (await casePresenter([review]))(review)

export const presentCaseDetail = async ({
  review,
  owner,
  subject,
  listing,
  version,
  changedSinceSent,
  earlier,
  sameFile,
}: OpenCase): Promise<CaseDetail> => {
  const present = await casePresenter([review, ...earlier, ...sameFile])
  const waiting = review.status === 'pending'
  return {
    ...present(review),
    owner: presentProfile(owner),
    label: (waiting && subject ? subject : review).label,
    listing: listing ? presentStaffListing(listing) : undefined,
    version,
    changedSinceSent: waiting && changedSinceSent,
    earlier: earlier.map(present),
    sameFile: sameFile.map(present),
  }
}
