import { useEffect, useState } from 'react'
import { signingSchema, type Agreement, type Signing } from '@slr/contract'
import { agreementChanges } from '@slr/rules'
import { conversationTexts } from '@/lang/conversation'
import { agreementService } from '@/services/agreementService'
import { queryClient, queryKeys, refreshDeal } from '@/stores/queries'
import { useAction } from './useAction'
import { useFormat } from './useFormat'
import { READ_AHEAD_MS, useRead } from './useRead'
import { useSaveFile } from './useSharing'
import { useTexts } from './useTexts'
import { useUser } from './useUser'
import { useZodForm } from './useZodForm'

const keyOf = (id: string, language: string, version = 0) => queryKeys.deal(id, 'agreement', language, version)

/** A deal's agreement, or an earlier version of it. */
export const useAgreement = (id: string, version?: number) =>
  useRead({ key: keyOf(id, useFormat().language, version), read: () => agreementService.get(id, version), staleTime: READ_AHEAD_MS })

export const useAgreementPdf = () => useSaveFile(async ({ id, termsVersion }: Agreement) =>
  ({ name: `agreement-v${termsVersion}.pdf`, ...await agreementService.pdf(id, termsVersion) }))

/** What differs from the version that the person was reading, or else from the last one that they signed. */
const useChanges = (agreement: Agreement) => {
  const { id, termsVersion, text, canSign, voidedVersions: [lastSigned] } = agreement
  const { language } = useFormat()
  const user = useUser()
  const [firstRead] = useState(agreement)
  const earlier = useAgreement(id, canSign ? lastSigned : undefined).data
  const signed = earlier?.voided
    ? earlier.signatures.find((signature) => signature.userId === user.id && signature.language === language)
    : undefined
  const before = termsVersion > firstRead.termsVersion ? firstRead : signed
  return before && agreementChanges(before.text, text)
}

/** The signing form. If the terms change under the reader, the tick is cleared. */
export const useSigning = (agreement: Agreement) => {
  const t = useTexts(conversationTexts)
  const { language } = useFormat()
  const { id, termsVersion } = agreement
  const changes = useChanges(agreement)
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

  return { form, changes, busy: sign.busy, submit: form.handleSubmit(sign.run) }
}
