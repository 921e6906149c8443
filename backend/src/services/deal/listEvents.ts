import type { DealKind, PageQuery } from '@slr/contract'
import { Event, type EventRecord } from '@/models/Event'
import { readRows } from '@/models/readRows'
import { beforeId, toPage } from '@/utils/paging'
import { findDeal } from './findDeal'

export const listEvents = async (kind: DealKind, refId: string, userId: string, { cursor, limit }: PageQuery) => {
  await findDeal(refId, userId, { kind })
  const events = await readRows<EventRecord>(Event, { refId, ...beforeId(cursor) }, { sort: { _id: -1 }, limit: limit + 1 })
  return toPage(events, limit, (event) => event._id)
}
