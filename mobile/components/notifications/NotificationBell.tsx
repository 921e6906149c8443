import { useNavigation } from '@react-navigation/native'
import { HeaderButton } from '@/components/ui'
import { useUnreadCount } from '@/hooks/useNotifications'
import { useTexts } from '@/hooks/useTexts'
import { historyTexts } from '@/lang/notifications'

/** A header's way to the history, with the unread count. */
export const NotificationBell = () => {
  const t = useTexts(historyTexts)
  const navigation = useNavigation()
  const count = useUnreadCount()
  return (
    <HeaderButton icon="notifications" count={count} label={t('bell', { count })} onPress={() => navigation.navigate('Notifications')} />
  )
}
