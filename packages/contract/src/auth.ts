import isEmail from 'validator/lib/isEmail.js'
import { z } from 'zod'
import { textSchema, withoutInvisibles } from './common'
import { endpoint } from './endpoint'
import { problem } from './issues'
import { userSchema } from './user'

// A quoted local part may hold commas and line breaks, and nobody's real address has one.
const addressSchema = z
  .string()
  .refine((email) => isEmail(email, { blacklisted_chars: '"', allow_utf8_local_part: false }), problem('bad_email'))
export const emailSchema = z.string().overwrite(withoutInvisibles).pipe(textSchema(254).toLowerCase()).pipe(addressSchema)

/** How long a mailed link or code works. */
export const CODE_LIFETIME_MINUTES = 30

/** How long the old address can undo a change that no fresh sign-in backs. */
export const ADDRESS_UNDO_DAYS = 7

/** Why a refresh token no longer works, in `details.cause` of its refusal. */
export const sessionEndings = ['revoked', 'copied', 'deleted', 'expired'] as const
export type SessionEnding = (typeof sessionEndings)[number]

const tokenSchema = z.string().trim().min(1).max(200)

export const sessionSchema = z.object({ accessToken: z.string(), refreshToken: z.string(), user: userSchema }).meta({ id: 'Session' })
export type Session = z.infer<typeof sessionSchema>

export const screenPathSchema = z.string().max(200).regex(/^[\w-]+(\/[\w-]+)*$/)

export const emailSignInSchema = z.object({
  email: emailSchema,
  /** Where the mailed link leads: `/app/sign-in?token=…`, `/admin/sign-in?token=…` or `/delete-account?token=…`. */
  target: z.enum(['app', 'admin', 'delete-account']).default('app'),
  /** The screen of the app to open after sign-in, such as `i/TOKEN`. The mailed link carries it to whichever browser opens it. */
  next: screenPathSchema.optional(),
})
export type SignInTarget = z.output<typeof emailSignInSchema>['target']

export const signInCodeSchema = z.object({
  email: emailSchema,
  code: z.string().max(40).overwrite((code) => withoutInvisibles(code).replace(/[\s-]/g, '')).regex(/^\d{8}$/, problem('code_wrong')),
})

export const authApi = {
  sendLink: endpoint({
    method: 'post',
    path: '/auth/email',
    access: 'public',
    summary: 'Mail a sign-in link and code to any address',
    body: emailSignInSchema,
    response: z.object({}),
    status: 202,
  }),
  verifyLink: endpoint({
    method: 'post',
    path: '/auth/email/verify',
    access: 'public',
    summary: 'Sign in with the token of a mailed link',
    body: z.object({ token: tokenSchema }),
    response: sessionSchema,
  }),
  verifyCode: endpoint({
    method: 'post',
    path: '/auth/email/code',
    access: 'public',
    summary: 'Sign in with the mailed code',
    body: signInCodeSchema,
    response: sessionSchema,
  }),
  refresh: endpoint({
    method: 'post',
    path: '/auth/refresh',
    access: 'public',
    summary: 'Exchange a refresh token for new tokens',
    body: z.object({ refreshToken: tokenSchema }),
    response: sessionSchema,
  }),
  signOut: endpoint({
    method: 'post',
    path: '/auth/sign-out',
    access: 'public',
    summary: 'End a session and forget its push tokens',
    body: z.object({ refreshToken: tokenSchema }),
  }),
}
