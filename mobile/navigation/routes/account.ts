import { lazyScreen } from '../lazyScreen'
import type { Routes } from '../types'

export type AccountParams = {
  Profile: undefined
  /** `next` is where the person was heading, if the limit stopped them before its screen opened. */
  Upgrade: { kind?: string, limit?: number, next?: 'Chat' | 'ListingEditor' } | undefined
  DeleteAccount: undefined
}

export const accountRoutes: Routes<AccountParams> = {
  Profile: { path: 'profile', screen: lazyScreen(() => import('@/screens/account/ProfileScreen')) },
  Upgrade: { path: 'upgrade', parse: { limit: Number }, screen: lazyScreen(() => import('@/screens/account/UpgradeScreen')) },
  DeleteAccount: { path: 'delete-account', screen: lazyScreen(() => import('@/screens/account/DeleteAccountScreen')) },
}
