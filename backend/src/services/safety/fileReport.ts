import { isDeepStrictEqual } from 'node:util'
import { Refusal, type NewReport, type PageQuery, type ReportCopy } from '@slr/contract'
import { Report } from '@/models/Report'
import { defineLookup, type Tx } from '@/models/transaction'
import { viewListing } from '@/services/listing/viewListing'
import { readUser } from '@/services/user/directory'
import { beforeId, toPage } from '@/utils/paging'
import { copyOfListing, openReport } from './reportCopies'

const openReportsBy = defineLookup(Report, {
  filter: (pairs: { targetId: string, reporterId: string }[]) => ({ $or: pairs.map((pair) => ({ ...pair, status: 'open' as const })) }),
  belongs: (report, { targetId, reporterId }) => report.targetId === targetId && report.reporterId === reporterId,
})

/** Reports something that the reporter can see. The same thing for the same reason adds to their open report. */
export const fileReport = async (tx: Tx, reporterId: string, { target, targetId, reason, note, linkToken }: NewReport) => {
  const view = target === 'listing' ? await viewListing(reporterId, targetId, { linkToken }, tx) : undefined
  const person = view?.owner ?? await readUser(targetId, tx)
  if (person._id === reporterId) {
    throw new Refusal('forbidden', 'report_own')
  }
  tx.lock(`reports:${reporterId}`)
  const copy: ReportCopy = { displayName: person.displayName, ...(view && { listing: copyOfListing(view.listing) }) }
  const same = (await openReportsBy({ targetId, reporterId }, tx)).find(
    (open) => open.reason === reason && isDeepStrictEqual(open.copy, copy),
  )
  if (same) {
    tx.update(Report, { _id: same._id }, { $set: { note: same.note.includes(note) ? same.note : `${same.note}\n\n${note}`.trim() } })
    return same._id
  }
  return openReport(tx, { reporterId, target, targetId, personId: person._id, reason, note, copy })
}

export const listOwnReports = async (reporterId: string, { cursor, limit }: PageQuery) => {
  const rows = await Report.find({ reporterId, ...beforeId(cursor) }).sort({ _id: -1 }).limit(limit + 1).lean()
  return toPage(rows, limit, ({ _id }) => _id)
}
