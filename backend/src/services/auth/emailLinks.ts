import { customAlphabet } from 'nanoid'
import { Refusal, type SignInTarget } from '@slr/contract'
import type { Language } from '@slr/lang'
import { settings } from '@/config/env'
import { authTexts } from '@/lang/auth'
import { SignInLink, type SignInLinkRecord } from '@/models/SignInLink'
import { lookupBy, readById, type Tx } from '@/models/transaction'
import { accountForEmail } from '@/services/user/createUser'
import { after, clock, MINUTE } from '@/utils/clock'
import { digest, newToken } from '@/utils/tokens'
import { mailsToAddress, postSignInMail } from './postSignInMail'
import { startSession } from './sessions'

const LIFETIME_MINUTES = 30

const targetPaths: Record<SignInTarget, string> = { app: '/app/sign-in', admin: '/admin/sign-in', 'delete-account': '/delete-account' }
const newCode = customAlphabet('0123456789', 8)

/** Stores a link and a code, either of which signs this address in once. */
export const createSignInLink = async (email: string, target: SignInTarget = 'app') => {
  const token = newToken()
  const code = newCode()
  await SignInLink.create({ _id: digest(token), email, codeHash: digest(email + code), expiresAt: after(clock.now(), LIFETIME_MINUTES * MINUTE) })
  return { url: `${settings.PUBLIC_URL}${targetPaths[target]}?token=${token}`, token, code }
}

export const mailSignInLink = async (email: string, target: SignInTarget, language: Language) => {
  await mailsToAddress(email)
  const { url, token, code } = await createSignInLink(email, target)
  const purpose = target === 'delete-account' ? 'delete' : 'signIn'
  const text = [
    authTexts(language, `${purpose}Lead`),
    url,
    ...(target === 'app' ? [authTexts(language, 'code', { code: `${code.slice(0, 4)} ${code.slice(4)}` })] : []),
    authTexts(language, 'lifetime', { minutes: LIFETIME_MINUTES }),
  ].join('\n\n')
  await postSignInMail({ to: email, subject: authTexts(language, `${purpose}Subject`), text }, token)
}

const linksTo = lookupBy(SignInLink, 'email')

const spend = (tx: Tx, link: SignInLinkRecord | undefined) => {
  if (!link || link.expiresAt <= tx.now) {
    return undefined
  }
  tx.remove(SignInLink, { _id: link._id, email: link.email })
  return link
}

/** Spends a link's token and returns the address that it proves. */
export const spendSignInLink = async (tx: Tx, token: string) => {
  const link = spend(tx, await readById(SignInLink, digest(token), tx))
  if (!link) {
    throw new Refusal('unauthenticated', 'link_spent')
  }
  return link.email
}

export const signInWithLink = async (tx: Tx, token: string, language: Language) =>
  startSession(tx, await accountForEmail(tx, await spendSignInLink(tx, token), language))

export const signInWithCode = async (tx: Tx, email: string, code: string, language: Language) => {
  if (!spend(tx, (await linksTo(email, tx)).find(({ codeHash }) => codeHash === digest(email + code)))) {
    throw new Refusal('unauthenticated', 'code_wrong', { field: 'code' })
  }
  return startSession(tx, await accountForEmail(tx, email, language))
}

export const eraseSignInLinks = (tx: Tx, email: string) => tx.remove(SignInLink, { email })
