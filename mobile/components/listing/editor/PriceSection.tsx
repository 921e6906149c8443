import { memo } from 'react'
import { useController, useWatch } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import { MAX_RENT_DAY, periodSchema, type Period } from '@slr/contract'
import { listingTexts } from '@slr/lang'
import { billingWithin } from '@slr/rules'
import { AmountField, Choice, CurrencyField, NumberField, Select, Switch } from '@/components/form'
import { Section } from '@/components/ui'
import type { EditorForm, EditorValues } from '@/hooks/listing/useListingEditor'
import { useTexts } from '@/hooks/useTexts'
import { listingEditorTexts } from '@/lang/listingEditor'
import { space } from '@/theme'

interface PriceProps {
  form: EditorForm
}

const USUAL_LONG_STAY: Record<Period, number> = { day: 7, week: 28, month: 180 }

const RentFields = ({ form, currency, period }: PriceProps & Pick<EditorValues, 'currency' | 'period'>) => {
  const t = useTexts(listingEditorTexts)
  const words = useTexts(listingTexts)
  const { value, onChange } = useController({ control: form.control, name: 'rentDay' }).field
  const days = Array.from({ length: MAX_RENT_DAY + 1 }, (_, day) => ({
    value: day,
    label: t(day ? 'dayOfMonth' : 'startDay', { count: day }),
  }))
  return (
    <>
      {period === 'month' && <Select label={t('rentDay')} options={days} value={value ?? 0} onChange={(day) => onChange(day || null)} />}
      <View style={styles.pair}>
        <AmountField form={form} name="lateFeeMinor" label={words('lateFee')} currency={currency} allowZero style={styles.wide} />
        <NumberField form={form} name="graceDays" label={t('graceDays')} style={styles.wide} />
      </View>
    </>
  )
}

export const PriceSection = memo(({ form }: PriceProps) => {
  const t = useTexts(listingEditorTexts)
  const words = useTexts(listingTexts)
  const [currency, period, billing] = useWatch({ control: form.control, name: ['currency', 'period', 'billing'] })
  const hasLongStay = useWatch({ control: form.control, compute: ({ longStay }: EditorValues) => Boolean(longStay) })

  const charge = (chosen: Pick<EditorValues, 'period' | 'billing'>) => {
    const allowed = billingWithin({ ...chosen, rentDay: form.getValues('rentDay') })
    form.setValue('period', chosen.period)
    form.setValue('billing', allowed.billing)
    form.setValue('rentDay', allowed.rentDay)
    if (allowed.billing === 'upfront') {
      // Their fields go, and could no longer show a fault.
      form.setValue('lateFeeMinor', 0)
      form.setValue('graceDays', 0)
    }
  }
  const choosePeriod = (chosen: Period) =>
    chosen !== period && charge({ period: chosen, billing: chosen === 'month' ? 'each_period' : 'upfront' })
  const offerLongStay = (offered: boolean) =>
    form.setValue('longStay', offered ? { fromDays: USUAL_LONG_STAY[period], priceMinor: 0 } : null)

  return (
    <Section icon="payments" title={t('price')}>
      <View style={styles.pair}>
        <AmountField form={form} name="priceMinor" label={t('price')} currency={currency} right={null} style={styles.wide} />
        <CurrencyField form={form} name="currency" style={styles.narrow} />
      </View>
      <Choice
        hideLabel
        label={t('period')}
        value={period}
        onChange={choosePeriod}
        options={periodSchema.options.map((value) => ({ value, label: words(`per_${value}`) }))}
      />
      {period !== 'day' && (
        <Choice
          label={words('payment')}
          helper={t(`${billing}Hint`)}
          value={billing}
          onChange={(chosen) => charge({ period, billing: chosen })}
          options={[{ value: 'each_period', label: words(`each_${period}`) }, { value: 'upfront', label: words('upfront') }]}
        />
      )}
      {billing === 'each_period' && <RentFields form={form} currency={currency} period={period} />}
      <AmountField form={form} name="depositMinor" label={words('deposit')} helper={t('depositHint')} currency={currency} allowZero />
      <Switch label={t('longStay')} value={hasLongStay} onChange={offerLongStay} />
      {hasLongStay && (
        <View style={styles.pair}>
          <NumberField form={form} name="longStay.fromDays" label={t('longStayDays')} style={styles.narrow} />
          <AmountField form={form} name="longStay.priceMinor" label={t(`longStay_${period}`)} currency={currency} style={styles.wide} />
        </View>
      )}
    </Section>
  )
})

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.gap },
  wide: { flex: 3 },
  narrow: { flex: 2 },
})
