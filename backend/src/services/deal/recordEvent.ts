import type { EventData, EventType } from '@slr/contract'
import type { DealRecord } from '@/models/Deal'
import { Event, type EventRecord } from '@/models/Event'
import type { Tx } from '@/models/transaction'
import { notifyEvent } from '@/services/notification/notifyEvent'
import { newId } from '@/utils/tokens'
import { limitRequests } from './limitRequests'

/** Adds a line to the history of a deal as just saved, with the notifications that it causes. */
export const recordEvent = async (tx: Tx, deal: DealRecord, type: EventType, actorId: string | null, data: EventData = {}) => {
  const event: EventRecord = { _id: newId(), refId: deal._id, parties: deal.parties, actorId, type, at: tx.now, data }
  await limitRequests(deal, event)
  tx.insert(Event, event)
  await notifyEvent(tx, deal, event)
}
