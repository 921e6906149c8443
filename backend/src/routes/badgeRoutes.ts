import { badgeApi } from '@slr/contract'
import * as badgeController from '@/controllers/badgeController'
import { defineLimit } from '@/utils/rateLimit'
import { route } from './route'

const reviewRequests = defineLimit({ name: 'review-requests', points: 20, seconds: 24 * 3600 })

export const badgeRoutes = [
  route(badgeApi.identity, badgeController.identity),
  route(badgeApi.sendIdentity, badgeController.sendIdentity, { limit: ({ user }) => reviewRequests(user._id) }),
  route(badgeApi.withdrawIdentity, badgeController.withdrawIdentity),
  route(badgeApi.ownership, badgeController.ownership),
  route(badgeApi.sendOwnership, badgeController.sendOwnership, { limit: ({ user }) => reviewRequests(user._id) }),
  route(badgeApi.withdrawOwnership, badgeController.withdrawOwnership),
]
