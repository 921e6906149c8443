import { memo, useCallback, useMemo } from 'react'
import type { BrowseFilters, FoundListing } from '@slr/contract'
import { Button, EmptyState, PagedList, Placeholders } from '@/components/ui'
import { useBrowse, useWiderSearch, type FilterForm } from '@/hooks/listing/useBrowse'
import { useRentOut } from '@/hooks/listing/useListing'
import { useTexts } from '@/hooks/useTexts'
import { browseTexts } from '@/lang/browse'
import { ownListingTexts } from '@/lang/ownListings'
import { ListingCard } from '../ListingCard'
import { Filters } from './Filters'

const NoMatch = ({ form, filters }: { form: FilterForm, filters: BrowseFilters }) => {
  const t = useTexts(browseTexts)
  const wider = useWiderSearch(filters)
  const hint = wider ? t('foundWithout', { word: wider.leftOut }) : t(filters.from ? 'noMatchDatesHint' : 'noMatchHint')
  return (
    <EmptyState icon="search-off" title={t('noMatch')} message={hint}>
      {wider && <Button label={t('searchFor', { text: wider.text })} onPress={() => form.setValue(wider.field, wider.text)} />}
      <Button variant={wider ? 'text' : 'primary'} label={t('clearFilters')} onPress={() => form.reset()} />
    </EmptyState>
  )
}

const NoneYet = () => {
  const t = useTexts(browseTexts)
  const rentOut = useRentOut()
  return (
    <EmptyState icon="search-off" title={t('noMatch')} message={t('noneYetHint')}>
      <Button needsServer label={useTexts(ownListingTexts)('rentOut')} busy={rentOut.busy} onPress={rentOut.run} />
    </EmptyState>
  )
}

/** Public listings under their filters. */
export const BrowseList = memo(({ form }: { form: FilterForm }) => {
  const { filters, filtered, pages } = useBrowse(form)
  const { from, to } = filters
  const dates = useMemo(() => (from && to ? { startDate: from, endDate: to } : undefined), [from, to])
  return (
    <PagedList
      pages={pages}
      firstRows={4}
      header={<Filters form={form} />}
      renderItem={useCallback((listing: FoundListing) => <ListingCard listing={listing} dates={dates} />, [dates])}
      placeholder={<Placeholders count={4} />}
      empty={filtered ? <NoMatch form={form} filters={filters} /> : <NoneYet />}
    />
  )
})
