import { whoIsTold } from '@slr/rules'
import type { DealRecord } from '@/models/Deal'
import type { EventRecord } from '@/models/Event'
import type { Tx } from '@/models/transaction'
import { otherParty } from '@/services/deal/findDeal'
import { replanAfterEvent } from '@/services/reminder/replan'
import { tellPerson } from './tellPerson'

/** Queues what an event causes: a notification for each party who is told, and a fresh look at a loan's reminders. */
export const notifyEvent = async (tx: Tx, deal: DealRecord, event: EventRecord) => {
  const { amountMinor = deal.headline.amountMinor, currency = deal.headline.currency } = event.data
  const { title } = deal.headline
  for (const userId of whoIsTold(deal.parties, event.actorId)) {
    const isRequest = event.type === 'loan_offered' && deal.turns.some(({ turn }) => turn === 'review_loan_request')
    await tellPerson(tx, {
      userId,
      type: isRequest ? 'loan_requested' : event.type,
      refId: deal._id,
      dealKind: deal.kind,
      otherId: otherParty(deal, userId),
      details: { amountMinor, currency, ...title && { text: title }, ...!deal.waitingFor.includes(userId) && { nothingToDo: true } },
    })
  }
  replanAfterEvent(tx, deal, event)
}
