import Papa from 'papaparse'
import { MAX_INSTALLMENTS, Refusal } from '@slr/contract'
import type { Problem, TextValues } from '@slr/lang'
import { parseAmount } from '../money'
import { dateOrders, dayInCell, type DateOrder } from './sheetDays'

const MAX_SHEET_BYTES = 100_000

/** What the person has said of a sheet that can be read in more than one way. */
export interface SheetAnswers {
  dateColumn?: number
  amountColumn?: number
  dateOrder?: DateOrder
}

interface SheetSetting {
  currency: string
  locale: string
  today: string
  startDate?: string
}

export type SheetReading =
  | { payments: { amountMinor: number, paidOn: string }[] }
  | { ask: 'dateColumn' | 'amountColumn', columns: { column: number, heading?: string, example: string }[] }
  | { ask: 'dateOrder', example: string, readings: { order: DateOrder, day: string }[] }
  /** `number` counts from 1, as in the spreadsheet. */
  | { badRow: { number: number, text: string, problem: Problem, values?: TextValues } }

interface Row {
  number: number
  cells: string[]
}

const SEPARATORS = ['\t', ';', '|', ',', ' ']
const MOST_COLUMNS = 30
const PAID_ON = /paid|pay[ée]|paiement|payment|received|re[çc]u/i
const AMOUNT = /amount|montant|somme|versement|^(?:paid|payé|paiement|payment)$/i
const TOTAL = /^(?:(?:sub|sous|grand)[ -]?)?total|^(?:sum|somme)\b/i

const refuse = (problem: Problem, values?: TextValues) => new Refusal('invalid_input', problem, { values })

const cellOf = ({ cells }: Row, column: number) => cells[column] ?? ''

const hasDigit = (cell: string) => /\p{Nd}/u.test(cell)

export const checkSheetSize = (size: number) => {
  if (size > MAX_SHEET_BYTES) {
    throw refuse('sheet_too_large', { max: MAX_SHEET_BYTES / 1000 })
  }
}

/** The rows, under the separator that sets most dates apart. A title or a decimal comma misleads a guess that only counts cells. */
const splitSheet = (text: string, isDay: (cell: string) => boolean) => SEPARATORS.map((delimiter) => {
  const rows = Papa.parse<string[]>(text.replace(/\r\n?/g, '\n'), { delimiter, newline: '\n' }).data
    .map((cells, index) => ({ number: index + 1, cells: cells.slice(0, MOST_COLUMNS).map((cell) => cell.trim()) }))
    .filter(({ cells }) => cells.some(Boolean))
  return { rows, dated: rows.filter(({ cells }) => cells.filter(Boolean).length > 1 && cells.some(isDay)) }
}).reduce((best, split) => (split.dated.length > best.dated.length ? split : best))

/** The columns in which some rows hold such a cell. Where there are several, one heading can single one out. */
const columnsOf = (rows: Row[], holds: (cell: string) => boolean, headings: string[], preferred: RegExp) => {
  const columns = Array.from({ length: MOST_COLUMNS }, (_, column) => column).flatMap((column) => {
    const example = rows.map((row) => cellOf(row, column)).find(holds)
    return example ? [{ column, heading: headings[column], example }] : []
  })
  const named = columns.filter(({ heading = '' }) => preferred.test(heading))
  return named.length === 1 ? named : columns
}

/** The order of day and month that more of these cells allow, or a cell to ask about if both fit and they differ. */
const orderOf = (cells: string[], locale: string) => {
  const [dayFirst = [], monthFirst = []] = dateOrders.map((order) => cells.map((cell) => dayInCell(cell, order, locale)))
  const lead = dayFirst.filter(Boolean).length - monthFirst.filter(Boolean).length
  const doubtful = lead === 0 ? cells.find((_, at) => dayFirst[at] && monthFirst[at] && dayFirst[at] !== monthFirst[at]) : undefined
  return { order: lead < 0 ? 'month_first' as const : 'day_first' as const, doubtful }
}

