import { memo } from 'react'
import { useWatch } from 'react-hook-form'
import type { Loan } from '@slr/contract'
import { ChoiceField, DateField, LeaveGuard, TextField } from '@/components/form'
import { Later } from '@/components/Later'
import { RevisedSchedule } from '@/components/loans/form/RevisedSchedule'
import { LateFields, OtherTermsField, SplitFields } from '@/components/loans/form/TermFields'
import { WhenAllowed } from '@/components/loans/form/WhenAllowed'
import { Button, Card, Notice, Screen, Section } from '@/components/ui'
import { useLoanWords } from '@/hooks/loans/useLoanWords'
import { useRevisionForm, useRevisionPreview, type Revising } from '@/hooks/loans/useRevisionForm'
import { useTexts } from '@/hooks/useTexts'
import { ledgerMoveTexts } from '@/lang/ledger/moves'
import { loanFormTexts } from '@/lang/loans/form'
import { loanMoveTexts } from '@/lang/loans/moves'
import type { ScreenProps } from '@/navigation/types'

interface RevisionEditorProps {
  loan: Loan
  onDone: () => void
}

interface FieldsProps extends Revising {
  loan: Loan
}

/** It alone follows the typing, so that the rest of the form is not drawn again. */
const LiveSchedule = memo(({ loan, ...revising }: FieldsProps) => (
  <RevisedSchedule loan={loan} preview={useRevisionPreview(loan, revising)} />
))

const RevisionFields = memo(({ loan, form, schema }: FieldsProps) => {
  const t = useTexts(loanFormTexts)
  const moves = useTexts(ledgerMoveTexts)
  const { term, name } = useLoanWords(loan)
  const dates = useWatch({ control: form.control, name: 'dates' })
  const ways = ['keepDates', 'newDates', ...(loan.onDemand || loan.annualRatePpm ? [] : ['noDates'] as const)] as const
  return (
    <>
      <LeaveGuard form={form} />
      <Notice message={t('reviseHint', { name })} />
      <Section title={term('repayment')} icon="event">
        <ChoiceField form={form} name="dates" label={t('dates')} hideLabel options={ways.map((value) => ({ value, label: t(value) }))} />
        {dates === 'newDates' && (
          <>
            <DateField form={form} name="firstDueDate" label={t('firstDueDate')} min={loan.today} />
            <SplitFields form={form} currency={loan.currency} />
          </>
        )}
        <LiveSchedule loan={loan} form={form} schema={schema} />
      </Section>
      <Later>
        {(dates === 'newDates' || (dates === 'keepDates' && !loan.onDemand)) && (
          <Section title={t('ifLate')} icon="schedule"><LateFields form={form} currency={loan.currency} /></Section>
        )}
        <Card>
          <OtherTermsField form={form} />
          <TextField form={form} name="note" label={moves('note')} maxLength={280} />
        </Card>
      </Later>
    </>
  )
})

const RevisionEditor = ({ loan, onDone }: RevisionEditorProps) => {
  const t = useTexts(loanFormTexts)
  const moves = useTexts(loanMoveTexts)
  const { form, schema, busy, submit } = useRevisionForm(loan, onDone)
  return (
    <Screen title={t('revise')} footer={<Button needsServer label={moves('sendProposal')} busy={busy} onPress={submit} />}>
      <RevisionFields loan={loan} form={form} schema={schema} />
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
