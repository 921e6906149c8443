import { memo } from 'react'
import { useWatch } from 'react-hook-form'
import { loanTexts, productTexts } from '@slr/lang'
import { AmountField, ChoiceField, CurrencyField, DateField, LeaveGuard, TextField } from '@/components/form'
import { Later } from '@/components/Later'
import { Notice, Section } from '@/components/ui'
import { useOfferPreview, type OfferForm } from '@/hooks/loans/useOfferForm'
import { useFormat } from '@/hooks/useFormat'
import { useTexts } from '@/hooks/useTexts'
import { loanFormTexts } from '@/lang/loans/form'
import { FieldPair } from './FieldPair'
import { PriorPayments } from './PriorPayments'
import { PanelLine, SchedulePanel } from './SchedulePanel'
import { LateFields, SplitFields } from './TermFields'

interface OfferFieldsProps {
  form: OfferForm
}

const OfferPreview = ({ form }: OfferFieldsProps) => {
  const t = useTexts(loanFormTexts)
  const { money } = useFormat()
  const { value: standing, problem } = useOfferPreview(form)
  const currency = form.getValues('currency')
  return (
    <>
      <SchedulePanel lines={standing?.installments} currency={currency} problem={problem}>
        {!!standing?.markedMinor && <PanelLine label={t('alreadyPaid')} value={money(standing.markedMinor, currency)} />}
      </SchedulePanel>
      {!!standing?.overdueMinor && <Notice tone="waiting" message={t('overdueAtOnce', { amount: money(standing.overdueMinor, currency) })} />}
    </>
  )
}

/** The terms of an offer, with the schedule that they make. */
export const OfferFields = memo(({ form }: OfferFieldsProps) => {
  const t = useTexts(loanFormTexts)
  const term = useTexts(loanTexts)
  const product = useTexts(productTexts)
  const [currency, inInstallments, startDate] = useWatch({ control: form.control, name: ['currency', 'inInstallments', 'startDate'] })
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
        <DateField form={form} name="startDate" label={term('startDate')} helper={inInstallments ? t('startHint') : undefined} />
        {inInstallments ? <SplitFields form={form} /> : <DateField form={form} name="dueDate" label={term('dueDate')} min={startDate} />}
        <OfferPreview form={form} />
      </Section>
      <Later>
        <LateFields form={form} currency={currency} />
        <PriorPayments form={form} />
        <Notice tone="neutral" message={product('disclaimer')} />
      </Later>
    </>
  )
})
