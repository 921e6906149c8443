import fc from 'fast-check'
import { addDays } from '../calendar'
import { loanStanding, makeLoanMove, offerLoan } from '.'

const START = '2027-03-01'
const DAYS = 45

/** The documented rules done the slow way, one day after another, with none of the ledger's code. */
const byHand = ({ amountMinor, installmentCount, lateFeeMinor, graceDays }, payments) => {
  const share = Math.floor(amountMinor / installmentCount)
  const rows = Array.from({ length: installmentCount }, (_, n) =>
    ({ due: 7 * (n + 1), principal: n < installmentCount - 1 ? share : amountMinor - share * n, fee: 0, charged: 0 }))
  for (let day = 0; day <= DAYS; day++) {
    for (const row of rows.filter(({ due, principal }) => day === due + graceDays + 1 && principal > 0)) {
      row.fee = row.charged = lateFeeMinor
    }
    for (const { index, amount } of payments.filter((payment) => payment.day === day)) {
      const order = [
        ...[rows[index], ...rows.filter(({ due }) => due <= day)].map((row) => [row, 'principal']),
        ...[rows[index], ...rows].map((row) => [row, 'fee']),
        ...rows.map((row) => [row, 'principal']),
      ]
      order.reduce((left, [row, part]) => {
        const taken = Math.min(left, row[part])
        row[part] -= taken
        return left - taken
      }, amount)
    }
  }
  return rows.map(({ principal, fee, charged }) => [principal + fee, charged])
}

const anyTerms = fc.record({
  amountMinor: fc.integer({ min: 5, max: 5000 }),
  installmentCount: fc.integer({ min: 1, max: 5 }),
  lateFeeMinor: fc.nat(300),
  graceDays: fc.nat(9),
})

const anyMarks = fc.array(fc.record({
  day: fc.nat(DAYS),
  target: fc.nat(4),
  percent: fc.constantFrom(1, 50, 100, 100, 105, 230),
  answer: fc.constantFrom('confirm', 'confirm', 'not-received'),
}), { maxLength: 8 })

test('marks that are answered late and out of order come to what a day-by-day reckoning gives', () => {
  fc.assert(fc.property(anyTerms, anyMarks, (terms, marks) => {
    let loan = offerLoan('borrower', { ...terms, currency: 'USD', startDate: START, interval: 'week', alreadyFunded: true }, 'UTC', START)
    const move = (role, action, day, index, body, newId) => {
      loan = makeLoanMove(loan, { role, action, index, body, newId, today: addDays(START, day), now: `${START}T12:00:00.000Z` }).loan
    }
    move('lender', 'approve', 0, undefined, {})

    const made = marks.sort((a, b) => a.day - b.day).flatMap(({ day, target, percent, answer }, n) => {
      const { installments, balanceMinor, markedMinor } = loanStanding(loan, addDays(START, day))
      const open = installments.filter((row) => row.owedMinor > row.markedMinor)
      const row = open[target % open.length]
      if (!row) {
        return []
      }
      const amount = Math.min(Math.ceil(row.amountMinor * percent / 100), balanceMinor - markedMinor)
      move('borrower', 'paid', day, row.index, { amountMinor: amount }, `mark${n}`)
      return [{ day, index: row.index, amount, answer, paymentId: `mark${n}` }]
    })
    for (const { answer, index, paymentId } of [...made].reverse()) {
      move('lender', answer, DAYS, index, { paymentId })
    }

    const { installments } = loanStanding(loan, addDays(START, DAYS))
    expect(installments.map(({ owedMinor, feeMinor }) => [owedMinor, feeMinor])).toEqual(
      byHand(
        terms,
        made.filter(({ answer }) => answer === 'confirm'),
      ),
    )
  }), { seed: 1, numRuns: 500 })
})
