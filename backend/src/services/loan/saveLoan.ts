import type { LoanStanding } from '@slr/contract'
import { countedLoanRoles, instantAt, isLoanClosed, loanTurns, loanWakeDay, type LoanRecord } from '@slr/rules'
import type { LoanDeal } from '@/models/Loan'
import type { Tx } from '@/models/transaction'
import { saveDeal } from '@/services/deal/saveDeal'
import { withdrawInvites } from '@/services/invite/createInvite'
import { partyIn, standingOf } from './findLoan'

/** What the Inbox, the plan limit and the wake-up job need to know of a loan. */
export const dealFieldsOf = (loan: LoanRecord & Pick<LoanDeal, 'creatorId' | 'parties'>, standing: LoanStanding) => {
  const { amountMinor, currency, title } = loan.terms
  const turns = loanTurns(loan, standing)
  const wakeDay = loanWakeDay(loan, standing)
  return {
    open: !isLoanClosed(loan.state),
    activeFor: countedLoanRoles(loan).flatMap((role) => partyIn(loan, role) ?? []),
    turns: loan.parties.flatMap((userId) => {
      const first = turns.find(({ role }) => partyIn(loan, role) === userId)
      return first ? [{ userId, turn: first.turn, amountMinor: first.amountMinor ?? amountMinor }] : []
    }),
    wakeAt: wakeDay ? instantAt(wakeDay, '00:00', loan.timeZone) : undefined,
    headline: title ? { amountMinor, currency, title } : { amountMinor, currency },
  }
}

/** A loan that nobody has joined wakes as its link expires, and from then on takes no place in its creator's plan. */
const linkFieldsOf = ({ state, parties, invite }: LoanDeal, now: Date) => {
  if (!invite || state !== 'pending' || parties.length > 1) {
    return {}
  }
  return invite.expiresAt > now ? { wakeAt: invite.expiresAt } : { activeFor: [] }
}

/** Saves changes to a loan with all that follows from them. Pass the new standing if it is at hand. */
export const saveLoan = (tx: Tx, before: LoanDeal, changes: Partial<LoanDeal>, standing?: LoanStanding) => {
  const loan = { ...before, ...changes }
  if (loan.invite && loan.state === 'cancelled') {
    withdrawInvites(tx, loan._id)
  }
  return saveDeal(tx, before, {
    ...changes,
    ...dealFieldsOf(loan, standing ?? standingOf(loan, tx.now)),
    ...linkFieldsOf(loan, tx.now),
    signedBy: loan.termsVersion === before.termsVersion ? loan.signedBy : [],
  })
}
