import type { SessionRecord } from '@/models/Session'
import type { Tx } from '@/models/transaction'

export const forgetDevices = async (_tx: Tx, _session: SessionRecord) => {}
