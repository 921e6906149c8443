import { Refusal } from '@slr/contract'
import { hasRoom, planLimits } from '@slr/rules'
import { Deal } from '@/models/Deal'
import { defineLookup, lockAhead, type Tx } from '@/models/transaction'
import type { UserRecord } from '@/models/User'
import { assertMayOpenDeal } from '@/services/safety/blocks'

export const activeDealsOf = defineLookup(Deal, {
  filter: (userIds: string[]) => ({ activeFor: { $in: userIds } }),
  belongs: ({ activeFor }, userId) => activeFor.includes(userId),
  fields: ['activeFor'],
})

const newDealsOf = (userId: string) => `deals:${userId}`

export const lockNewDealsOf = (tx: Tx, userId: string) => tx.lock(newDealsOf(userId))

const checkRoom = async ({ _id, plan }: UserRecord) => {
  if (!hasRoom(plan, 'deals', (await activeDealsOf(_id)).length)) {
    throw new Refusal('plan_limit', 'deal_limit', { values: { kind: 'deals', limit: planLimits[plan].deals } })
  }
}

/** Call before adding a person to a deal's `activeFor` by their own act. It holds under concurrent requests. */
export const requireDealRoom = async (tx: Tx, user: UserRecord) => {
  await lockAhead(tx, newDealsOf(user._id))
  await checkRoom(user)
}

/** Refuses someone who opens or joins a deal under a block or a suspension, even one of the same moment. */
export const admitParty = async (tx: Tx, userId: string, parties: string[]) => {
  await lockAhead(tx, newDealsOf(userId))
  await assertMayOpenDeal(userId, parties)
}

export const admitNewDeal = async (tx: Tx, creator: UserRecord, parties: string[]) => {
  await admitParty(tx, creator._id, parties)
  await checkRoom(creator)
}
