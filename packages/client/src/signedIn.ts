import type { Endpoint, Session } from '@slr/contract'
import { ApiError, failedWith } from './errors'

type Renew = (rejectedToken: string) => Promise<void>

/** Makes the callers that meet an expired token together share one renewal. */
export const sharedRenewal = (renew: Renew): Renew => {
  let renewal: Promise<void> | undefined
  return (rejectedToken) => renewal ??= renew(rejectedToken).finally(() => {
    renewal = undefined
  })
}

/** Sends as whoever is signed in, renewing their token on a 401. An answer never reaches a later account. */
export const signedInAs = (currentSession: () => Session | null, renew: Renew) =>
  async <Answer>({ access }: Endpoint, send: (headers: Record<string, string>) => Promise<Answer>) => {
    const session = access === 'public' ? null : currentSession()
    if (!session) {
      return send({})
    }
    const sameAccount = () => {
      const now = currentSession()
      if (now?.user.id !== session.user.id) {
        throw new ApiError('unauthenticated')
      }
      return now
    }
    const attempt = async (renewals: number): Promise<Answer> => {
      const { accessToken } = sameAccount()
      try {
        return await send({ Authorization: `Bearer ${accessToken}` })
      } catch (error) {
        if (!failedWith(error, 'unauthenticated') || renewals === 0) {
          throw error
        }
        await renew(accessToken)
        return attempt(renewals - 1)
      }
    }

    // The first renewal may only take over another tab's token, which can have expired too.
    const answer = await attempt(2)
    sameAccount()
    return answer
  }
