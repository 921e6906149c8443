import * as Notifications from 'expo-notifications'
import { z } from 'zod'
import { deviceReminderLimit, type PushData } from '@slr/contract'
import { CHANNEL_ID } from './push/channel'
import { inTime } from './inTime'
import { defineStored } from './storage'

/** Enough to top up from for as long as the app may stay closed. */
const KEPT_PER_SOURCE = 4 * deviceReminderLimit

/** Android fires an alarm when it suits the battery: within the hour, or the day for an app that is rarely used. */
const LONGEST_DELAY_MS = 24 * 3_600_000

export type ReminderSource = 'loans' | 'tracker'

export interface DeviceReminder {
  id: string
  at: Date
  title: string
  body: string
  /** Where a tap leads. Without it, to the Tracker. */
  data?: PushData
}

const waitingSchema = z.array(
  z.object({ id: z.string(), at: z.number(), title: z.string(), body: z.string(), data: z.record(z.string(), z.string()) }),
)
type Waiting = z.infer<typeof waitingSchema>

// On the device, so that a background run can top up from both sources.
const stored = defineStored({
  name: 'deviceReminders',
  schema: z.object({ loans: waitingSchema, tracker: waitingSchema }),
  empty: { loans: [], tracker: [] },
})

const nearest = (reminders: Waiting, limit: number) =>
  reminders
    .filter(({ at }) => at > Date.now())
    .sort((a, b) => a.at - b.at)
    .slice(0, limit)

const isRunningLate = (at: unknown) => typeof at === 'number' && at <= Date.now() && at > Date.now() - LONGEST_DELAY_MS

// A force-stop on Android cancels the alarms while the library still lists them, so each launch sets them anew.
let setSinceLaunch = false

const reconcile = async (all: Waiting) => {
  const wanted = (await Notifications.getPermissionsAsync()).granted ? nearest(all, deviceReminderLimit) : []
  const missing = new Map(wanted.map((reminder) => [reminder.id, reminder]))
  for (const { identifier, content } of await inTime(Notifications.getAllScheduledNotificationsAsync())) {
    const same = missing.get(identifier)
    if (setSinceLaunch && same && same.at === content.data?.at && same.title === content.title && same.body === content.body) {
      missing.delete(identifier)
    } else if (!isRunningLate(content.data?.at)) {
      await inTime(Notifications.cancelScheduledNotificationAsync(identifier))
    }
  }
  for (const { id, at, title, body, data } of missing.values()) {
    const scheduling = Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { ...data, at } },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL_ID },
    })
    // One that the system refuses stays missing, and must not cost the others their place.
    await inTime(scheduling.then(() => missing.delete(id), () => {}))
  }
  setSinceLaunch = true
  return wanted.map(({ id }) => id).filter((id) => !missing.has(id))
}

let lastChange: Promise<unknown> = Promise.resolve()

const inTurn = <Result>(work: () => Promise<Result>) => {
  const done = lastChange.then(work)
  lastChange = done.catch(() => {})
  return done
}

const change = (replacement: Partial<Record<ReminderSource, Waiting>>) => inTurn(async () => {
  const lists = { ...await stored.read(), ...replacement }
  await stored.write(lists)
  return reconcile([...lists.loans, ...lists.tracker])
})

export const schedulesReminders: boolean = true

/** Replaces one source's reminders. The nearest 64 of all sources go to the system, and the ids that it took are returned. */
export const setDeviceReminders = (source: ReminderSource, reminders: DeviceReminder[]): Promise<string[]> =>
  change({
    [source]: nearest(
      reminders.map(({ at, data, ...words }) => ({ ...words, at: at.getTime(), data: data ?? { screen: 'tracker', refId: source } })),
      KEPT_PER_SOURCE,
    ),
  })

/** Fills the places of reminders that have fired. It needs no network. */
export const topUpDeviceReminders = (): Promise<unknown> => change({})

/** Cancels all of them, also those that are running late. */
export const clearDeviceReminders = (): Promise<unknown> =>
  inTurn(() => Promise.all([stored.remove(), inTime(Notifications.cancelAllScheduledNotificationsAsync())]))
