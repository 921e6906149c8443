import { invalidField, MAX_INSTALLMENTS, type LoanRevision, type LoanRhythm, type LoanTerms } from '@slr/contract'
import type { Account } from '../ledger/account'
import { dayAt, slotOf, type Grid, type Plan } from './schedule'

export interface Revisable {
  terms: LoanTerms
  rhythm?: LoanRhythm
}

export interface Situation extends Revisable {
  /** What is left to pay, in the order of its due dates. */
  open: Account[]
  settledCount: number
  today: string
}

/** The installments that get new dates or amounts, and how. Without a count or a payment, each keeps its amount. */
export type Replan = { moved: Account[] } & Pick<Plan, 'grid' | 'slots' | 'count' | 'paymentMinor'>

const gridOf = ({ terms, rhythm }: Revisable): Grid | undefined =>
  rhythm && { countsFrom: rhythm.countsFrom, interval: terms.interval ?? 'month' }

const slotsOf = (grid: Grid, accounts: Account[]) => accounts.map(({ dueDate }) => slotOf(grid, dueDate))

const onNewDates = (situation: Situation, revision: LoanRevision): Replan => {
  const { open, terms, rhythm, today, settledCount } = situation
  const { firstDueDate, installmentCount, installmentMinor, interval } = revision
  if (revision.skipIndex !== undefined || (installmentCount && installmentMinor !== undefined) || (revision.onDemand && firstDueDate)) {
    throw invalidField('firstDueDate', 'loan_needs_schedule')
  }
  if (!firstDueDate) {
    if (terms.annualRatePpm) {
      throw invalidField('onDemand', 'loan_interest_needs_dates')
    }
    return { moved: open, slots: [], count: 1 }
  }
  if (firstDueDate < today) {
    throw invalidField('firstDueDate', 'loan_new_date_past')
  }
  if (((installmentCount ?? 1) > 1 || installmentMinor !== undefined) && !interval) {
    throw invalidField('interval', 'required')
  }
  if (settledCount + (installmentCount ?? 1) > MAX_INSTALLMENTS) {
    throw invalidField('installmentCount', 'loan_too_many_installments', { max: MAX_INSTALLMENTS })
  }
  // A date that the loan would have reached anyway keeps its day of the month: 28 February leads on to 31 March.
  const kept: Grid = { countsFrom: rhythm?.countsFrom ?? firstDueDate, interval: interval ?? 'month' }
  const grid = dayAt(kept, slotOf(kept, firstDueDate)) === firstDueDate ? kept : { ...kept, countsFrom: firstDueDate }
  const count = installmentMinor === undefined ? installmentCount ?? 1 : undefined
  return { moved: open, grid, slots: [slotOf(grid, firstDueDate)], count, paymentMinor: installmentMinor }
}

const onSkip = (situation: Situation, { skipIndex, extraMinor }: LoanRevision): Replan => {
  const { open, terms, rhythm, today, settledCount } = situation
  const grid = gridOf(situation)
  const dated = open.filter(({ charge }) => charge.dueDate)
  const skipped = dated.find(({ charge }) => charge.id === skipIndex)
  if (!grid || !skipped || extraMinor) {
    throw invalidField('skipIndex', 'loan_nothing_to_skip')
  }
  if (dayAt(grid, slotOf(grid, skipped.dueDate) + 1) < today) {
    throw invalidField('skipIndex', 'loan_new_date_past')
  }
  const isLater = ({ dueDate }: Account) => dueDate >= skipped.dueDate
  const moved = dated.filter((account) => isLater(account) || (terms.annualRatePpm && account.dueDate > today))
  const slots = moved.map((account) => slotOf(grid, account.dueDate) + Number(isLater(account)))
  if (!terms.annualRatePpm) {
    return { moved, grid, slots }
  }
  const { paymentMinor } = rhythm ?? {}
  const count = paymentMinor ? MAX_INSTALLMENTS - settledCount - open.length + moved.length : 1
  return { moved, grid, slots: [...new Set(slots)], count, paymentMinor }
}

/** More money keeps the size of the payments and adds to their number. */
const onMoreLent = (situation: Situation): Replan => {
  const { open, terms, rhythm, today } = situation
  const grid = gridOf(situation)
  const coming = open.filter(({ charge, dueDate }) => dueDate > today && (!grid || charge.dueDate))
  const moved = terms.annualRatePpm ? coming : coming.slice(-1)
  const { paymentMinor } = rhythm ?? {}
  if (grid && moved.length === 0 && !paymentMinor) {
    throw invalidField('firstDueDate', 'required')
  }
  const slots = grid ? [...new Set(moved.length > 0 ? slotsOf(grid, moved) : [slotOf(grid, today) + 1])] : []
  return { moved, grid, slots, count: paymentMinor ? undefined : 1, paymentMinor }
}

export const replanOf = (situation: Situation, revision: LoanRevision) => {
  if (revision.firstDueDate || revision.onDemand) {
    return onNewDates(situation, revision)
  }
  if (revision.installmentCount || revision.installmentMinor !== undefined || revision.interval) {
    throw invalidField('firstDueDate', 'required')
  }
  if (revision.skipIndex !== undefined) {
    return onSkip(situation, revision)
  }
  return revision.extraMinor ? onMoreLent(situation) : undefined
}

/** With interest, even the same dates would restart the schedule and move its cents. */
export const withoutSameDates = ({ open, terms, rhythm }: Situation, revision: LoanRevision): LoanRevision => {
  const { firstDueDate, installmentCount = 1, installmentMinor, interval, ...rest } = revision
  const isSameSize = installmentMinor === undefined ? installmentCount === open.length : installmentMinor === rhythm?.paymentMinor
  const isSame = isSameSize && firstDueDate === open[0]?.dueDate && (open.length === 1 || interval === terms.interval)
  return terms.annualRatePpm && isSame && !rest.extraMinor ? rest : revision
}
