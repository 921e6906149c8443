import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { daySchema, type Listing, type ListingCard } from '@slr/contract'
import { listingTexts } from '@slr/lang'
import { quoteRental, type PickedDates } from '@slr/rules'
import { ReportAndBlock, TrackRecordLine } from '@/components/badges'
import { Later } from '@/components/Later'
import { OwnerCalendar, RenterCalendar } from '@/components/listing/detail/Availability'
import { ListingHead, ListingTerms } from '@/components/listing/detail/ListingBody'
import { OwnerTools } from '@/components/listing/detail/OwnerTools'
import { Price, StayTotal, useDatesName } from '@/components/listing/parts'
import { OwnRentals } from '@/components/rental/OwnRentals'
import { Button, EmptyState, HeaderButton, Initials, Notice, Pending, Placeholders, Row, Screen, Section, Text } from '@/components/ui'
import { browsedListing, useListing, useListingCalendar } from '@/hooks/listing/useListing'
import { useAskOwner } from '@/hooks/listing/useQuestions'
import { useSavedListings, useSaving } from '@/hooks/listing/useSaved'
import { useFormat } from '@/hooks/useFormat'
import type { ReadState } from '@/hooks/useRead'
import { useRentalsOf } from '@/hooks/useRentals'
import { useSharing } from '@/hooks/useSharing'
import { useTexts } from '@/hooks/useTexts'
import { useUser } from '@/hooks/useUser'
import { listingDetailTexts } from '@/lang/listingDetail'
import { ownListingTexts } from '@/lang/ownListings'
import type { ScreenProps } from '@/navigation/types'
import { isWithdrawn } from '@/stores/queries'
import { space } from '@/theme'

interface ViewProps extends Pick<ScreenProps<'Listing'>, 'navigation'> {
  query: ReadState
}

interface RenterViewProps extends ViewProps {
  /** The listing, or its card from browse until it has been read. */
  card: ListingCard
  listing?: Listing
  linkToken?: string
  searched: PickedDates
}

const photosOf = ({ id, photoKeys, visibility }: ListingCard, takesRequests: boolean, linkToken?: string) =>
  photoKeys.map((photoKey) => ({ listingId: id, photoKey, linkToken, listed: takesRequests && visibility === 'public' }))

/** Asks for the calendar in the same round trip as the listing. */
const CalendarRead = ({ id, linkToken }: { id?: string, linkToken?: string }) => {
  useListingCalendar(id, linkToken)
  return null
}

const RentalsRead = ({ id }: { id: string }) => {
  useRentalsOf(id)
  return null
}

const SavedRead = () => {
  useSavedListings()
  return null
}

/** The dates of a search, which an address can also hold. */
const searchedDates = ({ startDate = '', endDate = '' }: PickedDates): PickedDates =>
  ([startDate, endDate].every((day) => daySchema.safeParse(day).success) && startDate < endDate ? { startDate, endDate } : {})

/** The total of the chosen dates, or else the price. */
const Cost = ({ card, listing, dates: { startDate, endDate } }: Pick<RenterViewProps, 'card' | 'listing'> & { dates: PickedDates }) => {
  const nameOf = useDatesName()
  if (!listing || !startDate || !endDate) {
    return <Price listing={card} />
  }
  const dates = { startDate, endDate }
  return (
    <>
      <StayTotal totalMinor={quoteRental(listing, dates).totalMinor} currency={listing.currency} dates={dates} />
      <Text variant="caption" color="muted">{nameOf(dates)}</Text>
    </>
  )
}

const OwnerView = ({ listing, navigation, query }: ViewProps & { listing: Listing }) => {
  const t = useTexts(listingDetailTexts)
  const own = useTexts(ownListingTexts)
  const { share } = useSharing()
  const { id, title, url, takesRequests } = listing
  return (
    <Screen
      title={t('listing')}
      onRefresh={query.refetch}
      actions={takesRequests && url && <HeaderButton icon="share" label={t('share')} onPress={() => share(url, title)} />}
      footer={<Button needsServer icon="edit" label={own('editListing')} onPress={() => navigation.navigate('ListingEditor', { id })} />}
    >
      <ListingHead listing={listing} photos={photosOf(listing, takesRequests)} />
      <OwnerTools listing={listing} />
      <CalendarRead id={id} />
      <Later>
        <ListingTerms isOwner listing={listing} />
        <OwnerCalendar listingId={id} />
      </Later>
    </Screen>
  )
}

