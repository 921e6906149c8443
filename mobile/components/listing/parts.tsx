import { StyleSheet, View } from 'react-native'
import type { ListingCard, ListingType } from '@slr/contract'
import { listingTexts } from '@slr/lang'
import { Icon, Text, type IconName } from '@/components/ui'
import { useFormat } from '@/hooks/useFormat'
import { useTexts } from '@/hooks/useTexts'
import { space } from '@/theme'

export const typeIcons: Record<ListingType, IconName> = { place: 'home', vehicle: 'directions-car', item: 'category' }

interface PriceProps {
  listing: Pick<ListingCard, 'priceMinor' | 'currency' | 'period'>
  small?: boolean
}

export const Price = ({ listing: { priceMinor, currency, period }, small }: PriceProps) => {
  const t = useTexts(listingTexts)
  const { money } = useFormat()
  return (
    <Text variant={small ? 'strong' : 'amount'}>
      {money(priceMinor, currency)}
      <Text variant="small" color="muted">{` ${t(`per_${period}`).replaceAll(' ', '\u00A0')}`}</Text>
    </Text>
  )
}

/** What a listing is and where. */
export const Whereabouts = ({ listing: { type, locationText } }: { listing: Pick<ListingCard, 'type' | 'locationText'> }) => {
  const t = useTexts(listingTexts)
  return (
    <View style={styles.line}>
      <Icon name={typeIcons[type]} size={16} />
      <Text variant="small" color="muted" numberOfLines={2} style={styles.words}>{`${t(type)} · ${locationText}`}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  words: { flex: 1 },
})
