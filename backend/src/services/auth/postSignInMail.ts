import { setTimeout as sleep } from 'node:timers/promises'
import { invalidField, Refusal } from '@slr/contract'
import { postMail, RecipientRefused, type Mail } from '@/gateways/mail'
import { SignInLink } from '@/models/SignInLink'
import { defineLimit } from '@/utils/rateLimit'
import { digest } from '@/utils/tokens'

// Shorter than the app's wait for an answer.
const PATIENCE = 8000

export const mailsToAddress = defineLimit({ name: 'sign-in-mail', points: 10, seconds: 15 * 60 })

/** Posts the mail that holds these links' tokens. A mail server that is merely slow is no failure: the mail goes on after the answer. */
export const postSignInMail = (mail: Mail, tokens: string[]) => Promise.race([
  sleep(PATIENCE, undefined, { ref: false }),
  postMail(mail).catch(async (error: unknown) => {
    // The code goes with the count, or failed mails would leave any number of codes to guess at.
    await SignInLink.deleteMany({ _id: { $in: tokens.map(digest) } })
    await mailsToAddress.refund(mail.to)
    throw error instanceof RecipientRefused ? invalidField('email', 'mail_refused') : new Refusal('unavailable', 'mail_failed')
  }),
])
