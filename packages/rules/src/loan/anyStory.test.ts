import fc from 'fast-check'
import { loanActionSchema } from '@slr/contract'
import { addDays } from '../calendar'
import { explainBalance, explainInstallment, interestByYear, payableNow, sumOf } from '../ledger'
import { figuresOn, hasLoanBalance, isLoanClosed, loanFacts, loanMoves, loanStanding, makeLoanMove, summarizeLoan } from '.'
import { anySteps, anyTerms, fees, forAnyStory, play } from './testSupport/anyStory'

const confirmed = ({ payments }) => payments.filter(({ status }) => status === 'confirmed')
const feesCharged = ({ installments }) => sumOf(installments, (row) => row.feeMinor)
const totalOf = (part) => part.principalMinor + part.interestMinor + part.feeMinor

const isSound = (standing) => (row, position) => row.index === position
  && [row.amountMinor - row.interestMinor, row.interestMinor, row.paidMinor, row.markedMinor, row.owedMinor - row.markedMinor]
    .every((minor) => Number.isInteger(minor) && minor >= 0)
    && row.amountMinor + row.feeMinor === row.waivedMinor + row.paidMinor + row.forgivenMinor + row.owedMinor
    && sumOf(explainInstallment(standing, row.index), (line) => line.amountMinor) === row.owedMinor

test('the parts add up: paid + forgiven + left = principal + interest + fees', () => {
  const seen = forAnyStory(({ after: { loan, standing } }) => {
    const { installments, paidMinor, forgivenMinor, balanceMinor, interestMinor, feesMinor, overpaidMinor } = standing
    expect({
      principal: sumOf(installments, (row) => row.amountMinor - row.interestMinor),
      total: paidMinor + forgivenMinor + balanceMinor,
      received: sumOf(confirmed(standing), (payment) => payment.amountMinor),
      covered: sumOf(confirmed(standing), (payment) => sumOf(payment.parts, totalOf)),
      explained: sumOf(explainBalance(standing), (line) => line.amountMinor),
      completed: loan.state === 'completed',
      impossible: balanceMinor < 0 || payableNow(standing) < 0 || (overpaidMinor > 0 && balanceMinor > 0),
      leftOnRows: balanceMinor === 0 ? sumOf(installments, (row) => row.owedMinor) : 0,
      interestPaidBeyondAll: sumOf(interestByYear(standing), (year) => year.amountMinor) > standing.totalInterestMinor,
      sound: installments.filter(isSound(standing)),
    }).toEqual({
      principal: loan.terms.amountMinor,
      total: loan.terms.amountMinor + interestMinor + feesMinor,
      received: paidMinor + overpaidMinor,
      covered: paidMinor,
      explained: balanceMinor,
      completed: balanceMinor === 0,
      impossible: false,
      leftOnRows: 0,
      interestPaidBeyondAll: false,
      sound: installments,
    })
  })
  expect(loanActionSchema.options.filter((action) => !seen.has(action))).toEqual(['close', 'reopen'])
})

test('the ledger only grows, and each move does to the balance what it said', () => {
  forAnyStory(({ action, before, after }) => {
    const [was, is] = [before.standing, after.standing]
    if (action !== 'edit') {
      expect([after.loan.charges, after.loan.entries.slice(0, before.loan.entries.length)])
        .toEqual([before.loan.charges, before.loan.entries])
    }
    if (action === 'accept-terms') {
      expect([is.balanceMinor, feesCharged(is)]).toEqual([was.balanceMinor + (before.loan.proposal.extraMinor ?? 0), feesCharged(was)])
      expect(is.installments).toEqual(before.proposed.standing.installments)
    }
    if (action === 'accept-correction') {
      expect(is.balanceMinor).toBe(was.correction.afterMinor)
    }
    if (action === 'forgive') {
      expect(is.balanceMinor).toBe(was.balanceMinor - after.event.data.amountMinor)
    }
    if (action === 'paid' || action === 'correct' || action === 'propose') {
      expect([is.balanceMinor, is.paidMinor]).toEqual([was.balanceMinor, was.paidMinor])
    }
  })
})

test('an installment keeps the number under which a payment or a waiver named it', () => {
  forAnyStory(({ action, before, after }) => {
    const numbers = ({ payments, reliefs }) => Object.fromEntries([...payments, ...reliefs].map(({ id, index }) => [id, index]))
    if (action === 'accept-terms' || action === 'confirm' || action === 'record') {
      expect(numbers(after.standing)).toMatchObject(numbers(before.standing))
    }
  })
})

