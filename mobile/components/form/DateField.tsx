import type { FieldValues } from 'react-hook-form'
import { Bound, type Binding } from './Bound'
import { DateInput, type DateInputProps } from './DateInput'

type DateFieldProps<Values extends FieldValues, Output> = Binding<Values, Output> & Omit<DateInputProps, 'value' | 'onChange' | 'error'>

export const DateField = <Values extends FieldValues, Output>({ form, name, style, ...props }: DateFieldProps<Values, Output>) => (
  <Bound form={form} name={name} style={style}>{(control) => <DateInput {...props} {...control} />}</Bound>
)
