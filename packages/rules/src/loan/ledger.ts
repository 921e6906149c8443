import type { Installment, LoanPayment, LoanStanding } from '@slr/contract'
import { addDays } from '../calendar'
import { paymentsOf, type Payment } from './payments'
import { entriesOf, isLoanAbandoned, sumOf, type LoanRecord } from './record'
import { feeLeft, principalLeft, replay, type Account, type FeeRule } from './replay'
import { buildSchedule } from './schedule'

const owedOn = (account: Account) => principalLeft(account) + feeLeft(account)

/** Nobody is late with money that they never had, unless they approved a date that was already past, nor to a lender who has left. */
const lateFeeRule = ({ approvedOn, fundsSentOn, departed, departedOn = '' }: LoanRecord, today: string): FeeRule => (account) => {
  const { dueDate, graceEndsOn, lateFeeMinor } = account.line
  const chargeable = dueDate < (approvedOn ?? today) || (fundsSentOn !== undefined && fundsSentOn <= graceEndsOn)
  const lenderHadLeft = departed === 'lender' && departedOn <= account.lastFreeDay
  return chargeable && !lenderHadLeft && principalLeft(account) > 0 ? lateFeeMinor : 0
}

/**
 * The accounts twice over, line for line. Marks count in `hoped`, which decides the fees,
 * because a mark protects from its own day. Only confirmed money counts in `settled`.
 */
const loanAccounts = (loan: LoanRecord, today: string) => {
  const payments = paymentsOf(loan)
  const schedule = buildSchedule(loan.terms)
  const asOf = isLoanAbandoned(loan.state) ? '' : entriesOf(loan, 'forgiven')[0]?.on ?? today

  const live = payments.filter(({ status }) => status === 'confirmed' || status === 'marked')
  const confirmed = live.filter(({ status }) => status === 'confirmed')
  const hoped = replay(loan, schedule, live, asOf, lateFeeRule(loan, today))
  if (confirmed.length === live.length) {
    return { payments, asOf, hoped, settled: hoped }
  }
  const charged = new Map(hoped.accounts.map((account) => [account.line.key, account]))
  const settled = replay(loan, schedule, confirmed, asOf, ({ line, lastFreeDay }) => {
    const twin = charged.get(line.key)
    return twin?.lastFreeDay === lastFreeDay ? twin.feeMinor : 0
  })
  return { payments, asOf, hoped, settled }
}

const statusOf = (owedMinor: number, markedMinor: number, pastGrace: boolean): Installment['status'] => {
  if (owedMinor === markedMinor) {
    return owedMinor === 0 ? 'confirmed' : 'paid_marked'
  }
  return pastGrace ? 'overdue' : 'due'
}

const describeInstallment = (settled: Account, hoped: Account, index: number, asOf: string, forgiven: boolean): Installment => {
  const { dueDate, graceEndsOn, amountMinor } = settled.line
  const owedMinor = forgiven ? 0 : owedOn(settled)
  const markedMinor = forgiven ? 0 : owedMinor - owedOn(hoped)
  return {
    index,
    dueDate,
    graceEndsOn,
    amountMinor,
    status: statusOf(owedMinor, markedMinor, asOf > graceEndsOn),
    proofIds: [],
    lateFeeApplied: settled.feeMinor > 0,
    feeMinor: settled.feeMinor,
    feeAddedOn: settled.feeMinor > 0 ? addDays(settled.lastFreeDay, 1) : undefined,
    waivedMinor: settled.waivedMinor,
    paidMinor: settled.principalPaid + settled.feePaid,
    forgivenMinor: forgiven ? owedOn(settled) : 0,
    owedMinor,
    markedMinor,
  }
}

const describePayments = (payments: Payment[], settled: Account[], hoped: Account[]): LoanPayment[] => {
  const indexOfKey = new Map(settled.map(({ line }, index) => [line.key, index]))
  const described = new Map(payments.map(({ id, key, amountMinor, paidOn, source, status, note, files }): [string, LoanPayment] => {
    // A payment whose installment a revision has dropped is listed under the first.
    const index = key === undefined ? undefined : indexOfKey.get(key) ?? 0
    return [id, { id, index, amountMinor, paidOn, source, status, note, files, parts: [] }]
  }))
  const addParts = (accounts: Account[], status: LoanPayment['status']) => accounts.forEach((account, index) => {
    for (const { paymentId, principalMinor, feeMinor } of account.parts) {
      const payment = described.get(paymentId)
      if (payment?.status !== status) {
        continue
      }
      const last = payment.parts[payment.parts.length - 1]
      if (last?.index === index) {
        last.principalMinor += principalMinor
        last.feeMinor += feeMinor
      } else {
        payment.parts.push({ index, principalMinor, feeMinor })
      }
    }
  })
  addParts(settled, 'confirmed')
  addParts(hoped, 'marked')
  return [...described.values()]
}

/** What the borrower has neither paid nor marked on an installment. */
export const unmarkedOn = ({ owedMinor, markedMinor }: Installment) => owedMinor - markedMinor

/** All that is due by today and not marked, fees included. */
export const dueNow = ({ installments, today }: LoanStanding) => sumOf(installments, (line) => (line.dueDate <= today ? unmarkedOn(line) : 0))

/** Every status, fee and balance of a loan, from its terms, its ledger and today in its zone. */
export const loanStanding = (loan: LoanRecord, today: string): LoanStanding => {
  const { payments: entered, asOf, hoped, settled } = loanAccounts(loan, today)
  const forgiven = entriesOf(loan, 'forgiven').length > 0
  const installments = settled.accounts.map((account, index) => describeInstallment(account, hoped.accounts[index] ?? account, index, asOf, forgiven))
  const payments = describePayments(entered, settled.accounts, hoped.accounts)
  for (const { index, status, files } of payments) {
    if (index !== undefined && status !== 'withdrawn') {
      installments[index]?.proofIds.push(...files.map((file) => file.id))
    }
  }
  const next = asOf ? installments.find((installment) => unmarkedOn(installment) > 0) : undefined
  return {
    today,
    installments,
    payments,
    feesMinor: sumOf(installments, (installment) => installment.feeMinor - installment.waivedMinor),
    paidMinor: sumOf(installments, (installment) => installment.paidMinor),
    forgivenMinor: sumOf(installments, (installment) => installment.forgivenMinor),
    balanceMinor: sumOf(installments, (installment) => installment.owedMinor),
    markedMinor: sumOf(installments, (installment) => installment.markedMinor),
    overdueMinor: sumOf(installments, (installment) => (installment.status === 'overdue' ? unmarkedOn(installment) : 0)),
    overpaidMinor: settled.overpaidMinor,
    next: next && { index: next.index, dueDate: next.dueDate, amountMinor: unmarkedOn(next) },
  }
}
