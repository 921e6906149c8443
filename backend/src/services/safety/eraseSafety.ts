import { Report } from '@/models/Report'
import { readIn, type Tx } from '@/models/transaction'
import { eraseAuditTitles } from '@/services/audit/recordAudit'
import { eraseBlocks } from './blocks'
import { complaintsAbout } from './reportCopies'
import { forgetClearedWaysIn } from './suspensionMarks'

/**
 * Removes a deleted account's blocks and the settled reports about it, and gives the photos that the open ones still show.
 * Those, and the reports that it made, stay for staff to finish.
 */
export const eraseSafety = async (tx: Tx, userId: string) => {
  const open = await readIn(tx, Report.find(complaintsAbout([userId]), 'copy.listing.photoKeys').lean())
  eraseBlocks(tx, userId)
  eraseAuditTitles(tx, userId)
  tx.remove(Report, { personId: userId, $nor: [complaintsAbout([userId])] })
  await forgetClearedWaysIn(tx, userId)
  return open.flatMap(({ copy }) => copy?.listing?.photoKeys ?? [])
}
