import mongoose from 'mongoose'
import { dealKindSchema } from '@slr/contract'
import { errorFacts, logger } from '@/config/logger'
import { Deal } from '@/models/Deal'
import { Erasure } from '@/models/Erasure'
import { readIn, Snapshot, transact, Tx } from '@/models/transaction'
import { eraseVerifications } from '@/services/badge/cases'
import { eraseChat } from '@/services/chat/eraseChat'
import { behaviourOf } from '@/services/deal/kinds'
import { recordEvent } from '@/services/deal/recordEvent'
import { eraseDocuments, eraseDueDocuments } from '@/services/document/eraseDocuments'
import { eraseListings } from '@/services/listing/deleteListing'
import { eraseNotifications } from '@/services/notification/eraseNotifications'
import { erasePayTo } from '@/services/payTo/changePayTo'
import { eraseCodeNotes } from '@/services/pro/upgradeCodes'
import { eraseSafety } from '@/services/safety/eraseSafety'
import { after, clock, MINUTE } from '@/utils/clock'
import { closeAccount } from './closeAccount'

const DEALS_AT_ONCE = 25

/** Longer than any request that was let in before the deletion can run. */
const SETTLING_TIME = 15 * MINUTE

/** Leaving closes a deal, or else marks a loan that goes on as `departed`. Gives true if there were any. */
const leaveSomeDeals = async (tx: Tx, userId: string) => {
  const deals = await readIn(tx, Deal.find({ parties: userId, kind: { $in: dealKindSchema.options }, open: true })
    .where('departed').exists(false).limit(DEALS_AT_ONCE).lean())
  for (const deal of deals) {
    await behaviourOf(deal.kind).leave(tx, deal, userId)
    await recordEvent(tx, deal, 'party_left', userId)
  }
  return deals.length > 0
}

/** These can outgrow a transaction, and need none, since they are safe to repeat. */
const eraseInBulk = (userId: string) => mongoose.connection.getClient().withSession(async (session) => {
  const writes = new Tx(new Snapshot(async () => session))
  for (const erase of [eraseChat, eraseVerifications, eraseNotifications, eraseCodeNotes, erasePayTo]) {
    erase(writes, userId)
  }
  eraseDocuments(writes, userId, await eraseSafety(writes, userId))
  await writes.flush()
  writes.followUps.forEach((followUp) => followUp())
})

/** Erases all that a closed account holds, in steps that are safe to repeat. Gives false if a fault left some for the next try. */
export const eraseAccount = async (userId: string) => {
  try {
    // Deals come first, since leaving one can free a listing or add a notification.
    let more = true
    while (more) {
      more = await transact(async (tx) => await leaveSomeDeals(tx, userId) || eraseListings(tx, userId).then(() => false))
    }
    await eraseInBulk(userId)
    await eraseDueDocuments()
    return true
  } catch (error) {
    logger.error('A deleted account was not fully erased, and will be tried again', errorFacts(error))
    return false
  }
}

/** Finishes deletions that were cut short, and takes back what a request that raced with one has added since. */
export const finishErasures = async () => {
  for await (const { _id, deletedAt } of Erasure.find().lean().cursor()) {
    const settled = after(deletedAt, SETTLING_TIME) < clock.now()
    await transact((tx) => closeAccount(tx, _id))
    if (await eraseAccount(_id) && settled) {
      await Erasure.deleteOne({ _id })
    }
  }
}
