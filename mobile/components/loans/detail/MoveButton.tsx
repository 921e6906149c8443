import { loanMoveApi, type Loan } from '@slr/contract'
import type { ButtonLook } from '@/components/ledger/MoveButton'
import { Button } from '@/components/ui'
import type { LedgerDialog, LedgerView } from '@/hooks/ledger/view'
import { useQuickMove, type QuickAction } from '@/hooks/loans/useLoan'
import { useTexts } from '@/hooks/useTexts'
import { loanMoveTexts } from '@/lang/loans/moves'

const ASKED_ACTIONS = [
  'approve',
  'decline',
  'cancel',
  'funds-sent',
  'funds-received',
  'funds-not-received',
  'withdraw-funds',
  'close',
] as const
export type AskedAction = (typeof ASKED_ACTIONS)[number]

/** A loan's own moves that a dialog asks about first. */
export const isAskedAction = (action: string): action is AskedAction => ASKED_ACTIONS.some((asked) => asked === action)

export type LoanDialog = LedgerDialog | { action: AskedAction } | { action: 'skip', index: number } | { action: 'lend-more' }

/** What each part of the detail screen gets: the loan, the same as a ledger, and the way to open a dialog. */
export interface LoanPartProps {
  loan: Loan
  view: LedgerView
  ask: (dialog: LoanDialog) => void
}

export const AskButton = ({ ask, action, ...look }: ButtonLook & Pick<LoanPartProps, 'ask'> & { action: AskedAction }) => {
  const t = useTexts(loanMoveTexts)
  return <Button needsServer={loanMoveApi[action]} {...look} label={t(action)} onPress={() => ask({ action })} />
}

export const QuickMoveButton = ({ loan, action, label, ...look }: ButtonLook & { loan: Loan, action: QuickAction, label?: string }) => {
  const t = useTexts(loanMoveTexts)
  const move = useQuickMove(loan, action)
  return <Button needsServer={loanMoveApi[action]} {...look} label={label ?? t(action)} busy={move.busy} onPress={move.run} />
}
