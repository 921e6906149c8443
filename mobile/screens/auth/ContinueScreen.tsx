import { AuthFrame } from '@/components/auth/AuthFrame'
import { RetryNotice } from '@/components/auth/RetryNotice'
import { Button } from '@/components/ui'
import { useLinkSignIn } from '@/hooks/useSignIn'
import { useTexts } from '@/hooks/useTexts'
import { authTexts } from '@/lang/auth'
import { commonTexts } from '@/lang/common'
import { dropSignInToken } from '@/stores/links'
import { useSession } from '@/stores/session'

interface ContinueScreenProps {
  token: string
}

/** Where a mailed link lands. Only a tap spends its token, because mail scanners open links and run their scripts. */
export const ContinueScreen = ({ token }: ContinueScreenProps) => {
  const t = useTexts(authTexts)
  const common = useTexts(commonTexts)
  const username = useSession(({ user }) => user?.username)
  const { run, busy, failure } = useLinkSignIn(token)
  const spent = failure?.reason === 'unauthenticated' || failure?.reason === 'invalid_input'
  return (
    <AuthFrame title={t('finishTitle')} intro={username && !busy ? t('switchHint', { name: `@${username}` }) : t('finishHint')}>
      <RetryNotice failure={failure} onRetry={run} />
      {!spent && <Button label={common('continue')} busy={busy} onPress={run} />}
      <Button
        variant={spent ? 'primary' : 'text'}
        label={spent && !username ? t('newLink') : common('cancel')}
        disabled={busy}
        onPress={dropSignInToken}
      />
    </AuthFrame>
  )
}
