import type { Loan } from '@slr/contract'
import { DateField, SwitchField, TextField } from '@/components/form'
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

/** It alone follows the typing, so that the rest of the form is not drawn again. */
const LiveSchedule = ({ loan, form }: { loan: Loan, form: RevisionForm }) => <RevisedSchedule loan={loan} preview={useRevisionPreview(loan, form)} />

const RevisionEditor = ({ loan, onDone }: RevisionEditorProps) => {
  const t = useTexts(loanFormTexts)
  const moves = useTexts(loanMoveTexts)
  const { term, name } = useLoanWords(loan)
  const { form, newDates, busy, submit } = useRevisionForm(loan, onDone)
  return (
    <Screen title={t('revise')} footer={<Button shared label={t('sendProposal')} busy={busy} onPress={submit} />}>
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
      <LateFields form={form} currency={loan.currency} />
      <Card>
        <TextField form={form} name="note" label={moves('note')} maxLength={280} multiline />
      </Card>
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
