import { Refusal, type BadgeKind, type CaseStatus, type CheckedListing } from '@slr/contract'
import { addDays, addMonths } from './calendar'

/** How long the files of a decided case are kept. */
export const REVIEW_RETENTION_DAYS = 30

/** How long opening a case keeps it from other reviewers. */
export const CLAIM_MINUTES = 10

const commonGrounds = ['unreadable', 'incomplete', 'expired', 'wrong_document', 'name_mismatch'] as const

/** The reasons that a reviewer chooses from. */
export const rejectionGrounds = {
  id: [...commonGrounds, 'altered', 'other'],
  ownership: [...commonGrounds, 'listing_mismatch', 'altered', 'other'],
} as const satisfies Record<BadgeKind, readonly string[]>

export const revocationGrounds = ['altered', 'no_longer_true', 'granted_in_error', 'other'] as const

const plain = (text: string) => text.normalize('NFC').toLowerCase().replace(/[\s,.]+/g, ' ').trim()

/** Whether a new display name ends Identity-verified. Case and spacing alone do not. */
export const clearsIdentityBadge = (checkedName: string, name: string) => plain(checkedName) !== plain(name)

/** The day from which the holder of an expiring ID is asked for a new one, and may send it. */
export const renewalDay = (expiresOn: string) => addMonths(expiresOn, -1)

/** An ID is good through its day of expiry. */
export const lapseDay = (expiresOn: string) => addDays(expiresOn, 1)

export const isRenewable = ({ expiresOn }: { expiresOn?: string }, today: string) =>
  expiresOn !== undefined && today >= renewalDay(expiresOn)

const replacesMostPhotos = (checked: string[], edited: string[]) => {
  const gone = checked.filter((key) => !edited.includes(key)).length
  return gone * 2 > checked.length && edited.some((key) => !checked.includes(key))
}

/** Whether an edit ends Owner-verified. It is measured from what the reviewer saw, so small edits add up. */
export const clearsOwnerBadge = (checked: CheckedListing, edited: CheckedListing) =>
  checked.type !== edited.type
  || plain(checked.locationText) !== plain(edited.locationText)
  || replacesMostPhotos(checked.photoKeys, edited.photoKeys)

interface Claim {
  reviewerId: string
  until: Date
}

/** The reviewer who holds a case now, if any. */
export const claimHolder = (claim: Claim | undefined, now: Date) => (claim && claim.until > now ? claim.reviewerId : undefined)

/** Staff never decide on what is their own. */
export const assertNotOwn = (ownerId: string, reviewerId: string) => {
  if (ownerId === reviewerId) {
    throw new Refusal('forbidden', 'case_own')
  }
}

/** Refuses a decision that this reviewer may not make on this case now. */
export const assertDecidable = (review: { ownerId: string, status: CaseStatus, claim?: Claim }, reviewerId: string, now: Date) => {
  assertNotOwn(review.ownerId, reviewerId)
  if (review.status !== 'pending') {
    throw new Refusal('wrong_state', 'case_decided')
  }
  if ((claimHolder(review.claim, now) ?? reviewerId) !== reviewerId) {
    throw new Refusal('wrong_state', 'case_claimed')
  }
}
