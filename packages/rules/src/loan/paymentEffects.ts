import { invalidField, Refusal, type LoanPayment, type LoanStanding } from '@slr/contract'
import { checkAmount, plainAmount } from '../money'
import { attachedFacts, type Effects, type LoanMoveRequest, type Outcome } from './effect'
import { owedAsOf } from './explain'
import { loanStanding, unmarkedOn } from './ledger'
import { answerablePayments, unpaidFee } from './moves'
import { sumOf, type LedgerFact, type LoanRecord } from './record'
import { checkPaidOn, currentSchedule } from './schedule'

type Answer = keyof typeof answerablePayments

const installmentAt = (loan: LoanRecord, standing: LoanStanding, index = -1) => {
  const installment = standing.installments[index]
  const line = currentSchedule(loan)[index]
  if (!installment || !line) {
    throw new Refusal('not_found')
  }
  return { installment, key: line.key }
}

const tooHigh = (maxMinor: number, currency: string) =>
  invalidField('amountMinor', 'loan_payment_too_high', { max: `${plainAmount(maxMinor, currency)}\u00a0${currency}` })

/**
 * The named payment; else the marks made on the installment; else those that reach it; else its latest payment.
 * Never an older one, or a repeated answer would go on to a payment that nobody meant.
 */
const paymentsMeant = (standing: LoanStanding, { action, index, body }: LoanMoveRequest<Answer>) => {
  const answerable = standing.payments.filter(answerablePayments[action])
  if (body.paymentId) {
    return answerable.filter(({ id }) => id === body.paymentId)
  }
  const isOwn = (payment: LoanPayment) => payment.index === index
  const marked = answerable.filter(({ status }) => status === 'marked')
  const latest = standing.payments.filter(isOwn).slice(-1).filter(answerablePayments[action])
  const choices = [marked.filter(isOwn), marked.filter(({ parts }) => parts.some((part) => part.index === index)), latest]
  return choices.find((payments) => payments.length > 0) ?? []
}

const answerWith = (status: 'confirmed' | 'not_received' | 'withdrawn') => (loan: LoanRecord, standing: LoanStanding, request: LoanMoveRequest<Answer>) => {
  const { installment } = installmentAt(loan, standing, request.index)
  const payments = paymentsMeant(standing, request)
  const [first] = payments
  if (!first) {
    throw new Refusal('wrong_state', 'loan_nothing_marked')
  }
  return {
    facts: [...payments.map(({ id }): LedgerFact => ({ type: 'answered', paymentId: id, status })), ...attachedFacts(request.files, first.id)],
    data: { index: first.index ?? installment.index, amountMinor: sumOf(payments, (payment) => payment.amountMinor) },
  } satisfies Outcome
}

export const paymentEffects: Effects<Answer | 'paid' | 'record' | 'waive-fee' | 'attach' | 'forgive'> = {
  paid: (loan, standing, { index, body, files = [], today, newId }) => {
    const { installment, key } = installmentAt(loan, standing, index)
    const { amountMinor = unmarkedOn(installment), note } = body
    if (unmarkedOn(installment) === 0) {
      throw new Refusal('wrong_state', 'loan_all_marked')
    }
    checkAmount('amountMinor', body.amountMinor ?? 1, loan.terms.currency)
    if (amountMinor > standing.balanceMinor - standing.markedMinor) {
      throw tooHigh(standing.balanceMinor - standing.markedMinor, loan.terms.currency)
    }
    return { facts: [{ type: 'marked', paymentId: newId, key, amountMinor, paidOn: today, note, files }], data: { index, amountMinor } }
  },

  record: (loan, standing, { index, body, files = [], today, newId }) => {
    const { installment, key } = installmentAt(loan, standing, index)
    const { currency, startDate } = loan.terms
    const { paidOn = today, note } = body
    if (installment.owedMinor === 0) {
      throw new Refusal('wrong_state', 'loan_all_marked')
    }
    checkAmount('amountMinor', body.amountMinor ?? 1, currency)
    checkPaidOn('paidOn', paidOn, loan.fundsSentOn && loan.fundsSentOn < startDate ? loan.fundsSentOn : startDate, today)

    // An earlier day can take a fee away, so only the outcome tells how much was owed.
    const asked = body.amountMinor ?? owedAsOf(standing, installment.index, paidOn)
    const fact: LedgerFact = { type: 'recorded', paymentId: newId, key, amountMinor: asked, paidOn, note, files }
    const excess = loanStanding({ ...loan, ledger: [...loan.ledger, { ...fact, on: today }] }, today).overpaidMinor - standing.overpaidMinor
    if (excess > 0) {
      throw tooHigh(Math.max(asked - excess, 0), currency)
    }
    return { facts: [fact], data: { index, amountMinor: asked, date: paidOn } }
  },

  confirm: answerWith('confirmed'),
  'not-received': answerWith('not_received'),
  retract: answerWith('withdrawn'),

  void: (loan, standing, request) => {
    const outcome = answerWith('withdrawn')(loan, standing, request)
    const [payment] = paymentsMeant(standing, request)
    const recordedAt = loan.ledger.findIndex((entry) => entry.type === 'recorded' && entry.paymentId === payment?.id)
    if (loan.ledger.slice(recordedAt).some(({ type }) => type === 'revised')) {
      throw new Refusal('wrong_state', 'loan_void_after_revision')
    }
    return outcome
  },

  'waive-fee': (loan, standing, { index }) => {
    const { installment, key } = installmentAt(loan, standing, index)
    const amountMinor = unpaidFee(standing, installment.index)
    if (amountMinor === 0) {
      throw new Refusal('wrong_state', 'loan_no_fee')
    }
    return { facts: [{ type: 'waived', key, amountMinor }], data: { index, amountMinor } }
  },

  attach: (_, { payments }, { body: { paymentId }, files }) => {
    const payment = payments.find(({ id }) => id === paymentId)
    if (paymentId && !payment) {
      throw new Refusal('not_found')
    }
    return { facts: attachedFacts(files, paymentId), data: { index: payment?.index } }
  },

  forgive: (_, { balanceMinor }) => ({ facts: [{ type: 'forgiven' }], data: { amountMinor: balanceMinor } }),
}
