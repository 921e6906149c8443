import fc from 'fast-check'
import { addDays, nthRepeat } from '../calendar'
import { checkBackupSize, editItem, isBackupDue, markItemDone, newItem, planRestore, readBackup, trackerTotals, writeBackup } from '.'

const now = '2027-01-06T09:00:00.000Z'
const input = {
  title: 'Électricité',
  amountMinor: 4200,
  currency: 'EUR',
  direction: 'owed_by_me',
  category: 'bill',
  schedule: 'monthly',
  nextDue: '2027-01-31',
}
const item = (changes = {}) => newItem('a', { ...input, ...changes }, now)

const duesOf = (start, count) => {
  let current = start
  return Array.from({ length: count }, () => (current = markItemDone(current, now)).nextDue)
}

describe('marking done', () => {
  test.each([
    ['monthly', '2027-01-31', ['2027-02-28', '2027-03-31', '2027-04-30']],
    ['monthly', '2028-01-31', ['2028-02-29', '2028-03-31']],
    ['weekly', '2027-12-28', ['2028-01-04', '2028-01-11']],
    ['two_weekly', '2027-12-28', ['2028-01-11', '2028-01-25']],
    ['four_weekly', '2027-01-31', ['2027-02-28', '2027-03-28']],
    ['quarterly', '2027-08-31', ['2027-11-30', '2028-02-29', '2028-05-31']],
    ['yearly', '2028-02-29', ['2029-02-28', '2030-02-28', '2031-02-28', '2032-02-29']],
  ])('moves a %s item on from %s and keeps its day', (schedule, nextDue, dues) => {
    expect(duesOf(item({ schedule, nextDue }), dues.length)).toEqual(dues)
  })

  test('archives a one-time item', () => {
    expect(markItemDone(item({ schedule: 'once' }), now)).toMatchObject({ done: true, nextDue: '2027-01-31' })
  })

  test('archives an item whose next date could not be stored', () => {
    expect(markItemDone(item({ nextDue: '2199-12-31' }), now)).toMatchObject({ done: true, nextDue: '2199-12-31' })
  })

  test('never skips or repeats an occurrence', () => {
    const schedules = fc.constantFrom(
      ['weekly', 'week'],
      ['four_weekly', 'four_weeks'],
      ['quarterly', 'quarter'],
      ['monthly', 'month'],
      ['yearly', 'year'],
    )
    fc.assert(
      fc.property(fc.nat(1500), schedules, fc.nat(120), (offset, [schedule, interval], count) => {
        const firstDue = addDays('2027-01-01', offset)
        const current = { ...item({ schedule }), firstDue, nextDue: nthRepeat(firstDue, interval, count) }
        expect(markItemDone(current, now).nextDue).toBe(nthRepeat(firstDue, interval, count + 1))
      }),
      { seed: 11, numRuns: 300 },
    )
  })

  test('keeps the day through a new amount, and takes a new day from a new date', () => {
    const february = markItemDone(item(), now)
    expect(duesOf(editItem(february, { ...input, nextDue: '2027-02-28', amountMinor: 5000 }, now), 1)).toEqual(['2027-03-31'])
    expect(duesOf(editItem(february, { ...input, nextDue: '2027-02-15' }, now), 1)).toEqual(['2027-03-15'])
  })
})

test('an item ends at its end date, and goes on when that is put back', () => {
  const typed = { ...input, endDate: '2027-03-30' }
  const ended = markItemDone(markItemDone(item(typed), now), now)
  expect(ended).toMatchObject({ done: true, nextDue: '2027-02-28' })
  expect(editItem(ended, { ...typed, nextDue: '2027-02-28', endDate: undefined }, now)).toMatchObject({
    done: false,
    nextDue: '2027-03-31',
  })
  expect(() => item({ endDate: '2027-01-30' })).toThrow('tracker_ends_early')
})

