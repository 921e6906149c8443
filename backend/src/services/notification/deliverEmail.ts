import type { NewsScreen } from '@slr/contract'
import { isUrgent, deliveryWindow, isWanted, longestFreshness, newsDetail, newsRules, newsTitle, type Reader } from '@slr/rules'
import { settings } from '@/config/env'
import { postMail } from '@/gateways/mail'
import { mailTexts } from '@/lang/notification'
import { Deal } from '@/models/Deal'
import { Event } from '@/models/Event'
import { Notification, type NotificationRecord } from '@/models/Notification'
import { transact } from '@/models/transaction'
import type { UserRecord } from '@/models/User'
import { recallUser } from '@/services/user/directory'
import { after, clock, MINUTE } from '@/utils/clock'
import type { Deliver } from './deliverPush'
import { readerOf, withNames } from './messages'
import { EMAIL_AFTER } from './tellPerson'
import { unsubscribeUrl } from './unsubscribe'

const EMAIL_AFTER_ALERT = 30 * MINUTE
const MAX_IN_ONE_MAIL = 50

// The app's own paths, which a phone with the app opens as a browser does.
const paths: Record<NewsScreen, string> = {
  loan: 'loans/:id',
  rental: 'rentals/:id',
  loan_agreement: 'agreements/loan/:id',
  rental_agreement: 'agreements/rental/:id',
  chat: 'chats/:id',
  support: 'chats/:id',
  listing: 'listings/:id',
  identity: 'identity',
  notifications: 'notifications',
}

const linkTo = ({ screen, refId }: NotificationRecord) => `${settings.PUBLIC_URL}/app/${paths[screen].replace(':id', refId)}`

const isWarning = ({ type }: NotificationRecord) => Boolean(newsRules[type].warns)

/** Whether it is unseen and fresh, the person has not acted since, and its deal still waits for them, which a warning's need not. */
const isWorthMailing = async (row: NotificationRecord, reader: Reader, now: Date) => {
  const { userId, refId, createdAt } = row
  if (row.read || !isUrgent(row) || !isWanted(reader.settings, row) || deliveryWindow(row, reader, now).expiresAt <= now) {
    return false
  }
  const [movedOn, acted] = await Promise.all([
    !isWarning(row) && Deal.exists({ _id: refId, waitingFor: { $ne: userId } }),
    Event.exists({ refId, actorId: userId, at: { $gt: createdAt } }),
  ])
  return !movedOn && !acted
}

/** The longer wait is for news that a device has shown, and for a repeat of what a recent mail has said. */
const earliestMail = async (row: NotificationRecord, reader: Reader, now: Date) => {
  const { userId, refId, type, createdAt } = row
  const { held } = deliveryWindow(row, reader, now)
  const recently = { $gt: after(createdAt, -EMAIL_AFTER_ALERT) }
  const [inDigest, mailed] = await Promise.all([
    // The news of quiet hours is shown under the id of its newest part.
    held && Notification.exists({ userId, createdAt: { $gte: createdAt, $lt: held.end }, 'shownOn.0': { $exists: true } }),
    Notification.findOne({ userId, refId, type, createdAt: recently, mailId: { $exists: true } }).lean(),
  ])
  const isKnown = row.shownOn?.length || inDigest || (mailed && await isWorthMailing(mailed, reader, now))
  return after(held?.end ?? createdAt, isKnown ? EMAIL_AFTER_ALERT : EMAIL_AFTER)
}

const sameRunAs = ({ userId, createdAt }: NotificationRecord) => ({ userId, createdAt: { $gt: after(createdAt, -longestFreshness) } })

/** Takes all the news that waits for a mail into this one's. In a transaction, so that two which come due together make one mail. */
const gather = (row: NotificationRecord) => transact(async (tx) => tx.update(
  Notification,
  { ...sameRunAs(row), 'email.dueAt': { $exists: true }, mailId: { $exists: false } },
  { $set: { mailId: row._id } },
  { many: true },
))

/** What a mail still has to say: its warnings, then the latest news of each deal, newest first. */
const partsOf = async (carrier: NotificationRecord, reader: Reader, now: Date) => {
  const gathered = await Notification.find({ ...sameRunAs(carrier), mailId: carrier._id }).sort({ createdAt: -1, _id: -1 }).lean()
  const parts = new Map<string, NotificationRecord>()
  for (const row of gathered.sort((a, b) => Number(isWarning(b)) - Number(isWarning(a)))) {
    const subject = isWarning(row) ? `${row.refId} ${row.type}` : row.refId
    if (parts.size < MAX_IN_ONE_MAIL && !parts.has(subject) && await isWorthMailing(row, reader, now)) {
      parts.set(subject, row)
    }
  }
  return [...parts.values()]
}

const composeMail = async (rows: NotificationRecord[], user: UserRecord, { language, settings: { showDetails } }: Reader) => {
  const parts = await withNames(rows, user)
  const titles = parts.map((news) => newsTitle(news, language))
  const summary = parts.map((news, n) => [titles[n], showDetails && newsDetail(news, language), linkTo(news)].filter(Boolean).join('\n'))
  const unsubscribe = await unsubscribeUrl(user._id)
  return {
    subject: mailTexts(language, parts.length > 1 ? 'subjectOfSeveral' : 'subject', { title: titles[0] ?? '', more: parts.length - 1 }),
    text: mailTexts(language, 'body', { summary: summary.join('\n\n'), unsubscribe }),
    unsubscribeUrl: unsubscribe,
  }
}

/** The first of a person's news to come due carries the rest with it, so a run of news makes one mail. */
export const deliverEmail: Deliver = async (row) => {
  const user = await recallUser(row.userId)
  const isCarried = row.mailId !== undefined && row.mailId !== row._id
  if (isCarried || !user?.email || !readerOf(user).settings.email) {
    return undefined
  }
  const now = clock.now()
  const reader = readerOf(user)
  const { quietUntil } = deliveryWindow(row, reader, now)
  if (quietUntil) {
    return quietUntil
  }
  if (!row.mailId) {
    if (!await isWorthMailing(row, reader, now)) {
      return undefined
    }
    const earliest = await earliestMail(row, reader, now)
    if (earliest > now) {
      // The recent mail may be one that has taken this news in since it was read.
      return await Notification.exists({ _id: row._id, mailId: { $exists: true } }) ? undefined : earliest
    }
    await gather(row)
  }
  const parts = await partsOf(row, reader, now)
  if (parts.length > 0) {
    // Mail servers drop a repeat that has the same id, should a crash cause one.
    await postMail({ to: user.email, messageId: row._id, ...await composeMail(parts, user, reader) })
  }
  return undefined
}
