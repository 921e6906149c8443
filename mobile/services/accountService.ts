import { accountApi, ownAccountApi, proApi, userApi, type Provider, type ProviderSignIn, type User } from '@slr/contract'
import { call } from './call'
import { currentSession } from './credentials'
import { send } from './http'

/** The socket can hear that the session is over before this is answered, and `call` would then drop the answer. */
const remove = async () => {
  // Renews the token if it has expired.
  await call(userApi.me)
  const { method, path } = accountApi.remove
  return (await send<User>({ method, url: path, headers: { Authorization: `Bearer ${currentSession()?.accessToken}` } })).data
}

export const accountService = {
  providers: () => call(accountApi.providers),
  signIn: (provider: Provider, body: ProviderSignIn) => call(provider === 'apple' ? accountApi.signInWithApple : accountApi.signInWithGoogle, { body }),
  upgrade: (code: string) => call(proApi.upgrade, { body: { code } }),
  devices: (cursor?: string) => call(ownAccountApi.sessions, { query: { cursor } }),
  signOutDevice: (id: string) => call(ownAccountApi.endSession, { params: { id } }),
  changeEmail: (email: string) => call(ownAccountApi.changeEmail, { body: { email } }),
  confirmEmail: (code: string) => call(ownAccountApi.confirmEmail, { body: { code } }),
  remove,
}
