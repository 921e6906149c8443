import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { format } from 'date-fns/format'
import { parseISO } from 'date-fns/parseISO'
import { useState } from 'react'
import { Keyboard, Platform, StyleSheet } from 'react-native'
import { Dialog } from '@/components/ui/Dialog'
import { useFormat } from '@/hooks/useFormat'
import { useTexts } from '@/hooks/useTexts'
import { commonTexts } from '@/lang/common'
import { useTheme } from '@/theme'
import type { FieldLook } from './Outline'
import { PickerBox } from './PickerBox'

export interface DateInputProps extends FieldLook {
  /** Days are YYYY-MM-DD. */
  value: string | undefined
  onChange: (day: string) => void
  min?: string
  max?: string
}

const dateOf = (day?: string) => (day ? parseISO(day) : undefined)

const dayOf = (date: Date) => format(date, 'yyyy-MM-dd')

const nearestAllowed = (day: string, min?: string, max?: string) => {
  const raised = min && day < min ? min : day
  return max && raised > max ? max : raised
}

/** A calendar day, chosen with the platform's own picker. */
export const DateInput = ({ value, onChange, min, max, ...look }: DateInputProps) => {
  const t = useTexts(commonTexts)
  const { day, locale } = useFormat()
  const { dark, colors } = useTheme()
  // iOS reports every turn of the month and year wheels, so its choice waits for Done.
  const [draft, setDraft] = useState<Date>()
  // The picker throws where its limits cross, as they can while a form is half filled.
  const limits = { minimumDate: dateOf(min && max && min > max ? undefined : min), maximumDate: dateOf(max) }

  const choose = (date: Date) => {
    setDraft(undefined)
    onChange(dayOf(date))
  }

  const open = () => {
    Keyboard.dismiss()
    // iOS shows the nearest allowed day without reporting it, so Done would otherwise give one that is not shown.
    const start = parseISO(nearestAllowed(value || dayOf(new Date()), min, max))
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({ ...limits, mode: 'date', value: start, onValueChange: (_, date) => choose(date) })
    } else {
      setDraft(start)
    }
  }

  return (
    <>
      <PickerBox {...look} icon="event" shown={value ? day(value) : undefined} onPress={open} />
      {draft && (
        <Dialog title={look.label} onClose={() => setDraft(undefined)} action={{ label: t('done'), onPress: () => choose(draft) }}>
          <DateTimePicker
            {...limits}
            mode="date"
            display="inline"
            value={draft}
            locale={locale}
            accentColor={colors.primary}
            themeVariant={dark ? 'dark' : 'light'}
            onValueChange={(_, date) => setDraft(date)}
            style={styles.calendar}
          />
        </Dialog>
      )}
    </>
  )
}

// The calendar sets its own width, which on a small iPhone is more than the dialog's padding leaves.
const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } })
