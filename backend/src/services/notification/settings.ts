import { Refusal, type NotificationChanges, type NotificationSettings } from '@slr/contract'
import { planLimits, settingsInForce } from '@slr/rules'
import { Notification } from '@/models/Notification'
import type { Tx } from '@/models/transaction'
import type { UserRecord } from '@/models/User'
import { announce } from '@/realtime/announce'
import { findDeal } from '@/services/deal/findDeal'
import { replanRemindersOf } from '@/services/reminder/replan'
import { readUser, saveUser } from '@/services/user/directory'
import { openPushRoutes } from './pushRoutes'

// Well above the deals that one person can have open, so only long-closed ones fall off.
const MAX_MUTES = 200

const save = (tx: Tx, user: UserRecord, changes: Partial<NotificationSettings>) => {
  const { notifications } = saveUser(tx, user, { notifications: { ...user.notifications, ...changes } })
  announce(tx, [user._id], { type: 'settings' })
  return settingsInForce(notifications, user.plan)
}

/** Has what was waiting for the old quiet hours to end looked at again. */
const releaseHeld = (tx: Tx, userId: string) => [...openPushRoutes(), 'email'].forEach((route) => tx.update(
  Notification,
  { userId, [`${route}.dueAt`]: { $gt: tx.now }, [`${route}.holder`]: { $exists: false } },
  { $set: { [`${route}.dueAt`]: tx.now } },
  { many: true },
))

export const changeSettings = async (tx: Tx, userId: string, changes: NotificationChanges) => {
  const user = await readUser(userId, tx)
  if (changes.reminderTiming) {
    if (!planLimits[user.plan].reminderManagement) {
      throw new Refusal('plan_limit', 'reminder_timing_pro', { values: { kind: 'reminderManagement', limit: 0 } })
    }
    replanRemindersOf(tx, userId)
  }
  if (changes.quietHours !== undefined) {
    releaseHeld(tx, userId)
  }
  return save(tx, user, changes)
}

export const setMuted = async (tx: Tx, userId: string, refId: string, muted: boolean) => {
  await findDeal(refId, userId, { tx })
  const user = await readUser(userId, tx)
  const others = user.notifications?.mutedRefIds?.filter((id) => id !== refId) ?? []
  return save(tx, user, { mutedRefIds: muted ? [...others, refId].slice(-MAX_MUTES) : others })
}

/** Reminders and quiet hours follow the person's clock, on their other devices too. */
export const onTimeZoneChange = (tx: Tx, userId: string) => {
  replanRemindersOf(tx, userId)
  releaseHeld(tx, userId)
  announce(tx, [userId], { type: 'settings' })
}
