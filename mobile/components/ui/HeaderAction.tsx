import { View } from 'react-native'
import { useBarred, type NeedsServer } from '@/hooks/useBarred'
import { makeStyles, radius, sizes, space, useTheme } from '@/theme'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

interface HeaderActionProps {
  label: string
  onPress: () => unknown
  /** Marks the screen's main action, which is outlined. */
  icon?: IconName
  needsServer?: NeedsServer
}

/** A button with words for a screen's `actions`, where an icon alone would leave people guessing. */
export const HeaderAction = ({ label, onPress, icon, needsServer }: HeaderActionProps) => {
  const styles = useStyles()
  const { colors } = useTheme()
  const barred = useBarred(needsServer)
  return (
    <Touchable aria-label={label} disabled={barred} onPress={onPress} style={styles.area}>
      <View style={icon && styles.outlined}>
        {icon && <Icon name={icon} size={sizes.smallIcon} color={colors.onHeader} />}
        <Text variant="label" color="onHeader" maxFontSizeMultiplier={1.2}>{label}</Text>
      </View>
    </Touchable>
  )
}

const useStyles = makeStyles((colors) => ({
  area: { justifyContent: 'center', paddingHorizontal: space.sm },
  outlined: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: 5,
    paddingLeft: space.sm,
    paddingRight: space.md,
    borderWidth: 1,
    borderColor: colors.onHeader,
    borderRadius: radius.round,
  },
}))
