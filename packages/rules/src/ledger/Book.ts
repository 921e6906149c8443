import type { Charge, Rate } from '@slr/contract'
import { daysBetween } from '../calendar'
import {
  addPart,
  amountLeft,
  feeLeft,
  interestLeft,
  openAccount,
  owedOn,
  principalLeft,
  totalOf,
  unearnedOn,
  type Account,
} from './account'
import type { Credit } from './credits'
import { compareDays, dueOn, NEVER, sumOf, type FeeTerms } from './entries'
import { accrualFrom, earnedInAll } from './interest'

/** The fee that a charge incurs as its grace ends. */
export type FeeRule = (account: Account) => number

/** Where money goes once all that is due is covered. */
export type Beyond = 'next' | 'last' | 'shorten'

interface Setup {
  charges: Charge[]
  rate?: Rate
  feeRule: FeeRule
  /** By charge. */
  waivers: Map<number, number>
  /** The charges that an entry names, which shortening must not drop. */
  named: Set<number | undefined>
}

const isOverfilled = (account: Account) => principalLeft(account) < 0 || interestLeft(account) < 0

/** A ledger's accounts, moved forward through time one entry after another. */
export class Book {
  /** In the order of their due dates. */
  accounts: Account[] = []
  byId = new Map<number, Account>()
  /** Money beyond all that was owed. */
  surplus: { credit: Credit, amountMinor: number }[] = []
  /** Accounts whose grace has yet to end, the soonest last. */
  private awaitingFee: Account[] = []
  // These three spare each payment a walk through every account.
  private firstOpen = 0
  private feesLeft = 0
  /** The balance is never below it. */
  private floorMinor = 0
  private readonly setup: Setup

  constructor(setup: Setup) {
    this.setup = setup
    this.arrange(setup.charges.map((charge) => openAccount(charge, setup.rate)))
  }

  balanceOn(day: string) {
    return sumOf(this.accounts, (account) => owedOn(account) - unearnedOn(account, day))
  }

  /** Adds the fees of every grace period that ended before this day. */
  advanceTo(day: string) {
    for (let account = this.awaitingFee.pop(); account; account = this.awaitingFee.pop()) {
      if (account.lastFreeDay >= day) {
        this.awaitingFee.push(account)
        return
      }
      account.assessed = true
      account.feeMinor = this.setup.feeRule(account)
      account.waivedMinor = Math.min(account.feeMinor, this.setup.waivers.get(account.charge.id) ?? 0)
      this.feesLeft += feeLeft(account)
    }
  }

  /** Covers its own charge, others already due, fees, and then what `beyond` says. Paying the balance ends the interest. */
  pay(credit: Credit, amountMinor: number, day: string, beyond: Beyond, id?: number) {
    const clears = this.endIfCovered(amountMinor, day)
    this.allocate(credit, amountMinor, day, id, clears ? 'next' : beyond)
  }

  /** Stops the interest if this much more leaves nothing to pay on this day. */
  endIfCovered(amountMinor: number, day: string) {
    const clears = this.setup.rate !== undefined && day !== '' && amountMinor >= this.floorMinor && amountMinor >= this.balanceOn(day)
    if (clears) {
      this.stopInterest(day)
    }
    return clears
  }

  /** Takes off the interest for the days before the money was lent. */
  startInterest(day: string) {
    for (const account of this.accounts) {
      const { accrual } = account
      if (accrual && accrual.from < day) {
        account.accrual = accrualFrom(accrual, day)
        account.interestMinor = account.accrual ? earnedInAll(account.accrual) : accrual.carriedMinor
      }
    }
  }

  /** Keeps only the interest earned by this day. What was paid ahead on the rest goes to principal. */
  stopInterest(day: string) {
    for (const account of this.accounts) {
      account.interestMinor -= unearnedOn(account, day)
      account.accrual = undefined
    }
    this.refit(day)
  }

  /** Switches to new charges. A fee stays with its charge, which never gets another. */
  reschedule(charges: Charge[], rate: Rate | undefined, day: string) {
    const before = this.accounts
    this.arrange(charges.map((charge) => {
      const fresh = openAccount(charge, rate)
      const { dueDate, principalMinor, interestMinor, accrual } = fresh
      const account = Object.assign(this.byId.get(charge.id) ?? fresh, { charge, dueDate, principalMinor, interestMinor, accrual })
      return this.renewGrace(account, day)
    }))
    this.refit(day, before)
  }

