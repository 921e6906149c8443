import { z } from 'zod'
import { invalidField, Refusal, type ReportOutcome, type ReportQuery } from '@slr/contract'
import { assertNotOwn } from '@slr/rules'
import { Listing } from '@/models/Listing'
import { Report, type ReportRecord } from '@/models/Report'
import { readById, readIn, type Tx } from '@/models/transaction'
import { recordAudit } from '@/services/audit/recordAudit'
import { changeListing } from '@/services/listing/moderateListing'
import { tellPerson } from '@/services/notification/tellPerson'
import { settleReports } from '@/services/safety/reportCopies'
import { holdsOn } from '@/services/safety/screenListing'
import { readUser } from '@/services/user/directory'
import { readCursor, toPage } from '@/utils/paging'
import { takeDown } from './listingMeasures'
import { resumeErasure } from './resumeErasure'
import { setSuspended } from './suspension'
import type { Warrant } from './warrant'

const position = z.string()

export const listReports = async ({ status, target, cursor, limit }: ReportQuery) => {
  const oldestFirst = status === 'open'
  const last = readCursor(cursor, position)
  const reports = await Report.find({
    status,
    ...(target && { target }),
    ...(last && { _id: oldestFirst ? { $gt: last } : { $lt: last } }),
  })
    .sort({ _id: oldestFirst ? 1 : -1 })
    .limit(limit + 1)
    .lean()
  return toPage(reports, limit, ({ _id }) => _id)
}

/** The listings that some reports are about, where they are still stored. */
export const reportedListings = async (reports: ReportRecord[], tx?: Tx) => {
  const listings = reports.filter(({ target }) => target === 'listing').map(({ targetId }) => readById(Listing, targetId, tx))
  return (await Promise.all(listings)).flatMap((listing) => listing ?? [])
}

/** Gives the listing as the decision leaves it. Dismissing the last hold on it publishes it. */
const applyOutcome = async (tx: Tx, report: ReportRecord, outcome: ReportOutcome, warrant: Warrant) => {
  const { _id, target, targetId, personId, copy, heldWords } = report
  const [listing] = await reportedListings([report], tx)
  const title = (copy?.listing ?? listing)?.title
  const entry = {
    actorId: warrant.reviewerId,
    personId,
    note: warrant.note,
    ...(target === 'listing' && { subject: { kind: target, title } }),
  }

  if (outcome === 'suspended') {
    await setSuspended(tx, personId, true, warrant)
    return listing
  }
  if (outcome === 'dismissed') {
    recordAudit(tx, { ...entry, action: 'report_dismissed', refId: _id })
    if (
      !heldWords
      || !listing?.heldAt
      || listing.deletedAt
      || (await readIn(tx, Report.exists({ ...holdsOn(targetId), _id: { $ne: _id } })))
    ) {
      return listing
    }
    await tellPerson(tx, { userId: personId, type: 'listing_released', refId: targetId, details: { text: listing.title } })
    return changeListing(tx, listing, { heldAt: undefined })
  }
  if (target !== 'listing') {
    throw invalidField('outcome', 'report_not_listing')
  }
  if (listing) {
    return takeDown(tx, targetId, { ...warrant, reason: warrant.reason ?? report.reason })
  }
  // Its owner removed it first.
  settleReports(tx, { targetId }, outcome)
  recordAudit(tx, { ...entry, action: 'listing_taken_down', refId: targetId })
  return undefined
}

export const resolveReport = async (tx: Tx, id: string, outcome: ReportOutcome, warrant: Warrant) => {
  const report = await readById(Report, id, tx)
  if (report?.status !== 'open') {
    throw report ? new Refusal('wrong_state', 'report_closed') : new Refusal('not_found')
  }
  assertNotOwn(report.personId, warrant.reviewerId)
  const listing = await applyOutcome(tx, report, outcome, warrant)
  settleReports(tx, { _id: id }, outcome)
  resumeErasure(tx, await readUser(report.personId, tx))
  return { report: { ...report, status: outcome }, listings: listing ? [listing] : [] }
}
