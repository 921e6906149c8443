import { ChatCard } from '@/components/inbox/ChatCard'
import { InboxCard } from '@/components/inbox/InboxCard'
import { NotificationBell } from '@/components/notifications/NotificationBell'
import { EmptyState, PagedList, Screen } from '@/components/ui'
import { useInbox } from '@/hooks/useInbox'
import { useTexts } from '@/hooks/useTexts'
import { inboxTexts } from '@/lang/inbox'
import { tabTexts } from '@/lang/navigation'

const InboxScreen = () => {
  const t = useTexts(inboxTexts)
  const tabs = useTexts(tabTexts)
  const inbox = useInbox()
  return (
    <Screen title={tabs('Inbox')} scroll={false} actions={<NotificationBell />}>
      <PagedList
        pages={inbox}
        renderItem={(line) => ('chat' in line ? <ChatCard chat={line.chat} /> : <InboxCard item={line} />)}
        empty={<EmptyState icon="task-alt" title={t('empty')} message={t('emptyHint')} />}
      />
    </Screen>
  )
}

export default InboxScreen
