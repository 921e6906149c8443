import { problemTexts } from '@slr/lang'
import { ProviderButtons } from '@/components/account/ProviderButtons'
import { AuthFrame } from '@/components/auth/AuthFrame'
import { RetryNotice } from '@/components/auth/RetryNotice'
import { TextField } from '@/components/form/Input'
import { Button, Inline, Notice } from '@/components/ui'
import { useCodeStep, useEmailStep, useSessionEnding } from '@/hooks/useSignIn'
import { useTexts } from '@/hooks/useTexts'
import { authTexts } from '@/lang/auth'
import { useLinks } from '@/stores/links'
import { stopAwaitingCode, useMailedCode } from '@/stores/mailedCode'

interface StepProps {
  email: string
}

const EmailStep = ({ email }: StepProps) => {
  const t = useTexts(authTexts)
  const problems = useTexts(problemTexts)
  const ending = useSessionEnding()
  const linkWaiting = useLinks(({ path }) => path !== null)
  const { form, submit, busy, notice } = useEmailStep(email)
  return (
    <AuthFrame title={t('signIn')} intro={t('intro')}>
      {ending && <Notice tone="waiting" icon="logout" message={problems(`session_${ending}`)} />}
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

const CodeStep = ({ email }: StepProps) => {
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
        <Button small variant="text" label={t('otherEmail')} onPress={() => stopAwaitingCode()} />
      </Inline>
    </AuthFrame>
  )
}

export const WelcomeScreen = () => {
  const { email, awaited } = useMailedCode()
  return awaited ? <CodeStep email={email} /> : <EmailStep email={email} />
}
