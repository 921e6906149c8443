import { authApi } from '@slr/contract'
import { readSecret, withSecretsLock, writeSecret } from '@/platform/secrets'
import { failedWith } from './apiError'
import { call } from './call'

const LEFT_SESSIONS = 'leftSessions'

const readLeft = async () => (await readSecret(LEFT_SESSIONS))?.split(' ') ?? []

const changeLeft = (change: (tokens: string[]) => string[]) =>
  withSecretsLock(async () => writeSecret(LEFT_SESSIONS, change(await readLeft()).join(' ') || null))

export const authService = {
  sendLink: (email: string, next?: string) => call(authApi.sendLink, { body: { email, next } }),
  verifyLink: (token: string) => call(authApi.verifyLink, { body: { token } }),
  verifyCode: (email: string, code: string) => call(authApi.verifyCode, { body: { email, code } }),

  /** Notes a session to end, so that a sign-out made offline still reaches the server and stops its pushes. */
  leave: (refreshToken: string) => changeLeft((tokens) => [...tokens, refreshToken]),

  endLeftSessions: async () => {
    for (const refreshToken of await readLeft()) {
      const failure = await call(authApi.signOut, { body: { refreshToken } }).catch((error: unknown) => error)
      if (!failedWith(failure, 'network', 'unavailable', 'internal', 'rate_limited')) {
        await changeLeft((tokens) => tokens.filter((token) => token !== refreshToken))
      }
    }
  },
}
