import type { ReactNode } from 'react'
import { View } from 'react-native'
import { makeStyles, radius, space, useTheme } from '@/theme'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'

interface EmptyStateProps {
  icon: IconName
  title: string
  message?: string
  /** What to do next. */
  children?: ReactNode
}

export const EmptyState = ({ icon, title, message, children }: EmptyStateProps) => {
  const styles = useStyles()
  const { colors } = useTheme()
  return (
    <View style={styles.empty}>
      <View style={styles.disc}>
        <Icon name={icon} size={40} color={colors.tones.active.text} />
      </View>
      <Text variant="title" center>{title}</Text>
      {!!message && <Text color="muted" center>{message}</Text>}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  )
}

const useStyles = makeStyles((colors) => ({
  empty: { flexGrow: 1, justifyContent: 'center', gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.xxl },
  disc: { alignSelf: 'center', padding: 22, marginBottom: space.sm, borderRadius: radius.round, backgroundColor: colors.tones.active.fill },
  actions: { gap: space.gap, marginTop: space.lg },
}))
