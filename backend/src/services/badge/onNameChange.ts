import type { Tx } from '@/models/transaction'
import type { UserRecord } from '@/models/User'

/** Returns the user as the badge rules leave them after a change of display name. */
export const onNameChange = async (_tx: Tx, user: UserRecord) => user
