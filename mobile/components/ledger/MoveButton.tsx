import type { ComponentProps } from 'react'
import { Button } from '@/components/ui'
import type { AskedMove, LedgerPartProps } from '@/hooks/ledger/view'
import { useTexts } from '@/hooks/useTexts'
import { ledgerMoveTexts } from '@/lang/ledger/moves'

export type ButtonLook = Pick<ComponentProps<typeof Button>, 'variant' | 'small' | 'icon' | 'accessibilityLabel'>

/** Opens a move's dialog. It is drawn only for a move that the server has offered, to a suspended person too. */
export const MoveButton = ({ ask, move, ...look }: ButtonLook & Pick<LedgerPartProps, 'ask'> & { move: AskedMove }) => {
  const t = useTexts(ledgerMoveTexts)
  return <Button needsServer="asOffered" {...look} label={t(move.action)} onPress={() => ask(move)} />
}
