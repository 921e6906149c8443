import { safetyApi } from '@slr/contract'
import * as safetyController from '@/controllers/safetyController'
import { defineLimit } from '@/utils/rateLimit'
import { route } from './route'

const reports = defineLimit({ name: 'reports', points: 30, seconds: 24 * 3600 })
const blocks = defineLimit({ name: 'blocks', points: 200, seconds: 24 * 3600 })

export const safetyRoutes = [
  route(safetyApi.report, safetyController.report, { limit: ({ user }) => reports(user._id) }),
  route(safetyApi.blocks, safetyController.blocks),
  route(safetyApi.isBlocked, safetyController.isBlocked),
  route(safetyApi.block, safetyController.block, { limit: ({ user }) => blocks(user._id) }),
  route(safetyApi.unblock, safetyController.unblock),
]
