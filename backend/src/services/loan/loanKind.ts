import { leaveLoan, loanStage } from '@slr/rules'
import type { LoanDeal } from '@/models/Loan'
import type { DealBehaviour } from '@/services/deal/kinds'
import { recordEvent } from '@/services/deal/recordEvent'
import { loanFactsAt, momentIn, roleIn } from './findLoan'
import { recordLapse, saveLoan } from './saveLoan'

export const loanKind: DealBehaviour<LoanDeal> = {
  // Fees and statuses need no saving. Only the summary, whose turn it is, and whose plan it counts toward.
  wake: async (tx, before) => {
    const facts = loanFactsAt(before, tx.now)
    await recordLapse(tx, before, saveLoan(tx, before, { proposal: facts.proposed && before.proposal }, facts))
  },

  leave: async (tx, loan, userId) => saveLoan(tx, loan, leaveLoan(loan, roleIn(loan, userId), momentIn(loan, tx.now).today)),

  stage: ({ state }) => loanStage(state),

  end: async (tx, loan, state) => saveLoan(tx, loan, { state }),

  restrain: async (tx, before, restraints) => {
    // Reversing a set-off is a correction, which no measure ends.
    const loan = saveLoan(tx, before, {
      restraints,
      proposal: undefined,
      settleUp: before.settleUp?.reverses ? before.settleUp : undefined,
    })
    if (before.proposal ?? (before.settleUp?.amountMinor && !loan.settleUp)) {
      await recordEvent(tx, loan, 'proposal_ended', null)
    }
    return loan
  },

  isOpen: ({ open }) => open,

  lendsDocuments: ({ open }) => open,

  outcome: ({ state }) => (state === 'declined' || state === 'cancelled' ? state : undefined),

  canSign: ({ open, parties, departed }) => open && parties.length === 2 && !departed,

  sign: async (tx, before, userId) => {
    const loan = saveLoan(tx, before, { signedBy: [...before.signedBy, userId] })
    await recordEvent(tx, loan, 'agreement_signed', userId, { termsVersion: loan.termsVersion })
  },
}
