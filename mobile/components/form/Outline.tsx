import type { ReactNode } from 'react'
import { View, type StyleProp, type ViewStyle } from 'react-native'
import { Text } from '@/components/ui/Text'
import { makeStyles, radius, sizes, space } from '@/theme'

export interface FieldLook {
  label: string
  helper?: string
  error?: string
  style?: StyleProp<ViewStyle>
}

/** The line under a control: its error, or else its help. */
export const FieldNote = ({ helper, error }: Pick<FieldLook, 'helper' | 'error'>) => {
  const styles = useStyles()
  if (error) {
    return <Text variant="small" color="error" role="alert" aria-live="polite" style={styles.note}>{error}</Text>
  }
  return helper ? <Text variant="small" color="muted" style={styles.note}>{helper}</Text> : null
}

/** An outlined box with its label cut into the border. The control inside carries the accessible label. */
export const Outline = ({ label, helper, error, style, focused, children }: FieldLook & { focused?: boolean, children: ReactNode }) => {
  const styles = useStyles()
  const color = error ? 'error' : 'primary'
  return (
    <View style={style}>
      <View aria-hidden style={styles.legend}>
        <Text variant="caption" color={error || focused ? color : 'muted'} style={styles.label}>{label}</Text>
      </View>
      <View style={[styles.box, focused && styles.focused, !!error && styles.wrong]}>{children}</View>
      <FieldNote helper={helper} error={error} />
    </View>
  )
}

const useStyles = makeStyles((colors) => ({
  // In the flow, so that a long or large label grows upwards and never covers the text.
  legend: { zIndex: 1, flexDirection: 'row', marginHorizontal: space.gap, marginBottom: -space.sm, pointerEvents: 'none' },
  label: { flexShrink: 1, paddingHorizontal: space.xs, borderRadius: radius.card, backgroundColor: colors.card, fontSize: 13 },
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    padding: 1,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  focused: { padding: 0, borderWidth: 2, borderColor: colors.primary },
  wrong: { borderColor: colors.error },
  note: { marginTop: space.xs, paddingHorizontal: space.xs, fontSize: 13, lineHeight: 18 },
}))
