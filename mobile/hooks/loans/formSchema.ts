import type { FieldValues, Path } from 'react-hook-form'
import { z } from 'zod'
import type { Problem } from '@slr/lang'

/**
 * Checks a form by the schema of the request that it makes. `faults` names what only the form
 * can tell: a field that the API leaves optional but that the form's choices call for, or text that cannot be read.
 */
export const formSchemaFor = <Values extends FieldValues, Output>(
  schema: z.ZodType<Output>,
  toInput: (values: Values) => unknown,
  faults: (values: Values) => Partial<Record<Path<Values>, Problem | false>>,
) => z.custom<Values>().transform((values, context) => {
  for (const [name, message] of Object.entries<Problem | false | undefined>(faults(values))) {
    if (message) {
      context.addIssue({ code: 'custom', path: name.split('.'), message })
    }
  }
  const parsed = schema.safeParse(toInput(values))
  parsed.error?.issues.forEach((issue) => context.addIssue({ ...issue }))
  return parsed.success ? parsed.data : z.NEVER
})
