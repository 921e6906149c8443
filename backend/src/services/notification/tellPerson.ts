import type { DealKind, NewsScreen, NewsType } from '@slr/contract'
import { isUrgent, newsRules, newsScreen, type NewsDetails } from '@slr/rules'
import { settings } from '@/config/env'
import { Notification, type NotificationRecord } from '@/models/Notification'
import type { Tx } from '@/models/transaction'
import { recallUser } from '@/services/user/directory'
import { after, MINUTE } from '@/utils/clock'
import { newId } from '@/utils/tokens'
import { openPushRoutes, routeOfToken } from './pushRoutes'

/** Leaves the time to send it within two minutes. */
export const EMAIL_AFTER = 2 * MINUTE - 10_000
const BURST = 5 * MINUTE
const MAX_TEXT = 140

interface NewNotification {
  userId: string
  type: NewsType
  refId: string
  dealKind?: DealKind
  /** Where it does not open what its type usually does. */
  screen?: NewsScreen
  otherId?: string
  details?: NewsDetails
}

const shorten = (text: string) => {
  const characters = [...text.replace(/\s+/g, ' ')]
  return characters.length > MAX_TEXT ? `${characters.slice(0, MAX_TEXT).join('')}…` : characters.join('')
}

/** A notification with the deliveries that it needs, and no others, so that most cost nothing after their insert. */
export const draftNotification = async ({ dealKind, details = {}, ...fields }: NewNotification, now: Date) => {
  const row: Omit<NotificationRecord, '_id'> = {
    ...fields,
    screen: fields.screen ?? newsScreen(fields.type, dealKind),
    details: details.text ? { ...details, text: shorten(details.text) } : details,
    read: false,
    createdAt: now,
  }
  for (const route of openPushRoutes()) {
    if ((await recallUser(fields.userId))?.pushTokens.some((token) => routeOfToken(token) === route)) {
      row[route] = { dueAt: now }
    }
  }
  if (settings.SMTP_URL && isUrgent(row)) {
    row.email = { dueAt: after(now, EMAIL_AFTER) }
  }
  return row
}

/** Tells a person, in the transaction of the cause. Chat messages join an unread notification from the last five minutes. */
export const tellPerson = async (tx: Tx, news: NewNotification) => {
  const row = await draftNotification(news, tx.now)
  if (newsRules[news.type].kind !== 'chat') {
    return tx.insert(Notification, { _id: newId(), ...row })
  }
  const { userId, refId, type, read, details, ...rest } = row
  tx.update(
    Notification,
    { userId, refId, type, read, createdAt: { $gt: after(tx.now, -BURST) } },
    { $setOnInsert: { _id: newId(), ...rest }, $set: { 'details.text': details.text ?? '' }, $inc: { 'details.count': 1 } },
    { upsert: true },
  )
}
