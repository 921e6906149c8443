import { useState, type ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import { periodSchema } from '@slr/contract'
import { badgeTexts, listingTexts, problemTexts } from '@slr/lang'
import { AmountField, CheckboxField, ChoiceField, CurrencyField, TextField } from '@/components/form'
import { Card, Divider, Icon, Notice, Stack, Text, Touchable, type IconName } from '@/components/ui'
import { isRangeReversed, type FilterForm } from '@/hooks/listing/useBrowse'
import { useTexts } from '@/hooks/useTexts'
import { browseTexts } from '@/lang/browse'
import { space } from '@/theme'
import { FeatureInput } from '../FeatureInput'

interface FoldProps {
  title: string
  icon: IconName
  children: ReactNode
}

const Fold = ({ title, icon, children }: FoldProps) => {
  const [open, setOpen] = useState(false)
  return (
    <View>
      <Divider />
      <Touchable aria-label={title} aria-expanded={open} onPress={() => setOpen(!open)} style={styles.head}>
        <Icon name={icon} size={20} />
        <Text variant="strong" style={styles.grow}>{title}</Text>
        <Icon name={open ? 'expand-less' : 'expand-more'} />
      </Touchable>
      {open && <Stack style={styles.body}>{children}</Stack>}
    </View>
  )
}

/** The filters beyond location and type, each in a section that folds. */
export const FilterSections = ({ form }: { form: FilterForm }) => {
  const t = useTexts(browseTexts)
  const words = useTexts(listingTexts)
  const badges = useTexts(badgeTexts)
  const problems = useTexts(problemTexts)
  const [currency, features, sort] = useWatch({ control: form.control, name: ['currency', 'features', 'sort'] })
  const reversed = useWatch({ control: form.control, compute: isRangeReversed })
  const bound = { form, currency, allowZero: true, placeholder: t('any'), style: styles.grow }

  return (
    <Card flush>
      <TextField form={form} name="q" label={t('words')} icon="search" maxLength={80} autoCorrect={false} style={styles.words} />
      <Fold icon="sell" title={words('features')}>
        <FeatureInput value={features} onChange={(chosen) => form.setValue('features', chosen)} />
      </Fold>
      <Fold icon="payments" title={t('price')}>
        <View style={styles.pair}>
          <AmountField {...bound} name="minPriceMinor" label={t('lowest')} />
          <AmountField {...bound} name="maxPriceMinor" label={t('highest')} />
        </View>
        {reversed && <Notice tone="bad" message={problems('listing_range_reversed')} />}
        <CurrencyField form={form} name="currency" />
        <ChoiceField form={form} name="period" hideLabel label={t('period')} options={periodSchema.options.map((value) => ({ value, label: words(`per_${value}`) }))} />
      </Fold>
      <Fold icon="verified" title={t('trust')}>
        <CheckboxField form={form} name="ownerVerified" label={badges('ownerVerified')} />
        <CheckboxField form={form} name="identityVerified" label={badges('identityVerified')} />
      </Fold>
      <Fold icon="swap-vert" title={t('sort')}>
        <ChoiceField
          form={form}
          name="sort"
          hideLabel
          label={t('sort')}
          helper={sort === 'newest' ? undefined : t('sortHint')}
          options={[{ value: 'newest', label: t('newest') }, { value: 'price', label: t('sort_price') }, { value: 'price_desc', label: t('sort_price_desc') }]}
        />
      </Fold>
    </Card>
  )
}

const styles = StyleSheet.create({
  words: { margin: space.md },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: 48, paddingHorizontal: space.md },
  body: { padding: space.md, paddingTop: 0 },
  pair: { flexDirection: 'row', gap: space.gap },
  grow: { flex: 1 },
})
