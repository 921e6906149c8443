import { useState } from 'react'
import { View } from 'react-native'
import { addDays, addMonths, daysBetween, isDayTaken, pickDay, type Availability, type PickedDates } from '@slr/rules'
import { IconButton, Text, Touchable } from '@/components/ui'
import { useFormat } from '@/hooks/useFormat'
import { useTexts } from '@/hooks/useTexts'
import { listingDetailTexts } from '@/lang/listingDetail'
import { makeStyles, radius, space } from '@/theme'

interface RangeCalendarProps extends Availability {
  value: PickedDates
  onChange: (dates: PickedDates) => void
}

const WEEK = [0, 1, 2, 3, 4, 5, 6]
const A_MONDAY = '2024-01-01'

const monthOf = (day: string) => `${day.slice(0, 8)}01`

/** The first day of each week that touches the month. */
const weeksOf = (month: string, locale: string) => {
  const startsOnSunday = /-(US|CA|MX|BR|JP)\b/.test(locale)
  const lead = (daysBetween(A_MONDAY, month) + (startsOnSunday ? 1 : 0)) % WEEK.length
  const count = Math.ceil((lead + daysBetween(month, addMonths(month, 1))) / WEEK.length)
  return Array.from({ length: count }, (_, index) => addDays(month, index * WEEK.length - lead))
}

/** A month at a time, with taken days crossed out. Two taps choose a range. */
export const RangeCalendar = ({ value, onChange, ...availability }: RangeCalendarProps) => {
  const t = useTexts(listingDetailTexts)
  const styles = useStyles()
  const { locale, day: writeDay } = useFormat()
  const { today, taken } = availability
  const { startDate = '', endDate = startDate } = value
  const [month, setMonth] = useState(monthOf(startDate || today))
  const weeks = weeksOf(month, locale)

  const cell = (day: string) => {
    if (monthOf(day) !== month) {
      return <View key={day} style={styles.cell} />
    }
    const next = pickDay(value, day, availability)
    const isEnd = day === startDate || day === endDate
    const isWithin = startDate < day && day < endDate
    const isTaken = day >= today && !isEnd && isDayTaken(day, taken)
    const name = writeDay(day, 'long')
    return (
      <Touchable
        key={day}
        role="checkbox"
        aria-label={isTaken ? t('takenDay', { day: name }) : name}
        aria-checked={isEnd || isWithin}
        disabled={!next}
        onPress={() => next && onChange(next)}
        style={[styles.cell, isTaken && styles.takenCell, isWithin && styles.within, isEnd && styles.end]}
      >
        <Text maxFontSizeMultiplier={1.4} style={[day === today && styles.today, isTaken && styles.taken, isEnd && styles.onEnd]}>
          {Number(day.slice(8))}
        </Text>
      </Touchable>
    )
  }

  return (
    <View>
      <View style={styles.row}>
        <IconButton
          repeats
          icon="chevron-left"
          label={t('previousMonth')}
          disabled={month <= today}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Text variant="strong" center aria-live="polite" style={styles.grow}>{writeDay(month, 'month')}</Text>
        <IconButton repeats icon="chevron-right" label={t('nextMonth')} onPress={() => setMonth(addMonths(month, 1))} />
      </View>
      <View aria-hidden style={[styles.row, styles.weekdays]}>
        {WEEK.map((index) => (
          <Text key={index} variant="caption" color="muted" maxFontSizeMultiplier={1.3} center style={styles.grow}>
            {writeDay(addDays(weeks[0] ?? month, index), 'weekday')}
          </Text>
        ))}
      </View>
      {weeks.map((first) => <View key={first} style={styles.row}>{WEEK.map((index) => cell(addDays(first, index)))}</View>)}
    </View>
  )
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  weekdays: { paddingVertical: space.xs },
  grow: { flex: 1 },
  cell: { flex: 1, minWidth: 0, alignItems: 'center', justifyContent: 'center' },
  takenCell: { backgroundColor: colors.placeholder },
  within: { backgroundColor: colors.tones.active.fill },
  end: { borderRadius: radius.control, backgroundColor: colors.primary },
  onEnd: { color: colors.onPrimary, fontWeight: '700' },
  today: { color: colors.primary, fontWeight: '700' },
  taken: { textDecorationLine: 'line-through' },
}))
