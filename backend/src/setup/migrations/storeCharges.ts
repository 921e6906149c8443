import type { mongo } from 'mongoose'
import type { Attachment, Charge, LedgerEntry, LoanInterval, LoanTerms } from '@slr/contract'
import { addDays, dayIn, defined, hasLoanBalance, loanStanding, nthRepeat, type LoanRecord } from '@slr/rules'
import { Deal } from '@/models/Deal'
import { Event } from '@/models/Event'
import type { LoanDeal } from '@/models/Loan'
import { loanFactsAt } from '@/services/loan/findLoan'
import { dealFieldsOf } from '@/services/loan/saveLoan'

interface Line {
  key: number
  dueDate: string
  graceEndsOn: string
  amountMinor: number
  lateFeeMinor: number
}

type OldEntry = { on: string } & (
  | { type: 'marked' | 'recorded', paymentId: string, key: number, amountMinor: number, paidOn: string, note?: string, files: Attachment[] }
  | { type: 'answered', paymentId: string, status: 'confirmed' | 'not_received' | 'withdrawn' }
  | { type: 'attached', paymentId?: string, files: Attachment[] }
  | { type: 'waived', key: number, amountMinor: number }
  | { type: 'revised', schedule: Line[], interval?: LoanInterval, lateFeeMinor: number, graceDays: number }
  | { type: 'forgiven' }
)

/** A loan in formats 1 and 2, whose first schedule was rebuilt on every read. */
type OldLoan = Omit<LoanDeal, 'charges' | 'entries' | 'offeredOn' | 'summary'> & { ledger: OldEntry[], approvedOn?: string }

/** As those formats built it. It must never follow a later change to the rules. */
const firstSchedule = ({ amountMinor, startDate, dueDate: onlyDate, installmentCount = 1, interval = 'month', ...fees }: LoanTerms) =>
  Array.from({ length: installmentCount }, (_, key): Line => {
    const dueDate = onlyDate ?? nthRepeat(startDate, interval, key + 1)
    const shareMinor = Math.floor(amountMinor / installmentCount) + (key === installmentCount - 1 ? amountMinor % installmentCount : 0)
    return { key, dueDate, graceEndsOn: addDays(dueDate, fees.graceDays), amountMinor: shareMinor, lateFeeMinor: fees.lateFeeMinor }
  })

const revisionsOf = ({ ledger }: OldLoan) => ledger.filter((entry) => entry.type === 'revised')

/** Each installment keeps for good the number that it has now. One that new terms have dropped gets a negative one. */
const numberingOf = (old: OldLoan) => {
  const schedules = [firstSchedule(old.terms), ...revisionsOf(old).map(({ schedule }) => schedule)]
  const indexes = new Map(schedules.at(-1)?.map(({ key }, index) => [key, index]))
  return { schedules, indexOf: (key: number) => indexes.get(key) ?? -1 - key }
}

const currentTerms = (old: OldLoan) => revisionsOf(old).reduce((terms, { schedule, interval, lateFeeMinor, graceDays }): LoanTerms => {
  const dates = schedule.length === 1
    ? { dueDate: schedule[0]?.dueDate, installmentCount: undefined, interval: undefined }
    : { dueDate: undefined, installmentCount: schedule.length, interval: interval ?? terms.interval }
  return defined({ ...terms, ...dates, lateFeeMinor, graceDays })
}, old.terms)

/** No revision kept the day that its dates count from. The latest day of the month among the last of them is that day. */
const rhythmOf = (old: OldLoan, schedule: Line[]) => {
  const lastDates = schedule.slice(-2).map(({ dueDate }) => dueDate).sort((a, b) => Number(a.slice(8)) - Number(b.slice(8)))
  const countsFrom = (revisionsOf(old).length > 0 ? lastDates.pop() : old.terms.dueDate) ?? old.terms.startDate
  return defined({ countsFrom, paymentMinor: schedule.at(-2)?.amountMinor || undefined })
}

