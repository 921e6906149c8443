import type { Agreement } from '@slr/contract'
import { agreementTexts } from '@slr/lang'
import { CheckboxField, TextField } from '@/components/form'
import { Button, Notice, Section } from '@/components/ui'
import { useSigning } from '@/hooks/useAgreement'
import { useTexts } from '@/hooks/useTexts'
import { useUser } from '@/hooks/useUser'
import { conversationTexts } from '@/lang/conversation'

interface SigningFormProps {
  agreement: Agreement
}

/** Stays mounted while nothing can be signed, so that it can still say what a later version changed. */
export const SigningForm = ({ agreement }: SigningFormProps) => {
  const t = useTexts(conversationTexts)
  const words = useTexts(agreementTexts)
  const user = useUser()
  const { form, submit, busy, changes } = useSigning(agreement)
  if (!agreement.canSign) {
    const settled = agreement.voided || agreement.signatures.some(({ userId }) => userId === user.id)
    return !settled && <Notice tone="neutral" message={t(`notSignable_${agreement.kind}`)} />
  }
  return (
    <Section title={t('signHeading')} icon="edit">
      {changes && (
        <Notice
          tone="waiting"
          title={t('termsChanged')}
          message={[...changes.removed.map((line) => t('was', { line })), ...changes.added.map((line) => t('now', { line }))].join('\n')}
        />
      )}
      <TextField form={form} name="typedName" label={t('legalName')} autoComplete="name" autoCapitalize="words" autoCorrect={false} />
      <CheckboxField form={form} name="accepted" label={words('consent')} />
      <Button needsServer label={t('sign')} busy={busy} onPress={submit} />
    </Section>
  )
}
