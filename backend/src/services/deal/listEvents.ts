import type { DealKind, PageQuery } from '@slr/contract'
import { Event } from '@/models/Event'
import { beforeId, toPage } from '@/utils/paging'
import { findDeal } from './findDeal'

export const listEvents = async (kind: DealKind, refId: string, userId: string, { cursor, limit }: PageQuery) => {
  await findDeal(refId, userId, { kind })
  const events = await Event.find({ refId, ...beforeId(cursor) }).sort({ _id: -1 }).limit(limit + 1).lean()
  return toPage(events, limit, (event) => event._id)
}
