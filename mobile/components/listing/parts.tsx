import { StyleSheet, View } from 'react-native'
import type { ListingCard, ListingType } from '@slr/contract'
import { listingTexts } from '@slr/lang'
import { addDays, daysBetween, type DateRange } from '@slr/rules'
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

/** Names a stay by its first day and its day of return, or, with `held`, a period by its first and last day. */
export const useDatesName = () => {
  const { day } = useFormat()
  return ({ startDate, endDate }: DateRange, held = false) =>
    [...new Set([startDate, held ? addDays(endDate, -1) : endDate])].map((date) => day(date, 'short')).join(' – ')
}

interface StayTotalProps {
  totalMinor: number
  currency: string
  dates: DateRange
  small?: boolean
}

export const StayTotal = ({ totalMinor, currency, dates, small }: StayTotalProps) => {
  const t = useTexts(listingTexts)
  const { money } = useFormat()
  const length = t('forDays', { count: Math.max(1, daysBetween(dates.startDate, dates.endDate)) })
  return (
    <Text variant={small ? 'strong' : 'amount'}>
      {money(totalMinor, currency)}
      <Text variant="small" color="muted">{` ${length.replaceAll(' ', '\u00A0')}`}</Text>
    </Text>
  )
}

/** What a listing is and where, shown whole. */
export const Whereabouts = ({ listing: { type, locationText } }: { listing: Pick<ListingCard, 'type' | 'locationText'> }) => {
  const t = useTexts(listingTexts)
  return (
    <View style={styles.line}>
      <View style={styles.icon}><Icon name={typeIcons[type]} size={16} /></View>
      <Text variant="small" color="muted" style={styles.words}>{`${t(type)} · ${locationText}`}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.xs },
  icon: { paddingTop: 2 },
  words: { flex: 1 },
})
