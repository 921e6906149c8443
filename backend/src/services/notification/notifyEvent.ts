import type { DealRecord } from '@/models/Deal'
import type { EventRecord } from '@/models/Event'
import type { Tx } from '@/models/transaction'

export const notifyEvent = async (_tx: Tx, _deal: DealRecord, _event: EventRecord) => {}