const paymentIn = (dateCell: string, amountCell: string, order: DateOrder, { currency, locale, today, startDate = '' }: SheetSetting) => {
  const paidOn = dayInCell(dateCell, order, locale)
  if (!paidOn) {
    return { problem: 'sheet_bad_day' } as const
  }
  if (paidOn > today || paidOn < startDate) {
    return { problem: paidOn > today ? 'sheet_day_to_come' : 'sheet_day_too_early' } as const
  }
  const amount = parseAmount(amountCell, currency, locale)
  if (amount.problem) {
    return amount.problem === 'required' ? { problem: 'sheet_no_amount' } as const : amount
  }
  return { payment: { amountMinor: amount.minor, paidOn } }
}

/** Reads the payments already made from rows that were pasted or saved as CSV: all of them, oldest first, or none. */
export const readPastPayments = (text: string, setting: SheetSetting, answers: SheetAnswers = {}): SheetReading => {
  checkSheetSize(text.length)
  const { currency, locale } = setting
  const isDay = (cell: string) => dateOrders.some((order) => dayInCell(cell, order, locale))
  const isAmount = (cell: string) =>
    !isDay(cell) && !['required', 'amount_unreadable'].includes(parseAmount(cell, currency, locale).problem ?? '')
  const { rows, dated } = splitSheet(text, isDay)
  const firstPayment = dated.find(({ cells }) => cells.some(isAmount))
  if (!firstPayment) {
    throw refuse('sheet_no_payments')
  }

  const header = rows.filter(({ number }) => number < firstPayment.number)
    .filter(({ cells }) => cells.filter(Boolean).length > 1 && !cells.some(hasDigit)).at(-1)
  const dateColumns = columnsOf(dated, isDay, header?.cells ?? [], PAID_ON)
  const amountColumns = columnsOf(dated, isAmount, header?.cells ?? [], AMOUNT)
  const dateColumn = dateColumns.length === 1 ? dateColumns[0]?.column : answers.dateColumn
  const amountColumn = amountColumns.length === 1 ? amountColumns[0]?.column : answers.amountColumn
  if (dateColumn === undefined || amountColumn === undefined) {
    return dateColumn === undefined ? { ask: 'dateColumn', columns: dateColumns } : { ask: 'amountColumn', columns: amountColumns }
  }

  // Titles, repeated headings, totals and footnotes are passed over. Any other row with a day or an amount must be a payment.
  const body = rows.filter((row) => {
    const [dateCell, amountCell] = [cellOf(row, dateColumn), cellOf(row, amountColumn)]
    const isOtherRow = !isDay(dateCell) && (!hasDigit(amountCell) || row.cells.some((cell) => TOTAL.test(cell)))
    return row.number > (header?.number ?? 0) && (!isOtherRow || (dated.includes(row) && row.cells.some(isAmount) && !TOTAL.test(dateCell)))
  })
  if (body.length > MAX_INSTALLMENTS) {
    throw refuse('sheet_too_many', { max: MAX_INSTALLMENTS })
  }
  const { order, doubtful } = orderOf(body.map((row) => cellOf(row, dateColumn)), locale)
  if (doubtful && !answers.dateOrder) {
    const readings = dateOrders.map((one) => ({ order: one, day: dayInCell(doubtful, one, locale) ?? '' }))
    return { ask: 'dateOrder', example: doubtful, readings }
  }

  const payments = []
  for (const row of body) {
    // An unquoted decimal comma cuts an amount in two, and leaves its cents under no heading.
    const spills = header && row.cells.length > header.cells.length && /^\d+$/.test(cellOf(row, amountColumn + 1))
    const read = spills
      ? { problem: 'sheet_extra_cell' } as const
      : paymentIn(cellOf(row, dateColumn), cellOf(row, amountColumn), (doubtful && answers.dateOrder) || order, setting)
    if (!('payment' in read) || !read.payment) {
      return { badRow: { number: row.number, text: row.cells.filter(Boolean).join(' · ').slice(0, 80), ...read } }
    }
    payments.push(read.payment)
  }
  return { payments: payments.sort((one, other) => one.paidOn.localeCompare(other.paidOn)) }
}
