import type { ReactNode } from 'react'
import { View, type StyleProp, type ViewStyle } from 'react-native'
import { makeStyles, radius, space, useTheme, type Tone } from '@/theme'
import { Touchable } from './Touchable'

interface CardProps {
  children: ReactNode
  onPress?: () => unknown
  /** Replaces the card's own text for a screen reader. */
  label?: string
  /** A tinted panel, as for a total or a schedule. */
  tone?: Tone
  /** No padding, for a photo that reaches the edges. */
  flush?: boolean
  style?: StyleProp<ViewStyle>
}

export const Card = ({ children, onPress, label, tone, flush, style }: CardProps) => {
  const styles = useStyles()
  const { tones } = useTheme().colors
  const look = [styles.card, !flush && styles.padded, tone && { backgroundColor: tones[tone].fill, borderColor: tones[tone].fill }, style]
  return onPress ? (
    <Touchable aria-label={label} onPress={onPress} style={look}>
      {children}
    </Touchable>
  ) : (
    <View style={look}>{children}</View>
  )
}

const useStyles = makeStyles((colors) => ({
  card: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border, borderRadius: radius.card, overflow: 'hidden' },
  padded: { padding: space.lg, gap: space.gap },
}))
