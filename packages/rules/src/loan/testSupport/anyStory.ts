import fc from 'fast-check'
import { Refusal } from '@slr/contract'
import { addDays } from '../../calendar'
import { paymentActions } from '../../ledger'
import { loanFacts, loanMoves, makeLoanMove, offerLoan } from '..'

const START = '2027-01-31'

const intervals = fc.constantFrom('week', 'two_weeks', 'four_weeks', 'month', 'month', 'quarter', 'year')
export const fees = [0, 1, 500, 20_000]

const schedules = fc.oneof(
  { weight: 5, arbitrary: fc.record({ installmentCount: fc.integer({ min: 1, max: 12 }), interval: intervals }) },
  {
    weight: 2,
    arbitrary: fc.record({ percent: fc.integer({ min: 37, max: 70 }), interval: intervals, firstDueDate: fc.constant('2027-02-20') }),
  },
  { weight: 1, arbitrary: fc.constant({ dueDate: '2027-06-15' }) },
  { weight: 1, arbitrary: fc.constant({ onDemand: true, annualRatePpm: undefined }) },
)

export const anyTerms = fc.tuple(fc.record({
  amountMinor: fc.oneof(fc.integer({ min: 12, max: 100 }), fc.integer({ min: 1000, max: 5_000_000 }), fc.constant(120_000)),
  lateFeeMinor: fc.constantFrom(...fees),
  graceDays: fc.integer({ min: 0, max: 30 }),
  annualRatePpm: fc.constantFrom(undefined, undefined, 40_000, 360_000),
  priorPayments: fc.constantFrom(undefined, undefined, [{ amountMinor: 7, paidOn: START }]),
}), schedules).map(([terms, { percent, ...schedule }]) => ({
  currency: 'USD',
  startDate: START,
  ...terms,
  ...schedule,
  ...percent && { installmentMinor: Math.ceil(terms.amountMinor * percent / 100) },
}))

const anyStep = fc.noBias(fc.record({
  role: fc.constantFrom('lender', 'borrower'),
  choice: fc.nat(1000),
  target: fc.nat(1000),
  variant: fc.nat(5),
  wait: fc.constantFrom(0, 0, 0, 1, 3, 10, 35),
  percent: fc.constantFrom(undefined, undefined, 1, 5, 12, 25, 40, 100),
  days: fc.nat(60),
  installmentCount: fc.integer({ min: 1, max: 8 }),
  interval: intervals,
  lateFeeMinor: fc.constantFrom(...fees),
}))

export const anySteps = fc.array(anyStep, { minLength: 40, maxLength: 80, size: 'max' })

const bodyFor = (action, step, { standing, loan, now }) => {
  const { percent, days, installmentCount, interval, lateFeeMinor, variant, target } = step
  const { today, balanceMinor, markedMinor, payments, reliefs, installments } = standing
  const partOf = (minor) => percent && Math.max(1, Math.ceil(minor * percent / 100))
  const pick = (items) => items[target % items.length]
  const payment = pick(payments.filter((candidate) => paymentActions(candidate, now).includes(action)))
  const paidOn = variant < 2 ? addDays(today, -days % 20) : undefined
  const dates = { firstDueDate: addDays(today, days), installmentCount, interval }
  const bodies = {
    paid: { amountMinor: partOf(balanceMinor - markedMinor), paidOn, shorten: variant % 3 === 0 },
    record: { amountMinor: partOf(balanceMinor), paidOn, shorten: variant % 3 === 0 },
    confirm: { paymentId: payment?.id, ...variant < 3 && { amountMinor: partOf(payment?.amountMinor), paidOn } },
    forgive: { amountMinor: variant === 0 ? undefined : partOf(balanceMinor / 4) ?? 1 },
    correct: [
      { paymentId: payment?.id, paidOn },
      { paymentId: payment?.id, amountMinor: 0 },
      { paymentId: payment?.id, amountMinor: partOf(payment?.amountMinor) },
      { paymentId: payment?.id, amountMinor: payment?.amountMinor * 2 },
      { reliefId: pick(reliefs)?.id, amountMinor: 0 },
      { principalMinor: Math.ceil(loan.terms.amountMinor * (70 + days) / 100) },
    ][variant],
    propose: [
      { ...dates, lateFeeMinor, graceDays: days % 31 },
      dates,
      { lateFeeMinor, graceDays: days % 31 },
      { skipIndex: pick(installments).index },
      { extraMinor: partOf(loan.terms.amountMinor) },
      days < 10 ? { onDemand: true } : { ...dates, installmentCount: undefined, installmentMinor: Math.ceil(balanceMinor / 2) },
    ][variant],
    edit: { lateFeeMinor },
  }
  return bodies[action] ?? { paymentId: payment?.id }
}

// Moves that end a loan or a proposal are rare, so that most stories run long and most proposals count.
const rare = /^(decline|cancel|withdraw|attach)/

/** Plays the steps as allowed moves, and calls `check` after each one that the rules accept. Gives the facts at the end. */
export const play = (terms, steps, check = () => {}, isWanted = () => true) => {
  let today = START
  let loan = offerLoan('lender', terms, 'UTC', today)
  steps.forEach((step, n) => {
    today = addDays(today, step.wait)
    const now = `${today}T12:00:00.000Z`
    const before = loanFacts(loan, today, now)
    const actions = loanMoves.actions(before, step.role).filter((action) => isWanted(action) && (step.choice > 900 || !rare.test(action)))
    const action = actions[step.choice % actions.length]
    const index = step.variant > 1 ? before.standing.next?.index ?? 0 : step.target % before.standing.installments.length
    const move = action && { action, role: step.role, index, body: bodyFor(action, step, before), today, now, newId: `id${n}` }
    try {
      const after = move && makeLoanMove(loan, move)
      if (after) {
        check({ ...move, before, after })
        // As the database gives it back.
        loan = JSON.parse(JSON.stringify(after.loan))
      }
    } catch (error) {
      if (!(error instanceof Refusal)) {
        throw error
      }
    }
  })
  return loanFacts(loan, today, `${today}T12:00:00.000Z`)
}

/** Checks every move of many seeded stories, and gives the actions that came up. */
export const forAnyStory = (check, numRuns = 50) => {
  const seen = new Set()
  fc.assert(fc.property(anyTerms, anySteps, (terms, steps) => {
    play(terms, steps, (move) => {
      seen.add(move.action)
      check(move)
    })
  }), { seed: 1, numRuns, endOnFailure: true })
  return seen
}
