import { useWatch } from 'react-hook-form'
import { loanMoveSchemas, notedMoveSchema, type Loan } from '@slr/contract'
import { AmountField, DateField } from '@/components/form'
import { MoveDialog } from '@/components/ledger/MoveDialog'
import { useMoveForm } from '@/hooks/ledger/useMoveForm'
import { sendMove } from '@/hooks/loans/useLoan'
import { useLoanWords } from '@/hooks/loans/useLoanWords'
import { useRevisedStanding } from '@/hooks/loans/useRevisionForm'
import { useTexts } from '@/hooks/useTexts'
import type { Form } from '@/hooks/useZodForm'
import { loanMoveTexts } from '@/lang/loans/moves'
import { RevisedSchedule } from '../form/RevisedSchedule'

interface ProposalDialogProps {
  loan: Loan
  onClose: () => void
}

/** Proposes that an installment and all later ones move one interval. */
export const SkipDialog = ({ loan, index, onClose }: ProposalDialogProps & { index: number }) => {
  const t = useTexts(loanMoveTexts)
  const { name } = useLoanWords(loan)
  const preview = useRevisedStanding(loan, { skipIndex: index })
  const move = useMoveForm({
    dealId: loan.id,
    schema: notedMoveSchema,
    start: {},
    send: (body) => sendMove(loan, 'propose', { ...body, skipIndex: index }),
    onDone: onClose,
  })
  const hint = t('skip_hint', { name, number: index + 1 })
  return (
    <MoveDialog
      move={move}
      title={t('skip')}
      label={t('sendProposal')}
      hint={hint}
      disabled={!!preview.problem}
      note="note"
      onClose={onClose}
    >
      <RevisedSchedule loan={loan} preview={preview} />
    </MoveDialog>
  )
}

const moreSchema = loanMoveSchemas.propose.pick({ extraMinor: true, firstDueDate: true, note: true }).required({ extraMinor: true })

const ScheduleWithMore = ({ loan, form }: { loan: Loan, form: Form<ReturnType<typeof moreSchema.parse>> }) => {
  const [extraMinor, firstDueDate] = useWatch({ control: form.control, name: ['extraMinor', 'firstDueDate'] })
  return <RevisedSchedule loan={loan} preview={useRevisedStanding(loan, moreSchema.safeParse({ extraMinor, firstDueDate }).data)} />
}

/** Proposes to add money that has changed hands to the same loan. */
export const LendMoreDialog = ({ loan, onClose }: ProposalDialogProps) => {
  const t = useTexts(loanMoveTexts)
  const { term, name } = useLoanWords(loan)
  const { viewerRole, rhythm, today, installments } = loan
  // A loan of one payment whose day has come has no date left for more money to fall on.
  const needsDate = rhythm && !rhythm.paymentMinor && !installments.some(({ owedMinor, dueDate = '' }) => owedMinor > 0 && dueDate > today)
  const move = useMoveForm({
    dealId: loan.id,
    schema: moreSchema,
    start: { firstDueDate: undefined },
    send: (body) => sendMove(loan, 'propose', body),
    onDone: onClose,
  })
  const hint = t(`more_hint_${viewerRole}`, { name })
  return (
    <MoveDialog move={move} title={t(`more_${viewerRole}`)} label={t('sendProposal')} hint={hint} note="note" onClose={onClose}>
      <AmountField form={move.form} name="extraMinor" label={t('extraAmount')} currency={loan.currency} autoFocus />
      {needsDate && <DateField form={move.form} name="firstDueDate" label={term('dueDate')} min={today} />}
      <ScheduleWithMore loan={loan} form={move.form} />
    </MoveDialog>
  )
}
