import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import type { DealEvent, DealKind, Message, Profile } from '@slr/contract'
import { historyTexts, rentalLineOf } from '@slr/lang'
import { Attachments } from '@/components/attachments'
import { Pending, Placeholders, RowWindow, Section, Text, Touchable } from '@/components/ui'
import { useEvents } from '@/hooks/useEvents'
import { useFormat } from '@/hooks/useFormat'
import { useLastMessage } from '@/hooks/useMessages'
import { useTexts } from '@/hooks/useTexts'
import { commonTexts } from '@/lang/common'
import { conversationTexts } from '@/lang/conversation'
import { makeStyles, radius, space } from '@/theme'

type Party = Pick<Profile, 'id' | 'username'> | null | undefined

interface TimelineProps {
  kind: DealKind
  id: string
  /** Both parties, to name who did what. */
  people: Party[]
  /** Lines that follow from the calendar and are never stored, such as late fees. */
  derived?: { at: string, day: string, text: string }[]
}

interface EventWordsProps {
  kind: DealKind
  event: DealEvent
  people: Party[]
}

interface ChatWordsProps {
  last: Message
  people: Party[]
}

const FIRST_SHOWN = 24

const partyOf = (people: Party[], id: string | null) => people.find((person) => person?.id === id) ?? { username: '' }

const EventWords = ({ kind, event: { type, actorId, at, data }, people }: EventWordsProps) => {
  const history = useTexts(historyTexts)
  const format = useFormat()
  const styles = useStyles()
  const line = history(kind === 'rental' ? rentalLineOf(type) : type, {
    actor: format.person(partyOf(people, actorId)),
    amount: data.amountMinor !== undefined && data.currency ? format.money(data.amountMinor, data.currency) : '',
    date: data.date ? format.day(data.date) : '',
    number: (data.index ?? 0) + 1,
    version: data.termsVersion ?? '',
    note: data.note ?? '',
  })
  return (
    <>
      <Text variant="small">{line}</Text>
      {!!data.note && !line.includes(data.note) && <Text variant="small" color="muted" style={styles.note}>{data.note}</Text>}
      <Text variant="caption" color="muted">{format.instant(at)}</Text>
      <Attachments items={data.proofIds?.map((proofId) => ({ id: proofId })) ?? []} size={56} />
    </>
  )
}

/** The whole chat is one line, at the time of its last message, so that talk never buries the steps. */
const ChatWords = ({ last: { threadId, number, senderId, sentAt }, people }: ChatWordsProps) => {
  const t = useTexts(conversationTexts)
  const format = useFormat()
  const navigation = useNavigation()
  return (
    <Touchable onPress={() => navigation.navigate('Chat', { threadId })}>
      <Text variant="small" color="primary">{t('summary', { count: number, name: format.person(partyOf(people, senderId)) })}</Text>
      <Text variant="caption" color="muted">{format.instant(sentAt)}</Text>
    </Touchable>
  )
}

const Entry = ({ last, children }: { last: boolean, children: ReactNode }) => {
  const styles = useStyles()
  return (
    <View role="listitem" style={styles.entry}>
      <View style={styles.rail}>
        <View style={styles.dot} />
        {!last && <View style={styles.thread} />}
      </View>
      <View style={[styles.words, !last && styles.spaced]}>{children}</View>
    </View>
  )
}

/** A loan's or rental's shared history, newest first. */
export const Timeline = ({ kind, id, people, derived = [] }: TimelineProps) => {
  const t = useTexts(commonTexts)
  const format = useFormat()
  const events = useEvents(kind, id)
  const last = useLastMessage(id)
  const { items } = events
  const shownFrom = (events.hasMore && items?.[items.length - 1]?.at) || ''
  const entries = items && [
    ...items.map((event) => ({ key: event.id, at: event.at, words: <EventWords kind={kind} event={event} people={people} /> })),
    ...last && last.sentAt >= shownFrom ? [{ key: 'chat', at: last.sentAt, words: <ChatWords last={last} people={people} /> }] : [],
    ...derived.filter(({ at }) => at >= shownFrom).map(({ at, day, text }) => ({
      key: text,
      at,
      words: <><Text variant="small">{text}</Text><Text variant="caption" color="muted">{format.day(day)}</Text></>,
    })),
  ].sort((a, b) => Date.parse(b.at) - Date.parse(a.at))
  return (
    <Section title={t('history')} icon="history">
      {entries
        ? (
            <RowWindow
              role="list"
              aria-label={t('history')}
              rows={entries}
              first={FIRST_SHOWN}
              pages={events}
              renderRow={({ key, words }, { isLast }) => <Entry key={key} last={isLast}>{words}</Entry>}
            />
          )
        : <Pending query={events} placeholder={<Placeholders count={1} />} />}
    </Section>
  )
}

const useStyles = makeStyles((colors) => ({
  entry: { flexDirection: 'row', gap: space.sm },
  rail: { width: 22, alignItems: 'center' },
  dot: { width: 10, height: 10, marginTop: 5, borderRadius: radius.round, backgroundColor: colors.primary },
  thread: { flex: 1, width: 2, marginTop: space.xs, backgroundColor: colors.border },
  words: { flex: 1, gap: 2 },
  spaced: { paddingBottom: space.md },
  note: { fontStyle: 'italic' },
}))
