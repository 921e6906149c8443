import { SignJWT } from 'jose'
import { z } from 'zod'
import type { AppleSettings } from '@/config/providers'
import { claimsReader, emailVerified, identityVerifier, tokenRefused } from './identityToken'

const issuer = 'https://appleid.apple.com'

// Apple's guide shows the event as an object, and its servers send it as JSON text.
const noticeSchema = z.object({
  iat: z.number(),
  events: z.preprocess((event) => (typeof event === 'string' ? JSON.parse(event) : event), z.object({ type: z.string(), sub: z.string() })),
})

// Its guide has spelled a deletion both ways.
const revocations = ['consent-revoked', 'account-delete', 'account-deleted']

/** Checks Apple's identity tokens and notices, and gets and revokes the grant behind them. */
export const appleGateway = ({ appId, teamId, keyId, privateKey, url }: AppleSettings) => {
  const clientSecret = () => new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: keyId })
    .setIssuer(teamId)
    .setSubject(appId)
    .setAudience(issuer)
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(privateKey)

  const post = async (path: string, fields: Record<string, string>) => {
    const body = new URLSearchParams({ client_id: appId, client_secret: await clientSecret(), ...fields })
    const response = await fetch(new URL(path, url), { method: 'POST', body, signal: AbortSignal.timeout(10_000) })
    if (!response.ok) {
      throw new Error(`Apple answered ${path} with ${response.status}`)
    }
    return response
  }

  const signer = { name: 'Apple', issuers: [issuer], audiences: [appId], keysUrl: new URL('/auth/keys', url).href }
  const readClaims = claimsReader(signer)

  return {
    verify: identityVerifier({ ...signer, vouchesForEmail: emailVerified }),

    /** Reads a server-to-server notification. */
    readNotice: async (payload: string, now: Date) => {
      const notice = noticeSchema.safeParse(await readClaims(payload, now)).data
      if (!notice) {
        throw tokenRefused(signer.name)
      }
      // The time is in whole seconds, so it stands for the end of its second.
      return { revoked: revocations.includes(notice.events.type), subject: notice.events.sub, sentAt: new Date((notice.iat + 1) * 1000) }
    },

    /** Spends a sign-in's authorization code for a refresh token. */
    exchange: async (code: string) => {
      const response = await post('/auth/token', { grant_type: 'authorization_code', code })
      return z.object({ refresh_token: z.string() }).parse(await response.json()).refresh_token
    },

    revoke: async (token: string) => {
      await post('/auth/revoke', { token, token_type_hint: 'refresh_token' })
    },
  }
}
