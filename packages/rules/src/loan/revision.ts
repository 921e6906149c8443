import { invalidField, MAX_INSTALLMENTS, type LoanRevision, type LoanStanding } from '@slr/contract'
import { addDays, nthRepeat } from '../calendar'
import { checkAmount } from '../money'
import { compareDays, currentFeeTerms, sumOf, type LedgerFact, type LoanRecord, type ScheduledInstallment } from './record'
import { checkSplit, currentSchedule, shareOf } from './schedule'

/** How much of each installment's principal confirmed payments have yet to cover. */
const principalLeftByIndex = ({ installments, payments }: LoanStanding) => {
  const left = installments.map(({ amountMinor }) => amountMinor)
  for (const { index, principalMinor } of payments.flatMap(({ status, parts }) => (status === 'confirmed' ? parts : []))) {
    left[index] = (left[index] ?? 0) - principalMinor
  }
  return left
}

/** The new dates and shares of the unpaid principal; none if the dates stay. Refuses a revision that cannot be made today. */
export const planRevision = (standing: LoanStanding, currency: string, revision: LoanRevision) => {
  const { firstDueDate, installmentCount = 1, interval, lateFeeMinor, graceDays } = revision
  checkAmount('lateFeeMinor', lateFeeMinor ?? 0, currency, { allowZero: true })
  if (!firstDueDate) {
    if (revision.installmentCount || interval || (lateFeeMinor ?? graceDays) === undefined) {
      throw invalidField('firstDueDate', 'required')
    }
    return []
  }
  if (firstDueDate < standing.today) {
    throw invalidField('firstDueDate', 'loan_new_date_past')
  }
  if (installmentCount > 1 && !interval) {
    throw invalidField('interval', 'required')
  }
  const unpaidMinor = sumOf(principalLeftByIndex(standing), (left) => left)
  // Where only fees are left, they move to one new date.
  checkSplit(Math.max(unpaidMinor, 1), installmentCount)
  const settledCount = standing.installments.filter(({ owedMinor }) => owedMinor === 0).length
  if (settledCount + installmentCount > MAX_INSTALLMENTS) {
    throw invalidField('installmentCount', 'loan_too_many_installments', { max: MAX_INSTALLMENTS })
  }
  return Array.from({ length: installmentCount }, (_, n) => ({
    dueDate: nthRepeat(firstDueDate, interval ?? 'month', n),
    amountMinor: shareOf(unpaidMinor, installmentCount, n),
  }))
}

/**
 * The ledger entry for accepted terms. Open installments take the new dates in order and keep their payments and fees.
 * Those left over shrink to what was paid on them, with any unpaid fee due on the last new date, or go if untouched.
 */
export const reviseLoan = (loan: LoanRecord, standing: LoanStanding, revision: LoanRevision): LedgerFact => {
  const plan = planRevision(standing, loan.terms.currency, revision)
  const current = currentFeeTerms(loan)
  const { lateFeeMinor = current.lateFeeMinor, graceDays = current.graceDays } = revision
  const onNewTerms = (key: number, dueDate: string, amountMinor: number): ScheduledInstallment =>
    ({ key, dueDate, graceEndsOn: addDays(dueDate, graceDays), amountMinor, lateFeeMinor })

  const principalLeft = principalLeftByIndex(standing)
  const lastDueDate = plan[plan.length - 1]?.dueDate
  const schedule = currentSchedule(loan).flatMap((line, index) => {
    const installment = standing.installments[index]
    if (!installment?.owedMinor) {
      return [line]
    }
    if (!lastDueDate) {
      return [onNewTerms(line.key, line.dueDate, line.amountMinor)]
    }
    const paidMinor = line.amountMinor - (principalLeft[index] ?? 0)
    const share = plan.shift()
    if (share) {
      return [onNewTerms(line.key, share.dueDate, paidMinor + share.amountMinor)]
    }
    if (installment.owedMinor > (principalLeft[index] ?? 0)) {
      return [onNewTerms(line.key, lastDueDate, paidMinor)]
    }
    return paidMinor > 0 || installment.lateFeeApplied ? [{ ...line, amountMinor: paidMinor }] : []
  })

  // Keys are never used again, so that an old entry cannot point at a new line.
  const firstNewKey = loan.termsVersion * MAX_INSTALLMENTS
  schedule.push(...plan.map(({ dueDate, amountMinor }, n) => onNewTerms(firstNewKey + n, dueDate, amountMinor)))
  schedule.sort((a, b) => compareDays(a.dueDate, b.dueDate) || a.key - b.key)
  return { type: 'revised', schedule, interval: revision.interval, lateFeeMinor, graceDays }
}
