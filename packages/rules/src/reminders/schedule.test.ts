import fc from 'fast-check'
import { addDays, dayIn } from '../calendar'
import { stepReminders, upcomingReminders } from './schedule'

const debt = (dueDate, more = {}) => ({
  dueDate,
  lastDay: addDays(dueDate, 2),
  owedMinor: 10000,
  unmarkedMinor: 10000,
  feeAtStake: true,
  comingFeeMinor: 500,
  ...more,
})
const facts = (more = {}) => ({
  timeZone: 'Europe/Paris',
  recurringOverdue: false,
  debts: [debt('2027-03-29')],
  unconfirmedMarks: [],
  ...more,
})
const person = (more = {}) => ({ side: 'payer', timeZone: 'Europe/Paris', timing: { leadDays: [3], time: '09:00' }, ...more })
const lender = person({ side: 'receiver' })
const start = new Date('2027-03-01T00:00Z')
const listed = (loan, who = person(), limit = 9) =>
  upcomingReminders(loan, who, start, limit).map(({ type, at }) => `${type} ${at.toISOString().slice(5, 16)}`)

describe('upcoming reminders', () => {
  it('come before the due date, on it and on the last day of grace, at 09:00 across a clock change', () => {
    expect(listed(facts())).toEqual(['due_soon 03-26T08:00', 'due_today 03-29T07:00', 'fee_tomorrow 03-31T07:00'])
    expect(listed(facts(), lender)).toEqual([])
  })

  it('say one thing on a day that is both due and last', () => {
    expect(listed(facts({ debts: [debt('2027-03-10', { lastDay: '2027-03-10' })] }))).toEqual([
      'due_soon 03-07T08:00',
      'fee_tomorrow 03-10T08:00',
    ])
  })

  it('follow a person’s own days and time, and skip the fee warning where there is no fee', () => {
    const pro = person({ timing: { leadDays: [1, 7], time: '18:30' } })
    expect(listed(facts({ debts: [debt('2027-03-10', { feeAtStake: false })] }), pro)).toEqual([
      'due_soon 03-03T17:30',
      'due_soon 03-09T17:30',
      'due_today 03-10T17:30',
    ])
  })

  it('repeat daily once overdue, and pass to the lender while marks cover what is overdue', () => {
    expect(listed(facts({ recurringOverdue: true }), person(), 5).slice(3)).toEqual(['overdue 04-01T07:00', 'overdue 04-02T07:00'])

    expect(upcomingReminders(facts({ recurringOverdue: true }), person(), start, 4).map(({ amountMinor }) => amountMinor)).toEqual([
      10000,
      10000,
      10000,
      10500,
    ])

    const marked = facts({
      recurringOverdue: true,
      debts: [debt('2027-03-10', { unmarkedMinor: 0 }), debt('2027-03-13', { feeAtStake: false })],
      unconfirmedMarks: [{ day: '2027-03-09', amountMinor: 10000 }],
    })
    expect(listed(marked, lender)).toEqual(['11', '13', '14', '15'].map((day) => `mark_unconfirmed 03-${day}T08:00`))
    expect(listed(marked, person(), 3)).toEqual(['due_soon 03-10T08:00', 'due_today 03-13T08:00', 'overdue 03-16T08:00'])
  })

  it('warn a payer in Los Angeles before the fee falls in Auckland', () => {
    const far = facts({ timeZone: 'Pacific/Auckland', debts: [debt('2027-03-10')] })
    expect(listed(far, person({ timeZone: 'America/Los_Angeles' }))[2]).toBe('fee_tomorrow 03-11T17:00')
  })
})

describe('a step', () => {
  const step = (now, loan = facts()) => stepReminders(loan, person(), start, new Date(now))

  it('sends one true reminder for all that an outage missed', () => {
    expect(step('2027-03-28T10:00Z').send).toMatchObject({ type: 'due_soon', day: '2027-03-28' })
    expect(step('2027-03-30T10:00Z')).toMatchObject({ send: { type: 'due_missed' }, nextAt: new Date('2027-03-31T07:00Z') })
    expect(step('2027-04-04T10:00Z', facts({ recurringOverdue: true })).send.type).toBe('overdue')
  })

  it('waits for the morning when it runs at night', () => {
    expect(step('2027-03-29T20:00Z')).toEqual({ since: start, nextAt: new Date('2027-03-30T07:00Z') })
    expect(step('2027-03-30T01:00Z')).toEqual({ since: start, nextAt: new Date('2027-03-30T07:00Z') })
  })

  it('never sends twice in a loan’s day and always looks ahead, whatever the zones and gaps', () => {
    const zone = fc.constantFrom('Europe/Paris', 'Pacific/Auckland', 'America/Los_Angeles', 'Asia/Kolkata')
    fc.assert(
      fc.property(zone, zone, fc.array(fc.integer({ min: 1, max: 5000 }), { minLength: 20, maxLength: 40 }), (loanZone, ownZone, gaps) => {
        const loan = facts({ timeZone: loanZone, recurringOverdue: true, debts: [debt('2027-03-08'), debt('2027-03-29')] })
        const days = []
        let [since, now] = [start, start]
        for (const minutes of gaps) {
          now = new Date(now.getTime() + minutes * 60_000)
          const next = stepReminders(loan, person({ timeZone: ownZone }), since, now)
          expect(next.nextAt > now).toBe(true)
          since = next.since
          days.push(...(next.send ? [dayIn(now, loanZone)] : []))
        }
        expect(new Set(days).size).toBe(days.length)
      }),
      { seed: 5, numRuns: 30 },
    )
  })
})
