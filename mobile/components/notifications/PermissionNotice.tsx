import { Notice } from '@/components/ui'
import { useAction } from '@/hooks/useAction'
import { useTexts } from '@/hooks/useTexts'
import { permissionTexts } from '@/lang/notifications'
import { openSettings } from '@/platform/settings'
import { turnOnNotifications, usePermission } from '@/stores/notifications/permission'

interface PermissionNoticeProps {
  /** Says nothing to someone who has already answered. */
  offerOnly?: boolean
}

/** Offers notifications, or says how to turn them on after a refusal. */
export const PermissionNotice = ({ offerOnly }: PermissionNoticeProps) => {
  const t = useTexts(permissionTexts)
  const { permission } = usePermission()
  const turnOn = useAction(turnOnNotifications)

  if (permission === 'unasked') {
    return <Notice icon="notifications-none" message={t('why')} action={{ label: t('turnOn'), onPress: () => turnOn.run() }} />
  }
  if (offerOnly || !permission || permission === 'granted') {
    return null
  }
  const denied = openSettings ? 'deniedPhone' : 'deniedBrowser'
  return (
    <Notice
      tone="waiting"
      icon="notifications-off"
      title={t('offTitle')}
      message={t(permission === 'denied' ? denied : 'unsupported')}
      action={openSettings && { label: t('openSettings'), onPress: openSettings }}
    />
  )
}
