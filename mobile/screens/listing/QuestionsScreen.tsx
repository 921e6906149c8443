import type { Question } from '@slr/contract'
import { WaitingCard } from '@/components/inbox/WaitingCard'
import { EmptyState, PagedList, Pill, Screen, Text } from '@/components/ui'
import { useQuestions } from '@/hooks/listing/useQuestions'
import { useFormat } from '@/hooks/useFormat'
import { useTexts } from '@/hooks/useTexts'
import { listingDetailTexts } from '@/lang/listingDetail'
import type { ScreenProps } from '@/navigation/types'

const QuestionsScreen = ({ navigation }: ScreenProps<'Questions'>) => {
  const t = useTexts(listingDetailTexts)
  const { person } = useFormat()
  const card = ({ id, listing, other, unread, lastMessageAt }: Question) => (
    <WaitingCard
      person={other}
      title={person(other)}
      about={[listing.title]}
      since={lastMessageAt}
      onPress={() => navigation.navigate('Chat', { threadId: id })}
    >
      {unread > 0
        ? <Pill tone="waiting" label={t('unread', { count: unread })} />
        : <Text variant="small" color="muted">{t(listing.ownerId === other.id ? 'youAsked' : 'askedYou')}</Text>}
    </WaitingCard>
  )
  return (
    <Screen title={t('questions')} scroll={false}>
      <PagedList
        pages={useQuestions()}
        renderItem={card}
        empty={<EmptyState icon="chat-bubble-outline" title={t('noQuestions')} message={t('noQuestionsHint')} />}
      />
    </Screen>
  )
}

export default QuestionsScreen
