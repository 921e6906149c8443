import { randomInt } from 'node:crypto'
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

// A request to a person takes one of these locks and their suspension takes all, so that requests seldom collide with each other.
const LANES = 32
const newDealsWith = (userId: string, lane = randomInt(LANES)) => `deals-with:${userId}:${lane}`

export const lockNewDealsOf = (tx: Tx, userId: string) => tx.lock(newDealsOf(userId))

export const lockNewDealsWith = (tx: Tx, userId: string) => {
  for (let lane = 0; lane < LANES; lane++) {
    tx.lock(newDealsWith(userId, lane))
  }
}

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

/** Refuses someone who opens or joins a deal under a block or either party's suspension, even one of the same moment. */
export const admitParty = async (tx: Tx, userId: string, parties: string[]) => {
  await Promise.all(parties.map((id) => lockAhead(tx, id === userId ? newDealsOf(id) : newDealsWith(id))))
  await assertMayOpenDeal(userId, parties)
}

export const admitNewDeal = async (tx: Tx, creator: UserRecord, parties: string[]) => {
  await admitParty(tx, creator._id, parties)
  await checkRoom(creator)
}
