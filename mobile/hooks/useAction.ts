import { useRef, useState } from 'react'
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form'
import { commonTexts } from '@/lang/common'
import { openUpgrade } from '@/navigation/navigate'
import { haptics } from '@/platform/haptics'
import { reportCrash } from '@/platform/crashReports'
import { replayCount } from '@/services/idempotency'
import { useLanguage } from '@/stores/language'
import { noticeFault, queryClient } from '@/stores/queries'
import { toast } from '@/stores/toasts'
import { describeFailure, type Failure } from './failure'

type FormErrors<Values extends FieldValues> = Pick<UseFormReturn<Values>, 'setError' | 'getValues'>

interface ActionOptions<Input, Result, Values extends FieldValues> {
  /** Takes the refusals that name one of its fields. */
  form?: FormErrors<Values>
  /** A toast for success. */
  success?: string
  onDone?: (result: Result, input: Input) => unknown
  /** Sees a failure first. Return true if you have shown it. */
  onFailure?: (failure: Failure) => boolean | void
}

const OUTDATED = ['wrong_state', 'stale_terms', 'not_your_turn', 'dates_taken']

/** Puts messages beside their fields, and says whether any found one. */
const showInForm = <Values extends FieldValues>(form: FormErrors<Values>, { fields = {} }: Failure) => {
  const known = Object.entries(fields).filter(([name]) => name.replace(/\..*/, '') in form.getValues())
  known.forEach(([name, message], index) => form.setError(name as Path<Values>, { message }, { shouldFocus: index === 0 }))
  return known.length > 0
}

const show = <Values extends FieldValues>(failure: Failure, form?: FormErrors<Values>) => {
  if (failure.reason === 'plan_limit') {
    openUpgrade(failure.details)
  } else if (form && showInForm(form, failure)) {
    haptics.error()
  } else {
    toast.error(Object.values(failure.fields ?? {})[0] ?? failure.message)
  }
}

/** The repeat may have been meant as a second entry, so it does not pass for a new one. */
const showReplay = () => {
  const { language } = useLanguage.getState()
  toast.info(commonTexts(language, 'alreadySaved'), { detail: commonTexts(language, 'alreadySavedHint') })
}

/** Something that a person does. `run` never throws: it shows the failure and gives undefined. A second tap while busy does nothing. */
export const useAction = <Input = void, Result = unknown, Values extends FieldValues = FieldValues>(
  act: (input: Input) => Promise<Result>,
  { form, success, onDone, onFailure }: ActionOptions<Input, Result, Values> = {},
) => {
  const [busy, setBusy] = useState(false)
  const [failure, setFailure] = useState<Failure>()
  const running = useRef(false)

  const fail = (error: unknown) => {
    const failed = describeFailure(error)
    setFailure(failed)
    noticeFault(error)
    // Marks the submission as failed, so that the form still counts as unsaved.
    form?.setError('root.action', { message: failed.message })
    if (failed.reason === 'unexpected') {
      reportCrash(error)
    }
    if (OUTDATED.includes(failed.reason)) {
      void queryClient.invalidateQueries({ predicate: ({ meta }) => !meta?.temporary })
    }
    if (!onFailure?.(failed)) {
      show(failed, form)
    }
  }

  const run = async (input: Input): Promise<Result | undefined> => {
    if (running.current) {
      return undefined
    }
    running.current = true
    setBusy(true)
    setFailure(undefined)
    try {
      const replaysBefore = replayCount()
      const result = await act(input)
      const replayed = replayCount() > replaysBefore
      if (success) {
        toast.success(success)
      }
      await onDone?.(result, input)
      if (replayed) {
        showReplay()
      }
      return result
    } catch (error) {
      fail(error)
      return undefined
    } finally {
      running.current = false
      setBusy(false)
    }
  }

  return { run, busy, failure }
}
