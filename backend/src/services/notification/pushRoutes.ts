import { installTokenPrefix } from '@slr/contract'
import { pushSettings } from '@/config/push'

export type PushRouteName = 'relay' | 'web'

/** The route that can wake the device behind a token. A Web Push token is a subscription in JSON. */
export const routeOfToken = (token: string): PushRouteName | undefined => {
  if (token.startsWith(installTokenPrefix)) {
    return undefined
  }
  return token.startsWith('{') ? 'web' : 'relay'
}

/** The routes that the operator has turned on. */
export const openPushRoutes = (): PushRouteName[] => [
  ...pushSettings.PUSH_RELAY_URL ? ['relay' as const] : [],
  ...pushSettings.WEB_PUSH === 'on' ? ['web' as const] : [],
]
