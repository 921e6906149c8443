import type { Loan, LoanAction, LoanMoveBody } from '@slr/contract'
import { hasLoanBalance, previewCorrection, shownStatus } from '@slr/rules'
import { navigationRef } from '@/navigation/navigate'
import { loanService } from '@/services/loanService'
import { queryKeys, showDeal } from '@/stores/queries'
import type { LedgerView } from '../ledger/view'
import { useAction } from '../useAction'
import { useFormat } from '../useFormat'
import { useRead } from '../useRead'
import { useSaveFile } from '../useSharing'

export const useLoan = (id: string) => useRead({ key: queryKeys.deal(id), read: () => loanService.get(id) })

/** Makes a move on the terms that the person was shown, and shows the outcome everywhere. */
export const sendMove = async <Action extends LoanAction>(seen: Loan, action: Action, body: LoanMoveBody<Action>, index?: number) => {
  const loan = await loanService.move(seen.id, action, { ...body, termsVersion: seen.termsVersion }, index)
  showDeal(loan)
  return loan
}

export const openBalance = ({ other }: Pick<Loan, 'other'>) => other && navigationRef.navigate('Balance', { userId: other.id })

/** A loan as the ledger's rows and dialogs take it. */
export const ledgerViewOf = (loan: Loan): LedgerView => ({
  kind: 'loan',
  dealId: loan.id,
  updatedAt: loan.updatedAt,
  currency: loan.currency,
  standing: loan,
  side: loan.viewerRole === 'borrower' ? 'payer' : 'receiver',
  other: loan.other,
  actions: loan.actions,
  isOpen: loan.state === 'repaying',
  principalMinor: hasLoanBalance(loan.state) ? loan.amountMinor : undefined,
  statusOf: (installment) => shownStatus(loan, installment),
  readLedger: () => loanService.ledger(loan.id),
  send: (action, body, index) => sendMove<LoanAction>(loan, action, body, index),
  previewCorrection: (ledger, body) => previewCorrection(loan, ledger, body, loan.today),
  openSetOffs: () => openBalance(loan),
})

export type QuickAction = 'approve' | 'accept-terms' | 'decline-terms' | 'withdraw-terms' | 'reopen'

/** A move that needs no input and no second question. */
export const useQuickMove = (loan: Loan, action: QuickAction) => useAction(() => sendMove(loan, action, { proposalId: loan.proposal?.id }))

export const useStatement = ({ id, today }: Loan, format: 'pdf' | 'csv') => {
  // The server takes a language and region, without a device's extensions for calendars and digits.
  const locale = useFormat().locale.replace(/-[a-z]-.*/i, '')
  return useSaveFile(async () => ({ name: `loan-${today}.${format}`, ...await loanService.statement(id, format, locale) }))
}
