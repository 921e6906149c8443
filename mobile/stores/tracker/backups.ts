import { z } from 'zod'
import { create } from 'zustand'
import { defineStored } from '@/platform/storage'

const historySchema = z.object({ savedAt: z.string().optional(), putOffAt: z.string().optional() })
type History = z.infer<typeof historySchema>

export const storedBackups = defineStored({ name: 'trackerBackups', schema: historySchema, empty: {} })

/** When the open Tracker was last backed up, and when its reminder was last put off. */
export const useBackups = create<History>(() => ({}))

export const loadBackups = async (accountId: string) => useBackups.setState(await storedBackups.read(accountId), true)

export const noteBackup = async (accountId: string, what: keyof History) => {
  useBackups.setState({ [what]: new Date().toISOString() })
  // A full store costs only an early reminder.
  await storedBackups.write(useBackups.getState(), accountId).catch(() => {})
}
