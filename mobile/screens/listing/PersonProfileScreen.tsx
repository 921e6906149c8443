import { StyleSheet, View } from 'react-native'
import { Badges, ReportAndBlock, TrackRecord } from '@/components/badges'
import { ListingCard } from '@/components/listing/ListingCard'
import { Card, Initials, Pending, Screen, Text } from '@/components/ui'
import { usePublicProfile } from '@/hooks/listing/useListing'
import { useFormat } from '@/hooks/useFormat'
import { useTexts } from '@/hooks/useTexts'
import { useUser } from '@/hooks/useUser'
import { listingDetailTexts } from '@/lang/listingDetail'
import type { ScreenProps } from '@/navigation/types'
import { space } from '@/theme'

const PersonProfileScreen = ({ route }: ScreenProps<'PersonProfile'>) => {
  const t = useTexts(listingDetailTexts)
  const format = useFormat()
  const user = useUser()
  const query = usePublicProfile(route.params.username)
  const { data: person } = query

  if (!person) {
    return <Screen title={t('profile')}><Pending query={query} /></Screen>
  }
  return (
    <Screen title={format.person(person)} onRefresh={query.refetch} actions={person.id !== user.id && <ReportAndBlock person={person} />}>
      <Card style={styles.person}>
        <Initials person={person} size={72} />
        <Text variant="title" center>{person.displayName || format.person(person)}</Text>
        <Text variant="small" color="muted" center>{t('memberSince', { day: format.day(person.memberSince) })}</Text>
        <View><Badges owner={person} /></View>
        <TrackRecord person={person} />
      </Card>
      <Text variant="strong" role="heading" aria-level={2}>{t('theirListings')}</Text>
      {person.listings.map((listing) => <ListingCard key={listing.id} listing={listing} />)}
      {person.listings.length === 0 && <Text color="muted">{t('noListings')}</Text>}
    </Screen>
  )
}

const styles = StyleSheet.create({
  person: { alignItems: 'center', gap: space.xs, paddingVertical: space.xl },
})

export default PersonProfileScreen
