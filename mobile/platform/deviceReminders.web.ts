import type { DeviceReminder, ReminderSource } from './deviceReminders'

/** A browser cannot schedule a notification. A loan's reminders reach it from the server. */
export const schedulesReminders: boolean = false

export const setDeviceReminders = async (_source: ReminderSource, _reminders: DeviceReminder[]): Promise<string[]> => []

export const topUpDeviceReminders = async (): Promise<unknown> => undefined

export const clearDeviceReminders = async (): Promise<unknown> => undefined
