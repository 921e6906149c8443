import { useState } from 'react'
import { ProviderButtons } from '@/components/account/ProviderButtons'
import { AuthFrame } from '@/components/auth/AuthFrame'
import { RetryNotice } from '@/components/auth/RetryNotice'
import { TextField } from '@/components/form/Input'
import { Button, Inline, Notice } from '@/components/ui'
import { useCodeStep, useEmailStep } from '@/hooks/useSignIn'
import { useTexts } from '@/hooks/useTexts'
import { authTexts } from '@/lang/auth'
import { useLinks } from '@/stores/links'

interface EmailStepProps {
  email: string
  onSent: (email: string) => void
}

const EmailStep = ({ email, onSent }: EmailStepProps) => {
  const t = useTexts(authTexts)
  const linkWaiting = useLinks(({ path }) => path !== null)
  const { form, submit, busy, notice } = useEmailStep(email, onSent)
  return (
    <AuthFrame title={t('signIn')} intro={t('intro')}>
      {linkWaiting && <Notice icon="link" message={t('linkWaiting')} />}
      <TextField
        form={form}
        name="email"
        label={t('email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => submit()}
      />
      <RetryNotice failure={notice} onRetry={submit} />
      <Button label={t('sendLink')} busy={busy} onPress={submit} />
      <ProviderButtons />
    </AuthFrame>
  )
}

interface CodeStepProps {
  email: string
  onBack: () => void
}

const CodeStep = ({ email, onBack }: CodeStepProps) => {
  const t = useTexts(authTexts)
  const { form, submit, busy, notice, resend } = useCodeStep(email, t('sentAgain'))
  return (
    <AuthFrame title={t('checkMail')} intro={t('sentTo', { email })}>
      <TextField
        form={form}
        name="code"
        label={t('code')}
        helper={t('codeHelp')}
        keyboardType="numbers-and-punctuation"
        autoComplete="one-time-code"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={() => submit()}
      />
      <RetryNotice failure={notice} onRetry={submit} />
      <Button label={t('signIn')} busy={busy} onPress={submit} />
      <Inline spread>
        <Button small variant="text" label={t('sendAgain')} busy={resend.busy} onPress={resend.run} />
        <Button small variant="text" label={t('otherEmail')} onPress={onBack} />
      </Inline>
    </AuthFrame>
  )
}

export const WelcomeScreen = () => {
  const [{ email, sent }, setStep] = useState({ email: '', sent: false })
  return sent
    ? <CodeStep email={email} onBack={() => setStep({ email, sent: false })} />
    : <EmailStep email={email} onSent={(address) => setStep({ email: address, sent: true })} />
}
