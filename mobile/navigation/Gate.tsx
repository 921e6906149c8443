import { useEffect } from 'react'
import { ContinueScreen } from '@/screens/auth/ContinueScreen'
import { WelcomeScreen } from '@/screens/auth/WelcomeScreen'
import { UsernameScreen } from '@/screens/auth/UsernameScreen'
import { keepWaitingLink, useLinks } from '@/stores/links'
import { useSession } from '@/stores/session'
import { AppNavigator } from './AppNavigator'

/** Chooses between sign-in, username setup and the app. Each account gets a navigator of its own. */
export const Gate = () => {
  const accountId = useSession(({ user }) => user?.id)
  const named = useSession(({ user }) => !!user?.username)
  const { path, signInToken } = useLinks()

  useEffect(() => {
    if (path && !named) {
      void keepWaitingLink(path)
    }
  }, [path, named])

  if (signInToken) {
    return <ContinueScreen key={signInToken} token={signInToken} />
  }
  if (!accountId) {
    return <WelcomeScreen />
  }
  return named ? <AppNavigator key={accountId} /> : <UsernameScreen key={accountId} />
}
