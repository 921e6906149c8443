import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'
import type { Rental } from '@slr/contract'
import { Badges, TrackRecord } from '@/components/badges'
import { Card, Divider, Initials, Inline, Text, Touchable } from '@/components/ui'
import { useFormat } from '@/hooks/useFormat'
import { useTexts } from '@/hooks/useTexts'
import { rentalTexts } from '@/lang/rental'
import { space } from '@/theme'
import { otherPerson, writeDates } from './parts'
import { RentalHeading } from './RentalHeading'
import { RentalPill } from './RentalPill'

interface RentalSummaryCardProps {
  rental: Rental
}

/** What is rented, when, for how much and with whom. */
export const RentalSummaryCard = ({ rental }: RentalSummaryCardProps) => {
  const t = useTexts(rentalTexts)
  const format = useFormat()
  const navigation = useNavigation()
  const { listingId, role, totalMinor, currency } = rental
  const other = otherPerson(rental)
  return (
    <Card>
      <Touchable accessibilityHint={t('openListing')} onPress={() => navigation.navigate('Listing', { id: listingId })}>
        <RentalHeading {...rental}>
          <Text variant="small" color="muted">{writeDates(rental, format.locale)}</Text>
          <Inline spread>
            <Text variant="amount" maxFontSizeMultiplier={1.2}>{format.money(totalMinor, currency)}</Text>
            <RentalPill rental={rental} />
          </Inline>
        </RentalHeading>
      </Touchable>
      <Divider />
      <Inline spread>
        <Touchable disabled={other.deleted} onPress={() => navigation.navigate('PersonProfile', { username: other.username })} style={styles.person}>
          <Initials person={other} />
          <View style={styles.name}>
            <Text variant="strong" numberOfLines={1}>{format.person(other)}</Text>
            <Text variant="small" color="muted">{t(role === 'owner' ? 'renter' : 'owner')}</Text>
          </View>
        </Touchable>
        <Badges owner={other} />
      </Inline>
      {rental.step === 'requested' && !rental.outcome && <TrackRecord person={other} />}
    </Card>
  )
}

const styles = StyleSheet.create({
  person: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  name: { flexShrink: 1 },
})
