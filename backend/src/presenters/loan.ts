import type { Balance, Loan, LoanRow, LoanTotals, Page } from '@slr/contract'
import {
  dueTurns,
  entriesOf,
  isBeingCollected,
  isLoanPaused,
  loanMoves,
  loanTurns,
  mayNudge,
  totalBalances,
  type LoanFacts,
} from '@slr/rules'
import type { LoanDeal } from '@/models/Loan'
import type { UserRecord } from '@/models/User'
import { otherParty } from '@/services/deal/findDeal'
import { loanFactsAt, partyIn, roleIn } from '@/services/loan/findLoan'
import type { BriefLoan } from '@/services/loan/listLoans'
import { withDeparture } from '@/services/loan/moveLoan'
import { planReversal, planSettleUp } from '@/services/loan/settleUp'
import { readRentBalances } from '@/services/rental/listRentals'
import { recallUsers } from '@/services/user/directory'
import { mapPage } from '@/utils/paging'
import { linkUrl } from './link'
import { partyProfileIn } from './user'

type Users = Map<string, UserRecord>

/** A loan as one of its parties sees it. Pass its facts if they are at hand. */
export const presentLoan = async (stored: LoanDeal, viewerId: string, known?: LoanFacts): Promise<Loan> => {
  const users = await recallUsers(stored.parties)
  const loan = withDeparture(stored, users)
  const facts = (loan === stored && known) || loanFactsAt(loan)
  const { standing, proposed } = facts
  const viewerRole = roleIn(loan, viewerId)
  const otherId = otherParty(loan, viewerId)
  const invite = loan.open && !otherId ? loan.invite : undefined
  const turns = loanTurns(facts)
  const suspended = Boolean(users.get(viewerId)?.suspendedAt)
  return {
    id: loan._id,
    creatorId: loan.creatorId,
    lenderId: partyIn(loan, 'lender'),
    borrowerId: partyIn(loan, 'borrower'),
    role: loan.creatorRole,
    ...loan.terms,
    ...standing,
    earlierTerms: loan.earlierTerms,
    rhythm: loan.rhythm,
    additions: loan.additions,
    state: loan.state,
    termsVersion: loan.termsVersion,
    timeZone: loan.timeZone,
    recurringOverdue: loan.recurringOverdue,
    fundsSentOn: loan.fundsSentOn,
    fundsDisputed: loan.fundsDisputed,
    files: entriesOf(loan, 'attached').flatMap(({ paymentId, files }) => (paymentId ? [] : files)),
    proposal: loan.proposal && proposed
      && { ...loan.proposal, installments: proposed.standing.installments, balanceMinor: proposed.standing.balanceMinor },
    settleUp: loan.settleUp && { id: loan.settleUp.id, by: loan.settleUp.by },
    closedAlone: loan.closedAlone,
    viewerRole,
    other: otherId ? partyProfileIn(users, otherId) : undefined,
    actions: loanMoves.actions(facts, viewerRole, { suspended }),
    turns: dueTurns(turns).map(({ role, turn }) => ({ role, turn })),
    canNudge: Boolean(otherId) && !suspended && mayNudge(turns, viewerRole),
    restraints: loan.restraints,
    paymentPaused: isLoanPaused(loan) || undefined,
    inviteId: loan.invite?.id,
    invite: invite && {
      token: invite.token,
      url: linkUrl({ kind: 'invite', token: invite.token }),
      expiresAt: invite.expiresAt.toISOString(),
    },
    agreementId: otherId && loan._id,
    createdAt: loan.createdAt.toISOString(),
    updatedAt: loan.updatedAt.toISOString(),
  }
}

