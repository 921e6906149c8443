import type { FieldValues, Path } from 'react-hook-form'
import type { Form } from '@/hooks/useZodForm'

/** Ties a control to one value of a form. Only that control re-renders as the value changes. */
export interface Binding<Values extends FieldValues, Output> {
  form: Form<Values, Output>
  name: Path<Values>
}
