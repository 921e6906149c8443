import { inviteApi } from '@slr/contract'
import * as inviteController from '@/controllers/inviteController'
import { route } from './route'

export const inviteRoutes = [
  route(inviteApi.claim, inviteController.claim),
  route(inviteApi.withdraw, inviteController.withdraw),
  route(inviteApi.createForListing, inviteController.createForListing),
  route(inviteApi.listForListing, inviteController.listForListing),
]
