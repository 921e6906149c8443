import { currentSchedule, isBeingCollected, loanStanding, unmarkedOn, type LoanRecord } from '../loan'
import type { ReminderFacts } from './schedule'

/** What a loan gives to be reminded of, which is nothing before the funds are received or once nobody waits for the balance. */
export const reminderFacts = (loan: LoanRecord & { recurringOverdue: boolean }, today: string): ReminderFacts => {
  const { timeZone, recurringOverdue } = loan
  if (!isBeingCollected(loan)) {
    return { timeZone, recurringOverdue, debts: [], unconfirmedMarks: [] }
  }
  const { installments, payments } = loanStanding(loan, today)
  const schedule = currentSchedule(loan)
  return {
    timeZone,
    recurringOverdue,
    debts: installments.filter(({ owedMinor }) => owedMinor > 0).map((installment) => {
      const { index, dueDate, graceEndsOn, owedMinor, lateFeeApplied } = installment
      const comingFeeMinor = today <= graceEndsOn && !lateFeeApplied ? schedule[index]?.lateFeeMinor ?? 0 : 0
      const feeAtStake = lateFeeApplied || comingFeeMinor > 0
      return { dueDate, lastDay: graceEndsOn, owedMinor, unmarkedMinor: unmarkedOn(installment), feeAtStake, comingFeeMinor }
    }),
    unconfirmedMarks: payments.filter(({ status }) => status === 'marked').map(({ paidOn, amountMinor }) => ({ day: paidOn, amountMinor })),
  }
}
