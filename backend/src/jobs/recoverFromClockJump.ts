import { newsRules } from '@slr/rules'
import { logger } from '@/config/logger'
import { Deal } from '@/models/Deal'
import { Lease } from '@/models/Lease'
import { Notification } from '@/models/Notification'
import { RateCount } from '@/models/RateCount'
import { Reminder } from '@/models/Reminder'
import { clock } from '@/utils/clock'

const scheduledTypes = Object.entries(newsRules).flatMap(([type, { kind }]) => (kind === 'reminder' && type !== 'nudged' ? type : []))

/** Brings back what was put off while a clock stood in the future. The leases come last, so a recovery that is cut short is made again. */
export const recoverFromClockJump = async () => {
  logger.warn('A clock has been ahead. Jobs, wake times and reminders are being brought back to the present.')
  const now = clock.now()
  const ahead = { $gt: now }
  await Deal.updateMany({ open: true, updatedAt: ahead }, { $min: { wakeAt: now, waitingSince: now }, $inc: { revision: 1 } })

  // A reminder is sent once under a fixed id, so one that went out early would stand in the way of the real one.
  await Notification.deleteMany({ createdAt: ahead }).in('type', scheduledTypes)
  for (const route of ['relay', 'web', 'email']) {
    await Notification.updateMany({ [`${route}.dueAt`]: ahead, createdAt: ahead }, { $set: { [`${route}.dueAt`]: now } })
  }
  await Notification.updateMany({ createdAt: ahead }, { $set: { createdAt: now } })
  await Reminder.updateMany({ lastSentAt: ahead }, { $set: { lastSentAt: now } })
  await Reminder.updateMany({ kind: { $ne: 'nudge' } }, { $min: { nextAt: now, since: now }, $inc: { revision: 1 } })

  await RateCount.deleteMany({})
  await Lease.updateMany({}, { $min: { freeAt: new Date(), expectedAt: new Date() } })
}
