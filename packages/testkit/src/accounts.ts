import { createClient } from '@slr/client'
import { authApi, userApi, type UserChanges } from '@slr/contract'
import type { Mailbox } from './mailbox'

/** Signs a person up through a mailed link, as NAME@example.com with the username NAME. */
export const signUp = async (url: string, mailbox: Mailbox, username: string, profile: UserChanges = {}) => {
  const email = `${username.toLowerCase()}@example.com`
  const visitor = createClient(url)
  await visitor(authApi.sendLink, { body: { email } })
  const { token } = await mailbox.next(email)
  const { accessToken, refreshToken } = await visitor(authApi.verifyLink, { body: { token } })
  const api = createClient(url, accessToken)
  const user = await api(userApi.update, { body: { username, timeZone: 'UTC', ...profile } })
  return { id: user.id, username, email, user, accessToken, refreshToken, api }
}
export type Account = Awaited<ReturnType<typeof signUp>>
