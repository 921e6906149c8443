import { z } from 'zod'
import { emailSchema, sessionSchema, signInCodeSchema } from './auth'
import { idSchema, instantSchema, lineSchema, pageOf, pageQuerySchema } from './common'
import { endpoint } from './endpoint'
import { userSchema } from './user'

export type Provider = 'apple' | 'google'

export const providersSchema = z.object({
  apple: z.boolean(),
  google: z.object({ webClientId: z.string(), iosClientId: z.string().optional() }).nullable(),
}).meta({ id: 'Providers' })
export type Providers = z.infer<typeof providersSchema>

const identityTokenSchema = z.object({
  token: z.string().trim().min(1).max(8000),
  /** The random text that the app had the provider put in the token. A token that does not carry it gets 401. */
  nonce: z.string().max(200).optional(),
})

const appleSignInSchema = identityTokenSchema.extend({
  /** Exchanged for the token that is revoked when the account is deleted. */
  authorizationCode: z.string().max(1000).optional(),
  /** Apple gives the name once, and outside the token. */
  displayName: lineSchema(200).optional(),
})
export type ProviderSignIn = z.output<typeof appleSignInSchema>

export const accountApi = {
  providers: endpoint({
    method: 'get',
    path: '/auth/providers',
    access: 'public',
    summary: 'Read which sign-in providers this server accepts',
    response: providersSchema,
  }),
  signInWithApple: endpoint({
    method: 'post',
    path: '/auth/apple',
    access: 'public',
    summary: 'Sign in with an identity token from Apple',
    body: appleSignInSchema,
    response: sessionSchema,
  }),
  appleNotice: endpoint({
    method: 'post',
    path: '/auth/apple/notifications',
    access: 'public',
    summary: 'Take Apple’s signed notice that a sign-in was revoked, and end its sessions',
    body: z.object({ payload: z.string().min(1).max(8000) }),
    response: z.object({}),
  }),
  signInWithGoogle: endpoint({
    method: 'post',
    path: '/auth/google',
    access: 'public',
    summary: 'Sign in with an identity token from Google',
    body: identityTokenSchema,
    response: sessionSchema,
  }),
  remove: endpoint({
    method: 'delete',
    path: '/users/me',
    access: 'account',
    summary: 'Delete your account. The answer is what is left of it',
    response: userSchema,
  }),
}

/** One session. Its names come from what the device says of itself. */
export const signedInDeviceSchema = z.object({
  id: idSchema,
  current: z.boolean(),
  /** Such as `iPhone` or `Windows`. */
  device: z.string().optional(),
  /** Absent for the phone app. */
  browser: z.string().optional(),
  signedInAt: instantSchema.optional(),
  /** True to within the life of an access token. */
  lastUsedAt: instantSchema,
}).meta({ id: 'SignedInDevice' })
export type SignedInDevice = z.infer<typeof signedInDeviceSchema>

export const ownAccountApi = {
  sessions: endpoint({
    method: 'get',
    path: '/users/me/sessions',
    access: 'account',
    summary: 'List the devices that you are signed in on, last used first',
    query: pageQuerySchema,
    response: pageOf(signedInDeviceSchema),
  }),
  endSession: endpoint({
    method: 'delete',
    path: '/users/me/sessions/:id',
    access: 'account',
    summary: 'Sign one of your devices out, and stop its notifications',
  }),
  export: endpoint({
    method: 'get',
    path: '/users/me/export',
    access: 'account',
    summary: 'Download your records, statements, agreements, chats and files as one ZIP',
    produces: ['application/zip'],
  }),
  changeEmail: endpoint({
    method: 'post',
    path: '/users/me/email',
    access: 'account',
    summary: 'Mail a code to the address that you want to use from now on',
    body: z.object({ email: emailSchema }),
    response: userSchema,
  }),
  confirmEmail: endpoint({
    method: 'post',
    path: '/users/me/email/confirm',
    access: 'account',
    summary: 'Change your address with that code. The old address is told',
    body: signInCodeSchema.pick({ code: true }),
    response: userSchema,
  }),
}

const page = { access: 'public', produces: ['text/html'] } as const

/** The way to delete an account without the app. Their bodies are HTML forms. */
export const deletionPages = {
  show: endpoint({
    ...page,
    method: 'get',
    path: '/delete-account',
    summary: 'The page that asks for an address or, with a mailed token, for confirmation. It spends nothing',
    query: z.object({ token: z.string().max(200).optional() }),
  }),
  request: endpoint({
    ...page,
    method: 'post',
    path: '/delete-account',
    summary: 'Mail a link to the confirmation page',
    body: z.object({ email: emailSchema }),
  }),
  confirm: endpoint({
    ...page,
    method: 'post',
    path: '/delete-account/confirm',
    summary: 'Delete the account that a mailed token proves',
    body: z.object({ token: z.string().max(200) }),
  }),
}
