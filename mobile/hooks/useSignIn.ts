import { useEffect, useState } from 'react'
import { z } from 'zod'
import { emailSchema, problem, signInCodeSchema, type Session, type SessionEnding } from '@slr/contract'
import { authService } from '@/services/authService'
import { lastEnding } from '@/services/credentials'
import { dropSignInToken, signInTokenOf, waitingScreen } from '@/stores/links'
import { awaitCode } from '@/stores/mailedCode'
import { signIn } from '@/stores/session'
import type { Failure } from './failure'
import { useAction } from './useAction'
import { useZodForm } from './useZodForm'

const emailFormSchema = z.object({ email: emailSchema })

/** The field takes the code, or the link pasted whole. */
const proofFormSchema = z.object({
  code: z.string().transform((text, context) => {
    const token = signInTokenOf(text)
    const code = signInCodeSchema.shape.code.safeParse(text).data
    if (token) {
      return { token }
    }
    if (code) {
      return { code }
    }
    context.addIssue({ code: 'custom', message: problem('code_wrong') })
    return z.NEVER
  }),
})

/** Sign-in shows what has no field as a notice with a retry, in place of a passing toast. */
const shownAsNotice = ({ fields }: Failure) => !fields

const noticeOf = (failure?: Failure) => (failure && shownAsNotice(failure) ? failure : undefined)

const finish = async (session: Session) => {
  await signIn(session)
  dropSignInToken()
}

/** Why the person is back at Sign-in, unless they signed out themselves. */
export const useSessionEnding = () => {
  const [ending, setEnding] = useState<SessionEnding>()
  useEffect(() => void lastEnding.read().then(setEnding, () => {}), [])
  return ending
}

const mailCode = (email: string) => authService.sendLink(email, waitingScreen()).then(() => awaitCode(email))

export const useEmailStep = (email: string) => {
  const form = useZodForm(emailFormSchema, { email })
  const send = useAction(mailCode, { form, onFailure: shownAsNotice })
  return { form, submit: form.handleSubmit((values) => send.run(values.email)), busy: send.busy, notice: noticeOf(send.failure) }
}

export const useCodeStep = (email: string, sentAgain: string) => {
  const form = useZodForm(proofFormSchema, { code: '' })
  const verify = useAction(
    ({ code: { token, code } }: z.output<typeof proofFormSchema>) =>
      (token === undefined ? authService.verifyCode(email, code) : authService.verifyLink(token)),
    { form, onFailure: shownAsNotice, onDone: finish },
  )
  const resend = useAction(() => mailCode(email), { success: sentAgain })
  return { form, submit: form.handleSubmit(verify.run), busy: verify.busy, notice: noticeOf(verify.failure), resend }
}

/** Spends a mailed link's token. */
export const useLinkSignIn = (token: string) => useAction(() => authService.verifyLink(token), { onFailure: () => true, onDone: finish })
