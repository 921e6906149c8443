import { useState, type ReactNode, type Ref } from 'react'
import { useController, type FieldValues } from 'react-hook-form'
import { TextInput, View, type TextInputProps } from 'react-native'
import { Icon, type IconName } from '@/components/ui/Icon'
import { makeStyles, sizes, space, typography, useTheme } from '@/theme'
import type { Binding } from './Bound'
import { Outline, type FieldLook } from './Outline'

export interface InputProps extends FieldLook, Omit<TextInputProps, 'style'> {
  icon?: IconName
  /** Stands at the end of the box: a unit, a mark or a button. */
  right?: ReactNode
  ref?: Ref<TextInput>
}

/** A text box outside any form. */
export const Input = ({ label, helper, error, style, icon, right, onFocus, onBlur, ...props }: InputProps) => {
  const styles = useStyles()
  const { colors } = useTheme()
  const [focused, setFocused] = useState(false)
  return (
    <Outline label={label} helper={helper} error={error} style={style} focused={focused}>
      {icon && <View style={styles.icon}><Icon name={icon} size={20} /></View>}
      <TextInput
        aria-label={label}
        aria-invalid={!!error}
        accessibilityHint={error ?? helper}
        placeholderTextColor={colors.muted}
        {...props}
        onFocus={(event) => {
          setFocused(true)
          onFocus?.(event)
        }}
        onBlur={(event) => {
          setFocused(false)
          onBlur?.(event)
        }}
        style={[styles.input, props.multiline && (props.numberOfLines === 1 ? styles.wrapping : styles.multiline)]}
      />
      {right && <View style={styles.right}>{right}</View>}
    </Outline>
  )
}

export type BoundInputProps<Values extends FieldValues, Output> = Binding<Values, Output>
  & Omit<InputProps, 'value' | 'error' | 'onChangeText'>

export const TextField = <Values extends FieldValues, Output>({ form, name, ...props }: BoundInputProps<Values, Output>) => {
  const { field, fieldState } = useController({ control: form.control, name })
  return <Input {...props} ref={field.ref} value={field.value ?? ''} onChangeText={field.onChange} error={fieldState.error?.message} />
}

const useStyles = makeStyles((colors) => ({
  // The box shows the focus, so the browser's own ring is turned off.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 4,
    paddingHorizontal: space.md,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 2 * sizes.control, paddingVertical: space.md, textAlignVertical: 'top' },
  wrapping: { paddingVertical: space.lg - 1 },
  icon: { paddingLeft: space.md, marginRight: -space.xs },
  right: { paddingRight: space.md },
}))
