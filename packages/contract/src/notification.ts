import { z } from 'zod'
import { daySchema, idSchema, instantSchema, pageOf, pageQuerySchema } from './common'
import { dealKindSchema } from './deal'
import { endpoint } from './endpoint'
import { eventTypeSchema } from './event'
import { problem } from './issues'
import { loanSchema } from './loan'
import { rentalSchema } from './rental'
import { userSchema } from './user'

/** The kinds that a person can turn on and off. */
export const notificationKinds = ['request', 'approval', 'payment', 'progress', 'agreement', 'chat', 'reminder', 'claim', 'badge'] as const
export const notificationKindSchema = z.enum([...notificationKinds, 'test', 'digest'])
export type NotificationKind = z.infer<typeof notificationKindSchema>

export const reminderTypeSchema = z.enum([
  'due_soon',
  'due_today',
  'fee_tomorrow',
  'due_missed',
  'overdue',
  'mark_unconfirmed',
  'handover_tomorrow',
  'return_today',
  'return_late',
])
export type ReminderType = z.infer<typeof reminderTypeSchema>

/** Everything that a notification can say. */
export const newsTypeSchema = z.enum([
  ...eventTypeSchema.options,
  ...reminderTypeSchema.options,
  'loan_requested',
  'chat_message',
  'support_reply',
  'identity_approved',
  'identity_rejected',
  'identity_revoked',
  'identity_cleared',
  'identity_expiring',
  'identity_expired',
  'ownership_approved',
  'ownership_rejected',
  'ownership_revoked',
  'ownership_cleared',
  'listing_taken_down',
  'listing_restored',
  'calendar_clash',
  'listing_released',
  'user_suspended',
  'user_reinstated',
  'test',
])
export type NewsType = z.infer<typeof newsTypeSchema>

/** The screen that a tap opens, on the record named by `refId`. */
export const newsScreenSchema = z.enum([
  'loan',
  'rental',
  'loan_agreement',
  'rental_agreement',
  'chat',
  'support',
  'listing',
  'identity',
  'notifications',
])
export type NewsScreen = z.infer<typeof newsScreenSchema>

/** One line of a person's history of notifications. */
export const notificationSchema = z.object({
  id: idSchema,
  kind: notificationKindSchema,
  type: newsTypeSchema,
  refId: idSchema,
  screen: newsScreenSchema,
  title: z.string(),
  body: z.string(),
  read: z.boolean(),
  createdAt: instantSchema,
}).meta({ id: 'Notification' })
export type AppNotification = z.infer<typeof notificationSchema>

export const pushDataSchema = z.object({
  notificationId: idSchema,
  kind: notificationKindSchema,
  refId: idSchema,
  screen: newsScreenSchema,
})
export type PushData = z.infer<typeof pushDataSchema>

/** What a device shows, the same on every route. A later message with the same `collapseId` replaces this one. */
export const pushMessageSchema = z.object({
  title: z.string(),
  body: z.string(),
  collapseId: z.string(),
  data: pushDataSchema,
}).meta({ id: 'PushMessage' })
export type PushMessage = z.infer<typeof pushMessageSchema>

export const clockTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, problem('bad_clock_time'))

export const quietHoursSchema = z.object({ from: clockTimeSchema, to: clockTimeSchema })
  .refine(({ from, to }) => from !== to, { message: problem('quiet_hours_empty'), path: ['to'] })
export type QuietHours = z.infer<typeof quietHoursSchema>

const reminderTimingSchema = z.object({
  /** How many days before a due date to remind, once for each. */
  leadDays: z.array(z.int().min(1).max(30)).max(10),
  time: clockTimeSchema,
})
export type ReminderTiming = z.infer<typeof reminderTimingSchema>

const choicesSchema = z.object({
  kindsOff: z.array(z.enum(notificationKinds)).max(notificationKinds.length),
  /** Whether a lock screen may show amounts and message text. */
  showDetails: z.boolean(),
  email: z.boolean(),
  quietHours: quietHoursSchema.nullable(),
  reminderTiming: reminderTimingSchema,
})

export const notificationChangesSchema = choicesSchema.partial()
export type NotificationChanges = z.infer<typeof notificationChangesSchema>

export const notificationSettingsSchema = choicesSchema.extend({ mutedRefIds: z.array(idSchema) }).meta({ id: 'NotificationSettings' })
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>

/** A reminder that is still to come. Its message has the id that the server's own notification will have. */
export const upcomingReminderSchema = z.object({
  id: idSchema,
  refId: idSchema,
  kind: dealKindSchema,
  dealName: z.string(),
  type: reminderTypeSchema,
  at: instantSchema,
  dueDate: daySchema,
  amountMinor: z.int().describe('0 where it is about a handover or a return'),
  currency: z.string(),
  title: z.string(),
  message: pushMessageSchema,
}).meta({ id: 'UpcomingReminder' })
export type UpcomingReminder = z.infer<typeof upcomingReminderSchema>

/** iOS keeps this many scheduled notifications for one app. */
export const deviceReminderLimit = 64

