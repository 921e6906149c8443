import { readProviderSettings } from '@/config/providers'
import { appleGateway } from './apple'
import { googleGateway } from './google'

export { tokenRefused, type VerifiedIdentity } from './identityToken'

/** A gateway for each provider that the environment sets up. */
export const connectProviders = () => {
  const { apple, google } = readProviderSettings()
  return { apple: apple && appleGateway(apple), google: google && googleGateway(google) }
}

export const providers = connectProviders()
