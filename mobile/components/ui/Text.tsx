import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native'
import { typography, useTheme, type Tone } from '@/theme'

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography
  color?: 'text' | 'muted' | 'primary' | 'error' | 'success' | 'onHeader'
  /** The text colour of a tone, in place of `color`. */
  tone?: Tone
  center?: boolean
}

export const Text = ({ variant = 'body', color = 'text', tone, center, style, ...props }: TextProps) => {
  const { colors } = useTheme()
  return <NativeText {...props} style={[styles[variant], { color: tone ? colors.tones[tone].text : colors[color] }, center && styles.center, style]} />
}

const styles = StyleSheet.create({ ...typography, center: { textAlign: 'center' } })
