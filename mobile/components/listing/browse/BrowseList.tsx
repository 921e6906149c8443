import { memo } from 'react'
import { Button, EmptyState, PagedList, Placeholders } from '@/components/ui'
import { useBrowse, type FilterForm } from '@/hooks/listing/useBrowse'
import { useRentOut } from '@/hooks/listing/useListing'
import { useTexts } from '@/hooks/useTexts'
import { browseTexts } from '@/lang/browse'
import { ownListingTexts } from '@/lang/ownListings'
import { ListingCard } from '../ListingCard'
import { Filters } from './Filters'

/** Public listings under their filters. */
export const BrowseList = memo(({ form }: { form: FilterForm }) => {
  const t = useTexts(browseTexts)
  const own = useTexts(ownListingTexts)
  const { filtered, pages } = useBrowse(form)
  const rentOut = useRentOut()
  return (
    <PagedList
      pages={pages}
      firstRows={2}
      header={<Filters form={form} />}
      renderItem={(listing) => <ListingCard listing={listing} />}
      placeholder={<Placeholders photo count={2} />}
      empty={(
        <EmptyState icon="search-off" title={t('noMatch')} message={t(filtered ? 'noMatchHint' : 'noneYetHint')}>
          {filtered
            ? <Button label={t('clearFilters')} onPress={() => form.reset()} />
            : <Button needsServer label={own('rentOut')} busy={rentOut.busy} onPress={rentOut.run} />}
        </EmptyState>
      )}
    />
  )
})
