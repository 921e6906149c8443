import { lazyScreen } from '../lazyScreen'
import type { Routes } from '../types'

export type AccountParams = {
  Profile: undefined
  Upgrade: { kind?: string, limit?: number } | undefined
  DeleteAccount: undefined
}

export const accountRoutes: Routes<AccountParams> = {
  Profile: { path: 'profile', screen: lazyScreen(() => import('@/screens/account/ProfileScreen')) },
  Upgrade: { path: 'upgrade', parse: { limit: Number }, screen: lazyScreen(() => import('@/screens/account/UpgradeScreen')) },
  DeleteAccount: { path: 'delete-account', screen: lazyScreen(() => import('@/screens/account/DeleteAccountScreen')) },
}
