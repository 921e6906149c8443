import {
  invalidField,
  MAX_INSTALLMENTS,
  Refusal,
  type Charge,
  type Ledger,
  type LedgerFact,
  type Loan,
  type LoanRevision,
  type LoanTerms,
} from '@slr/contract'
import { addDays } from '../calendar'
import { appendEntries, checkRoomFor, defined, dueOn, entriesOf, ledgerStanding, sumOf, type FeeTerms } from '../ledger'
import { feeLeft, interestLeft, owedOn, principalLeft, type Account } from '../ledger/account'
import { playLedger, type Played } from '../ledger/replay'
import { checkAmount } from '../money'
import { replanOf, withoutSameDates, type Replan, type Revisable, type Situation } from './replan'
import { buildCharges, dayAt, rateOf } from './schedule'

// Thirty schedules of the greatest length. They keep a loan far below the size of one database record.
const MAX_CHARGES_KEPT = 30 * MAX_INSTALLMENTS

const chargeOf = ({ charge: { id, kind, dueDate, graceEndsOn, lateFeeMinor }, principalMinor, interestMinor }: Account): Charge =>
  defined({
    id,
    kind,
    dueDate,
    graceEndsOn,
    lateFeeMinor,
    amountMinor: principalMinor + interestMinor,
    interestMinor: interestMinor || undefined,
  })

/**
 * Moved installments take the new shares in order, and keep their numbers, payments and fees.
 * Those left over shrink to what was paid on them, with any unpaid fee due on the last new date.
 */
const place = (accounts: Account[], moved: Account[], shares: Charge[], fees: FeeTerms, named: Set<number | undefined>) => {
  const charges = [...accounts].sort((a, b) => a.charge.id - b.charge.id).map(chargeOf)
  moved.forEach((account, n) => {
    const { charge: { id, kind }, principalPaid, interestPaid } = account
    const lastDueDate = shares[shares.length - 1]?.dueDate
    const { dueDate, graceEndsOn, lateFeeMinor } = feeLeft(account) > 0
      ? { graceEndsOn: undefined, ...dueOn(lastDueDate, fees) }
      : account.charge
    const share: Charge = shares[n] ?? { id, kind, amountMinor: 0, dueDate, graceEndsOn, lateFeeMinor }
    const amountMinor = share.amountMinor + principalPaid + interestPaid
    const interestMinor = (share.interestMinor ?? 0) + interestPaid || undefined
    const carriedMinor = (share.earnsFrom && (share.carriedMinor ?? 0) + interestPaid) || undefined
    charges[id] = defined({ ...share, id, amountMinor, interestMinor, carriedMinor })
  })
  shares.slice(moved.length).forEach((share) => charges.push({ ...share, id: charges.length }))

  const withFee = new Set(accounts.flatMap(({ charge, feeMinor }) => (feeMinor > 0 ? [charge.id] : [])))
  const isBlank = (charge?: Charge) => charge?.amountMinor === 0 && !named.has(charge.id) && !withFee.has(charge.id)
  while (charges.length > 1 && isBlank(charges[charges.length - 1])) {
    charges.pop()
  }
  return charges
}

const scheduleTerms = (terms: LoanTerms, revision: LoanRevision, { grid, paymentMinor }: Replan, charges: Charge[]) => {
  const none = {
    dueDate: undefined,
    firstDueDate: undefined,
    installmentCount: undefined,
    installmentMinor: undefined,
    onDemand: undefined,
  }
  if (!grid) {
    return { ...none, interval: undefined, onDemand: true }
  }
  if (charges.length === 1) {
    return { ...none, interval: undefined, dueDate: charges[0]?.dueDate }
  }
  const byAmount = paymentMinor !== undefined && (revision.installmentMinor ?? terms.installmentMinor) !== undefined
  return { ...none, interval: grid.interval, ...byAmount ? { installmentMinor: paymentMinor } : { installmentCount: charges.length } }
}

const checkAmounts = ({ lateFeeMinor = 0, installmentMinor = 1, extraMinor }: LoanRevision, { currency, stage }: Ledger) => {
  checkAmount('lateFeeMinor', lateFeeMinor, currency, { allowZero: true })
  checkAmount('installmentMinor', installmentMinor, currency)
  checkAmount('extraMinor', extraMinor ?? 1, currency)
  if (extraMinor && stage !== 'running') {
    throw invalidField('extraMinor', 'loan_more_needs_funds')
  }
}

