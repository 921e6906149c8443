import fc from 'fast-check'
import { addDays, formatDay } from '../calendar'
import { plainAmount } from '../money'
import { readPastPayments } from './readPastPayments'

const setting = { currency: 'EUR', locale: 'en-US', today: '2027-01-06', startDate: '2025-01-01' }
const read = (text, answers?) => readPastPayments(text, setting, answers)
const payments = [{ amountMinor: 35000, paidOn: '2025-03-01' }, { amountMinor: 120050, paidOn: '2025-04-15' }]

test.each([
  ['commas', 'Date,Amount\n2025-03-01,350.00\n2025-04-15,1200.50\n'],
  ['no headings, newest first', '2025-04-15,1200.5\n2025-03-01,350'],
  ['cells copied from a spreadsheet', '3/1/2025\t€350.00\r\n4/15/2025\t€1,200.50\r\n'],
  ['semicolons and decimal commas', '\ufeffDate;Montant\n01/03/2025;350,00\n15/04/2025;1 200,50 €'],
  [
    'a title, empty rows and a total',
    'Car loan, 2025\n\nDate,Amount\n,\n2025-03-01,350\n\n2025-04-15,"1,200.50"\nTotal,1550.50\nKept by Ana',
  ],
  ['month names', '"Saturday, March 1, 2025",350\n15 avril 2025,1200.50'],
  ['times of day', '2025-03-01T00:00:00|350\n2025-04-15 9:30|1200.50'],
  ['spaces', '1.3.25 350\n15.4.25 1200,50'],
  [
    'other columns',
    'No,Amount,Due,Paid on,Balance,Note\n1,350,2025-02-27,2025-03-01,17650,cash\n2,1200.50,2025-03-27,2025-04-15,16449.50,"bank, late"',
  ],
])('reads %s', (_, text) => {
  expect(read(text)).toEqual({ payments })
})

test('asks for the order of day and month only where both fit', () => {
  const text = '01/03/2025;350\n01/04/2025;350'
  const readings = [{ order: 'day_first', day: '2025-03-01' }, { order: 'month_first', day: '2025-01-03' }]
  expect(read(text)).toEqual({ ask: 'dateOrder', example: '01/03/2025', readings })
  expect(read(text, { dateOrder: 'month_first' })).toMatchObject({ payments: [{ paidOn: '2025-01-03' }, { paidOn: '2025-01-04' }] })
  expect(read('03/03/2025;350')).toHaveProperty('payments')
})

test('asks which column holds the amount where nothing says', () => {
  const text = '2025-03-01;17650;350\n2025-04-15;16449,50;1200,50'
  expect(read(text)).toMatchObject({ ask: 'amountColumn', columns: [{ column: 1, example: '17650' }, { column: 2, example: '350' }] })
  expect(read(text, { amountColumn: 2 })).toEqual({ payments })
})

test.each([
  ['2025-02-31,350', 'sheet_bad_day'],
  [',350', 'sheet_bad_day'],
  ['2025-05-01,', 'sheet_no_amount'],
  ['2025-05-01,lots', 'amount_unreadable'],
  ['2025-05-01,-350', 'amount_negative'],
  ['2025-05-01,1.200', 'amount_ambiguous'],
  ['2025-05-01,350,50', 'sheet_extra_cell'],
  ['2027-01-07,350', 'sheet_day_to_come'],
  ['2024-12-31,350', 'sheet_day_too_early'],
])('names the row "%s" and takes no other', (row, problem) => {
  expect(read(`Date,Amount\n\n${row}\n2025-03-01,350`)).toMatchObject({ badRow: { number: 3, problem } })
})

test('refuses what holds no payment, or too much', () => {
  expect(() => read('Dear Ana,\nthank you')).toThrow('sheet_no_payments')
  expect(() => read('2025-03-01,1\n'.repeat(361))).toThrow('sheet_too_many')
  expect(() => read('x'.repeat(100_001))).toThrow('sheet_too_large')
})

test('gives back any payments, however their sheet is written', () => {
  const payment = fc.record({ amountMinor: fc.integer({ min: 1, max: 9_999_999 }), days: fc.nat(700) })
  const spelling = fc.constantFrom(['fr-FR', 'numeric'], ['de-DE', 'numeric'], ['en-US', 'long'], ['fr-FR', 'medium'], ['en-GB', 'medium'])
  const sheets = [fc.array(payment, { minLength: 1, maxLength: 8 }), fc.constantFrom(',', ';', '\t'), spelling, fc.constantFrom('.', ',')]
  fc.assert(
    fc.property(...sheets, (made, separator, [locale, style], mark) => {
      const sorted = made
        .sort((one, other) => one.days - other.days)
        .map(({ amountMinor, days }) => ({ amountMinor, paidOn: addDays('2025-01-01', days) }))
      const rows = sorted.map(({ amountMinor, paidOn }) => [
        formatDay(paidOn, locale, style),
        plainAmount(amountMinor, 'EUR').replace('.', mark),
      ])
      const text = rows.map((cells) => cells.map((cell) => `"${cell}"`).join(separator)).join('\n')
      expect(read(text, { dateOrder: 'day_first' })).toEqual({ payments: sorted })
    }),
    { seed: 16, numRuns: 100 },
  )
})
