import { useNavigation } from '@react-navigation/native'
import type { SavedListing } from '@slr/contract'
import { Button, Card, EmptyState, IconButton, PagedList, Row } from '@/components/ui'
import { useSavedListings, useUnsave } from '@/hooks/listing/useSaved'
import { useTexts } from '@/hooks/useTexts'
import { commonTexts } from '@/lang/common'
import { listingDetailTexts } from '@/lang/listingDetail'
import { ListingCard } from './ListingCard'

const Unavailable = ({ saved: { id, title } }: { saved: SavedListing }) => {
  const t = useTexts(listingDetailTexts)
  const label = useTexts(commonTexts)('removeItem', { name: title })
  const unsave = useUnsave()
  const remove = <IconButton needsServer icon="close" color="muted" label={label} onPress={() => unsave.run(id)} />
  return <Card><Row icon="visibility-off" title={title} detail={t('savedGone')} right={remove} /></Card>
}

const drawSaved = (saved: SavedListing) => (saved.listing ? <ListingCard listing={saved.listing} /> : <Unavailable saved={saved} />)

/** The listings that a person saved, or reached by a link or an invite. */
export const SavedListings = ({ onBrowse }: { onBrowse: () => void }) => {
  const t = useTexts(listingDetailTexts)
  const navigation = useNavigation()
  return (
    <PagedList
      pages={useSavedListings()}
      renderItem={drawSaved}
      header={(
        <Button
          small
          variant="secondary"
          icon="chat-bubble-outline"
          label={t('questions')}
          onPress={() => navigation.navigate('Questions')}
        />
      )}
      empty={(
        <EmptyState icon="favorite-border" title={t('noneSaved')} message={t('noneSavedHint')}>
          <Button label={t('browse')} onPress={onBrowse} />
        </EmptyState>
      )}
    />
  )
}
