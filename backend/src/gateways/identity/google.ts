import type { GoogleSettings } from '@/config/providers'
import { emailVerified, identityVerifier } from './identityToken'

/** Checks Google's identity tokens. Android's audience is the web client; iOS can name either. */
export const googleGateway = ({ webClientId, iosClientId, keysUrl }: GoogleSettings) => ({
  clients: { webClientId, iosClientId },
  verify: identityVerifier({
    name: 'Google',
    issuers: ['https://accounts.google.com', 'accounts.google.com'],
    audiences: iosClientId ? [webClientId, iosClientId] : [webClientId],
    keysUrl,
    // Any other address was verified once, and may have changed hands since.
    vouchesForEmail: (claims) => emailVerified(claims) && (Boolean(claims.hd) || /@gmail\.com$/i.test(String(claims.email))),
  }),
})
