import { byDueDate, unmarkedOn } from '../ledger'
import { isBeingCollected, loanStanding, type LoanRecord } from '../loan'
import type { ReminderFacts } from './schedule'

/** What a loan gives to be reminded of, which is nothing before the funds are received or once nobody waits for the balance. */
export const reminderFacts = (loan: LoanRecord & { recurringOverdue: boolean }, today: string): ReminderFacts => {
  const { timeZone, recurringOverdue } = loan
  if (!isBeingCollected(loan)) {
    return { timeZone, recurringOverdue, debts: [], unconfirmedMarks: [] }
  }
  const { installments, payments } = loanStanding(loan, today)
  return {
    timeZone,
    recurringOverdue,
    debts: [...installments].sort(byDueDate).flatMap((installment) => {
      const { dueDate, graceEndsOn: lastDay, owedMinor, lateFeeApplied, comingFeeMinor } = installment
      const feeAtStake = lateFeeApplied || comingFeeMinor > 0
      const unmarkedMinor = unmarkedOn(installment)
      return owedMinor > 0 && dueDate && lastDay ? [{ dueDate, lastDay, owedMinor, unmarkedMinor, feeAtStake, comingFeeMinor }] : []
    }),
    unconfirmedMarks: payments.filter(({ status }) => status === 'marked')
      .map(({ paidOn, markedOn = paidOn, amountMinor }) => ({ day: markedOn, amountMinor })),
  }
}
