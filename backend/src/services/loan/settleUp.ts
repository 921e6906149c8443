import { Refusal } from '@slr/contract'
import { enterSetOff, mayPropose, planSetOff, sumOf, type SettleUp } from '@slr/rules'
import { Deal } from '@/models/Deal'
import type { LoanDeal } from '@/models/Loan'
import { readById, readIn, type Tx } from '@/models/transaction'
import type { UserRecord } from '@/models/User'
import { announce } from '@/realtime/announce'
import { recordEvent } from '@/services/deal/recordEvent'
import { assertNotBlocked } from '@/services/safety/blocks'
import { recallUser } from '@/services/user/directory'
import { newId } from '@/utils/tokens'
import { loanFactsAt, momentIn, roleIn } from './findLoan'
import { betweenTwo, listLoansBetween, type BriefLoan } from './listLoans'
import { recordLapse, saveLoan } from './saveLoan'

/** One person, the other, and the currency in which they settle. */
interface Pair {
  user: UserRecord
  otherId: string
  currency: string
}

/** What settling up takes off each of two people's loans in one currency. Those with a mark to answer stay out of it. */
export const planSettleUp = <Loan extends BriefLoan>(loans: Loan[], userId: string) => planSetOff(loans
  .filter(({ state, departed, figures }) => state === 'repaying' && !departed && figures.markedMinor === 0)
  .map((loan) => ({
    loan,
    id: loan._id,
    role: roleIn(loan, userId),
    startDate: loan.terms.startDate,
    balanceMinor: loan.figures.balanceMinor,
  })))

/** What reversing a set-off gives back to each loan. */
export const planReversal = <Loan extends BriefLoan>(loans: Loan[], userId: string, setOffId: string) => {
  const parts = loans.flatMap((loan) => (loan.summary.setOffs ?? []).flatMap((part) => (part.id === setOffId ? [{ loan, ...part }] : [])))
  return { parts, amountMinor: sumOf(parts, ({ loan, amountMinor }) => (roleIn(loan, userId) === 'lender' ? amountMinor : 0)) }
}

/** Someone with whom the viewer has never had a deal is not found. */
const findPerson = async (userId: string, otherId: string, hasLoans: boolean) => {
  const person = await recallUser(otherId)
  if (!person || userId === otherId || (!hasLoans && !await Deal.exists(betweenTwo(userId, otherId)))) {
    throw new Refusal('not_found')
  }
  return person
}

/** Loans that are `saved` but not yet committed show as saved. */
export const readBalance = async (userId: string, otherId: string, saved: LoanDeal[] = []) => {
  const loans = await listLoansBetween(userId, otherId)
  const person = await findPerson(userId, otherId, loans.length > 0)
  const latest = new Map(saved.map((loan) => [loan._id, { ...loan, figures: loan.summary.figures }]))
  return { person, loans: loans.map((loan) => latest.get(loan._id) ?? loan) }
}

const readLoansOf = async (tx: Tx, { user, otherId, currency }: Pair, reverses?: string) => {
  const concerned = [{ state: 'repaying' }, { settleUp: { $exists: true } }, ...reverses ? [{ 'summary.setOffs.id': reverses }] : []]
  const filter = { ...betweenTwo(user._id, otherId), kind: 'loan' as const, 'terms.currency': currency, $or: concerned }
  const loans = await readIn(tx, Deal.find(filter).lean<LoanDeal[]>())
  const { deletedAt } = await findPerson(user._id, otherId, loans.length > 0)
  return { loans, isGone: Boolean(deletedAt) }
}

const briefOf = (tx: Tx, loan: LoanDeal) => {
  const { balanceMinor, markedMinor } = loanFactsAt(loan, tx.now).standing
  return { ...loan, figures: { ...loan.summary.figures, balanceMinor, markedMinor }, stored: loan }
}

