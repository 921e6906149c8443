import { lazyScreen } from '../lazyScreen'
import type { Routes } from '../types'

export type TrackerParams = {
  Tracker: undefined
  TrackerItem: { id?: string } | undefined
  TrackerArchive: undefined
  TrackerBackup: undefined
}

export const trackerRoutes: Routes<TrackerParams> = {
  Tracker: { path: 'tracker', screen: lazyScreen(() => import('@/screens/tracker/TrackerScreen')) },
  TrackerItem: { path: 'tracker/item', screen: lazyScreen(() => import('@/screens/tracker/TrackerItemScreen')) },
  TrackerArchive: { path: 'tracker/archive', screen: lazyScreen(() => import('@/screens/tracker/TrackerArchiveScreen')) },
  TrackerBackup: { path: 'tracker/backup', screen: lazyScreen(() => import('@/screens/tracker/TrackerBackupScreen')) },
}
