import type { Listing } from '@slr/contract'
import { ListingEditor } from '@/components/listing/editor/ListingEditor'
import { EmptyState, Pending, Screen } from '@/components/ui'
import { useListing } from '@/hooks/listing/useListing'
import { useTexts } from '@/hooks/useTexts'
import { useUser } from '@/hooks/useUser'
import { commonTexts } from '@/lang/common'
import { listingEditorTexts } from '@/lang/listingEditor'
import { ownListingTexts } from '@/lang/ownListings'
import type { ScreenProps } from '@/navigation/types'
import { toast } from '@/stores/toasts'

const ListingEditorScreen = ({ route, navigation }: ScreenProps<'ListingEditor'>) => {
  const t = useTexts(listingEditorTexts)
  const own = useTexts(ownListingTexts)
  const common = useTexts(commonTexts)
  const user = useUser()
  const id = route.params?.id
  const query = useListing(id)
  // A cached copy has no protected details, and could write old values over an edit from another device.
  const isCurrent = query.isFetchedAfterMount() && (query.data?.protectedDetails !== undefined || query.data?.ownerId !== user.id)
  const listing = isCurrent ? query.data : undefined
  const title = own(id ? 'editListing' : 'rentOut')

  const onSaved = (saved: Listing) => {
    toast.success(t(id || saved.withheld ? 'saved' : 'published'))
    if (id) {
      navigation.goBack()
    } else {
      navigation.replace('Listing', { id: saved.id })
    }
  }

  if (id && listing?.ownerId !== user.id) {
    return (
      <Screen title={title}>
        {listing ? <EmptyState icon="search-off" title={common('gone')} message={common('goneHint')} /> : <Pending query={query} />}
      </Screen>
    )
  }
  return (
    <ListingEditor
      key={id}
      title={title}
      listing={id ? listing : undefined}
      ownershipFirst={route.params?.first === 'ownership'}
      onSaved={onSaved}
    />
  )
}

export default ListingEditorScreen
