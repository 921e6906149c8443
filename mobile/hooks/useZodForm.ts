import { toNestErrors } from '@hookform/resolvers'
import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useForm, useFormState, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form'
import type { z } from 'zod'
import { describeIssues } from '@slr/contract'
import { commonTexts } from '@/lang/common'
import { confirm } from '@/stores/confirm'
import { useLanguage } from '@/stores/language'
import { useTexts } from './useTexts'

export type Form<Values extends FieldValues, Output = Values> = UseFormReturn<Values, unknown, Output>

/**
 * A form checked by the same schema, and in the same words, as the server uses.
 * The library draws its caller a second time before the first paint, so a long form keeps its fields in a `memo`.
 */
export const useZodForm = <Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  defaultValues: DefaultValues<NoInfer<Values>>,
) =>
  useForm<Values, unknown, Output>({
    defaultValues,
    resolver: (values, _context, options) => {
      const parsed = schema.safeParse(values)
      if (parsed.success) {
        return { values: parsed.data, errors: {} }
      }
      const messages = Object.entries(describeIssues(parsed.error.issues, useLanguage.getState().language))
      return {
        values: {},
        errors: toNestErrors(Object.fromEntries(messages.map(([name, message]) => [name, { type: 'schema', message }])), options),
      }
    },
  })

/** For a dialog's `unsaved`. It looks only when asked, so that typing draws nothing more. */
export const unsavedIn = <Values extends FieldValues, Output>(form: Form<Values, Output>, files?: { held: boolean }) => () =>
  !!files?.held || Object.entries(form.getValues()).some(([name, value]) => (value || '') !== (form.formState.defaultValues?.[name] || ''))

/** All that was entered, or only the files. */
type Lost = 'discard' | 'dropFiles'

export const useDiscardQuestion = (lost: Lost = 'discard') => {
  const t = useTexts(commonTexts)
  const labels = { confirmLabel: t('discard'), cancelLabel: t('keepEditing') }
  return () => confirm({ title: t(`${lost}Title`), message: t(`${lost}Message`), ...labels, danger: true })
}

/** While `unsaved`, asks before the screen is left. */
export const useAskBeforeLeaving = (unsaved: boolean, lost?: Lost) => {
  const mayDiscard = useDiscardQuestion(lost)
  const navigation = useNavigation()

  usePreventRemove(unsaved, async ({ data: { action } }) => {
    // Only the screen itself replaces, once it has saved.
    if (action.type === 'REPLACE' || await mayDiscard()) {
      navigation.dispatch(action)
    }
  })
}

/** Asks before a form with unsaved input or files is left. Leaving during or after a successful submit is free. */
export const useLeaveGuard = <Values extends FieldValues, Output>({ control }: Form<Values, Output>, holdsFiles = false) => {
  const { isDirty, isSubmitting, isSubmitSuccessful } = useFormState({ control })
  useAskBeforeLeaving((isDirty || holdsFiles) && !isSubmitting && !isSubmitSuccessful)
}
