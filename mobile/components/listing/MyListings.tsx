import { useNavigation } from '@react-navigation/native'
import { StyleSheet } from 'react-native'
import type { Listing } from '@slr/contract'
import { Badges } from '@/components/badges'
import { Button, Card, Divider, Inline, PagedList, Pill, Stack, Text, Touchable } from '@/components/ui'
import { useMyListings, useToggleStatus } from '@/hooks/listing/useListing'
import { useTexts } from '@/hooks/useTexts'
import { commonTexts } from '@/lang/common'
import { listingDetailTexts } from '@/lang/listingDetail'
import { ownListingTexts } from '@/lang/ownListings'
import { scheduleTexts } from '@/lang/schedule'
import { radius, space } from '@/theme'
import { ListingPhoto } from './ListingPhoto'
import { NoListings } from './NoListings'
import { Price, typeIcons } from './parts'
import { StatusPills } from './StatusPills'

const OwnListingCard = ({ listing }: { listing: Listing }) => {
  const t = useTexts(ownListingTexts)
  const common = useTexts(commonTexts)
  const navigation = useNavigation()
  const toggle = useToggleStatus(listing)
  const { id, title, photoKeys, status, openRequests, takenDown, withheld } = listing
  const labelled = (label: string) => ({
    label,
    accessibilityLabel: t('actionOn', { action: label, title }),
    small: true,
    variant: 'text' as const,
  })

  return (
    <Card flush>
      <Touchable onPress={() => navigation.navigate('Listing', { id })} style={styles.summary}>
        <ListingPhoto listingId={id} photoKey={photoKeys[0] ?? ''} size="card" standIn={typeIcons[listing.type]} style={styles.photo} />
        <Stack gap="xs" style={styles.words}>
          <Text variant="strong" numberOfLines={2}>{title}</Text>
          <Price small listing={listing} />
          <Inline gap="xs">
            <StatusPills listing={listing} />
            <Badges plain compact owner={listing.owner} listing={listing} />
            {!!openRequests && <Pill tone="waiting" label={t('requests', { count: openRequests })} />}
          </Inline>
        </Stack>
      </Touchable>
      <Divider />
      <Inline spread gap="xs" style={styles.actions}>
        <Button {...labelled(common('edit'))} needsServer onPress={() => navigation.navigate('ListingEditor', { id })} />
        {!withheld && <Button {...labelled(t('share'))} onPress={() => navigation.navigate('ListingLinks', { id })} />}
        {!takenDown && (
          <Button {...labelled(t(status === 'active' ? 'pauseShort' : 'resume'))} needsServer busy={toggle.busy} onPress={toggle.run} />
        )}
      </Inline>
    </Card>
  )
}

const Overviews = () => {
  const navigation = useNavigation()
  const look = { small: true, variant: 'secondary', style: styles.overview } as const
  return (
    <Inline>
      <Button {...look} icon="date-range" label={useTexts(scheduleTexts)('calendar')} onPress={() => navigation.navigate('Schedule')} />
      <Button
        {...look}
        icon="chat-bubble-outline"
        label={useTexts(listingDetailTexts)('questions')}
        onPress={() => navigation.navigate('Questions')}
      />
    </Inline>
  )
}

/** The person's own listings, with what each is waiting for. */
export const MyListings = () => {
  const pages = useMyListings()
  return (
    <PagedList
      pages={pages}
      header={!!pages.items?.length && <Overviews />}
      renderItem={(listing) => <OwnListingCard listing={listing} />}
      empty={<NoListings />}
    />
  )
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: space.md, padding: space.md },
  photo: { width: 96, height: 96, borderRadius: radius.card },
  words: { flex: 1 },
  overview: { flexGrow: 1 },
  actions: { paddingHorizontal: space.xs },
})
