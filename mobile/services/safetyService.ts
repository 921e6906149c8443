import { safetyApi, type NewReport } from '@slr/contract'
import { call } from './call'

export const safetyService = {
  report: (body: NewReport) => call(safetyApi.report, { body }),
  blocks: (cursor?: string) => call(safetyApi.blocks, { query: { cursor } }),
  isBlocked: (userId: string) => call(safetyApi.isBlocked, { params: { userId } }),
  block: (userId: string) => call(safetyApi.block, { params: { userId } }),
  unblock: (userId: string) => call(safetyApi.unblock, { params: { userId } }),
}
