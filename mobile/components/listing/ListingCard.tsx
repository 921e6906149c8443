import { useNavigation } from '@react-navigation/native'
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import type { ListingCard as ListingFacts } from '@slr/contract'
import { Badges } from '@/components/badges'
import { Card, Inline, Stack, Tag, Text, Touchable } from '@/components/ui'
import { readListingAhead } from '@/hooks/listing/useListing'
import { space } from '@/theme'
import { ListingPhoto } from './ListingPhoto'
import { Price, Whereabouts } from './parts'

interface ListingCardProps {
  listing: ListingFacts
}

const SHOWN_FEATURES = 3

/** A public listing in a list. Its badges are buttons of their own, so they stand outside the part that opens it. */
export const ListingCard = memo(({ listing }: ListingCardProps) => {
  const navigation = useNavigation()
  const { id, title, photoKeys, features, owner } = listing
  const more = features.length - SHOWN_FEATURES

  return (
    <Card flush>
      <Touchable onPressIn={() => readListingAhead(id)} onPress={() => navigation.navigate('Listing', { id })}>
        <ListingPhoto listed listingId={id} photoKey={photoKeys[0] ?? ''} size="card" style={styles.photo} />
        <Stack gap="sm" style={styles.words}>
          <Stack gap="xs">
            <Text variant="title" numberOfLines={2}>{title}</Text>
            <Whereabouts listing={listing} />
          </Stack>
          {features.length > 0 && (
            <Inline gap="xs">
              {features.slice(0, SHOWN_FEATURES).map((feature) => <Tag key={feature} label={feature} />)}
              {more > 0 && <Tag label={`+${more}`} />}
            </Inline>
          )}
          <Price listing={listing} />
        </Stack>
      </Touchable>
      <View style={styles.badges}><Badges owner={owner} listing={listing} /></View>
    </Card>
  )
})

const styles = StyleSheet.create({
  photo: { aspectRatio: 3 / 2 },
  words: { padding: space.md },
  badges: { position: 'absolute', top: space.xs, left: space.sm, maxWidth: '95%' },
})
