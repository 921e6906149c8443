import type { LoanAction, LoanMoveBody } from '@slr/contract'
import { dayIn, isLedgerAction, leaveLoan, loanMoves, makeLoanMove } from '@slr/rules'
import type { LoanDeal } from '@/models/Loan'
import type { Tx } from '@/models/transaction'
import type { UserRecord } from '@/models/User'
import { recordEvent } from '@/services/deal/recordEvent'
import { requireDealRoom } from '@/services/deal/requireDealRoom'
import { attachDocuments } from '@/services/document/attachDocuments'
import { payLinesShown } from '@/services/payTo/readPayTo'
import { assertNoBlockOn } from '@/services/safety/blocks'
import { recallUsers } from '@/services/user/directory'
import { newId } from '@/utils/tokens'
import { findLoan, momentIn, roleIn } from './findLoan'
import { recordLapse, saveLoan } from './saveLoan'
import { voidSettleUp } from './settleUp'

interface Move<Action extends LoanAction> {
  id: string
  action: Action
  index?: number
  body: LoanMoveBody<Action>
}

/** Deleting an account visits only open deals, and a completed loan can still be corrected. */
export const withDeparture = (loan: LoanDeal, users: Map<string, UserRecord>) => {
  const gone = loan.open || loan.departed ? undefined : loan.parties.map((id) => users.get(id)).find((user) => user?.deletedAt)
  if (!gone?.deletedAt) {
    return loan
  }
  // What the stored loan has put in an Inbox must still be there to answer.
  const { correction, settleUp } = loan
  return { ...leaveLoan(loan, roleIn(loan, gone._id), dayIn(gone.deletedAt, loan.timeZone)), correction, settleUp }
}

/** Makes one move for a party, and adds its one line to the history. */
export const moveLoan = async <Action extends LoanAction>(tx: Tx, user: UserRecord, { id, action, index, body }: Move<Action>) => {
  const before = await findLoan(id, user._id, tx)
  const { proofIds: ids = [], payToId }: { termsVersion?: number, proofIds?: string[], payToId?: string } = body
  const files = await attachDocuments(tx, { ownerId: user._id, ids, kinds: ['proof', 'receipt', 'other'], refId: id, field: 'proofIds' })
  const payTo = await payLinesShown(tx, before, user._id, payToId)
  const actor = { role: roleIn(before, user._id), suspended: Boolean(user.suspendedAt) }
  const current = before.open ? before : withDeparture(before, await recallUsers(before.parties))
  const { event, ...facts } = makeLoanMove(current, {
    action,
    index,
    body,
    files,
    payTo,
    ...actor,
    ...momentIn(before, tx.now),
    newId: newId(),
  })
  if (action === 'approve') {
    await requireDealRoom(tx, user)
  }
  if (!loanMoves.allowsSuspended(action)) {
    await assertNoBlockOn(before)
  }
  const loan = saveLoan(tx, before, facts.loan, facts)
  await recordEvent(tx, loan, event.type, user._id, event.data)
  if (before.settleUp && !loan.settleUp) {
    await voidSettleUp(tx, before.settleUp, loan)
  }
  if (isLedgerAction(action)) {
    await recordLapse(tx, before, loan)
  }
  return { loan, facts }
}
