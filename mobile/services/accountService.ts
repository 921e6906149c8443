import { accountApi, ownAccountApi, proApi, userApi, type Provider, type ProviderSignIn, type User } from '@slr/contract'
import type { Language } from '@slr/lang'
import { fetchFile } from '@/platform/files'
import { serverUrl } from '@/platform/server'
import { call } from './call'
import { currentSession } from './credentials'
import { send } from './http'

/** For a request that does not go through `call`, which renews the token if it has expired. */
const freshHeaders = async () => {
  await call(userApi.me)
  return { Authorization: `Bearer ${currentSession()?.accessToken}` }
}

/** The socket can hear that the session is over before this is answered, and `call` would then drop the answer. */
const remove = async () => {
  const { method, path } = accountApi.remove
  return (await send<User>({ method, url: path, headers: await freshHeaders() })).data
}

const download = async (name: string, language: Language) => {
  const { path, produces: [type] } = ownAccountApi.export
  return fetchFile({ name, type, url: serverUrl() + path, headers: { ...await freshHeaders(), 'Accept-Language': language } })
}

export const accountService = {
  providers: () => call(accountApi.providers),
  signIn: (provider: Provider, body: ProviderSignIn) =>
    call(provider === 'apple' ? accountApi.signInWithApple : accountApi.signInWithGoogle, { body }),
  upgrade: (code: string) => call(proApi.upgrade, { body: { code } }),
  devices: (cursor?: string) => call(ownAccountApi.sessions, { query: { cursor } }),
  signOutDevice: (id: string) => call(ownAccountApi.endSession, { params: { id } }),
  changeEmail: (email: string) => call(ownAccountApi.changeEmail, { body: { email } }),
  confirmEmail: (code: string) => call(ownAccountApi.confirmEmail, { body: { code } }),
  download,
  remove,
}
