import type { authApi } from '@slr/contract'
import { presentSession } from '@/presenters/user'
import { mailSignInLink, signInWithCode, signInWithLink } from '@/services/auth/emailLinks'
import * as sessions from '@/services/auth/sessions'
import { visitorOf, type Call, type Handler } from './handler'

type Api = typeof authApi

export const mailLink = ({ body, language }: Call<Api['sendLink']>) => mailSignInLink(body.email, body.target, language, body.next)

export const verifyLink: Handler<Api['verifyLink']> = async ({ tx, body, ...call }) =>
  presentSession(await signInWithLink(tx, body.token, visitorOf(call)))

export const verifyCode: Handler<Api['verifyCode']> = async ({ tx, body, ...call }) =>
  presentSession(await signInWithCode(tx, body.email, body.code, visitorOf(call)))

export const watchForCopy = ({ body }: Call<Api['refresh']>) => sessions.endSessionIfCopied(body.refreshToken)

export const refresh: Handler<Api['refresh'], void> = async ({ tx, body, ...call }) =>
  presentSession(await sessions.refreshSession(tx, body.refreshToken, visitorOf(call).userAgent))

export const signOut: Handler<Api['signOut']> = ({ tx, body }) => sessions.signOut(tx, body.refreshToken)
