import { lazyScreen } from '../lazyScreen'
import type { Routes } from '../types'

export type NotificationParams = {
  Notifications: undefined
  NotificationSettings: undefined
  Reminders: undefined
}

export const notificationRoutes: Routes<NotificationParams> = {
  Notifications: { path: 'notifications', screen: lazyScreen(() => import('@/screens/notifications/NewsScreen')) },
  NotificationSettings: { path: 'notifications/settings', screen: lazyScreen(() => import('@/screens/notifications/NotificationSettingsScreen')) },
  Reminders: { path: 'reminders', screen: lazyScreen(() => import('@/screens/notifications/RemindersScreen')) },
}
