import { createHmac, randomBytes } from 'node:crypto'
import { deriveKey } from '@/config/secretKey'
import { Identity } from '@/models/Identity'
import { Meta } from '@/models/Meta'
import { Report } from '@/models/Report'
import { SuspensionMark } from '@/models/SuspensionMark'
import { readById, readIn, type Tx } from '@/models/transaction'
import type { UserRecord } from '@/models/User'
import { mailboxOf } from '@/utils/mailbox'
import { seal, unseal } from '@/utils/tokens'
import { complaintsAbout } from './reportCopies'

// The hashes have a key of their own, sealed under the secret key, so that replacing that one leaves them valid.
const KEY_ID = 'suspensionKey'
const sealingKey = () => deriveKey('suspension key')

const readKey = async (tx: Tx) => {
  const stored = await readById(Meta, KEY_ID, tx)
  return stored && unseal(sealingKey(), Buffer.from(String(stored.value), 'base64'))
}

const createKey = (tx: Tx) => {
  const key = randomBytes(32)
  tx.insert(Meta, { _id: KEY_ID, value: seal(sealingKey(), key).toString('base64') })
  return key
}

const markOf = (key: Buffer, wayIn: string) => createHmac('sha256', key).update(wayIn).digest('base64url')

const isReported = (tx: Tx, userIds: string[]) => readIn(tx, Report.exists(complaintsAbout(userIds)))

const marksOf = (tx: Tx, userId: string) => readIn(tx, SuspensionMark.find({ userIds: userId }).lean())

/** Lets a suspension, or one that an open report may bring, outlive an account that is about to be deleted. It keeps no address. */
export const keepSuspension = async (tx: Tx, { _id: userId, email, suspendedAt }: UserRecord) => {
  if (!suspendedAt && !await isReported(tx, [userId])) {
    return
  }
  const identities = await readIn(tx, Identity.find({ userId }, '_id').lean())
  const key = await readKey(tx) ?? createKey(tx)
  const update = { $addToSet: { userIds: userId }, ...suspendedAt && { $set: { suspendedAt } } }
  for (const wayIn of [...email ? [mailboxOf(email)] : [], ...identities.map(({ _id }) => _id)]) {
    tx.update(SuspensionMark, { _id: markOf(key, wayIn) }, update, { upsert: true })
  }
}

/** Since when a new account is suspended, if it has the address or the identity of one that was. */
export const inheritSuspension = async (tx: Tx, userId: string, waysIn: (string | undefined)[]) => {
  const key = await readKey(tx)
  const marks = await Promise.all(waysIn.map((wayIn) => (key && wayIn ? readById(SuspensionMark, markOf(key, wayIn), tx) : undefined)))
  const earlierIds = marks.flatMap((mark) => mark?.userIds ?? [])
  if (earlierIds.length > 0) {
    tx.update(SuspensionMark, { userIds: { $in: earlierIds } }, { $addToSet: { userIds: userId } }, { many: true })
  }
  return marks.find((mark) => mark?.suspendedAt)?.suspendedAt
}

/** Suspends a deleted account's ways in, and gives the other accounts that have had them. */
export const suspendWaysIn = async (tx: Tx, userId: string) => {
  tx.update(SuspensionMark, { userIds: userId }, { $min: { suspendedAt: tx.now } }, { many: true })
  return [...new Set((await marksOf(tx, userId)).flatMap(({ userIds }) => userIds))].filter((id) => id !== userId)
}

export const forgetSuspension = (tx: Tx, userId: string) => tx.remove(SuspensionMark, { userIds: userId })

/** Forgets the ways in that only a report had kept, once none is open. */
export const forgetClearedWaysIn = async (tx: Tx, userId: string) => {
  for (const { _id, userIds } of await marksOf(tx, userId)) {
    if (!await isReported(tx, userIds)) {
      tx.remove(SuspensionMark, { _id, suspendedAt: { $exists: false } })
    }
  }
}
