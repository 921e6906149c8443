import { useNavigation } from '@react-navigation/native'
import { loanMoveSchemas, provenMoveSchema } from '@slr/contract'
import { LedgerDialogs } from '@/components/ledger/LedgerDialogs'
import { MoveDialog } from '@/components/ledger/MoveDialog'
import { PayLines } from '@/components/ledger/PayTo'
import { Button, Notice, Row } from '@/components/ui'
import { useMoveForm } from '@/hooks/ledger/useMoveForm'
import { sendMove } from '@/hooks/loans/useLoan'
import { useLoanWords } from '@/hooks/loans/useLoanWords'
import { usePayTo } from '@/hooks/usePayTo'
import { useTexts } from '@/hooks/useTexts'
import { loanMoveTexts } from '@/lang/loans/moves'
import { isAskedAction, type AskedAction, type LoanDialog, type LoanPartProps } from './MoveButton'
import { LendMoreDialog, SkipDialog } from './ProposalDialogs'
import { OfferChanges } from './Terms'

type DialogProps = LoanPartProps & { onClose: () => void }

const DRASTIC: AskedAction[] = ['decline', 'cancel', 'funds-not-received', 'withdraw-funds', 'close']

const isStep = (dialog: LoanDialog): dialog is { action: AskedAction } => isAskedAction(dialog.action)

const useOpenRevision = ({ loan, onClose }: Pick<DialogProps, 'loan' | 'onClose'>) => {
  const navigation = useNavigation()
  return () => {
    onClose()
    navigation.navigate('ReviseLoan', { id: loan.id })
  }
}

/** Says what one of a loan's own steps does, and takes the inputs that its schema has. */
const StepDialog = ({ loan, action, onClose }: Pick<DialogProps, 'loan' | 'onClose'> & { action: AskedAction }) => {
  const t = useTexts(loanMoveTexts)
  const { money, day, name } = useLoanWords(loan)
  const details = usePayTo(loan.id)
  const openRevision = useOpenRevision({ loan, onClose })
  const isSending = action === 'funds-sent'
  const move = useMoveForm({
    dealId: loan.id,
    schema: provenMoveSchema,
    start: {},
    paysOut: isSending,
    send: (body) => sendMove(loan, action, body),
    onDone: onClose,
  })
  const { shape } = loanMoveSchemas[action]
  const dueDate = loan.next?.dueDate ?? loan.today
  return (
    <MoveDialog
      move={move}
      title={t(action)}
      hint={t(`${action}_hint`, { name, amount: money(loan.amountMinor) })}
      danger={DRASTIC.includes(action)}
      files={'proofIds' in shape ? 'optional' : undefined}
      note={'note' in shape ? 'note' : undefined}
      onClose={onClose}
    >
      {action === 'approve' && <OfferChanges loan={loan} />}
      {isSending && !!details?.lines.length && <PayLines details={details} name={name} />}
      {isSending && dueDate < loan.today && loan.actions.includes('propose') && (
        <Notice
          tone="waiting"
          message={t('scheduleBehind', { date: day(dueDate) })}
          action={{ label: t('moveSchedule'), onPress: openRevision }}
        />
      )}
    </MoveDialog>
  )
}

/** Draws the dialog that `ask` opened: one of the loan's own, or the ledger's with what a loan adds to it. */
export const LoanDialogs = ({ dialog, ...part }: DialogProps & { dialog: LoanDialog }) => {
  const t = useTexts(loanMoveTexts)
  const { loan, view, ask, onClose } = part
  const openRevision = useOpenRevision(part)

  if (dialog.action === 'skip') {
    return <SkipDialog loan={loan} index={dialog.index} onClose={onClose} />
  }
  if (dialog.action === 'lend-more') {
    return <LendMoreDialog loan={loan} onClose={onClose} />
  }
  if (isStep(dialog)) {
    return <StepDialog loan={loan} action={dialog.action} onClose={onClose} />
  }
  const ownPart = () => {
    if (dialog.action === 'choose-mistake') {
      return <Row icon="edit-calendar" title={t('wrongTerms')} onPress={openRevision} />
    }
    const { index = 0, dueDate, owedMinor = 0 } = loan.installments[dialog.index ?? -1] ?? {}
    return !!dueDate && owedMinor > 0 && (
      <Button small needsServer variant="secondary" label={t('skip')} onPress={() => ask({ action: 'skip', index })} />
    )
  }
  return (
    <LedgerDialogs view={view} ask={ask} dialog={dialog} onClose={onClose}>{loan.actions.includes('propose') && ownPart()}</LedgerDialogs>
  )
}
