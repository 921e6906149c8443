import * as Apple from 'expo-apple-authentication'
import Constants from 'expo-constants'
import { nanoid } from 'nanoid'
import { Platform } from 'react-native'
import { GoogleOneTapSignIn, isErrorWithCode, isSuccessResponse } from 'react-native-nitro-google-signin'
import type { Provider, Providers, ProviderSignIn } from '@slr/contract'

const askApple = async (nonce: string) => {
  try {
    const requestedScopes = [Apple.AppleAuthenticationScope.FULL_NAME, Apple.AppleAuthenticationScope.EMAIL]
    const { identityToken, authorizationCode, fullName } = await Apple.signInAsync({ requestedScopes, nonce })
    const displayName = [fullName?.givenName, fullName?.familyName].filter(Boolean).join(' ')
    return identityToken ? { token: identityToken, nonce, authorizationCode: authorizationCode ?? undefined, displayName } : null
  } catch (error) {
    if (isErrorWithCode(error) && String(error.code) === 'ERR_REQUEST_CANCELED') {
      return null
    }
    throw error
  }
}

const askGoogle = async (nonce: string, clients: NonNullable<Providers['google']>) => {
  GoogleOneTapSignIn.configure({ ...clients, nonce })
  await GoogleOneTapSignIn.checkPlayServices()
  // The silent flow could answer with a saved token, which would carry an older nonce.
  const response = await GoogleOneTapSignIn.presentExplicitSignIn()
  if (!isSuccessResponse(response)) {
    return null
  }
  // Our own session takes over from here, so the phone keeps nothing of Google's. The token is good even if that fails.
  await GoogleOneTapSignIn.signOut().catch(() => {})
  return { token: response.data.idToken, nonce }
}

// On iOS, Google's SDK stops the app if the build lacks the URL scheme of its client.
const canUseGoogle = ({ iosClientId }: NonNullable<Providers['google']>) =>
  Platform.OS === 'android' || (iosClientId !== undefined && iosClientId === Constants.expoConfig?.extra?.googleIosClientId)

/** Opens a provider's own sheet. Gives null if the person closes it. */
type AskProvider = () => Promise<ProviderSignIn | null>

/** The providers that the server accepts and this phone can open. */
export const usableProviders = async ({ apple, google }: Providers): Promise<Partial<Record<Provider, AskProvider>>> => ({
  apple: apple && await Apple.isAvailableAsync() ? () => askApple(nanoid(32)) : undefined,
  google: google && canUseGoogle(google) ? () => askGoogle(nanoid(32), google) : undefined,
})
