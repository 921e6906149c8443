import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native'
import { sizes } from '@/theme'

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => unknown
  style?: StyleProp<ViewStyle>
}

/** Anything that can be tapped: a button by default, 44 points at least, dimmed while pressed. */
export const Touchable = ({ onPress, style, disabled, ...props }: TouchableProps) => (
  <Pressable
    role="button"
    {...props}
    disabled={disabled}
    onPress={() => void onPress()}
    style={({ pressed }) => [styles.area, style, pressed && styles.pressed, disabled && styles.disabled]}
  />
)

const styles = StyleSheet.create({
  area: { minHeight: sizes.touch, minWidth: sizes.touch },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
})
