import type { ComponentProps, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Card, Icon, Initials, Text } from '@/components/ui'
import { useFormat } from '@/hooks/useFormat'
import { space } from '@/theme'

interface WaitingCardProps {
  person: ComponentProps<typeof Initials>['person']
  title: string
  about: (string | undefined)[]
  since: string
  onPress: () => unknown
  /** Stands beside the time. */
  children: ReactNode
}

/** The frame of every line of the Inbox. */
export const WaitingCard = ({ person, title, about, since, onPress, children }: WaitingCardProps) => {
  const format = useFormat()
  return (
    <Card onPress={onPress} style={styles.card}>
      <Initials person={person} size={44} />
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        <Text variant="small" color="muted" numberOfLines={2}>{about.filter(Boolean).join(' · ')}</Text>
        <View style={styles.foot}>
          <View style={styles.gist}>{children}</View>
          <Text variant="caption" color="muted">{format.ago(since)}</Text>
        </View>
      </View>
      <Icon name="chevron-right" />
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md, paddingRight: space.xs },
  words: { flex: 1, gap: 2 },
  foot: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  gist: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
})
