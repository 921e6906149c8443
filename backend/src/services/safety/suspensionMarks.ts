import { createHmac, randomBytes } from 'node:crypto'
import { deriveKey } from '@/config/secretKey'
import { Identity } from '@/models/Identity'
import { Meta } from '@/models/Meta'
import { SuspensionMark } from '@/models/SuspensionMark'
import { readById, readIn, type Tx } from '@/models/transaction'
import type { UserRecord } from '@/models/User'
import { mailboxOf } from '@/utils/mailbox'
import { seal, unseal } from '@/utils/tokens'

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

/** Lets a suspension outlive an account that is about to be deleted, without keeping its address. */
export const keepSuspension = async (tx: Tx, { _id: userId, email, suspendedAt }: UserRecord) => {
  if (!suspendedAt) {
    return
  }
  const identities = await readIn(tx, Identity.find({ userId }, '_id').lean())
  const key = await readKey(tx) ?? createKey(tx)
  for (const wayIn of [...email ? [mailboxOf(email)] : [], ...identities.map(({ _id }) => _id)]) {
    tx.update(SuspensionMark, { _id: markOf(key, wayIn) }, { $set: { userId, suspendedAt } }, { upsert: true })
  }
}

/** Since when a new account is suspended, if it has the address or the identity of one that was. */
export const inheritSuspension = async (tx: Tx, userId: string, waysIn: (string | undefined)[]) => {
  const key = await readKey(tx)
  const marks = await Promise.all(waysIn.map((wayIn) => (key && wayIn ? readById(SuspensionMark, markOf(key, wayIn), tx) : undefined)))
  const mark = marks.find(Boolean)
  if (mark) {
    tx.update(SuspensionMark, { userId: mark.userId }, { $set: { userId } }, { many: true })
  }
  return mark?.suspendedAt
}

export const forgetSuspension = (tx: Tx, userId: string) => tx.remove(SuspensionMark, { userId })
