import type { Installment, Ledger, LedgerStanding, Payment, Relief } from '@slr/contract'
import { addDays } from '../calendar'
import { feeLeft, owedOn, totalOf, unearnedOn, type Account } from './account'
import type { Book } from './Book'
import { withCorrection } from './corrections'
import type { Credit } from './credits'
import { entriesOf, NEVER, sumOf } from './entries'
import { canBeLate, playLedger, type Played } from './replay'

const statusOf = (owedMinor: number, markedMinor: number, isLate: boolean): Installment['status'] => {
  if (owedMinor === markedMinor) {
    return owedMinor === 0 ? 'confirmed' : 'paid_marked'
  }
  return isLate ? 'overdue' : 'due'
}

const describeInstallment = (ledger: Ledger, account: Account, { hoped, asOf }: Played): Installment => {
  const { charge, feeMinor, interestMinor } = account
  const twin = hoped.byId.get(charge.id)
  const owedMinor = owedOn(account)
  const markedMinor = Math.max(0, owedMinor - (twin ? owedOn(twin) : 0))
  const forgivenMinor = sumOf(account.parts, (part) => (part.credit.kind === 'forgiveness' ? totalOf(part) : 0))
  const mayBeLate = canBeLate(ledger, charge)
  const isLate = asOf > (charge.graceEndsOn ?? NEVER) && (mayBeLate || ledger.stage === 'running')
  return {
    index: charge.id,
    kind: charge.kind,
    dueDate: charge.dueDate,
    graceEndsOn: charge.graceEndsOn,
    amountMinor: account.principalMinor + interestMinor,
    interestMinor,
    status: statusOf(owedMinor, markedMinor, isLate),
    proofIds: [],
    lateFeeApplied: feeMinor > 0,
    feeMinor,
    feeAddedOn: feeMinor > 0 ? addDays(account.lastFreeDay, 1) : undefined,
    unpaidFeeMinor: feeLeft(account),
    comingFeeMinor: owedMinor > 0 && mayBeLate && !account.assessed && !ledger.stoppedOn ? charge.lateFeeMinor : 0,
    waivedMinor: account.waivedMinor,
    paidMinor: account.principalPaid + account.interestPaid + account.feePaid - forgivenMinor,
    forgivenMinor,
    owedMinor,
    markedMinor,
  }
}

/** The receiver confirmed a later day than the payer gave, and a fee that fell between the two is still to pay. */
const isDayDisputed = (credit: Credit, { accounts }: Book) => {
  const { claimed, paidOn, answered } = credit
  const isConfirmedOtherwise = claimed !== undefined && answered.at !== undefined
  return isConfirmedOtherwise && accounts.some((account) => claimed.paidOn <= account.lastFreeDay && account.lastFreeDay < paidOn
    && feeLeft(account) > 0 && account.parts.some((part) => part.credit === credit))
}

const describePayments = ({ credits, settled, hoped }: Played) => {
  const described = new Map<Credit, Payment>()
  for (const credit of credits) {
    const { kind, id, amountMinor, paidOn, markedOn, claimed, source, status } = credit
    const { shorten, note, reason, disputed, undoUntil, payTo, files } = credit
    // One whose charge has been dropped is listed under the first.
    const index = credit.index === undefined || settled.byId.has(credit.index) ? credit.index : 0
    if (kind === 'payment') {
      described.set(credit, {
        id,
        index,
        amountMinor,
        paidOn,
        markedOn,
        claimed,
        source,
        status,
        shorten,
        note,
        reason,
        disputed: isDayDisputed(credit, hoped) || disputed,
        undoUntil,
        payTo,
        files,
        parts: [],
      })
    }
  }
  const addParts = ({ accounts }: Book, status: Payment['status']) => accounts.forEach(({ charge, parts }) => {
    for (const part of parts) {
      const payment = part.credit.status === status && totalOf(part) > 0 ? described.get(part.credit) : undefined
      const { principalMinor, interestMinor, feeMinor } = part
      const last = payment?.parts[payment.parts.length - 1]
      if (last?.index === charge.id) {
        last.principalMinor += principalMinor
        last.interestMinor += interestMinor
        last.feeMinor += feeMinor
      } else {
        payment?.parts.push({ index: charge.id, principalMinor, interestMinor, feeMinor })
      }
    }
  })
  addParts(settled, 'confirmed')
  addParts(hoped, 'marked')
  return [...described.values()]
}

