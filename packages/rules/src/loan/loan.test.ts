import { explainBalance, explainInstallment } from '../ledger'
import { countedLoanRoles, leaveLoan, scheduleOffer } from '.'
import { baseTerms, story } from './testSupport/story'

describe('a schedule', () => {
  test('gives the remainder to the last installment and keeps the day of the month', () => {
    const schedule = scheduleOffer({ ...baseTerms, amountMinor: 10000, startDate: '2027-01-30' }).charges
    expect(schedule.map(({ dueDate, amountMinor }) => [dueDate, amountMinor])).toEqual([
      ['2027-02-28', 3333],
      ['2027-03-30', 3333],
      ['2027-04-30', 3334],
    ])
  })

  test.each([
    [{ amountMinor: 2, currency: 'JPY' }, 'loan_split_too_small'],
    [{ currency: 'XYZ' }, 'currency_unknown'],
    [{ amountMinor: 10_000_001 }, 'amount_too_high'],
    [{ lateFeeMinor: -1 }, 'amount_negative'],
    [{ dueDate: '2027-03-01' }, 'loan_needs_schedule'],
    [{ interval: undefined }, 'loan_needs_schedule'],
    [{ installmentCount: undefined, dueDate: '2027-02-02' }, 'loan_due_before_start'],
    [{ alreadyFunded: true, startDate: '2027-02-04' }, 'loan_day_in_future'],
    [{ priorPayments: [{ amountMinor: 30000, paidOn: '2027-02-03' }] }, 'loan_prior_too_much'],
  ])('with %j is refused', (terms, problem) => {
    expect(() => story(terms)).toThrow(problem)
  })
})

describe('grace and the fee', () => {
  test('the fee comes once, on the day after grace ends', () => {
    const loan = story().funded()
    expect(loan.rows('2027-03-05')).toEqual(['due 10000', 'due 10000', 'due 10000'])
    expect(loan.rows('2027-03-06')).toEqual(['overdue 10500', 'due 10000', 'due 10000'])
    expect(loan.on('2030-01-01')).toMatchObject({ feesMinor: 1500, balanceMinor: 31500, overdueMinor: 31500 })
  })

  test('a mark within grace carries no fee however late it is confirmed, and the balance waits for that', () => {
    const loan = story().funded().borrower('2027-03-05', 'paid', { index: 0 })
    expect(loan.rows('2027-03-20')[0]).toBe('paid_marked 10000')
    expect(loan.on('2027-03-20')).toMatchObject({ balanceMinor: 30000, markedMinor: 10000 })
    expect(loan.lender('2027-03-20', 'confirm', { index: 0 }).on('2027-03-20')).toMatchObject({ balanceMinor: 20000, feesMinor: 0 })
  })

  test('"not received" undoes the protection, and confirming later restores it', () => {
    const loan = story().funded().borrower('2027-03-05', 'paid', { index: 0 }).lender('2027-03-10', 'not-received', { index: 0 })
    expect(loan.rows('2027-03-10')[0]).toBe('overdue 10500')
    expect(loan.lender('2027-03-12', 'confirm', { index: 0 }).rows('2027-03-12')[0]).toBe('confirmed 0')
  })

  test('a retracted mark protects nothing and cannot be confirmed', () => {
    const loan = story().funded().borrower('2027-03-05', 'paid', { index: 0 }).borrower('2027-03-07', 'retract', { index: 0 })
    expect(loan.rows('2027-03-07')[0]).toBe('overdue 10500')
    expect(() => loan.lender('2027-03-07', 'confirm', { index: 0 })).toThrow('wrong_state')
  })

  test('no fee falls where grace ended before the funds were sent', () => {
    const loan = story().lender('2027-02-03', 'approve')
    expect(loan.rows('2027-03-10')[0]).toBe('due 10000')
    loan.lender('2027-03-10', 'funds-sent').borrower('2027-03-10', 'funds-received')
    expect(loan.rows('2027-04-06')).toEqual(['overdue 10000', 'overdue 10500', 'due 10000'])
  })

  test('an approver sees the fee on a date that is already past, and owes it', () => {
    const loan = story({}, '2027-03-07')
    expect(loan.rows('2027-03-07')[0]).toBe('overdue 10500')
    expect(loan.funded().rows('2027-03-07')[0]).toBe('overdue 10500')
  })

  test('a declined loan is never overdue', () => {
    expect(story().lender('2027-02-03', 'decline').on('2030-01-01')).toMatchObject({ feesMinor: 0, overdueMinor: 0, next: undefined })
  })
})

