import { memo, useState } from 'react'
import { useController, useWatch } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import { listingTypeSchema, type ListingType } from '@slr/contract'
import { badgeTexts, listingTexts } from '@slr/lang'
import { IconButton, Inline, Stack, Tag } from '@/components/ui'
import { hasPriceRange, type FilterForm, type FilterValues } from '@/hooks/listing/useBrowse'
import { useFormat } from '@/hooks/useFormat'
import { useTexts } from '@/hooks/useTexts'
import { browseTexts } from '@/lang/browse'
import { space } from '@/theme'
import { LocationInput } from '../LocationInput'
import { typeIcons } from '../parts'
import { WordTags } from '../WordTags'
import { FilterSections } from './FilterSections'

interface FiltersProps {
  form: FilterForm
}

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
  return new Map(active)
}

const LocationFilter = ({ form }: FiltersProps) => {
  const { value, onChange } = useController({ control: form.control, name: 'location' }).field
  return <LocationInput placeholder={useTexts(browseTexts)('anywhere')} value={value} onChange={onChange} />
}

const ActiveFilters = ({ form }: FiltersProps) => {
  const active = useActiveFilters(useWatch({ control: form.control, compute: (values: FilterValues) => ({ ...values, location: '' }) }))
  const remove = (label: string) => form.reset({ ...form.getValues(), ...active.get(label) }, { keepDefaultValues: true })
  return active.size > 0 && <Inline style={styles.tags}><WordTags words={[...active.keys()]} onPress={remove} /></Inline>
}

/** Location and type stay in view. The other filters unfold, and show as removable tags while they are set. */
export const Filters = memo(({ form }: FiltersProps) => {
  const t = useTexts(browseTexts)
  const words = useTexts(listingTexts)
  const [open, setOpen] = useState(false)
  const chosen = useWatch({ control: form.control, name: 'type' })
  const toggleType = (type: ListingType) => form.setValue('type', chosen === type ? null : type)

  return (
    <Stack gap="xs">
      <LocationFilter form={form} />
      <View style={styles.line}>
        <Inline style={[styles.tags, styles.grow]}>
          {listingTypeSchema.options.map((type) => (
            <Tag key={type} icon={typeIcons[type]} label={words(type)} selected={chosen === type} onPress={() => toggleType(type)} />
          ))}
        </Inline>
        <IconButton icon={open ? 'expand-less' : 'tune'} label={t('filters')} onPress={() => setOpen(!open)} />
      </View>
      {open && <FilterSections form={form} />}
      <ActiveFilters form={form} />
    </Stack>
  )
})

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-start' },
  tags: { rowGap: 0, columnGap: space.sm },
  grow: { flex: 1 },
})
