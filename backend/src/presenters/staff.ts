import type { AuditEntry, Report, StaffListing, StaffUser } from '@slr/contract'
import type { AuditRecord } from '@/models/AuditEntry'
import type { ListingRecord } from '@/models/Listing'
import type { ReportRecord } from '@/models/Report'
import type { UserRecord } from '@/models/User'
import { copyOfListing } from '@/services/safety/reportCopies'
import { partyProfileIn, presentBadge, presentProfile, profileIn } from './user'

export const presentStaffListing = (listing: ListingRecord): StaffListing => ({
  ...copyOfListing(listing),
  ownerVerified: listing.ownerVerified,
  takenDown: Boolean(listing.takenDownAt),
  held: Boolean(listing.heldAt),
})

export const presentStaffUser = (user: UserRecord): StaffUser => ({
  ...presentProfile(user),
  ...presentBadge(user.identityVerifiedAt),
  email: user.email,
  plan: user.plan,
  reviewer: user.reviewer,
  suspendedAt: user.suspendedAt?.toISOString(),
  createdAt: user.createdAt.toISOString(),
})

export const presentReport = (report: ReportRecord, users: Map<string, UserRecord>, listings: ListingRecord[]): Report => {
  const { _id, reporterId, target, targetId, reason, note, status, copy, heldWords } = report
  const listing = listings.find((candidate) => candidate._id === targetId && !candidate.deletedAt)
  return {
    id: _id,
    target,
    targetId,
    reason,
    note,
    status,
    copy,
    heldWords,
    reporter: reporterId ? profileIn(users, reporterId) : undefined,
    person: partyProfileIn(users, report.personId),
    listing: listing && presentStaffListing(listing),
    createdAt: report.createdAt.toISOString(),
  }
}

export const presentAuditEntry = (entry: AuditRecord, users: Map<string, UserRecord>): AuditEntry => {
  const { _id, at, action, actorId, personId, refId, subject, reason, note } = entry
  const people = { actor: profileIn(users, actorId), person: partyProfileIn(users, personId) }
  return { id: _id, at: at.toISOString(), action, ...people, refId, subject, reason, note: note || undefined }
}
