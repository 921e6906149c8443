import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'
import type { Rental, RentalSummary } from '@slr/contract'
import { writeDates } from '@slr/rules'
import { Badges, TrackRecordLine } from '@/components/badges'
import { Card, Divider, Initials, Inline, Text, Touchable } from '@/components/ui'
import { useRentalWords } from '@/hooks/useRentalWords'
import { space } from '@/theme'
import { RentalHeading } from './RentalHeading'
import { RentalPill } from './RentalPill'
import { RentalPrice } from './RentalPrice'

interface RentalSummaryCardProps {
  rental: RentalSummary & Pick<Rental, 'trackRecord'>
}

/** What is rented, when, for how much and with whom. */
export const RentalSummaryCard = ({ rental }: RentalSummaryCardProps) => {
  const { t, term, format, other } = useRentalWords(rental)
  const navigation = useNavigation()
  const { listingId, role } = rental
  const openProfile = (username: string) => navigation.navigate('PersonProfile', { username })
  return (
    <Card>
      <Touchable accessibilityHint={t('openListing')} onPress={() => navigation.navigate('Listing', { id: listingId })}>
        <RentalHeading {...rental}>
          <Text variant="small" color="muted">{writeDates(rental, format.locale)}</Text>
          <Inline spread>
            <RentalPrice rental={rental} variant="amount" />
            <RentalPill rental={rental} />
          </Inline>
        </RentalHeading>
      </Touchable>
      {other && (
        <>
          <Divider />
          <Inline spread>
            <Touchable disabled={other.deleted} onPress={() => openProfile(other.username)} style={styles.person}>
              <Initials person={other} />
              <View style={styles.name}>
                <Text variant="strong" numberOfLines={1}>{format.person(other)}</Text>
                <Text variant="small" color="muted">{term(role === 'owner' ? 'renter' : 'owner')}</Text>
              </View>
            </Touchable>
            <Badges owner={other} />
          </Inline>
          {rental.trackRecord && <TrackRecordLine record={rental.trackRecord} />}
        </>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  person: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  name: { flexShrink: 1 },
})
