import { useNavigation } from '@react-navigation/native'
import { memo } from 'react'
import type { UnreadChat } from '@slr/contract'
import { Text } from '@/components/ui'
import { useFormat } from '@/hooks/useFormat'
import { useTexts } from '@/hooks/useTexts'
import { conversationTexts } from '@/lang/conversation'
import { inboxTexts } from '@/lang/inbox'
import { WaitingCard } from './WaitingCard'

interface ChatCardProps {
  chat: UnreadChat
}

/** A chat that has unread messages: how many, from whom, about what, and its last words. */
export const ChatCard = memo(({ chat: { id, unread, last, deal, question } }: ChatCardProps) => {
  const t = useTexts(inboxTexts)
  const conversation = useTexts(conversationTexts)
  const format = useFormat()
  const navigation = useNavigation()
  const other = (deal ?? question)?.other
  const subject = deal ? deal.title ?? t('loanOf', { amount: format.money(deal.amountMinor, deal.currency) }) : question?.listing.title
  const about = other ? [format.person(other), subject] : [conversation('support')]
  return (
    <WaitingCard
      person={other ?? { username: null, displayName: conversation('support') }}
      title={t('readMessages', { count: unread })}
      about={about}
      since={last.sentAt}
      onPress={() => navigation.navigate('Chat', { threadId: id })}
    >
      <Text variant="small" numberOfLines={1}>{last.text || conversation('photo')}</Text>
    </WaitingCard>
  )
})
