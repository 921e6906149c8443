import type { FieldValues, Path } from 'react-hook-form'
import { loanIntervalSchema } from '@slr/contract'
import { loanTexts } from '@slr/lang'
import { AmountField, ChoiceField, NumberField } from '@/components/form'
import { Section, Text } from '@/components/ui'
import { useTexts } from '@/hooks/useTexts'
import type { Form } from '@/hooks/useZodForm'
import { loanFormTexts } from '@/lang/loans/form'

// An offer and a proposal of new terms both have these fields, under the same names.

interface SplitFieldsProps<Values extends FieldValues, Output> {
  form: Form<Values, Output>
}

export const SplitFields = <Values extends FieldValues, Output>({ form }: SplitFieldsProps<Values, Output>) => {
  const t = useTexts(loanFormTexts)
  return (
    <>
      <NumberField form={form} name={'installmentCount' as Path<Values>} label={t('count')} />
      <ChoiceField form={form} name={'interval' as Path<Values>} label={t('interval')} options={loanIntervalSchema.options.map((value) => ({ value, label: t(value) }))} />
    </>
  )
}

interface LateFieldsProps<Values extends FieldValues, Output> extends SplitFieldsProps<Values, Output> {
  currency: string
}

export const LateFields = <Values extends FieldValues, Output>({ form, currency }: LateFieldsProps<Values, Output>) => {
  const t = useTexts(loanFormTexts)
  const term = useTexts(loanTexts)
  return (
    <Section title={t('ifLate')} icon="schedule">
      <AmountField form={form} name={'lateFeeMinor' as Path<Values>} label={term('lateFee')} currency={currency} allowZero />
      <NumberField form={form} name={'graceDays' as Path<Values>} label={t('graceDays')} placeholder="0" />
      <Text variant="small" color="muted">{t('feeHint')}</Text>
    </Section>
  )
}
