import fc from 'fast-check'
import { addDays, addMonths } from '../calendar'
import { checkRentalDates, missingDocuments, quoteRental, rangesOverlap } from '.'

const seeded = { seed: 7, numRuns: 300 }
const range = (startDate, endDate) => ({ startDate, endDate })
const anyRange = fc
  .tuple(fc.nat(1500), fc.nat(400))
  .map(([start, days]) => range(addDays('2027-01-01', start), addDays('2027-01-01', start + days)))

const refusalOf = (run) => {
  try {
    run()
  } catch (error) {
    return error
  }
}

describe('the price', () => {
  test.each([
    ['day', '2027-10-30', '2027-11-01', 2],
    ['day', '2027-03-10', '2027-03-10', 1],
    ['week', '2027-03-01', '2027-03-08', 1],
    ['week', '2027-03-01', '2027-03-09', 2],
    ['month', '2027-01-31', '2027-02-28', 1],
    ['month', '2027-01-31', '2027-03-01', 2],
    ['month', '2027-01-31', '2027-03-31', 2],
    ['month', '2027-12-15', '2028-01-16', 2],
    ['month', '2027-03-10', '2027-03-10', 1],
  ])('by the %s from %s to %s is %i periods', (period, start, end, periods) => {
    expect(quoteRental({ priceMinor: 1999, period }, range(start, end))).toMatchObject({ periods, totalMinor: 1999 * periods })
  })

  test('charges the fewest whole periods that reach the day of return', () => {
    const after = { day: addDays, week: (day, count) => addDays(day, count * 7), month: addMonths }
    fc.assert(fc.property(anyRange, fc.constantFrom('day', 'week', 'month'), (dates, period) => {
      const { periods } = quoteRental({ priceMinor: 100, period }, dates)
      expect(after[period](dates.startDate, periods) >= dates.endDate).toBe(true)
      expect(periods === 1 || after[period](dates.startDate, periods - 1) < dates.endDate).toBe(true)
    }), seeded)
  })
})

describe('the dates', () => {
  test('overlap exactly when they hold a day in common', () => {
    const short = fc.tuple(fc.nat(12), fc.nat(5))
    const held = ([start, days]) => Array.from({ length: Math.max(1, days) }, (_, day) => start + day)
    const dated = ([start, days]) => range(addDays('2027-02-20', start), addDays('2027-02-20', start + days))
    fc.assert(fc.property(short, short, (a, b) => {
      expect(rangesOverlap(dated(a), dated(b))).toBe(held(a).some((day) => held(b).includes(day)))
    }), seeded)
  })

  test.each([
    ['2027-03-09', '2027-03-12', 'rental_start_past'],
    ['2027-03-12', '2027-03-11', 'rental_end_before_start'],
    ['2027-03-10', '2032-03-11', 'rental_too_long'],
    ['2027-03-10', '2027-03-10', undefined],
  ])('%s to %s, asked on 10 March: %s', (start, end, problem) => {
    expect(refusalOf(() => checkRentalDates(range(start, end), '2027-03-10'))?.problem).toBe(problem)
  })
})

test('each required kind of document must be there', () => {
  expect(missingDocuments(['id', 'license'], ['id', 'id', 'other'])).toEqual(['license'])
})