describe('a payment', () => {
  test('in part leaves the fee to fall, and the amount explains itself', () => {
    const loan = story().funded().repaid('2027-03-08', { index: 0, amountMinor: 4000 })
    expect(loan.rows('2027-03-08')[0]).toBe('overdue 6500')
    expect(explainInstallment(loan.on('2027-03-08'), 0)).toEqual([
      { kind: 'due', amountMinor: 10000, day: '2027-03-03' },
      { kind: 'fee', amountMinor: 500, day: '2027-03-06' },
      { kind: 'paid', amountMinor: -4000, day: '2027-03-08' },
    ])
  })

  test('covers its own principal, other principal that is due, fees, then later installments', () => {
    const owedAfter = (amountMinor) =>
      story()
        .funded()
        .repaid('2027-04-10', { index: 1, amountMinor })
        .on('2027-04-10')
        .installments.map((row) => row.owedMinor)
    expect([15000, 20700, 25000].map(owedAfter)).toEqual([
      [5500, 500, 10000],
      [300, 0, 10000],
      [0, 0, 6000],
    ])
  })

  test('marks an installment as paid only when it covers all of it', () => {
    const loan = story().funded().borrower('2027-02-10', 'paid', { index: 0, amountMinor: 15000 })
    expect(loan.rows('2027-02-10')).toEqual(['paid_marked 10000', 'due 10000', 'due 10000'])
    expect(loan.on('2027-02-10').next).toEqual({ index: 1, dueDate: '2027-04-03', amountMinor: 5000 })
    expect(() => loan.borrower('2027-02-10', 'paid', { index: 1, amountMinor: 15001 })).toThrow('loan_payment_too_high')
    expect(() => loan.borrower('2027-02-10', 'paid', { index: 0 })).toThrow('loan_all_marked')
  })

  test('of everything completes the loan', () => {
    expect(story().funded().repaid('2027-02-10', { index: 0, amountMinor: 30000 }).loan.state).toBe('completed')
  })

  test('in cash counts from the day it was paid, and can be voided', () => {
    const loan = story().funded().lender('2027-03-20', 'record', { index: 0, paidOn: '2027-03-04' })
    expect(loan.on('2027-03-20')).toMatchObject({ feesMinor: 0, paidMinor: 10000 })
    expect(loan.lender('2027-03-20', 'void', { index: 0 }).rows('2027-03-21')[0]).toBe('overdue 10500')
    expect(() => loan.lender('2027-03-21', 'record', { index: 0, paidOn: '2027-03-22' })).toThrow('loan_day_in_future')
    expect(() => loan.lender('2027-03-21', 'record', { index: 0, paidOn: '2027-03-04', amountMinor: 30500 })).toThrow(
      'loan_payment_too_high',
    )
  })

  test('made again after a dispute is confirmed once, however often the answer is sent', () => {
    const loan = story()
      .funded()
      .borrower('2027-02-10', 'paid', { index: 0 })
      .lender('2027-02-11', 'not-received', { index: 0 })
      .repaid('2027-02-12', { index: 0 })
    expect(() => loan.lender('2027-02-12', 'confirm', { index: 0 })).toThrow('loan_nothing_marked')
    expect(loan.on('2027-02-12').balanceMinor).toBe(20000)
  })

  test('that turns up after it was made again shows as overpaid', () => {
    const loan = story()
      .funded()
      .borrower('2027-02-10', 'paid', { index: 0, amountMinor: 30000 })
      .lender('2027-02-11', 'not-received', { index: 0 })
    loan.repaid('2027-02-12', { index: 1 }).lender('2027-02-13', 'confirm', { index: 0 })
    expect(loan.on('2027-02-13')).toMatchObject({ balanceMinor: 0, paidMinor: 30000, overpaidMinor: 10000 })
  })
})

