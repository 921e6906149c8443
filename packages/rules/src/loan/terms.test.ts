import fc from 'fast-check'
import { addDays, daysBetween, nthRepeat } from '../calendar'
import { interestByYear, lastDueDate, sumOf } from '../ledger'
import { enterSetOff, loanStanding, planSetOff, previewOffer } from '.'
import { anySteps, anyTerms, play } from './testSupport/anyStory'
import { baseTerms, story } from './testSupport/story'

const DAY = baseTerms.startDate
const column = (terms, name) => previewOffer({ ...baseTerms, ...terms }, DAY).installments.map((line) => line[name])
const byAmount = (installmentMinor) => ({ installmentCount: undefined, installmentMinor })

const refusalOf = (terms) => {
  try {
    story(terms)
  } catch (refusal) {
    return refusal.describe('en').fields
  }
}

describe('a schedule', () => {
  test('by amount ends in what is left', () => {
    expect(column({ amountMinor: 100_000, ...byAmount(35000) }, 'amountMinor')).toEqual([35000, 35000, 30000])
  })

  test.each([
    [{ firstDueDate: '2027-03-31' }, ['2027-03-31', '2027-04-30', '2027-05-31']],
    [{ interval: 'four_weeks' }, ['2027-03-03', '2027-03-31', '2027-04-28']],
    [{ interval: 'quarter', startDate: '2026-11-30' }, ['2027-02-28', '2027-05-30', '2027-08-30']],
    [
      { interval: 'year', firstDueDate: '2028-02-29', installmentCount: 5 },
      ['2028-02-29', '2029-02-28', '2030-02-28', '2031-02-28', '2032-02-29'],
    ],
  ])('with %j falls on %j', (terms, dueDates) => {
    expect(column(terms, 'dueDate')).toEqual(dueDates)
  })

  test('with no due date is never overdue, and asks for nothing', () => {
    const loan = story({ installmentCount: undefined, interval: undefined, onDemand: true }).funded()
    expect([loan.rows('2190-01-01'), loan.waits('2190-01-01'), loan.wakeDay(DAY)]).toEqual([['due 30000'], [], undefined])
  })

  test.each([
    [{ installmentMinor: 100 }, 'installmentMinor'],
    [{ onDemand: true }, 'dueDate'],
    [{ firstDueDate: '2027-02-02' }, 'firstDueDate'],
    [{ installmentCount: undefined, onDemand: true, annualRatePpm: 1 }, 'annualRatePpm'],
  ])('with %j is refused at %s', (terms, field) => {
    expect(Object.keys(refusalOf(terms))).toEqual([field])
  })

  test('with too small a payment is refused, with the least that would do', () => {
    const terms = { amountMinor: 1_800_000, annualRatePpm: 40_000 }
    expect(refusalOf({ ...terms, ...byAmount(6000) }).installmentMinor).toContain('85.94\u00a0USD')
    expect([refusalOf({ ...terms, ...byAmount(8593) }), column({ ...terms, ...byAmount(8594) }, 'index').length])
      .toEqual([expect.anything(), 360])
  })
})

