import type { LoanAction, LoanMoveBody } from '@slr/contract'
import { dayIn, makeLoanMove } from '@slr/rules'
import type { Tx } from '@/models/transaction'
import type { UserRecord } from '@/models/User'
import { otherParty } from '@/services/deal/findDeal'
import { recordEvent } from '@/services/deal/recordEvent'
import { requireDealRoom } from '@/services/deal/requireDealRoom'
import { attachDocuments } from '@/services/document'
import { assertNotBlocked } from '@/services/safety'
import { newId } from '@/utils/tokens'
import { findLoan, roleIn } from './findLoan'
import { saveLoan } from './saveLoan'

interface Move<Action extends LoanAction> {
  id: string
  action: Action
  index?: number
  body: LoanMoveBody<Action>
}

/** Makes one move for a party, and adds its one line to the history. */
export const moveLoan = async <Action extends LoanAction>(tx: Tx, user: UserRecord, { id, action, index, body }: Move<Action>) => {
  const before = await findLoan(id, user._id, tx)
  const { proofIds: ids = [] }: { termsVersion?: number, proofIds?: string[] } = body
  const files = await attachDocuments(tx, { ownerId: user._id, ids, kinds: ['proof', 'receipt', 'other'], refId: id, field: 'proofIds' })
  const today = dayIn(tx.now, before.timeZone)
  const { loan: changes, standing, event } = makeLoanMove(before, { action, role: roleIn(before, user._id), index, body, files, today, newId: newId() })
  if (action === 'approve') {
    await requireDealRoom(tx, user)
  }
  // An edited offer is a new request.
  const otherId = action === 'edit' && otherParty(before, user._id)
  if (otherId) {
    await assertNotBlocked(user._id, otherId)
  }
  const loan = saveLoan(tx, before, changes, standing)
  await recordEvent(tx, loan, event.type, user._id, event.data)
  return { loan, standing }
}
