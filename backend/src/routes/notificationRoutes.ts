import { comingUpApi, notificationApi, reminderApi, unsubscribeApi } from '@slr/contract'
import * as comingUpController from '@/controllers/comingUpController'
import * as notificationController from '@/controllers/notificationController'
import * as reminderController from '@/controllers/reminderController'
import { defineLimit } from '@/utils/rateLimit'
import { route } from './route'

const testLimit = defineLimit({ name: 'test-notifications', points: 10, seconds: 600 })

export const notificationRoutes = [
  route(notificationApi.list, notificationController.list),
  route(notificationApi.unread, notificationController.unread),
  route(notificationApi.markRead, notificationController.markRead),
  route(notificationApi.pending, notificationController.pending),
  route(notificationApi.markShown, notificationController.markShown),
  route(notificationApi.test, notificationController.test, { limit: ({ user }) => testLimit(user._id) }),
  route(notificationApi.settings, notificationController.settings),
  route(notificationApi.changeSettings, notificationController.changeSettings),
  route(notificationApi.reach, notificationController.reach),
  route(notificationApi.mute, notificationController.mute),
  route(notificationApi.webPushKey, notificationController.webPushKey),
  route(notificationApi.addPushToken, notificationController.addPushToken),
  route(reminderApi.nudgeLoan, reminderController.nudgeLoan),
  route(reminderApi.nudgeRental, reminderController.nudgeRental),
  route(reminderApi.setRecurringOverdue, reminderController.setRecurringOverdue),
  route(reminderApi.upcoming, reminderController.upcoming),
  route(reminderApi.markScheduled, reminderController.markScheduled),
  route(comingUpApi.get, comingUpController.get),
  route(unsubscribeApi.ask, notificationController.askToUnsubscribe),
  route(unsubscribeApi.confirm, notificationController.unsubscribe),
]
