import { errorFacts, logger } from '@/config/logger'
import { Deal } from '@/models/Deal'
import { readIn, transact } from '@/models/transaction'
import { announce } from '@/realtime/announce'
import { clock } from '@/utils/clock'
import { behaviourOf } from './kinds'

const wakeDeal = (id: string) => transact(async (tx) => {
  const deal = await readIn(tx, Deal.findOne({ _id: id, wakeAt: { $lte: tx.now } }).lean())
  if (deal) {
    await behaviourOf(deal.kind).wake(tx, deal)
    announce(tx, deal.parties, { type: 'inbox', refId: id })
  }
})

/** Applies what time has changed. It reads only the deals that are due. */
export const wakeDeals = () => Deal.find({ wakeAt: { $lte: clock.now() } }, { _id: 1 }).lean().cursor().eachAsync(
  ({ _id }) => wakeDeal(_id).catch((error: unknown) => logger.error('A deal did not wake', { dealId: _id, ...errorFacts(error) })),
  { parallel: 4 },
)
