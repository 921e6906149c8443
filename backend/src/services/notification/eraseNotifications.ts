import { Device } from '@/models/Device'
import { Notification } from '@/models/Notification'
import { Reminder } from '@/models/Reminder'
import type { Tx } from '@/models/transaction'

/** Removes a person's devices, notifications and reminders. */
export const eraseNotifications = (tx: Tx, userId: string) => {
  tx.remove(Device, { userId })
  tx.remove(Notification, { userId })
  tx.remove(Reminder, { targetUserId: userId })
}
