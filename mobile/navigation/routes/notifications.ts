import type { Routes } from '../types'

export type NotificationParams = {
  Notifications: undefined
  NotificationSettings: undefined
  Reminders: undefined
}

export const notificationRoutes: Routes<NotificationParams> = {}
