import type { AuditEntry, Report, StaffListing, StaffUser } from '@slr/contract'
import type { AuditRecord } from '@/models/AuditEntry'
import type { ListingRecord } from '@/models/Listing'
import type { ReportRecord } from '@/models/Report'
import type { UserRecord } from '@/models/User'
import { presentProfile, profileIn } from './user'

export const presentStaffListing = ({ _id, title, description, type, locationText, photoKeys, ownerVerified, takenDownAt }: ListingRecord): StaffListing =>
  ({ id: _id, title, description, type, locationText, photoKeys, ownerVerified, takenDown: Boolean(takenDownAt) })

export const presentStaffUser = (user: UserRecord): StaffUser => ({
  ...presentProfile(user),
  email: user.email,
  plan: user.plan,
  reviewer: user.reviewer,
  suspendedAt: user.suspendedAt?.toISOString(),
  createdAt: user.createdAt.toISOString(),
})

export const presentReport = (report: ReportRecord, users: Map<string, UserRecord>, listings: ListingRecord[]): Report => {
  const { _id, target, targetId, reason, note, status } = report
  const listing = listings.find((candidate) => candidate._id === targetId)
  return {
    id: _id,
    target,
    targetId,
    reason,
    note,
    status,
    reporter: profileIn(users, report.reporterId),
    person: profileIn(users, report.personId),
    listing: listing && presentStaffListing(listing),
    createdAt: report.createdAt.toISOString(),
  }
}

export const presentAuditEntry = ({ _id, at, action, actorId, personId, refId, reason, note }: AuditRecord, users: Map<string, UserRecord>): AuditEntry =>
  ({ id: _id, at: at.toISOString(), action, actor: profileIn(users, actorId), person: profileIn(users, personId), refId, reason, note: note || undefined })
