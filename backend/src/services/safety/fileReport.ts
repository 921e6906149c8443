import { Refusal, type NewReport } from '@slr/contract'
import { Report } from '@/models/Report'
import { defineLookup, type Tx } from '@/models/transaction'
import { viewListing } from '@/services/listing/viewListing'
import { readUser } from '@/services/user/directory'
import { newId } from '@/utils/tokens'

const openReportsBy = defineLookup(Report, {
  filter: (pairs: { targetId: string, reporterId: string }[]) => ({ $or: pairs.map((pair) => ({ ...pair, status: 'open' as const })) }),
  belongs: (report, { targetId, reporterId }) => report.targetId === targetId && report.reporterId === reporterId,
})

/** Reports something that the reporter can see. Reporting it again while that report is open adds to it. */
export const fileReport = async (tx: Tx, reporterId: string, { target, targetId, reason, note, linkToken }: NewReport) => {
  const person = target === 'listing' ? (await viewListing(reporterId, targetId, { linkToken }, tx)).owner : await readUser(targetId, tx)
  if (person._id === reporterId) {
    throw new Refusal('forbidden', 'report_own')
  }
  tx.lock(`reports:${reporterId}`)
  const [open] = await openReportsBy({ targetId, reporterId }, tx)
  if (open) {
    tx.update(Report, { _id: open._id }, { $set: { reason, note: open.note.includes(note) ? open.note : `${open.note}\n\n${note}`.trim() } })
    return open._id
  }
  const _id = newId()
  tx.insert(Report, { _id, reporterId, target, targetId, personId: person._id, reason, note, status: 'open', createdAt: tx.now })
  return _id
}
