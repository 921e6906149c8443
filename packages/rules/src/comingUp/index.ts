import type { DealDues, DealKind, Due, LedgerStanding, PrivateItem } from '@slr/contract'
import { addDays, dayIn, isTimeZone } from '../calendar'
import { unmarkedOn } from '../ledger'
import { unpaidOccurrences } from '../tracker'

const COMING_UP_DAYS = 30

/** The server looks twice as far, so that a copy which is read offline for a month still shows every day. */
export const duesOf = ({ installments, today }: LedgerStanding): Due[] => {
  const lastDay = addDays(today, 2 * COMING_UP_DAYS)
  return installments.flatMap((installment) => {
    const { index, dueDate, graceEndsOn, comingFeeMinor } = installment
    const amountMinor = unmarkedOn(installment)
    return amountMinor > 0 && dueDate && graceEndsOn && dueDate <= lastDay
      ? [{ index, dueDate, graceEndsOn, amountMinor, comingFeeMinor }]
      : []
  })
}

/** One payment to make or to receive. */
export interface ComingPayment {
  /** The same for as long as it is the same payment. */
  id: string
  /** A `debt` is in the Tracker too. */
  source: DealKind | 'tracker' | 'debt'
  refId: string
  title?: string
  /** Who pays or is paid. */
  other?: string
  youPay: boolean
  dueDate: string
  amountMinor: number
  currency: string
  /** `grace` is past its date, and not yet overdue. */
  status: 'overdue' | 'grace' | 'today' | 'later'
}

const statusOn = (today: string, dueDate: string, graceEndsOn = dueDate): ComingPayment['status'] => {
  if (dueDate < today) {
    return graceEndsOn < today ? 'overdue' : 'grace'
  }
  return dueDate === today ? 'today' : 'later'
}

const dealPayments = ({ kind, timeZone: _zone, username, dues, ...deal }: DealDues, today: string) => dues
  .filter(({ dueDate }) => dueDate <= addDays(today, COMING_UP_DAYS))
  .map(({ index, dueDate, graceEndsOn, amountMinor, comingFeeMinor }): ComingPayment => {
    const status = statusOn(today, dueDate, graceEndsOn)
    const feeMinor = status === 'overdue' ? comingFeeMinor : 0
    const other = username ? `@${username}` : undefined
    return { ...deal, id: `${deal.refId}-${index}`, source: kind, other, dueDate, amountMinor: amountMinor + feeMinor, status }
  })

const trackerPayments = (item: PrivateItem, today: string, lastDay: string) => {
  const { id: refId, title, person, currency, direction, category } = item
  const source = category === 'debt' ? 'debt' : 'tracker'
  return unpaidOccurrences(item, lastDay).map((occurrence): ComingPayment => ({
    ...occurrence,
    id: `${refId}-${occurrence.dueDate}`,
    source,
    refId,
    title,
    other: person,
    youPay: direction === 'owed_by_me',
    currency,
    status: statusOn(today, occurrence.dueDate),
  }))
}

const byUrgency = (a: ComingPayment, b: ComingPayment) => Number(b.status === 'overdue') - Number(a.status === 'overdue')
  || ((a.dueDate === b.dueDate ? a.id < b.id : a.dueDate < b.dueDate) ? -1 : 1)

/** What is overdue, then what is due within 30 days. A deal goes by its own zone's day, and the Tracker by the device's. */
export const comingUp = (deals: readonly DealDues[], items: readonly PrivateItem[], now: Date, deviceZone: string) => {
  const today = dayIn(now, deviceZone)
  const lastDay = addDays(today, COMING_UP_DAYS)
  const payments = [
    // Hermes on iOS does not know every zone.
    ...deals.flatMap((deal) => dealPayments(deal, isTimeZone(deal.timeZone) ? dayIn(now, deal.timeZone) : today)),
    ...items.flatMap((item) => (item.nextDue <= lastDay ? trackerPayments(item, today, lastDay) : [])),
  ].sort(byUrgency)

  const totals = new Map<string, { currency: string, payMinor: number, receiveMinor: number }>()
  for (const { currency, youPay, amountMinor } of payments) {
    const total = totals.get(currency) ?? { currency, payMinor: 0, receiveMinor: 0 }
    total[youPay ? 'payMinor' : 'receiveMinor'] += amountMinor
    totals.set(currency, total)
  }
  return { payments, totals: [...totals.values()], lastDay }
}
export type ComingUp = ReturnType<typeof comingUp>
