import { dueTurns } from '../../deal'
import { loanFacts, loanMoves, loanStanding, loanTurns, makeLoanMove, offerLoan, summarizeLoan } from '..'

export const baseTerms = {
  amountMinor: 30000,
  currency: 'USD',
  startDate: '2027-02-03',
  installmentCount: 3,
  interval: 'month',
  lateFeeMinor: 500,
  graceDays: 2,
}

/** A day stands for its noon. */
const momentOf = (when) => ({ today: when.slice(0, 10), now: new Date(when.length > 10 ? `${when}Z` : `${when}T12:00Z`).toISOString() })

/** A loan that the borrower asked for. By default 100.00 is due on 3 March, April and May, with 2 days of grace and a fee of 5.00. */
export const story = (terms = {}, offeredOn = '2027-02-03') => {
  let ids = 0
  const move = (role) => (when, action, { index, ...body } = {}) => {
    const { loan, event } = makeLoanMove(told.loan, { action, role, index, body, ...momentOf(when), newId: `id${ids++}` })
    return Object.assign(told, { loan, event })
  }
  const told = {
    loan: offerLoan('borrower', { ...baseTerms, ...terms }, 'UTC', offeredOn),
    lender: move('lender'),
    borrower: move('borrower'),
    funded: (day = offeredOn) => told.lender(day, 'approve').lender(day, 'funds-sent').borrower(day, 'funds-received'),
    repaid: (day, body) => told.borrower(day, 'paid', body).lender(day, 'confirm', { index: body.index }),
    revised: (day, revision) => told.borrower(day, 'propose', revision).lender(day, 'accept-terms'),
    corrected: (day, correction) => told.borrower(day, 'correct', correction).lender(day, 'accept-correction'),
    facts: (when) => loanFacts(told.loan, momentOf(when).today, momentOf(when).now),
    on: (day) => loanStanding(told.loan, day),
    rows: (day) => told.on(day).installments.map(({ status, owedMinor }) => `${status} ${owedMinor}`),
    column: (day, name) => told.on(day).installments.map((line) => line[name]),
    lastPaymentId: () => told.on('2199-01-01').payments.at(-1).id,
    actions: (when, role, actor) => loanMoves.actions(told.facts(when), role, actor),
    waits: (when) => dueTurns(loanTurns(told.facts(when))).map(({ role, turn }) => `${role} ${turn}`),
    wakeDay: (when) => summarizeLoan(told.facts(when)).until,
  }
  return told
}