test('no fee comes twice: time leaves a fee as it is, and a completed loan as it is', () => {
  forAnyStory(({ after: { loan, standing } }) => {
    const later = loanStanding(loan, '2199-01-01')
    const charged = standing.installments.filter((row) => row.lateFeeApplied)
    const fee = ({ feeMinor, feeAddedOn }) => [feeMinor, feeAddedOn]
    expect(charged.map(({ index }) => fee(later.installments[index]))).toEqual(charged.map(fee))
    expect(later.installments.every((row) => fees.includes(row.feeMinor))).toBe(true)
    expect(loan.state === 'completed' ? later.installments : standing.installments).toEqual(standing.installments)
  })
})

test('a list row says what the whole loan does, on every day for which it is kept', () => {
  forAnyStory(({ after, today }) => {
    const summary = summarizeLoan(after)
    for (const day of [0, 1, 6, 20, 45].map((days) => addDays(today, days))) {
      const { figures } = summarizeLoan(loanFacts(after.loan, day, `${day}T12:00:00.000Z`))
      expect(figuresOn(summary, day) ?? figures).toEqual(figures)
    }
  }, 30)
})

test('no state is a dead end, and paying the balance always completes a loan', () => {
  forAnyStory(({ after, today, now }) => {
    const make = (facts, role, action, body = {}, index = 0) =>
      makeLoanMove(facts.loan, { role, action, body, index, today, now, newId: 'last' })
    if (!hasLoanBalance(after.loan.state)) {
      expect(isLoanClosed(after.loan.state) || loanMoves.turns(after).length > 0).toBe(true)
      return
    }
    const mayCorrect = (role) => loanMoves.actions(after, role).some((action) => action.includes('correct'))
    expect([mayCorrect('lender'), mayCorrect('borrower')]).toEqual([true, true])
    let facts = after
    for (const { id } of after.standing.payments.filter(({ status }) => status === 'marked')) {
      facts = facts.loan.state === 'repaying' ? make(facts, 'lender', 'confirm', { paymentId: id }) : facts
    }
    if (facts.loan.state === 'repaying') {
      const { balanceMinor, next } = facts.standing
      const marked = make(facts, 'borrower', 'paid', { amountMinor: balanceMinor }, next.index)
      const { loan, standing } = make(marked, 'lender', 'confirm', { paymentId: 'last' })
      expect([loan.state, standing.overpaidMinor]).toEqual(['completed', 0])
      expect(make(facts, 'lender', 'forgive').loan.state).toBe('completed')
    }
  }, 40)
})

test('a corrected loan equals one in which the mistake never happened', () => {
  let compared = 0
  const withoutNewTerms = (action) => !/propose|correct/.test(action)
  fc.assert(fc.property(anyTerms, anySteps, fc.nat(), fc.constantFrom(0, 0.1, 1.5), fc.nat(15), (terms, steps, target, factor, earlier) => {
    const { loan, standing, ledger, now } = play(terms, steps, undefined, withoutNewTerms)
    const plain = confirmed(standing).filter(({ claimed, source, id }) => !claimed && source !== 'prior' && !id.startsWith('rest'))
    const wrong = plain.filter(({ id }) =>
      !loan.entries.some((entry) => entry.type === 'answered' && entry.id === id && entry.amountMinor))[target % plain.length]
    if (!wrong) {
      return
    }
    const right = {
      amountMinor: Math.ceil(wrong.amountMinor * factor),
      paidOn: [addDays(wrong.paidOn, -earlier), ledger.firstDay].sort()[1],
    }
    fc.pre(right.amountMinor !== wrong.amountMinor)
    const move = { today: standing.today, now, newId: 'correction' }
    const proposed = makeLoanMove(loan, { ...move, role: 'borrower', action: 'correct', body: { paymentId: wrong.id, ...right } })
    const corrected = makeLoanMove(proposed.loan, { ...move, role: 'lender', action: 'accept-correction', body: {} })

    const entries = loan.entries.map((entry) => (entry.type === 'paid' && entry.id === wrong.id ? { ...entry, ...right } : entry))
    const figures = ({ installments, balanceMinor, paidMinor, overpaidMinor, next }) =>
      ({ installments, balanceMinor, paidMinor, overpaidMinor, next })
    const day = addDays(standing.today, 40)
    expect(figures(loanStanding(corrected.loan, day))).toEqual(figures(loanStanding({ ...loan, entries }, day)))
    compared++
  }), { seed: 1, numRuns: 200 })
  expect(compared).toBeGreaterThan(80)
})
