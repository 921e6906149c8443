import type { ReactNode } from 'react'
import { View } from 'react-native'
import type { PrivateItem } from '@slr/contract'
import { debtBalance, nextAmountOf } from '@slr/rules'
import { Card, Icon, Inline, Text, Touchable, type IconName } from '@/components/ui'
import { useFormat } from '@/hooks/useFormat'
import { useTexts } from '@/hooks/useTexts'
import { trackerTexts } from '@/lang/tracker'
import { navigationRef } from '@/navigation/navigate'
import { makeStyles, radius, space, useTheme } from '@/theme'

interface ItemRowProps {
  item: PrivateItem
  today: string
  /** The button at the end of the row. */
  children: ReactNode
}

const ICONS: Record<PrivateItem['category'], IconName> = {
  bill: 'receipt-long',
  subscription: 'autorenew',
  debt: 'handshake',
  other: 'label-outline',
}

const dueState = ({ done, nextDue }: PrivateItem, today: string) => {
  if (done) {
    return { words: 'wasDue', tone: undefined } as const
  }
  if (nextDue < today) {
    return { words: 'overdue', tone: 'bad' } as const
  }
  return nextDue === today ? { words: 'dueToday', tone: 'waiting' } as const : { words: 'due', tone: undefined } as const
}

/** One private item. A tap opens a debt's log, and anything else for editing. */
export const ItemRow = ({ item, today, children }: ItemRowProps) => {
  const t = useTexts(trackerTexts)
  const format = useFormat()
  const styles = useStyles()
  const { tones } = useTheme().colors
  const { id, title, person, currency, direction, category, schedule, nextDue, totalMinor, done } = item
  const { words, tone } = dueState(item, today)
  const incoming = direction === 'owed_to_me'
  const leftMinor = totalMinor && !done && debtBalance(item)
  const facts = [person ?? t(category), t(schedule), t(direction), leftMinor && t('left', { amount: format.money(leftMinor, currency) })]
  const disc = tones[incoming ? 'good' : 'active']

  return (
    <Card flush style={styles.card}>
      <Touchable onPress={() => navigationRef.navigate(category === 'debt' ? 'TrackerDebt' : 'TrackerItem', { id })} style={styles.main}>
        <View style={[styles.disc, { backgroundColor: disc.fill }]}>
          <Icon name={ICONS[category]} size={22} color={disc.text} />
        </View>
        <View style={styles.words}>
          <Inline spread style={styles.top}>
            <Text variant="strong" numberOfLines={2} style={styles.title}>{title}</Text>
            <Text variant="strong" color={incoming ? 'success' : 'text'}>{format.money(nextAmountOf(item), currency)}</Text>
          </Inline>
          <Text variant={tone ? 'label' : 'small'} tone={tone}>{t(words, { date: format.day(nextDue) })}</Text>
          <Text variant="caption" color="muted">{facts.filter(Boolean).join(' · ')}</Text>
        </View>
      </Touchable>
      {!!children && <View style={styles.end}>{children}</View>}
    </Card>
  )
}

const useStyles = makeStyles((colors) => ({
  card: { flexDirection: 'row' },
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  disc: { padding: space.sm, borderRadius: radius.round },
  words: { flex: 1, gap: 2 },
  top: { rowGap: 0 },
  title: { flexShrink: 1 },
  end: { justifyContent: 'center', paddingHorizontal: space.xs, borderLeftWidth: 1, borderLeftColor: colors.border },
}))
