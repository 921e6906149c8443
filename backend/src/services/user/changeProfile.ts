import { invalidField, Refusal, type UserChanges } from '@slr/contract'
import { isTimeZone, passesForStaff } from '@slr/rules'
import { operatorSettings } from '@/config/operator'
import { readIn, type Tx } from '@/models/transaction'
import { User, type UserRecord } from '@/models/User'
import { onNameChange } from '@/services/badge/onNameChange'
import { onTimeZoneChange } from '@/services/notification/settings'
import { readUser, saveUser } from './directory'

const claimUsername = async (tx: Tx, user: UserRecord, username: string, acceptTerms = false) => {
  const usernameKey = username.toLowerCase()
  if (user.usernameKey === usernameKey) {
    return user
  }
  if (passesForStaff(username)) {
    throw new Refusal('username_taken', 'username_reserved', { field: 'username' })
  }
  if (await readIn(tx, User.exists({ usernameKey }))) {
    throw new Refusal('username_taken', 'username_taken', { field: 'username' })
  }
  // Agreements and statements name people by username, so it must always mean the same person.
  if (user.usernameKey) {
    throw invalidField('username', 'username_fixed')
  }
  if (!acceptTerms && (operatorSettings.TERMS_URL ?? operatorSettings.PRIVACY_URL)) {
    throw invalidField('acceptTerms', 'terms_needed')
  }
  return saveUser(tx, user, { username, usernameKey })
}

export const changeProfile = async (tx: Tx, userId: string, { username, acceptTerms, ...changes }: UserChanges) => {
  if (changes.timeZone && !isTimeZone(changes.timeZone)) {
    throw invalidField('timeZone', 'bad_time_zone')
  }
  const before = await readUser(userId, tx)
  const named = username ? await claimUsername(tx, before, username, acceptTerms) : before
  const user = saveUser(tx, named, { ...changes, ...acceptTerms && { termsAcceptedAt: before.termsAcceptedAt ?? tx.now } })
  if (user.timeZone !== before.timeZone) {
    onTimeZoneChange(tx, userId)
  }
  return user.displayName === before.displayName ? user : onNameChange(tx, user)
}
