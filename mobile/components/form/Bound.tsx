import { use, useImperativeHandle, useRef, type ReactNode } from 'react'
import { useController, type FieldValues, type Path, type PathValue } from 'react-hook-form'
import { Keyboard, View, type StyleProp, type ViewStyle } from 'react-native'
import { RevealContext } from '@/components/ui/FormScroll'
import type { Form } from '@/hooks/useZodForm'

/** Ties a control to one value of a form. Only that control re-renders as the value changes. */
export interface Binding<Values extends FieldValues, Output> {
  form: Form<Values, Output>
  name: Path<Values>
}

interface BoundProps<Values extends FieldValues, Output> extends Binding<Values, Output> {
  style?: StyleProp<ViewStyle>
  children: (control: { value: PathValue<Values, Path<Values>>, onChange: (value: unknown) => void, error?: string }) => ReactNode
}

/** Binds a control that takes no cursor. When the form sends the focus to its error, it scrolls into sight instead. */
export const Bound = <Values extends FieldValues, Output>({ form, name, style, children }: BoundProps<Values, Output>) => {
  const { field, fieldState } = useController({ control: form.control, name })
  const view = useRef<View>(null)
  const reveal = use(RevealContext)

  useImperativeHandle(field.ref, () => ({
    focus: () => {
      Keyboard.dismiss()
      reveal(view.current)
    },
  }))

  const control = { value: field.value, onChange: field.onChange, error: fieldState.error?.message }
  return <View ref={view} collapsable={false} style={style}>{children(control)}</View>
}
