import { composeMessage, deliveryWindow, isWanted, newsDetail, newsRules, type Reader } from '@slr/rules'
import { settings } from '@/config/env'
import { postMail } from '@/gateways/mail'
import type { PushSender } from '@/gateways/push/envelope'
import { mailTexts } from '@/lang/notification'
import { Deal } from '@/models/Deal'
import { Device } from '@/models/Device'
import { Event } from '@/models/Event'
import { Notification, type NotificationRecord } from '@/models/Notification'
import { Session } from '@/models/Session'
import type { UserRecord } from '@/models/User'
import { countInbox } from '@/services/deal/listInbox'
import { recallUser } from '@/services/user/directory'
import { clock } from '@/utils/clock'
import { dropDeadDevice } from './devices'
import { notificationsBetween } from './history'
import { messagesFor, readerOf, withNames } from './messages'
import { routeOfToken, type PushRouteName } from './pushRoutes'
import { unsubscribeUrl } from './unsubscribe'

/** Sends one notification by one route. It returns a time when it must wait until then, and throws when it should be retried. */
export type Deliver = (row: NotificationRecord) => Promise<Date | undefined>

type Send = (row: NotificationRecord, user: UserRecord, window: ReturnType<typeof deliveryWindow>) => Promise<void>

/** What holds on every route: nothing read, unwanted or stale goes out, and nothing in quiet hours. */
const whenWelcome = (send: Send): Deliver => async (row) => {
  const user = await recallUser(row.userId)
  if (!user || row.read) {
    return undefined
  }
  const now = clock.now()
  const reader = readerOf(user)
  const window = deliveryWindow(row, reader, now)
  if (!isWanted(reader.settings, row) || window.expiresAt <= now) {
    return undefined
  }
  if (!window.quietUntil) {
    await send(row, user, window)
  }
  return window.quietUntil
}

export const deliverPush = (route: PushRouteName, sendPush: PushSender) => whenWelcome(async (row, user, { held, expiresAt }) => {
  const rows = held ? await notificationsBetween(user._id, held.start, held.end) : [row]
  const message = (await messagesFor(user, rows)).find(({ newest }) => newest._id === row._id)?.message
  if (!message) {
    return
  }
  const owner = { userId: user._id }
  const [devices, sessionIds, badge] = await Promise.all([Device.find(owner).lean(), Session.distinct('_id', owner), countInbox(user._id)])
  const waiting = devices.filter(({ token, sessionId }) => routeOfToken(token) === route && !row.shownOn?.includes(sessionId))
  const outcomes = await Promise.allSettled(waiting.map(async (device) => {
    const { token, platform, sessionId } = device
    // A session that lapsed unused has had no sign-out to remove its token.
    const outcome = sessionIds.includes(sessionId) ? await sendPush({ token, platform, message, badge, expiresAt }) : 'gone'
    await (outcome === 'gone' ? dropDeadDevice(device) : Notification.updateOne({ _id: row._id }, { $addToSet: { shownOn: sessionId } }))
  }))
  const failure = outcomes.find((outcome) => outcome.status === 'rejected')
  if (failure) {
    throw failure.reason
  }
})

/** Whether the deal still waits for the person, who has done nothing on it since, and no later news of it asks for them in this one's place. */
const isUnanswered = async ({ userId, refId, createdAt }: NotificationRecord, reader: Reader) => {
  const [waiting, acted, later] = await Promise.all([
    Deal.exists({ _id: refId, waitingFor: userId }),
    Event.exists({ refId, actorId: userId, at: { $gt: createdAt } }),
    Notification.distinct('type', { userId, refId, createdAt: { $gt: createdAt } }),
  ])
  return waiting && !acted && !later.some((type) => newsRules[type].asks && isWanted(reader.settings, { type, refId }))
}

export const deliverEmail = whenWelcome(async (row, user) => {
  const reader = readerOf(user)
  const { _id, userId } = row
  if (!user.email || !reader.settings.email || !await isUnanswered(row, reader)) {
    return
  }
  const unsubscribe = await unsubscribeUrl(userId)
  for (const news of await withNames([row], user)) {
    const { title, data } = composeMessage(news, reader)
    const summary = reader.settings.showDetails ? `${title}\n${newsDetail(news, user.language)}` : title
    await postMail({
      to: user.email,
      subject: title,
      text: mailTexts(user.language, 'body', { summary, link: `${settings.PUBLIC_URL}/app/?${new URLSearchParams(data)}`, unsubscribe }),
      headers: {
        // Mail servers drop a repeat that has the same id, should a crash cause one.
        'Message-ID': `<${_id}@${new URL(settings.PUBLIC_URL).hostname}>`,
        'List-Unsubscribe': `<${unsubscribe}>`,
        'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
      },
    })
  }
})
