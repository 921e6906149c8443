import { sendToRelay } from '@/gateways/push/relay'
import { sendWebPush } from '@/gateways/push/webPush'
import { deliverEmail, deliverPush } from '@/services/notification/deliver'
import { openPushRoutes } from '@/services/notification/pushRoutes'
import { sendDueReminders } from '@/services/reminder/sendDueReminders'
import { deliveryWorker } from './deliveryWorker'
import { defineJob, type Worker } from './job'

const senders = { relay: sendToRelay, web: sendWebPush }

// One worker a route, so that a slow route holds up no other.
const deliverPushes: Worker = async (signal) => {
  await Promise.all(openPushRoutes().map((route) => deliveryWorker(route, 200, deliverPush(route, senders[route]))(signal)))
}

export const notificationJobs = [deliverPushes, deliveryWorker('email', 10, deliverEmail), defineJob('reminders', 5000, sendDueReminders)]
