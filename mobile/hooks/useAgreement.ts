import { useEffect, useState } from 'react'
import { signingSchema, type Agreement, type Signing } from '@slr/contract'
import { agreementChanges } from '@slr/rules'
import { conversationTexts } from '@/lang/conversation'
import { agreementService } from '@/services/agreementService'
import { queryClient, queryKeys, refreshDeal } from '@/stores/queries'
import { useAction } from './useAction'
import { useRead } from './useRead'
import { useSaveFile } from './useSharing'
import { useTexts } from './useTexts'
import { useZodForm } from './useZodForm'
import { useFormat } from './useFormat'

const keyOf = (id: string, language: string, version = 0) => queryKeys.deal(id, 'agreement', language, version)

/** A deal's agreement, or an earlier version of it. */
export const useAgreement = (id: string, version?: number) =>
  useRead({ key: keyOf(id, useFormat().language, version), read: () => agreementService.get(id, version) })

export const useAgreementPdf = () => useSaveFile(async ({ id, termsVersion }: Agreement) =>
  ({ name: `agreement-v${termsVersion}.pdf`, ...await agreementService.pdf(id, termsVersion) }))

/** The signing form. If the terms change under the reader, the tick is cleared and `changes` says what is different. */
export const useSigning = (agreement: Agreement) => {
  const t = useTexts(conversationTexts)
  const { language } = useFormat()
  const { id, termsVersion, text } = agreement
  const [firstRead] = useState(agreement)
  const form = useZodForm(signingSchema, { typedName: '', accepted: false, termsVersion })

  useEffect(() => {
    form.setValue('accepted', false)
    form.setValue('termsVersion', termsVersion)
  }, [form, termsVersion])

  const sign = useAction((body: Signing) => agreementService.sign(id, body), {
    form,
    success: t('signedToast'),
    onDone: (signed) => {
      queryClient.setQueryData(keyOf(id, language), signed)
      void refreshDeal(id)
    },
  })

  return {
    form,
    busy: sign.busy,
    submit: form.handleSubmit(sign.run),
    changes: termsVersion > firstRead.termsVersion ? agreementChanges(firstRead.text, text) : undefined,
  }
}
