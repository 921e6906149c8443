import { schedulesReminders, setDeviceReminders } from '@/platform/deviceReminders'
import { notificationCentre } from '@/platform/push/centre'
import { reminderService } from '@/services/notificationService'

let running: Promise<unknown> = Promise.resolve()
let next: Promise<void> | undefined

const sync = async () => {
  next = undefined
  if (schedulesReminders && await notificationCentre.permission() === 'granted') {
    const { items } = await reminderService.upcoming()
    const scheduled = await setDeviceReminders('loans', items.map(({ id, at, message }) => ({ id, at: new Date(at), title: message.title, body: message.body, data: message.data })))
    await reminderService.markScheduled(items.map(({ id }) => id).filter((id) => scheduled.includes(id)))
  }
}

/** Has the device schedule the loans' reminders as they now stand. Calls made during a run share the one run after it. */
export const syncReminders = () => {
  next ??= running.then(sync)
  running = next.catch(() => {})
  return next
}
