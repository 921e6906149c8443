import { countedLoanRoles, dueTurns, instantAt, isLoanClosed, loanTurns, summarizeLoan, type LoanFacts } from '@slr/rules'
import type { LoanDeal } from '@/models/Loan'
import type { Tx } from '@/models/transaction'
import { recordEvent } from '@/services/deal/recordEvent'
import { saveDeal } from '@/services/deal/saveDeal'
import { withdrawInvites } from '@/services/invite/createInvite'
import { loanFactsAt, partyIn } from './findLoan'

type People = Pick<LoanDeal, 'creatorId' | 'creatorRole' | 'parties' | 'invite'>

/** What the lists, the Inbox, the plan limit and the wake-up job need to know of a loan. */
export const dealFieldsOf = (people: People, facts: LoanFacts) => {
  const { loan, now } = facts
  const { amountMinor, currency, title } = loan.terms
  const turns = dueTurns(loanTurns(facts))
  const summary = summarizeLoan(facts)
  // A loan that nobody has joined wakes as its link expires, and from then on takes no place in its creator's plan.
  const linkEndsAt = loan.state === 'pending' && people.parties.length === 1 ? people.invite?.expiresAt : undefined
  const isLinkDead = linkEndsAt && linkEndsAt <= new Date(now)
  const changesAt = summary.until ? instantAt(summary.until, '00:00', loan.timeZone) : undefined
  return {
    open: !isLoanClosed(loan.state),
    activeFor: isLinkDead ? [] : countedLoanRoles(loan).flatMap((role) => partyIn(people, role) ?? []),
    turns: people.parties.flatMap((userId) => {
      const first = turns.find(({ role }) => partyIn(people, role) === userId)
      return first ? [{ userId, turn: first.turn, amountMinor: first.amountMinor ?? amountMinor }] : []
    }),
    wakeAt: isLinkDead ? undefined : linkEndsAt ?? changesAt,
    headline: title ? { amountMinor, currency, title } : { amountMinor, currency },
    summary,
  }
}

/** Saves changes to a loan with all that follows from them. Pass the new facts if they are at hand. */
export const saveLoan = (tx: Tx, before: LoanDeal, changes: Partial<LoanDeal>, facts?: LoanFacts) => {
  const loan = { ...before, ...changes }
  if (loan.invite && loan.state === 'cancelled') {
    withdrawInvites(tx, loan._id)
  }
  return saveDeal(tx, before, {
    ...changes,
    ...dealFieldsOf(loan, facts ?? loanFactsAt(loan, tx.now)),
    signedBy: loan.termsVersion === before.termsVersion ? loan.signedBy : [],
  })
}

/** Tells both parties where time or a payment has ended a proposal of new terms that nobody answered. */
export const recordLapse = async (tx: Tx, before: LoanDeal, after: LoanDeal) => {
  if (before.proposal && !after.proposal) {
    await recordEvent(tx, after, 'terms_lapsed', null)
  }
}
