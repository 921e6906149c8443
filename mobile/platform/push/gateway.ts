import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'
import { pushDataSchema } from '@slr/contract'
import { CHANNEL_ID } from './channel'
import { installToken } from './installToken'
import { inTime } from '../inTime'
import { tapTargetSchema, type GatewayOptions, type PushGateway } from './types'

// Android pauses the app for a request even when permission was given long ago, and a pause drops the socket.
const isAllowed = async () => (await Notifications.getPermissionsAsync()).granted || (await Notifications.requestPermissionsAsync()).granted

/**
 * It fails in a build that cannot have one. iOS gives no answer at all while it
 * cannot reach Apple, and a late one comes as a new token.
 */
const systemToken = async () => String((await inTime(Notifications.getDevicePushTokenAsync())).data)

const dataOf = ({ request }: Notifications.Notification) => pushDataSchema.safeParse(request.content.data).data

/** The phone's gateway. It asks only the system for a token, and never Expo's push service. */
export const createPushGateway = ({ channelName, onNewToken }: GatewayOptions): PushGateway => {
  // In front, the app shows the server's news itself, once. The system still shows the Tracker's reminders.
  Notifications.setNotificationHandler({
    handleNotification: async (notification) => {
      const show = !dataOf(notification)
      return { shouldShowBanner: show, shouldShowList: show, shouldPlaySound: show, shouldSetBadge: false }
    },
  })
  Notifications.addPushTokenListener(({ data }) => onNewToken(String(data)))

  return {
    register: async () => {
      // Android 13 shows its prompt only once a channel exists.
      if (Platform.OS === 'android') {
        await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
          name: channelName(),
          importance: Notifications.AndroidImportance.HIGH,
        })
      }
      return await isAllowed() ? systemToken().catch(installToken) : null
    },

    onReceive: (listener) => {
      const subscription = Notifications.addNotificationReceivedListener((notification) => {
        const data = dataOf(notification)
        const { identifier, content } = notification.request
        if (data) {
          listener({ title: content.title ?? '', body: content.body ?? '', collapseId: identifier, data })
        }
      })
      return () => subscription.remove()
    },

    onOpen: (listener) => {
      const open = (response: Notifications.NotificationResponse | null) => {
        const target = tapTargetSchema.safeParse(response?.notification.request.content.data).data
        if (target) {
          Notifications.clearLastNotificationResponse()
          listener(target)
        }
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(open)
      open(Notifications.getLastNotificationResponse())
      return () => subscription.remove()
    },
  }
}
