import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import type { InboxItem } from '@slr/contract'
import { UnreadMark } from '@/components/conversation/UnreadMark'
import { Card, Icon, Initials, Inline, Text } from '@/components/ui'
import { useFormat } from '@/hooks/useFormat'
import { useTexts } from '@/hooks/useTexts'
import { inboxTexts } from '@/lang/inbox'
import { openDeal } from '@/navigation/navigate'
import { space } from '@/theme'

interface InboxCardProps {
  item: InboxItem
}

/** One thing to do: what, for whom, how much and since when. */
export const InboxCard = memo(({ item: { kind, refId, turn, other, title, amountMinor, currency, since } }: InboxCardProps) => {
  const t = useTexts(inboxTexts)
  const format = useFormat()
  return (
    <Card onPress={() => openDeal(kind, refId)} style={styles.card}>
      <Initials person={other} size={44} />
      <View style={styles.words}>
        <Text variant="strong">{t(turn)}</Text>
        <Text variant="small" color="muted" numberOfLines={2}>{[format.person(other), title].filter(Boolean).join(' · ')}</Text>
        <Inline spread style={styles.foot}>
          <Text variant="strong" color="primary">{format.money(amountMinor, currency)}</Text>
          <UnreadMark threadId={refId} />
          <Text variant="caption" color="muted">{format.ago(since)}</Text>
        </Inline>
      </View>
      <Icon name="chevron-right" />
    </Card>
  )
})

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md, paddingRight: space.xs },
  words: { flex: 1, gap: 2 },
  foot: { rowGap: 0 },
})
