import { comingUpApi, notificationApi, reminderApi } from '@slr/contract'
import type { DealKind, NotificationChanges, PushPlatform, ReadMark } from '@slr/contract'
import { call } from './call'

export const notificationService = {
  list: (cursor?: string) => call(notificationApi.list, { query: { cursor } }),
  unread: () => call(notificationApi.unread),
  markRead: (body: ReadMark) => call(notificationApi.markRead, { body }),
  pending: () => call(notificationApi.pending),
  markShown: (ids: string[]) => call(notificationApi.markShown, { body: { ids } }),
  sendTest: () => call(notificationApi.test),
  settings: () => call(notificationApi.settings),
  reach: () => call(notificationApi.reach),
  changeSettings: (body: NotificationChanges) => call(notificationApi.changeSettings, { body }),
  mute: (refId: string, muted: boolean) => call(notificationApi.mute, { params: { refId }, body: { muted } }),
  webPushKey: async () => (await call(notificationApi.webPushKey)).publicKey,
  addPushToken: (token: string, platform: PushPlatform) => call(notificationApi.addPushToken, { body: { token, platform } }),
}

export const reminderService = {
  upcoming: () => call(reminderApi.upcoming),
  comingUp: () => call(comingUpApi.get),
  markScheduled: (ids: string[]) => call(reminderApi.markScheduled, { body: { ids } }),
  nudge: (kind: DealKind, id: string) => call(kind === 'loan' ? reminderApi.nudgeLoan : reminderApi.nudgeRental, { params: { id } }),
  setRecurringOverdue: (id: string, enabled: boolean) => call(reminderApi.setRecurringOverdue, { params: { id }, body: { enabled } }),
}
