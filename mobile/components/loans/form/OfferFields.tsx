import { memo } from 'react'
import { useWatch } from 'react-hook-form'
import { loanTexts, productTexts } from '@slr/lang'
import { AmountField, ChoiceField, CurrencyField, DateField, LeaveGuard, TextField } from '@/components/form'
import { Later } from '@/components/Later'
import { Button, Card, Notice, Section, Text } from '@/components/ui'
import { todayOf } from '@/hooks/loans/offerValues'
import { useOfferPreview, type OfferForm } from '@/hooks/loans/useOfferForm'
import { useFormat } from '@/hooks/useFormat'
import { useTexts } from '@/hooks/useTexts'
import { loanFormTexts } from '@/lang/loans/form'
import { FieldPair } from './FieldPair'
import { OptionalTerms } from './OptionalTerms'
import { PastPayments } from './PastPayments'
import { PanelLine, SchedulePanel } from './SchedulePanel'
import { SplitFields } from './TermFields'

interface OfferFieldsProps {
  form: OfferForm
}

const OfferPreview = memo(({ form }: OfferFieldsProps) => {
  const t = useTexts(loanFormTexts)
  const { money } = useFormat()
  const { terms, value: standing, problem } = useOfferPreview(form)
  if (!terms || !standing) {
    return problem && <Notice tone="bad" message={problem} />
  }
  const { currency, annualRatePpm, priorPayments = [] } = terms
  return (
    <>
      <SchedulePanel lines={standing.installments} currency={currency} annualRatePpm={annualRatePpm}>
        {priorPayments.length > 0 && (
          <PanelLine label={t('alreadyPaid', { count: priorPayments.length })} value={money(standing.markedMinor, currency)} />
        )}
      </SchedulePanel>
      {standing.overdueMinor > 0 && (
        <Notice tone="waiting" message={t('overdueAtOnce', { amount: money(standing.overdueMinor, currency) })} />
      )}
    </>
  )
})

/** The first question, since it decides what the rest of the form asks. */
export const FundedFields = memo(({ form }: OfferFieldsProps) => {
  const t = useTexts(loanFormTexts)
  const [alreadyFunded, timeZone] = useWatch({ control: form.control, name: ['alreadyFunded', 'timeZone'] })
  const answers = [{ value: false, label: t('notYet') }, { value: true, label: t('already') }]
  return (
    <Card>
      <ChoiceField form={form} name="alreadyFunded" label={t('alreadyFunded')} options={answers} />
      {alreadyFunded && <DateField form={form} name="startDate" label={t('lentOn')} max={todayOf({ timeZone })} />}
    </Card>
  )
})

const DueFields = ({ form, currency }: OfferFieldsProps & { currency: string }) => {
  const t = useTexts(loanFormTexts)
  const name = ['inInstallments', 'startDate', 'dueDate', 'firstDueDate'] as const
  const [inInstallments, startDate, dueDate, firstDueDate] = useWatch({ control: form.control, name })
  // A phone's picker can change a day but not empty it.
  const clearing = (field: 'dueDate' | 'firstDueDate') => () => form.setValue(field, '', { shouldDirty: true })
  if (inInstallments) {
    return (
      <>
        <SplitFields form={form} currency={currency} />
        <DateField form={form} name="firstDueDate" label={t('firstDue')} helper={t('firstDueHint')} min={startDate} />
        {!!firstDueDate && <Button small variant="text" label={t('clearFirstDue')} onPress={clearing('firstDueDate')} />}
      </>
    )
  }
  return (
    <>
      <DateField form={form} name="dueDate" label={t('dueDate')} helper={dueDate ? undefined : t('noDueDateHint')} min={startDate} />
      {!!dueDate && <Button small variant="text" label={t('clearDueDate')} onPress={clearing('dueDate')} />}
    </>
  )
}

/** The terms of an offer, with the schedule that they make. */
export const OfferFields = memo(({ form }: OfferFieldsProps) => {
  const t = useTexts(loanFormTexts)
  const term = useTexts(loanTexts)
  const product = useTexts(productTexts)
  const currency = useWatch({ control: form.control, name: 'currency' })
  const ways = [{ value: false, label: t('once') }, { value: true, label: t('inInstallments') }]
  return (
    <>
      <LeaveGuard form={form} />
      <Section title={t('howMuch')} icon="payments">
        <FieldPair>
          <AmountField form={form} name="amountMinor" label={term('amount')} currency={currency} right={null} />
          <CurrencyField form={form} name="currency" />
        </FieldPair>
        <TextField form={form} name="title" label={t('purpose')} maxLength={80} />
      </Section>
      <Section title={term('repayment')} icon="event">
        <ChoiceField form={form} name="inInstallments" label={t('howRepaid')} hideLabel options={ways} />
        <DueFields form={form} currency={currency} />
        <OptionalTerms form={form} currency={currency} />
      </Section>
      <Later>
        <PastPayments form={form} />
        <OfferPreview form={form} />
        <Text variant="small" color="muted">{product('disclaimer')}</Text>
      </Later>
    </>
  )
})
