import type { Payment } from './payments'
import { compareDays, entriesOf, type LoanRecord, type ScheduledInstallment } from './record'

interface Part {
  paymentId: string
  principalMinor: number
  feeMinor: number
}

/** One installment, with what has been charged to it and paid on it. */
export interface Account {
  line: ScheduledInstallment
  /** The day at whose end a fee is due, or was. */
  lastFreeDay: string
  assessed: boolean
  feeMinor: number
  waivedMinor: number
  principalPaid: number
  feePaid: number
  parts: Part[]
}

/** The fee that an installment incurs as its grace ends. */
export type FeeRule = (account: Account) => number

export const principalLeft = (account: Account) => account.line.amountMinor - account.principalPaid

export const feeLeft = (account: Account) => account.feeMinor - account.waivedMinor - account.feePaid

const openAccount = (line: ScheduledInstallment): Account =>
  ({ line, lastFreeDay: line.graceEndsOn, assessed: false, feeMinor: 0, waivedMinor: 0, principalPaid: 0, feePaid: 0, parts: [] })

/** A loan's accounts, moved forward through time one payment or revision after another. */
class Book {
  accounts: Account[]
  overpaidMinor = 0
  private byKey = new Map<number, Account>()
  /** Accounts whose grace has yet to end, the soonest last. */
  private awaitingFee: Account[] = []
  private readonly feeRule: FeeRule
  private readonly waivers: Map<number, number>

  constructor(schedule: ScheduledInstallment[], feeRule: FeeRule, waivers: Map<number, number>) {
    this.accounts = schedule.map(openAccount)
    this.feeRule = feeRule
    this.waivers = waivers
    this.reindex()
  }

  /** Adds the fees of every grace period that ended before this day. */
  advanceTo(day: string) {
    for (let account = this.awaitingFee.pop(); account; account = this.awaitingFee.pop()) {
      if (account.lastFreeDay >= day) {
        this.awaitingFee.push(account)
        return
      }
      account.assessed = true
      account.feeMinor = this.feeRule(account)
      account.waivedMinor = Math.min(account.feeMinor, this.waivers.get(account.line.key) ?? 0)
    }
  }

  /** Covers its own installment's principal, other principal already due, fees, then later installments. */
  pay(paymentId: string, amountMinor: number, day: string, key?: number) {
    const target = key === undefined ? undefined : this.byKey.get(key)
    const own = target ? [target] : []
    let left = amountMinor
    const cover = (accounts: Account[], isFee: boolean, dueBy?: string) => {
      for (const account of accounts) {
        if (left === 0 || (dueBy !== undefined && account.line.dueDate > dueBy)) {
          return
        }
        const taken = Math.min(left, isFee ? feeLeft(account) : principalLeft(account))
        if (taken > 0) {
          left -= taken
          account[isFee ? 'feePaid' : 'principalPaid'] += taken
          account.parts.push({ paymentId, principalMinor: isFee ? 0 : taken, feeMinor: isFee ? taken : 0 })
        }
      }
    }
    cover(own, false)
    cover(this.accounts, false, day)
    cover(own, true)
    cover(this.accounts, true)
    cover(this.accounts, false)
    this.overpaidMinor += left
  }

  /** Switches to a new schedule. A fee stays with its installment, which never gets another. */
  revise(schedule: ScheduledInstallment[], day: string) {
    const before = this.byKey
    this.accounts = schedule.map((line) => {
      const account = before.get(line.key) ?? openAccount(line)
      account.line = line
      if (account.feeMinor === 0 && (!account.assessed || line.graceEndsOn >= day)) {
        account.assessed = false
        account.lastFreeDay = line.graceEndsOn > day ? line.graceEndsOn : day
      }
      return account
    })
    this.reindex()

    // A payment that was entered later, but dated before this day, can overfill a line that has shrunk or gone.
    for (const account of before.values()) {
      if (!this.byKey.has(account.line.key) || principalLeft(account) < 0) {
        const { parts } = account
        Object.assign(account, { parts: [], principalPaid: 0, feePaid: 0 })
        parts.forEach((part) => this.pay(part.paymentId, part.principalMinor + part.feeMinor, day, account.line.key))
      }
    }
  }

  private reindex() {
    this.byKey = new Map(this.accounts.map((account) => [account.line.key, account]))
    this.awaitingFee = this.accounts.filter((account) => !account.assessed).sort((a, b) => compareDays(b.lastFreeDay, a.lastFreeDay))
  }
}

/** Plays these payments and the loan's revisions, in the order of their days, from the first schedule up to `today`. */
export const replay = (loan: LoanRecord, schedule: ScheduledInstallment[], payments: Payment[], today: string, feeRule: FeeRule) => {
  const waivers = new Map<number, number>()
  entriesOf(loan, 'waived').forEach(({ key, amountMinor }) => waivers.set(key, (waivers.get(key) ?? 0) + amountMinor))
  const book = new Book(schedule, feeRule, waivers)

  const steps = payments.map(({ id, amountMinor, paidOn, key, source, position }) => {
    // Payments from before the loan was entered come ahead of every fee.
    const day = source === 'prior' ? '' : paidOn
    return { day, position, run: () => book.pay(id, amountMinor, day, key) }
  })
  loan.ledger.forEach((entry, position) => {
    if (entry.type === 'revised') {
      steps.push({ day: entry.on, position, run: () => book.revise(entry.schedule, entry.on) })
    }
  })
  for (const step of steps.sort((a, b) => compareDays(a.day, b.day) || a.position - b.position)) {
    book.advanceTo(step.day)
    step.run()
  }
  book.advanceTo(today)
  return { accounts: book.accounts, overpaidMinor: book.overpaidMinor }
}
