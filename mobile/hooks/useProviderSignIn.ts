import { useState } from 'react'
import type { Provider, ProviderSignIn } from '@slr/contract'
import { usableProviders } from '@/platform/identity'
import { inTime } from '@/platform/inTime'
import { accountService } from '@/services/accountService'
import { signIn, useSession } from '@/stores/session'
import { useAction } from './useAction'
import { useRead } from './useRead'

/** The providers that can be offered here, and sign-in through one. Closing a provider's sheet is not a failure. */
export const useProviderSignIn = () => {
  const read = async () => usableProviders(await accountService.providers())
  const { data: usable = {} } = useRead({ key: ['providers'], temporary: true, read })
  const [chosen, setChosen] = useState<Provider>()
  const finish = useAction(async ({ provider, answer }: { provider: Provider, answer?: Promise<ProviderSignIn | null> }) => {
    const proof = await answer
    // A sheet can answer after the person has given up on it and used their email.
    if (proof && !useSession.getState().user) {
      await signIn(await accountService.signIn(provider, proof))
    }
  }, { onFailure: () => true })
  const open = useAction(async (provider: Provider) => {
    setChosen(provider)
    const answer = usable[provider]?.()
    // The answer counts whenever it comes, but a sheet that gives none must not hold the buttons for good.
    await inTime(Promise.allSettled([answer]).then(() => finish.run({ provider, answer }))).catch(() => {})
  })
  return {
    run: open.run,
    retry: () => chosen && open.run(chosen),
    busy: open.busy || finish.busy,
    failure: open.busy ? undefined : finish.failure,
    hasApple: Boolean(usable.apple),
    hasGoogle: Boolean(usable.google),
  }
}
