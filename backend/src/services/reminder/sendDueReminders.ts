import mongoose from 'mongoose'
import { stepReminders } from '@slr/rules'
import { errorFacts, logger } from '@/config/logger'
import { Deal } from '@/models/Deal'
import { Notification, type NotificationRecord } from '@/models/Notification'
import { Reminder, type ReminderRecord } from '@/models/Reminder'
import { readById } from '@/models/transaction'
import type { UserRecord } from '@/models/User'
import { devicesOf } from '@/services/notification/forgetDevices'
import { draftNotification } from '@/services/notification/tellPerson'
import { recallUser } from '@/services/user/directory'
import { after, clock, HOUR } from '@/utils/clock'
import { mapInSlices } from '@/utils/slices'
import { remindersOf, type WholeDeal } from './dealReminders'

const BATCH = 200
const DEALS_TOGETHER = 20

interface Step extends Pick<ReminderRecord, 'since' | 'nextAt'> {
  notification?: NotificationRecord
}

const stepOne = async (reminder: ReminderRecord, now: Date, deal?: WholeDeal, user?: UserRecord): Promise<Step> => {
  if (!deal || !user || user.deletedAt) {
    return {}
  }
  try {
    const { facts, person, asNews } = remindersOf(deal, user, now)
    const { send, since, nextAt } = stepReminders(facts, person, reminder.since ?? now, now)
    const news = send && asNews(send)
    return { since, nextAt, notification: news && { _id: news._id, ...await draftNotification(news, now) } }
  } catch (error) {
    logger.error('A reminder could not be worked out', { dealId: reminder.refId, ...errorFacts(error) })
    return { since: reminder.since, nextAt: after(now, HOUR) }
  }
}

const withShownOn = async (notification: NotificationRecord) => {
  const showing = (await devicesOf(notification.userId)).filter(({ reminderIds }) => reminderIds?.includes(notification._id))
  return { ...notification, shownOn: showing.map(({ sessionId }) => sessionId) }
}

const sendBatch = async (due: ReminderRecord[], now: Date) => {
  const steps = await mapInSlices(due, DEALS_TOGETHER, async (reminder) => {
    const { refId, targetUserId } = reminder
    const [deal, user] = await Promise.all([readById(Deal, refId), recallUser(targetUserId)])
    const step = await stepOne(reminder, now, deal as WholeDeal | undefined, user)
    return { reminder, ...step, notification: step.notification && await withShownOn(step.notification) }
  })

  // Notifications first and by a fixed id: a crash in between, or a second server, repeats nothing and loses nothing.
  await Notification.bulkWrite(steps.flatMap(({ notification }) => (notification
    ? [{ updateOne: { filter: { _id: notification._id }, update: { $setOnInsert: notification }, upsert: true } }]
    : [])), { ordered: false })
  // Through the driver, since Mongoose is slow to cast so many.
  const reminders = mongoose.connection.collection<ReminderRecord>(Reminder.collection.name)
  await reminders.bulkWrite(steps.map(({ reminder: { _id, revision }, since, nextAt, notification }) => ({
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
