import { StyleSheet } from 'react-native'
import { notificationApi } from '@slr/contract'
import { Checkbox } from '@/components/form'
import { Inline, Section, Text } from '@/components/ui'
import { useNotificationSettings } from '@/hooks/useNotifications'
import { useTexts } from '@/hooks/useTexts'
import { reminderTexts } from '@/lang/notifications'
import { useOnline } from '@/stores/network'
import { TimeSelect } from './TimeSelect'

const LEAD_DAYS = [1, 2, 3, 5, 7, 14]

/** A Pro's own days and time for reminders. */
export const ReminderTiming = () => {
  const t = useTexts(reminderTexts)
  const online = useOnline()
  const { query, change } = useNotificationSettings()
  const timing = query.data?.reminderTiming
  if (!timing) {
    return null
  }
  const setLead = (days: number, on: boolean) =>
    change({ reminderTiming: { ...timing, leadDays: [...timing.leadDays.filter((other) => other !== days), ...on ? [days] : []] } })

  return (
    <Section title={t('timing')} icon="schedule">
      <Text variant="small" color="muted">{t('leadDays')}</Text>
      <Inline role="group" aria-label={t('leadDays')}>
        {[...new Set([...LEAD_DAYS, ...timing.leadDays])].map((days) => (
          <Checkbox
            key={days}
            needsServer={notificationApi.changeSettings}
            style={styles.day}
            label={t('leadDay', { count: days })}
            value={timing.leadDays.includes(days)}
            onChange={(on) => setLead(days, on)}
          />
        ))}
      </Inline>
      <TimeSelect
        label={t('time')}
        disabled={!online}
        value={timing.time}
        onChange={(time) => change({ reminderTiming: { ...timing, time } })}
      />
      <Text variant="small" color="muted">
        {t('timingHint')}
      </Text>
    </Section>
  )
}

const styles = StyleSheet.create({
  day: { flexBasis: 100, flexGrow: 1 },
})
