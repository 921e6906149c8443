import { useState } from 'react'
import { ledgerMoveSchemas, provenMoveSchema } from '@slr/contract'
import { useMovePreview } from '@/hooks/ledger/useLedger'
import { useLedgerWords } from '@/hooks/ledger/useLedgerWords'
import { useMoveForm } from '@/hooks/ledger/useMoveForm'
import type { AskedMove, LedgerView } from '@/hooks/ledger/view'
import { useTexts } from '@/hooks/useTexts'
import { ledgerMoveTexts } from '@/lang/ledger/moves'
import { BalanceChange } from './BalanceChange'
import { MoveDialog } from './MoveDialog'

type Answer = Exclude<AskedMove['action'], 'paid' | 'record' | 'confirm' | 'forgive' | 'correct'>

interface AnswerProps {
  view: LedgerView
  move: Omit<AskedMove, 'action'> & { action: Answer }
}

const CHANGE_THE_BALANCE: Answer[] = ['void', 'undo-relief', 'waive-fee']
const SAY_NO: Answer[] = ['not-received', 'decline-correction']
const HARMLESS: Answer[] = ['attach', 'waive-fee']

const Outcome = ({ view, move: { action, payment, relief, index = payment?.index ?? 0 } }: AnswerProps) => (
  <BalanceChange view={view} preview={useMovePreview(view, action, { paymentId: payment?.id, reliefId: relief?.id }, index)} />
)

/** A move that takes no amount: it says what will happen, and takes a note or files where the move does. */
export const AnswerDialog = ({ view, move: asked, onClose }: AnswerProps & { onClose: () => void }) => {
  const t = useTexts(ledgerMoveTexts)
  const { money, name, installmentName } = useLedgerWords(view)
  const { dealId, standing, side } = view
  const { action, payment, relief, index = payment?.index ?? 0 } = asked
  // The answer is to the correction that was on screen, whatever has taken its place since.
  const [subject] = useState({ paymentId: payment?.id, reliefId: relief?.id, correctionId: standing.correction?.id })
  const move = useMoveForm({
    dealId,
    schema: provenMoveSchema,
    start: {},
    paysOut: side === 'payer',
    send: (body) => view.send(action, { ...body, ...subject }, index),
    onDone: onClose,
  })

  const amountMinor = (payment ?? relief)?.amountMinor ?? standing.installments[index]?.unpaidFeeMinor ?? 0
  const hint = action === 'void' && payment?.source === 'marked' ? 'voidConfirmation_hint' : `${action}_hint` as const
  const noteLabel = SAY_NO.includes(action) ? 'reason' : 'note'
  return (
    <MoveDialog
      move={move}
      title={t(action)}
      hint={t(hint, { name, amount: money(amountMinor), installment: installmentName(index) })}
      danger={!HARMLESS.includes(action)}
      files={action === 'attach' ? 'required' : undefined}
      note={'note' in ledgerMoveSchemas[action].shape ? noteLabel : undefined}
      onClose={onClose}
    >
      {CHANGE_THE_BALANCE.includes(action) && <Outcome view={view} move={asked} />}
    </MoveDialog>
  )
}
