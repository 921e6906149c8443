import type { Language } from '@slr/lang'
import type { Tx } from '@/models/transaction'
import { User, type UserRecord } from '@/models/User'
import { newId } from '@/utils/tokens'
import { findByEmail } from './directory'

export const createUser = (tx: Tx, fields: Pick<UserRecord, 'email' | 'language'> & Partial<UserRecord>) => {
  const user: UserRecord = { _id: newId(), displayName: '', plan: 'free', reviewer: false, pushTokens: [], timeZone: 'UTC', createdAt: tx.now, ...fields }
  tx.insert(User, user)
  return user
}

/** The account of a lower-case address that has been proven, made on first use. */
export const accountForEmail = async (tx: Tx, email: string, language: Language) =>
  await findByEmail(tx, email) ?? createUser(tx, { email, language })
