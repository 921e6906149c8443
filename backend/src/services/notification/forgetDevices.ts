import { Device } from '@/models/Device'
import type { SessionRecord } from '@/models/Session'
import { readIn, type Tx } from '@/models/transaction'
import { removeTokens } from './devices'

/** Removes the push tokens of a session that is ending. */
export const forgetDevices = async (tx: Tx, { _id, userId }: SessionRecord) => {
  const devices = await readIn(tx, Device.find({ userId, sessionId: _id }).lean())
  await removeTokens(tx, userId, devices.map(({ token }) => token))
}