describe('relief', () => {
  test('a waived fee does not come back', () => {
    const loan = story().funded().lender('2027-03-08', 'waive-fee', { index: 0 })
    expect(loan.rows('2027-03-30')[0]).toBe('overdue 10000')
    expect(() => loan.lender('2027-03-08', 'waive-fee', { index: 0 })).toThrow('wrong_state')
  })

  test('forgiving completes the loan and stops later fees', () => {
    const loan = story().funded().repaid('2027-03-08', { index: 0, amountMinor: 4000 }).lender('2027-03-09', 'forgive')
    expect(loan.loan.state).toBe('completed')
    expect(explainBalance(loan.on('2030-01-01')).map((line) => line.amountMinor)).toEqual([30000, 500, -4000, -26500])
  })
})

describe('new terms', () => {
  test('need the other party, and raise the version', () => {
    const loan = story().funded().borrower('2027-02-10', 'propose', { graceDays: 10 })
    expect(() => loan.borrower('2027-02-10', 'accept-terms')).toThrow('not_your_turn')
    expect(() => loan.lender('2027-02-10', 'accept-terms', { proposalId: 'older' })).toThrow('stale_terms')
    expect(loan.lender('2027-02-10', 'accept-terms').loan.termsVersion).toBe(2)
    expect(loan.rows('2027-03-13')[0]).toBe('due 10000')
  })

  test('split only the unpaid part, and neither reprice, repeat nor erase a fee', () => {
    const loan = story().funded().repaid('2027-03-03', { index: 0 }).repaid('2027-04-10', { index: 1, amountMinor: 4000 })
    loan.revised('2027-04-11', { firstDueDate: '2027-05-31', installmentCount: 4, interval: 'month', lateFeeMinor: 900 })
    expect(loan.on('2027-04-11').installments.map((row) => row.dueDate)).toEqual([
      '2027-03-03',
      '2027-05-31',
      '2027-06-30',
      '2027-07-31',
      '2027-08-31',
    ])
    expect(loan.rows('2027-04-11')).toEqual(['confirmed 0', 'due 4500', 'due 4000', 'due 4000', 'due 4000'])
    expect(loan.on('2030-01-01').installments.map((row) => row.feeMinor)).toEqual([0, 500, 900, 900, 900])
  })

  test('with fewer installments keep the fees of those that go', () => {
    const loan = story().funded().revised('2027-04-10', { firstDueDate: '2027-06-01' })
    expect(loan.rows('2027-04-10')).toEqual(['due 30500', 'due 500'])
  })

  test('wait for open marks, and still let a disputed payment count from its own day', () => {
    const loan = story().funded().borrower('2027-03-04', 'paid', { index: 0, amountMinor: 25000 })
    loan.borrower('2027-03-10', 'propose', { firstDueDate: '2027-04-01', installmentCount: 6, interval: 'week' })
    expect(() => loan.lender('2027-03-10', 'accept-terms')).toThrow('loan_marks_open')
    loan
      .lender('2027-03-10', 'not-received', { index: 0 })
      .lender('2027-03-10', 'accept-terms')
      .lender('2027-03-11', 'confirm', { index: 0 })
    expect(loan.on('2027-03-11')).toMatchObject({ feesMinor: 0, balanceMinor: 5000, next: { index: 5 } })
  })

  test('an edit replaces a pending offer, and an approval of the old one is refused', () => {
    const loan = story().borrower('2027-02-03', 'edit', { dueDate: '2027-06-01' })
    expect(loan.rows('2027-02-03')).toEqual(['due 30000'])
    expect(() => loan.lender('2027-02-03', 'approve', { termsVersion: 1 })).toThrow('stale_terms')
  })
})

