import { Refusal } from '@slr/contract'
import { Loan } from '@/models/Loan'
import { readIn, type Tx } from '@/models/transaction'
import { recordEvent } from '@/services/deal/recordEvent'
import { saveLoan } from './saveLoan'

/** Makes the person who claimed a loan's link its other party, and tells the creator. They have yet to approve. */
export const joinLoan = async (tx: Tx, loanId: string, userId: string) => {
  const before = await readIn(tx, Loan.findById(loanId).lean())
  if (before?.state !== 'pending' || before.parties.length > 1) {
    throw new Refusal('wrong_state')
  }
  const loan = saveLoan(tx, before, { parties: [before.creatorId, userId] })
  await recordEvent(tx, loan, 'invite_claimed', userId, { amountMinor: loan.terms.amountMinor, currency: loan.terms.currency })
}
