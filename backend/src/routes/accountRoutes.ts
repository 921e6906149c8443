import express from 'express'
import { accountApi, deletionPages, Refusal } from '@slr/contract'
import * as accountController from '@/controllers/accountController'
import * as deletionPageController from '@/controllers/deletionPageController'
import { languageOf } from '@/middlewares/guard'
import { InputError } from '@/middlewares/handleError'
import { sendAddressForm } from '@/pages/deleteAccount'
import { limitSignInMail } from './authRoutes'
import { route, type Route } from './route'

const readForm = express.urlencoded({ limit: '2kb' })

/** A person at a web form needs the form back with the reason, where a program gets JSON. */
const refusingWithForm = ({ endpoint, serve }: Route): Route => ({
  endpoint,
  serve: async (req, res, next) => {
    try {
      await serve(req, res, next)
    } catch (error) {
      const refusal = error instanceof InputError ? new Refusal('invalid_input', 'bad_email') : error
      if (!(refusal instanceof Refusal)) {
        throw error
      }
      sendAddressForm(res, languageOf(req), { refusal, typed: String(req.body?.email ?? '') })
    }
  },
})

export const accountRoutes = [
  route(accountApi.providers, accountController.providers),
  route(accountApi.signInWithApple, accountController.signIn, { prepare: accountController.proveApple }),
  route(accountApi.appleNotice, accountController.takeNotice, { prepare: accountController.proveNotice }),
  route(accountApi.signInWithGoogle, accountController.signIn, { prepare: accountController.proveGoogle }),
  route(accountApi.remove, accountController.showRemoved, { prepare: accountController.remove }),
  ...[
    route(deletionPages.show, deletionPageController.show),
    route(deletionPages.request, deletionPageController.showMailed, {
      readBody: readForm,
      limit: limitSignInMail,
      prepare: deletionPageController.mailLink,
    }),
    route(deletionPages.confirm, deletionPageController.showOutcome, { readBody: readForm, prepare: deletionPageController.deleteByLink }),
  ].map(refusingWithForm),
]