const presentRow = (loan: BriefLoan, viewerId: string, users: Users): LoanRow => {
  const otherId = otherParty(loan, viewerId)
  return {
    id: loan._id,
    state: loan.state,
    ...loan.headline,
    ...loan.figures,
    viewerRole: roleIn(loan, viewerId),
    other: otherId ? partyProfileIn(users, otherId) : undefined,
    fundsDisputed: loan.fundsDisputed,
    closedAlone: loan.closedAlone,
    invite: loan.open && !otherId && loan.invite ? { expiresAt: loan.invite.expiresAt.toISOString() } : undefined,
    createdAt: loan.createdAt.toISOString(),
    updatedAt: loan.updatedAt.toISOString(),
  }
}

export const presentLoans = async (page: Page<BriefLoan>, viewerId: string) => {
  const users = await recallUsers(page.items.flatMap((loan) => loan.parties))
  return mapPage(page, (loan) => presentRow(loan, viewerId, users))
}

const balanceOf = (loan: BriefLoan, viewerId: string) => ({
  role: roleIn(loan, viewerId),
  currency: loan.headline.currency,
  balanceMinor: isBeingCollected(loan) ? loan.figures.balanceMinor : 0,
  otherId: otherParty(loan, viewerId) ?? '',
})

export const presentTotals = async (loans: BriefLoan[], viewerId: string): Promise<LoanTotals> => {
  const balances = [...loans.map((loan) => balanceOf(loan, viewerId)), ...await readRentBalances(viewerId)]
  const users = await recallUsers(balances.map(({ otherId }) => otherId))
  return {
    currencies: totalBalances(balances).map(({ group: _everyone, ...sums }) => sums),
    people: totalBalances(balances, ({ otherId }) => otherId)
      .map(({ group, ...sums }) => ({ ...sums, person: partyProfileIn(users, group) })),
  }
}

/** What settling up would do to two people's loans in one currency, or what the waiting proposal does. */
const presentSettling = (loans: BriefLoan[], viewerId: string) => {
  const first = loans.find(({ settleUp }) => settleUp?.amountMinor)
  const { id, by, reverses } = first?.settleUp ?? {}
  const change = ({ _id, headline, figures }: BriefLoan, minor: number) =>
    ({ id: _id, title: headline.title, beforeMinor: figures.balanceMinor, afterMinor: figures.balanceMinor + minor })
  const setOff = planSettleUp(id ? loans.filter(({ settleUp }) => settleUp) : loans, viewerId)
  const reversal = reverses ? planReversal(loans, viewerId, reverses) : undefined
  const { amountMinor } = reversal ?? setOff
  const changes = reversal?.parts.map((part) => change(part.loan, part.amountMinor))
    ?? setOff.parts.map(({ debt, takenMinor }) => change(debt.loan, -takenMinor))
  return {
    settleUp: amountMinor > 0 ? { amountMinor, loans: changes } : undefined,
    proposal: first && id ? { id, byYou: by === roleIn(first, viewerId), reverses } : undefined,
  }
}

export const presentBalance = async ({ person, loans }: { person: UserRecord, loans: BriefLoan[] }, viewerId: string): Promise<Balance> => {
  const rents = (await readRentBalances(viewerId)).filter(({ otherId }) => otherId === person._id)
  const users = new Map([[person._id, person]])
  const counted = loans.filter((loan) => isBeingCollected(loan) || loan.settleUp)
  const setOffs = new Map(loans.flatMap(({ summary, headline: { currency } }) => (summary.setOffs ?? []).map(({ id, on }) =>
    [id, { id, on, currency, amountMinor: planReversal(loans, viewerId, id).amountMinor }] as const)))
  return {
    person: partyProfileIn(users, person._id),
    currencies: totalBalances([...counted.map((loan) => balanceOf(loan, viewerId)), ...rents]).map(({ group: _everyone, ...sums }) =>
      ({ ...sums, ...presentSettling(loans.filter(({ headline }) => headline.currency === sums.currency), viewerId) })),
    setOffs: [...setOffs.values()],
    loans: loans.map((loan) => presentRow(loan, viewerId, users)),
  }
}
