import type { Routes } from '../types'

export type TrackerParams = {
  Tracker: undefined
  TrackerItem: { id?: string } | undefined
  TrackerArchive: undefined
  TrackerBackup: undefined
}

export const trackerRoutes: Routes<TrackerParams> = {
  Tracker: { path: 'tracker' },
  TrackerItem: { path: 'tracker/item' },
  TrackerArchive: { path: 'tracker/archive' },
  TrackerBackup: { path: 'tracker/backup' },
}