  changeFeeTerms(ids: number[], terms: FeeTerms, day: string) {
    for (const account of ids.flatMap((id) => this.byId.get(id) ?? [])) {
      account.charge = { ...account.charge, ...dueOn(account.charge.dueDate, terms) }
      this.renewGrace(account, day)
    }
    this.arrange(this.accounts)
  }

  /** Adds principal to the last charge, or takes it from the last ones. What is taken earns no more interest. */
  adjust(amountMinor: number, day: string) {
    const last = this.accounts[this.accounts.length - 1]
    if (last && amountMinor > 0) {
      last.principalMinor += amountMinor
    } else {
      this.lowerPrincipal(-amountMinor + this.reprice(this.comingAfter(day), -amountMinor, day))
    }
    this.refit(day)
  }

  /** Takes back part of a credit. What it had covered joins the last charge, except a fee and interest still to be earned. */
  reverse(credit: Credit, amountMinor: number, day: string) {
    let left = amountMinor
    const take = (available: number) => {
      const taken = Math.min(left, available)
      left -= taken
      return taken
    }
    this.surplus.filter((spare) => spare.credit === credit).forEach((spare) => spare.amountMinor -= take(spare.amountMinor))
    const latestFirst = [...this.accounts].reverse()
    const [last] = latestFirst
    for (const account of latestFirst) {
      for (const part of account.parts.filter((candidate) => candidate.credit === credit)) {
        const [feeMinor, principalMinor, interestMinor] = [take(part.feeMinor), take(part.principalMinor), take(part.interestMinor)]
        part.feeMinor -= feeMinor
        part.principalMinor -= principalMinor
        part.interestMinor -= interestMinor
        account.feePaid -= feeMinor
        account.principalPaid -= principalMinor
        account.interestPaid -= interestMinor
        if (last && last !== account) {
          const earnedMinor = unearnedOn(account, day) > 0 ? 0 : interestMinor
          account.principalMinor -= principalMinor
          account.interestMinor -= earnedMinor
          account.accrual = earnedMinor > 0 ? undefined : account.accrual
          last.principalMinor += principalMinor
          last.interestMinor += earnedMinor
          last.accrual &&= { ...last.accrual, carriedMinor: last.accrual.carriedMinor + earnedMinor }
        }
      }
    }
    this.refit(day)
  }

  private allocate(credit: Credit, amountMinor: number, day: string, id: number | undefined, beyond: Beyond) {
    const own = id === undefined ? undefined : this.byId.get(id)
    let left = amountMinor
    const cover = (account: Account) => {
      const interestMinor = Math.max(0, Math.min(left, interestLeft(account)))
      const principalMinor = Math.max(0, Math.min(left - interestMinor, principalLeft(account)))
      if (interestMinor + principalMinor > 0) {
        left -= interestMinor + principalMinor
        this.floorMinor -= principalMinor + (account.dueDate > day ? interestMinor : 0)
        addPart(account, { credit, principalMinor, interestMinor, feeMinor: 0 })
      }
    }
    const coverFee = (account: Account) => {
      const feeMinor = Math.min(left, feeLeft(account))
      if (feeMinor > 0) {
        left -= feeMinor
        this.feesLeft -= feeMinor
        addPart(account, { credit, principalMinor: 0, interestMinor: 0, feeMinor })
      }
    }
    const coverDueBy = (dueBy: string) => {
      const { accounts } = this
      for (let at = this.firstOpen, account = accounts[at]; account && left > 0 && account.dueDate <= dueBy; account = accounts[++at]) {
        cover(account)
        this.firstOpen += Number(at === this.firstOpen && amountLeft(account) === 0)
      }
    }

    if (own && (beyond === 'next' || own.dueDate <= day)) {
      cover(own)
    }
    coverDueBy(day)
    if (left > 0 && this.feesLeft > 0) {
      [...own ? [own] : [], ...this.accounts].forEach(coverFee)
    }
    if (left > 0 && beyond === 'shorten') {
      left -= this.shorten(credit, left, day)
    } else if (left > 0 && beyond === 'last') {
      [...this.accounts].reverse().forEach(cover)
    }
    coverDueBy(NEVER)
    if (left > 0) {
      this.surplus.push({ credit, amountMinor: left })
    }
  }

  private comingAfter(day: string) {
    const start = this.accounts.findIndex(({ dueDate }) => dueDate > day)
    return start < 0 ? [] : this.accounts.slice(start)
  }

