import { notificationApi } from '@slr/contract'
import { NotificationRow } from '@/components/notifications/NotificationRow'
import { EmptyState, HeaderButton, PagedList, Screen } from '@/components/ui'
import { useMarkRead, useNotificationHistory, useUnreadCount } from '@/hooks/useNotifications'
import { useTexts } from '@/hooks/useTexts'
import { historyTexts, settingTexts } from '@/lang/notifications'
import type { ScreenProps } from '@/navigation/types'

const NewsScreen = ({ navigation }: ScreenProps<'Notifications'>) => {
  const t = useTexts(historyTexts)
  const settings = useTexts(settingTexts)
  const history = useNotificationHistory()
  const unread = useUnreadCount()
  const mark = useMarkRead()
  const actions = (
    <>
      {unread > 0 && (
        <HeaderButton needsServer={notificationApi.markRead} icon="done-all" label={t('readAll')} onPress={() => mark.run({})} />
      )}
      <HeaderButton icon="settings" label={settings('title')} onPress={() => navigation.navigate('NotificationSettings')} />
    </>
  )
  return (
    <Screen title={t('title')} scroll={false} actions={actions}>
      <PagedList
        pages={history}
        renderItem={(item) => <NotificationRow item={item} />}
        empty={<EmptyState icon="notifications-none" title={t('empty')} message={t('emptyHint')} />}
      />
    </Screen>
  )
}

export default NewsScreen
