import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native'
import { typography, useTheme, type Tone } from '@/theme'

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography
  color?: 'text' | 'muted' | 'primary' | 'error' | 'success' | 'onHeader'
  /** The text colour of a tone, in place of `color`. */
  tone?: Tone
  center?: boolean
}

// These start large, and a long amount must still fit on one line.
const LARGEST_SCALE: Partial<Record<keyof typeof typography, number>> = { display: 1.2, amount: 1.5 }

export const Text = ({ variant = 'body', color = 'text', tone, center, style, ...props }: TextProps) => {
  const { colors } = useTheme()
  const look = [styles[variant], { color: tone ? colors.tones[tone].text : colors[color] }, center && styles.center, style]
  return <NativeText maxFontSizeMultiplier={LARGEST_SCALE[variant]} {...props} style={look} />
}

const styles = StyleSheet.create({ ...typography, center: { textAlign: 'center' } })
