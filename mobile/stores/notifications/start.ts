import { hashKey, type InfiniteData } from '@tanstack/react-query'
import { AppState, Platform } from 'react-native'
import { defineBackgroundTask } from '@/platform/backgroundTask'
import { clearDeviceReminders, topUpDeviceReminders } from '@/platform/deviceReminders'
import { notificationCentre } from '@/platform/push/centre'
import type { PushGateway } from '@/platform/push/types'
import { realtime } from '@/services/realtime'
import { loadLanguage } from '../language'
import { queryClient, queryKeys } from '../queries'
import { onSignIn, onSignOut, restoreSession, useSession } from '../session'
import { collectNews, forgetNews, receiveNews, type Screens } from './news'
import { askForNotifications, readPermission, setPushGateway, turnOnNotifications } from './permission'
import { syncReminders } from './reminders'

const inboxKey = queryKeys.dealList('inbox')

/** All of this is done again when the line next comes up, so a failure needs no word. */
const quietly = (...work: Promise<unknown>[]) => void Promise.allSettled(work)

const followFrames = (screens: Screens) => {
  let justOpened = true
  const catchUpDevice = async () => {
    if (await readPermission() === 'granted') {
      await turnOnNotifications()
    }
  }

  realtime.onReady(() => {
    quietly(collectNews(justOpened ? undefined : screens), catchUpDevice())
    justOpened = false
  })
  realtime.on('inbox', () => quietly(syncReminders()))
  realtime.on('settings', () => quietly(syncReminders()))
  realtime.on('notification', ({ message }) => quietly(receiveNews(message ? [message] : [], screens)))
  // Having just acted, the person is now waiting for an answer.
  realtime.on('event', ({ event }) => event.actorId === useSession.getState().user?.id && quietly(askForNotifications()))

  onSignOut(() => {
    justOpened = true
  })
  AppState.addEventListener('change', (state) => {
    if (state === 'background' && Platform.OS !== 'web' && useSession.getState().user) {
      justOpened = true
      quietly(syncReminders())
    } else if (state === 'active') {
      quietly(readPermission(), topUpDeviceReminders())
    }
  })
}

/** Keeps the system's notifications and the icon's count in step with the server, for whoever is signed in. */
export const startNotifications = (gateway: PushGateway, screens: Screens) => {
  setPushGateway(gateway)
  gateway.onOpen(screens.open)
  gateway.onReceive((message) => quietly(receiveNews([message], screens)))
  followFrames(screens)

  queryClient.getQueryCache().subscribe((event) => {
    if (event.type === 'updated' && event.action.type === 'success' && event.query.queryHash === hashKey(inboxKey)) {
      quietly(notificationCentre.setBadge(queryClient.getQueryData<InfiniteData<{ count: number }>>(inboxKey)?.pages[0]?.count ?? 0))
    }
  })

  const backgroundFetch = defineBackgroundTask(async () => {
    await Promise.all([loadLanguage(), restoreSession(), topUpDeviceReminders().catch(() => {})])
    if (useSession.getState().user) {
      await collectNews(screens)
      await syncReminders()
    }
  })
  onSignIn(() => quietly(readPermission(), backgroundFetch.start()))
  onSignOut(() => Promise.allSettled([forgetNews(), clearDeviceReminders(), backgroundFetch.stop()]))
}
