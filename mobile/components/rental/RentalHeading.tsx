import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import type { ListingType } from '@slr/contract'
import { ListingPhoto } from '@/components/listing/ListingPhoto'
import { typeIcons } from '@/components/listing/parts'
import { Text } from '@/components/ui'
import { radius, sizes, space } from '@/theme'

interface RentalHeadingProps {
  listingId: string
  photoKey: string
  linkToken?: string
  type: ListingType
  title: string
  children: ReactNode
}

/** What is rented: its picture and title, with further lines under the title. */
export const RentalHeading = ({ listingId, photoKey, linkToken, type, title, children }: RentalHeadingProps) => (
  <View style={styles.heading}>
    <ListingPhoto
      listingId={listingId}
      photoKey={photoKey}
      linkToken={linkToken}
      size="card"
      standIn={typeIcons[type]}
      style={styles.picture}
    />
    <View style={styles.words}>
      <Text variant="strong" numberOfLines={3}>{title}</Text>
      {children}
    </View>
  </View>
)

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  picture: { width: sizes.tile, height: sizes.tile, borderRadius: radius.card },
  words: { flex: 1, gap: 2 },
})
