import type { Ledger, LedgerEntry } from '@slr/contract'
import { amountLeft } from './account'
import { Book, type Beyond, type FeeRule } from './Book'
import { creditsOf, type Credit } from './credits'
import { compareDays, firstCharges, NEVER } from './entries'

interface Step {
  day: string
  position: number
  run: (book: Book, day: string) => void
}

/** Nobody is late with money that they never had, unless they agreed to a date that was already past. */
export const canBeLate = ({ owedFrom, offeredOn = '' }: Ledger, { dueDate = NEVER, graceEndsOn = NEVER }) =>
  dueDate < offeredOn || (owedFrom !== undefined && owedFrom <= graceEndsOn)

const lateFeeRule = (ledger: Ledger): FeeRule => (account) => {
  const isStopped = ledger.stoppedOn !== undefined && ledger.stoppedOn <= account.lastFreeDay
  return amountLeft(account) > 0 && !isStopped && canBeLate(ledger, account.charge) ? account.charge.lateFeeMinor : 0
}

const stepsOfCredit = (credit: Credit, ledger: Ledger, isLoan: boolean): Step[] => {
  const { kind, source, status, index, position, relied } = credit
  if (kind === 'waiver') {
    return []
  }
  const lastFirst: Beyond = ledger.rate ? 'shorten' : 'last'
  const chosen = kind === 'forgiveness' ? lastFirst : credit.shorten && 'shorten'
  const beyond = (isLoan && chosen) || 'next'
  const { amountMinor, paidOn } = relied ?? credit
  // A mark protects from the day it was made. Payments from before the deal was entered come ahead of every fee.
  const day = source === 'prior' ? '' : (status === 'marked' && credit.markedOn) || paidOn
  return [
    { day, position, run: (book) => book.pay(credit, amountMinor, day, beyond, index) },
    ...(relied?.differences ?? []).map((difference): Step => ({
      ...difference,
      run: (book) => (difference.amountMinor < 0
        ? book.reverse(credit, -difference.amountMinor, difference.day)
        : book.pay(credit, difference.amountMinor, difference.day, isLoan ? lastFirst : 'next')),
    })),
  ]
}

const changeOf = (entry: LedgerEntry): Step['run'] | undefined => {
  switch (entry.type) {
    case 'rescheduled':
      return (book, day) => {
        if (entry.restartsInterest) {
          book.stopInterest(day)
        }
        book.reschedule(entry.charges, entry.rate, day)
        book.endIfCovered(0, day)
      }
    case 'fee_terms':
      return (book, day) => book.changeFeeTerms(entry.indexes, entry, day)
    case 'adjusted':
      return (book, day) => {
        book.adjust(entry.amountMinor, day)
        book.endIfCovered(0, day)
      }
    case 'paid':
      return entry.source === 'prior' ? (book, day) => book.endIfCovered(0, day) : undefined
    default:
      return undefined
  }
}

/** Plays these credits and every change of terms, in the order of their days, from the first charges up to a day. */
const replay = (ledger: Ledger, credits: Credit[], named: Set<number | undefined>, asOf: string, feeRule: FeeRule) => {
  const waivers = new Map<number, number>()
  for (const { kind, index = 0, amountMinor } of credits) {
    if (kind === 'waiver') {
      waivers.set(index, (waivers.get(index) ?? 0) + amountMinor)
    }
  }
  const charges = firstCharges(ledger)
  const book = new Book({ charges, rate: ledger.rate, feeRule, waivers, named })

  const steps = credits.flatMap((credit) => stepsOfCredit(credit, ledger, charges[0]?.kind === 'principal'))
  ledger.entries.forEach((entry, position) => {
    const run = changeOf(entry)
    if (run) {
      steps.push({ day: entry.on, position, run })
    }
  })
  if (ledger.rate && ledger.firstDay === ledger.owedFrom) {
    steps.push({ day: ledger.firstDay, position: -1, run: (_, day) => book.startInterest(day) })
  }
  if (ledger.rate && ledger.stoppedOn) {
    steps.push({ day: ledger.stoppedOn, position: ledger.entries.length, run: (_, day) => book.stopInterest(day) })
  }
  for (const { day, run } of steps.sort((a, b) => compareDays(a.day, b.day) || a.position - b.position)) {
    book.advanceTo(day)
    run(book, day)
  }
  book.advanceTo(asOf)
  return book
}

/**
 * The accounts twice over. Marks count in `hoped`, which decides the fees, because a mark protects.
 * Only confirmed money counts in `settled`.
 */
export const playLedger = (ledger: Ledger, today: string) => {
  const credits = creditsOf(ledger)
  const named = new Set(credits.map(({ index }) => index))
  const asOf = ledger.stage === 'dropped' ? '' : today
  const played = { credits, asOf, earnedUntil: ledger.owedFrom === undefined ? '' : asOf }

  const live = credits.filter(({ status, relied }) => status === 'confirmed' || status === 'marked' || relied)
  const confirmed = live.filter(({ status }) => status !== 'marked')
  const hoped = replay(ledger, live, named, asOf, lateFeeRule(ledger))
  if (confirmed.length === live.length) {
    return { ...played, hoped, settled: hoped }
  }
  const settled = replay(ledger, confirmed, named, asOf, ({ charge, lastFreeDay }) => {
    const twin = hoped.byId.get(charge.id)
    return twin?.lastFreeDay === lastFreeDay ? twin.feeMinor : 0
  })
  return { ...played, hoped, settled }
}

export type Played = ReturnType<typeof playLedger>