describe('interest', () => {
  test('gives Apache Fineract’s schedule for 100.00 at 9.4822% in 6 months', () => {
    const terms = { amountMinor: 10000, annualRatePpm: 94_822, installmentCount: 6 }
    expect([column(terms, 'amountMinor')[0], column(terms, 'interestMinor')]).toEqual([1713, [79, 66, 53, 40, 27, 13]])
  })

  test('gives GnuCash’s payment for 800.00 at 12% in 12 months', () => {
    expect(column({ amountMinor: 80000, annualRatePpm: 120_000, installmentCount: 12 }, 'amountMinor').slice(0, 11))
      .toEqual(Array(11).fill(7108))
  })

  const twelve = { amountMinor: 120_000, annualRatePpm: 120_000, installmentCount: 12, startDate: '2027-04-01', lateFeeMinor: 0 }
  const funded = (terms) => story({ ...twelve, ...terms }, '2027-04-01').funded()

  test('on an odd first period is weighted by its days, and the first installment takes the difference', () => {
    const odd = { ...twelve, startDate: '2027-04-16', firstDueDate: '2027-06-01' }
    expect([column(odd, 'interestMinor')[0], column(odd, 'amountMinor').slice(0, 2)]).toEqual([1800, [11262, 10662]])
    expect(column({ ...twelve, installmentCount: undefined, dueDate: '2027-10-01' }, 'interestMinor')).toEqual([7200])
  })

  test('is in the balance up to today, and lateness earns none', () => {
    const loan = funded()
    expect(['2027-04-01', '2027-04-16', '2027-05-01'].map((day) => loan.on(day).balanceMinor)).toEqual([120_000, 120_600, 121_200])
    expect(loan.on('2040-01-01').balanceMinor).toBe(120_000 + loan.on('2027-04-01').totalInterestMinor)
  })

  const sentOn = (day, terms) =>
    story({ ...twelve, ...terms }, '2027-04-01').lender(day, 'approve').lender(day, 'funds-sent').borrower(day, 'funds-received')

  test('is not owed for the days before the money was sent', () => {
    const loan = sentOn('2027-04-16')
    expect(['2027-04-16', '2027-04-21', '2027-05-01'].map((day) => loan.on(day).balanceMinor)).toEqual([120_000, 120_200, 120_600])
    expect(loan.column('2027-04-16', 'amountMinor').slice(0, 2)).toEqual([10062, 10662])
    expect(sentOn('2027-06-01').on('2027-06-01').balanceMinor).toBe(120_000)
  })

  test('runs from a start date that was already past when the loan was offered', () => {
    expect(sentOn('2027-04-16', { startDate: '2027-03-16' }).on('2027-04-16').balanceMinor).toBe(121_200)
  })

  test('ends on a sum that was never lent, where that is corrected after new terms', () => {
    const loan = funded().revised('2027-04-10', { graceDays: 5 }).corrected('2027-04-16', { principalMinor: 60000 })
    expect(loan.column('2027-04-16', 'interestMinor')).toEqual([900, 502, 401, 298, 195, 90])
  })

  test('is covered first, and counted in the year in which it was paid', () => {
    const loan = funded().repaid('2027-05-01', { index: 0, amountMinor: 1000 }).repaid('2028-01-01', { index: 0, amountMinor: 500 })
    expect(interestByYear(loan.on('2028-01-01'))).toEqual([{ year: '2027', amountMinor: 1000 }, { year: '2028', amountMinor: 200 }])
  })

  test('ends on the day the balance is paid, however late that is confirmed', () => {
    const loan = funded().borrower('2027-04-16', 'paid', { index: 0, amountMinor: 120_600 }).lender('2027-06-20', 'confirm', { index: 0 })
    expect([loan.loan.state, loan.on('2030-01-01').totalInterestMinor]).toEqual(['completed', 600])
  })

  test('stays as it is where a lump sum covers the next installments', () => {
    const before = funded().column('2027-04-16', 'interestMinor')
    const loan = funded().repaid('2027-04-16', { index: 0, amountMinor: 60000 })
    expect([loan.column('2027-04-16', 'interestMinor'), loan.on('2027-04-16').next.dueDate]).toEqual([before, '2027-10-01'])
  })

  test('falls where it shortens the loan, which keeps the size of the payments', () => {
    const standing = funded().repaid('2027-04-16', { index: 0, amountMinor: 60000, shorten: true }).on('2027-04-16')
    expect(standing.installments.map(({ interestMinor }) => interestMinor)).toEqual([900, 502, 401, 298, 195, 90])
    expect(standing.installments.map(({ owedMinor }) => owedMinor)).toEqual([10662, 10662, 10662, 10662, 10662, 9076])
    expect(standing).toMatchObject({ balanceMinor: 60600, payments: [{ parts: [{ principalMinor: 60000, interestMinor: 0 }] }] })
  })

  test('earned so far joins the next installment after a skip', () => {
    const { installments } = funded().revised('2027-04-16', { skipIndex: 0 }).on('2027-04-16')
    expect(installments.slice(0, 2))
      .toMatchObject([{ dueDate: '2027-06-01', interestMinor: 2400, amountMinor: 11262 }, { amountMinor: 10662 }])
  })

  test('on payments from before the loan was entered follows the schedule', () => {
    const priorPayments = Array.from({ length: 22 }, (_, n) => ({ amountMinor: 35000, paidOn: nthRepeat('2025-03-01', 'month', n) }))
    const car = {
      amountMinor: 1_800_000,
      annualRatePpm: 40_000,
      ...byAmount(35000),
      startDate: '2025-02-01',
      firstDueDate: '2025-03-01',
      priorPayments,
    }
    const standing = story(car, '2026-12-20').lender('2026-12-20', 'approve').on('2026-12-20')
    expect(standing).toMatchObject({ feesMinor: 0, paidMinor: 770_000, next: { index: 22, dueDate: '2027-01-01', amountMinor: 35000 } })
  })
})

