import { LRUCache } from 'lru-cache'
import { invalidField, Refusal, type PageQuery } from '@slr/contract'
import { Block, type BlockRecord } from '@/models/Block'
import { defineLookup, readById, type Tx } from '@/models/transaction'
import { onChange, onGap, onInsert } from '@/realtime/changes'
import { readUser } from '@/services/user/directory'
import { MINUTE } from '@/utils/clock'
import { beforeTime, toPage } from '@/utils/paging'

const blockId = (blockerId: string, blockedId: string) => `${blockerId}:${blockedId}`

// Browse asks on every request. Promises are kept, so that a change during a read drops that read too.
const known = new LRUCache<string, Promise<string[]>>({ max: 20_000, ttl: 5 * MINUTE })
const forget = (id: string) => id.split(':').forEach((userId) => known.delete(userId))
onInsert(Block, ({ _id }) => forget(_id))
onChange(Block, forget)
onGap(() => known.clear())

const involving = (userId: string | { $in: string[] }) => ({ $or: [{ blockerId: userId }, { blockedId: userId }] })

const blocksOf = defineLookup(Block, {
  filter: (userIds: string[]) => involving({ $in: userIds }),
  belongs: ({ blockerId, blockedId }, userId) => blockerId === userId || blockedId === userId,
})

const readBlockedIds = async (userId: string) =>
  (await blocksOf(userId)).map(({ blockerId, blockedId }) => (blockerId === userId ? blockedId : blockerId))

/** Everyone whom this person has blocked or is blocked by. */
export const blockedIdsFor = (userId: string) => {
  let ids = known.get(userId)
  if (!ids) {
    ids = readBlockedIds(userId)
    known.set(userId, ids)
    ids.catch(() => known.delete(userId))
  }
  return ids
}

export const hasBlocked = async (blockerId: string, blockedId: string) => await readById(Block, blockId(blockerId, blockedId)) !== undefined

/** Refuses a new request between two people if either has blocked the other, without saying which. */
export const assertNotBlocked = async (one: string, other: string) => {
  if ((await blockedIdsFor(one)).includes(other)) {
    throw new Refusal('forbidden', 'cannot_reach')
  }
}

/** Asks the database, where the earlier checks asked memory, so that no new deal slips past a measure of the same moment. */
export const assertMayOpenDeal = async (creatorId: string, parties: string[]) => {
  const suspended = (await Promise.all(parties.map((id) => readUser(id)))).filter(({ suspendedAt }) => suspendedAt)
  if (suspended.some(({ _id }) => _id === creatorId)) {
    throw new Refusal('forbidden', 'suspended')
  }
  if (suspended.length > 0 || (parties.length > 1 && (await readBlockedIds(creatorId)).some((id) => parties.includes(id)))) {
    throw new Refusal('forbidden', 'cannot_reach')
  }
}

/** A block bars from a deal what a suspension does: the moves that ask for something new, or agree to it. */
export const assertNoBlockOn = async ({ parties: [one, other] }: { parties: string[] }) => one && other && assertNotBlocked(one, other)

export const blockPerson = async (tx: Tx, blockerId: string, blockedId: string) => {
  if (blockerId === blockedId) {
    throw invalidField('userId', 'is_yourself')
  }
  await readUser(blockedId, tx)
  const _id = blockId(blockerId, blockedId)
  const block: BlockRecord = await readById(Block, _id, tx) ?? { _id, blockerId, blockedId, createdAt: tx.now }
  tx.update(Block, { _id }, { $setOnInsert: block }, { upsert: true })
  tx.afterCommit(() => forget(_id))
  return block
}

export const unblockPerson = (tx: Tx, blockerId: string, blockedId: string) => {
  const _id = blockId(blockerId, blockedId)
  tx.remove(Block, { _id })
  tx.afterCommit(() => forget(_id))
}

export const listBlocks = async (blockerId: string, { cursor, limit }: PageQuery) => {
  const blocks = await Block.find({ blockerId, ...beforeTime('createdAt', cursor) })
    .sort({ createdAt: -1, _id: -1 })
    .limit(limit + 1)
    .lean()
  return toPage(blocks, limit, ({ createdAt, _id }) => [createdAt, _id])
}

export const eraseBlocks = (tx: Tx, userId: string) => tx.remove(Block, involving(userId))
