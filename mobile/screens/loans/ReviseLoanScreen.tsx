import { memo } from 'react'
import { useWatch } from 'react-hook-form'
import type { Loan } from '@slr/contract'
import { DateField, LeaveGuard, SwitchField, TextField } from '@/components/form'
import { Later } from '@/components/Later'
import { RevisedSchedule } from '@/components/loans/form/RevisedSchedule'
import { LateFields, SplitFields } from '@/components/loans/form/TermFields'
import { WhenAllowed } from '@/components/loans/form/WhenAllowed'
import { Button, Card, Notice, Screen, Section } from '@/components/ui'
import { useLoanWords } from '@/hooks/loans/useLoanWords'
import { useRevisionForm, useRevisionPreview, type RevisionForm } from '@/hooks/loans/useRevisionForm'
import { useTexts } from '@/hooks/useTexts'
import { loanFormTexts } from '@/lang/loans/form'
import { loanMoveTexts } from '@/lang/loans/moves'
import type { ScreenProps } from '@/navigation/types'

interface RevisionEditorProps {
  loan: Loan
  onDone: () => void
}

interface FieldsProps {
  loan: Loan
  form: RevisionForm
}

/** It alone follows the typing, so that the rest of the form is not drawn again. */
const LiveSchedule = ({ loan, form }: FieldsProps) => <RevisedSchedule loan={loan} preview={useRevisionPreview(loan, form)} />

const RevisionFields = memo(({ loan, form }: FieldsProps) => {
  const t = useTexts(loanFormTexts)
  const moves = useTexts(loanMoveTexts)
  const { term, name } = useLoanWords(loan)
  const newDates = useWatch({ control: form.control, name: 'newDates' })
  return (
    <>
      <LeaveGuard form={form} />
      <Notice message={t('reviseHint', { name })} />
      <Section title={term('repayment')} icon="event">
        <SwitchField form={form} name="newDates" label={t('newDates')} />
        {newDates && (
          <>
            <DateField form={form} name="firstDueDate" label={t('firstDueDate')} min={loan.today} />
            <SplitFields form={form} />
            <LiveSchedule loan={loan} form={form} />
          </>
        )}
      </Section>
      <Later>
        <LateFields form={form} currency={loan.currency} />
        <Card>
          <TextField form={form} name="note" label={moves('note')} maxLength={280} multiline />
        </Card>
      </Later>
    </>
  )
})

const RevisionEditor = ({ loan, onDone }: RevisionEditorProps) => {
  const t = useTexts(loanFormTexts)
  const { form, busy, submit } = useRevisionForm(loan, onDone)
  return (
    <Screen title={t('revise')} footer={<Button needsServer label={t('sendProposal')} busy={busy} onPress={submit} />}>
      <RevisionFields loan={loan} form={form} />
    </Screen>
  )
}

const ReviseLoanScreen = ({ navigation, route: { params: { id } } }: ScreenProps<'ReviseLoan'>) => {
  const t = useTexts(loanFormTexts)
  return (
    <WhenAllowed id={id} action="propose" title={t('revise')}>
      {(loan) => <RevisionEditor loan={loan} onDone={() => navigation.popTo('Loan', { id })} />}
    </WhenAllowed>
  )
}

export default ReviseLoanScreen
