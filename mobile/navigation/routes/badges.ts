import { lazyScreen } from '../lazyScreen'
import type { Routes } from '../types'

export type BadgeParams = {
  IdentityVerification: undefined
  BlockedPeople: undefined
}

export const badgeRoutes: Routes<BadgeParams> = {
  IdentityVerification: { path: 'identity', screen: lazyScreen(() => import('@/screens/badges/IdentityVerificationScreen')) },
  BlockedPeople: { path: 'blocked', screen: lazyScreen(() => import('@/screens/badges/BlockedPeopleScreen')) },
}
