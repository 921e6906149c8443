import type { FieldValues } from 'react-hook-form'
import { useLeaveGuard, type Form } from '@/hooks/useZodForm'

interface LeaveGuardProps<Values extends FieldValues, Output> {
  form: Form<Values, Output>
  holdsFiles?: boolean
}

/** Asks before unsaved input is left. As a component of its own, it spares the form a redraw at the first key. */
export const LeaveGuard = <Values extends FieldValues, Output>({ form, holdsFiles }: LeaveGuardProps<Values, Output>) => {
  useLeaveGuard(form, holdsFiles)
  return null
}
