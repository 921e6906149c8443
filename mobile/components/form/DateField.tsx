import { useController, type FieldValues } from 'react-hook-form'
import type { Binding } from './binding'
import { DateInput, type DateInputProps } from './DateInput'

type DateFieldProps<Values extends FieldValues, Output> = Binding<Values, Output> & Omit<DateInputProps, 'value' | 'onChange' | 'error'>

export const DateField = <Values extends FieldValues, Output>({ form, name, ...props }: DateFieldProps<Values, Output>) => {
  const { field, fieldState } = useController({ control: form.control, name })
  return <DateInput {...props} value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
}
