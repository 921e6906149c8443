import { schedulesReminders, setDeviceReminders } from '@/platform/deviceReminders'
import { notificationCentre } from '@/platform/push/centre'
import { reminderService } from '@/services/notificationService'
import { useSession } from '../session'

let running: Promise<unknown> = Promise.resolve()
let next: Promise<void> | undefined

const sync = async () => {
  next = undefined
  const accountId = useSession.getState().user?.id
  if (!accountId || !schedulesReminders || await notificationCentre.permission() !== 'granted') {
    return
  }
  const { items } = await reminderService.upcoming()
  // The answer can come after a sign-out has cleared the device.
  if (accountId === useSession.getState().user?.id) {
    const reminders = items.map(({ id, at, message: { title, body, data } }) => ({ id, at: new Date(at), title, body, data }))
    const scheduled = await setDeviceReminders('loans', reminders)
    await reminderService.markScheduled(items.map(({ id }) => id).filter((id) => scheduled.includes(id)))
  }
}

/** Has the device schedule the reminders of loans and rentals as they now stand. Calls made during a run share the one run after it. */
export const syncReminders = () => {
  next ??= running.then(sync)
  running = next.catch(() => {})
  return next
}
