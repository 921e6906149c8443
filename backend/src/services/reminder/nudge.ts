import { Refusal } from '@slr/contract'
import { formatWait, isBeingCollected, loanTurns, mayNudge, nextNudgeAt, payableNow, rentalFacts, rentalMoves, type Wait } from '@slr/rules'
import type { DealRecord } from '@/models/Deal'
import { Reminder } from '@/models/Reminder'
import { readById, type Tx } from '@/models/transaction'
import { otherParty } from '@/services/deal/findDeal'
import { recordEvent } from '@/services/deal/recordEvent'
import { findLoan, loanFactsAt, roleIn } from '@/services/loan/findLoan'
import * as rentals from '@/services/rental/findRental'

interface Position {
  /** The sender's. */
  role: string
  turns: (Wait & { role: string })[]
  /** What the nudge names, in place of the sum that the other party's turn is about. */
  owedMinor?: number
}

/** Nudges the other party, which only someone who is waiting for them can do. Rival nudges collide on the one record. */
const nudge = async (tx: Tx, deal: DealRecord, userId: string, { role, turns, owedMinor }: Position) => {
  const isWaiting = mayNudge(turns, role)
  const targetUserId = otherParty(deal, userId)
  if (!targetUserId || (!deal.open && !isWaiting)) {
    throw new Refusal('wrong_state')
  }
  if (!isWaiting) {
    throw new Refusal('not_your_turn', 'nudge_not_waiting')
  }
  const _id = `${deal._id}_nudge`
  const last = await readById(Reminder, _id, tx)
  const wait = last?.lastSentAt ? nextNudgeAt(last.lastSentAt).getTime() - tx.now.getTime() : 0
  if (wait > 0) {
    const problem = last?.targetUserId === userId ? 'nudge_wait_other' : 'nudge_wait'
    throw new Refusal('nudge_limit', problem, { values: { wait: formatWait(wait), retryAfterSeconds: Math.ceil(wait / 1000) } })
  }
  tx.update(Reminder, { _id }, { $set: { refId: deal._id, targetUserId, kind: 'nudge', lastSentAt: tx.now } }, { upsert: true })
  const amountMinor = owedMinor ?? turns.find((turn) => turn.role !== role && turn.amountMinor)?.amountMinor
  await recordEvent(tx, deal, 'nudged', userId, amountMinor ? { amountMinor } : {})
}

export const nudgeLoan = async (tx: Tx, id: string, userId: string) => {
  const loan = await findLoan(id, userId, tx)
  const [facts, role] = [loanFactsAt(loan, tx.now), roleIn(loan, userId)]
  const owedMinor = role === 'lender' && isBeingCollected(loan) ? payableNow(facts.standing) : undefined
  await nudge(tx, loan, userId, { role, turns: loanTurns(facts), owedMinor })
  return loan
}

export const nudgeRental = async (tx: Tx, id: string, userId: string) => {
  const facts = rentalFacts(await rentals.findRental(id, userId, tx), tx.now)
  await nudge(tx, facts.rental, userId, { role: rentals.roleIn(facts.rental, userId), turns: rentalMoves.turns(facts) })
  return facts
}