/** What is unpaid on the moved installments, with any more money, as new shares. */
const sharesOf = ({ terms, rhythm, open, settledCount, today }: Situation, replan: Replan, fees: FeeTerms, extraMinor = 0) => {
  const { moved, grid, slots } = replan
  if (grid && replan.count === undefined && replan.paymentMinor === undefined) {
    const charges = moved.map((account, n) =>
      ({ ...chargeOf(account), amountMinor: principalLeft(account), ...dueOn(dayAt(grid, slots[n] ?? 0), fees) }))
    return { charges, paymentMinor: rhythm?.paymentMinor }
  }
  return buildCharges({
    ...replan,
    ...fees,
    principalMinor: sumOf(moved, principalLeft) + extraMinor,
    carriedMinor: sumOf(moved, interestLeft),
    currency: terms.currency,
    maxCount: MAX_INSTALLMENTS - settledCount - open.length + moved.length,
    rate: rateOf(terms.annualRatePpm, grid?.interval),
    from: today > terms.startDate ? today : terms.startDate,
  })
}

/** The new schedule that a revision asks for, unless it leaves every date and amount as it is. */
const rescheduleOf = (loan: Revisable, played: Played, asked: LoanRevision, fees: FeeTerms, today: string) => {
  const { settled: book, credits, earnedUntil } = played
  const { terms } = loan
  const situationNow = (): Situation => {
    const open = book.accounts.filter((account) => owedOn(account) > 0)
    return { ...loan, open, settledCount: book.accounts.length - open.length, today }
  }
  const revision = withoutSameDates(situationNow(), asked)
  const restartsInterest = Boolean(terms.annualRatePpm && replanOf(situationNow(), revision)) || undefined
  if (restartsInterest) {
    book.stopInterest(earnedUntil)
  }
  const situation = situationNow()
  const replan = replanOf(situation, revision)
  if (!replan) {
    return undefined
  }
  const { moved, grid } = replan
  const { charges: shares, paymentMinor } = sharesOf(situation, replan, fees, revision.extraMinor)
  const charges = place(book.accounts, moved, shares, fees, new Set(credits.map(({ index }) => index)))
  const isSame = ({ id, amountMinor, dueDate }: Charge) => {
    const account = book.byId.get(id)
    return account && chargeOf(account).amountMinor === amountMinor && account.charge.dueDate === dueDate
  }
  if (!restartsInterest && charges.length === book.accounts.length && charges.every(isSame)) {
    return undefined
  }
  return {
    fact: defined<LedgerFact>({ type: 'rescheduled', charges, rate: rateOf(terms.annualRatePpm, grid?.interval), restartsInterest }),
    moved: new Set(moved),
    terms: scheduleTerms(terms, revision, replan, charges),
    rhythm: grid && defined({ countsFrom: grid.countsFrom, paymentMinor }),
    firstDueDate: shares[0]?.dueDate,
  }
}

/** The entries and terms that accepting a revision makes today. Refuses one that cannot be made, or that changes nothing. */
export const planRevision = ({ terms, rhythm }: Revisable, ledger: Ledger, revision: LoanRevision, today: string) => {
  const { lateFeeMinor = terms.lateFeeMinor, graceDays = terms.graceDays, otherTerms = terms.otherTerms, extraMinor = 0 } = revision
  const fees = { lateFeeMinor, graceDays }
  checkAmounts(revision, ledger)
  const played = playLedger(ledger, today)
  const schedule = rescheduleOf({ terms, rhythm }, played, revision, fees, today)
  if (schedule && sumOf(entriesOf(ledger, 'rescheduled'), ({ charges }) => charges.length) >= MAX_CHARGES_KEPT) {
    throw new Refusal('wrong_state', 'loan_ledger_full')
  }

  const facts = schedule ? [schedule.fact] : []
  const unmoved = played.settled.accounts.filter((account) => owedOn(account) > 0 && !schedule?.moved.has(account))
  if (unmoved.length > 0 && (lateFeeMinor !== terms.lateFeeMinor || graceDays !== terms.graceDays)) {
    facts.push({ type: 'fee_terms', indexes: unmoved.map(({ charge }) => charge.id), ...fees })
  }
  if (facts.length === 0 && (otherTerms ?? '') === (terms.otherTerms ?? '')) {
    throw invalidField('firstDueDate', 'loan_terms_unchanged')
  }
  checkRoomFor(ledger, facts)
  const amountMinor = terms.amountMinor + extraMinor
  return {
    entries: appendEntries(ledger, facts.length > 0 ? facts : [{ type: 'sealed' }], today).entries,
    terms: defined({ ...terms, ...schedule?.terms, ...fees, amountMinor, otherTerms: otherTerms || undefined }),
    rhythm: schedule ? schedule.rhythm : rhythm,
    lapsesOn: schedule?.firstDueDate && addDays(schedule.firstDueDate, 1),
  }
}

/** The standing that accepting a revision gives today. */
export const previewRevision = (loan: Loan, ledger: Ledger, revision: LoanRevision, today: string) =>
  ledgerStanding({ ...ledger, entries: planRevision({ terms: loan, rhythm: loan.rhythm }, ledger, revision, today).entries }, today)
