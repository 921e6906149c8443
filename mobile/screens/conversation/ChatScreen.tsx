import { useEffect, useRef } from 'react'
import { FlatList, StyleSheet, View } from 'react-native'
import { supportedUserId } from '@slr/contract'
import { ReportAndBlock } from '@/components/badges'
import { Bubble } from '@/components/conversation/Bubble'
import { Composer } from '@/components/conversation/Composer'
import { Button, EmptyState, HeaderButton, Pending, Row, Screen } from '@/components/ui'
import { isWaiting, useChat, type ChatLine } from '@/hooks/useChat'
import { useFormat } from '@/hooks/useFormat'
import { useTexts } from '@/hooks/useTexts'
import { conversationTexts } from '@/lang/conversation'
import { listingDetailTexts } from '@/lang/listingDetail'
import type { ScreenProps } from '@/navigation/types'
import { column, space } from '@/theme'

const ChatScreen = ({ navigation, route: { params: { threadId } } }: ScreenProps<'Chat'>) => {
  const t = useTexts(conversationTexts)
  const format = useFormat()
  const { pages, lines, firstUnread, other, open, dealKind, listing, movedTo } = useChat(threadId)
  const intro = useTexts(listingDetailTexts)('askIntro')
  useEffect(() => void (movedTo && navigation.setParams({ threadId: movedTo })), [navigation, movedTo])
  const list = useRef<FlatList<ChatLine>>(null)
  const isSupport = supportedUserId(threadId) !== undefined
  const title = other ? format.person(other) : t(isSupport ? 'support' : 'chat')
  const showDeal = () => navigation.navigate(dealKind === 'loan' ? 'Loan' : 'Rental', { id: threadId }, { pop: true })
  const actions = (
    <>
      {dealKind && <HeaderButton icon="info-outline" label={t(`open_${dealKind}`)} onPress={showDeal} />}
      {other && !other.deleted && <ReportAndBlock person={other} listingId={listing?.ownerId === other.id ? listing.id : undefined} />}
    </>
  )
  const composer = (
    <Composer key={threadId} threadId={threadId} open={open} onSend={() => list.current?.scrollToOffset({ offset: 0, animated: false })} />
  )

  const dayOf = (line?: ChatLine) => (line && !isWaiting(line) ? format.dayOf(line.sentAt) : undefined)
  const headingOf = (line: ChatLine, earlier?: ChatLine) =>
    [dayOf(line) !== dayOf(earlier) && dayOf(line), !isWaiting(line) && line.number === firstUnread && t('newMessages')]
      .filter(Boolean)
      .join(' · ')

  return (
    <Screen title={title} scroll={false} actions={actions} footer={composer}>
      {listing && (
        <View style={styles.about}>
          <Row icon="storefront" title={listing.title} onPress={() => navigation.navigate('Listing', { id: listing.id })} />
        </View>
      )}
      {lines.length > 0 && (
        <FlatList
          ref={list}
          inverted
          tabIndex={0}
          data={lines}
          keyExtractor={(line) => (isWaiting(line) ? line.clientId : line.id)}
          renderItem={({ item, index }) => <Bubble line={item} otherName={title} heading={headingOf(item, lines[index + 1])} />}
          ListFooterComponent={
            pages.hasMore ? (
              <Button needsServer="toRead" variant="text" label={t('earlierMessages')} busy={pages.loadingMore} onPress={pages.loadMore} />
            ) : null
          }
          onEndReached={pages.hasMore && !pages.error ? pages.loadMore : undefined}
          initialNumToRender={15}
          windowSize={7}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
        />
      )}
      {lines.length === 0 && (
        <View style={styles.list}>
          {pages.items ? (
            <EmptyState
              icon="chat-bubble-outline"
              title={t('noMessages')}
              message={listing ? intro : t(isSupport ? 'supportIntro' : 'chatIntro')}
            />
          ) : (
            <Pending query={pages} />
          )}
        </View>
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  about: { ...column, paddingHorizontal: space.md },
  list: { ...column, flexGrow: 1, gap: space.xs, padding: space.md },
})

export default ChatScreen
