import { memo, useState } from 'react'
import { useController, useWatch } from 'react-hook-form'
import { StyleSheet } from 'react-native'
import { listingTypeSchema, type ListingType } from '@slr/contract'
import { badgeTexts, listingTexts } from '@slr/lang'
import { Inline, Stack, Tag } from '@/components/ui'
import { hasPriceRange, priceUnitOf, type FilterForm, type FilterValues } from '@/hooks/listing/useBrowse'
import { useFormat } from '@/hooks/useFormat'
import { useTexts } from '@/hooks/useTexts'
import { browseTexts } from '@/lang/browse'
import { space } from '@/theme'
import { LocationInput } from '../LocationInput'
import { typeIcons } from '../parts'
import { WordTags } from '../WordTags'
import { DateFilter } from './DateFilter'
import { FilterSheet } from './FilterSheet'

interface FiltersProps {
  form: FilterForm
}

/** Each filter that is set in the sheet, with the change that removes it. */
const useActiveFilters = (values: FilterValues) => {
  const t = useTexts(browseTexts)
  const words = useTexts(listingTexts)
  const badges = useTexts(badgeTexts)
  const { money } = useFormat()
  const { q, features, minPriceMinor, maxPriceMinor, sort } = values
  const { currency, period } = priceUnitOf(values)
  const active: [string, Partial<FilterValues>][] = features.map((feature) => [
    feature,
    { features: features.filter((other) => other !== feature) },
  ])

  if (q.trim()) {
    active.push([`“${q.trim()}”`, { q: '' }])
  }
  if (hasPriceRange(values)) {
    const openEnded = minPriceMinor > 0 ? 'from' : 'upTo'
    const bounds = { low: money(minPriceMinor || 0, currency), high: money(maxPriceMinor || 0, currency) }
    const range = t(minPriceMinor > 0 && maxPriceMinor > 0 ? 'between' : openEnded, bounds)
    active.push([`${range} ${words(`per_${period}`)}`, { minPriceMinor: 0, maxPriceMinor: 0, currency: '', period: 'any' }])
  } else {
    if (values.currency) {
      active.push([currency, { currency: '' }])
    }
    if (values.period !== 'any' && !values.dates) {
      active.push([words(`per_${period}`), { period: 'any' }])
    }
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

const useActive = (form: FilterForm) =>
  useActiveFilters(useWatch({ control: form.control, compute: (values: FilterValues) => ({ ...values, location: '' }) }))

const ActiveFilters = ({ form }: FiltersProps) => {
  const active = useActive(form)
  const remove = (label: string) => form.reset({ ...form.getValues(), ...active.get(label) }, { keepDefaultValues: true })
  return <WordTags words={[...active.keys()]} onPress={remove} />
}

const FiltersTag = memo(({ count, setOpen }: { count: number, setOpen: (open: boolean) => void }) => {
  const t = useTexts(browseTexts)
  return <Tag icon="tune" label={count > 0 ? t('filtersSet', { count }) : t('filters')} lit={count > 0} onPress={() => setOpen(true)} />
})

/** Under the open sheet nobody sees the count, so typing there does not redraw it. */
const FiltersButton = ({ form, open, setOpen }: FiltersProps & { open: boolean, setOpen: (open: boolean) => void }) => {
  const { size } = useActive(form)
  return <FiltersTag count={open ? 0 : size} setOpen={setOpen} />
}

/** Place, dates and type stay in view. The other filters open over the list, and show as removable tags while they are set. */
export const Filters = memo(({ form }: FiltersProps) => {
  const words = useTexts(listingTexts)
  const [open, setOpen] = useState(false)
  const chosen = useWatch({ control: form.control, name: 'type' })
  const toggleType = (type: ListingType) => form.setValue('type', chosen === type ? null : type)

  return (
    <Stack gap="xs">
      <LocationFilter form={form} />
      <Inline style={styles.tags}>
        <DateFilter form={form} />
        <FiltersButton form={form} open={open} setOpen={setOpen} />
        {!open && <ActiveFilters form={form} />}
      </Inline>
      <Inline style={[styles.tags, styles.types]}>
        {listingTypeSchema.options.map((type) => (
          <Tag key={type} icon={typeIcons[type]} label={words(type)} selected={chosen === type} onPress={() => toggleType(type)} />
        ))}
      </Inline>
      {open && <FilterSheet form={form} onClose={() => setOpen(false)} />}
    </Stack>
  )
})

const styles = StyleSheet.create({
  tags: { rowGap: 0, columnGap: space.sm },
  types: { marginTop: -space.xs },
})
