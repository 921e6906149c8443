import { z } from 'zod'
import { Refusal, type PageQuery } from '@slr/contract'
import { Case } from '@/models/Case'
import { Document } from '@/models/Document'
import { Listing } from '@/models/Listing'
import { Report } from '@/models/Report'
import { User } from '@/models/User'
import { casesOf } from '@/services/badge/queue'
import { openFile } from '@/services/document/openDocument'
import { notDeleted } from '@/services/listing/standing'
import { reportedRef } from '@/services/safety/reportCopies'
import { readUser } from '@/services/user/directory'
import { mailboxOf } from '@/utils/mailbox'
import { readCursor, toPage } from '@/utils/paging'

const position = z.string()

/** Finds accounts by a whole address or by the start of a username. Unlike the app's search, it shows suspended ones. */
export const findAccounts = async (typed: string, { cursor, limit }: PageQuery) => {
  const prefix = typed.replace(/^@/, '')
  // "{" sorts after every character that a username can hold.
  const match = prefix.includes('@')
    ? { $or: [{ email: mailboxOf(prefix) }, { sharedMailbox: mailboxOf(prefix) }] }
    : { usernameKey: { $gte: prefix, $lt: `${prefix}{`, $gt: readCursor(cursor, position) ?? '' } }
  const users = await User.find({ ...match, deletedAt: { $exists: false } })
    .sort(match.$or ? {} : { usernameKey: 1 })
    .limit(limit + 1)
    .lean()
  return toPage(users, limit, ({ usernameKey }) => usernameKey)
}

export const readAccount = async (id: string) => {
  const [user, cases, listings, openReports] = await Promise.all([
    readUser(id),
    casesOf(id),
    Listing.find({ ownerId: id, ...notDeleted }).sort({ _id: -1 }).lean(),
    Report.countDocuments({ personId: id, status: 'open' }),
  ])
  return { user, cases, listings, openReports }
}

/** Staff see a listing's photos, private or not, only once it has been reported or sent for review. */
export const openListingPhoto = async (listingId: string, key: string) => {
  const inQuestion = await Case.exists({ subjectId: listingId }) ?? await Report.exists({ targetId: listingId })
  if (!inQuestion) {
    throw new Refusal('not_found')
  }
  const link = { refId: { $in: [listingId, reportedRef(listingId)] }, purpose: 'photo' }
  return openFile(await Document.findOne({ _id: key, links: { $elemMatch: link } }).lean())
}
