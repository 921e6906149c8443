import { canNotify, currentWorker } from './serviceWorker'
import { tapTargetSchema, type NotificationCentre } from './types'

// The worker also gets pushes while no tab is open, so it alone knows all that this browser has shown.
const tellWorker = async (type: 'show' | 'shown', content: unknown) => (await currentWorker())?.active?.postMessage({ type, content })

export const notificationCentre: NotificationCentre = {
  permission: async () => {
    if (!canNotify()) {
      return 'unsupported'
    }
    return Notification.permission === 'default' ? 'unasked' : Notification.permission
  },

  present: (message) => tellWorker('show', message),

  noteShown: (notificationId) => tellWorker('shown', notificationId),

  dismiss: async (matches) => (await (await currentWorker())?.getNotifications())?.forEach((notification) => {
    const target = tapTargetSchema.safeParse(notification.data).data
    if (target && matches(target)) {
      notification.close()
    }
  }),

  dismissAll: async () => (await (await currentWorker())?.getNotifications())?.forEach((notification) => notification.close()),

  setBadge: async (count) => 'setAppBadge' in navigator && navigator.setAppBadge(count),

  unregister: async () => (await (await currentWorker())?.pushManager.getSubscription())?.unsubscribe(),
}
