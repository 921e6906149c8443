import type { Routes } from '../types'

export type AccountParams = {
  Profile: undefined
  /** `next` is where the person was heading, if the limit stopped them before its screen opened. */
  Upgrade: { kind?: string, limit?: number, next?: 'Chat' | 'ListingEditor' } | undefined
  Devices: undefined
  DeleteAccount: undefined
}

export const accountRoutes: Routes<AccountParams> = {
  Profile: { path: 'profile' },
  Upgrade: { path: 'upgrade', parse: { limit: Number } },
  Devices: { path: 'devices' },
  DeleteAccount: { path: 'delete-account' },
}
