import type { Routes } from '../types'

export type NotificationParams = {
  Notifications: undefined
  NotificationSettings: undefined
  Reminders: undefined
  ComingUp: undefined
}

export const notificationRoutes: Routes<NotificationParams> = {
  Notifications: { path: 'notifications' },
  NotificationSettings: { path: 'notifications/settings' },
  Reminders: { path: 'reminders' },
  ComingUp: { path: 'coming-up' },
}
