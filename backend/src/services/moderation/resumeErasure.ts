import { Erasure } from '@/models/Erasure'
import type { Tx } from '@/models/transaction'
import type { UserRecord } from '@/models/User'

/** Has the job erase what a deleted account left only for a report that is now settled. */
export const resumeErasure = (tx: Tx, { _id, deletedAt }: UserRecord) =>
  deletedAt && tx.update(Erasure, { _id }, { $set: { deletedAt } }, { upsert: true })
