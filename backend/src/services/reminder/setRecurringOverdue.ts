import { Refusal } from '@slr/contract'
import { dayIn, instantAt } from '@slr/rules'
import type { Tx } from '@/models/transaction'
import { announce } from '@/realtime/announce'
import { saveDeal } from '@/services/deal/saveDeal'
import { findLoan, roleIn } from '@/services/loan/findLoan'
import { replan } from './replan'

/** Turning it on for a loan that is already overdue reminds today, unless today has had its reminder. */
export const setRecurringOverdue = async (tx: Tx, id: string, userId: string, recurringOverdue: boolean) => {
  const loan = await findLoan(id, userId, tx)
  if (roleIn(loan, userId) !== 'lender') {
    throw new Refusal('not_your_turn', 'overdue_reminder_lender')
  }
  if (!loan.open) {
    throw new Refusal('wrong_state')
  }
  if (recurringOverdue) {
    replan(tx, id, loan.parties, { since: instantAt(dayIn(tx.now, loan.timeZone), '00:00', loan.timeZone) })
  }
  announce(tx, loan.parties, { type: 'inbox', refId: id })
  return saveDeal(tx, loan, { recurringOverdue })
}