describe('by consent', () => {
  test('a skip moves an installment and all later ones by one interval', () => {
    const loan = story({ startDate: '2027-01-31' }).funded().revised('2027-02-10', { skipIndex: 1 })
    expect([loan.column('2027-02-10', 'dueDate'), loan.column('2027-02-10', 'amountMinor')])
      .toEqual([['2027-02-28', '2027-04-30', '2027-05-31'], [10000, 10000, 10000]])
  })

  test('more money keeps the size of the payments, and needs the first sum to have come', () => {
    const loan = story().funded().revised('2027-02-10', { extraMinor: 15000 })
    expect([loan.column('2027-02-10', 'amountMinor'), loan.loan.terms.amountMinor, loan.event.type])
      .toEqual([[10000, 10000, 10000, 10000, 5000], 45000, 'more_lent'])
    expect(() => story().lender(DAY, 'approve').lender(DAY, 'propose', { extraMinor: 100 })).toThrow('loan_more_needs_funds')
  })

  test('more money that was mistyped is corrected in the sum lent, which then names no wrong part', () => {
    const { loan } = story().funded().revised('2027-02-10', { extraMinor: 50000 }).corrected('2027-02-11', { principalMinor: 35000 })
    expect([loanStanding(loan, '2027-02-11').balanceMinor, loan.additions]).toEqual([35000, undefined])
  })

  test('more money outlasts a correction of the first sum that was still waiting', () => {
    const loan = story().funded().lender('2027-02-09', 'correct', { principalMinor: 25000 }).revised('2027-02-10', { extraMinor: 50000 })
    expect(loan.borrower('2027-02-11', 'accept-correction').on('2027-02-11').balanceMinor).toBe(75000)
  })

  test('a tab with no due date grows', () => {
    const loan = story({ installmentCount: undefined, onDemand: true }).funded().repaid(DAY, { index: 0, amountMinor: 100 })
    expect(loan.revised(DAY, { extraMinor: 2000 }).revised(DAY, { extraMinor: 500 }).rows(DAY)).toEqual(['due 32400'])
  })

  test('a loan without interest is shortened from its end', () => {
    const loan = story().funded().repaid('2027-03-03', { index: 0, amountMinor: 25000, shorten: true })
    expect([loan.rows('2027-03-03'), lastDueDate(loan.on('2027-03-03'))]).toEqual([['confirmed 0', 'due 5000'], '2027-04-03'])
  })
})

