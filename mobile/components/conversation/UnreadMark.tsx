import { View } from 'react-native'
import { Pill } from '@/components/ui'
import { useTexts } from '@/hooks/useTexts'
import { useUnread } from '@/hooks/useUnread'
import { conversationTexts } from '@/lang/conversation'

interface UnreadMarkProps {
  threadId: string
}

/** A count of a chat's unread messages, or nothing. */
export const UnreadMark = ({ threadId }: UnreadMarkProps) => {
  const t = useTexts(conversationTexts)
  const count = useUnread(threadId)
  return count > 0 && (
    <View accessible role="img" aria-label={t('unread', { count })}>
      <Pill tone="active" icon="chat-bubble" label={t('newCount', { count })} />
    </View>
  )
}
