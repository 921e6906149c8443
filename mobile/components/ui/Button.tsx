import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { useBarred, type NeedsServer } from '@/hooks/useBarred'
import { radius, sizes, space, useTheme } from '@/theme'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

interface ButtonProps {
  label: string
  onPress: () => unknown
  variant?: 'primary' | 'secondary' | 'text'
  danger?: boolean
  small?: boolean
  icon?: IconName
  busy?: boolean
  disabled?: boolean
  needsServer?: NeedsServer
  /** For a screen reader, where the label alone is ambiguous. */
  accessibilityLabel?: string
  style?: StyleProp<ViewStyle>
}

export const Button = ({
  label,
  onPress,
  variant = 'primary',
  danger,
  small,
  icon,
  busy,
  disabled,
  needsServer,
  accessibilityLabel,
  style,
}: ButtonProps) => {
  const { colors } = useTheme()
  const barred = useBarred(needsServer)
  const [accent, onAccent] = danger ? [colors.error, colors.onError] : [colors.primary, colors.onPrimary]
  const color = variant === 'primary' ? onAccent : accent
  const face = { primary: { backgroundColor: accent }, secondary: { borderWidth: 1, borderColor: accent }, text: styles.bare }[variant]
  const unusable = busy || disabled || barred

  return (
    <Touchable aria-label={accessibilityLabel ?? label} aria-busy={busy} disabled={unusable} onPress={onPress} style={[styles.area, style]}>
      <View style={[styles.face, small && styles.small, face]}>
        {busy ? (
          <ActivityIndicator color={color} aria-hidden />
        ) : (
          icon && <Icon name={icon} size={small ? sizes.smallIcon : 20} color={color} />
        )}
        <Text variant="label" center style={[styles.label, small && styles.smallLabel, { color }]}>
          {label}
        </Text>
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  area: { justifyContent: 'center', maxWidth: '100%' },
  face: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  small: { minHeight: sizes.smallControl, paddingHorizontal: space.gap, gap: space.xs },
  bare: { paddingHorizontal: space.sm },
  label: { flexShrink: 1, fontSize: 15, textTransform: 'uppercase', letterSpacing: 0.3 },
  smallLabel: { fontSize: 13 },
})
