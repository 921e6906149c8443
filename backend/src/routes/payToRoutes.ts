import { payToApi } from '@slr/contract'
import * as payTo from '@/controllers/payToController'
import { defineLimit } from '@/utils/rateLimit'
import { route } from './route'

// Each change notifies everyone who owes the person.
const changes = defineLimit({ name: 'pay-to-changes', points: 20, seconds: 3600 })

export const payToRoutes = [
  route(payToApi.own, payTo.own),
  route(payToApi.change, payTo.change, { limit: ({ user }) => changes(user._id) }),
  route(payToApi.onDeal, payTo.onDeal),
]