/** Starts the token of an install that no push route can wake. */
export const installTokenPrefix = 'install:'

export const pushPlatformSchema = z.enum(['ios', 'android', 'web'])
export type PushPlatform = z.infer<typeof pushPlatformSchema>

const ids = z.array(idSchema).max(100)
/** Unread notifications are counted up to this number. */
export const MAX_UNREAD_COUNT = 100

const unreadSchema = z.object({
  count: z.int(),
  /** The screens that those counted lead to, each once. */
  targets: z.array(z.object({ screen: newsScreenSchema, refId: idSchema })),
})

const readMarkSchema = z.object({ ids, refId: idSchema, screen: newsScreenSchema, read: z.boolean() }).partial()
export type ReadMark = z.infer<typeof readMarkSchema>

const own = { access: 'account' } as const

export const notificationApi = {
  list: endpoint({
    ...own,
    method: 'get',
    path: '/notifications',
    summary: 'List your notifications, newest first',
    query: pageQuerySchema,
    response: pageOf(notificationSchema),
  }),
  unread: endpoint({
    ...own,
    method: 'get',
    path: '/notifications/unread',
    summary: 'Count your unread notifications, up to 100',
    response: unreadSchema,
  }),
  markRead: endpoint({
    ...own,
    method: 'post',
    path: '/notifications/read',
    summary: 'Mark notifications as read: those that match every filter given, or all',
    body: readMarkSchema,
  }),
  pending: endpoint({
    ...own,
    method: 'get',
    path: '/notifications/pending',
    summary: 'List the fresh news that this device has yet to show, with the count for the app icon',
    response: z.object({ items: z.array(pushMessageSchema), badge: z.int() }),
  }),
  markShown: endpoint({
    ...own,
    method: 'post',
    path: '/notifications/shown',
    summary: 'Say that this device has shown these notifications, so that no other route brings them again',
    body: z.object({ ids }),
  }),
  test: endpoint({ ...own, method: 'post', path: '/notifications/test', summary: 'Send yourself a test notification', status: 202 }),
  settings: endpoint({
    ...own,
    method: 'get',
    path: '/notifications/settings',
    summary: 'Read your notification settings',
    response: notificationSettingsSchema,
  }),
  changeSettings: endpoint({
    ...own,
    method: 'patch',
    path: '/notifications/settings',
    summary: 'Change your notification settings; reminder timing needs Pro',
    body: notificationChangesSchema,
    response: notificationSettingsSchema,
  }),
  reach: endpoint({
    ...own,
    method: 'get',
    path: '/notifications/reach',
    summary: 'Read whether a push route can wake this device, and whether email can reach you',
    response: z.object({ push: z.boolean(), email: z.boolean() }),
  }),
  mute: endpoint({
    ...own,
    method: 'put',
    path: '/notifications/mutes/:refId',
    summary: 'Mute or unmute one loan or rental',
    body: z.object({ muted: z.boolean() }),
    response: notificationSettingsSchema,
  }),
  webPushKey: endpoint({
    method: 'get',
    path: '/notifications/web-push-key',
    access: 'public',
    summary: 'Read the VAPID public key, which is null while Web Push is off',
    response: z.object({ publicKey: z.string().nullable() }),
  }),
  addPushToken: endpoint({
    ...own,
    method: 'post',
    path: '/users/me/push-tokens',
    summary: 'Register this device’s push token; a browser sends its subscription as JSON text',
    body: z.object({ token: z.string().trim().min(1).max(4096), platform: pushPlatformSchema }),
    response: userSchema,
  }),
}

const nudge = { method: 'post', access: 'member', summary: 'Nudge the party you are waiting for, once in 24 hours' } as const

export const reminderApi = {
  nudgeLoan: endpoint({ ...nudge, path: '/loans/:id/nudge', response: loanSchema }),
  nudgeRental: endpoint({ ...nudge, path: '/rentals/:id/nudge', response: rentalSchema }),
  setRecurringOverdue: endpoint({
    method: 'put',
    path: '/loans/:id/overdue-reminder',
    access: 'member',
    summary: 'Turn the daily overdue reminder on or off, as the lender',
    body: z.object({ enabled: z.boolean() }),
    response: loanSchema,
  }),
  upcoming: endpoint({
    ...own,
    method: 'get',
    path: '/reminders',
    summary: 'List your next reminders, soonest first',
    response: pageOf(upcomingReminderSchema),
  }),
  markScheduled: endpoint({
    ...own,
    method: 'put',
    path: '/reminders/scheduled',
    summary: 'Say which reminders this device has scheduled itself, so that no other route repeats them',
    body: z.object({ ids: z.array(idSchema).max(deviceReminderLimit) }),
  }),
}

const unsubscribePage = { path: '/unsubscribe/:token', access: 'public', produces: ['text/html'] } as const

export const unsubscribeApi = {
  ask: endpoint({ ...unsubscribePage, method: 'get', summary: 'Show the page that offers to stop notification emails' }),
  confirm: endpoint({ ...unsubscribePage, method: 'post', summary: 'Stop notification emails, also as a one-click unsubscribe' }),
}
