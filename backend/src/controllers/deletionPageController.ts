import type { deletionPages } from '@slr/contract'
import { sendAddressForm, sendConfirmation, sendOutcome } from '@/pages/deleteAccount'
import { deleteAccountByLink } from '@/services/account/deleteAccount'
import { mailSignInLink } from '@/services/auth/emailLinks'
import type { Call, Handler } from './handler'

type Pages = typeof deletionPages

export const show: Handler<Pages['show']> = ({ query, res, language }) =>
  (query.token ? sendConfirmation(res, language, query.token) : sendAddressForm(res, language))

export const mailLink = ({ body, language }: Call<Pages['request']>) => mailSignInLink(body.email, 'delete-account', language)

export const showMailed: Handler<Pages['request'], void> = ({ tx, res, language }) =>
  tx.afterCommit(() => sendOutcome(res, language, 'mailed'))

export const deleteByLink = ({ body }: Call<Pages['confirm']>) => deleteAccountByLink(body.token)

export const showOutcome: Handler<Pages['confirm'], boolean> = ({ tx, prepared: deleted, res, language }) =>
  tx.afterCommit(() => sendOutcome(res, language, deleted ? 'deleted' : 'noAccount'))
