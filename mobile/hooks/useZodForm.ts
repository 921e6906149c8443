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
export const useZodForm = <Values extends FieldValues, Output>(schema: z.ZodType<Output, Values>, defaultValues: DefaultValues<NoInfer<Values>>) =>
  useForm<Values, unknown, Output>({
    defaultValues,
    resolver: (values, _context, options) => {
      const parsed = schema.safeParse(values)
      if (parsed.success) {
        return { values: parsed.data, errors: {} }
      }
      const messages = Object.entries(describeIssues(parsed.error.issues, useLanguage.getState().language))
      return { values: {}, errors: toNestErrors(Object.fromEntries(messages.map(([name, message]) => [name, { type: 'schema', message }])), options) }
    },
  })

/** While `unsaved`, asks before the screen is left. `lost` says whether that is all its input or only its files. */
export const useAskBeforeLeaving = (unsaved: boolean, lost: 'discard' | 'dropFiles' = 'discard') => {
  const t = useTexts(commonTexts)
  const navigation = useNavigation()

  usePreventRemove(unsaved, async ({ data: { action } }) => {
    const question = { title: t(`${lost}Title`), message: t(`${lost}Message`), confirmLabel: t('discard'), cancelLabel: t('keepEditing') }
    // Only the screen itself replaces, once it has saved.
    if (action.type === 'REPLACE' || await confirm({ ...question, danger: true })) {
      navigation.dispatch(action)
    }
  })
}

/** Asks before a form with unsaved input or files is left. Leaving during or after a successful submit is free. */
export const useLeaveGuard = <Values extends FieldValues, Output>({ control }: Form<Values, Output>, holdsFiles = false) => {
  const { isDirty, isSubmitting, isSubmitSuccessful } = useFormState({ control })
  useAskBeforeLeaving((isDirty || holdsFiles) && !isSubmitting && !isSubmitSuccessful)
}
