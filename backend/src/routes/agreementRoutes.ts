import { agreementApi } from '@slr/contract'
import * as agreementController from '@/controllers/agreementController'
import { pdfs } from '@/middlewares/shares'
import { defineLimit } from '@/utils/rateLimit'
import { route } from './route'

const downloads = defineLimit({ name: 'agreement-pdf', points: 30, seconds: 60 })

export const agreementRoutes = [
  route(agreementApi.open, agreementController.open),
  route(agreementApi.get, agreementController.get),
  route(agreementApi.sign, agreementController.sign),
  route(agreementApi.pdf, agreementController.pdf, { limit: ({ user }) => downloads(user._id), turns: pdfs }),
]
