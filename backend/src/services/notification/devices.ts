import { invalidField, type PushPlatform } from '@slr/contract'
import { settings } from '@/config/env'
import { isAllowedEndpoint, readSubscription } from '@/gateways/push/webPush'
import { Device, type DeviceRecord } from '@/models/Device'
import { readById, transact, type Tx } from '@/models/transaction'
import type { UserRecord } from '@/models/User'
import { readUser, saveUser } from '@/services/user/directory'
import { digest } from '@/utils/tokens'
import { markShown } from './history'
import { openPushRoutes, routeOfToken } from './pushRoutes'

const MAX_DEVICES = 20

/** The one spelling of a subscription, so that it cannot be registered twice. */
const checkedSubscription = (token: string) => {
  const subscription = readSubscription(token)
  if (!subscription) {
    throw invalidField('token', 'push_subscription_invalid')
  }
  if (!isAllowedEndpoint(subscription.endpoint)) {
    throw invalidField('token', 'push_address_private')
  }
  return JSON.stringify(subscription)
}

export const removeTokens = async (tx: Tx, userId: string, tokens: string[]) => {
  if (tokens.length > 0) {
    const user = await readUser(userId, tx)
    tx.remove(Device, { _id: { $in: tokens.map(digest) }, userId })
    saveUser(tx, user, { pushTokens: user.pushTokens.filter((token) => !tokens.includes(token)) })
  }
}

/** Gives a token to this session, taking it from whoever registered it before. */
export const registerDevice = async (tx: Tx, userId: string, sessionId: string, given: { token: string, platform: PushPlatform }) => {
  const token = routeOfToken(given.token) === 'web' ? checkedSubscription(given.token) : given.token
  const _id = digest(token)
  const known = await readById(Device, _id, tx)
  const user = await readUser(userId, tx)
  if (known?.sessionId === sessionId) {
    return user
  }
  if (known && known.userId !== userId) {
    await removeTokens(tx, known.userId, [token])
  }
  const tokens = [...user.pushTokens.filter((other) => other !== token), token]
  tx.remove(Device, { _id: { $in: [token, ...tokens.slice(0, -MAX_DEVICES)].map(digest) } })
  tx.insert(Device, { _id, userId, sessionId, token, platform: given.platform })
  return saveUser(tx, user, { pushTokens: tokens.slice(-MAX_DEVICES) })
}

/** Which routes can bring news to a session's device while the app is closed. */
export const readReach = async ({ _id: userId, email }: UserRecord, sessionId: string) => {
  const tokens = await Device.distinct('token', { userId, sessionId })
  return { push: openPushRoutes().some((route) => tokens.map(routeOfToken).includes(route)), email: !!settings.SMTP_URL && !!email }
}

export const dropDeadDevice = ({ userId, token }: DeviceRecord) => transact((tx) => removeTokens(tx, userId, [token]))

export const markScheduled = (tx: Tx, userId: string, sessionId: string, reminderIds: string[]) => {
  tx.update(Device, { userId, sessionId }, { $set: { reminderIds } }, { many: true })
  // Those that quiet hours are holding have their notification already.
  markShown(tx, userId, sessionId, reminderIds)
}
