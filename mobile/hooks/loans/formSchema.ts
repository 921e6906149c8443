import { get, type FieldValues, type Path } from 'react-hook-form'
import { z } from 'zod'
import { problem, Refusal } from '@slr/contract'
import { describeFailure } from '../failure'

/**
 * Checks a form by the schema of the request that it makes. `needed` names the fields
 * that the API leaves optional but that the form's current choices call for.
 */
export const formSchemaFor = <Values extends FieldValues, Output>(
  schema: z.ZodType<Output>,
  toInput: (values: Values) => unknown,
  needed: (values: Values) => Path<Values>[],
) => z.custom<Values>().transform((values, context) => {
  for (const name of needed(values).filter((field) => (get(values, field) ?? '') === '')) {
    context.addIssue({ code: 'custom', path: name.split('.'), message: problem('required') })
  }
  const parsed = schema.safeParse(toInput(values))
  parsed.error?.issues.forEach((issue) => context.addIssue({ ...issue }))
  return parsed.success ? parsed.data : z.NEVER
})

/** What a rule gives, or why it refuses, for a preview that follows the typing. */
export const previewOf = <Value>(rule: () => Value): { value?: Value, problem?: string } => {
  try {
    return { value: rule() }
  } catch (error) {
    if (!(error instanceof Refusal)) {
      throw error
    }
    return { problem: describeFailure(error).message }
  }
}
