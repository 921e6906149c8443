import { useNavigation } from '@react-navigation/native'
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import type { FoundListing } from '@slr/contract'
import { listingTexts } from '@slr/lang'
import type { DateRange } from '@slr/rules'
import { Badges } from '@/components/badges'
import { Card, Stack, Text, Touchable } from '@/components/ui'
import { readListingAhead } from '@/hooks/listing/useListing'
import { useFormat } from '@/hooks/useFormat'
import { useTexts } from '@/hooks/useTexts'
import { space } from '@/theme'
import { ListingPhoto } from './ListingPhoto'
import { Price, StayTotal, Whereabouts } from './parts'

interface ListingCardProps {
  listing: FoundListing
  /** The dates searched for, which go on to the listing. */
  dates?: DateRange
}

/** A listing in a list, low enough that several are in view. Its badges are a button of their own, outside the part that opens it. */
export const ListingCard = memo(({ listing, dates }: ListingCardProps) => {
  const navigation = useNavigation()
  const words = useTexts(listingTexts)
  const { money } = useFormat()
  const { id, title, photoKeys, features, owner, currency, stayTotalMinor } = listing

  return (
    <Card flush>
      <Touchable
        onPressIn={() => readListingAhead(id)}
        onPress={() => navigation.navigate('Listing', { id, ...dates })}
        style={styles.card}
      >
        <View style={styles.frame}>
          <ListingPhoto
            listed={listing.visibility === 'public'}
            listingId={id}
            photoKey={photoKeys[0] ?? ''}
            size="card"
            style={styles.photo}
          />
        </View>
        <Stack gap="xs" style={styles.words}>
          <Text variant="strong" numberOfLines={2}>{title}</Text>
          <Whereabouts listing={listing} />
          {features.length > 0 && <Text variant="small" color="muted" numberOfLines={1}>{features.join(' · ')}</Text>}
          {dates && stayTotalMinor !== undefined
            ? (
                <View>
                  <StayTotal small totalMinor={stayTotalMinor} currency={currency} dates={dates} />
                  <Text variant="caption" color="muted">
                    {words('listedAt', { price: money(listing.priceMinor, currency), period: words(`per_${listing.period}`) })}
                  </Text>
                </View>
              )
            : <Price small listing={listing} />}
        </Stack>
      </Touchable>
      {(listing.ownerVerified || owner.identityVerified) && <View style={styles.badges}><Badges owner={owner} listing={listing} /></View>}
    </Card>
  )
})

const styles = StyleSheet.create({
  card: { flexDirection: 'row', minHeight: 124 },
  frame: { width: '36%' },
  photo: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  words: { flex: 1, justifyContent: 'center', padding: space.md },
  badges: { paddingHorizontal: space.sm },
})
