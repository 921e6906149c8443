import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import type { Listing } from '@slr/contract'
import { listingTexts } from '@slr/lang'
import type { PickedDates } from '@slr/rules'
import { ReportAndBlock } from '@/components/badges'
import { OwnerCalendar, RenterCalendar } from '@/components/listing/detail/Availability'
import { ListingBody } from '@/components/listing/detail/ListingBody'
import { OwnerTools } from '@/components/listing/detail/OwnerTools'
import { Price } from '@/components/listing/parts'
import { Button, EmptyState, HeaderButton, Initials, Notice, Pending, Placeholders, Row, Screen, Section } from '@/components/ui'
import { useListing, useListingCalendar } from '@/hooks/listing/useListing'
import { useFormat } from '@/hooks/useFormat'
import { useSharing } from '@/hooks/useSharing'
import { useTexts } from '@/hooks/useTexts'
import { useUser } from '@/hooks/useUser'
import { listingDetailTexts } from '@/lang/listingDetail'
import { ownListingTexts } from '@/lang/ownListings'
import type { ScreenProps } from '@/navigation/types'
import { isWithdrawn } from '@/stores/queries'
import { space } from '@/theme'

interface ViewProps extends Pick<ScreenProps<'Listing'>, 'navigation'> {
  listing: Listing
  linkToken?: string
  onRefresh: () => Promise<unknown>
}

const photosOf = ({ id, photoKeys, visibility, takesRequests }: Listing, linkToken?: string) =>
  photoKeys.map((photoKey) => ({ listingId: id, photoKey, linkToken, listed: takesRequests && visibility === 'public' }))

const OwnerView = ({ listing, navigation, onRefresh }: ViewProps) => {
  const t = useTexts(listingDetailTexts)
  const own = useTexts(ownListingTexts)
  const { id } = listing
  return (
    <Screen title={t('listing')} onRefresh={onRefresh} footer={<Button icon="edit" label={own('editListing')} onPress={() => navigation.navigate('ListingEditor', { id })} />}>
      <ListingBody isOwner listing={listing} photos={photosOf(listing)}>
        <OwnerTools listing={listing} />
      </ListingBody>
      <OwnerCalendar listingId={id} />
    </Screen>
  )
}

const RenterView = ({ listing, linkToken, navigation, onRefresh }: ViewProps) => {
  const t = useTexts(listingDetailTexts)
  const words = useTexts(listingTexts)
  const { person } = useFormat()
  const { share } = useSharing()
  const [dates, setDates] = useState<PickedDates>({})
  const { id, title, url, owner, takesRequests } = listing

  return (
    <Screen
      title={t('listing')}
      onRefresh={onRefresh}
      actions={(
        <>
          {url && <HeaderButton icon="share" label={t('share')} onPress={() => share(url, title)} />}
          {!owner.deleted && <ReportAndBlock person={owner} listingId={id} linkToken={linkToken} />}
        </>
      )}
      footer={takesRequests && (
        <View style={styles.footer}>
          <View style={styles.part}><Price listing={listing} /></View>
          <Button shared label={t('request')} onPress={() => navigation.navigate('RentalRequest', { listingId: id, ...(linkToken && { linkToken }), ...dates })} style={styles.part} />
        </View>
      )}
    >
      <ListingBody listing={listing} photos={photosOf(listing, linkToken)}>
        {!takesRequests && <Notice tone="neutral" message={t('closed')} />}
      </ListingBody>
      {takesRequests && <RenterCalendar listing={listing} linkToken={linkToken} value={dates} onChange={setDates} />}
      <Section icon="person" title={words('owner')}>
        <Row
          left={<Initials person={owner} />}
          title={person(owner)}
          detail={owner.displayName}
          onPress={owner.deleted ? undefined : () => navigation.navigate('PersonProfile', { username: owner.username })}
        />
      </Section>
    </Screen>
  )
}

const ListingScreen = ({ route, navigation }: ScreenProps<'Listing'>) => {
  const t = useTexts(listingDetailTexts)
  const user = useUser()
  const { id, linkToken } = route.params ?? {}
  const query = useListing(id, linkToken)
  const { data: listing } = query
  useListingCalendar(id, linkToken)

  if (!listing) {
    return (
      <Screen title={t('listing')}>
        {isWithdrawn(query.error) || !(id ?? linkToken)
          ? <EmptyState icon="search-off" title={t('unavailable')} message={t('unavailableHint')} />
          : <Pending query={query} placeholder={<Placeholders photo count={1} />} />}
      </Screen>
    )
  }
  const Details = listing.ownerId === user.id ? OwnerView : RenterView
  return <Details key={listing.id} listing={listing} linkToken={linkToken} navigation={navigation} onRefresh={query.refetch} />
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md, rowGap: space.xs },
  part: { flexGrow: 1, flexShrink: 1 },
})

export default ListingScreen
