import type { QueryFilter } from 'mongoose'
import type { ListingCopy, ReportOutcome } from '@slr/contract'
import { REVIEW_RETENTION_DAYS } from '@slr/rules'
import { Document } from '@/models/Document'
import type { ListingRecord } from '@/models/Listing'
import { Report, type ReportRecord } from '@/models/Report'
import { readIn, transact, type Tx } from '@/models/transaction'
import { detachDocuments } from '@/services/document/attachDocuments'
import { after, clock, DAY } from '@/utils/clock'
import { newId } from '@/utils/tokens'

/** What the photos of a reported listing are also attached to, so that they outlast its edits and its deletion. */
export const reportedRef = (listingId: string) => `reported-${listingId}`

/** The open reports that people, and not the word list, have made about some accounts. */
export const complaintsAbout = (personIds: string[]) =>
  ({ personId: { $in: personIds }, status: 'open' as const, reporterId: { $exists: true } })

export const copyOfListing = (listing: ListingRecord): ListingCopy => {
  const { _id, title, description, houseRules, type, locationText, photoKeys, features, priceMinor, depositMinor, currency, period }
    = listing
  return { id: _id, title, description, houseRules, type, locationText, photoKeys, features, priceMinor, depositMinor, currency, period }
}

export const openReport = (tx: Tx, fields: Omit<ReportRecord, '_id' | 'status' | 'createdAt'>) => {
  const _id = newId()
  tx.insert(Report, { ...fields, _id, status: 'open', createdAt: tx.now })
  for (const key of fields.copy?.listing?.photoKeys ?? []) {
    tx.update(Document, { _id: key }, { $addToSet: { links: { refId: reportedRef(fields.targetId), purpose: 'photo' } } })
  }
  return _id
}

export const settleReports = (tx: Tx, filter: QueryFilter<ReportRecord>, status: ReportOutcome) => tx.update(
  Report,
  { ...filter, status: 'open' },
  { $set: { status, photosKeptUntil: after(tx.now, REVIEW_RETENTION_DAYS * DAY) } },
  { many: true },
)

/** Lets go of the photos that only long-settled reports still kept. */
export const releaseReportedPhotos = async () => {
  for await (const { _id, targetId } of Report.find({ photosKeptUntil: { $lte: clock.now() } }, 'targetId').lean().cursor()) {
    await transact(async (tx) => {
      tx.update(Report, { _id }, { $unset: { photosKeptUntil: 1 } })
      if (!await readIn(tx, Report.exists({ targetId, $or: [{ status: 'open' }, { photosKeptUntil: { $gt: tx.now } }] }))) {
        await detachDocuments(tx, reportedRef(targetId))
      }
    })
  }
}
