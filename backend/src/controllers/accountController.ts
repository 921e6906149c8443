import type { accountApi } from '@slr/contract'
import type { UserRecord } from '@/models/User'
import { presentSession, presentUser } from '@/presenters/user'
import { applyAppleNotice, proveAppleNotice, type AppleNotice } from '@/services/account/appleNotice'
import { deleteAccount } from '@/services/account/deleteAccount'
import { listProviders, proveIdentity, signInWithProvider, type Proof } from '@/services/account/providerSignIn'
import { visitorOf, type Call, type Handler } from './handler'

type Api = typeof accountApi

export const providers: Handler<Api['providers']> = listProviders

export const proveApple = ({ body }: Call<Api['signInWithApple']>) => proveIdentity('apple', body)

export const proveGoogle = ({ body }: Call<Api['signInWithGoogle']>) => proveIdentity('google', body)

export const signIn: Handler<Api['signInWithGoogle'], Proof> = async ({ tx, prepared, ...call }) =>
  presentSession(await signInWithProvider(tx, prepared, visitorOf(call)))

export const proveNotice = ({ body }: Call<Api['appleNotice']>) => proveAppleNotice(body.payload)

export const takeNotice: Handler<Api['appleNotice'], AppleNotice> = ({ tx, prepared }) => applyAppleNotice(tx, prepared).then(() => ({}))

export const remove = ({ user }: Call<Api['remove']>) => deleteAccount(user._id)

export const showRemoved: Handler<Api['remove'], UserRecord> = ({ prepared }) => presentUser(prepared)
