import type { moderationApi } from '@slr/contract'
import { casePresenter } from '@/presenters/badge'
import { sendFile } from '@/presenters/file'
import { presentReport, presentStaffListing, presentStaffUser } from '@/presenters/staff'
import { restore, takeDown } from '@/services/moderation/listingMeasures'
import { findAccounts, openListingPhoto, readAccount } from '@/services/moderation/lookUp'
import { listReports, reportedListings, resolveReport } from '@/services/moderation/reports'
import { setSuspended } from '@/services/moderation/suspension'
import { recallUsers } from '@/services/user/directory'
import { mapPage } from '@/utils/paging'
import type { Handler } from './handler'

type Api = typeof moderationApi

export const reports: Handler<Api['reports']> = async ({ query }) => {
  const page = await listReports(query)
  const people = await recallUsers(page.items.flatMap(({ reporterId, personId }) => [reporterId ?? personId, personId]))
  const listings = await reportedListings(page.items)
  return mapPage(page, (report) => presentReport(report, people, listings))
}

export const resolve: Handler<Api['resolve']> = async ({ tx, user, params, body }) => {
  const { report, listings } = await resolveReport(tx, params.id, body.outcome, { ...body, reviewerId: user._id })
  return presentReport(report, await recallUsers([report.reporterId ?? report.personId, report.personId]), listings)
}

export const users: Handler<Api['users']> = async ({ query }) => mapPage(await findAccounts(query.q, query), presentStaffUser)

export const account: Handler<Api['user']> = async ({ params }) => {
  const { user, cases, listings, openReports } = await readAccount(params.id)
  return {
    ...presentStaffUser(user),
    cases: cases.map(await casePresenter(cases)),
    listings: listings.map(presentStaffListing),
    openReports,
  }
}

export const suspension = (suspended: boolean): Handler<Api['suspend' | 'reinstate']> => async ({ tx, user, params, body }) =>
  presentStaffUser(await setSuspended(tx, params.id, suspended, { reviewerId: user._id, note: body.note }))

export const takeListingDown: Handler<Api['takeDown']> = async ({ tx, user, params, body }) =>
  presentStaffListing(await takeDown(tx, params.id, { ...body, reviewerId: user._id }))

export const restoreListing: Handler<Api['restore']> = async ({ tx, user, params, body }) =>
  presentStaffListing(await restore(tx, params.id, { ...body, reviewerId: user._id }))

export const photo: Handler<Api['photo']> = async ({ params, res }) => sendFile(res, await openListingPhoto(params.id, params.key))
