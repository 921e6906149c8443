import { authApi } from '@slr/contract'
import * as authController from '@/controllers/authController'
import { addressOf } from '@/middlewares/guard'
import { defineLimit } from '@/utils/rateLimit'
import { route } from './route'

const mailsToAddress = defineLimit({ name: 'sign-in-mail', points: 10, seconds: 15 * 60 })
const mailsFromClient = defineLimit({ name: 'sign-in-client', points: 300, seconds: 3600 })
const codeGuesses = defineLimit({ name: 'sign-in-code', points: 10, seconds: 3600 })

export const authRoutes = [
  route(authApi.sendLink, () => ({}), {
    limit: ({ req, body }) => Promise.all([mailsFromClient(addressOf(req)), mailsToAddress(body.email)]),
    prepare: authController.mailLink,
  }),
  route(authApi.verifyLink, authController.verifyLink),
  route(authApi.verifyCode, authController.verifyCode, { limit: ({ body }) => codeGuesses(body.email) }),
  route(authApi.refresh, authController.refresh, { prepare: authController.watchForCopy }),
  route(authApi.signOut, authController.signOut),
]
