import type { FieldValues } from 'react-hook-form'
import { useLeaveGuard, type Form } from '@/hooks/useZodForm'

/** Asks before unsaved input is left. As a component of its own, it spares the form a redraw at the first key. */
export const LeaveGuard = <Values extends FieldValues, Output>({ form }: { form: Form<Values, Output> }) => {
  useLeaveGuard(form)
  return null
}
