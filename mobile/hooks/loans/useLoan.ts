import type { Loan, LoanAction, LoanMoveBody } from '@slr/contract'
import { loanService } from '@/services/loanService'
import { queryKeys, showDeal } from '@/stores/queries'
import { useAction } from '../useAction'
import { useRead } from '../useRead'
import { useSaveFile } from '../useSharing'

export const useLoan = (id: string) => useRead({ key: queryKeys.deal(id), read: () => loanService.get(id) })

/** Makes a move on the terms that the person was shown, and shows the outcome everywhere. */
export const sendMove = async <Action extends LoanAction>(seen: Loan, action: Action, body: LoanMoveBody<Action>, index?: number) => {
  const loan = await loanService.move(seen.id, action, { ...body, termsVersion: seen.termsVersion }, index)
  showDeal(loan)
  return loan
}

/** A move that needs no input and no second question. */
export const useQuickMove = (loan: Loan, action: 'approve' | 'accept-terms' | 'decline-terms' | 'withdraw-terms') =>
  useAction(() => sendMove(loan, action, { proposalId: loan.proposal?.id }))

export const useStatement = ({ id, today }: Loan, format: 'pdf' | 'csv') =>
  useSaveFile(async () => ({ name: `loan-${today}.${format}`, ...await loanService.statement(id, format) }))
