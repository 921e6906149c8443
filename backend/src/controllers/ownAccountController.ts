import type { ownAccountApi } from '@slr/contract'
import { presentSessions } from '@/presenters/session'
import { presentUser } from '@/presenters/user'
import { awaitEmailChange, confirmEmailChange, mailEmailChange, type EmailChange } from '@/services/account/changeEmail'
import { listSessions, revokeSession } from '@/services/auth/sessions'
import type { Call, Handler } from './handler'

type Api = typeof ownAccountApi

export const sessions: Handler<Api['sessions']> = async ({ user, sessionId, query }) =>
  presentSessions(await listSessions(user._id, query), sessionId)

export const endSession: Handler<Api['endSession']> = ({ tx, user, params }) => revokeSession(tx, user._id, params.id)

export const mailCode = ({ user, body, language }: Call<Api['changeEmail']>) => mailEmailChange(user, body.email, language)

export const changeEmail: Handler<Api['changeEmail'], EmailChange> = async ({ tx, user, prepared }) =>
  presentUser(await awaitEmailChange(tx, user._id, prepared))

export const confirmEmail: Handler<Api['confirmEmail']> = async ({ tx, user, sessionId, body }) =>
  presentUser(await confirmEmailChange(tx, user._id, sessionId, body.code))
