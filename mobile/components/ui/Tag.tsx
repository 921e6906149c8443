import { View } from 'react-native'
import { useTexts } from '@/hooks/useTexts'
import { commonTexts } from '@/lang/common'
import { makeStyles, radius, sizes, space, useTheme } from '@/theme'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

interface TagProps {
  label: string
  icon?: IconName
  /** With `onPress`, makes the tag a checkbox. */
  selected?: boolean
  /** Looks chosen, for a button that shows what it has set. */
  lit?: boolean
  onPress?: () => unknown
  onRemove?: () => unknown
}

/** An outlined word: a feature, a choice or an active filter. */
export const Tag = ({ label, icon, selected, onPress, onRemove, lit = selected || !!onRemove }: TagProps) => {
  const t = useTexts(commonTexts)
  const styles = useStyles()
  const { colors } = useTheme()
  const color = lit ? colors.tones.active.text : colors.text
  const leading = selected ? 'check' : icon
  const face = (
    <View style={[styles.tag, (onPress ?? onRemove) && styles.tappable, lit && styles.lit]}>
      {leading && <Icon name={leading} size={16} color={color} />}
      <Text variant="small" tone={lit ? 'active' : undefined} style={styles.label}>{label}</Text>
      {onRemove && <Icon name="close" size={16} color={color} />}
    </View>
  )
  if (onRemove) {
    return <Touchable aria-label={t('removeItem', { name: label })} onPress={onRemove} style={styles.area}>{face}</Touchable>
  }
  const role = selected === undefined ? 'button' : 'checkbox'
  return onPress ? (
    <Touchable role={role} aria-checked={selected} aria-label={label} onPress={onPress} style={styles.area}>
      {face}
    </Touchable>
  ) : (
    face
  )
}

const useStyles = makeStyles((colors) => ({
  area: { justifyContent: 'center', maxWidth: '100%' },
  tag: {
    minHeight: sizes.pill,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.gap,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.round,
  },
  tappable: { minHeight: 34, paddingHorizontal: space.md, borderColor: colors.outline, backgroundColor: colors.card },
  lit: { borderColor: colors.tones.active.text, backgroundColor: colors.tones.active.fill },
  label: { flexShrink: 1 },
}))
