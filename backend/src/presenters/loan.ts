import type { Loan, LoanStanding, LoanTotals, Page } from '@slr/contract'
import { currentTerms, entriesOf, loanActions, loanTurns, totalBalances } from '@slr/rules'
import type { LoanDeal } from '@/models/Loan'
import type { UserRecord } from '@/models/User'
import { otherParty } from '@/services/deal/findDeal'
import type { Shown } from '@/services/deal/listDeals'
import { partyIn, roleIn, standingOf } from '@/services/loan/findLoan'
import { recallUsers } from '@/services/user/directory'
import { mapPage } from '@/utils/paging'
import { linkUrl } from './link'
import { profileIn } from './user'

const present = (loan: Shown<LoanDeal>, viewerId: string, users: Map<string, UserRecord>, standing = standingOf(loan)): Loan => {
  const viewerRole = roleIn(loan, viewerId)
  const otherId = otherParty(loan, viewerId)
  const unclaimed = loan.open && !otherId ? loan.invite : undefined
  return {
    id: loan._id,
    creatorId: loan.creatorId,
    lenderId: partyIn(loan, 'lender'),
    borrowerId: partyIn(loan, 'borrower'),
    role: loan.creatorRole,
    ...currentTerms(loan),
    ...standing,
    state: loan.state,
    termsVersion: loan.termsVersion,
    timeZone: loan.timeZone,
    recurringOverdue: loan.recurringOverdue,
    fundsSentOn: loan.fundsSentOn,
    fundsDisputed: loan.fundsDisputed,
    files: entriesOf(loan, 'attached').flatMap(({ paymentId, files }) => (paymentId ? [] : files)),
    proposal: loan.proposal,
    viewerRole,
    other: otherId ? profileIn(users, otherId) : undefined,
    actions: loanActions(loan, standing, viewerRole),
    turns: loanTurns(loan, standing).map(({ role, turn }) => ({ role, turn })),
    inviteId: loan.invite?.id,
    invite: unclaimed && { token: unclaimed.token, url: linkUrl({ kind: 'invite', token: unclaimed.token }), expiresAt: unclaimed.expiresAt.toISOString() },
    agreementId: otherId && loan._id,
    createdAt: loan.createdAt.toISOString(),
    updatedAt: loan.updatedAt.toISOString(),
  }
}

/** A loan as one of its parties sees it. Pass its standing if that is at hand. */
export const presentLoan = async (loan: LoanDeal, viewerId: string, standing?: LoanStanding) =>
  present(loan, viewerId, await recallUsers(loan.parties), standing)

export const presentLoans = async (page: Page<Shown<LoanDeal>>, viewerId: string) => {
  const users = await recallUsers(page.items.flatMap((loan) => loan.parties))
  return mapPage(page, (loan) => present(loan, viewerId, users))
}

export const presentTotals = async (loans: Shown<LoanDeal>[], viewerId: string): Promise<LoanTotals> => {
  const users = await recallUsers(loans.flatMap((loan) => loan.parties))
  const balances = loans.map((loan) => ({
    role: roleIn(loan, viewerId),
    currency: loan.terms.currency,
    balanceMinor: standingOf(loan).balanceMinor,
    otherId: otherParty(loan, viewerId) ?? '',
  }))
  return {
    currencies: totalBalances(balances).map(({ group: _everyone, ...sums }) => sums),
    people: totalBalances(balances, ({ otherId }) => otherId).map(({ group, ...sums }) => ({ ...sums, person: profileIn(users, group) })),
  }
}
