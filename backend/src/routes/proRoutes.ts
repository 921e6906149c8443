import { proApi } from '@slr/contract'
import * as proController from '@/controllers/proController'
import { addressOf } from '@/middlewares/guard'
import { defineLimit } from '@/utils/rateLimit'
import { route } from './route'

const triesByAccount = defineLimit({ name: 'upgrade-account', points: 10, seconds: 3600 })
const triesByClient = defineLimit({ name: 'upgrade-client', points: 200, seconds: 3600 })

export const proRoutes = [
  route(proApi.upgrade, proController.upgrade, {
    limit: ({ req, user }) => Promise.all([triesByAccount(user._id), triesByClient(addressOf(req))]),
  }),
  route(proApi.codes, proController.codes),
  route(proApi.createCode, proController.createCode),
  route(proApi.withdrawCode, proController.withdrawCode),
  route(proApi.members, proController.members),
  route(proApi.grant, proController.grant),
  route(proApi.end, proController.end),
]
