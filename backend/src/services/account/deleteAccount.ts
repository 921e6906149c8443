import { setTimeout as sleep } from 'node:timers/promises'
import { transact } from '@/models/transaction'
import { spendSignInLink } from '@/services/auth/emailLinks'
import { findByEmail } from '@/services/user/directory'
import { closeAccount } from './closeAccount'
import { eraseAccount } from './eraseAccount'

const LONGEST_WAIT_MS = 8000

/** Most accounts are erased by the time of the answer. A very large one goes on after it. */
const eraseBeforeAnswering = (userId: string) => Promise.race([eraseAccount(userId), sleep(LONGEST_WAIT_MS, undefined, { ref: false })])

export const deleteAccount = async (userId: string) => {
  const blank = await transact((tx) => closeAccount(tx, userId))
  await eraseBeforeAnswering(userId)
  return blank
}

/** Deletes the account of the address that a mailed link proves. Gives false if that address has none. */
export const deleteAccountByLink = async (token: string) => {
  const blank = await transact(async (tx) => {
    const user = await findByEmail(tx, await spendSignInLink(tx, token))
    return user && closeAccount(tx, user._id)
  })
  if (blank) {
    await eraseBeforeAnswering(blank._id)
  }
  return Boolean(blank)
}
