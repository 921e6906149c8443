import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { space, useTheme } from '@/theme'
import { Card } from './Card'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'

interface SectionProps {
  title: string
  icon?: IconName
  /** Stands at the end of the title line. */
  action?: ReactNode
  children: ReactNode
}

/** A bordered part of a long screen or form. */
export const Section = ({ title, icon, action, children }: SectionProps) => {
  const { colors } = useTheme()
  return (
    <Card style={styles.section}>
      <View style={styles.head}>
        {icon && <Icon name={icon} size={22} color={colors.primary} />}
        <Text variant="strong" role="heading" aria-level={2} style={styles.title}>{title}</Text>
        {action}
      </View>
      {children}
    </Card>
  )
}

const styles = StyleSheet.create({
  section: { gap: space.md },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
})
