import { invalidField, Refusal, type Ledger, type LedgerFact, type LedgerStanding, type Payment } from '@slr/contract'
import { checkAmount, plainAmount } from '../money'
import { attachedFacts, checkPaidOn, type Effects, type LedgerMove, type Outcome } from './effect'
import { appendEntries, sumOf } from './entries'
import { owedAsOf } from './explain'
import { answerablePayments, canUndo, type Answer } from './moves'
import { ledgerStanding, payableNow, unmarkedOn } from './standing'

const installmentAt = ({ installments }: LedgerStanding, index = -1) => {
  const installment = installments[index]
  if (!installment) {
    throw new Refusal('not_found')
  }
  return installment
}

const tooHigh = (maxMinor: number, { currency }: Ledger) =>
  invalidField('amountMinor', 'loan_payment_too_high', { max: `${plainAmount(Math.max(maxMinor, 0), currency)}\u00a0${currency}` })

/** Interest and fees can take what is left past the limit of a typed amount, and it must still be payable at once. */
const checkTyped = (amountMinor: number | undefined, { currency }: Ledger, leftMinor: number) => {
  if (amountMinor !== undefined && (amountMinor !== leftMinor || leftMinor === 0)) {
    checkAmount('amountMinor', amountMinor, currency)
  }
}

// An earlier day can take a fee or interest away, so only the outcome tells how much was owed.
const refuseExcess = (amountMinor: number, ledger: Ledger, before: LedgerStanding) => (after: LedgerStanding) => {
  const excessMinor = after.overpaidMinor - before.overpaidMinor
  if (excessMinor > 0) {
    throw tooHigh(amountMinor - excessMinor, ledger)
  }
}

const newPayment = (source: 'marked' | 'recorded', ledger: Ledger, standing: LedgerStanding, move: LedgerMove<'paid' | 'record'>) => {
  const { body, files, payTo, today, newId: id } = move
  const installment = installmentAt(standing, move.index)
  const { index } = installment
  const isMark = source === 'marked'
  const leftMinor = isMark ? payableNow(standing) : standing.balanceMinor
  if ((isMark ? unmarkedOn(installment) : installment.owedMinor) === 0) {
    throw new Refusal('wrong_state', 'loan_all_marked')
  }
  const { paidOn = today, note } = body
  checkTyped(body.amountMinor, ledger, leftMinor)
  checkPaidOn('paidOn', paidOn, ledger.firstDay, today)

  const owedMinor = owedAsOf(standing, index, paidOn) - (isMark ? installment.markedMinor : 0)
  const amountMinor = body.amountMinor ?? Math.min(owedMinor > 0 ? owedMinor : unmarkedOn(installment), leftMinor)
  const shorten = body.shorten || undefined
  const fact = { type: 'paid', id, source, index, amountMinor, paidOn, shorten, note, files: files?.length ? files : undefined } as const
  if (body.amountMinor === undefined && paidOn < today && ledger.rate) {
    const { overpaidMinor } = ledgerStanding(appendEntries(ledger, [{ ...fact, source: 'recorded' }], today), today)
    return { ...fact, payTo, amountMinor: Math.max(1, amountMinor - overpaidMinor + standing.overpaidMinor) }
  }
  return { ...fact, payTo }
}

/**
 * The named payment; else the marks made on the installment; else those that reach it; else its latest payment.
 * Never an older one, or a repeated answer would go on to a payment that nobody meant.
 */
const paymentsMeant = (standing: LedgerStanding, { action, index, body, now }: LedgerMove<Answer>): [Payment, ...Payment[]] => {
  installmentAt(standing, index)
  const isAnswerable = (payment: Payment) => answerablePayments[action](payment, now)
  const isOwn = (payment: Payment) => payment.index === index
  const marked = standing.payments.filter((payment) => payment.status === 'marked' && isAnswerable(payment))
  const choices = body.paymentId
    ? [standing.payments.filter(({ id }) => id === body.paymentId)]
    : [
        marked.filter(isOwn),
        marked.filter(({ parts }) => parts.some((part) => part.index === index)),
        standing.payments.filter(isOwn).slice(-1),
      ]
  const [first, ...others] = choices.find((payments) => payments.length > 0) ?? []
  if (!first || !isAnswerable(first)) {
    throw new Refusal('wrong_state', action === 'void' && first?.status === 'confirmed' ? 'undo_too_late' : 'loan_nothing_marked')
  }
  return [first, ...others]
}

