import { StyleSheet, View } from 'react-native'
import type { Profile, TrackRecord as Counts } from '@slr/contract'
import { Icon, Text } from '@/components/ui'
import { useTrackRecord } from '@/hooks/useSafety'
import { useTexts } from '@/hooks/useTexts'
import { trackRecordTexts } from '@/lang/badges'
import { sizes, space } from '@/theme'

interface TrackRecordProps {
  person: Pick<Profile, 'id' | 'deleted'>
}

/** How many rentals a person has completed, and with how many others, since a count alone is easy to run up with one friend. */
export const TrackRecordLine = ({ record }: { record: Counts }) => {
  const t = useTexts(trackRecordTexts)
  const { asOwner, asRenter, people, verifiedPeople } = record
  const roles = [asOwner > 0 && t('asOwner', { count: asOwner }), asRenter > 0 && t('asRenter', { count: asRenter })].filter(Boolean)
  return (
    <View style={styles.record}>
      <Icon name="history" size={sizes.smallIcon} />
      <Text variant="small" color="muted" style={styles.words}>
        {people === 0
          ? t('none')
          : `${t('completed', { count: asOwner + asRenter, roles: roles.join(', ') })} ${t('people', { count: people, verified: verifiedPeople })}`}
      </Text>
    </View>
  )
}

export const TrackRecord = ({ person }: TrackRecordProps) => {
  const record = useTrackRecord(person)
  return record && <TrackRecordLine record={record} />
}

const styles = StyleSheet.create({
  record: { flexDirection: 'row', gap: space.sm },
  words: { flexShrink: 1 },
})
