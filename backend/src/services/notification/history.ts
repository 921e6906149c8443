import { MAX_UNREAD_COUNT, type PageQuery, type ReadMark } from '@slr/contract'
import { longestFreshness } from '@slr/rules'
import { Notification } from '@/models/Notification'
import { lookupFirst, type Tx } from '@/models/transaction'
import type { UserRecord } from '@/models/User'
import { announce } from '@/realtime/announce'
import { after, clock } from '@/utils/clock'
import { beforeTime, toPage } from '@/utils/paging'
import { messagesFor, withNames } from './messages'

const MAX_AT_ONCE = 100

const newest = lookupFirst(Notification, { createdAt: -1, _id: -1 }, ['type', 'refId', 'screen', 'otherId', 'details', 'read', 'createdAt'])

export const listNotifications = async (user: UserRecord, { cursor, limit }: PageQuery) => {
  const rows = await newest({ userId: user._id, ...beforeTime('createdAt', cursor) }, limit + 1)
  return toPage(await withNames(rows, user), limit, (row) => [row.createdAt, row._id])
}

/** The index alone answers this. */
export const readUnread = async (userId: string) => {
  const rows = await Notification.find({ userId, read: false }, { _id: 0, screen: 1, refId: 1 }).limit(MAX_UNREAD_COUNT).lean()
  return { count: rows.length, targets: [...new Map(rows.map(({ screen, refId }) => [`${screen} ${refId}`, { screen, refId }])).values()] }
}

export const markRead = (tx: Tx, userId: string, { ids, read = true, ...filters }: ReadMark) => {
  tx.update(Notification, { userId, read: !read, ...filters, ...ids && { _id: { $in: ids } } }, { $set: { read } }, { many: true })
  announce(tx, [userId], { type: 'notification' })
}

/** A person's latest notifications in a stretch of time, oldest first. */
export const notificationsBetween = async (userId: string, start: Date, end?: Date) =>
  (
    await Notification.find({ userId, createdAt: { $gte: start, ...(end && { $lt: end }) } })
      .sort({ createdAt: -1, _id: -1 })
      .limit(MAX_AT_ONCE)
      .lean()
  ).reverse()

/** The fresh news that no route has brought to this session's device. */
export const pendingMessages = async (user: UserRecord, sessionId: string) => {
  const composed = await messagesFor(user, await notificationsBetween(user._id, after(clock.now(), -longestFreshness)))
  return composed.filter(({ newest }) => !newest.shownOn?.includes(sessionId)).map(({ message }) => message)
}

export const markShown = (tx: Tx, userId: string, sessionId: string, ids: string[]) =>
  tx.update(Notification, { _id: { $in: ids }, userId }, { $addToSet: { shownOn: sessionId } }, { many: true })
