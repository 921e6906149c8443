import { invalidField, Refusal } from '@slr/contract'
import { lookupBy, readById, setOrUnset, type Tx } from '@/models/transaction'
import { User, type UserRecord } from '@/models/User'
import { cacheRecords } from '@/realtime/recordCache'

const users = cacheRecords(User, 20_000)

/** People by id, from memory where possible. Deleted accounts are included. */
export const recallUsers = users.getMany
export const recallUser = users.get

/** A person as the database has them now, for a decision that must not lag. */
export const readUser = async (id: string, tx?: Tx) => {
  const user = await readById(User, id, tx)
  if (!user) {
    throw new Refusal('not_found')
  }
  return user
}

/** The one way to change a user. `undefined` removes a field. */
export const saveUser = (tx: Tx, user: UserRecord, changes: Partial<UserRecord>): UserRecord => {
  tx.update(User, { _id: user._id }, setOrUnset(Object.entries(changes)))
  users.forgetAfter(tx, user._id)
  return { ...user, ...changes }
}

/** Accounts that others can find and deal with. */
export const reachable = { deletedAt: { $exists: false }, suspendedAt: { $exists: false } }

const usersNamed = lookupBy(User, 'usernameKey', reachable)
const usersAt = lookupBy(User, 'email')

/** The accounts that share a mailbox with its own account, under other spellings. */
export const sharersOf = lookupBy(User, 'sharedMailbox')

/** The account of an address as it is stored. */
export const findByEmail = async (tx: Tx | undefined, email: string) => (await usersAt(email, tx)).at(0)

export const findByUsername = async (username: string) => (await usersNamed(username.toLowerCase())).at(0)

/** The person that someone named as the other party, or a refusal beside that field. */
export const findCounterparty = async (field: string, username: string, viewerId: string) => {
  const user = await findByUsername(username)
  if (!user || user._id === viewerId) {
    throw invalidField(field, user ? 'is_yourself' : 'no_such_user')
  }
  return user
}
