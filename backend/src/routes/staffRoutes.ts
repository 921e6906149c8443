import { auditApi, moderationApi, reviewApi } from '@slr/contract'
import * as moderationController from '@/controllers/moderationController'
import * as reviewController from '@/controllers/reviewController'
import { route } from './route'

export const staffRoutes = [
  route(reviewApi.queue, reviewController.queue),
  route(reviewApi.next, reviewController.next),
  route(reviewApi.open, reviewController.open),
  route(reviewApi.release, reviewController.release),
  route(reviewApi.approve, reviewController.approve),
  route(reviewApi.reject, reviewController.reject),
  route(reviewApi.revoke, reviewController.revoke),
  route(auditApi.list, reviewController.audit),
  route(moderationApi.reports, moderationController.reports),
  route(moderationApi.resolve, moderationController.resolve),
  route(moderationApi.users, moderationController.users),
  route(moderationApi.user, moderationController.account),
  route(moderationApi.suspend, moderationController.suspension(true)),
  route(moderationApi.reinstate, moderationController.suspension(false)),
  route(moderationApi.takeDown, moderationController.takeListingDown),
  route(moderationApi.restore, moderationController.restoreListing),
  route(moderationApi.photo, moderationController.photo),
]
