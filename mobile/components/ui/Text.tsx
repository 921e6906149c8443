import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native'
import { makeStyles, typography, type Tone } from '@/theme'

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
  const look = [styles[variant], useInks()[tone ?? color], center && styles.center, style]
  return <NativeText maxFontSizeMultiplier={LARGEST_SCALE[variant]} {...props} style={look} />
}

// In a browser, a style from a sheet is a class, while one written in place is worked out at every drawing.
const useInks = makeStyles(({ text, muted, primary, error, success, onHeader, tones }) => ({
  text: { color: text },
  muted: { color: muted },
  primary: { color: primary },
  error: { color: error },
  success: { color: success },
  onHeader: { color: onHeader },
  neutral: { color: tones.neutral.text },
  waiting: { color: tones.waiting.text },
  active: { color: tones.active.text },
  good: { color: tones.good.text },
  bad: { color: tones.bad.text },
}))

const styles = StyleSheet.create({ ...typography, center: { textAlign: 'center' } })
