import { isDeepStrictEqual } from 'node:util'
import { dealKindSchema, NO_PAY_TO_ID, Refusal, type PayToChange } from '@slr/contract'
import { Deal } from '@/models/Deal'
import { PayTo } from '@/models/PayTo'
import { readIn, type Tx } from '@/models/transaction'
import { otherParty } from '@/services/deal/findDeal'
import { recordEvent } from '@/services/deal/recordEvent'
import { newId } from '@/utils/tokens'
import { hasAgreedToPay, readPayToVersions } from './readPayTo'

const VERSIONS_KEPT = 5

/**
 * Replaces a person's details.
 * Changed bank details are how people get robbed, so every deal that pays them records it and tells the payer.
 */
export const changePayTo = async (tx: Tx, userId: string, { lines, replaces }: PayToChange) => {
  const earlier = await readPayToVersions(userId, tx)
  const [current] = earlier
  if (isDeepStrictEqual(lines, current?.lines ?? [])) {
    return current
  }
  if (replaces && replaces !== (current?.id ?? NO_PAY_TO_ID)) {
    throw new Refusal('stale_terms', 'pay_to_changed_elsewhere')
  }
  const version = { id: newId(), lines, at: tx.now }
  tx.update(PayTo, { _id: userId }, { $set: { versions: [version, ...earlier].slice(0, VERSIONS_KEPT) } }, { upsert: true })

  const deals = await readIn(tx, Deal.find({ parties: userId, kind: { $in: dealKindSchema.options }, open: true }).lean())
  for (const deal of deals) {
    const payerId = otherParty(deal, userId)
    if (payerId && hasAgreedToPay(deal, payerId)) {
      await recordEvent(tx, deal, 'pay_to_changed', userId)
    }
  }
  return version
}

export const erasePayTo = (tx: Tx, userId: string) => tx.remove(PayTo, { _id: userId })
