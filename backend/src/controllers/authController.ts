import type { authApi } from '@slr/contract'
import { presentSession } from '@/presenters/user'
import { mailSignInLink, signInWithCode, signInWithLink } from '@/services/auth/emailLinks'
import * as sessions from '@/services/auth/sessions'
import type { Call, Handler } from './handler'

type Api = typeof authApi

export const mailLink = ({ body, language }: Call<Api['sendLink']>) => mailSignInLink(body.email, body.target, language)

export const verifyLink: Handler<Api['verifyLink']> = async ({ tx, body, language }) =>
  presentSession(await signInWithLink(tx, body.token, language))

export const verifyCode: Handler<Api['verifyCode']> = async ({ tx, body, language }) =>
  presentSession(await signInWithCode(tx, body.email, body.code, language))

export const watchForCopy = ({ body }: Call<Api['refresh']>) => sessions.endSessionIfCopied(body.refreshToken)

export const refresh: Handler<Api['refresh'], void> = async ({ tx, body }) =>
  presentSession(await sessions.refreshSession(tx, body.refreshToken))

export const signOut: Handler<Api['signOut']> = ({ tx, body }) => sessions.signOut(tx, body.refreshToken)
