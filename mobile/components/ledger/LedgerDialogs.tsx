import type { ReactNode } from 'react'
import type { LedgerDialog, LedgerPartProps } from '@/hooks/ledger/view'
import { AnswerDialog } from './AnswerDialog'
import { ConfirmDialog } from './ConfirmDialog'
import { CorrectionDialog } from './CorrectionDialog'
import { ExplanationDialog } from './ExplanationDialog'
import { ForgiveDialog } from './ForgiveDialog'
import { MistakeDialog } from './MistakeDialog'
import { PaymentDialog } from './PaymentDialog'

interface LedgerDialogsProps extends LedgerPartProps {
  dialog: LedgerDialog
  /** The deal's own button in an explanation, or its own rows in the choice of what is wrong. */
  children?: ReactNode
  onClose: () => void
}

/** Draws the dialog that `ask` opened. */
export const LedgerDialogs = ({ dialog, children, ...part }: LedgerDialogsProps) => {
  const { view, onClose } = part
  switch (dialog.action) {
    case 'explain':
      return <ExplanationDialog {...part} index={dialog.index}>{children}</ExplanationDialog>
    case 'choose-mistake':
      return <MistakeDialog {...part}>{children}</MistakeDialog>
    case 'paid':
    case 'record': {
      const { next, installments } = view.standing
      const index = dialog.index ?? next?.index ?? installments.findIndex(({ owedMinor }) => owedMinor > 0)
      return <PaymentDialog view={view} action={dialog.action} index={index} amountMinor={dialog.amountMinor} onClose={onClose} />
    }
    case 'confirm':
      return dialog.payment && <ConfirmDialog view={view} payment={dialog.payment} onClose={onClose} />
    case 'forgive':
      return <ForgiveDialog {...part} />
    case 'correct':
      return <CorrectionDialog {...part} subject={{ payment: dialog.payment, relief: dialog.relief }} />
    default:
      return <AnswerDialog key={dialog.action} view={view} move={{ ...dialog, action: dialog.action }} onClose={onClose} />
  }
}
