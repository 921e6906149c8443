import { Checkbox as Box } from 'expo-checkbox'
import type { FieldValues } from 'react-hook-form'
import { Switch as NativeSwitch, StyleSheet, View } from 'react-native'
import { Text } from '@/components/ui/Text'
import { Touchable } from '@/components/ui/Touchable'
import { useBarred, type NeedsServer } from '@/hooks/useBarred'
import { space, useTheme } from '@/theme'
import { Bound, type Binding } from './Bound'
import { Decoration } from './Decoration'
import { FieldNote, type FieldLook } from './Outline'

interface ToggleProps extends FieldLook {
  value: boolean
  onChange: (value: boolean) => unknown
  disabled?: boolean
  needsServer?: NeedsServer
}

/** The whole line is the control, so the mark itself only has to be drawn. */
const Toggle = ({
  role,
  label,
  helper,
  error,
  style,
  value,
  onChange,
  disabled,
  needsServer,
}: ToggleProps & { role: 'checkbox' | 'switch' }) => {
  const { colors } = useTheme()
  const barred = useBarred(needsServer)
  // The browser's switch has its own name for the thumb's colour when on.
  const thumb = { thumbColor: colors.onHeader, activeThumbColor: colors.onHeader }
  // The library fills an unticked box with white, in the dark too.
  const box = value ? (
    <Box value color={colors.header} style={styles.box} />
  ) : (
    <View style={[styles.box, styles.unticked, { borderColor: colors.outline }]} />
  )
  return (
    <View style={style}>
      <Touchable
        role={role}
        aria-label={label}
        aria-checked={value}
        accessibilityHint={helper}
        disabled={disabled || barred}
        onPress={() => onChange(!value)}
        style={styles.line}
      >
        {role === 'checkbox' && <Decoration>{box}</Decoration>}
        <View style={styles.words}>
          <Text>{label}</Text>
          {!!helper && <Text variant="small" color="muted">{helper}</Text>}
        </View>
        {role === 'switch' && (
          <Decoration>
            <NativeSwitch value={value} trackColor={{ true: colors.primary, false: colors.outline }} {...thumb} />
          </Decoration>
        )}
      </Touchable>
      <FieldNote error={error} />
    </View>
  )
}

export const Checkbox = (props: ToggleProps) => <Toggle {...props} role="checkbox" />

export const Switch = (props: ToggleProps) => <Toggle {...props} role="switch" />

type ToggleFieldProps<Values extends FieldValues, Output> = Binding<Values, Output> & Omit<ToggleProps, 'value' | 'onChange' | 'error'>

export const CheckboxField = <Values extends FieldValues, Output>({ form, name, style, ...props }: ToggleFieldProps<Values, Output>) => (
  <Bound form={form} name={name} style={style}>{(control) => <Checkbox {...props} {...control} value={!!control.value} />}</Bound>
)

export const SwitchField = <Values extends FieldValues, Output>({ form, name, style, ...props }: ToggleFieldProps<Values, Output>) => (
  <Bound form={form} name={name} style={style}>{(control) => <Switch {...props} {...control} value={!!control.value} />}</Bound>
)

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  box: { width: 22, height: 22, borderRadius: space.xs },
  unticked: { borderWidth: 2 },
})
