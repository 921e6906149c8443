import type { Language } from '@slr/lang'
import type { Tx } from '@/models/transaction'
import { User, type UserRecord } from '@/models/User'
import { inheritSuspension } from '@/services/safety/suspensionMarks'
import { newId } from '@/utils/tokens'
import { findByEmail } from './directory'

type NewUser = Pick<UserRecord, 'email' | 'language'> & Partial<UserRecord>

export const createUser = (tx: Tx, fields: NewUser) => {
  const user: UserRecord = {
    _id: newId(),
    displayName: '',
    plan: 'free',
    reviewer: false,
    pushTokens: [],
    timeZone: 'UTC',
    createdAt: tx.now,
    ...fields,
  }
  tx.insert(User, user)
  return user
}

/** The account of someone who signs in for the first time. Deleting a suspended account gives no fresh start. */
export const admitUser = async (tx: Tx, fields: NewUser, identityId?: string) => {
  const _id = newId()
  return createUser(tx, { ...fields, _id, suspendedAt: await inheritSuspension(tx, _id, [fields.email, identityId]) })
}

/** The account of a stored spelling of an address that has been proven, made on first use. */
export const accountForEmail = async (tx: Tx, email: string, language: Language) =>
  await findByEmail(tx, email) ?? admitUser(tx, { email, language })
