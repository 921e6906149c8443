import { Refusal } from '@slr/contract'
import { formatWait, loanTurns, mayNudge, nextNudgeAt, rentalFacts, rentalMoves } from '@slr/rules'
import type { DealRecord } from '@/models/Deal'
import { Reminder } from '@/models/Reminder'
import { readById, type Tx } from '@/models/transaction'
import { otherParty } from '@/services/deal/findDeal'
import { recordEvent } from '@/services/deal/recordEvent'
import { findLoan, loanFactsAt, roleIn } from '@/services/loan/findLoan'
import * as rentals from '@/services/rental/findRental'

/** Nudges the other party, which only someone who is waiting for them can do. Rival nudges collide on the one record. */
const nudge = async (tx: Tx, deal: DealRecord, userId: string, isWaiting: boolean) => {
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
  await recordEvent(tx, deal, 'nudged', userId)
}

export const nudgeLoan = async (tx: Tx, id: string, userId: string) => {
  const loan = await findLoan(id, userId, tx)
  await nudge(tx, loan, userId, mayNudge(loanTurns(loanFactsAt(loan, tx.now)), roleIn(loan, userId)))
  return loan
}

export const nudgeRental = async (tx: Tx, id: string, userId: string) => {
  const facts = rentalFacts(await rentals.findRental(id, userId, tx), tx.now)
  await nudge(tx, facts.rental, userId, mayNudge(rentalMoves.turns(facts), rentals.roleIn(facts.rental, userId)))
  return facts
}
