import { StyleSheet, View } from 'react-native'
import { useBarred, type NeedsServer } from '@/hooks/useBarred'
import { radius, sizes, space, useTheme } from '@/theme'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

interface IconButtonProps {
  icon: IconName
  label: string
  onPress: () => unknown
  color?: 'primary' | 'muted' | 'error' | 'onHeader'
  /** A red count on the icon. Say it in the label too. */
  count?: number
  disabled?: boolean
  repeats?: boolean
  needsServer?: NeedsServer
}

export const IconButton = ({ icon, label, onPress, color = 'primary', count, disabled, repeats, needsServer }: IconButtonProps) => {
  const { colors } = useTheme()
  const barred = useBarred(needsServer)
  return (
    <Touchable aria-label={label} disabled={disabled || barred} repeats={repeats} onPress={onPress} style={styles.area}>
      <Icon name={icon} color={colors[color]} />
      {!!count && (
        <View style={[styles.count, { backgroundColor: colors.error }]}>
          <Text variant="caption" maxFontSizeMultiplier={1.2} style={[styles.digits, { color: colors.onError }]}>
            {count > 99 ? '99+' : count}
          </Text>
        </View>
      )}
    </Touchable>
  )
}

/** An icon button for a screen's `actions`. */
export const HeaderButton = (props: Omit<IconButtonProps, 'color'>) => <IconButton {...props} color="onHeader" />

const styles = StyleSheet.create({
  area: { alignItems: 'center', justifyContent: 'center' },
  count: {
    position: 'absolute',
    top: 3,
    right: 1,
    minWidth: sizes.smallIcon,
    paddingHorizontal: space.xs,
    paddingVertical: 1,
    borderRadius: radius.round,
  },
  digits: { fontWeight: '700', textAlign: 'center' },
})
