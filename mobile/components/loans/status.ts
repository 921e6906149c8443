import type { LoanRow, LoanState } from '@slr/contract'
import { isLoanAbandoned } from '@slr/rules'
import { hasLenderLeft } from '@/hooks/loans/useLoans'
import type { Tone } from '@/theme'

type Status = LoanState | 'overdue' | 'disputed' | 'link_expired' | 'lender_left'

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
  overdue: 'bad',
  disputed: 'bad',
  link_expired: 'neutral',
  lender_left: 'neutral',
}

/** The one word for how a loan stands. Trouble comes before its state. */
export const statusOf = (loan: LoanRow): Status => {
  const { state, fundsDisputed, overdueMinor, invite } = loan
  if (invite && Date.parse(invite.expiresAt) <= Date.now()) {
    return 'link_expired'
  }
  if (hasLenderLeft(loan) || loan.closedAlone) {
    return 'lender_left'
  }
  if (fundsDisputed) {
    return 'disputed'
  }
  return state === 'repaying' && overdueMinor > 0 ? 'overdue' : state
}

/** The amount that matters most, and the words for it: what is left once the money is lent, else the sum. A repaid loan has none. */
export const headlineOf = ({ state, viewerRole, balanceMinor, amountMinor, forgivenMinor, closedAlone }: LoanRow) => {
  if (state === 'repaying') {
    return { label: `owes_${viewerRole}` as const, minor: balanceMinor }
  }
  if (isLoanAbandoned(state)) {
    return { label: 'proposed' as const, minor: amountMinor }
  }
  if (closedAlone) {
    return { label: 'unconfirmedRest' as const, minor: balanceMinor }
  }
  if (state === 'completed') {
    return { label: forgivenMinor > 0 ? 'settled' as const : 'repaidInFull' as const }
  }
  return { label: `${state === 'pending' ? 'lends' : 'agreed'}_${viewerRole}` as const, minor: amountMinor }
}
