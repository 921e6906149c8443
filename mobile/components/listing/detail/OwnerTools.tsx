import { useNavigation } from '@react-navigation/native'
import type { Listing } from '@slr/contract'
import { OwnershipRow } from '@/components/badges'
import { Inline, Notice, Row, Section, Stack } from '@/components/ui'
import { useDeleteListing, useToggleStatus } from '@/hooks/listing/useListing'
import { useSyncStatus } from '@/hooks/listing/useSchedule'
import { useTexts } from '@/hooks/useTexts'
import { ownListingTexts } from '@/lang/ownListings'
import { offerTexts } from '@/lang/rentalOffer'
import { scheduleTexts } from '@/lang/schedule'
import { StatusPills, WithheldNotice } from '../StatusPills'

/** How a listing stands, and what its owner can do with it. */
export const OwnerTools = ({ listing }: { listing: Listing }) => {
  const t = useTexts(ownListingTexts)
  const schedule = useTexts(scheduleTexts)
  const offer = useTexts(offerTexts)
  const navigation = useNavigation()
  const { id, status, takenDown, withheld, openRequests } = listing
  const toggle = useToggleStatus(listing)
  const remove = useDeleteListing(id, navigation.goBack)
  const feeds = useSyncStatus(id).data?.feeds ?? []
  const openSync = () => navigation.navigate('CalendarSync', { id })
  const seeSync = { label: schedule('see'), onPress: openSync }
  const paused = status === 'paused'

  return (
    <Section icon="tune" title={t('yourListing')}>
      <Inline gap="xs"><StatusPills listing={listing} /></Inline>
      {withheld ? <WithheldNotice withheld={withheld} /> : paused && <Notice tone="neutral" message={t('pausedHint')} />}
      {feeds.some(({ clashes }) => clashes.length > 0) && <Notice tone="bad" message={schedule('hasClash')} action={seeSync} />}
      {feeds.some(({ failure }) => failure) && (
        <Notice tone="waiting" icon="sync-problem" message={schedule('hasFailure')} action={seeSync} />
      )}
      <Stack gap="sm">
        {!!openRequests && (
          <Row
            icon="inbox"
            title={t('requests', { count: openRequests })}
            detail={t('answerInInbox')}
            onPress={() => navigation.navigate('Home', { screen: 'Inbox' }, { pop: true })}
          />
        )}
        {listing.takesRequests && (
          <Row
            icon="event-available"
            title={offer('title')}
            detail={offer('rowHint')}
            onPress={() => navigation.navigate('RentalOffer', { listingId: id })}
          />
        )}
        <OwnershipRow listingId={id} />
        {!withheld && (
          <Row
            icon="link"
            title={t('linkAndInvites')}
            detail={t('linkHint')}
            onPress={() => navigation.navigate('ListingLinks', { id })}
          />
        )}
        <Row icon="sync" title={schedule('sync')} detail={schedule('syncHint')} onPress={openSync} />
        {!takenDown && (
          <Row
            needsServer
            icon={paused ? 'play-circle-outline' : 'pause-circle-outline'}
            title={t(paused ? 'resume' : 'pause')}
            onPress={toggle.run}
          />
        )}
        <Row needsServer danger icon="delete-outline" title={t('deleteListing')} onPress={remove} />
      </Stack>
    </Section>
  )
}
