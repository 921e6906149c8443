import { stringify } from 'csv-stringify/sync'
import { hasLoanBalance, plainAmount, shownPaymentStatus, shownStatus } from '@slr/rules'
import { partyName, type Statement } from './statement'

interface Row {
  record: string
  date?: string
  index?: number
  minor: number
  status?: string
  note?: string
}

/** One row for each amount, with the same English names in every language, so that a formula can rely on them. */
export const statementCsv = (statement: Statement) => {
  const { loan } = statement
  const { installments, currency } = loan
  const amounts: Row[] = [
    ...installments.map((line) => ({ record: 'installment', date: line.dueDate, index: line.index, minor: line.amountMinor, status: shownStatus(loan, line) })),
    ...installments.map(({ feeAddedOn, index, feeMinor }) => ({ record: 'late_fee', date: feeAddedOn, index, minor: feeMinor })),
    ...installments.map(({ index, waivedMinor }) => ({ record: 'fee_waived', index, minor: waivedMinor })),
    ...loan.payments.map((payment) => {
      const { paidOn, index, amountMinor, note } = payment
      return { record: 'payment', date: paidOn, index, minor: amountMinor, status: shownPaymentStatus(loan, payment), note }
    }),
    { record: 'forgiven', minor: loan.forgivenMinor },
    { record: 'overpaid', minor: loan.overpaidMinor },
  ]
  const rows: Row[] = [
    { record: 'loan', date: loan.startDate, minor: loan.amountMinor, status: loan.state, note: loan.title },
    ...amounts.filter(({ minor }) => minor > 0),
    { record: 'balance', date: loan.today, minor: hasLoanBalance(loan.state) ? loan.balanceMinor : 0 },
  ]
  const parties = [loan.lenderId, loan.borrowerId].map((id) => partyName(statement, id, true))
  return stringify(
    rows.map(({ record, date, index, minor, status, note }) =>
      [record, date, index === undefined ? '' : index + 1, plainAmount(minor, currency), currency, status, note, ...parties]),
    {
      header: true,
      columns: ['record', 'date', 'installment', 'amount', 'currency', 'status', 'note', 'lender', 'borrower'],
      // Excel reads accents only after a byte order mark, and would run a cell that starts with = as a formula.
      bom: true,
      escape_formulas: true,
    },
  )
}
