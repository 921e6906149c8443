import type { Routes } from '../types'

export type TrackerParams = {
  Tracker: undefined
}

export const trackerRoutes: Routes<TrackerParams> = {}
