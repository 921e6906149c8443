import { useEffect } from 'react'
import type { FieldValues } from 'react-hook-form'
import { loanIntervalSchema } from '@slr/contract'
import { loanTexts } from '@slr/lang'
import { AmountField, ChoiceField, NumberField, TextField } from '@/components/form'
import type { SplitValues } from '@/hooks/loans/offerValues'
import { useTexts } from '@/hooks/useTexts'
import type { Form } from '@/hooks/useZodForm'
import { loanFormTexts } from '@/lang/loans/form'

/** What an offer and a proposal of new terms both have, under the same names. */
interface TermValues extends SplitValues {
  lateFeeMinor: number
  graceDays?: number
  otherTerms: string
}

interface TermFieldsProps<Values extends FieldValues, Output> {
  form: Form<Values, Output>
  currency: string
  autoFocus?: boolean
}

// The library's form type is invariant in its values, although each of these forms has all the shared fields.
const asTerms = <Values extends TermValues, Output>(form: Form<Values, Output>) => form as unknown as Form<TermValues>

const OTHER_WAY = { installmentCount: 'installmentMinor', installmentMinor: 'installmentCount' } as const

/** A count or an amount per payment, and how often. Typing one empties the other. */
export const SplitFields = <Values extends TermValues, Output>({ currency, ...props }: TermFieldsProps<Values, Output>) => {
  const t = useTexts(loanFormTexts)
  const form = asTerms(props.form)
  useEffect(() => form.watch((values, { name, type }) => {
    if (type === 'change' && (name === 'installmentCount' || name === 'installmentMinor') && values[name] !== undefined) {
      if (values[OTHER_WAY[name]] !== undefined) {
        form.setValue(OTHER_WAY[name], undefined, { shouldDirty: true })
      }
      form.clearErrors(OTHER_WAY[name])
    }
  }).unsubscribe, [form])

  return (
    <>
      <NumberField form={form} name="installmentCount" label={t('count')} />
      <AmountField form={form} name="installmentMinor" label={t('perPayment')} currency={currency} />
      <ChoiceField
        form={form}
        name="interval"
        label={t('interval')}
        options={loanIntervalSchema.options.map((value) => ({ value, label: t(value) }))}
      />
    </>
  )
}

export const LateFields = <Values extends TermValues, Output>({ form, currency, autoFocus }: TermFieldsProps<Values, Output>) => {
  const t = useTexts(loanFormTexts)
  const term = useTexts(loanTexts)
  return (
    <>
      <AmountField form={asTerms(form)} name="lateFeeMinor" label={term('lateFee')} currency={currency} allowZero autoFocus={autoFocus} />
      <NumberField form={asTerms(form)} name="graceDays" label={t('graceDays')} placeholder="0" helper={t('feeHint')} />
    </>
  )
}

export const OtherTermsField = <Values extends TermValues, Output>(
  { form, autoFocus }: Omit<TermFieldsProps<Values, Output>, 'currency'>,
) => {
  const t = useTexts(loanFormTexts)
  const look = { label: t('otherTerms'), helper: t('otherTermsHint'), maxLength: 2000 }
  return <TextField form={asTerms(form)} name="otherTerms" {...look} multiline autoFocus={autoFocus} />
}
