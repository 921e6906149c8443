import { stringify } from 'csv-stringify/sync'
import { decimalMark, hasLoanBalance, interestByYear, plainAmount, shownPaymentStatus, shownStatus } from '@slr/rules'
import type { StatedDeal } from './statement'

export interface CsvRow {
  record: string
  date?: string
  index?: number
  minor: number
  status?: string
  note?: string
}

/** One row for each amount in a ledger, ending in its balance. */
export const ledgerRows = (deal: StatedDeal): CsvRow[] => {
  const { installments, payments } = deal
  const amounts: CsvRow[] = [
    ...installments.map((line) =>
      ({ record: 'installment', date: line.dueDate, index: line.index, minor: line.amountMinor, status: shownStatus(deal, line) })),
    ...installments.map(({ dueDate, index, interestMinor }) =>
      ({ record: 'of_which_interest', date: dueDate, index, minor: interestMinor })),
    ...installments.map(({ feeAddedOn, index, feeMinor }) => ({ record: 'late_fee', date: feeAddedOn, index, minor: feeMinor })),
    ...installments.map(({ index, waivedMinor }) => ({ record: 'fee_waived', index, minor: waivedMinor })),
    ...payments.flatMap((payment) => {
      const { paidOn, index, amountMinor, note, claimed } = payment
      const first = claimed ? [{ record: 'first_entered_as', date: claimed.paidOn, index, minor: claimed.amountMinor }] : []
      return [{ record: 'payment', date: paidOn, index, minor: amountMinor, status: shownPaymentStatus(deal, payment), note }, ...first]
    }),
    { record: 'forgiven', minor: deal.forgivenMinor },
    { record: 'overpaid', minor: deal.overpaidMinor },
    { record: 'interest_earned', date: deal.today, minor: deal.interestMinor },
    ...interestByYear(deal).map(({ year, amountMinor }) => ({ record: 'interest_paid', minor: amountMinor, note: year })),
  ]
  return [
    ...amounts.filter(({ minor }) => minor > 0),
    ...deal.disagreements.map(({ declinedOn, paymentId, amountMinor, principalMinor, note }) => ({
      record: 'correction_declined',
      date: declinedOn,
      index: payments.find(({ id }) => id === paymentId)?.index,
      minor: principalMinor ?? amountMinor ?? 0,
      note,
    })),
    { record: 'balance', date: deal.today, minor: hasLoanBalance(deal.state) ? deal.balanceMinor : 0 },
  ]
}

/** A spreadsheet that splits at another separator than the file's ignores our quotes, and starts a cell in the middle of the text. */
const defuse = (text: string | undefined, delimiter: string) =>
  text?.replace(/([;,\t\r\n])(?=[ "]*[=+\-@＝＋－＠])/g, (separator) => (separator === delimiter ? separator : `${separator}'`))

/**
 * The names are English in every language, so that a formula can rely on them. `parties` holds a name for each role.
 * Where a locale writes a decimal comma, its spreadsheets split at semicolons.
 */
export const statementCsv = (rows: CsvRow[], currency: string, parties: Record<string, string>, locale = 'en') => {
  const mark = decimalMark(locale)
  const delimiter = mark === ',' ? ';' : ','
  const names = Object.values(parties).map((name) => defuse(name, delimiter))
  return stringify(
    rows.map(({ record, date, index, minor, status, note }) => {
      const amount = plainAmount(minor, currency).replace('.', mark)
      return [record, date, index === undefined ? '' : index + 1, amount, currency, status, defuse(note, delimiter), ...names]
    }),
    {
      header: true,
      columns: ['record', 'date', 'installment', 'amount', 'currency', 'status', 'note', ...Object.keys(parties)],
      delimiter,
      // Excel reads accents only after a byte order mark, and would run a cell that starts with = as a formula.
      bom: true,
      escape_formulas: true,
    },
  )
}
