import { useEffect, useState } from 'react'
import { useFormState } from 'react-hook-form'
import { payToChangeSchema, type PayTo, type PayToChange } from '@slr/contract'
import { payToTexts } from '@/lang/payTo'
import { payToService } from '@/services/payToService'
import { queryClient, queryKeys } from '@/stores/queries'
import { useAction } from './useAction'
import { READ_AHEAD_MS, useRead } from './useRead'
import { useTexts } from './useTexts'
import { useZodForm } from './useZodForm'

const OWN_KEY = ['payTo']

/** How to pay a deal's other party. It has no lines for someone who has not agreed to pay them. */
export const usePayTo = (dealId: string) =>
  useRead({ key: queryKeys.deal(dealId, 'payTo'), read: () => payToService.onDeal(dealId), staleTime: READ_AHEAD_MS }).data

export const useOwnPayTo = () => useRead({ key: OWN_KEY, read: payToService.own })

/** Edits the person's own details. Newer ones from another device fill an untouched form, and are shown beside a touched one. */
export const usePayToForm = (current: PayTo, onDone: () => void) => {
  const t = useTexts(payToTexts)
  const form = useZodForm(payToChangeSchema, { lines: current.lines })
  const { isDirty, isSubmitting, isSubmitSuccessful } = useFormState({ control: form.control })
  const [shownId, setShownId] = useState(current.id)
  const isBehind = shownId !== current.id && !isSubmitting && !isSubmitSuccessful

  useEffect(() => {
    if (isBehind && !isDirty) {
      form.reset({ lines: current.lines })
      setShownId(current.id)
    }
  }, [isBehind, isDirty, form, current])

  const save = useAction(
    async ({ lines }: PayToChange) => queryClient.setQueryData(OWN_KEY, await payToService.change({ lines, replaces: current.id })),
    { form, success: t('saved'), onDone },
  )
  return { form, busy: save.busy, submit: form.handleSubmit(save.run), newer: isBehind && isDirty ? current.lines : undefined }
}
