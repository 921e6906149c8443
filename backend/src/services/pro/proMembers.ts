import { z } from 'zod'
import { invalidField, type PageQuery } from '@slr/contract'
import type { Tx } from '@/models/transaction'
import { User } from '@/models/User'
import { recordAudit } from '@/services/audit/recordAudit'
import { findByUsername, readUser } from '@/services/user/directory'
import { readCursor, toPage } from '@/utils/paging'
import { changePlan } from './changePlan'

const position = z.string()

export const listProMembers = async (prefix: string, { cursor, limit }: PageQuery) => {
  const key = prefix.toLowerCase().replace(/^@/, '')
  const usernameKey = { $gte: key, $lt: `${key}{`, $gt: readCursor(cursor, position) ?? '' }
  return toPage(
    await User.find({ plan: 'pro', usernameKey })
      .sort({ usernameKey: 1 })
      .limit(limit + 1)
      .lean(),
    limit,
    (user) => user.usernameKey,
  )
}

/** A grant from the command line has no actor, so only the console's are audited. */
export const grantPro = async (tx: Tx, username: string, actorId?: string) => {
  const user = await findByUsername(username)
  if (!user) {
    throw invalidField('username', 'no_such_user')
  }
  if (actorId && user.plan === 'free') {
    recordAudit(tx, { action: 'pro_granted', actorId, personId: user._id, refId: user._id })
  }
  return changePlan(tx, user, 'pro')
}

export const endPro = async (tx: Tx, userId: string, actorId: string) => {
  const user = await readUser(userId, tx)
  if (user.plan === 'pro') {
    recordAudit(tx, { action: 'pro_ended', actorId, personId: userId, refId: userId })
  }
  return changePlan(tx, user, 'free')
}