const RenterView = ({ card, listing, linkToken, searched, navigation, query }: RenterViewProps) => {
  const t = useTexts(listingDetailTexts)
  const words = useTexts(listingTexts)
  const { person } = useFormat()
  const { share } = useSharing()
  const [dates, setDates] = useState(searched)
  const { id, title, owner } = card
  const { url, takesRequests = true } = listing ?? {}
  const { saved, toggle } = useSaving(id, linkToken)
  const ask = useAskOwner(id, linkToken)
  const request = () => navigation.navigate('RentalRequest', { listingId: id, ...(linkToken && { linkToken }), ...dates })

  return (
    <Screen
      title={t('listing')}
      onRefresh={query.refetch}
      actions={(
        <>
          <HeaderButton needsServer icon={saved ? 'favorite' : 'favorite-border'} label={t(saved ? 'unsave' : 'save')} onPress={toggle} />
          {url && <HeaderButton icon="share" label={t('share')} onPress={() => share(url, title)} />}
          {!owner.deleted && <ReportAndBlock person={owner} listingId={id} linkToken={linkToken} />}
        </>
      )}
      footer={takesRequests && (
        <View style={styles.footer}>
          <View style={styles.part}><Cost card={card} listing={listing} dates={dates} /></View>
          <Button needsServer label={t('request')} onPress={request} style={styles.part} />
        </View>
      )}
    >
      <ListingHead listing={card} photos={photosOf(card, takesRequests, linkToken)} />
      <OwnRentals listingId={id} />
      {takesRequests
        ? <Button small needsServer variant="secondary" icon="chat-bubble-outline" label={t('ask')} busy={ask.busy} onPress={ask.run} />
        : <Notice tone="neutral" message={t('closed')} />}
      {listing ? <ListingTerms listing={listing} /> : <Pending query={query} placeholder={<Placeholders count={1} />} />}
      <CalendarRead id={id} linkToken={linkToken} />
      {listing && (
        <Later>
          {takesRequests && <RenterCalendar listing={listing} linkToken={linkToken} value={dates} onChange={setDates} />}
          <Section icon="person" title={words('owner')}>
            <Row
              left={<Initials person={owner} />}
              title={person(owner)}
              detail={owner.displayName}
              onPress={owner.deleted ? undefined : () => navigation.navigate('PersonProfile', { username: owner.username })}
            />
            {listing.trackRecord && <TrackRecordLine record={listing.trackRecord} />}
          </Section>
        </Later>
      )}
    </Screen>
  )
}

const ListingScreen = ({ route, navigation }: ScreenProps<'Listing'>) => {
  const t = useTexts(listingDetailTexts)
  const user = useUser()
  const { id, linkToken } = route.params ?? {}
  const query = useListing(id, linkToken)
  const { data: listing } = query
  const browsed = listing || isWithdrawn(query.error) ? undefined : browsedListing(id)
  const card = listing ?? (browsed?.ownerId === user.id ? undefined : browsed)

  if (!card) {
    return (
      <Screen title={t('listing')}>
        {isWithdrawn(query.error) || !(id ?? linkToken)
          ? <EmptyState tone="neutral" icon="search-off" title={t('unavailable')} message={t('unavailableHint')} />
          : <Pending query={query} placeholder={<Placeholders photo count={1} />} />}
        <CalendarRead id={id} linkToken={linkToken} />
        <SavedRead />
        {!!id && <RentalsRead id={id} />}
      </Screen>
    )
  }
  const searched = searchedDates(route.params ?? {})
  return listing?.ownerId === user.id
    ? <OwnerView key={card.id} listing={listing} navigation={navigation} query={query} />
    : (
        <RenterView
          key={card.id}
          card={card}
          listing={listing}
          linkToken={linkToken}
          searched={searched}
          navigation={navigation}
          query={query}
        />
      )
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md, rowGap: space.xs },
  part: { flexGrow: 1, flexShrink: 1 },
})

export default ListingScreen
