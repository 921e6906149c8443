import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useBarred, type NeedsServer } from '@/hooks/useBarred'
import { space, useTheme } from '@/theme'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

interface RowProps {
  title: string
  detail?: string
  icon?: IconName
  left?: ReactNode
  right?: ReactNode
  onPress?: () => unknown
  danger?: boolean
  needsServer?: NeedsServer
}

/** One line of a menu or list. With `onPress` it is a button and shows a chevron. */
export const Row = ({ title, detail, icon, left, right, onPress, danger, needsServer }: RowProps) => {
  const { colors } = useTheme()
  const barred = useBarred(needsServer)
  const content = (
    <>
      {left ?? (icon && <Icon name={icon} color={danger ? colors.error : colors.muted} />)}
      <View style={styles.middle}>
        <View style={styles.words}>
          <Text color={danger ? 'error' : 'text'}>{title}</Text>
          {!!detail && <Text variant="small" color="muted">{detail}</Text>}
        </View>
        {right}
      </View>
      {onPress && <Icon name="chevron-right" />}
    </>
  )
  return onPress
    ? <Touchable onPress={onPress} disabled={barred} style={styles.row}>{content}</Touchable>
    : <View style={styles.row}>{content}</View>
}

interface FactProps {
  label: string
  value: string
  strong?: boolean
}

/** A name and its value, as in a list of terms. */
export const Fact = ({ label, value, strong }: FactProps) => (
  <View style={styles.fact}>
    <Text variant={strong ? 'strong' : 'body'} color={strong ? 'text' : 'muted'} style={styles.part}>{label}</Text>
    <Text variant={strong ? 'strong' : 'body'} style={styles.part}>{value}</Text>
  </View>
)

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  // What stands on the right drops under the words before it can squeeze them.
  middle: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm, paddingVertical: space.xs },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  // A value that does not fit beside its name starts the next line.
  fact: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.lg },
  part: { flexShrink: 1 },
})