  /** Pays off principal that is not due, and returns how much. It is shown on the charge in whose period it was paid. */
  private shorten(credit: Credit, offeredMinor: number, day: string) {
    const coming = this.comingAfter(day)
    const extraMinor = Math.min(offeredMinor, sumOf(coming, principalLeft))
    const [current] = coming
    if (!current || extraMinor <= 0) {
      return 0
    }
    const savedMinor = this.reprice(coming, extraMinor, day)
    current.principalMinor += extraMinor
    addPart(current, { credit, principalMinor: extraMinor, interestMinor: 0, feeMinor: 0 })
    this.floorMinor -= extraMinor
    this.lowerPrincipal(extraMinor + savedMinor)
    if (coming.some(isOverfilled)) {
      this.refit(day)
    }
    return extraMinor
  }

  /**
   * Ends the interest on some principal from this day, and returns how much that saves.
   * The charges to come keep their size with more principal in it, which the last ones must then give up.
   */
  private reprice(coming: Account[], endedMinor: number, day: string) {
    let aheadMinor = endedMinor
    for (const account of coming) {
      const { accrual } = account
      if (accrual) {
        const paidOffMinor = Math.min(aheadMinor, accrual.baseMinor)
        accrual.baseMinor -= paidOffMinor
        accrual.paidOffMinorDays += day > accrual.from ? paidOffMinor * daysBetween(accrual.from, day) : 0
        const savedMinor = account.interestMinor - earnedInAll(accrual)
        account.interestMinor -= savedMinor
        account.principalMinor += savedMinor
        aheadMinor += savedMinor
      }
    }
    return aheadMinor - endedMinor
  }

  /** Takes principal from the last charges, the unpaid first, and drops those of which nothing is left. */
  private lowerPrincipal(amountMinor: number) {
    let left = amountMinor
    for (const available of [principalLeft, ({ principalMinor }: Account) => principalMinor]) {
      for (let at = this.accounts.length - 1, account = this.accounts[at]; account && left > 0; account = this.accounts[--at]) {
        const taken = Math.max(0, Math.min(left, available(account)))
        account.principalMinor -= taken
        left -= taken
      }
    }
    const isBlank = (account?: Account) => account && !this.setup.named.has(account.charge.id)
      && account.principalMinor + account.interestMinor + account.feeMinor + account.parts.length === 0
    let count = this.accounts.length
    while (count > 1 && isBlank(this.byId.get(count - 1))) {
      count--
    }
    if (count < this.accounts.length) {
      this.arrange(this.accounts.filter(({ charge }) => charge.id < count))
    }
  }

  /** Once amounts have changed, pays anew what lay on a charge that has shrunk or gone, and any surplus. */
  private refit(day: string, before = this.accounts) {
    const { surplus } = this
    this.surplus = []
    this.recount(day)
    for (const account of before) {
      const isGone = this.byId.get(account.charge.id) !== account
      if (isGone || isOverfilled(account)) {
        const { parts } = account
        Object.assign(account, { parts: [], principalPaid: 0, interestPaid: 0, feePaid: 0 })
        this.firstOpen = 0
        this.feesLeft += isGone ? 0 : sumOf(parts, (part) => part.feeMinor)
        parts.forEach((part) => this.allocate(part.credit, totalOf(part), day, account.charge.id, 'next'))
      }
    }
    surplus.forEach(({ credit, amountMinor }) => this.allocate(credit, amountMinor, day, undefined, 'next'))
    this.recount(day)
  }

  private renewGrace(account: Account, day: string) {
    const { graceEndsOn = NEVER } = account.charge
    if (account.feeMinor === 0 && (!account.assessed || graceEndsOn >= day)) {
      account.assessed = false
      account.lastFreeDay = graceEndsOn > day ? graceEndsOn : day
    }
    return account
  }

  private arrange(accounts: Account[]) {
    this.accounts = [...accounts].sort((a, b) => compareDays(a.dueDate, b.dueDate))
    this.byId = new Map(accounts.map((account) => [account.charge.id, account]))
    this.awaitingFee = accounts.filter((account) => !account.assessed).sort((a, b) => compareDays(b.lastFreeDay, a.lastFreeDay))
    this.recount('')
  }

  private recount(day: string) {
    this.firstOpen = 0
    this.feesLeft = sumOf(this.accounts, feeLeft)
    this.floorMinor = sumOf(this.accounts, (account) => principalLeft(account) - (account.dueDate > day ? account.interestPaid : 0))
  }
}
