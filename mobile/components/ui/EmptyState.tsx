import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { radius, space, useTheme, type Tone } from '@/theme'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'

interface EmptyStateProps {
  icon: IconName
  title: string
  message?: string
  tone?: Tone
  /** What to do next. */
  children?: ReactNode
}

export const EmptyState = ({ icon, title, message, tone = 'active', children }: EmptyStateProps) => {
  const { text, fill } = useTheme().colors.tones[tone]
  return (
    <View style={styles.empty}>
      <View style={[styles.disc, { backgroundColor: fill }]}>
        <Icon name={icon} size={40} color={text} />
      </View>
      <Text variant="title" center>{title}</Text>
      {!!message && <Text color="muted" center>{message}</Text>}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  )
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, justifyContent: 'center', gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.xxl },
  disc: { alignSelf: 'center', padding: 22, marginBottom: space.sm, borderRadius: radius.round },
  actions: { gap: space.gap, marginTop: space.lg },
})
