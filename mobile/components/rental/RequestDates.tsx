import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import type { Listing } from '@slr/contract'
import { rentalTermTexts } from '@slr/lang'
import type { Availability } from '@slr/rules'
import { DateField } from '@/components/form'
import { RangeCalendar } from '@/components/listing/RangeCalendar'
import { Section, Text } from '@/components/ui'
import { useRequestDates, type RequestForm } from '@/hooks/useRentalRequest'
import { useTexts } from '@/hooks/useTexts'
import { rentalTexts } from '@/lang/rental'
import { space } from '@/theme'
import { Quote } from './Quote'

interface RequestDatesProps {
  form: RequestForm
  listing: Listing
  calendar?: Availability
}

/** A request's dates and their price, with a calendar where some days are taken. */
export const RequestDates = memo(({ form, listing, calendar }: RequestDatesProps) => {
  const t = useTexts(rentalTexts)
  const term = useTexts(rentalTermTexts)
  const { dates, pickDates } = useRequestDates(form)
  const { startDate, endDate } = dates
  return (
    <Section title={t('dates')} icon="event">
      <View style={styles.dates}>
        <DateField form={form} name="startDate" label={term('firstDay')} min={calendar?.today} style={styles.date} />
        <DateField form={form} name="endDate" label={term('returnDay')} min={startDate ?? calendar?.today} style={styles.date} />
      </View>
      {!!calendar?.taken.length && <RangeCalendar key={startDate?.slice(0, 7)} {...calendar} value={dates} onChange={pickDates} />}
      <Text variant="small" color="muted">{t('datesHint')}</Text>
      {startDate && endDate && startDate <= endDate && <Quote terms={listing} dates={{ startDate, endDate }} />}
    </Section>
  )
})

const styles = StyleSheet.create({
  dates: { flexDirection: 'row', flexWrap: 'wrap', gap: space.gap },
  date: { flexGrow: 1, flexBasis: 150 },
})
