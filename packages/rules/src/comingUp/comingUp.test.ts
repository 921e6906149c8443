import fc from 'fast-check'
import { plainStayTerms } from '@slr/contract'
import { addDays, addMonths, dayIn } from '../calendar'
import { story } from '../loan/testSupport/story'
import { makeRentalMove, rentalFacts, requestedRental, signRental } from '../rental'
import { markItemDone, newItem, recordDebtPayment } from '../tracker'
import { comingUp, duesOf } from '.'

const HOUR = 3_600_000
const START = '2027-02-03'

const zones = fc.constantFrom('UTC', 'Europe/Paris', 'America/Los_Angeles', 'Pacific/Auckland', 'Pacific/Kiritimati', 'Asia/Kathmandu')
const currencies = fc.constantFrom('USD', 'EUR', 'JPY')

/** A loan with one payment made on its first day, which is confirmed or only marked. */
const loans = fc.record({
  terms: fc.record({
    amountMinor: fc.integer({ min: 10_000, max: 900_000 }),
    currency: currencies,
    installmentCount: fc.integer({ min: 1, max: 20 }),
    interval: fc.constantFrom('week', 'two_weeks', 'month'),
    lateFeeMinor: fc.constantFrom(0, 500),
    graceDays: fc.integer({ min: 0, max: 10 }),
    annualRatePpm: fc.constantFrom(undefined, 120_000),
  }),
  paidMinor: fc.integer({ min: 1, max: 9000 }),
  confirmed: fc.boolean(),
  youPay: fc.boolean(),
  timeZone: zones,
}).map(({ terms, paidMinor, confirmed, ...rest }) => {
  const told = story(terms).funded()
  const payment = { index: 0, amountMinor: paidMinor }
  return { ...rest, currency: terms.currency, told: confirmed ? told.repaid(START, payment) : told.borrower(START, 'paid', payment) }
})

/** A tenancy with its first payment marked or confirmed, in part or whole, or one that is handed over. */
const tenancies = fc.record({
  terms: fc.record({
    priceMinor: fc.integer({ min: 10_000, max: 90_000 }),
    depositMinor: fc.constantFrom(0, 30_000),
    currency: currencies,
    period: fc.constantFrom('week', 'month'),
    lateFeeMinor: fc.constantFrom(0, 500),
    graceDays: fc.integer({ min: 0, max: 10 }),
  }),
  steps: fc.integer({ min: 1, max: 3 }),
  paidMinor: fc.option(fc.integer({ min: 1, max: 9000 }), { nil: undefined, freq: 2 }),
  youPay: fc.boolean(),
  timeZone: zones,
}).map(({ terms, steps, paidMinor, ...rest }) => {
  const on = ({ rental }, day) => rentalFacts(rental, new Date(day))
  const play = (facts, [role, action, body = {}]) => makeRentalMove(facts, { role, action, body, files: [], newId: action }).facts
  const listing = { ...plainStayTerms, ...terms, ownerId: 'olga', billing: 'each_period' }
  const rental = { ...requestedRental(listing, { startDate: START, endDate: '2027-06-20' }, 'UTC', START), renterId: 'remy' }
  const signed = signRental(signRental(play(on({ rental }, START), ['owner', 'approve']), 'owner'), 'renter')
  const course = [['renter', 'payment_proof', { amountMinor: paidMinor }], ['owner', 'confirm_payment'], ['owner', 'handover']]
  const facts = course.slice(0, paidMinor ? Math.min(steps, 2) : steps).reduce(play, signed)
  return { ...rest, kind: 'rental', currency: terms.currency, told: { on: (day) => on(facts, day).standing } }
})

const item = (id, fields) =>
  newItem(id, { title: id, amountMinor: 999, currency: 'USD', direction: 'owed_by_me', category: 'bill', schedule: 'once', ...fields }, '')
const items = fc.array(fc.record({
  amountMinor: fc.integer({ min: 1, max: 50_000 }),
  currency: currencies,
  direction: fc.constantFrom('owed_by_me', 'owed_to_me'),
  schedule: fc.constantFrom('once', 'weekly', 'monthly', 'yearly'),
  nextDue: fc.integer({ min: -5, max: 150 }).map((days) => addDays(START, days)),
}), { maxLength: 5 }).map((all) => all.map((fields, n) => item(`item${n}`, fields)))

/** Debts of 200.00 in parts, with a payment that may cover several. */
const debts = fc.array(fc.record({
  amountMinor: fc.integer({ min: 1000, max: 15_000 }),
  paidMinor: fc.integer({ min: 1, max: 20_000 }),
  currency: currencies,
  direction: fc.constantFrom('owed_by_me', 'owed_to_me'),
  schedule: fc.constantFrom('weekly', 'monthly'),
  nextDue: fc.integer({ min: -5, max: 150 }).map((days) => addDays(START, days)),
}), { maxLength: 3 }).map((all) => all.map(({ paidMinor, ...fields }, n) => {
  const debt = item(`debt${n}`, { ...fields, category: 'debt', totalMinor: 20_000 })
  return recordDebtPayment(debt, { id: 'one', amountMinor: paidMinor, paidOn: START }, START, '')
}))

