import { useNavigation } from '@react-navigation/native'
import { View, type DimensionValue } from 'react-native'
import type { Schedule, ScheduleEntry } from '@slr/contract'
import { addDays, daysBetween, rangesOverlap, type DateRange } from '@slr/rules'
import { Card, Icon, Inline, Pill, Text, Touchable, type IconName } from '@/components/ui'
import { WEEK } from '@/hooks/listing/useSchedule'
import { useFormat } from '@/hooks/useFormat'
import { useTexts } from '@/hooks/useTexts'
import { scheduleTexts } from '@/lang/schedule'
import { makeStyles, radius, sizes, space, useTheme, type Tone } from '@/theme'
import { typeIcons, useDatesName } from './parts'

const looks: Record<ScheduleEntry['kind'], { tone: Tone, icon: IconName }> = {
  rental: { tone: 'good', icon: 'check' },
  request: { tone: 'waiting', icon: 'schedule' },
  block: { tone: 'neutral', icon: 'block' },
  imported: { tone: 'active', icon: 'sync' },
}

const DAYS = Array.from({ length: WEEK }, (_, index) => index)

const share = (days: number): DimensionValue => `${days / WEEK * 100}%`

/** Entries in as few lines as hold them without overlap. */
const lanesOf = (entries: ScheduleEntry[]) => {
  const lanes: ScheduleEntry[][] = []
  for (const entry of entries) {
    const lane = lanes.find((others) => !others.some((other) => rangesOverlap(other, entry)))
    if (lane) {
      lane.push(entry)
    } else {
      lanes.push([entry])
    }
  }
  return lanes
}

export const WeekDays = ({ week, today }: { week: DateRange, today: string }) => {
  const styles = useStyles()
  const { day: writeDay } = useFormat()
  return (
    <View aria-hidden style={styles.days}>
      {DAYS.map((index) => addDays(week.startDate, index)).map((day) => (
        <View key={day} style={styles.day}>
          <Text variant="caption" color={day === today ? 'primary' : 'muted'} maxFontSizeMultiplier={1.2}>{writeDay(day, 'weekday')}</Text>
          <Text variant="strong" color={day === today ? 'primary' : 'text'} maxFontSizeMultiplier={1.4}>{Number(day.slice(8))}</Text>
        </View>
      ))}
    </View>
  )
}

export const Legend = () => {
  const t = useTexts(scheduleTexts)
  const kinds = Object.keys(looks) as ScheduleEntry['kind'][]
  return <Inline gap="xs">{kinds.map((kind) => <Pill key={kind} {...looks[kind]} label={t(kind)} />)}</Inline>
}

interface BarProps {
  entry: ScheduleEntry
  listingId: string
  week: DateRange
}

const Bar = ({ entry, listingId, week }: BarProps) => {
  const t = useTexts(scheduleTexts)
  const styles = useStyles()
  const navigation = useNavigation()
  const { person } = useFormat()
  const nameOf = useDatesName()
  const { id, kind, renter, source, late, clash } = entry
  const warning = (clash && t('clash')) ?? (late && t('late'))
  const { tone, icon } = warning ? { tone: 'bad', icon: 'warning' } as const : looks[kind]
  const { fill, text } = useTheme().colors.tones[tone]
  const first = Math.max(0, daysBetween(week.startDate, entry.startDate))
  const length = Math.min(WEEK, daysBetween(week.startDate, entry.endDate)) - first
  const who = renter ? person(renter) : source
  const isRental = kind === 'rental' || kind === 'request'
  const dates = nameOf(entry, !isRental || late)
  const open = () =>
    (isRental ? navigation.navigate('Rental', { id }) : navigation.navigate(source ? 'CalendarSync' : 'Listing', { id: listingId }))

  return (
    <Touchable
      aria-label={[t(kind), who, dates, warning].filter(Boolean).join(', ')}
      onPress={open}
      style={[styles.slot, { left: share(first), width: share(length) }]}
    >
      <View style={[styles.bar, length === 1 && styles.short, { backgroundColor: fill }]}>
        <Icon name={icon} size={16} color={text} />
        {length > 1 && (
          <View style={styles.words}>
            <Text variant="label" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.1}>{who ?? t(kind)}</Text>
            <Text variant="caption" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.1}>{warning || dates}</Text>
          </View>
        )}
      </View>
    </Touchable>
  )
}

/** One listing's week: a bar across the days of each rental, request and closed period. */
export const ListingWeek = ({ listing, week }: { listing: Schedule['listings'][number], week: DateRange }) => {
  const { id, title, type, entries } = listing
  const t = useTexts(scheduleTexts)
  const styles = useStyles()
  const navigation = useNavigation()
  const lanes = lanesOf(entries.filter((entry) => rangesOverlap(entry, week)))
  return (
    <Card flush>
      <Touchable onPress={() => navigation.navigate('Listing', { id })} style={styles.title}>
        <Icon name={typeIcons[type]} size={18} />
        <Text variant="strong" numberOfLines={1} style={styles.words}>{title}</Text>
        {lanes.length === 0 && <Text variant="small" color="muted">{t('free')}</Text>}
      </Touchable>
      {lanes.length > 0 && (
        <View style={styles.grid}>
          {DAYS.slice(1).map((index) => <View key={index} style={[styles.rule, { left: share(index) }]} />)}
          {lanes.map((lane) => (
            <View key={lane[0]?.id} style={styles.lane}>
              {lane.map((entry) => <Bar key={entry.id} entry={entry} listingId={id} week={week} />)}
            </View>
          ))}
        </View>
      )}
    </Card>
  )
}

const useStyles = makeStyles((colors) => ({
  days: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center' },
  title: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingHorizontal: space.md },
  words: { flex: 1 },
  grid: { paddingVertical: 2, borderTopWidth: 1, borderColor: colors.border },
  rule: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: colors.border },
  lane: { height: sizes.touch + space.xs },
  slot: { position: 'absolute', top: 0, bottom: 0, minWidth: 0, padding: 2 },
  bar: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingHorizontal: space.sm, borderRadius: radius.card },
  short: { justifyContent: 'center' },
}))
