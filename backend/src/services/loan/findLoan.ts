import type { LoanRole } from '@slr/contract'
import { dayIn, loanFacts, otherLoanRole, type LoanRecord } from '@slr/rules'
import type { LoanDeal } from '@/models/Loan'
import type { Tx } from '@/models/transaction'
import { findDeal, otherParty } from '@/services/deal/findDeal'
import { clock } from '@/utils/clock'

type Parties = Pick<LoanDeal, 'creatorId' | 'creatorRole' | 'parties'>

export const findLoan = (id: string, userId: string, tx?: Tx) => findDeal<LoanDeal>(id, userId, { kind: 'loan', tx })

export const roleIn = (loan: Parties, userId: string) => (userId === loan.creatorId ? loan.creatorRole : otherLoanRole(loan.creatorRole))

/** Who has a role. Nobody has the second until a share link is claimed. */
export const partyIn = (loan: Parties, role: LoanRole) => (role === loan.creatorRole ? loan.creatorId : otherParty(loan, loan.creatorId))

/** An instant as the rules take it. */
export const momentIn = ({ timeZone }: Pick<LoanRecord, 'timeZone'>, now = clock.now()) =>
  ({ today: dayIn(now, timeZone), now: now.toISOString() })

export const loanFactsAt = (loan: LoanRecord, instant?: Date) => {
  const { today, now } = momentIn(loan, instant)
  return loanFacts(loan, today, now)
}