export const proposeSettleUp = async (tx: Tx, pair: Pair, reverses?: string) => {
  const { user, currency } = pair
  const { loans, isGone } = await readLoansOf(tx, pair, reverses)
  if (loans.some(({ settleUp }) => settleUp)) {
    throw new Refusal('wrong_state', 'settle_up_pending')
  }
  if (!mayPropose(loans.flatMap(({ restraints = [] }) => restraints))) {
    throw new Refusal('forbidden', 'cannot_reach')
  }
  if (!reverses) {
    await assertNotBlocked(user._id, pair.otherId)
  }
  const briefs = loans.map((loan) => briefOf(tx, loan))
  const plan = reverses ? planReversal(briefs, user._id, reverses) : planSettleUp(briefs, user._id)
  const included = plan.parts.map((part) => ('debt' in part ? part.debt.loan : part.loan).stored)
  if (included.length === 0 || isGone) {
    throw new Refusal('wrong_state', 'settle_up_nothing')
  }
  const proposal = { id: newId(), loanIds: included.map(({ _id }) => _id), ...reverses && { reverses } }
  const { amountMinor } = plan
  const saved = included.map((loan, n) =>
    saveLoan(tx, loan, { settleUp: { ...proposal, by: roleIn(loan, user._id), ...n === 0 && { amountMinor } } }))
  for (const first of saved.slice(0, 1)) {
    await recordEvent(tx, first, reverses ? 'reversal_proposed' : 'settle_up_proposed', user._id, { amountMinor, currency })
  }
  return saved
}

const findProposal = async (tx: Tx, pair: Pair, isOwn: boolean, proposalId?: string) => {
  const { loans, isGone } = await readLoansOf(tx, pair)
  const included = loans.filter(({ settleUp }) => settleUp && settleUp.id === (proposalId ?? settleUp.id))
  const first = included.find(({ settleUp }) => settleUp?.amountMinor)
  if (!first?.settleUp) {
    throw new Refusal('stale_terms', 'settle_up_gone')
  }
  if ((first.settleUp.by === roleIn(first, pair.user._id)) !== isOwn) {
    throw new Refusal('not_your_turn')
  }
  return { included, first, proposal: first.settleUp, isGone }
}

export const acceptSettleUp = async (tx: Tx, pair: Pair, proposalId?: string) => {
  const { user, currency } = pair
  const { included, proposal: { id, reverses }, isGone } = await findProposal(tx, pair, false, proposalId)
  if (isGone) {
    throw new Refusal('stale_terms', 'settle_up_gone')
  }
  const briefs = included.map((loan) => briefOf(tx, loan))
  const amounts = new Map(reverses
    ? planReversal(briefs, user._id, reverses).parts.map(({ loan, amountMinor }) => [loan._id, amountMinor])
    : planSettleUp(briefs, user._id).parts.map(({ debt, takenMinor }) => [debt.id, takenMinor]))
  const saved: LoanDeal[] = []
  for (const before of included) {
    const amountMinor = amounts.get(before._id)
    if (amountMinor) {
      const facts = enterSetOff(before, { id: reverses ?? id, amountMinor: reverses ? 0 : amountMinor, ...momentIn(before, tx.now) })
      const loan = saveLoan(tx, before, facts.loan, facts)
      await recordEvent(tx, loan, reverses ? 'set_off_reversed' : 'settle_up_accepted', user._id, { amountMinor, currency })
      await recordLapse(tx, before, loan)
      saved.push(loan)
    } else {
      saved.push(saveLoan(tx, before, { settleUp: undefined }))
    }
  }
  return saved
}

export const endSettleUp = async (tx: Tx, pair: Pair, answer: 'decline' | 'withdraw', proposalId?: string) => {
  const { included, first } = await findProposal(tx, pair, answer === 'withdraw', proposalId)
  const saved = included.map((loan) => saveLoan(tx, loan, { settleUp: undefined }))
  const type = answer === 'withdraw' ? 'settle_up_withdrawn' : 'settle_up_declined'
  await recordEvent(tx, saved[included.indexOf(first)] ?? first, type, pair.user._id)
  return saved
}

/** A new entry on one of its loans voids a proposal on the others too. Both people hear of it, on the loan that stood for it. */
export const voidSettleUp = async (tx: Tx, { id, loanIds, amountMinor: ownMinor }: SettleUp, changed: LoanDeal) => {
  let [first, amountMinor] = [changed, ownMinor]
  for (const loanId of loanIds.filter((other) => other !== changed._id)) {
    const before = await readById(Deal, loanId, tx) as LoanDeal | undefined
    if (before?.settleUp?.id === id) {
      const loan = saveLoan(tx, before, { settleUp: undefined })
      announce(tx, loan.parties, { type: 'inbox', refId: loanId })
      if (before.settleUp.amountMinor) {
        [first, amountMinor] = [loan, before.settleUp.amountMinor]
      }
    }
  }
  await recordEvent(tx, first, 'settle_up_voided', null, { amountMinor, currency: first.terms.currency })
}
