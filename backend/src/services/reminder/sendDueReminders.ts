import { stepReminders } from '@slr/rules'
import { errorFacts, logger } from '@/config/logger'
import { Deal } from '@/models/Deal'
import { Device, type DeviceRecord } from '@/models/Device'
import { Notification } from '@/models/Notification'
import { Reminder, type ReminderRecord } from '@/models/Reminder'
import type { UserRecord } from '@/models/User'
import { draftNotification } from '@/services/notification/tellPerson'
import { recallUsers } from '@/services/user/directory'
import { after, clock, HOUR } from '@/utils/clock'
import { remindersOf, type WholeDeal } from './dealReminders'

const BATCH = 200

const stepOne = async (reminder: ReminderRecord, devices: DeviceRecord[], now: Date, deal?: WholeDeal, user?: UserRecord) => {
  if (!deal || !user || user.deletedAt) {
    return {}
  }
  const { facts, person, asNews } = remindersOf(deal, user, now)
  const { send, since, nextAt } = stepReminders(facts, person, reminder.since ?? now, now)
  if (!send) {
    return { since, nextAt }
  }
  const { _id, ...news } = asNews(send)
  const shownOn = devices.filter(({ reminderIds }) => reminderIds?.includes(_id)).map(({ sessionId }) => sessionId)
  return { since, nextAt, notification: { _id, ...await draftNotification(news, now), shownOn } }
}

const sendBatch = async (due: ReminderRecord[], now: Date) => {
  const userIds = due.map(({ targetUserId }) => targetUserId)
  const [deals, users, devices] = await Promise.all([
    Deal.find({ _id: { $in: due.map(({ refId }) => refId) } }).lean<WholeDeal[]>(),
    recallUsers(userIds),
    Device.find({ userId: { $in: userIds } }).lean(),
  ])
  const dealById = new Map(deals.map((deal) => [deal._id, deal]))
  const steps = await Promise.all(due.map(async (reminder) => ({
    reminder,
    ...await stepOne(reminder, devices, now, dealById.get(reminder.refId), users.get(reminder.targetUserId)).catch((error: unknown) => {
      logger.error('A reminder could not be worked out', { dealId: reminder.refId, ...errorFacts(error) })
      return { since: reminder.since, nextAt: after(now, HOUR), notification: undefined }
    }),
  })))

  // Notifications first and by a fixed id: a crash in between, or a second server, repeats nothing and loses nothing.
  await Notification.bulkWrite(steps.flatMap(({ notification }) => (notification
    ? [{ updateOne: { filter: { _id: notification._id }, update: { $setOnInsert: notification }, upsert: true } }]
    : [])), { ordered: false })
  await Reminder.bulkWrite(steps.map(({ reminder: { _id, revision }, since, nextAt, notification }) => ({
    updateOne: {
      filter: { _id, revision },
      update: {
        ...nextAt ? { $set: { since, nextAt } } : { $unset: { since: 1, nextAt: 1 } },
        ...notification && { $max: { lastSentAt: now } },
        $inc: { revision: 1 },
      },
    },
  })), { ordered: false })
}

/** Sends the reminders whose time has come. It reads only those, however many deals there are. */
export const sendDueReminders = async () => {
  const now = clock.now()
  for (let more = true; more;) {
    const due = await Reminder.find({ nextAt: { $lte: now } }).sort({ nextAt: 1 }).limit(BATCH).lean()
    if (due.length > 0) {
      await sendBatch(due, now)
    }
    more = due.length === BATCH
  }
}
