import fc from 'fast-check'
import { addDays, dayIn, daysBetween, formatDay, instantAt, isTimeZone, nthRepeat, parseDay } from '.'

const days = fc.integer({ min: 0, max: 30_000 }).map((offset) => addDays('2020-01-01', offset))

test.each([
  ['2027-01-30', 'month', ['2027-02-28', '2027-03-30', '2027-04-30', '2027-05-30']],
  ['2027-01-31', 'month', ['2027-02-28', '2027-03-31', '2027-04-30', '2027-05-31']],
  ['2028-02-29', 'year', ['2029-02-28', '2030-02-28', '2031-02-28', '2032-02-29']],
  ['2027-12-20', 'two_weeks', ['2028-01-03', '2028-01-17', '2028-01-31', '2028-02-14']],
])('repeats from %s by %s keep their day', (first, interval, expected) => {
  expect([1, 2, 3, 4].map((n) => nthRepeat(first, interval, n))).toEqual(expected)
})

test('adding days and counting them agree', () => {
  expect(daysBetween('2027-10-30', '2027-11-01')).toBe(2)
  fc.assert(
    fc.property(days, fc.integer({ min: -2000, max: 2000 }), (day, count) => daysBetween(day, addDays(day, count)) === count),
    { seed: 1 },
  )
})

describe('time zones', () => {
  test('today is today in the zone', () => {
    expect(dayIn('2027-03-11T07:30:00Z', 'America/Los_Angeles')).toBe('2027-03-10')
    expect(dayIn('2027-03-10T11:00:00Z', 'Pacific/Auckland')).toBe('2027-03-11')
    expect([isTimeZone('Asia/Kathmandu'), isTimeZone('Mars/Olympus')]).toEqual([true, false])
  })

  test.each([
    ['2027-07-01', '09:00', 'Asia/Kathmandu', '2027-07-01T03:15:00.000Z'],
    ['2027-03-28', '09:00', 'Europe/Berlin', '2027-03-28T07:00:00.000Z'],
    ['2027-03-28', '02:30', 'Europe/Berlin', '2027-03-28T01:30:00.000Z'],
    ['2027-10-31', '02:30', 'Europe/Berlin', '2027-10-31T00:30:00.000Z'],
  ])('%s %s in %s', (day, time, zone, instant) => {
    expect(instantAt(day, time, zone).toISOString()).toBe(instant)
  })

  test('a day starts at its midnight, even where clocks skip it', () => {
    fc.assert(fc.property(days, fc.constantFrom('America/Santiago', 'Pacific/Kiritimati', 'America/Havana', 'Asia/Beirut'), (day, zone) => {
      const midnight = instantAt(day, '00:00', zone).getTime()
      expect([dayIn(midnight - 1, zone), dayIn(midnight, zone)]).toEqual([addDays(day, -1), day])
    }), { seed: 1, numRuns: 1000 })
  })
})

describe('a day as text', () => {
  test('is shown in the locale', () => {
    expect([formatDay('2027-03-10', 'en-US'), formatDay('2027-03-10', 'fr-FR', 'long')]).toEqual(['Mar 10, 2027', '10 mars 2027'])
  })

  test.each([
    [' 2027-3-10 ', 'en-US', '2027-03-10'],
    ['3/10/27', 'en-US', '2027-03-10'],
    ['10.03.2027', 'de-DE', '2027-03-10'],
    ['March 10th, 2027', 'en-US', '2027-03-10'],
    ['1er fevrier 2027', 'fr-FR', '2027-02-01'],
    ['۲۰۲۷/۰۳/۱۰', 'fa-IR', '2027-03-10'],
    ['10 ju 2027', 'en-GB', null],
    ['2027-02-29', 'en-US', null],
    ['10/3', 'en-GB', null],
    ['', 'en-US', null],
  ])('%j in %s is %s', (text, locale, day) => {
    expect(parseDay(text, locale)).toBe(day)
  })

  test('is read back as it is shown', () => {
    fc.assert(
      fc.property(
        days,
        fc.constantFrom('en-US', 'en-GB', 'fr-FR', 'fr-CA'),
        fc.constantFrom('medium', 'long', 'numeric'),
        (day, locale, style) => parseDay(formatDay(day, locale, style), locale) === day,
      ),
      { seed: 1, numRuns: 300 },
    )
  })
})
