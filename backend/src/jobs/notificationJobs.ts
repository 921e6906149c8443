import { MAIL_CONNECTIONS } from '@/gateways/mail'
import { sendToRelay } from '@/gateways/push/relay'
import { sendWebPush } from '@/gateways/push/webPush'
import { deliverEmail } from '@/services/notification/deliverEmail'
import { deliverPush } from '@/services/notification/deliverPush'
import { openPushRoutes } from '@/services/notification/pushRoutes'
import { sendDueReminders } from '@/services/reminder/sendDueReminders'
import { deliveryWorker } from './deliveryWorker'
import { defineJob, type Worker } from './job'

const senders = { relay: sendToRelay, web: sendWebPush }

// One worker a route, so that a slow route holds up no other.
const deliverPushes: Worker = async (signal) => {
  await Promise.all(openPushRoutes().map((route) => deliveryWorker(route, 200, deliverPush(route, senders[route]))(signal)))
}

// Half the connections stay free for sign-in mail.
const deliverEmails = deliveryWorker('email', MAIL_CONNECTIONS / 2, deliverEmail)

export const notificationJobs = [deliverPushes, deliverEmails, defineJob('reminders', 5000, sendDueReminders)]
