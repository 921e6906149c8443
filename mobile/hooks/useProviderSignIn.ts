import { useState } from 'react'
import type { Provider } from '@slr/contract'
import { usableProviders } from '@/platform/identity'
import { accountService } from '@/services/accountService'
import { signIn, useSession } from '@/stores/session'
import { useAction } from './useAction'
import { useRead } from './useRead'

/** The providers that can be offered here, and sign-in through one. Closing a provider's sheet is not a failure. */
export const useProviderSignIn = () => {
  const { data: usable = {} } = useRead({ key: ['providers'], temporary: true, read: async () => usableProviders(await accountService.providers()) })
  const [chosen, setChosen] = useState<Provider>()
  const action = useAction(async (provider: Provider) => {
    setChosen(provider)
    const proof = await usable[provider]?.()
    // A sheet can answer after the person has given up on it and used their email.
    if (proof && !useSession.getState().user) {
      await signIn(await accountService.signIn(provider, proof))
    }
  }, { onFailure: () => true })
  return { ...action, retry: () => chosen && action.run(chosen), hasApple: Boolean(usable.apple), hasGoogle: Boolean(usable.google) }
}
