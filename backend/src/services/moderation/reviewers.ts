import { readIn, transact } from '@/models/transaction'
import { User } from '@/models/User'
import { accountForEmail } from '@/services/user/createUser'
import { saveUser } from '@/services/user/directory'

/** Makes the account if it is new, so that a reviewer's first sign-in opens the console. */
export const grantReviewer = (email: string) =>
  transact(async (tx) => saveUser(tx, await accountForEmail(tx, email, 'en'), { reviewer: true }))

/** Returns whether the address had the role. */
export const removeReviewer = (email: string) => transact(async (tx) => {
  const user = await readIn(tx, User.findOne({ email, reviewer: true }).lean())
  return user !== null && !saveUser(tx, user, { reviewer: false }).reviewer
})
