import { SignJWT } from 'jose'
import { z } from 'zod'
import type { AppleSettings } from '@/config/providers'
import { emailVerified, identityVerifier } from './identityToken'

const issuer = 'https://appleid.apple.com'

/** Checks Apple's identity tokens, and gets and revokes the grant behind them. */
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

  return {
    verify: identityVerifier({ name: 'Apple', issuers: [issuer], audiences: [appId], keysUrl: new URL('/auth/keys', url).href, vouchesForEmail: emailVerified }),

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
