import { useNavigation } from '@react-navigation/native'
import { HeaderButton } from '@/components/ui'
import { useTexts } from '@/hooks/useTexts'
import { useUnread } from '@/hooks/useUnread'
import { conversationTexts } from '@/lang/conversation'

interface ChatShortcutProps {
  threadId: string
}

/** Opens a deal's chat from the header, since its row can lie under a long schedule. */
export const ChatShortcut = ({ threadId }: ChatShortcutProps) => {
  const t = useTexts(conversationTexts)
  const navigation = useNavigation()
  const count = useUnread(threadId)
  const label = count > 0 ? `${t('openConversation')}, ${t('newCount', { count })}` : t('openConversation')
  return <HeaderButton icon="chat-bubble-outline" label={label} count={count} onPress={() => navigation.navigate('Chat', { threadId })} />
}
