import { useController, useFormState } from 'react-hook-form'
import { problemTexts } from '@slr/lang'
import { AuthFrame } from '@/components/auth/AuthFrame'
import { Input } from '@/components/form/Input'
import { CheckboxField } from '@/components/form/Toggles'
import { Button, Icon } from '@/components/ui'
import { useAction } from '@/hooks/useAction'
import { useSuspended } from '@/hooks/useBarred'
import { useOperator } from '@/hooks/useOperator'
import { useTexts } from '@/hooks/useTexts'
import { useAvailability, useUsernameSetup } from '@/hooks/useUsernameSetup'
import { authTexts } from '@/lang/auth'
import { commonTexts } from '@/lang/common'
import { acceptanceOf, operatorTexts } from '@/lang/operator'
import { suspensionTexts } from '@/lang/suspension'
import { signOut } from '@/stores/session'
import { useTheme } from '@/theme'

const UsernameField = ({ form, submit }: Pick<ReturnType<typeof useUsernameSetup>, 'form' | 'submit'>) => {
  const t = useTexts(authTexts)
  const problems = useTexts(problemTexts)
  const { colors } = useTheme()
  const { field, fieldState } = useController({ control: form.control, name: 'username' })
  const { state, username = '' } = useAvailability(field.value)

  const notes: { helper?: string, error?: string } = {
    unknown: { helper: t('usernameHelp') },
    checking: { helper: t('checking') },
    free: { helper: t('available', { username }) },
    taken: { error: problems('username_taken') },
    reserved: { error: problems('username_reserved') },
    invalid: { error: problems('username_format') },
  }[state]
  const error = fieldState.error?.message ?? notes.error

  return (
    <Input
      ref={field.ref}
      label={t('username')}
      icon="alternate-email"
      value={field.value}
      onChangeText={field.onChange}
      helper={notes.helper}
      error={error}
      right={state === 'free' && !error && <Icon name="check-circle" color={colors.success} />}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="done"
      onSubmitEditing={() => submit()}
    />
  )
}

/** Shown where the server has terms. If they could not be read, its refusal to go on says so. */
const TermsField = ({ form }: Pick<ReturnType<typeof useUsernameSetup>, 'form'>) => {
  const t = useTexts(operatorTexts)
  const { termsUrl, privacyUrl } = useOperator()
  const { errors } = useFormState({ control: form.control, name: 'acceptTerms' })
  return !!(termsUrl ?? privacyUrl ?? errors.acceptTerms ?? form.getValues('acceptTerms'))
    && <CheckboxField form={form} name="acceptTerms" label={t(acceptanceOf({ termsUrl, privacyUrl }))} />
}

export const UsernameScreen = () => {
  const t = useTexts(authTexts)
  const common = useTexts(commonTexts)
  const signingOut = useAction(signOut)
  const { form, submit, busy } = useUsernameSetup()
  const suspension = useTexts(suspensionTexts)
  const leave = <Button small variant="text" label={t('signOut')} onPress={() => signingOut.run()} />
  if (useSuspended()) {
    return <AuthFrame title={suspension('title')} intro={suspension('inherited')}>{leave}</AuthFrame>
  }
  return (
    <AuthFrame title={t('usernameTitle')} intro={t('usernameIntro')}>
      <UsernameField form={form} submit={submit} />
      <TermsField form={form} />
      <Button label={common('continue')} busy={busy} onPress={submit} />
      {leave}
    </AuthFrame>
  )
}
