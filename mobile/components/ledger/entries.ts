import type { Payment, Relief } from '@slr/contract'
import type { InstallmentStatus, LedgerPartProps, LedgerView } from '@/hooks/ledger/view'
import type { Tone } from '@/theme'

/** A mark on a deal that has ended waits for nobody. */
export const paymentStatusOf = ({ isOpen }: LedgerView, { status }: Payment) => (status === 'marked' && !isOpen ? 'unanswered' : status)

export const ledgerTones: Record<InstallmentStatus | ReturnType<typeof paymentStatusOf>, Tone> = {
  due: 'neutral',
  paid_marked: 'waiting',
  confirmed: 'good',
  overdue: 'bad',
  forgiven: 'good',
  not_owed: 'neutral',
  marked: 'waiting',
  unanswered: 'neutral',
  not_received: 'bad',
  withdrawn: 'neutral',
}

const dayOf = (entry: Payment | Relief) => ('paidOn' in entry ? entry.paidOn : entry.on)

export const newestFirst = (payments: Payment[], reliefs: Relief[] = []) =>
  [...payments, ...reliefs].reverse().sort((one, other) => dayOf(other).localeCompare(dayOf(one)))

/** A set-off stands on several loans, and is reversed only whole. */
export const askToCorrect = ({ view, ask }: LedgerPartProps, entry: Payment | Relief) => {
  if (!('paidOn' in entry)) {
    return ask({ action: 'correct', relief: entry })
  }
  return entry.source === 'set_off' ? view.openSetOffs?.() : ask({ action: 'correct', payment: entry })
}
