import type { ComponentProps } from 'react'
import type { Loan } from '@slr/contract'
import { Button } from '@/components/ui'
import { useQuickMove } from '@/hooks/loans/useLoan'
import type { AskedMove } from '@/hooks/loans/useMoveForm'
import { useTexts } from '@/hooks/useTexts'
import { loanMoveTexts } from '@/lang/loans/moves'

/** What each part of the detail screen gets: the loan, and the way to open a move's dialog. */
export interface LoanPartProps {
  loan: Loan
  ask: (move: AskedMove) => void
}

type Look = Pick<ComponentProps<typeof Button>, 'variant' | 'small' | 'icon' | 'accessibilityLabel'>

export const MoveButton = ({ ask, move, ...look }: Look & Pick<LoanPartProps, 'ask'> & { move: AskedMove }) => {
  const t = useTexts(loanMoveTexts)
  return <Button needsServer {...look} label={t(move.action)} onPress={() => ask(move)} />
}

interface QuickMoveButtonProps extends Look {
  loan: Loan
  action: Parameters<typeof useQuickMove>[1]
}

export const QuickMoveButton = ({ loan, action, ...look }: QuickMoveButtonProps) => {
  const t = useTexts(loanMoveTexts)
  const move = useQuickMove(loan, action)
  return <Button needsServer {...look} label={t(action)} busy={move.busy} onPress={move.run} />
}
