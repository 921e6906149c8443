import { invalidField, type LoanTerms } from '@slr/contract'
import { addDays, nthRepeat } from '../calendar'
import { checkAmount } from '../money'
import { entriesOf, sumOf, type LoanRecord, type ScheduledInstallment } from './record'

/** The `n`th of `count` equal parts. The last takes the remainder. */
export const shareOf = (totalMinor: number, count: number, n: number) =>
  Math.floor(totalMinor / count) + (n === count - 1 ? totalMinor % count : 0)

export const checkSplit = (totalMinor: number, count: number) => {
  if (totalMinor < count) {
    throw invalidField('installmentCount', 'loan_split_too_small', { max: totalMinor })
  }
}

/** The installments of an offer. The first falls one interval after the start date. */
export const buildSchedule = (terms: LoanTerms): ScheduledInstallment[] => {
  const { amountMinor, startDate, installmentCount = 1, interval = 'month', lateFeeMinor, graceDays } = terms
  return Array(installmentCount).fill(0).map((_, key) => {
    const dueDate = terms.dueDate ?? nthRepeat(startDate, interval, key + 1)
    const graceEndsOn = graceDays === 0 ? dueDate : addDays(dueDate, graceDays)
    return { key, dueDate, graceEndsOn, amountMinor: shareOf(amountMinor, installmentCount, key), lateFeeMinor }
  })
}

/** The schedule that both have agreed to most recently. */
export const currentSchedule = (loan: LoanRecord) => entriesOf(loan, 'revised').pop()?.schedule ?? buildSchedule(loan.terms)

export const beganOutside = (terms: LoanTerms) => Boolean(terms.alreadyFunded || terms.priorPayments?.length)

export const checkPaidOn = (field: string, paidOn: string, earliest: string, today: string) => {
  if (paidOn > today) {
    throw invalidField(field, 'loan_day_in_future')
  }
  if (paidOn < earliest) {
    throw invalidField(field, 'loan_day_before_start')
  }
}

const checkDates = ({ amountMinor, startDate, dueDate, installmentCount, interval }: LoanTerms) => {
  if (dueDate && !installmentCount) {
    if (dueDate < startDate) {
      throw invalidField('dueDate', 'loan_due_before_start')
    }
  } else if (installmentCount && interval && !dueDate) {
    checkSplit(amountMinor, installmentCount)
  } else {
    throw invalidField(installmentCount && !dueDate ? 'interval' : 'dueDate', 'loan_needs_schedule')
  }
}

/** Refuses terms that make no loan, naming the field at fault. */
export const checkLoanTerms = (terms: LoanTerms, today: string) => {
  const { amountMinor, currency, startDate, priorPayments = [] } = terms
  checkAmount('amountMinor', amountMinor, currency)
  checkAmount('lateFeeMinor', terms.lateFeeMinor, currency, { allowZero: true })
  checkDates(terms)
  if (beganOutside(terms) && startDate > today) {
    throw invalidField('startDate', 'loan_day_in_future')
  }
  priorPayments.forEach((payment, position) => {
    checkAmount(`priorPayments.${position}.amountMinor`, payment.amountMinor, currency)
    checkPaidOn(`priorPayments.${position}.paidOn`, payment.paidOn, startDate, today)
  })
  if (sumOf(priorPayments, (payment) => payment.amountMinor) >= amountMinor) {
    throw invalidField(`priorPayments.${priorPayments.length - 1}.amountMinor`, 'loan_prior_too_much')
  }
}
