import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { listingTypeSchema, type ListingType } from '@slr/contract'
import { badgeTexts, listingTexts } from '@slr/lang'
import { IconButton, Inline, Stack, Tag } from '@/components/ui'
import { hasPriceRange, type Browse, type FilterValues } from '@/hooks/listing/useBrowse'
import { useFormat } from '@/hooks/useFormat'
import { useTexts } from '@/hooks/useTexts'
import { browseTexts } from '@/lang/browse'
import { space } from '@/theme'
import { LocationInput } from '../LocationInput'
import { typeIcons } from '../parts'
import { FilterSections } from './FilterSections'

/** Each filter that is set inside the sections, with the change that removes it. */
const useActiveFilters = (values: FilterValues) => {
  const t = useTexts(browseTexts)
  const words = useTexts(listingTexts)
  const badges = useTexts(badgeTexts)
  const { money } = useFormat()
  const { q, features, minPriceMinor, maxPriceMinor, currency, period, sort } = values
  const active: [string, Partial<FilterValues>][] = features.map((feature) => [feature, { features: features.filter((other) => other !== feature) }])

  if (q.trim()) {
    active.push([`“${q.trim()}”`, { q: '' }])
  }
  if (hasPriceRange(values)) {
    const openEnded = minPriceMinor > 0 ? 'from' : 'upTo'
    const range = t(minPriceMinor > 0 && maxPriceMinor > 0 ? 'between' : openEnded, { low: money(minPriceMinor || 0, currency), high: money(maxPriceMinor || 0, currency) })
    active.push([`${range} ${words(`per_${period}`)}`, { minPriceMinor: 0, maxPriceMinor: 0 }])
  }
  for (const badge of ['ownerVerified', 'identityVerified'] as const) {
    if (values[badge]) {
      active.push([badges(badge), { [badge]: false }])
    }
  }
  if (sort !== 'newest') {
    active.push([t(`sort_${sort}`), { sort: 'newest' }])
  }
  return active
}

/** Location and type stay in view. The other filters unfold, and show as removable tags while they are set. */
export const Filters = ({ form, values }: Pick<Browse, 'form' | 'values'>) => {
  const t = useTexts(browseTexts)
  const words = useTexts(listingTexts)
  const [open, setOpen] = useState(false)
  const active = useActiveFilters(values)
  const change = (changes: Partial<FilterValues>) => form.reset({ ...values, ...changes }, { keepDefaultValues: true })
  const toggleType = (type: ListingType) => form.setValue('type', values.type === type ? null : type)

  return (
    <Stack gap="xs">
      <LocationInput placeholder={t('anywhere')} value={values.location} onChange={(location) => form.setValue('location', location)} />
      <View style={styles.line}>
        <Inline style={[styles.tags, styles.grow]}>
          {listingTypeSchema.options.map((type) => (
            <Tag key={type} icon={typeIcons[type]} label={words(type)} selected={values.type === type} onPress={() => toggleType(type)} />
          ))}
        </Inline>
        <IconButton icon={open ? 'expand-less' : 'tune'} label={t('filters')} onPress={() => setOpen(!open)} />
      </View>
      {open && <FilterSections form={form} values={values} />}
      {active.length > 0 && (
        <Inline style={styles.tags}>{active.map(([label, changes]) => <Tag key={label} label={label} onRemove={() => change(changes)} />)}</Inline>
      )}
    </Stack>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-start' },
  tags: { rowGap: 0, columnGap: space.sm },
  grow: { flex: 1 },
})
