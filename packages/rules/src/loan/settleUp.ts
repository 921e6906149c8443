import type { LoanRole } from '@slr/contract'
import { appendEntries, checkRoomFor, compareDays, sumOf } from '../ledger'
import { settleLoan } from './makeMove'
import type { LoanRecord } from './record'

interface Debt {
  id: string
  /** The same person's, on each. */
  role: LoanRole
  startDate: string
  balanceMinor: number
}

/** How much of each of two people's loans settling up takes off: the smaller side whole, and as much of the other, oldest first. */
export const planSetOff = <Item extends Debt>(debts: Item[]) => {
  const totalOf = (role: LoanRole) => sumOf(debts, (debt) => (debt.role === role ? debt.balanceMinor : 0))
  const amountMinor = Math.min(totalOf('lender'), totalOf('borrower'))
  const left = { lender: amountMinor, borrower: amountMinor }
  const parts = [...debts].sort((a, b) => compareDays(a.startDate + a.id, b.startDate + b.id)).map((debt) => {
    const takenMinor = Math.min(left[debt.role], debt.balanceMinor)
    left[debt.role] -= takenMinor
    return { debt, takenMinor }
  })
  return { amountMinor, parts: parts.filter(({ takenMinor }) => takenMinor > 0) }
}

interface SetOff {
  id: string
  /** 0 reverses the set-off with this id. */
  amountMinor: number
  today: string
  now: string
}

/** The loan with its part of a set-off entered, or reversed. */
export const enterSetOff = (loan: LoanRecord, { id, amountMinor, today, now }: SetOff) => {
  const paidOn = loan.entries.find((entry) => entry.type === 'paid' && entry.id === id)?.on ?? today
  const fact = amountMinor > 0
    ? { type: 'paid', id, source: 'set_off', amountMinor, paidOn, shorten: true } as const
    : { type: 'corrected', id, amountMinor, paidOn } as const
  checkRoomFor(loan, [fact])
  return settleLoan(loan, appendEntries(loan, [fact], today), today, now)
}
