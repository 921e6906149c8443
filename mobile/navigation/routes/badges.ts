import type { Routes } from '../types'

export type BadgeParams = {
  IdentityVerification: undefined
  BlockedPeople: undefined
}

export const badgeRoutes: Routes<BadgeParams> = {
  IdentityVerification: { path: 'identity' },
  BlockedPeople: { path: 'blocked' },
}