test('approving a loan that began outside the app confirms its payments, with no fee on those', () => {
  const loan = story({ priorPayments: [{ amountMinor: 10000, paidOn: '2027-03-25' }] }, '2027-04-10')
  expect(loan.rows('2027-04-10')).toEqual(['paid_marked 10000', 'overdue 10500', 'due 10000'])
  expect(loan.lender('2027-04-10', 'approve').loan.state).toBe('repaying')
  expect(loan.rows('2027-04-10')).toEqual(['confirmed 0', 'overdue 10500', 'due 10000'])
})

describe('turns', () => {
  test('follow the loan from request to repayment', () => {
    const loan = story()
    expect([loan.waits('2027-02-03'), countedLoanRoles(loan.loan)]).toEqual([['lender review_loan_request'], ['borrower']])
    expect(loan.actions('2027-02-03', 'borrower')).toEqual(['edit', 'cancel'])
    loan.funded()
    expect([loan.waits('2027-03-02'), loan.waits('2027-03-03')]).toEqual([[], ['borrower pay_installment']])
    expect(['2027-03-02', '2027-03-03', '2027-03-06'].map((day) => loan.wakeDay(day))).toEqual(['2027-03-03', '2027-03-06', '2027-04-03'])
    expect(loan.borrower('2027-03-03', 'paid', { index: 0 }).waits('2027-03-03')).toEqual(['lender confirm_payment'])
  })

  test('disputed funds wait for the lender and stop counting for the borrower', () => {
    const loan = story().lender('2027-02-03', 'approve').lender('2027-02-03', 'funds-sent').borrower('2027-02-04', 'funds-not-received')
    expect([loan.loan.state, loan.waits('2027-02-04'), countedLoanRoles(loan.loan)]).toEqual([
      'funds_sent',
      ['lender resolve_funds'],
      ['lender'],
    ])
    expect(() => loan.borrower('2027-02-04', 'withdraw-funds')).toThrow('not_your_turn')
    expect(() => loan.borrower('2027-02-04', 'cancel')).toThrow('wrong_state')
    expect(loan.lender('2027-02-05', 'withdraw-funds').loan.state).toBe('approved')
  })

  test('a deleted account cancels a loan only before money has moved', () => {
    expect([story(), story().funded()].map(({ loan }) => leaveLoan(loan, 'borrower', '2027-02-04').state)).toEqual([
      'cancelled',
      'repaying',
    ])
  })

  test.each([
    ['lender', 'borrower', 'funds-not-received'],
    ['borrower', 'lender', 'withdraw-funds'],
  ])('once the %s has left, the %s ends it by %s', (gone, role, action) => {
    const loan = story().lender('2027-02-03', 'approve').lender('2027-02-03', 'funds-sent')
    loan.loan = leaveLoan(loan.loan, gone, '2027-02-04')
    expect(loan[role]('2027-02-05', action).loan).toMatchObject({ state: 'cancelled', fundsDisputed: false })
  })

  test('a lender who has left keeps the fees so far, and gets no more and no reminders', () => {
    const loan = story().funded()
    loan.loan = leaveLoan(loan.loan, 'lender', '2027-04-05')
    expect(loan.on('2030-01-01').installments.map((row) => row.feeMinor)).toEqual([500, 0, 0])
    expect(loan.waits('2027-04-05')).toEqual([])
  })

  test('a proposal waits its turn behind a marked payment', () => {
    const loan = story().funded().borrower('2027-02-10', 'paid', { index: 0 }).borrower('2027-02-10', 'propose', { graceDays: 9 })
    expect(loan.waits('2027-02-10')).toEqual(['lender confirm_payment'])
    expect(loan.lender('2027-02-10', 'confirm', { index: 0 }).waits('2027-02-10')).toEqual(['lender review_terms'])
  })
})
