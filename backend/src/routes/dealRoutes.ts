import { allowanceApi, eventApi, hidingApi, inboxApi } from '@slr/contract'
import * as dealController from '@/controllers/dealController'
import { route } from './route'

export const dealRoutes = [
  route(inboxApi.list, dealController.inbox),
  route(allowanceApi.get, dealController.allowance),
  route(eventApi.loan, dealController.events('loan')),
  route(eventApi.rental, dealController.events('rental')),
  route(hidingApi.hide, dealController.hide(true)),
  route(hidingApi.show, dealController.hide(false)),
]
