import { ADDRESS_UNDO_DAYS, CODE_LIFETIME_MINUTES, invalidField } from '@slr/contract'
import type { Language } from '@slr/lang'
import { settings } from '@/config/env'
import { errorFacts, logger } from '@/config/logger'
import { postMail } from '@/gateways/mail'
import { authTexts } from '@/lang/auth'
import type { Tx } from '@/models/transaction'
import type { UserRecord } from '@/models/User'
import { eraseSignInLinks, newCode, signInUrl, spacedCode } from '@/services/auth/emailLinks'
import { mailsToAddress, postSignInMail } from '@/services/auth/postSignInMail'
import { findByEmail, readUser, saveUser } from '@/services/user/directory'
import { after, clock, MINUTE } from '@/utils/clock'
import { mailboxOf, readableAddress } from '@/utils/mailbox'
import { digest } from '@/utils/tokens'
import { offerUndo } from './undoEmailChange'

export type EmailChange = NonNullable<UserRecord['emailChange']>

const nameOf = ({ username }: UserRecord) => (username ? ` @${username}` : '')

/** Mails a code to the new address. Whether that address has an account is told only to someone who can read its mail. */
export const mailEmailChange = async (user: UserRecord, typed: string, language: Language): Promise<EmailChange> => {
  const email = mailboxOf(typed)
  if (email === user.email) {
    throw invalidField('email', 'email_unchanged')
  }
  await mailsToAddress(email)
  const code = newCode()
  const text = [
    authTexts(language, 'changeLead', { name: nameOf(user), code: spacedCode(code) }),
    authTexts(language, 'lifetime', { minutes: CODE_LIFETIME_MINUTES }),
  ].join('\n\n')
  await postSignInMail({ to: email, subject: authTexts(language, 'changeSubject'), text }, [])
  return { email, codeHash: digest(email + code), expiresAt: after(clock.now(), CODE_LIFETIME_MINUTES * MINUTE) }
}

export const awaitEmailChange = async (tx: Tx, userId: string, emailChange: EmailChange) =>
  saveUser(tx, await readUser(userId, tx), { emailChange })

const tellOldAddress = (user: UserRecord, to: string, email: string, undoToken?: string) => {
  const { language } = user
  const text = [
    authTexts(language, 'changedLead', { name: nameOf(user), email: readableAddress(email) }),
    ...undoToken
      ? [authTexts(language, 'undo', { days: ADDRESS_UNDO_DAYS }), signInUrl(undoToken)]
      : [authTexts(language, 'notYou', { contact: settings.CONTACT_EMAIL ?? settings.PUBLIC_URL })],
  ].join('\n\n')
  postMail({ to, subject: authTexts(language, 'changedSubject'), text })
    .catch((error: unknown) => logger.error('A change-of-address mail was not sent', errorFacts(error)))
}

export const confirmEmailChange = async (tx: Tx, userId: string, sessionId: string, code: string) => {
  const user = await readUser(userId, tx)
  const { email: old, emailChange } = user
  if (!emailChange || emailChange.expiresAt <= tx.now || emailChange.codeHash !== digest(emailChange.email + code)) {
    throw invalidField('code', 'code_wrong')
  }
  const { email } = emailChange
  if (await findByEmail(tx, email)) {
    throw invalidField('code', 'email_taken')
  }
  if (old) {
    eraseSignInLinks(tx, old)
    const undoToken = await offerUndo(tx, userId, sessionId, old)
    tx.afterCommit(() => tellOldAddress(user, mailboxOf(old), email, undoToken))
  }
  return saveUser(tx, user, { email, sharedMailbox: undefined, emailChange: undefined })
}
