import type { accountApi } from '@slr/contract'
import { presentSession, presentUser } from '@/presenters/user'
import { deleteAccount } from '@/services/account/deleteAccount'
import { listProviders, proveIdentity, signInWithProvider, type Proof } from '@/services/account/providerSignIn'
import type { Call, Handler } from './handler'

type Api = typeof accountApi

export const providers: Handler<Api['providers']> = listProviders

export const proveApple = ({ body }: Call<Api['signInWithApple']>) => proveIdentity('apple', body)

export const proveGoogle = ({ body }: Call<Api['signInWithGoogle']>) => proveIdentity('google', body)

export const signIn: Handler<Api['signInWithGoogle'], Proof> = async ({ tx, prepared, language }) =>
  presentSession(await signInWithProvider(tx, prepared, language))

export const remove: Handler<Api['remove']> = async ({ tx, user }) => presentUser(await deleteAccount(tx, user._id))
