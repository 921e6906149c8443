import { invalidField, type PrivateItem, type PrivateItemInput } from '@slr/contract'
import { afterDebtEdit, debtBalance, nextAmountOf, recordDebtPayment } from './debts'
import { followingDue, occurrencesWhile } from './schedule'

/** Typed values without those that the item's category and schedule have no use for. */
export const relevantInput = <Typed extends Partial<PrivateItemInput>>(input: Typed): Typed => {
  const [isDebt, repeats] = [input.category === 'debt', input.schedule !== 'once']
  return {
    ...input,
    person: (isDebt && input.person) || undefined,
    totalMinor: isDebt && repeats ? input.totalMinor : undefined,
    endDate: (repeats && input.endDate) || undefined,
    nextAmountMinor: repeats ? input.nextAmountMinor : undefined,
  }
}

const checked = (item: PrivateItem) => {
  if (item.endDate && item.endDate < item.nextDue) {
    throw invalidField('endDate', 'tracker_ends_early')
  }
  return item
}

export const newItem = (id: string, input: PrivateItemInput, now: string): PrivateItem =>
  checked({ id, ...relevantInput(input), firstDue: input.nextDue, done: false, updatedAt: now })

/** An edit starts the count afresh only if it touches the date or the schedule, and then brings the item back from the archive. */
export const editItem = (item: PrivateItem, input: PrivateItemInput, now: string): PrivateItem => {
  const rescheduled = input.nextDue !== item.nextDue || input.schedule !== item.schedule
  const firstDue = rescheduled ? input.nextDue : item.firstDue
  const edited = checked({ ...item, ...relevantInput(input), firstDue, done: item.done && !rescheduled, updatedAt: now })
  if (item.payments?.length) {
    return afterDebtEdit(item, edited)
  }
  // An item that had ended goes on if its end is put back.
  const resumesOn = edited.done && edited.endDate !== item.endDate && followingDue(edited)
  return resumesOn ? { ...edited, nextDue: resumesOn, nextAmountMinor: undefined, done: false } : edited
}

/** Moves an item on by one occurrence, and archives it after its last. On a debt, what that took is logged as `payment`. */
export const markItemDone = (item: PrivateItem, now: string, payment: { id: string, paidOn: string }): PrivateItem => {
  let count = 0
  const [, following] = occurrencesWhile(item, () => count++ < 2).occurrences
  if (!following) {
    return { ...item, done: true, updatedAt: now }
  }
  return item.category === 'debt'
    ? recordDebtPayment(item, { ...payment, amountMinor: nextAmountOf(item) }, payment.paidOn, now)
    : { ...item, nextDue: following.dueDate, nextAmountMinor: undefined, updatedAt: now }
}

// An item never changes, and the totals are asked for at each change to any.
const outstanding = new WeakMap<PrivateItem, number>()

/** What is owed each way in each currency: all that is left of a debt with a total, and the next payment of anything else. */
export const trackerTotals = (active: readonly PrivateItem[]) => {
  const totals = new Map<string, Record<PrivateItem['direction'], number>>()
  for (const item of active) {
    const minor = outstanding.get(item) ?? debtBalance(item)
      ?? (item.payments ? nextAmountOf(item) : item.nextAmountMinor ?? item.amountMinor)
    outstanding.set(item, minor)
    const total = totals.get(item.currency) ?? { owed_by_me: 0, owed_to_me: 0 }
    total[item.direction] += minor
    totals.set(item.currency, total)
  }
  return [...totals].map(([currency, total]) => ({ currency, ...total })).sort((a, b) => compare(a.currency, b.currency))
}

const compare = (a: string, b: string) => Number(a > b) - Number(a < b)

/** Soonest first. No two items tie. */
export const byNextDue = (a: PrivateItem, b: PrivateItem) =>
  compare(a.nextDue, b.nextDue) || compare(a.title, b.title) || compare(a.id, b.id)

/** Last changed first. No two items tie. */
export const byLastChange = (a: PrivateItem, b: PrivateItem) => compare(b.updatedAt, a.updatedAt) || compare(a.id, b.id)
