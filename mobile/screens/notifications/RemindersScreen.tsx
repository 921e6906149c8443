import { planLimits } from '@slr/rules'
import { ReminderTiming } from '@/components/notifications/ReminderTiming'
import { Button, Card, EmptyState, Inline, PagedList, Screen, Text } from '@/components/ui'
import { useFormat } from '@/hooks/useFormat'
import { useUpcomingReminders } from '@/hooks/useNotifications'
import { useTexts } from '@/hooks/useTexts'
import { useUser } from '@/hooks/useUser'
import { reminderTexts } from '@/lang/notifications'
import { openDeal, openUpgrade } from '@/navigation/navigate'

const RemindersScreen = () => {
  const t = useTexts(reminderTexts)
  const format = useFormat()
  const allowed = planLimits[useUser().plan].reminderManagement
  const reminders = useUpcomingReminders(allowed)

  if (!allowed) {
    return (
      <Screen title={t('title')}>
        <EmptyState icon="alarm" title={t('proTitle')} message={t('proHint')}>
          <Button label={t('seePro')} onPress={() => openUpgrade({ kind: 'reminderManagement' })} />
        </EmptyState>
      </Screen>
    )
  }
  const header = (
    <>
      <ReminderTiming />
      <Text variant="strong" role="heading" aria-level={2}>{t('upcoming')}</Text>
    </>
  )
  return (
    <Screen title={t('title')} scroll={false}>
      <PagedList
        pages={reminders}
        header={header}
        empty={<EmptyState icon="alarm-off" title={t('empty')} message={t('emptyHint')} />}
        renderItem={({ kind, refId, dealName, at, amountMinor, currency, title }) => (
          <Card onPress={() => openDeal(kind, refId)}>
            <Inline spread>
              <Text variant="label" color="primary">{format.instant(at)}</Text>
              {amountMinor > 0 && <Text variant="strong">{format.money(amountMinor, currency)}</Text>}
            </Inline>
            <Text variant="strong" numberOfLines={2}>{dealName}</Text>
            <Text>{title}</Text>
          </Card>
        )}
      />
    </Screen>
  )
}

export default RemindersScreen
