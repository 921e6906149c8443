import { Refusal } from '@slr/contract'
import { Deal } from '@/models/Deal'
import type { Tx } from '@/models/transaction'
import { announce } from '@/realtime/announce'
import { findDeal } from './findDeal'
import { behaviourOf } from './kinds'

/** It changes only this person's lists. The other party sees nothing of it, so the deal keeps its `updatedAt`. */
export const setHidden = async (tx: Tx, id: string, userId: string, hidden: boolean) => {
  const deal = await findDeal(id, userId, { tx })
  if (hidden && behaviourOf(deal.kind).isOpen(deal, tx.now)) {
    throw new Refusal('wrong_state')
  }
  tx.revise(Deal, id, hidden ? { $addToSet: { hiddenFor: userId } } : { $pull: { hiddenFor: userId } })
  announce(tx, [userId], { type: 'inbox', refId: id })
}

/** A hidden deal that opens again is listed again. */
export const notHiddenBy = (userId: string) => ({ $or: [{ open: true }, { hiddenFor: { $ne: userId } }] })