/** The same facts in format 3. Every balance, fee, date and status of a funded loan stays as it stood. */
const withStoredCharges = (old: OldLoan): LoanRecord => {
  const { ledger, approvedOn, ...kept } = old
  const { schedules, indexOf } = numberingOf(old)
  const chargesOf = (lines: Line[] = []) => lines.map(({ key, ...line }): Charge => ({ id: indexOf(key), kind: 'principal', ...line }))
  // Those formats counted a date as already past if it was so at approval.
  const offeredOn = (hasLoanBalance(old.state) && approvedOn) || dayIn(old.createdAt, old.timeZone)
  const entries = (old.terms.priorPayments ?? []).map(({ amountMinor, paidOn }, n): LedgerEntry =>
    ({ type: 'paid', id: `prior-${n}`, source: 'prior', amountMinor, paidOn, on: offeredOn }))
  const rhythm = rhythmOf(old, schedules.at(-1) ?? [])
  const loan = { ...kept, terms: currentTerms(old), offeredOn, charges: chargesOf(schedules[0]), rhythm, entries }

  const convert = (entry: OldEntry, id: string): LedgerEntry => {
    const { on } = entry
    switch (entry.type) {
      case 'marked':
      case 'recorded': {
        const { type: source, paymentId, key, ...payment } = entry
        return { ...payment, type: 'paid', id: paymentId, source, index: indexOf(key) }
      }
      case 'answered':
        return { type: 'answered', id: entry.paymentId, status: entry.status, on }
      case 'attached':
        return entry
      case 'waived':
        return { type: 'relieved', id, kind: 'waiver', index: indexOf(entry.key), amountMinor: entry.amountMinor, on }
      case 'revised':
        return { type: 'rescheduled', charges: chargesOf(entry.schedule), on }
      case 'forgiven':
        return { type: 'relieved', id, kind: 'forgiveness', amountMinor: loanStanding(loan, on).balanceMinor, on }
    }
  }
  ledger.forEach((entry, position) => entries.push(convert(entry, `relief-${position}`)))
  return loan
}

/** The history named an installment by its place at the time, which new terms could change. */
const renumberHistory = async (old: OldLoan, session: mongo.ClientSession) => {
  const { schedules, indexOf } = numberingOf(old)
  let version = 0
  for (const { _id, type, data } of await Event.find({ refId: old._id }, { type: 1, data: 1 }, { session }).sort({ _id: 1 }).lean()) {
    version += Number(type === 'terms_accepted')
    const line = schedules[version]?.[data?.index ?? -1]
    if (line && indexOf(line.key) !== data.index) {
      await Event.updateOne({ _id }, { 'data.index': Math.max(0, indexOf(line.key)) }, { session })
    }
  }
}

const store = async (old: OldLoan, session?: mongo.ClientSession) => {
  const loan = withStoredCharges(old)
  const { terms, offeredOn, charges, rhythm, entries } = loan
  const { wakeAt, ...fields } = dealFieldsOf(old, loanFactsAt(loan))
  const waitingFor = fields.turns.map(({ userId }) => userId)
  const { matchedCount } = await Deal.db.collection<OldLoan>(Deal.collection.name).updateOne({ _id: old._id, ledger: { $exists: true } }, {
    $set: { terms, offeredOn, charges, rhythm, entries, ...fields, waitingFor, ...wakeAt && { wakeAt } },
    $unset: { ledger: '', approvedOn: '', ...!wakeAt && { wakeAt: '' } },
  }, { session })
  return matchedCount > 0
}

const AT_ONCE = 32

/** Format 3 stores a loan's charges as they were agreed, in the ledger that rentals share. */
export const storeCharges = () => Deal.find({ kind: 'loan', ledger: { $exists: true } }).lean<OldLoan[]>().cursor().eachAsync(
  (old: OldLoan) => (revisionsOf(old).length === 0
    ? store(old)
    : Deal.db.transaction(async (session) => await store(old, session) && renumberHistory(old, session))),
  { parallel: AT_ONCE },
)
