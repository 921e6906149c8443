import debounce from 'lodash.debounce'
import { AppState } from 'react-native'
import { permissionTexts } from '@/lang/notifications'
import { navigationRef } from '@/navigation/navigate'
import { newsInFront, newsScreens } from '@/navigation/newsScreens'
import { createPushGateway } from '@/platform/push/gateway'
import { notificationService } from '@/services/notificationService'
import { useLanguage } from '@/stores/language'
import { markSeen } from '@/stores/notifications/news'
import { savePushToken } from '@/stores/notifications/permission'
import { startNotifications } from '@/stores/notifications/start'

const GLANCE_MS = 300

startNotifications(createPushGateway({
  webPushKey: notificationService.webPushKey,
  channelName: () => permissionTexts(useLanguage.getState().language, 'channel'),
  onNewToken: (token) => void savePushToken(token).catch(() => {}),
}), newsScreens)

let lastSeen: string | undefined

const readWhatIsInFront = debounce(() => {
  const news = AppState.currentState === 'background' ? undefined : newsInFront()
  const seen = JSON.stringify(news)
  if (news && seen !== lastSeen) {
    // What fails here stays unread, and is tried again at the next look.
    markSeen(news).catch(() => {})
  }
  lastSeen = seen
}, GLANCE_MS)
navigationRef.addListener('state', readWhatIsInFront)
AppState.addEventListener('change', readWhatIsInFront)
