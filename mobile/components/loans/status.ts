import type { Loan, LoanPayment, LoanState } from '@slr/contract'
import type { shownStatus } from '@slr/rules'
import type { Tone } from '@/theme'

type Status = LoanState | ReturnType<typeof shownStatus> | LoanPayment['status'] | 'disputed'

export const toneOf: Record<Status, Tone> = {
  draft: 'neutral',
  pending: 'waiting',
  approved: 'active',
  declined: 'neutral',
  funds_sent: 'waiting',
  funds_received: 'active',
  repaying: 'active',
  completed: 'good',
  cancelled: 'neutral',
  disputed: 'bad',
  due: 'neutral',
  paid_marked: 'waiting',
  confirmed: 'good',
  overdue: 'bad',
  forgiven: 'good',
  marked: 'waiting',
  not_received: 'bad',
  withdrawn: 'neutral',
}

/** The one word for how a loan stands. Trouble comes before its state. */
export const statusOf = ({ state, fundsDisputed, overdueMinor }: Loan): Status => {
  if (fundsDisputed) {
    return 'disputed'
  }
  return state === 'repaying' && overdueMinor > 0 ? 'overdue' : state
}

/** The amount that matters most, and the words for it: the balance while it is being repaid, else the sum lent. */
export const headlineOf = ({ state, viewerRole, balanceMinor, amountMinor }: Loan) => {
  if (state === 'repaying') {
    return { label: `owes_${viewerRole}` as const, minor: balanceMinor }
  }
  return { label: `${state === 'completed' ? 'lent' : 'lends'}_${viewerRole}` as const, minor: amountMinor }
}
