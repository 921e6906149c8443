import { customAlphabet } from 'nanoid'
import { CODE_LIFETIME_MINUTES, Refusal, type SignInTarget } from '@slr/contract'
import type { Language } from '@slr/lang'
import { settings } from '@/config/env'
import { authTexts } from '@/lang/auth'
import { SignInLink, type SignInLinkRecord } from '@/models/SignInLink'
import { lookupBy, readById, type Tx } from '@/models/transaction'
import { undoEmailChange } from '@/services/account/undoEmailChange'
import { accountForEmail } from '@/services/user/createUser'
import { findByEmail, sharersOf } from '@/services/user/directory'
import { after, clock, MINUTE } from '@/utils/clock'
import { mailboxOf } from '@/utils/mailbox'
import { digest, newToken } from '@/utils/tokens'
import { mailsToAddress, postSignInMail } from './postSignInMail'
import { startSession, type Visitor } from './sessions'

const targetPaths: Record<SignInTarget, string> = { app: '/app/sign-in', admin: '/admin/sign-in', 'delete-account': '/delete-account' }
export const newCode = customAlphabet('0123456789', 8)

export const signInUrl = (token: string, target: SignInTarget = 'app') => `${settings.PUBLIC_URL}${targetPaths[target]}?token=${token}`

/** Stores a link and a code, either of which signs this address in once. */
export const createSignInLink = async (email: string, target: SignInTarget = 'app') => {
  const token = newToken()
  const code = newCode()
  const expiresAt = after(clock.now(), CODE_LIFETIME_MINUTES * MINUTE)
  await SignInLink.create({ _id: digest(token), email, codeHash: digest(email + code), expiresAt })
  return { url: signInUrl(token, target), token, code }
}

export const spacedCode = (code: string) => `${code.slice(0, 4)} ${code.slice(4)}`

/** The stored addresses that a mailbox proves. Where there are several, each comes with its account's name. */
const addressesOf = async (mailbox: string, tx?: Tx): Promise<{ email?: string, username?: string }[]> => {
  const sharers = await sharersOf(mailbox, tx)
  const owner = sharers.length > 0 ? await findByEmail(tx, mailbox) : { email: mailbox }
  return owner ? [owner, ...sharers] : sharers
}

export const mailSignInLink = async (typed: string, target: SignInTarget, language: Language, next?: string) => {
  const mailbox = mailboxOf(typed)
  await mailsToAddress(mailbox)
  const links = await Promise.all((await addressesOf(mailbox)).map(async ({ email = mailbox, username }) =>
    ({ username, ...await createSignInLink(email, target) })))
  const purpose = target === 'delete-account' ? 'delete' : 'signIn'
  const text = [
    authTexts(language, `${purpose}Lead`),
    ...links.flatMap(({ username, url, code }) => [
      ...(links.length > 1 ? [authTexts(language, username ? 'forAccount' : 'forUnnamedAccount', { username: username ?? '' })] : []),
      next && target === 'app' ? `${url}&next=${next}` : url,
      ...(target === 'app' ? [authTexts(language, 'code', { code: spacedCode(code) })] : []),
    ]),
    authTexts(language, 'lifetime', { minutes: CODE_LIFETIME_MINUTES }),
  ].join('\n\n')
  await postSignInMail({ to: mailbox, subject: authTexts(language, `${purpose}Subject`), text }, links.map(({ token }) => token))
}

const linksTo = lookupBy(SignInLink, 'email')

const spend = (tx: Tx, link: SignInLinkRecord | undefined) => {
  if (!link || link.expiresAt <= tx.now) {
    return undefined
  }
  tx.remove(SignInLink, { _id: link._id, email: link.email })
  return link
}

const spendToken = async (tx: Tx, token: string) => {
  const link = spend(tx, await readById(SignInLink, digest(token), tx))
  if (!link) {
    throw new Refusal('unauthenticated', 'link_spent')
  }
  return link
}

/** Spends a link's token and returns the address that it proves. */
export const spendSignInLink = async (tx: Tx, token: string) => (await spendToken(tx, token)).email

export const signInWithLink = async (tx: Tx, token: string, { language, userAgent }: Visitor) => {
  const { email, returnsUserId } = await spendToken(tx, token)
  const user = await (returnsUserId ? undoEmailChange(tx, returnsUserId, email) : accountForEmail(tx, email, language))
  return startSession(tx, user, { userAgent })
}

export const signInWithCode = async (tx: Tx, typed: string, code: string, { language, userAgent }: Visitor) => {
  const links = await Promise.all((await addressesOf(mailboxOf(typed), tx)).map(({ email = '' }) => linksTo(email, tx)))
  const link = spend(tx, links.flat().find(({ email, codeHash }) => codeHash === digest(email + code)))
  if (!link) {
    throw new Refusal('unauthenticated', 'code_wrong', { field: 'code' })
  }
  return startSession(tx, await accountForEmail(tx, link.email, language), { userAgent })
}

export const eraseSignInLinks = (tx: Tx, email: string) => tx.remove(SignInLink, { email, returnsUserId: { $exists: false } })
