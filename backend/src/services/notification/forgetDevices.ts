import { Device } from '@/models/Device'
import type { SessionRecord } from '@/models/Session'
import { lookupBy, type Tx } from '@/models/transaction'
import { removeTokens } from './devices'

export const devicesOf = lookupBy(Device, 'userId')

/** Removes the push tokens of a session that is ending. */
export const forgetDevices = async (tx: Tx, { _id, userId }: SessionRecord) => {
  const devices = (await devicesOf(userId, tx)).filter(({ sessionId }) => sessionId === _id)
  await removeTokens(tx, userId, devices.map(({ token }) => token))
}
