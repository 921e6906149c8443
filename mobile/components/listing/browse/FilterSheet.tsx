import { useWatch } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import { periodSchema } from '@slr/contract'
import { badgeTexts, listingTexts, problemTexts } from '@slr/lang'
import { AmountField, CheckboxField, Choice, ChoiceField, CurrencyField, TextField } from '@/components/form'
import { Button, ButtonRow, Divider, Notice, Section } from '@/components/ui'
import { FormScroll } from '@/components/ui/FormScroll'
import { hasPriceRange, isRangeReversed, priceUnitOf, type FilterForm } from '@/hooks/listing/useBrowse'
import { useTexts } from '@/hooks/useTexts'
import { browseTexts } from '@/lang/browse'
import { column, space } from '@/theme'
import { FeatureInput } from '../FeatureInput'
import { FullSheet } from '../FullSheet'

interface FormProps {
  form: FilterForm
}

/** With dates, every period is compared by the stay's total, so one is chosen only to say what the amounts mean. */
const PeriodChoice = ({ form }: FormProps) => {
  const t = useTexts(browseTexts)
  const words = useTexts(listingTexts)
  const [dates, period] = useWatch({ control: form.control, name: ['dates', 'period'] })
  const ranged = useWatch({ control: form.control, compute: hasPriceRange })
  const periods = periodSchema.options.map((value) => ({ value, label: words(`per_${value}`) }))
  return (ranged || !dates) && (
    <Choice
      hideLabel
      label={t('period')}
      helper={dates ? t('rangeWithDates') : undefined}
      value={ranged && period === 'any' ? 'day' : period}
      onChange={(chosen) => form.setValue('period', chosen)}
      options={ranged ? periods : [{ value: 'any', label: t('any') }, ...periods]}
    />
  )
}

const PriceFilter = ({ form }: FormProps) => {
  const t = useTexts(browseTexts)
  const problems = useTexts(problemTexts)
  const { currency } = useWatch({ control: form.control, compute: priceUnitOf })
  const reversed = useWatch({ control: form.control, compute: isRangeReversed })
  const bound = { form, currency, allowZero: true, placeholder: t('any'), style: styles.grow }
  return (
    <Section icon="payments" title={t('price')}>
      <View style={styles.pair}>
        <AmountField {...bound} name="minPriceMinor" label={t('lowest')} />
        <AmountField {...bound} name="maxPriceMinor" label={t('highest')} />
      </View>
      {reversed && <Notice tone="bad" message={problems('listing_range_reversed')} />}
      <PeriodChoice form={form} />
      <CurrencyField form={form} name="currency" none={t('any')} />
    </Section>
  )
}

const FeatureFilter = ({ form }: FormProps) => {
  const features = useWatch({ control: form.control, name: 'features' })
  return <FeatureInput value={features} onChange={(chosen) => form.setValue('features', chosen)} />
}

/** The filters beyond place, dates and type, over the list. They apply as they are set. */
export const FilterSheet = ({ form, onClose }: FormProps & { onClose: () => void }) => {
  const t = useTexts(browseTexts)
  const words = useTexts(listingTexts)
  const badges = useTexts(badgeTexts)
  const [sort, dates] = useWatch({ control: form.control, name: ['sort', 'dates'] })
  const clear = () => {
    const { location, type } = form.getValues()
    form.reset({ ...form.formState.defaultValues, features: [], location, type, dates }, { keepDefaultValues: true })
  }

  return (
    <FullSheet title={t('filters')} onClose={onClose}>
      <FormScroll contentContainerStyle={styles.content}>
        <ChoiceField
          form={form}
          name="sort"
          label={t('sort')}
          helper={sort === 'newest' ? undefined : t(dates ? 'sortDatesHint' : 'sortHint')}
          options={(['newest', 'price', 'price_desc'] as const).map((value) => ({ value, label: t(`sort_${value}`) }))}
        />
        <TextField form={form} name="q" label={t('words')} icon="search" maxLength={80} autoCorrect={false} />
        <PriceFilter form={form} />
        <Section icon="sell" title={words('features')}><FeatureFilter form={form} /></Section>
        <Section icon="verified" title={t('trust')}>
          <View>
            <CheckboxField form={form} name="ownerVerified" label={badges('ownerVerified')} />
            <CheckboxField form={form} name="identityVerified" label={badges('identityVerified')} />
          </View>
        </Section>
      </FormScroll>
      <Divider />
      <View style={styles.content}>
        <ButtonRow>
          <Button variant="secondary" label={t('clear')} onPress={clear} />
          <Button label={t('showListings')} onPress={onClose} />
        </ButtonRow>
      </View>
    </FullSheet>
  )
}

const styles = StyleSheet.create({
  content: { ...column, gap: space.gap, padding: space.md },
  pair: { flexDirection: 'row', gap: space.gap },
  grow: { flex: 1 },
})