const answer = (payments: [Payment, ...Payment[]], status: Payment['status'], move: LedgerMove<Answer>, note?: string) => ({
  facts: [...payments.map(({ id }): LedgerFact => ({ type: 'answered', id, status, note })), ...attachedFacts(move.files, payments[0].id)],
  data: { index: payments[0].index ?? move.index, amountMinor: sumOf(payments, (payment) => payment.amountMinor) },
}) satisfies Outcome

export const paymentEffects: Effects<Answer | 'paid' | 'record' | 'waive-fee' | 'forgive' | 'undo-relief' | 'attach'> = {
  paid: (ledger, standing, move) => {
    const fact = newPayment('marked', ledger, standing, move)
    const { index, amountMinor, paidOn } = fact
    if (amountMinor > payableNow(standing)) {
      throw tooHigh(payableNow(standing), ledger)
    }
    return { facts: [fact], data: { index, amountMinor, date: paidOn } }
  },

  record: (ledger, standing, move) => {
    const fact = newPayment('recorded', ledger, standing, move)
    const { index, amountMinor, paidOn } = fact
    return { facts: [fact], undoable: true, data: { index, amountMinor, date: paidOn }, check: refuseExcess(amountMinor, ledger, standing) }
  },

  confirm: (ledger, standing, move) => {
    const payments = paymentsMeant(standing, move)
    const [{ id, ...marked }] = payments
    const plain = answer(payments, 'confirmed', move)
    const { amountMinor = plain.data.amountMinor, paidOn = marked.paidOn, note } = move.body
    if (amountMinor === plain.data.amountMinor && paidOn === marked.paidOn) {
      return { ...plain, undoable: true }
    }
    if (payments.length > 1) {
      throw invalidField('paymentId', 'required')
    }
    checkTyped(amountMinor, ledger, marked.amountMinor)
    checkPaidOn('paidOn', paidOn, ledger.firstDay, move.today)
    return {
      facts: [{ type: 'answered', id, status: 'confirmed', amountMinor, paidOn, note }, ...attachedFacts(move.files, id)],
      undoable: true,
      event: 'payment_amended',
      data: { ...plain.data, amountMinor, date: paidOn },
      check: amountMinor > marked.amountMinor ? refuseExcess(amountMinor, ledger, standing) : undefined,
    }
  },

  'not-received': (_, standing, move) => answer(paymentsMeant(standing, move), 'not_received', move, move.body.note),

  retract: (_, standing, move) => answer(paymentsMeant(standing, move), 'withdrawn', move),

  void: (_, standing, move) => {
    const payments = paymentsMeant(standing, move)
    return payments[0].source === 'marked'
      ? { ...answer(payments, 'marked', move), event: 'payment_undone' }
      : answer(payments, 'withdrawn', move)
  },

  'waive-fee': (_, standing, move) => {
    const { index, unpaidFeeMinor: amountMinor } = installmentAt(standing, move.index)
    if (amountMinor === 0) {
      throw new Refusal('wrong_state', 'loan_no_fee')
    }
    return {
      facts: [{ type: 'relieved', id: move.newId, kind: 'waiver', index, amountMinor }],
      undoable: true,
      data: { index, amountMinor },
    }
  },

  forgive: (ledger, { balanceMinor }, { body, newId }) => {
    const { amountMinor = balanceMinor } = body
    checkTyped(amountMinor, ledger, balanceMinor)
    if (amountMinor > balanceMinor) {
      throw tooHigh(balanceMinor, ledger)
    }
    return {
      facts: [{ type: 'relieved', id: newId, kind: 'forgiveness', amountMinor }],
      undoable: true,
      event: amountMinor < balanceMinor ? 'part_forgiven' : undefined,
      data: { amountMinor },
    }
  },

  'undo-relief': (_, { reliefs }, { body: { reliefId }, now }) => {
    const relief = reliefs.filter(({ id }) => id === (reliefId ?? id)).pop()
    if (!relief || !canUndo(relief, now)) {
      throw new Refusal('wrong_state', relief ? 'undo_too_late' : 'wrong_state')
    }
    return { facts: [{ type: 'answered', id: relief.id, status: 'withdrawn' }], data: { amountMinor: relief.amountMinor } }
  },

  attach: (_, { payments }, { body: { paymentId }, files }) => {
    const payment = payments.find(({ id }) => id === paymentId)
    if (paymentId && !payment) {
      throw new Refusal('not_found')
    }
    return { facts: attachedFacts(files, paymentId), data: { index: payment?.index } }
  },
}
