import type { Ledger, LedgerAction, LedgerStanding, Payment, Side } from '@slr/contract'
import type { MoveRow, Wait } from '../deal'
import { sumOf } from './entries'
import { dueNow, hasOpenMarks } from './standing'

/** What the rows for a ledger's moves need to know. */
export interface LedgerFacts {
  ledger: Ledger
  standing: LedgerStanding
  /** The instant, in ISO form. */
  now: string
}

export const canUndo = ({ undoUntil = '' }: { undoUntil?: string }, now: string) => now < undoUntil

const isUnconfirmed = ({ status }: Payment) => status === 'marked' || status === 'not_received'

/** The payments that each answer can be given to. */
export const answerablePayments = {
  confirm: isUnconfirmed,
  'not-received': ({ status }) => status === 'marked',
  retract: isUnconfirmed,
  void: canUndo,
} satisfies Record<string, (payment: Payment, now: string) => boolean>
export type Answer = keyof typeof answerablePayments

/** What can be done to one payment, by whichever party has the move among their actions. */
export const paymentActions = (payment: Payment, now: string): LedgerAction[] => [
  ...(Object.keys(answerablePayments) as Answer[]).filter((action) => answerablePayments[action](payment, now)),
  ...payment.status === 'withdrawn' ? [] : ['attach' as const],
  ...payment.source === 'set_off' ? [] : ['correct' as const],
]

const anyPayment = (action: Answer) => ({ standing, now }: LedgerFacts) =>
  standing.payments.some((payment) => answerablePayments[action](payment, now))

const waitOn = (turn: Wait['turn'], counts: (payment: Payment) => boolean | undefined) => ({ ledger, standing }: LedgerFacts) => {
  const amountMinor = sumOf(standing.payments, (payment) => (counts(payment) ? payment.amountMinor : 0))
  return amountMinor > 0 && !ledger.stoppedOn ? { turn, amountMinor } : undefined
}

/** The receiver waits for as long as anything is left to pay, also between due dates. */
const waitForPayment = ({ ledger, standing }: LedgerFacts): Wait | undefined => {
  const amountMinor = dueNow(standing)
  const isDayDisputed = !ledger.correction && standing.payments.some(({ status, disputed }) => disputed && status === 'confirmed')
  const turn = isDayDisputed ? 'resolve_payment' : 'pay_installment'
  return ledger.stoppedOn ? undefined : { turn, amountMinor, later: amountMinor === 0 }
}

interface Cast<Role, State> {
  payer: Role
  receiver: Role
  /** The states in which money is collected. */
  open: readonly State[]
  /** The further states in which a mistake can still be put right. */
  settled: readonly State[]
}

/** The rows of a deal's table for the moves on its ledger. */
export const ledgerMoveRows = <Role extends string, State extends string>(cast: Cast<Role, State>) => {
  const { open } = cast
  const ever = [...open, ...cast.settled]
  const [payer, receiver, both] = [[cast.payer], [cast.receiver], [cast.payer, cast.receiver]]
  const rolesOf = (isActor: (side: Side, proposer: Side) => boolean) => ({ ledger: { correction } }: LedgerFacts) =>
    (['payer', 'receiver'] as const).flatMap((side) => (correction && isActor(side, correction.by) ? [cast[side]] : []))
  const answering = { by: rolesOf((side, proposer) => side !== proposer), from: ever, otherwise: 'correction_gone' } as const

  const rows: MoveRow<LedgerAction, Role, State, LedgerFacts>[] = [
    {
      action: 'confirm',
      by: receiver,
      from: open,
      event: 'payment_confirmed',
      when: anyPayment('confirm'),
      waits: waitOn('confirm_payment', ({ status }) => status === 'marked'),
    },
    { action: 'not-received', by: receiver, from: open, event: 'payment_not_received', when: anyPayment('not-received') },
    {
      ...answering,
      action: 'accept-correction',
      event: 'correction_accepted',
      waits: ({ standing }) => ({ turn: 'review_correction', amountMinor: standing.correction?.afterMinor }),
    },
    { ...answering, action: 'decline-correction', event: 'correction_declined' },
    { ...answering, action: 'withdraw-correction', by: rolesOf((side, proposer) => side === proposer), event: 'correction_withdrawn' },
    {
      action: 'retract',
      by: payer,
      from: open,
      event: 'payment_retracted',
      when: anyPayment('retract'),
      waits: waitOn('resolve_payment', ({ status, disputed }) => disputed && status === 'not_received'),
    },
    { action: 'paid', by: payer, from: open, event: 'payment_marked', when: ({ standing }) => !!standing.next, waits: waitForPayment },
    { action: 'record', by: receiver, from: open, event: 'payment_recorded', when: ({ standing }) => standing.balanceMinor > 0 },
    { action: 'void', by: receiver, from: ever, event: 'payment_retracted', when: anyPayment('void'), otherwise: 'undo_too_late' },
    {
      action: 'waive-fee',
      by: receiver,
      from: open,
      event: 'fee_waived',
      when: ({ standing }) => standing.installments.some(({ unpaidFeeMinor }) => unpaidFeeMinor > 0),
    },
    {
      action: 'forgive',
      by: receiver,
      from: open,
      event: 'loan_forgiven',
      when: ({ standing }) => standing.balanceMinor > 0 && !hasOpenMarks(standing),
      otherwise: ({ standing }) => (hasOpenMarks(standing) ? 'loan_marks_open' : 'loan_all_marked'),
    },
    {
      action: 'undo-relief',
      by: receiver,
      from: ever,
      event: 'relief_undone',
      when: ({ standing, now }) => standing.reliefs.some((relief) => canUndo(relief, now)),
      otherwise: 'undo_too_late',
    },
    { action: 'attach', by: both, from: open, event: 'receipt_added' },
    {
      action: 'correct',
      by: both,
      from: ever,
      event: 'correction_proposed',
      // With the receiver gone, the payer could otherwise write off their own debt.
      when: ({ ledger }) => !ledger.correction && !ledger.stoppedOn,
      otherwise: ({ ledger }) => (ledger.correction ? 'correction_pending' : 'wrong_state'),
    },
  ]
  return rows.map((row): (typeof rows)[number] => ({ ...row, evenSuspended: true }))
}
