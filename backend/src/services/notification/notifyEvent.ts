import { whoIsTold } from '@slr/rules'
import type { DealRecord } from '@/models/Deal'
import type { EventRecord } from '@/models/Event'
import type { Tx } from '@/models/transaction'
import { otherParty } from '@/services/deal/findDeal'
import { replanAfterEvent } from '@/services/reminder/replan'
import { tellPerson } from './tellPerson'

/** Queues what an event causes: a notification for each party who is told, and a fresh look at the deal's reminders. */
export const notifyEvent = async (tx: Tx, deal: DealRecord, event: EventRecord) => {
  const { title, amountMinor: wholeMinor } = deal.headline
  // In a nudge, the deal's whole sum would read as a demand for it.
  const { amountMinor = event.type === 'nudged' ? undefined : wholeMinor, currency = deal.headline.currency } = event.data
  const details = { currency, ...amountMinor !== undefined && { amountMinor }, ...title && { text: title } }
  for (const userId of whoIsTold(deal.parties, event.actorId)) {
    const isRequest = event.type === 'loan_offered' && deal.turns.some(({ turn }) => turn === 'review_loan_request')
    await tellPerson(tx, {
      userId,
      type: isRequest ? 'loan_requested' : event.type,
      refId: deal._id,
      dealKind: deal.kind,
      otherId: otherParty(deal, userId),
      details: deal.waitingFor.includes(userId) ? details : { ...details, nothingToDo: true },
    })
  }
  replanAfterEvent(tx, deal, event)
}
