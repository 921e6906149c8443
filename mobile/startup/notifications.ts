import { permissionTexts } from '@/lang/notifications'
import { newsScreens } from '@/navigation/newsScreens'
import { createPushGateway } from '@/platform/push/gateway'
import { notificationService } from '@/services/notificationService'
import { useLanguage } from '@/stores/language'
import { followPushes } from '@/stores/liveData'
import { savePushToken } from '@/stores/notifications/permission'
import { startNotifications } from '@/stores/notifications/start'

const gateway = createPushGateway({
  webPushKey: notificationService.webPushKey,
  channelName: () => permissionTexts(useLanguage.getState().language, 'channel'),
  onNewToken: (token) => void savePushToken(token).catch(() => {}),
})
followPushes(gateway)
startNotifications(gateway, newsScreens)
