import type { Loan, LoanState } from '@slr/contract'
import { isLoanAbandoned, type shownPaymentStatus, type shownStatus } from '@slr/rules'
import { hasLenderLeft } from '@/hooks/loans/useLoans'
import type { Tone } from '@/theme'

type Status = LoanState | ReturnType<typeof shownStatus | typeof shownPaymentStatus> | 'disputed' | 'link_expired' | 'lender_left'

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
  link_expired: 'neutral',
  lender_left: 'neutral',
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

/** The one word for how a loan stands. Trouble comes before its state. */
export const statusOf = (loan: Loan): Status => {
  const { state, fundsDisputed, overdueMinor, invite } = loan
  if (invite && Date.parse(invite.expiresAt) <= Date.now()) {
    return 'link_expired'
  }
  if (hasLenderLeft(loan)) {
    return 'lender_left'
  }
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
  if (isLoanAbandoned(state)) {
    return { label: 'proposed' as const, minor: amountMinor }
  }
  if (state === 'completed') {
    return { label: `lent_${viewerRole}` as const, minor: amountMinor }
  }
  return { label: `${state === 'pending' ? 'lends' : 'agreed'}_${viewerRole}` as const, minor: amountMinor }
}
