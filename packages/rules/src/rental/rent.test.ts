import fc from 'fast-check'
import { addDays } from '../calendar'
import { quoteRental, rentPeriods } from '.'

const rents = (cycle, endDate, priceMinor = 65_000) => rentPeriods(cycle, { startDate: cycle.startDate, endDate }, () => priceMinor)

test('650.00 a month due on the 1st, from 15 January to 1 February a year on, is 356.45 and then twelve whole rents', () => {
  const cycle = { startDate: '2027-01-15', period: 'month', rentDay: 1 }
  expect(rents(cycle, '2028-02-01').map(({ amountMinor }) => amountMinor)).toEqual([35_645, ...Array(12).fill(65_000)])
  expect(quoteRental({ ...cycle, priceMinor: 65_000, billing: 'each_period' }, { startDate: '2027-01-15', endDate: '2028-02-01' }))
    .toMatchObject({ periods: 13, firstMinor: 35_645, totalMinor: 815_645 })
})

test('rent from the 31st keeps its day, and a last part period costs its days, rounded half up', () => {
  expect(
    rents({ startDate: '2027-01-31', period: 'month' }, '2027-04-15', 1001).map(({ startDate, amountMinor }) => [startDate, amountMinor]),
  ).toEqual([
    ['2027-01-31', 1001],
    ['2027-02-28', 1001],
    ['2027-03-31', 501],
  ])
})

test('the periods cover each day of a stay once, and only the first and last can be parts', () => {
  const anyCycle = fc.record({
    startDate: fc.nat(1500).map((days) => addDays('2027-01-01', days)),
    period: fc.constantFrom('week', 'month'),
    rentDay: fc.option(fc.integer({ min: 1, max: 28 }), { nil: undefined }),
  })
  fc.assert(fc.property(anyCycle, fc.integer({ min: 1, max: 800 }), (cycle, days) => {
    const endDate = addDays(cycle.startDate, days)
    const periods = rents(cycle, endDate)
    expect([...periods.map(({ startDate }) => startDate), endDate]).toEqual([cycle.startDate, ...periods.map((period) => period.endDate)])
    expect(periods.every((period) => period.startDate < period.endDate && period.amountMinor <= 65_000)).toBe(true)
    expect(periods.slice(1, -1).every(({ amountMinor }) => amountMinor === 65_000)).toBe(true)
  }), { seed: 7, numRuns: 300 })
})
