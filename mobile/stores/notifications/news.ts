import { AppState } from 'react-native'
import { z } from 'zod'
import { MAX_UNREAD_COUNT, type PushMessage, type ReadMark } from '@slr/contract'
import { notificationCentre } from '@/platform/push/centre'
import type { TapTarget } from '@/platform/push/types'
import { defineStored } from '@/platform/storage'
import { notificationService } from '@/services/notificationService'
import { queryClient } from '../queries'
import { useSession } from '../session'
import { toast } from '../toasts'
import { notificationKeys } from './keys'

const REMEMBERED = 300

const shownIds = defineStored({ name: 'shownNotifications', schema: z.array(z.string()), empty: [] })
let lastShowing: Promise<unknown> = Promise.resolve()

/** What news needs of the navigator. */
export interface Screens {
  open: (target: TapTarget) => void
  isInFront: (target: TapTarget) => boolean
}

/** Shows the messages that no route had brought before. One that the system refuses is not recorded, so it comes again. */
const showOnce = (messages: PushMessage[], showOne: (message: PushMessage) => Promise<unknown>) => {
  const showing = lastShowing.then(async () => {
    for (const message of messages) {
      const known = await shownIds.read()
      if (!known.includes(message.data.notificationId)) {
        await showOne(message)
        await shownIds.write([...known, message.data.notificationId].slice(-REMEMBERED))
      }
    }
  })
  lastShowing = showing.catch(() => {})
  return showing
}

export const refreshNews = () => queryClient.invalidateQueries({ queryKey: notificationKeys.news })

export const refreshSettings = () =>
  Promise.all([notificationKeys.settings, notificationKeys.reminders].map((queryKey) => queryClient.invalidateQueries({ queryKey })))

/** Marks notifications as read, and takes them out of the device's own list. */
const sendMark = async (mark: ReadMark) => {
  await notificationService.markRead(mark)
  if (mark.read !== false) {
    await notificationCentre.dismiss(
      ({ notificationId = '', refId, screen }) =>
        screen !== 'tracker'
        && (mark.ids?.includes(notificationId) ?? true)
        && (mark.refId ?? refId) === refId
        && (mark.screen ?? screen) === screen,
    )
  }
}

export const markRead = async (mark: ReadMark) => {
  await sendMark(mark)
  await refreshNews()
}

/** Looking at a screen reads the news that leads to it. The server's frame then brings the new count. */
export const markSeen = async (mark: Pick<ReadMark, 'refId' | 'screen'>) => {
  const { count, targets } = await queryClient.fetchQuery({
    queryKey: notificationKeys.unread,
    queryFn: notificationService.unread,
    staleTime: Infinity,
  })
  if (count === MAX_UNREAD_COUNT || targets.some(({ screen, refId }) => screen === mark.screen && refId === (mark.refId ?? refId))) {
    await sendMark(mark)
  }
}

const show = async (message: PushMessage, screens: Screens) => {
  const { title, body, data } = message
  if (AppState.currentState === 'background') {
    return notificationCentre.present(message)
  }
  await notificationCentre.noteShown(data.notificationId)
  if (data.kind !== 'test' && screens.isInFront(data)) {
    // Later news must not wait for the network. Should this fail, the screen's own look marks it.
    return void sendMark({ ids: [data.notificationId] }).catch(() => {})
  }
  // In the history, a toast would cover the very line that it announces.
  const isListed = data.kind !== 'test' && screens.isInFront({ screen: 'notifications', refId: data.refId })
  return isListed || toast.info(title, { detail: body, onPress: () => screens.open(data), isSpent: () => screens.isInFront(data) })
}

/**
 * Shows each message once, whichever routes bring it.
 * Without `screens` they are only recorded, as the person is looking at the Inbox's count.
 */
export const receiveNews = async (messages: PushMessage[], screens?: Screens) => {
  if (messages.length === 0 || !useSession.getState().user) {
    return
  }
  // What nobody could see must not count as shown, or its email would wait for half an hour.
  if (AppState.currentState === 'background' && await notificationCentre.permission() !== 'granted') {
    return
  }
  await showOnce(messages, (message) => (screens ? show(message, screens) : notificationCentre.noteShown(message.data.notificationId)))
  await notificationService.markShown(messages.map(({ data }) => data.notificationId))
}

/** Fetches what this device has missed. */
export const collectNews = async (screens?: Screens) => {
  const { items, badge } = await notificationService.pending()
  await Promise.allSettled([notificationCentre.setBadge(badge)])
  await receiveNews(items, screens)
}

export const forgetNews = () => {
  // It goes over the network, and the next sign-in must not wait for it.
  notificationCentre.unregister().catch(() => {})
  return Promise.allSettled([shownIds.remove(), notificationCentre.dismissAll().then(() => notificationCentre.setBadge(0))])
}
