import { ownAccountApi } from '@slr/contract'
import { download } from '@/controllers/exportController'
import * as ownAccount from '@/controllers/ownAccountController'
import { defineLimit } from '@/utils/rateLimit'
import { defineTurns } from '@/utils/turns'
import { route } from './route'

const changeMails = defineLimit({ name: 'email-change-mail', points: 10, seconds: 3600 })
const codeGuesses = defineLimit({ name: 'email-change-code', points: 10, seconds: 3600 })
const exportsAnHour = defineLimit({ name: 'exports', points: 10, seconds: 3600 })
const exportTurns = defineTurns({ each: 1, inFlight: 1, inAll: 2 })

export const ownAccountRoutes = [
  route(ownAccountApi.sessions, ownAccount.sessions),
  route(ownAccountApi.endSession, ownAccount.endSession),
  route(ownAccountApi.export, download, { limit: ({ user }) => exportsAnHour(user._id), turns: exportTurns }),
  route(ownAccountApi.changeEmail, ownAccount.changeEmail, { limit: ({ user }) => changeMails(user._id), prepare: ownAccount.mailCode }),
  route(ownAccountApi.confirmEmail, ownAccount.confirmEmail, { limit: ({ user }) => codeGuesses(user._id) }),
]
