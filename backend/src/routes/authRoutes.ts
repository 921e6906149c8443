import type { Request } from 'express'
import { authApi } from '@slr/contract'
import * as authController from '@/controllers/authController'
import { addressOf } from '@/middlewares/guard'
import { mailboxOf } from '@/utils/mailbox'
import { defineLimit } from '@/utils/rateLimit'
import { route } from './route'

const mailsFromClient = defineLimit({ name: 'sign-in-client', points: 300, seconds: 3600 })
const codeGuesses = defineLimit({ name: 'sign-in-code', points: 10, seconds: 3600 })

export const limitSignInMail = ({ req }: { req: Request }) => mailsFromClient(addressOf(req))

export const authRoutes = [
  route(authApi.sendLink, () => ({}), {
    limit: limitSignInMail,
    prepare: authController.mailLink,
  }),
  route(authApi.verifyLink, authController.verifyLink),
  route(authApi.verifyCode, authController.verifyCode, { limit: ({ body }) => codeGuesses(mailboxOf(body.email)) }),
  route(authApi.refresh, authController.refresh, { prepare: authController.watchForCopy }),
  route(authApi.signOut, authController.signOut),
]
