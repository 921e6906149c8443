import fc from 'fast-check'
import { Refusal } from '@slr/contract'
import { addDays } from '../calendar'
import { explainBalance, explainInstallment, loanActions, loanStanding, makeLoanMove, offerLoan, sumOf } from '.'

const START = '2027-01-31'
const intervals = fc.constantFrom('week', 'two_weeks', 'month')
const fees = fc.constantFrom(0, 1, 500, 20_000)

const anyTerms = fc.record({
  amountMinor: fc.oneof(fc.integer({ min: 12, max: 100 }), fc.integer({ min: 100, max: 10_000_000 })),
  currency: fc.constant('USD'),
  startDate: fc.constant(START),
  installmentCount: fc.integer({ min: 1, max: 12 }),
  interval: intervals,
  lateFeeMinor: fees,
  graceDays: fc.integer({ min: 0, max: 30 }),
  priorPayments: fc.constantFrom(undefined, undefined, [{ amountMinor: 7, paidOn: START }]),
})

const anyStep = fc.record({
  role: fc.constantFrom('lender', 'borrower'),
  choice: fc.nat(1000),
  target: fc.nat(1000),
  wait: fc.constantFrom(0, 0, 1, 3, 10, 35),
  percent: fc.option(fc.integer({ min: 1, max: 40 }), { freq: 3 }),
  days: fc.nat(60),
  installmentCount: fc.integer({ min: 0, max: 8 }),
  interval: intervals,
  lateFeeMinor: fees,
})

// Moves that end a loan are rare, so that most stories run long.
const endings = ['decline', 'cancel', 'forgive']

const bodyFor = (action, step, standing) => {
  const { percent, days, installmentCount, interval, lateFeeMinor } = step
  const amountMinor = percent ? Math.min(Math.ceil(standing.balanceMinor * percent / 100), 10_000_000) : undefined
  const dates = installmentCount ? { firstDueDate: addDays(standing.today, days), installmentCount, interval } : {}
  const bodies = {
    paid: { amountMinor },
    record: { amountMinor, paidOn: addDays(standing.today, -days) },
    propose: { ...dates, lateFeeMinor, graceDays: days % 31 },
    edit: { lateFeeMinor },
  }
  return bodies[action] ?? {}
}

/** Plays the steps as allowed moves, and calls `check` after each one that the rules accept. */
const play = (terms, steps, check) => {
  let today = START
  let loan = offerLoan('lender', terms, 'UTC', today)
  steps.forEach((step, n) => {
    today = addDays(today, step.wait)
    const before = loanStanding(loan, today)
    const actions = loanActions(loan, before, step.role).filter((action) => step.choice > 970 || !endings.includes(action))
    const action = actions[step.choice % actions.length]
    const index = step.target % before.installments.length
    try {
      const made = action && makeLoanMove(loan, { action, role: step.role, index, body: bodyFor(action, step, before), today, newId: `id${n}` })
      if (made) {
        check({ action, previous: loan, before, loan: made.loan, after: loanStanding(made.loan, today) })
        loan = made.loan
      }
    } catch (error) {
      if (!(error instanceof Refusal)) {
        throw error
      }
    }
  })
}

const forAnyStory = (check) => {
  const seen = new Set()
  fc.assert(fc.property(anyTerms, fc.array(anyStep, { minLength: 30, maxLength: 70 }), (terms, steps) => play(terms, steps, (move) => {
    seen.add(move.action)
    check(move)
  })), { seed: 1, numRuns: 150 })
  expect(seen.size).toBe(21)
}

const confirmed = ({ payments }) => payments.filter(({ status }) => status === 'confirmed')
const feesCharged = ({ installments }) => sumOf(installments, (row) => row.feeMinor)

test('the parts add up: paid + forgiven + left = principal + fees', () => forAnyStory(({ loan, after }) => {
  const { installments, paidMinor, forgivenMinor, balanceMinor, feesMinor, overpaidMinor } = after
  expect({
    principal: sumOf(installments, (row) => row.amountMinor),
    total: paidMinor + forgivenMinor + balanceMinor,
    received: sumOf(confirmed(after), (payment) => payment.amountMinor),
    explained: sumOf(explainBalance(after), (line) => line.amountMinor),
    completed: loan.state === 'completed',
    overpaidWhileOwing: overpaidMinor > 0 && balanceMinor > 0,
    unsound: installments.filter((row) => row.markedMinor < 0 || row.markedMinor > row.owedMinor || !Number.isInteger(row.owedMinor)
      || sumOf(explainInstallment(after, row.index), (line) => line.amountMinor) !== row.owedMinor),
  }).toEqual({
    principal: loan.terms.amountMinor,
    total: loan.terms.amountMinor + feesMinor,
    received: paidMinor + overpaidMinor,
    explained: balanceMinor,
    completed: balanceMinor === 0,
    overpaidWhileOwing: false,
    unsound: [],
  })
}))

test('the ledger only grows, a mark moves no balance, and new terms change neither fees nor what is owed', () => forAnyStory((move) => {
  const { action, previous, loan, before, after } = move
  expect(loan.ledger.slice(0, previous.ledger.length)).toEqual(previous.ledger)
  if (action === 'paid' || action === 'accept-terms') {
    expect([after.balanceMinor, feesCharged(after)]).toEqual([before.balanceMinor, feesCharged(before)])
  }
  if (action === 'confirm' || action === 'record') {
    expect(after.balanceMinor).toBeLessThanOrEqual(before.balanceMinor)
  }
}))

test('no fee comes twice: time leaves a fee as it is, and a closed loan as it is', () => forAnyStory(({ loan, after }) => {
  const later = loanStanding(loan, '2199-01-01')
  const charged = after.installments.filter((row) => row.lateFeeApplied)
  const fee = ({ feeMinor, feeAddedOn }) => [feeMinor, feeAddedOn]
  expect(charged.map(({ index }) => fee(later.installments[index]))).toEqual(charged.map(fee))
  expect(later.installments.every((row) => [0, 1, 500, 20_000].includes(row.feeMinor))).toBe(true)
  expect(loan.state === 'completed' ? later.installments : after.installments).toEqual(after.installments)
}))