describe('against a reckoning in floating point', () => {
  const perYear = { week: 52, two_weeks: 26, four_weeks: 13, month: 12, quarter: 4, year: 1 }
  const anyLoan = fc.noBias(fc.record({
    amountMinor: fc.integer({ min: 100_000, max: 10_000_000 }),
    annualRatePpm: fc.integer({ min: 1, max: 360_000 }),
    installmentCount: fc.integer({ min: 2, max: 30 }),
    interval: fc.constantFrom(...Object.keys(perYear)),
    lateFeeMinor: fc.constant(0),
  }))

  /** A bank's table, with none of the ledger's code. `extra` is paid off after `share` of the first period. */
  const table = ({ amountMinor, annualRatePpm, installmentCount, interval }, extra = 0, share = 0) => {
    const rate = annualRatePpm / 1e6 / perYear[interval]
    const payment = Math.round(amountMinor * rate / (1 - (1 + rate) ** -installmentCount))
    const rows = []
    for (let left = amountMinor - extra; left > 0;) {
      const interest = Math.round((left + (rows.length === 0 ? extra * share : 0)) * rate + 1e-7)
      const principal = rows.length === installmentCount - 1 ? left : Math.min(left, payment - interest)
      rows.push([principal + interest, interest])
      left -= principal
    }
    return rows
  }
  const rowsOf = ({ installments }) => installments.map(({ owedMinor, interestMinor }) => [owedMinor, interestMinor])

  test('the schedule is the same to the cent, and its principal parts add up to the sum lent', () => {
    fc.assert(fc.property(anyLoan, (terms) => {
      const standing = story(terms).on(DAY)
      expect(rowsOf(standing)).toEqual(table(terms))
      expect(sumOf(standing.installments, (line) => line.amountMinor - line.interestMinor)).toBe(terms.amountMinor)
    }), { seed: 1, numRuns: 300 })
  })

  test('so is a shortened one', () => {
    fc.assert(fc.property(anyLoan, fc.integer({ min: 1, max: 90 }), fc.nat(6), (terms, percent, days) => {
      const [amountMinor, day] = [Math.floor(terms.amountMinor * percent / 100), addDays(DAY, days)]
      const standing = story(terms).funded().repaid(day, { index: 1, amountMinor, shorten: true }).on(day)
      const expected = table(terms, amountMinor, days / daysBetween(DAY, nthRepeat(DAY, terms.interval, 1)))
      expect(rowsOf(standing).filter(([owedMinor]) => owedMinor > 0)).toEqual(expected)
    }), { seed: 1, numRuns: 300 })
  })

  test('paying early never costs more', () => {
    fc.assert(
      fc.property(
        anyLoan,
        fc.integer({ min: 1, max: 100 }),
        fc.nat(200),
        fc.nat(200),
        fc.boolean(),
        (terms, percent, days, later, shorten) => {
          const amountMinor = Math.floor((terms.amountMinor * percent) / 100)
          const costOn = (day) => story(terms).funded().repaid(day, { index: 0, amountMinor, shorten }).on('2199-01-01').totalInterestMinor
          expect(costOn(addDays(DAY, days))).toBeLessThanOrEqual(costOn(addDays(DAY, days + later)))
          expect(costOn(addDays(DAY, days + later))).toBeLessThanOrEqual(story(terms).on(DAY).totalInterestMinor)
        },
      ),
      { seed: 1, numRuns: 200 },
    )
  })

  test('a loan at 0% is a loan without interest, in equal parts', () => {
    fc.assert(fc.property(anyLoan, ({ annualRatePpm: _rate, ...terms }) => {
      const { amountMinor, installmentCount: count } = terms
      const standing = story({ ...terms, annualRatePpm: 0 }).on('2028-01-01')
      expect(standing).toEqual(story(terms).on('2028-01-01'))
      expect(rowsOf(standing)).toEqual(Array.from({ length: count }, (_, n) => [
        Math.floor(amountMinor / count) + (n === count - 1 ? amountMinor % count : 0),
        0,
      ]))
    }), { seed: 1, numRuns: 100 })
  })
})

test('settling up leaves the net unchanged and one side at nothing, and reversing it leaves each loan as it was', () => {
  const anyDebt = fc.tuple(anyTerms, anySteps.map((steps) => steps.slice(0, 25)), fc.constantFrom('lender', 'borrower'))
  const moment = { today: '2029-06-15', now: '2029-06-15T12:00:00.000Z' }
  const figuresOf = (loan) =>
    (({ balanceMinor, markedMinor, installments }) => ({ balanceMinor, markedMinor, installments }))(loanStanding(loan, moment.today))
  let settled = 0
  fc.assert(fc.property(fc.array(anyDebt, { minLength: 3, maxLength: 5 }), fc.boolean(), (played, isSoon) => {
    const loans = played.map(([terms, steps, role]) => ({ role, ...play(terms, steps, undefined, (action) => action !== 'paid') }))
    moment.today = isSoon ? loans.map(({ standing }) => standing.today).sort().at(-1) : '2029-06-15'
    const debts = loans.filter(({ loan }) => loan.state === 'repaying')
      .map(({ loan, role }, n) => ({ loan, role, id: String(n), startDate: loan.terms.startDate, ...figuresOf(loan) }))
    const { amountMinor, parts } = planSetOff(debts)
    const after = debts.map((debt) => {
      const part = parts.find((candidate) => candidate.debt === debt)
      return { ...debt, loan: part ? enterSetOff(debt.loan, { id: 'set-off', amountMinor: part.takenMinor, ...moment }).loan : debt.loan }
    })
    const sides = (items) =>
      ['lender', 'borrower'].map((side) => sumOf(items, ({ loan, role }) => (role === side ? figuresOf(loan).balanceMinor : 0)))
    expect(sides(after)).toEqual(sides(debts).map((minor) => minor - amountMinor))
    expect(Math.min(...sides(after))).toBe(0)
    expect(after.map(({ loan }) => figuresOf(enterSetOff(loan, { id: 'set-off', amountMinor: 0, ...moment }).loan)))
      .toEqual(debts.map(({ loan }) => figuresOf(loan)))
    settled += Number(amountMinor > 0)
  }), { seed: 1, numRuns: 60 })
  expect(settled).toBeGreaterThan(15)
})
