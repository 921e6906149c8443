import { Report } from '@/models/Report'
import type { Tx } from '@/models/transaction'
import { eraseAuditTitles } from '@/services/audit/recordAudit'
import { eraseBlocks } from './blocks'

/** Removes a deleted account's blocks and the reports about it. Reports that it made stay, under no name, for staff to finish. */
export const eraseSafety = (tx: Tx, userId: string) => {
  eraseBlocks(tx, userId)
  eraseAuditTitles(tx, userId)
  tx.remove(Report, { personId: userId })
}
