import { deliveryWindow, isWanted } from '@slr/rules'
import { isLastingRefusal, watchSend } from '@/gateways/outcomes'
import type { PushSender } from '@/gateways/push/envelope'
import { Device } from '@/models/Device'
import { Notification, type NotificationRecord } from '@/models/Notification'
import { Session } from '@/models/Session'
import type { UserRecord } from '@/models/User'
import { countInbox } from '@/services/deal/listInbox'
import { recallUser } from '@/services/user/directory'
import { clock } from '@/utils/clock'
import { dropDeadDevice } from './devices'
import { notificationsBetween } from './history'
import { messagesFor, readerOf } from './messages'
import { routeOfToken, type PushRouteName } from './pushRoutes'

/** Sends one notification by one route. It returns a time when it must wait until then, and throws when the route failed. */
export type Deliver = (row: NotificationRecord) => Promise<Date | undefined>

type Window = ReturnType<typeof deliveryWindow>

const pushToDevices = async (route: PushRouteName, sendPush: PushSender, row: NotificationRecord, user: UserRecord, window: Window) => {
  const { held, expiresAt } = window
  const rows = held ? await notificationsBetween(user._id, held.start, held.end) : [row]
  const composed = (await messagesFor(user, rows)).find(({ newest }) => newest._id === row._id)
  if (!composed) {
    return
  }
  const { message, urgent } = composed
  const owner = { userId: user._id }
  const [devices, sessionIds, badge] = await Promise.all([Device.find(owner).lean(), Session.distinct('_id', owner), countInbox(user._id)])
  const waiting = devices.filter(({ token, sessionId }) => routeOfToken(token) === route && !row.shownOn?.includes(sessionId))
  const outcomes = await Promise.allSettled(waiting.map(async (device) => {
    const { token, platform, sessionId } = device
    // A session that lapsed unused has had no sign-out to remove its token.
    const outcome = sessionIds.includes(sessionId)
      ? await watchSend(route, sendPush({ token, platform, message, urgent, badge, expiresAt }))
      : 'gone'
    await (outcome === 'gone' ? dropDeadDevice(device) : Notification.updateOne({ _id: row._id }, { $addToSet: { shownOn: sessionId } }))
  }))
  // One device's lasting refusal must not end the tries for another.
  const failure = outcomes.find((outcome) => outcome.status === 'rejected' && !isLastingRefusal(outcome.reason))
  if (failure?.status === 'rejected') {
    throw failure.reason
  }
}

/** Nothing read, unwanted or stale goes out, and nothing in quiet hours. */
export const deliverPush = (route: PushRouteName, sendPush: PushSender): Deliver => async (row) => {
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
    await pushToDevices(route, sendPush, row, user, window)
  }
  return window.quietUntil
}
