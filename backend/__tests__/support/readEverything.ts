import { hash } from 'node:crypto'
import { Deal } from '@/models/Deal'
import { Document } from '@/models/Document'
import { Listing } from '@/models/Listing'
import { transact } from '@/models/transaction'
import { User } from '@/models/User'
import { startSession } from '@/services/auth/sessions'

const ownPaths = [
  '/users/me',
  '/users/me/verification',
  '/inbox',
  '/loans/totals',
  '/notifications',
  '/notifications/settings',
  '/threads/unread',
  '/blocks',
]
const browsePaths = ['/listings', '/listings?sort=price', '/listings?type=place&features=wifi']
const staffPaths = ['/staff/documents', '/staff/reports', '/staff/audit', '/staff/support']

const pathsOf = async ({ _id: id, reviewer }) => {
  const [deals, listings, documents] = await Promise.all([
    Deal.find({ parties: id }),
    Listing.find({ ownerId: id }),
    Document.find({ ownerId: id }),
  ])
  return [
    ...ownPaths,
    ...browsePaths,
    ...reviewer ? staffPaths : [],
    ...deals.flatMap(({ _id, kind }) => [`/${kind}s/${_id}`, `/${kind}s/${_id}/events`, `/threads/${_id}/messages`, `/agreements/${_id}`]),
    ...listings.flatMap(({ _id }) => [`/listings/${_id}`, `/listings/${_id}/calendar`, `/listings/${_id}/verification`]),
    ...documents.map(({ _id }) => `/documents/${_id}/file`),
  ]
}

/** What each person can read of their records, by "username path". A file stands as its hash. */
export const readEverything = async (url) => {
  const answers = {}
  for (const user of await User.find().sort({ username: 1 }).lean()) {
    const { accessToken } = await transact((tx) => startSession(tx, user))
    for (const path of await pathsOf(user)) {
      const response = await fetch(url + path, { headers: { authorization: `Bearer ${accessToken}` } })
      const bytes = Buffer.from(await response.arrayBuffer())
      if (response.ok) {
        answers[`${user.username} ${path}`] = path.endsWith('/file') ? hash('sha256', bytes) : JSON.parse(bytes.toString())
      }
    }
  }
  return answers
}
