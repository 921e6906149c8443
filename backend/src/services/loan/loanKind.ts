import { dayIn, leaveLoan } from '@slr/rules'
import type { LoanDeal } from '@/models/Loan'
import type { DealBehaviour } from '@/services/deal/kinds'
import { recordEvent } from '@/services/deal/recordEvent'
import { roleIn } from './findLoan'
import { saveLoan } from './saveLoan'

export const loanKind: DealBehaviour<LoanDeal> = {
  // Fees and statuses need no saving. Only whose turn it is, and whose plan it counts toward.
  wake: async (tx, loan) => saveLoan(tx, loan, {}),

  leave: async (tx, loan, userId) => saveLoan(tx, loan, leaveLoan(loan, roleIn(loan, userId), dayIn(tx.now, loan.timeZone))),

  isOpen: ({ open }) => open,

  canSign: ({ open, parties, departed }) => open && parties.length === 2 && !departed,

  sign: async (tx, before, userId) => {
    const loan = saveLoan(tx, before, { signedBy: [...before.signedBy, userId] })
    await recordEvent(tx, loan, 'agreement_signed', userId, { termsVersion: loan.termsVersion })
  },
}
