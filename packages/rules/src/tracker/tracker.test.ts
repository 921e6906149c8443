import fc from 'fast-check'
import { addDays, nthRepeat } from '../calendar'
import { checkBackupSize, editItem, itemsToRestore, markItemDone, newItem, readBackup, writeBackup } from '.'

const now = '2027-01-06T09:00:00.000Z'
const input = { title: 'Électricité', amountMinor: 4200, currency: 'EUR', direction: 'owed_by_me', category: 'bill', schedule: 'monthly', nextDue: '2027-01-31' }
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
    const schedules = fc.constantFrom(['weekly', 'week'], ['monthly', 'month'], ['yearly', 'year'])
    fc.assert(fc.property(fc.nat(1500), schedules, fc.nat(120), (offset, [schedule, interval], count) => {
      const firstDue = addDays('2027-01-01', offset)
      const current = { ...item({ schedule }), firstDue, nextDue: nthRepeat(firstDue, interval, count) }
      expect(markItemDone(current, now).nextDue).toBe(nthRepeat(firstDue, interval, count + 1))
    }), { seed: 11, numRuns: 300 })
  })

  test('keeps the day through a new amount, and takes a new day from a new date', () => {
    const february = markItemDone(item(), now)
    expect(duesOf(editItem(february, { ...input, nextDue: '2027-02-28', amountMinor: 5000 }, now), 1)).toEqual(['2027-03-31'])
    expect(duesOf(editItem(february, { ...input, nextDue: '2027-02-15' }, now), 1)).toEqual(['2027-03-15'])
  })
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
    [changed({ version: 2 }), 'newer version'],
    [changed({ items: [items[0], { ...items[0], id: 'c', nextDue: '2027-02-30' }] }), 'Item 2 of this backup has no valid “nextDue”'],
    [changed({ items: [{ ...items[0], currency: 'ABC' }] }), 'Item 1 of this backup has no valid “currency”'],
    [changed({ items: [items[0], items[0]] }), 'Item 2 of this backup has the same “id”'],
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
    expect(itemsToRestore(items, [later])).toEqual([items[1]])
    expect(itemsToRestore([later, items[1]], items)).toEqual([later])
  })
})