const describeReliefs = ({ credits }: Played) => credits.flatMap(({ kind, status, id, index, amountMinor, paidOn, undoUntil }): Relief[] =>
  (kind !== 'payment' && status === 'confirmed' ? [{ id, kind, index, amountMinor, on: paidOn, undoUntil }] : []))

const describeCorrection = (ledger: Ledger, today: string, beforeMinor: number) => {
  if (!ledger.correction) {
    return undefined
  }
  const { charges: _planned, ...correction } = ledger.correction
  const { settled, earnedUntil } = playLedger(withCorrection(ledger, ledger.correction, today), today)
  return { ...correction, beforeMinor, afterMinor: settled.balanceOn(earnedUntil) }
}

/** What the payer has neither paid nor marked on an installment. */
export const unmarkedOn = ({ owedMinor, markedMinor }: Installment) => owedMinor - markedMinor

/** The most that can be marked today. */
export const payableNow = ({ balanceMinor, markedMinor }: Pick<LedgerStanding, 'balanceMinor' | 'markedMinor'>) =>
  balanceMinor - markedMinor

/** All that is due by today and not marked, fees included. */
export const dueNow = (standing: LedgerStanding) =>
  Math.min(payableNow(standing), sumOf(standing.installments, (line) => ((line.dueDate ?? NEVER) <= standing.today ? unmarkedOn(line) : 0)))

/** The due date of the last installment that is left to pay. */
export const lastDueDate = ({ installments }: Pick<LedgerStanding, 'installments'>) =>
  installments.flatMap(({ owedMinor, dueDate }) => (owedMinor > 0 && dueDate ? [dueDate] : [])).sort().pop()

export const hasOpenMarks = ({ payments }: Pick<LedgerStanding, 'payments'>) => payments.some(({ status }) => status === 'marked')

/** Every status, fee and balance, from the ledger and today in its zone. */
export const ledgerStanding = (ledger: Ledger, today: string, played = playLedger(ledger, today)): LedgerStanding => {
  const { settled, hoped, asOf, earnedUntil } = played
  const byDate = settled.accounts.map((account) => describeInstallment(ledger, account, played))
  const installments = [...byDate].sort((a, b) => a.index - b.index)
  const payments = describePayments(played)
  for (const { index, status, files } of payments) {
    if (index !== undefined && status !== 'withdrawn') {
      installments[index]?.proofIds.push(...files.map((file) => file.id))
    }
  }
  const totalInterestMinor = sumOf(installments, (line) => line.interestMinor)
  const unearnedMinor = sumOf(settled.accounts, (account) => unearnedOn(account, earnedUntil))
  const balanceMinor = sumOf(installments, (line) => line.owedMinor) - unearnedMinor
  const payableMinor = hoped === settled ? balanceMinor : Math.min(balanceMinor, hoped.balanceOn(earnedUntil))
  const next = asOf && payableMinor > 0 ? byDate.find((line) => unmarkedOn(line) > 0) : undefined
  return {
    today,
    installments,
    payments,
    reliefs: describeReliefs(played),
    correction: describeCorrection(ledger, today, balanceMinor),
    disagreements: entriesOf(ledger, 'disagreed').map(({ correction, on, note }) => ({ ...correction, declinedOn: on, answer: note })),
    interestMinor: totalInterestMinor - unearnedMinor,
    totalInterestMinor,
    feesMinor: sumOf(installments, (line) => line.feeMinor - line.waivedMinor),
    paidMinor: sumOf(installments, (line) => line.paidMinor),
    forgivenMinor: sumOf(installments, (line) => line.forgivenMinor),
    balanceMinor,
    markedMinor: balanceMinor - payableMinor,
    overdueMinor: Math.min(payableMinor, sumOf(installments, (line) => (line.status === 'overdue' ? unmarkedOn(line) : 0))),
    overpaidMinor: sumOf(settled.surplus, ({ credit, amountMinor }) => (credit.kind === 'payment' ? amountMinor : 0)),
    next: next && { index: next.index, dueDate: next.dueDate, amountMinor: unmarkedOn(next) },
  }
}

/** The next day on which the calendar alone makes something due or overdue. */
export const ledgerWakeDay = ({ installments, today }: LedgerStanding) => installments.reduce((soonest: string | undefined, line) => {
  const { dueDate, graceEndsOn } = line
  if (!dueDate || !graceEndsOn || (graceEndsOn < today && !line.comingFeeMinor) || unmarkedOn(line) === 0) {
    return soonest
  }
  const day = dueDate > today ? dueDate : addDays(graceEndsOn > today ? graceEndsOn : today, 1)
  return soonest && soonest < day ? soonest : day
}, undefined)
