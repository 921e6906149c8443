import { z } from 'zod'
import { emailSchema, problem, signInCodeSchema, type Session } from '@slr/contract'
import { authService } from '@/services/authService'
import { dropSignInToken, signInTokenOf, waitingScreen } from '@/stores/links'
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

const sendLink = (email: string) => authService.sendLink(email, waitingScreen())

export const useEmailStep = (email: string, onSent: (email: string) => void) => {
  const form = useZodForm(emailFormSchema, { email })
  const send = useAction(sendLink, { form, onFailure: shownAsNotice, onDone: (_, address) => onSent(address) })
  return { form, submit: form.handleSubmit((values) => send.run(values.email)), busy: send.busy, notice: noticeOf(send.failure) }
}

export const useCodeStep = (email: string, sentAgain: string) => {
  const form = useZodForm(proofFormSchema, { code: '' })
  const verify = useAction(
    ({ code: { token, code } }: z.output<typeof proofFormSchema>) =>
      (token === undefined ? authService.verifyCode(email, code) : authService.verifyLink(token)),
    { form, onFailure: shownAsNotice, onDone: finish },
  )
  const resend = useAction(() => sendLink(email), { success: sentAgain })
  return { form, submit: form.handleSubmit(verify.run), busy: verify.busy, notice: noticeOf(verify.failure), resend }
}

/** Spends a mailed link's token. */
export const useLinkSignIn = (token: string) => useAction(() => authService.verifyLink(token), { onFailure: () => true, onDone: finish })
