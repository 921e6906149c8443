import { notificationApi, type DealKind } from '@slr/contract'
import { Switch } from '@/components/form'
import { Section } from '@/components/ui'
import { useNotificationSettings, useRecurringOverdue } from '@/hooks/useNotifications'
import { useTexts } from '@/hooks/useTexts'
import { reminderTexts } from '@/lang/notifications'
import { PermissionNotice } from './PermissionNotice'

interface DealRemindersProps {
  kind: DealKind
  refId: string
  /** The daily overdue reminder's state, for the lender of a live loan only. */
  overdue?: boolean
}

export const DealReminders = ({ kind, refId, overdue }: DealRemindersProps) => {
  const t = useTexts(reminderTexts)
  const { query: { data: settings }, mute } = useNotificationSettings()
  const recurring = useRecurringOverdue(refId)
  return (
    <Section title={t('title')} icon="notifications-none">
      <PermissionNotice offerOnly />
      {overdue !== undefined && (
        <Switch needsServer label={t('overdue')} helper={t('overdueHint')} value={overdue} onChange={recurring.run} />
      )}
      <Switch
        needsServer={notificationApi.mute}
        label={t(`mute_${kind}`)}
        helper={t('muteHint')}
        disabled={!settings}
        value={settings?.mutedRefIds.includes(refId) ?? false}
        onChange={(muted) => mute(refId, muted)}
      />
    </Section>
  )
}
