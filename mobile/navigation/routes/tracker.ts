import type { Routes } from '../types'

export type TrackerParams = {
  Tracker: undefined
  TrackerItem: { id?: string } | undefined
  TrackerDebt: { id: string }
  TrackerArchive: undefined
  TrackerBackup: undefined
}

export const trackerRoutes: Routes<TrackerParams> = {
  Tracker: { path: 'tracker' },
  TrackerItem: { path: 'tracker/item' },
  TrackerDebt: { path: 'tracker/debts/:id' },
  TrackerArchive: { path: 'tracker/archive' },
  TrackerBackup: { path: 'tracker/backup' },
}
