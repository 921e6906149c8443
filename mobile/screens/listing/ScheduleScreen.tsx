import { ScrollView, StyleSheet, View } from 'react-native'
import { NoListings } from '@/components/listing/NoListings'
import { useDatesName } from '@/components/listing/parts'
import { Legend, ListingWeek, WeekDays } from '@/components/listing/ScheduleWeek'
import { IconButton, Pending, Screen, Text } from '@/components/ui'
import { useRefreshControl } from '@/components/ui/useRefreshControl'
import { useScheduleWeek } from '@/hooks/listing/useSchedule'
import { useTexts } from '@/hooks/useTexts'
import { scheduleTexts } from '@/lang/schedule'
import { column, space } from '@/theme'

const ScheduleScreen = () => {
  const t = useTexts(scheduleTexts)
  const nameOf = useDatesName()
  const { query, today, week, turn } = useScheduleWeek()
  const refreshControl = useRefreshControl(query.refetch)
  const listings = query.data?.listings

  return (
    <Screen title={t('calendar')} scroll={false}>
      {week && today && (
        <View style={styles.head}>
          <View style={styles.turning}>
            <IconButton
              repeats
              icon="chevron-left"
              label={t('previousWeek')}
              disabled={week.startDate === today}
              onPress={() => turn(-1)}
            />
            <Text variant="strong" center aria-live="polite" style={styles.grow}>{nameOf(week, true)}</Text>
            <IconButton repeats icon="chevron-right" label={t('nextWeek')} onPress={() => turn(1)} />
          </View>
          <WeekDays week={week} today={today} />
        </View>
      )}
      <ScrollView tabIndex={0} refreshControl={refreshControl} contentContainerStyle={styles.content}>
        {listings && week
          ? listings.map((listing) => <ListingWeek key={listing.id} listing={listing} week={week} />)
          : <Pending query={query} />}
        {listings && (listings.length > 0 ? <Legend /> : <NoListings />)}
      </ScrollView>
    </Screen>
  )
}

const styles = StyleSheet.create({
  head: { ...column, paddingHorizontal: space.md, paddingVertical: space.xs },
  turning: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1 },
  content: { ...column, flexGrow: 1, gap: space.gap, padding: space.md, paddingTop: space.xs },
})

export default ScheduleScreen
