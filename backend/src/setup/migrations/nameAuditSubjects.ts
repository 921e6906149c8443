import type { AuditSubject } from '@slr/contract'
import { AuditEntry, type AuditRecord } from '@/models/AuditEntry'
import { Case } from '@/models/Case'
import { Document } from '@/models/Document'
import { Listing } from '@/models/Listing'
import { Report } from '@/models/Report'
import { badgeSubject } from '@/services/audit/recordAudit'

const listingSubject = async (id: string): Promise<AuditSubject> => {
  const listing = await Listing.findById(id, 'title').lean()
  return { kind: 'listing', ...listing && { title: listing.title } }
}

const subjectOf = async ({ action, refId }: AuditRecord) => {
  if (action === 'document_viewed') {
    const found = await Document.findById(refId).lean() ?? await Case.findOne({ 'pages.id': refId }).lean()
    return found && { kind: found.kind }
  }
  if (action === 'report_dismissed') {
    const report = await Report.findOne({ _id: refId, target: 'listing' }).lean()
    return report && listingSubject(report.targetId)
  }
  if (action.startsWith('badge_')) {
    const review = await Case.findById(refId).lean()
    return review && badgeSubject(review)
  }
  return action.startsWith('listing_') ? listingSubject(refId) : null
}

/** Names what each entry of the audit log is about, where that still exists. */
export const nameAuditSubjects = () => AuditEntry.find({ subject: { $exists: false } }).lean().cursor().eachAsync(async (entry) => {
  const subject = await subjectOf(entry)
  if (subject) {
    await AuditEntry.updateOne({ _id: entry._id }, { subject })
  }
}, { parallel: 16 })
