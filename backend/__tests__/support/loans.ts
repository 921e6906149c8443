import { addDays, dayIn } from '@slr/rules'
import { clock } from '@/utils/clock'

export const dayFromNow = (days) => addDays(dayIn(clock.now(), 'UTC'), days)

/** 300.00 in 3 monthly installments from today, with 2 days of grace and a fee of 5.00. A `dueDate` replaces the installments. */
export const loanTerms = (terms = {}) => ({
  amountMinor: 30000,
  currency: 'USD',
  startDate: dayFromNow(0),
  ...(!terms.dueDate && { installmentCount: 3, interval: 'month' }),
  lateFeeMinor: 500,
  graceDays: 2,
  timeZone: 'UTC',
  ...terms,
})

/** A pending loan that the borrower has asked the lender for. */
export const requestLoan = async (borrower, lender, terms) =>
  (await borrower.post('/loans', { role: 'borrower', counterpartyUsername: lender.username, ...loanTerms(terms) }).expect(201)).body

/** Makes a move, such as `approve` or `installments/0/paid`, that must succeed, and returns the loan. */
export const act = async (person, loan, move, body) => (await person.post(`/loans/${loan.id}/${move}`, body).expect(200)).body

/** A loan whose funds have been received, as its borrower sees it. */
export const repayingLoan = async (borrower, lender, terms) => {
  const loan = await requestLoan(borrower, lender, terms)
  await act(lender, loan, 'approve')
  await act(lender, loan, 'funds-sent')
  return act(borrower, loan, 'funds-received')
}
