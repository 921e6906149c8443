import type { LedgerStanding } from '@slr/contract'
import { byDueDate, unmarkedOn } from '../ledger'
import { isBeingCollected, loanStanding, type LoanRecord } from '../loan'
import type { ReminderFacts } from './schedule'

const nothingOwed = { debts: [], unconfirmedMarks: [] }

const moneyFacts = ({ installments, payments }: LedgerStanding) => ({
  debts: [...installments].sort(byDueDate).flatMap((installment) => {
    const { dueDate, graceEndsOn: lastDay, owedMinor, lateFeeApplied, comingFeeMinor } = installment
    const feeAtStake = lateFeeApplied || comingFeeMinor > 0
    const unmarkedMinor = unmarkedOn(installment)
    return owedMinor > 0 && dueDate && lastDay ? [{ dueDate, lastDay, owedMinor, unmarkedMinor, feeAtStake, comingFeeMinor }] : []
  }),
  unconfirmedMarks: payments.filter(({ status }) => status === 'marked')
    .map(({ paidOn, markedOn = paidOn, amountMinor }) => ({ day: markedOn, amountMinor })),
})

/** What a loan gives to be reminded of, which is nothing before the funds are received or once nobody waits for the balance. */
export const loanReminderFacts = (loan: LoanRecord & { recurringOverdue: boolean }, today: string): ReminderFacts => ({
  timeZone: loan.timeZone,
  recurringOverdue: loan.recurringOverdue,
  ...isBeingCollected(loan) ? moneyFacts(loanStanding(loan, today)) : nothingOwed,
})
