import { useDeferredValue, useEffect, useEffectEvent, useMemo } from 'react'
import { useWatch } from 'react-hook-form'
import type { Loan, NewLoan } from '@slr/contract'
import { previewOffer } from '@slr/rules'
import { deviceTimeZone } from '@/platform/locale'
import { loanService } from '@/services/loanService'
import { showDeal } from '@/stores/queries'
import { toast } from '@/stores/toasts'
import type { Failure } from '../failure'
import { previewOf } from '../previewOf'
import { useAction } from '../useAction'
import { useFormat } from '../useFormat'
import { useZodForm, type Form } from '../useZodForm'
import { blankOffer, offerSchema, todayOf, valuesOfOffer, type OfferValues } from './offerValues'
import { sendMove } from './useLoan'

export type OfferForm = Form<OfferValues, NewLoan>

/** A past payment has no field of its own to show a refusal by. */
const onFailure = ({ fields = {} }: Failure) => {
  const [, message] = Object.entries(fields).find(([name]) => name.startsWith('priorPayments')) ?? []
  if (message) {
    toast.error(message)
  }
  return Boolean(message)
}

type Start = Pick<OfferValues, 'role' | 'counterpartyUsername' | 'currency'> & Partial<OfferValues>

export const useNewLoan = (start: Start, onDone: (loan: Loan) => unknown) => {
  const form = useZodForm(offerSchema, { ...blankOffer({ ...start, timeZone: deviceTimeZone() }), ...start })
  const create = useAction(loanService.create, {
    form,
    onFailure,
    onDone: (loan) => {
      showDeal(loan)
      onDone(loan)
    },
  })
  return { form, busy: create.busy, submit: form.handleSubmit(create.run) }
}

export const useEditedOffer = (loan: Loan, onDone: () => unknown) => {
  const { locale } = useFormat()
  const form = useZodForm(offerSchema, valuesOfOffer(loan, locale))

  // An edit from another device fills the fields that are untouched here, so that saving does not undo it.
  const catchUp = useEffectEvent(() => form.formState.isSubmitting || form.reset(valuesOfOffer(loan, locale), { keepDirtyValues: true }))
  useEffect(() => void catchUp(), [loan.termsVersion])

  const send = (terms: NewLoan) => sendMove(loan, 'edit', { ...terms, firstDueDate: terms.firstDueDate ?? null })
  const save = useAction(send, { form, onDone, onFailure })
  return { form, busy: save.busy, submit: form.handleSubmit(save.run) }
}

/** The loan as it would stand today, once enough is typed to tell. It is worked out after each key has been drawn. */
export const useOfferPreview = (form: OfferForm) => {
  const typed = useWatch({
    control: form.control,
    compute: (values: OfferValues) => JSON.stringify({ ...values, title: '', otherTerms: '', counterpartyUsername: '', shareLink: true }),
  })
  const settled = useDeferredValue(typed)
  return useMemo(() => {
    const values: OfferValues = JSON.parse(settled)
    const { data: terms } = offerSchema.safeParse(values)
    return { terms, ...previewOf(() => terms && previewOffer(terms, todayOf(values))) }
  }, [settled])
}
