import { createRemoteJWKSet, errors, jwtVerify, type JWTPayload } from 'jose'
import { Refusal } from '@slr/contract'
import { mailboxOf } from '@/utils/mailbox'

/** Who a provider says that someone is. */
export interface VerifiedIdentity {
  subject: string
  nonce: string
  expiresAt: Date
  /** Present only where the provider vouches that the person owns it now. */
  email?: string
  name?: string
}

interface Signer {
  name: string
  issuers: string[]
  audiences: string[]
  keysUrl: string
}

interface Issuer extends Signer {
  vouchesForEmail: (claims: JWTPayload) => boolean
}

/** Seconds by which our clock may differ from a provider’s. */
const clockTolerance = 30

// Providers send this claim as a boolean or as text, and "false" is truthy.
export const emailVerified = (claims: JWTPayload) => String(claims.email_verified) === 'true'

export const tokenRefused = (provider: string) => new Refusal('unauthenticated', 'provider_token_refused', { values: { provider } })

const isTokenFault = (error: unknown) =>
  error instanceof errors.JOSEError && ![errors.JOSEError.code, errors.JWKSTimeout.code, errors.JWKSInvalid.code].includes(error.code)

const asText = (claim: unknown) => typeof claim === 'string' ? claim : undefined

/** Makes the check of anything that one provider signs: signature, issuer, audience and expiry. */
export const claimsReader = ({ name, issuers, audiences, keysUrl }: Signer) => {
  const keys = createRemoteJWKSet(new URL(keysUrl))

  return async (token: string, now: Date) => {
    const { payload } = await jwtVerify(token, keys, {
      algorithms: ['RS256'],
      issuer: issuers,
      audience: audiences,
      currentDate: now,
      clockTolerance,
    }).catch((error: unknown) => {
      throw isTokenFault(error) ? tokenRefused(name) : new Refusal('unavailable', 'provider_unreachable', { values: { provider: name } })
    })
    return payload
  }
}

/** Makes the check of one provider's identity tokens, which must also carry the nonce. */
export const identityVerifier = ({ vouchesForEmail, ...signer }: Issuer) => {
  const { name } = signer
  const readClaims = claimsReader(signer)

  return async (token: string, nonce: string | undefined, now: Date): Promise<VerifiedIdentity> => {
    const payload = await readClaims(token, now)
    if (!payload.sub || !payload.exp || !nonce || payload.nonce !== nonce) {
      throw tokenRefused(name)
    }
    return {
      subject: payload.sub,
      nonce,
      expiresAt: new Date((payload.exp + clockTolerance) * 1000),
      email: vouchesForEmail(payload) ? mailboxOf(asText(payload.email) ?? '') || undefined : undefined,
      name: asText(payload.name),
    }
  }
}
