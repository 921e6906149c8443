import { Refusal, userChangesSchema, type Provider, type Providers, type ProviderSignIn } from '@slr/contract'
import type { Language } from '@slr/lang'
import { providers, tokenRefused, type VerifiedIdentity } from '@/gateways/identity'
import { Identity } from '@/models/Identity'
import { SpentNonce } from '@/models/SpentNonce'
import { lookupBy, readById, type Tx } from '@/models/transaction'
import { startSession, type Visitor } from '@/services/auth/sessions'
import { admitUser } from '@/services/user/createUser'
import { findByEmail, readUser } from '@/services/user/directory'
import { clock } from '@/utils/clock'
import { digest } from '@/utils/tokens'
import { fetchGrant, revokeGrant } from './appleGrants'

const providerNames = { apple: 'Apple', google: 'Google' }

export interface Proof extends VerifiedIdentity {
  provider: Provider
  sealedGrant?: string
}

export const listProviders = (): Providers => ({ apple: Boolean(providers.apple), google: providers.google?.clients ?? null })

/** The part of a sign-in that talks to the provider. */
export const proveIdentity = async (
  provider: Provider,
  { token, nonce, authorizationCode, displayName }: ProviderSignIn,
): Promise<Proof> => {
  const gateway = providers[provider]
  if (!gateway) {
    throw new Refusal('unauthenticated', 'provider_off', { values: { provider: providerNames[provider] } })
  }
  const identity = await gateway.verify(token, nonce, clock.now())
  return {
    ...identity,
    provider,
    name: displayName ?? identity.name,
    sealedGrant: authorizationCode && (await fetchGrant(authorizationCode)),
  }
}

const spendNonce = async (tx: Tx, { provider, nonce, expiresAt }: Proof) => {
  const _id = digest(`${provider}:${nonce}`)
  if (await readById(SpentNonce, _id, tx)) {
    throw tokenRefused(providerNames[provider])
  }
  tx.insert(SpentNonce, { _id, expiresAt })
}

const joinOrCreate = async (tx: Tx, { email, name }: Proof, identityId: string, language: Language) => {
  const known = email ? await findByEmail(tx, email) : undefined
  return (
    known ?? admitUser(tx, { email, language, displayName: userChangesSchema.shape.displayName.safeParse(name).data ?? '' }, identityId)
  )
}

/** Opens the account of a proven identity. A new identity joins an account only through an address that the provider vouches for. */
export const signInWithProvider = async (tx: Tx, proof: Proof, { language, userAgent }: Visitor) => {
  await spendNonce(tx, proof)
  const _id = `${proof.provider}:${proof.subject}`
  const identity = await readById(Identity, _id, tx)
  const user = identity ? await readUser(identity.userId, tx) : await joinOrCreate(tx, proof, _id, language)
  tx.update(Identity, { _id }, { $set: { userId: user._id, sealedGrant: proof.sealedGrant || identity?.sealedGrant } }, { upsert: true })
  return startSession(tx, user, { provider: proof.provider, userAgent })
}

const identitiesOf = lookupBy(Identity, 'userId')

export const eraseIdentities = async (tx: Tx, userId: string) => {
  for (const { sealedGrant } of await identitiesOf(userId, tx)) {
    if (sealedGrant) {
      revokeGrant(tx, sealedGrant)
    }
  }
  tx.remove(Identity, { userId })
}
