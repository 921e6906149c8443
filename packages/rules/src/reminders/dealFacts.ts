import type { LedgerStanding } from '@slr/contract'
import { addDays } from '../calendar'
import { byDueDate, unmarkedOn } from '../ledger'
import { isBeingCollected, loanStanding, type LoanRecord } from '../loan'
import { isBetween, isRentalOut, isRentalPaused, isRentCollected, type RentalFacts } from '../rental'
import type { ReminderFacts, StayDay } from './schedule'

const daysLate = [1, 7]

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

/** Whether the renter has something to pay ahead: from the second signature on, as the first payment comes before the handover. */
export const isRentAwaited = (facts: RentalFacts) =>
  isRentCollected(facts) || (isBetween(facts.rental, 'agreement_signed', 'payment_proof') && !isRentalPaused(facts))

const stayDaysOf = ({ rental }: RentalFacts): StayDay[] => {
  const { startDate, endDate: date } = rental
  if (isRentalOut(rental)) {
    return [0, ...daysLate].map((days) => ({ day: addDays(date, days), type: days > 0 ? 'return_late' : 'return_today', date }))
  }
  const isAhead = isBetween(rental, 'approved', 'payment_confirmed')
  return isAhead ? [{ day: addDays(startDate, -1), type: 'handover_tomorrow', date: startDate }] : []
}

export const rentalReminderFacts = (facts: RentalFacts): ReminderFacts => ({
  timeZone: facts.rental.timeZone,
  recurringOverdue: false,
  stayDays: stayDaysOf(facts),
  ...isRentAwaited(facts) ? moneyFacts(facts.standing) : nothingOwed,
})
