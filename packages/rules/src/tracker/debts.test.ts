import fc from 'fast-check'
import { newLoanSchema } from '@slr/contract'
import { previewOffer } from '../loan'
import {
  debtBalance,
  editItem,
  finalDay,
  isPaidOff,
  loanTermsOfDebt,
  markItemDone,
  newItem,
  nextAmountOf,
  recordDebtPayment,
  removeDebtPayment,
  unpaidOccurrences,
} from '.'

const now = '2027-04-10T09:00:00.000Z'
const today = '2027-04-10'
const once = {
  title: 'Car',
  person: 'Léa',
  amountMinor: 100_000,
  currency: 'EUR',
  direction: 'owed_to_me',
  category: 'debt',
  schedule: 'once',
  nextDue: '2027-01-31',
}
const monthly = { ...once, schedule: 'monthly', amountMinor: 35_000, totalMinor: 100_000 }
const debt = (input) => newItem('debt', input, now)
const pay = (item, amountMinor, paidOn = today) =>
  recordDebtPayment(item, { id: `p${item.payments?.length ?? 0}`, amountMinor, paidOn }, today, now)
const markDone = (item) => markItemDone(item, now, { id: `p${item.payments?.length ?? 0}`, paidOn: today })

test('part payments lower a debt, the last archives it, and removing one brings it back', () => {
  const part = pay(debt(once), 30_000)
  expect([debtBalance(part), nextAmountOf(part), part.done]).toEqual([70_000, 70_000, false])
  expect(() => pay(part, 70_001)).toThrow('tracker_above_owed')
  expect(() => pay(part, 1, '2027-04-11')).toThrow('tracker_paid_later')
  const whole = pay(part, 70_000)
  expect([whole.done, isPaidOff(whole)]).toEqual([true, true])
  expect(debtBalance(removeDebtPayment(whole, 'p0', now))).toBe(30_000)
  expect(removeDebtPayment(whole, 'p0', now).done).toBe(false)
})

test('payments cover the parts in order, and the last part takes what is left', () => {
  const item = pay(debt(monthly), 40_000)
  expect(unpaidOccurrences(item, '2030-01-01')).toEqual([
    { dueDate: '2027-02-28', amountMinor: 30_000 },
    { dueDate: '2027-03-31', amountMinor: 30_000 },
  ])
  expect(finalDay(item)).toBe('2027-03-31')
  const marked = markDone(item)
  expect(marked).toMatchObject({ nextDue: '2027-03-31', payments: [{ amountMinor: 40_000 }, { amountMinor: 30_000 }] })
  expect(markDone(marked).done).toBe(true)
  expect(removeDebtPayment(item, 'p0', now)).toMatchObject({ nextDue: '2027-01-31', settled: [] })
})

test('an edit reprices nothing that is paid, and cannot go below it', () => {
  const item = pay(debt(monthly), 35_000)
  const smaller = editItem(item, { ...monthly, nextDue: item.nextDue, amountMinor: 10_000 }, now)
  expect([smaller.nextDue, nextAmountOf(smaller), debtBalance(smaller)]).toEqual(['2027-02-28', 10_000, 65_000])
  expect(() => editItem(item, { ...monthly, nextDue: item.nextDue, totalMinor: 34_999 }, now)).toThrow('tracker_below_paid')

  const split = editItem(pay(debt(once), 50_000), { ...monthly, nextDue: '2027-05-01' }, now)
  expect(unpaidOccurrences(split, '2030-01-01')).toEqual([
    { dueDate: '2027-05-01', amountMinor: 35_000 },
    { dueDate: '2027-06-01', amountMinor: 15_000 },
  ])
  expect(editItem(pay(debt(once), 100_000), { ...once, amountMinor: 120_000 }, now).done).toBe(false)
})

test('a repeating debt with no total goes on as a bill does, with a log', () => {
  const item = markDone(pay(debt({ ...monthly, totalMinor: undefined }), 5000))
  expect([item.nextDue, debtBalance(item), item.payments.map(({ amountMinor }) => amountMinor)]).toEqual([
    '2027-02-28',
    undefined,
    [5000, 30_000],
  ])
})

test('whatever is paid and taken back, what is left adds up to the total', () => {
  const moves = fc.array(fc.oneof(fc.integer({ min: 1, max: 60_000 }), fc.constant('done'), fc.constant('remove')), { maxLength: 12 })
  fc.assert(fc.property(fc.integer({ min: 300, max: 120_000 }), moves, (amountMinor, steps) => {
    steps.reduce((item, step, n) => {
      const id = `p${n}`
      let next = item
      if (step === 'remove') {
        next = item.payments?.length ? removeDebtPayment(item, item.payments[n % item.payments.length].id, now) : item
      } else if (!item.done) {
        next = step === 'done'
          ? markItemDone(item, now, { id, paidOn: today })
          : recordDebtPayment(item, { id, amountMinor: Math.min(step, debtBalance(item)), paidOn: today }, today, now)
      }
      const sum = (rows = []) => rows.reduce((total, row) => total + row.amountMinor, 0)
      const left = unpaidOccurrences({ ...next, done: false }, '2199-01-01')
      expect([sum(left), debtBalance(next)]).toEqual(Array(2).fill(100_000 - sum(next.payments)))
      expect(left[0]?.dueDate ?? next.nextDue).toBe(next.nextDue)
      return next
    }, debt({ ...monthly, amountMinor }))
  }), { seed: 21, numRuns: 100 })
})

test.each([once, monthly])('a $schedule debt becomes a loan offer with the same balance and next payment', (input) => {
  const item = pay(pay(debt(input), 35_000, '2027-02-01'), 5000, '2027-01-10')
  const terms = newLoanSchema.parse({ ...loanTermsOfDebt(item, today), shareLink: true, alreadyFunded: true })
  expect(terms.role).toBe('lender')
  const { balanceMinor, markedMinor, next } = previewOffer(terms, today)
  expect([balanceMinor - markedMinor, next.dueDate, next.amountMinor]).toEqual([60_000, item.nextDue, nextAmountOf(item)])
})
