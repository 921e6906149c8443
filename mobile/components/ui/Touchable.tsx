import { Pressable, StyleSheet, type GestureResponderEvent, type PressableProps, type StyleProp, type ViewStyle } from 'react-native'
import { admitTap } from '@/stores/lastTap'
import { sizes } from '@/theme'

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => unknown
  /** Meant to be tapped quickly many times, as an arrow that turns pages is. */
  repeats?: boolean
  style?: StyleProp<ViewStyle>
}

const pointOf = (event?: GestureResponderEvent) => ({ x: event?.nativeEvent?.pageX, y: event?.nativeEvent?.pageY })

/** Anything that can be tapped: a button by default, 44 points at least, dimmed while pressed. A double tap counts once. */
export const Touchable = ({ onPress, repeats, style, disabled, ...props }: TouchableProps) => (
  <Pressable
    role="button"
    {...props}
    disabled={disabled}
    onPress={(event) => void ((repeats || admitTap(pointOf(event))) && onPress())}
    style={({ pressed }) => [styles.area, style, pressed && styles.pressed, disabled && styles.disabled]}
  />
)

const styles = StyleSheet.create({
  area: { minHeight: sizes.touch, minWidth: sizes.touch },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
})
