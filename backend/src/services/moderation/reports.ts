import { z } from 'zod'
import { invalidField, Refusal, type ReportOutcome, type ReportQuery } from '@slr/contract'
import { assertNotOwn } from '@slr/rules'
import type { ListingRecord } from '@/models/Listing'
import { Report, type ReportRecord } from '@/models/Report'
import { readById, type Tx } from '@/models/transaction'
import { recordAudit } from '@/services/audit/recordAudit'
import { keptListing } from '@/services/listing/moderateListing'
import { readCursor, toPage } from '@/utils/paging'
import { setSuspended, setTakenDown, type Warrant } from './measures'

const position = z.string()

export const listReports = async ({ status, target, cursor, limit }: ReportQuery) => {
  const oldestFirst = status === 'open'
  const last = readCursor(cursor, position)
  const reports = await Report.find({ status, ...(target && { target }), ...(last && { _id: oldestFirst ? { $gt: last } : { $lt: last } }) })
    .sort({ _id: oldestFirst ? 1 : -1 }).limit(limit + 1).lean()
  return toPage(reports, limit, ({ _id }) => _id)
}

/** The listings that some reports are about, where they still exist. */
export const reportedListings = async (reports: ReportRecord[], tx?: Tx) =>
  (await Promise.all(reports.map(({ target, targetId }) => (target === 'listing' ? keptListing(targetId, tx) : undefined)))).flatMap((listing) => listing ?? [])

export const resolveReport = async (tx: Tx, id: string, outcome: ReportOutcome, warrant: Warrant) => {
  const report = await readById(Report, id, tx)
  if (report?.status !== 'open') {
    throw report ? new Refusal('wrong_state', 'report_closed') : new Refusal('not_found')
  }
  assertNotOwn(report.personId, warrant.reviewerId)
  let takenDown: ListingRecord | undefined
  if (outcome === 'dismissed') {
    recordAudit(tx, { action: 'report_dismissed', actorId: warrant.reviewerId, personId: report.personId, refId: id, note: warrant.note })
  } else if (outcome === 'suspended') {
    await setSuspended(tx, report.personId, true, warrant)
  } else if (report.target === 'listing') {
    takenDown = await setTakenDown(tx, report.targetId, true, warrant)
  } else {
    throw invalidField('outcome', 'report_not_listing')
  }
  tx.update(Report, { _id: id }, { $set: { status: outcome } })
  return { report: { ...report, status: outcome }, listings: takenDown ? [takenDown] : await reportedListings([report], tx) }
}
