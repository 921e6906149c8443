import { accountApi, proApi, type Provider, type ProviderSignIn } from '@slr/contract'
import { call } from './call'

export const accountService = {
  providers: () => call(accountApi.providers),
  signIn: (provider: Provider, body: ProviderSignIn) => call(provider === 'apple' ? accountApi.signInWithApple : accountApi.signInWithGoogle, { body }),
  upgrade: (code: string) => call(proApi.upgrade, { body: { code } }),
  remove: () => call(accountApi.remove),
}
