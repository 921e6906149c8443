import {
  invalidField,
  MAX_DEBT_PAYMENTS,
  Refusal,
  type Charge,
  type DebtPaymentInput,
  type LedgerEntry,
  type PrivateItem,
} from '@slr/contract'
import { addDays } from '../calendar'
import { compareDays, ledgerStanding, sumOf } from '../ledger'
import { plainAmount } from '../money'
import { debtTotal, occurrencesWhile, trackerRepeats, type Occurrence } from './schedule'

const amountOf = ({ amountMinor }: { amountMinor: number }) => amountMinor

export const paidOnDebt = ({ payments = [] }: PrivateItem) => sumOf(payments, amountOf)

const inWords = (minor: number, { currency }: PrivateItem) => `${plainAmount(minor, currency)}\u00a0${currency}`

/** A debt on the ledger of loans and rentals, with no fee. It lists the occurrences that its payments reach, and those due by `until`. */
const debtOnLedger = (item: PrivateItem, until = item.nextDue) => {
  const { currency, nextDue, settled = [], payments = [] } = item
  const creditMinor = paidOnDebt(item) - sumOf(settled, amountOf)
  const { occurrences, restMinor } = occurrencesWhile(item, (dueDate, minorSoFar) => dueDate <= until || minorSoFar <= creditMinor)
  const lines = [...settled, ...occurrences]
  // The charges go undated, so that payments cover them in this order even after a date has been moved back.
  const charges = [...lines.map(amountOf), ...restMinor > 0 ? [restMinor] : []]
    .map((amountMinor, id): Charge => ({ id, kind: 'principal', amountMinor, lateFeeMinor: 0 }))
  const entries = payments.map((payment): LedgerEntry => ({ ...payment, type: 'paid', source: 'recorded', on: payment.paidOn }))
  const days = [nextDue, ...payments.map(({ paidOn }) => paidOn)].sort()
  const standing = ledgerStanding({ charges, entries, currency, stage: 'running', firstDay: days[0] ?? nextDue }, days.pop() ?? nextDue)
  return { ...standing, lines: lines.map((line, index) => ({ ...line, owedMinor: standing.installments[index]?.owedMinor ?? 0 })) }
}

/** What is left to pay on each occurrence up to a day, overdue ones included. */
export const unpaidOccurrences = (item: PrivateItem, until: string): Occurrence[] => {
  if (item.done) {
    return []
  }
  if (!item.payments?.length) {
    return occurrencesWhile(item, (dueDate) => dueDate <= until).occurrences
  }
  return debtOnLedger(item, until).lines
    .flatMap(({ dueDate, owedMinor }) => (owedMinor > 0 && dueDate <= until ? [{ dueDate, amountMinor: owedMinor }] : []))
}

/** What is left to pay on an item's next date. */
export const nextAmountOf = (item: PrivateItem) => unpaidOccurrences(item, item.nextDue)[0]?.amountMinor ?? item.amountMinor

/** What is left of a debt that has a total. */
export const debtBalance = (item: PrivateItem) => {
  const totalMinor = debtTotal(item)
  return totalMinor !== undefined && item.payments?.length ? debtOnLedger(item).balanceMinor : totalMinor
}

export const isPaidOff = (item: PrivateItem) => Boolean(item.payments?.length) && debtOnLedger(item).balanceMinor === 0

/** Moves a debt to its first occurrence that is not paid, forward or back. With none left, it is archived. */
const followPayments = (item: PrivateItem): PrivateItem => {
  const { lines } = debtOnLedger(item)
  const unpaid = lines.findIndex(({ owedMinor }) => owedMinor > 0)
  const index = unpaid < 0 ? lines.length - 1 : unpaid
  const next = lines[index]
  if (!next || index === (item.settled?.length ?? 0)) {
    return { ...item, done: unpaid < 0 }
  }
  const wentBack = index < (item.settled?.length ?? 0)
  return {
    ...item,
    done: unpaid < 0,
    nextDue: next.dueDate,
    nextAmountMinor: wentBack && item.schedule !== 'once' && next.amountMinor !== item.amountMinor ? next.amountMinor : undefined,
    settled: lines.slice(0, index).map(({ dueDate, amountMinor }) => ({ dueDate, amountMinor })),
  }
}

/** An edited debt, brought in line with its payments. One that is paid off stays in the archive. */
export const afterDebtEdit = (before: PrivateItem, edited: PrivateItem) => {
  const paidMinor = paidOnDebt(edited)
  const { overpaidMinor } = debtOnLedger(edited)
  if (overpaidMinor > 0 || (debtTotal(edited) ?? Infinity) < paidMinor) {
    throw invalidField(edited.totalMinor ? 'totalMinor' : 'amountMinor', 'tracker_below_paid', { paid: inWords(paidMinor, edited) })
  }
  // What was paid before a debt was split into parts is no advance on them.
  const isSplit = before.schedule === 'once' && edited.schedule !== 'once'
  const moved = followPayments(isSplit ? { ...edited, settled: [{ dueDate: before.nextDue, amountMinor: paidMinor }] } : edited)
  return edited.done && !isPaidOff(before) ? { ...moved, done: true } : moved
}

export const recordDebtPayment = (item: PrivateItem, payment: DebtPaymentInput & { id: string }, today: string, now: string) => {
  const { payments = [] } = item
  if (payments.length >= MAX_DEBT_PAYMENTS) {
    throw new Refusal('wrong_state', 'tracker_log_full', { values: { max: MAX_DEBT_PAYMENTS } })
  }
  if (payment.paidOn > today) {
    throw invalidField('paidOn', 'tracker_paid_later')
  }
  const paid = { ...item, payments: [...payments, payment], updatedAt: now }
  const { overpaidMinor } = debtOnLedger(paid)
  if (overpaidMinor > 0) {
    throw invalidField('amountMinor', 'tracker_above_owed', { max: inWords(payment.amountMinor - overpaidMinor, item) })
  }
  return followPayments(paid)
}

export const removeDebtPayment = (item: PrivateItem, paymentId: string, now: string) =>
  followPayments({ ...item, payments: item.payments?.filter(({ id }) => id !== paymentId), updatedAt: now })

/** The terms of a loan that carries a debt on, with its payments as already made. */
export const loanTermsOfDebt = (item: PrivateItem, today: string) => {
  const { title, currency, schedule, amountMinor, nextDue, settled = [], payments = [] } = item
  const priorPayments = payments.map(({ amountMinor, paidOn }) => ({ amountMinor, paidOn })).sort((a, b) => compareDays(a.paidOn, b.paidOn))
  const firstDueDate = schedule === 'once' ? nextDue : settled[0]?.dueDate ?? nextDue
  const [startDate = today] = [today, addDays(firstDueDate, -1), ...priorPayments.map(({ paidOn }) => paidOn)].sort()
  return {
    role: item.direction === 'owed_to_me' ? 'lender' as const : 'borrower' as const,
    title,
    currency,
    amountMinor: debtTotal(item),
    startDate,
    priorPayments,
    ...schedule === 'once'
      ? { dueDate: firstDueDate }
      : { firstDueDate, installmentMinor: amountMinor, interval: trackerRepeats[schedule].interval },
  }
}