const anyDeals = fc.array(fc.oneof(loans, tenancies), { maxLength: 5 })
const anyTracker = fc.tuple(items, debts).map((both) => both.flat())

const served = (deals, at) => deals.map(({ told, kind = 'loan', youPay, currency, timeZone }, n) =>
  ({ refId: `${kind}${n}`, kind, username: 'ana', youPay, currency, timeZone, dues: duesOf(told.on(dayIn(at, timeZone))) }))

const dueOnDebt = ({ firstDue, schedule, amountMinor, totalMinor, payments: [paid] }, lastDay) => {
  const days = Array.from({ length: 20 }, (_, n) => (schedule === 'weekly' ? addDays(firstDue, 7 * n) : addMonths(firstDue, n)))
  return Math.min(totalMinor, amountMinor * days.filter((day) => day <= lastDay).length) - paid.amountMinor
}

/** Each source by its own means: a deal's schedule as its screen shows it, a debt by arithmetic, a bill marked done until none is left. */
const sumOfSources = (deals, tracked, now, zone) => {
  const sums = {}
  const add = (currency, youPay, amount) => amount > 0 && (sums[`${currency} ${youPay}`] = (sums[`${currency} ${youPay}`] ?? 0) + amount)
  for (const { told, youPay, currency, timeZone } of deals) {
    const { installments, today } = told.on(dayIn(now, timeZone))
    installments.forEach((line) => line.dueDate <= addDays(today, 30) && add(currency, youPay, line.owedMinor - line.markedMinor))
  }
  const lastDay = addDays(dayIn(now, zone), 30)
  for (const debt of tracked.filter(({ category }) => category === 'debt')) {
    add(debt.currency, debt.direction === 'owed_by_me', dueOnDebt(debt, lastDay))
  }
  for (let left of tracked.filter(({ category }) => category === 'bill')) {
    for (; !left.done && left.nextDue <= lastDay; left = markItemDone(left, '', { id: 'unused', paidOn: START })) {
      add(left.currency, left.direction === 'owed_by_me', left.amountMinor)
    }
  }
  return sums
}

it('equals the sum of its sources at any hour in any zone, also from a copy up to a month old', () => {
  const hours = (days) => fc.integer({ min: 0, max: days * 24 })
  fc.assert(fc.property(anyDeals, anyTracker, zones, hours(120), hours(29), (deals, tracked, zone, readAfter, age) => {
    const readAt = new Date(Date.parse(addDays(START, 2)) + readAfter * HOUR)
    const now = new Date(readAt.getTime() + age * HOUR)
    const joined = comingUp(served(deals, readAt), tracked, now, zone)

    const totals = joined.totals
      .flatMap(({ currency, payMinor, receiveMinor }) => [[`${currency} true`, payMinor], [`${currency} false`, receiveMinor]])
    expect(Object.fromEntries(totals.filter(([, sum]) => sum > 0))).toEqual(sumOfSources(deals, tracked, now, zone))
    expect(joined).toEqual(comingUp(served(deals, now), tracked, now, zone))
    expect(new Set(joined.payments.map(({ id }) => id)).size).toBe(joined.payments.length)
  }), { seed: 19, numRuns: 300 })
})

it('counts a Tracker debt less its part payments, and no further than its total', () => {
  const fields = { category: 'debt', person: 'Léa', schedule: 'weekly', amountMinor: 4000, totalMinor: 10_000, nextDue: '2027-03-01' }
  const debt = recordDebtPayment(item('car', fields), { id: 'one', amountMinor: 5000, paidOn: '2027-03-02' }, '2027-03-02', '')
  expect(comingUp([], [debt], new Date('2027-03-10'), 'UTC').payments).toMatchObject([
    { source: 'debt', other: 'Léa', dueDate: '2027-03-08', amountMinor: 3000, status: 'overdue' },
    { dueDate: '2027-03-15', amountMinor: 2000, status: 'later' },
  ])
})

it('turns at midnight in each deal’s own zone, and puts what is overdue first', () => {
  const deals = [{ told: story({ graceDays: 0 }).funded(), youPay: true, currency: 'USD', timeZone: 'Pacific/Auckland' }]
  const copy = served(deals, new Date('2027-03-01'))
  const tracked = [item('gym', { nextDue: '2027-03-03' }), { ...item('paid', { nextDue: '2027-03-01' }), done: true }]
  const at = (instant) => comingUp(copy, tracked, new Date(instant), 'America/Los_Angeles').payments
    .map(({ id, status, amountMinor }) => `${id} ${status} ${amountMinor}`)
  expect(at('2027-03-03T10:59Z')).toEqual(['gym-2027-03-03 today 999', 'loan0-0 today 10000'])
  expect(at('2027-03-03T11:00Z')).toEqual(['loan0-0 overdue 10500', 'gym-2027-03-03 today 999', 'loan0-1 later 10000'])
})