test('a different amount holds for one occurrence, in totals that keep currencies and directions apart', () => {
  const dear = item({ nextAmountMinor: 9000 })
  const others = [item({ currency: 'CHF' }), item({ direction: 'owed_to_me', category: 'debt', totalMinor: 50_000 })]
  expect(trackerTotals([dear, ...others])).toEqual([
    { currency: 'CHF', owed_by_me: 4200, owed_to_me: 0 },
    { currency: 'EUR', owed_by_me: 9000, owed_to_me: 50_000 },
  ])
  expect(trackerTotals([markItemDone(dear, now)])).toMatchObject([{ owed_by_me: 4200 }])
})

test('a new date brings an item back from the archive, and a new title does not', () => {
  const once = { ...input, schedule: 'once' }
  const archived = markItemDone(item(once), now)
  expect(editItem(archived, { ...once, title: 'Gas' }, now).done).toBe(true)
  expect(editItem(archived, { ...once, nextDue: '2027-03-01' }, now).done).toBe(false)
})

test.each([
  [{}, true],
  [{ putOffAt: '2027-02-25T09:00:00.000Z' }, false],
  [{ putOffAt: '2027-02-20T09:00:00.000Z' }, true],
  [{ savedAt: '2027-01-05T09:00:00.000Z' }, true],
  [{ savedAt: '2027-01-07T09:00:00.000Z' }, false],
])('after %j, a reminder to back up is due: %s', (history, due) => {
  expect(isBackupDue([item()], history, '2027-03-01T09:00:00.000Z')).toBe(due)
  expect(isBackupDue([], history, '2027-03-01T09:00:00.000Z')).toBe(false)
})

describe('a backup', () => {
  const items = [item(), { ...item({ title: '=SUM(A1), "<b>" 家賃 \ufffd', schedule: 'once' }), id: 'b', done: true }]
  const text = writeBackup(items, now)
  const changed = (changes) => JSON.stringify({ ...JSON.parse(text), items: [items[0]], ...changes })

  test.each([
    ['as written', text],
    ['with a byte order mark and Windows line ends', `\ufeff${text.replaceAll('\n', '\r\n')}`],
  ])('reads back whole %s', (_, file) => {
    expect(readBackup(file)).toEqual(items)
  })

  test.each([
    ['', 'is not a Tracker backup'],
    ['title,amount\nRent,12', 'is not a Tracker backup'],
    [text.slice(0, 200), 'incomplete or damaged'],
    [text.replace('É', '\ufffd'), 'another text encoding'],
    [[...text].join('\0'), 'another text encoding'],
    [changed({ version: 3 }), 'newer version'],
    [changed({ items: [items[0], { ...items[0], id: 'c', nextDue: '2027-02-30' }] }), 'Item 2 of this backup is damaged'],
    [changed({ items: [{ ...items[0], currency: 'ABC' }] }), 'Item 1 of this backup is damaged'],
    [changed({ items: [items[0], items[0]] }), 'Item 2 of this backup repeats an earlier one'],
  ])('is refused with its cause (%#)', (file, cause) => {
    expect.assertions(1)
    try {
      readBackup(file)
    } catch (refusal) {
      expect(refusal.describe('en').message).toContain(cause)
    }
  })

  test('over 10 MB is refused', () => {
    expect(() => checkBackupSize(11 * 1024 * 1024)).toThrow('tracker_backup_too_large')
  })

  test('brings back what is missing or newer, and leaves the rest', () => {
    const later = { ...items[0], updatedAt: '2027-02-01T09:00:00.000Z' }
    expect(planRestore(items, [later])).toEqual({ items: [items[1]], keptNewer: 0 })
    expect(planRestore(items, [{ ...later, amountMinor: 1 }, items[1]])).toEqual({ items: [], keptNewer: 1 })
    expect(planRestore([later, items[1]], items)).toEqual({ items: [later], keptNewer: 0 })
  })
})
