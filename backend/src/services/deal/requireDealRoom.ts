import { Refusal } from '@slr/contract'
import { hasRoom, planLimits } from '@slr/rules'
import { Deal } from '@/models/Deal'
import { defineLookup, type Tx } from '@/models/transaction'
import type { UserRecord } from '@/models/User'

export const activeDealsOf = defineLookup(Deal, {
  filter: (userIds: string[]) => ({ activeFor: { $in: userIds } }),
  belongs: ({ activeFor }, userId) => activeFor.includes(userId),
  fields: ['activeFor'],
})

export const lockNewDealsOf = (tx: Tx, userId: string) => tx.lock(`deals:${userId}`)

/** Call before adding a person to a deal's `activeFor` by their own act. It holds under concurrent requests. */
export const requireDealRoom = async (tx: Tx, { _id, plan }: UserRecord) => {
  const limit = planLimits[plan].deals
  if (!hasRoom(plan, 'deals', (await activeDealsOf(_id, tx)).length)) {
    throw new Refusal('plan_limit', 'deal_limit', { values: { kind: 'deals', limit } })
  }
  lockNewDealsOf(tx, _id)
}
