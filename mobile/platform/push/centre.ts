import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'
import { CHANNEL_ID } from './channel'
import { inTime } from '../inTime'
import { tapTargetSchema, type NotificationCentre } from './types'

export const notificationCentre: NotificationCentre = {
  permission: async () => {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync()
    if (granted) {
      return 'granted'
    }
    return canAskAgain ? 'unasked' : 'denied'
  },

  present: ({ title, body, collapseId, data }) => inTime(Notifications.scheduleNotificationAsync({
    identifier: collapseId,
    content: { title, body, data, sound: true },
    trigger: { channelId: CHANNEL_ID },
  })),

  // On a phone every route passes through the app, which keeps its own record.
  noteShown: async () => {},

  dismiss: async (matches) => Promise.all((await Notifications.getPresentedNotificationsAsync()).map(({ request }) => {
    const target = tapTargetSchema.safeParse(request.content.data).data
    return target && matches(target) && Notifications.dismissNotificationAsync(request.identifier)
  })),

  dismissAll: () => inTime(Notifications.dismissAllNotificationsAsync()),

  setBadge: async (count) => {
    // On Android the library sets zero by dismissing every notification, seen or not.
    const wouldDismiss = Platform.OS === 'android' && count === 0 && (await Notifications.getPresentedNotificationsAsync()).length > 0
    return wouldDismiss || Notifications.setBadgeCountAsync(count)
  },

  unregister: () => Notifications.unregisterForNotificationsAsync(),
}
